// A hole laid flat with its tee at the bottom: all that can be worked out before the golfer's position is known.
import type { Hazard, Hole } from '../course/types';
import { planeAt, type Plane, type XY } from './plane';
import type { Point } from './point';
import { closed, dotted, gapToLine, stretchesOf } from './shapes';

export interface HazardInPlay {
  type: Hazard['type'];
  /** Points close together along the part of it that a shot could find. */
  edge: XY[];
}

export interface HolePlan {
  hole: Hole;
  plane: Plane;
  tee: XY;
  flag: XY;
  /** Points close together along the line of play, from tee to flag. */
  route: XY[];
  green: XY[];
  hazards: HazardInPlay[];
}

/** A lake may run on for miles; only this much of it, either side of the line of play, is measured. */
const IN_PLAY_METRES = 45;

function partsInPlay(type: Hazard['type'], spots: XY[], line: XY[]): XY[][] {
  const isInPlay = (spot: XY): boolean => gapToLine(spot, line) <= IN_PLAY_METRES;
  if (type === 'stream') return stretchesOf(dotted(spots, 1), isInPlay);
  const edge = dotted(closed(spots), 1);
  const near = edge.filter(isInPlay);
  if (near.length === 0) return [];
  return [type === 'bunker' ? edge : near];
}

/** Null for a hole with nothing mapped. One with a green but no line is laid out from `viewpoint`. */
export function planHole(hole: Hole, viewpoint: Point | null = null): HolePlan | null {
  const end = hole.greenCentre ?? hole.line.at(-1);
  if (!end) return null;
  const start = hole.line[0] ?? viewpoint ?? hole.greenFront ?? end;
  const plane = planeAt(start, end);
  const line = [start, ...hole.line.slice(1, -1), end].map(plane.toXY);
  return {
    hole,
    plane,
    tee: plane.toXY(start),
    flag: plane.toXY(end),
    route: dotted(line, 1),
    green: hole.green.map(plane.toXY),
    hazards: hole.hazards.flatMap(({ type, points }) =>
      partsInPlay(type, points.map(plane.toXY), line).map((edge) => ({ type, edge })),
    ),
  };
}
