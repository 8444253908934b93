import { LIMITS } from '../limits';
import { clamp, roundHalfUp, sum, toTenths } from '../numbers';

export const SCORES_ON_RECORD = 20;
export const FEWEST_SCORES = 3;

interface Averaging {
  /** How many of the lowest differentials are averaged. */
  lowest: number;
  adjustment: number;
}

/** Rule 5.2a of the Rules of Handicapping. Each row holds from that many scores up to the row above. */
const TABLE: (Averaging & { from: number })[] = [
  { from: SCORES_ON_RECORD, lowest: 8, adjustment: 0 },
  { from: 19, lowest: 7, adjustment: 0 },
  { from: 17, lowest: 6, adjustment: 0 },
  { from: 15, lowest: 5, adjustment: 0 },
  { from: 12, lowest: 4, adjustment: 0 },
  { from: 9, lowest: 3, adjustment: 0 },
  { from: 7, lowest: 2, adjustment: 0 },
  { from: 6, lowest: 2, adjustment: -1 },
  { from: 5, lowest: 1, adjustment: 0 },
  { from: 4, lowest: 1, adjustment: -1 },
  { from: FEWEST_SCORES, lowest: 1, adjustment: -2 },
];

export function averagingFor(scoreCount: number): Averaging | null {
  return TABLE.find(({ from }) => scoreCount >= from) ?? null;
}

/** The handicap that differentials, oldest first, come to; null while there are too few. */
export function handicapFrom(differentials: readonly number[]): number | null {
  const tenths = differentials.slice(-SCORES_ON_RECORD).map(toTenths);
  const averaging = averagingFor(tenths.length);
  if (!averaging) return null;
  const best = tenths.sort((a, b) => a - b).slice(0, averaging.lowest);
  const average = roundHalfUp(sum(best) / best.length) + toTenths(averaging.adjustment);
  // The floor keeps a mistyped card from giving an estimate that no new card, theirs or a friend's, may carry.
  return clamp(average / 10, LIMITS.handicapIndex.min, LIMITS.handicapIndex.max);
}
