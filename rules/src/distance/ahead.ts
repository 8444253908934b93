// What lies between a golfer and the green: hazards, lay-ups and somewhere to aim.
import type { Units } from '../golfer';
import type { HazardInPlay, HolePlan } from './holePlan';
import type { XY } from './plane';
import { metresBetween } from './point';
import { crossingsOf, gap, leastBy } from './shapes';
import { toMetres } from './units';

const LAY_UPS = [100, 150, 200];
const LONG_SHOT_METRES = 205;
const FULL_WEDGE_METRES = 90;
/** Anything nearer than this is at the golfer's feet, and needs no figure. */
const UNDERFOOT_METRES = 15;
const STRAYED_METRES = 90;
const ROOM_TO_LAND_METRES = 40;

export function metresOn({ plane }: HolePlan, from: XY, to: XY): number {
  return metresBetween(plane.toPoint(from), plane.toPoint(to));
}

/** False for a golfer who is looking at this hole from another. */
export function isOnHole({ route }: HolePlan, golfer: XY): boolean {
  return route.some((spot) => gap(golfer, spot) <= STRAYED_METRES);
}

export function routeAhead({ route, flag }: HolePlan, golfer: XY): XY[] {
  const left = gap(golfer, flag);
  return route.filter((spot) => gap(spot, flag) < left);
}

export interface HazardAhead extends Pick<HazardInPlay, 'type' | 'edge'> {
  /** Stays the same from one fix to the next. */
  id: string;
  /** Metres to the nearest and farthest points of `edge`. */
  reach: number;
  carry: number;
}

/** Where a way crosses some water: a group of points for each carry, split where there is room to land between. */
function carriesOver({ type, shore }: HazardInPlay, way: [XY, ...XY[]]): XY[][] {
  const banks = crossingsOf(way, shore).sort((a, b) => gap(way[0], a) - gap(way[0], b));
  const starts = banks.flatMap((bank, at) => {
    const isAfterLand = type === 'stream' || at % 2 === 0;
    return at === 0 || (isAfterLand && gap(banks[at - 1] ?? bank, bank) > ROOM_TO_LAND_METRES) ? at : [];
  });
  return starts.map((start, at) => banks.slice(start, starts[at + 1]));
}

/** Nearest first. Water that the way by the target crosses is measured at the crossing, and the rest from end to end. */
export function hazardsAhead(plan: HolePlan, golfer: XY, target: XY): HazardAhead[] {
  const { flag } = plan;
  const left = gap(golfer, flag);
  if (left < UNDERFOOT_METRES * 2) return [];
  const forward = ({ x, y }: XY): number =>
    ((x - golfer.x) * (flag.x - golfer.x) + (y - golfer.y) * (flag.y - golfer.y)) / left;

  const parts = plan.hazards.flatMap((hazard, place) => {
    const carries = hazard.type === 'bunker' ? [] : carriesOver(hazard, [golfer, target, flag]);
    return (carries.length > 0 ? carries : [hazard.edge]).map((spots, part) => {
      return { id: `${place}.${part}`, type: hazard.type, edge: spots.filter((spot) => forward(spot) > 0) };
    });
  });
  const ahead = parts.flatMap(({ id, type, edge }) => {
    const nearest = leastBy(edge, (spot) => gap(golfer, spot));
    const farthest = leastBy(edge, (spot) => -gap(golfer, spot));
    if (!nearest || !farthest || edge.every((spot) => forward(spot) < UNDERFOOT_METRES)) return [];
    return { id, type, edge, reach: metresOn(plan, golfer, nearest), carry: metresOn(plan, golfer, farthest) };
  });
  return ahead.sort((a, b) => a.reach - b.reach);
}

export interface LayUp {
  /** What it leaves to the centre of the green, in the golfer's units. */
  leaves: number;
  /** Where that distance meets the line of play. */
  spot: XY;
}

export function layUpsAhead({ route, tee, flag }: HolePlan, golfer: XY, units: Units): LayUp[] {
  const longest = Math.min(gap(golfer, flag), gap(tee, flag)) - FULL_WEDGE_METRES / 2;
  return LAY_UPS.flatMap((leaves) => {
    const metres = toMetres(leaves, units);
    const spot = metres <= longest && leastBy(route, (each) => Math.abs(gap(each, flag) - metres));
    return spot ? { leaves, spot } : [];
  });
}

/** The flag when it is in range; otherwise a long shot down the line of play that leaves at least a full wedge. */
export function suggestedTarget(plan: HolePlan, golfer: XY): XY {
  const left = gap(golfer, plan.flag);
  if (plan.hole.par === 3 || left <= LONG_SHOT_METRES) return plan.flag;
  const shot = Math.min(LONG_SHOT_METRES, left - FULL_WEDGE_METRES);
  return leastBy(routeAhead(plan, golfer), (spot) => Math.abs(gap(golfer, spot) - shot)) ?? plan.flag;
}

/** A chosen target has served once the golfer has left the place they chose it from, and drawn level with it. */
export function hasReached({ flag }: HolePlan, golfer: XY, target: XY, chosenFrom: XY): boolean {
  return (
    gap(golfer, chosenFrom) > UNDERFOOT_METRES * 2 && gap(golfer, flag) < gap(target, flag) + FULL_WEDGE_METRES / 2
  );
}
