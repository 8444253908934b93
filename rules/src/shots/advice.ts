import { toMetres } from '../distance/units';
import { median } from '../numbers';
import type { BagClub, ClubId } from './clubs';
import type { ClubLine } from './clubTable';
import { isAroundGreen } from './played';
import type { Ground, Lie } from './types';

const LEAST_SHOTS_TO_TRUST = 3;

/** A club's median, once it has shots enough. */
export function trackedDistance(club: ClubId, table: readonly ClubLine[]): number | null {
  return table.find((line) => line.club === club && line.count >= LEAST_SHOTS_TO_TRUST)?.figures?.median ?? null;
}

/** The bag, with tracked distances in place of the golfer's own figures. */
export function withTrackedDistances(bag: readonly BagClub[], table: readonly ClubLine[]): BagClub[] {
  return bag.map(({ club, metres }) => ({ club, metres: trackedDistance(club, table) ?? metres }));
}

/** A driver is only ever hit from a tee. */
function nearestClub(
  bag: readonly BagClub[],
  wanted: number,
  isOnTee: boolean,
): { club: ClubId; miss: number } | undefined {
  return bag
    .flatMap(({ club, metres }) =>
      metres === null || club === 'putter' || (club === 'driver' && !isOnTee)
        ? []
        : { club, miss: Math.abs(metres - wanted) },
    )
    .sort((a, b) => a.miss - b.miss)[0];
}

const WIDEST_MISS_METRES = 15;

/** The club that goes this far by the golfer's own distances; null when none is known to. */
export function clubFor(bag: readonly BagClub[], metres: number, isOnTee: boolean): ClubId | null {
  const nearest = nearestClub(bag, metres, isOnTee);
  return nearest && nearest.miss <= WIDEST_MISS_METRES ? nearest.club : null;
}

/** Shot Scope's well-struck averages for men off 15. The 9 wood, 6 hybrid and 2 and 3 irons borrow a like club's. */
// prettier-ignore
const TYPICAL_YARDS: Record<ClubId, number> = {
  driver: 236, '3w': 215, '5w': 190, '7w': 179, '9w': 169, '2h': 204, '3h': 195, '4h': 188, '5h': 175, '6h': 162,
  '2i': 204, '3i': 195, '4i': 186, '5i': 169, '6i': 162, '7i': 154, '8i': 146, '9i': 136,
  pw: 121, gw: 104, sw: 84, lw: 75, putter: 0,
};

/** Fills the gaps in a bag with typical distances, scaled to the clubs that are known. */
function withLikelyDistances(bag: readonly BagClub[]): BagClub[] {
  const typical = (club: ClubId): number => toMetres(TYPICAL_YARDS[club], 'yards');
  const ratios = bag.flatMap(({ club, metres }) =>
    metres === null || club === 'putter' ? [] : metres / typical(club),
  );
  const strength = ratios.length > 0 ? median(ratios) : 1;
  return bag.map(({ club, metres }) => ({ club, metres: metres ?? typical(club) * strength }));
}

const FURTHER_THAN_ANY_DRIVE = 500;

/** A guess at the club in the golfer's hand, to save them a tap. */
export function likelyClub(
  bag: readonly BagClub[],
  lie: Lie | null,
  ground: Ground | null,
  hole: { par: number | null; metres: number | null },
): ClubId | null {
  if (lie === 'green') return 'putter';
  if (isAroundGreen(ground) && bag.some(({ club }) => club === 'sw')) return 'sw';
  const isOnTee = lie === 'tee';
  const wanted =
    isOnTee && (hole.par ?? 0) > 3 ? FURTHER_THAN_ANY_DRIVE : (ground?.toPinMetres ?? (isOnTee ? hole.metres : null));
  return wanted === null ? null : (nearestClub(withLikelyDistances(bag), wanted, isOnTee)?.club ?? null);
}
