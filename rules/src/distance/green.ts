import type { Hole } from '../course/types';
import { planeAt } from './plane';
import { metresBetween, type Point } from './point';
import { closed, legsOf, partWay } from './shapes';

export type GreenShape = Pick<Hole, 'green' | 'greenFront' | 'greenCentre' | 'greenBack'>;

/** In metres. An edge is null where it is not mapped, and the front once the golfer is past it. */
export interface GreenDistances {
  front: number | null;
  centre: number;
  back: number | null;
}

/** How far along the line from the golfer through the centre each crossing of the outline is; negative behind them. */
function edgesInLine(golfer: Point, centre: Point, outline: readonly Point[]): number[] {
  const toCentre = metresBetween(golfer, centre);
  return legsOf(closed(outline.map(planeAt(centre, golfer).toXY)))
    .filter(([a, b]) => a.x > 0 !== b.x > 0)
    .map(([a, b]) => toCentre - partWay(a, b, a.x / (a.x - b.x)).y);
}

/** Front, centre and back as seen from where the golfer stands; null for a green that is not mapped. */
export function greenDistances(golfer: Point, shape: GreenShape): GreenDistances | null {
  if (!shape.greenCentre) return null;
  const centre = metresBetween(golfer, shape.greenCentre);
  const edges =
    shape.green.length > 0
      ? edgesInLine(golfer, shape.greenCentre, shape.green)
      : [shape.greenFront, shape.greenBack].flatMap((edge) => (edge ? metresBetween(golfer, edge) : []));
  const [nearest, farthest] = [Math.min(...edges), Math.max(...edges)];
  return {
    front: nearest >= 0 && nearest <= centre ? nearest : null,
    centre,
    back: farthest >= centre ? farthest : null,
  };
}
