// What a watch says and hears, the same to the phone as to the server. Times are epoch milliseconds.
import type { GreenShape } from '../distance/green';
import type { Point } from '../distance/point';
import type { Units } from '../golfer';
import type { Routing } from '../round/routing';
import type { ClubId } from '../shots/clubs';

export interface WatchMap {
  /** `number` is the hole on the ground. */
  greens: (GreenShape & { number: number })[];
  /** Every hole of the club from tee to green, which "Off course" is measured from. */
  lines: Point[][];
}

export interface WatchScore {
  hole: number;
  /** For a pick-up, what the card counts. */
  strokes: number | null;
  pickedUp: boolean;
  strokesAt: number;
  putts: number | null;
  puttsAt: number;
}

/** The golfer's own card in a round under way. */
export interface WatchRound {
  id: string;
  courseName: string;
  startedAt: number;
  canScore: boolean;
  /** In the order of play. */
  holes: { hole: number; ground: number; par: number | null }[];
  scores: WatchScore[];
  shots: { id: string; hole: number }[];
  /** Null when the sender does not hold the course; the watch then keeps the map it has. */
  map: WatchMap | null;
}

export interface WatchGolfer {
  id: string;
  units: Units;
  /** Zero without Pro. */
  proUntil: number;
  clubs: { id: ClubId; name: string }[];
}

/** No `round` does not end the watch's, which the sender may not have heard of. Only `endedIds` does. */
export interface WatchSnapshot {
  golfer: WatchGolfer;
  round: WatchRound | null;
  endedIds: string[];
}

/** All that a watch needs to start a round with no signal. The likeliest tee and routing come first. */
export interface WatchCourse {
  id: string;
  name: string;
  /** `pars` follow the holes on the ground. */
  tees: { id: string; name: string; pars: (number | null)[] }[];
  routings: (Routing & { name: string })[];
  map: WatchMap;
}

interface EditParts {
  start: Routing & { courseId: string; teeId: string };
  score: { hole: number; strokes?: number; putts?: number };
  shot: { hole: number; start: Point; club: ClubId };
  finish: unknown;
}

/** `id` also becomes the id of the card or shot that the edit makes. */
export type WatchEdit<Kind extends keyof EditParts = keyof EditParts> = {
  [Each in Kind]: { kind: Each; id: string; roundId: string; at: number; seq: number } & EditParts[Each];
}[Kind];

export interface WatchRequest {
  deviceId: string;
  deviceName: string;
  /** Whose token the watch holds, if any. */
  userId?: string;
  /** The round that it is showing. */
  roundId?: string;
  edits: WatchEdit[];
}

export interface WatchReceipt {
  /** The edits that the watch may now forget. It keeps every other. */
  settledIds: string[];
  problem: string | null;
}

export interface WatchReply extends WatchSnapshot, WatchReceipt {
  /** The watch corrects its clock by this. */
  now: number;
  /** Only a phone gives one. */
  pairing?: { serverUrl: string; token: string; userId: string };
}
