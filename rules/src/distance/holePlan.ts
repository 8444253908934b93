// A hole laid flat with its tee at the bottom: all that can be worked out before the golfer's position is known.
import type { Hazard, Hole } from '../course/types';
import { planeAt, type Plane, type XY } from './plane';
import type { Point } from './point';
import { closed, dotted, gapToArea, gapToLine, stretchesOf } from './shapes';

export interface HazardInPlay {
  type: Hazard['type'];
  /** All of it, as a line. */
  shore: XY[];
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
/** Water with less shore than this in play only clips a corner of the hole. */
const SHORTEST_SHORE_METRES = 15;

function hazardsInPlay(hole: Hole, { toXY }: Plane, line: XY[]): HazardInPlay[] {
  const isInPlay = (spot: XY): boolean => gapToLine(spot, line) <= IN_PLAY_METRES;
  const hazards = hole.hazards.map(({ type, points }) => ({ type, spots: points.map(toXY) }));
  // A creek is often mapped twice, as a line inside an outline.
  const isInPond = (spot: XY): boolean =>
    hazards.some(({ type, spots }) => type === 'water' && gapToArea(spot, spots) < 3);

  return hazards.flatMap(({ type, spots }): HazardInPlay[] => {
    if (type === 'stream') {
      const stretches = stretchesOf(dotted(spots, 1), (spot) => isInPlay(spot) && !isInPond(spot));
      return stretches
        .filter(({ length }) => length > SHORTEST_SHORE_METRES)
        .map((edge) => ({ type, shore: edge, edge }));
    }
    const shore = closed(spots);
    const edge = dotted(shore, 1);
    const near = edge.filter(isInPlay);
    if (type === 'bunker') return near.length > 0 ? [{ type, shore, edge }] : [];
    return near.length > SHORTEST_SHORE_METRES ? [{ type, shore, edge: near }] : [];
  });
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
    hazards: hazardsInPlay(hole, plane, line),
  };
}
