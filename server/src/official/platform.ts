import type { Gender } from '@parlark/rules/golfer';
import type { Marker, OfficialCourse, OfficialTee } from '@parlark/rules/official/types';

export interface Member {
  memberId: string;
  /** What the adapter asked to have kept for this golfer, encrypted by the adapter. */
  secret: string | null;
}

export type Standing =
  { status: 'linked'; index: number | null } | { status: 'pending' } | { status: 'ended'; problem: string };

export interface OfficialHole {
  /** For a pick-up, the most the hole can count for. Null when the hole was not played. */
  strokes: number | null;
  pickedUp: boolean;
}

export interface OfficialScore {
  roundId: string;
  date: string;
  gender: Gender;
  isHomeCourse: boolean;
  /** The official index that it was played off. */
  index: number | null;
  courseId: string;
  tee: OfficialTee;
  /** Nine or eighteen, in the course's order; null for a total. */
  holes: OfficialHole[] | null;
  /** By our arithmetic. A platform that gets the holes does its own. */
  adjustedGross: number;
  marker: Marker | null;
}

export interface HandicapPlatform {
  /** Starts the platform's own approval step: an e-mail to the golfer, or a page to send them to. */
  link(request: {
    memberId: string;
    email: string;
    returnTo: 'web' | 'app';
  }): Promise<{ approvalUrl: string | null; secret: string | null }>;
  /** Trades what the approval page sent back for the member's lasting secret. */
  redeem?(member: Member, approval: { code: string; state: string }): Promise<string>;
  unlink?(member: Member): Promise<void>;
  fetchIndex(member: Member): Promise<Standing>;
  findCourses(member: Member, name: string): Promise<OfficialCourse[]>;
  findTees(member: Member, courseId: string, date: string): Promise<OfficialTee[]>;
  /** The ids of scores on the member's record that look like this one. Absent where the platform cannot say. */
  findScores?(member: Member, score: OfficialScore): Promise<string[]>;
  /** Sends the score once, with no retry, and gives its id on the platform. */
  postScore(member: Member, score: OfficialScore): Promise<string>;
}

/** The platform said no, and would again. The message is for the golfer. */
export class PlatformRefusal extends Error {}

/** The platform certainly did not act on the request. After any other error, it may have. */
export class PlatformUnreached extends Error {}
