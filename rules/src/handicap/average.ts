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

/** Uses insertion sort, which for 20 values is several times faster than `Array.sort`. A replay calls it twice per round. */
function sumLowest(values: readonly number[], count: number): number {
  const sorted: number[] = [];
  for (const value of values) {
    let index = sorted.length;
    for (; index > 0 && (sorted[index - 1] as number) > value; index--) sorted[index] = sorted[index - 1] as number;
    sorted[index] = value;
  }
  return sum(sorted.slice(0, count));
}

/** The handicap that differentials, oldest first, come to; null while there are too few. */
export function handicapFrom(differentials: readonly number[]): number | null {
  const tenths = differentials.slice(-SCORES_ON_RECORD).map(toTenths);
  const averaging = averagingFor(tenths.length);
  if (!averaging) return null;
  const average = roundHalfUp(sumLowest(tenths, averaging.lowest) / averaging.lowest) + toTenths(averaging.adjustment);
  // The floor keeps a mistyped card from giving an estimate that no new card, theirs or a friend's, may carry.
  return clamp(average / 10, LIMITS.handicapIndex.min, LIMITS.handicapIndex.max);
}
