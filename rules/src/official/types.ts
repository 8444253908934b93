import type { Rating } from '../course/types';
import type { Point } from '../distance/point';
import type { Gender } from '../golfer';

export const HANDICAP_SYSTEMS = ['national', 'international'] as const;
export const LINK_STATUSES = ['pending', 'linked', 'failed', 'revoked'] as const;

export type HandicapSystem = (typeof HANDICAP_SYSTEMS)[number];
export type LinkStatus = (typeof LINK_STATUSES)[number];

/** A golfer has one official record, so one link at a time. */
export interface HandicapLink {
  system: HandicapSystem;
  memberId: string;
  status: LinkStatus;
  /** As the platform gave it. Null unless linked, and for a member who has none yet. */
  index: number | null;
  lastSyncAt: string | null;
  /** Why the link failed or ended, or why the last sync did not work. */
  problem: string | null;
  /** The platform's page on which a pending link is approved; null where it asks by e-mail. */
  approvalUrl: string | null;
}

/** The golfer who vouches for a score. */
export interface Marker {
  name: string;
  memberId: string;
}

export interface OfficialCourse {
  id: string;
  name: string;
  place: string | null;
  point: Point | null;
}

/** Something a platform takes scores for: a tee's 18 holes, or one of its nines. */
export interface OfficialTee extends Rating {
  id: string;
  name: string;
  /** Which of a club's courses it is on, where the platform lists them together. */
  layout: string | null;
  gender: Gender | null;
  /** Counted from 0; null for 18 holes. */
  nine: number | null;
  par: number | null;
}
