import type { Point } from '../distance/point';
import type { HeldTimes } from '../round/futureStamps';
import type { Stamp } from '../round/stamp';
import type { ClubId } from './clubs';

/** `recovery` is anywhere that the way to the hole is blocked. */
export const LIES = ['tee', 'fairway', 'rough', 'sand', 'recovery', 'green'] as const;

export type Lie = (typeof LIES)[number];

/** What the course's map said of a spot. A shot keeps it, so that stats need no map and a map update rewrites nothing. */
export interface Ground {
  /** Null where the fairways are not mapped, so that fairway cannot be told from rough. */
  lie: Lie | null;
  /** To the centre of the green, which stands for the hole. */
  toPinMetres: number;
  toGreenMetres: number;
  /** Where a shot from here is played toward: the next corner of the hole, or the green. */
  aim: Point;
}

/** The parts of a shot that are edited, and merged, one by one. */
export interface ShotValues {
  /** Its place among the hole's shots. */
  seq: number;
  club: ClubId | null;
  /** The golfer's own word, which outranks the map's. */
  chosenLie: Lie | null;
  /** Paced by the golfer, since GPS cannot measure a putt. */
  puttMetres: number | null;
  /** Penalty strokes that this shot cost. */
  penalties: number;
  /** Left out of club distances. It still counts for strokes gained. */
  isMishit: boolean;
  /** Added from memory and not yet dragged into place, so no distance is measured to it or from it. */
  isGuessed: boolean;
  deleted: boolean;
}

export interface Shot extends ShotValues {
  id: string;
  hole: number;
  startLat: number;
  startLng: number;
  /** Where the next shot begins; null for the last, and while the next one's place is guessed. */
  endLat: number | null;
  endLng: number | null;
  /** The golfer's word, or else the map's; null when neither says. */
  lie: Lie | null;
  /** Null on a hole with no map. */
  ground: Ground | null;
}

/** A shot as a card holds it. A deleted one stays, so that a late edit cannot bring it back. */
export interface StampedShot extends Shot {
  stamps: Partial<Record<keyof ShotValues | 'start', Stamp>>;
  held: HeldTimes;
}

/** Only the fields that change. A new shot needs `start`; `ground` travels with it. */
export interface ShotChanges extends Partial<Omit<ShotValues, 'chosenLie'>> {
  start?: Point;
  ground?: Ground | null;
  /** Null goes back to what the map says. */
  lie?: Lie | null;
}

export interface ShotEdit extends ShotChanges {
  id: string;
  hole: number;
}

/** The body of `PUT /rounds/:id/shots`. */
export interface ShotBatch {
  deviceId: string;
  shots: (ShotEdit & { editedAt: string; editSeq?: number })[];
}

export const LIE_NAMES: Record<Lie, string> = {
  tee: 'Tee',
  fairway: 'Fairway',
  rough: 'Rough',
  sand: 'Sand',
  recovery: 'Blocked',
  green: 'Green',
};
