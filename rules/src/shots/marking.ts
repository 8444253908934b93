// Turns what a golfer does on a hole into shot edits.
import type { Hole } from '../course/types';
import { planeAt } from '../distance/plane';
import { metresBetween, type Point } from '../distance/point';
import { dotted } from '../distance/shapes';
import { likelyClub } from './advice';
import type { BagClub } from './clubs';
import { isAroundGreen, startOf } from './played';
import type { Ground, Lie, Shot, ShotChanges, ShotEdit } from './types';

export interface TrackedHole {
  hole: number;
  par: number | null;
  metres: number | null;
  shots: Shot[];
  bag: BagClub[];
  /** Undefined when the course is not on the device. */
  layout: Pick<Hole, 'line' | 'greenCentre'> | undefined;
  groundAt: (point: Point) => Ground | null;
  newId: () => string;
}

/** On the line of play, the card's length back from the green. */
export function teeOf({ layout, metres }: Pick<TrackedHole, 'layout' | 'metres'>): Point | null {
  const back = layout?.line[0];
  if (!layout || !back) return null;
  const { toXY, toPoint } = planeAt(back);
  const spot = metres === null ? undefined : dotted(layout.line.map(toXY), 1).at(-Math.round(metres) - 1);
  return spot ? toPoint(spot) : back;
}

function newShot(tracked: TrackedHole, start: Point, isFirst: boolean): ShotEdit {
  const ground = tracked.groundAt(start);
  const club = likelyClub(tracked.bag, isFirst ? 'tee' : (ground?.lie ?? null), ground, tracked);
  return { id: tracked.newId(), hole: tracked.hole, start, ground, club };
}

/** Further from the tee than this, and on no tee box, a golfer has already driven. */
const TEEING_GROUND_METRES = 80;
const LONG_DRIVE_METRES = 290;

/** A tap at the ball, whose shot is the last edit. A golfer who forgot to tap on the tee gets their drive too. */
export function markAtBall(tracked: TrackedHole, ball: Point): ShotEdit[] {
  if (tracked.shots.length > 0) return [newShot(tracked, ball, false)];
  const [tee, ground] = [teeOf(tracked), tracked.groundAt(ball)];
  const advance = ((tee && tracked.groundAt(tee))?.toPinMetres ?? 0) - (ground?.toPinMetres ?? Infinity);
  const hasDriven = ground?.lie !== 'tee' && advance > TEEING_GROUND_METRES;
  if (!tee || !hasDriven) return [newShot(tracked, ball, true)];
  const mayBeSeveral = advance > LONG_DRIVE_METRES || (tracked.par !== 3 && isAroundGreen(ground));
  return [{ ...newShot(tracked, tee, true), isGuessed: mayBeSeveral }, newShot(tracked, ball, false)];
}

const SAME_SPOT_METRES = 3;

/** The shot that a tap here would only repeat. Putts after the first come from the card. */
export function alreadyMarked({ shots, groundAt }: TrackedHole, ball: Point): Shot | undefined {
  const last = shots.at(-1);
  if (!last || last.penalties > 0) return undefined;
  const isStillPutting = last.lie === 'green' && groundAt(ball)?.lie === 'green';
  return isStillPutting || metresBetween(startOf(last), ball) < SAME_SPOT_METRES ? last : undefined;
}

function likelySpot(tracked: TrackedHole, position: number): Point | null {
  const [before, after] = [tracked.shots[position - 1], tracked.shots[position]];
  if (!before) return teeOf(tracked) ?? (after ? startOf(after) : (tracked.layout?.greenCentre ?? null));
  if (!after) return before.ground?.aim ?? startOf(before);
  const { toXY, toPoint } = planeAt(startOf(before), startOf(after));
  return toPoint({ x: 0, y: toXY(startOf(after)).y / 2 });
}

/** Adds a shot from memory at a place in the order, to be dragged right. It is the last edit; there are none with no map. */
export function insertShot(tracked: TrackedHole, position: number): ShotEdit[] {
  const start = likelySpot(tracked, position);
  if (!start) return [];
  const renumbered = tracked.shots.flatMap(({ id, hole, seq }, at) => {
    const wanted = at < position ? at + 1 : at + 2;
    return seq === wanted ? [] : { id, hole, seq: wanted };
  });
  const isGuessed = position > 0 || teeOf(tracked) === null;
  return [...renumbered, { ...newShot(tracked, start, position === 0), seq: position + 1, isGuessed }];
}

/** A first putt that was not marked on the green; null where the green is not mapped. */
export function puttFromMemory(tracked: TrackedHole): ShotEdit | null {
  const centre = tracked.layout?.greenCentre;
  return centre ? { ...newShot(tracked, centre, false), lie: 'green', club: 'putter', isGuessed: true } : null;
}

/** Crossing the edge of the green takes out the putter, or puts it away. */
function clubChange(tracked: TrackedHole, shot: Shot, lie: Lie, ground: Ground | null): ShotChanges {
  return (lie === 'green') === (shot.lie === 'green') ? {} : { club: likelyClub(tracked.bag, lie, ground, tracked) };
}

export function lieChangedTo(tracked: TrackedHole, shot: Shot, lie: Lie): ShotChanges {
  return { lie, ...clubChange(tracked, shot, lie, shot.ground) };
}

/** A moved shot takes its lie from the map again. */
export function movedTo(tracked: TrackedHole, shot: Shot, start: Point): ShotChanges {
  const ground = tracked.groundAt(start);
  const placed = { start, ground, isGuessed: false };
  if (!ground?.lie || shot.lie === 'tee') return placed;
  return { ...placed, lie: null, ...clubChange(tracked, shot, ground.lie, ground) };
}
