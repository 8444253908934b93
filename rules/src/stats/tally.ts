// The ways a stat is counted. Each gives a sum and the holes behind it, so that a period is never an average of averages.
import type { Totals } from '../round/card';
import type { PlayedRound } from '../round/played';
import { scoredHoles, type HoleTest, type StatHole } from './holes';

export type Tally = (rounds: readonly PlayedRound[]) => { amount: number; holes: number };

export type HoleFigure = (hole: StatHole) => number | null;

/** Adds a figure up over the holes where it is known. */
export function total(figure: HoleFigure, among: HoleTest = () => true): Tally {
  return (rounds) => {
    const tally = { amount: 0, holes: 0 };
    for (const round of rounds) {
      for (const hole of scoredHoles(round)) {
        const amount = among(hole) ? figure(hole) : null;
        if (amount === null) continue;
        tally.amount += amount;
        tally.holes++;
      }
    }
    return tally;
  };
}

export function times(happened: HoleTest, among: HoleTest): Tally {
  return total((hole) => Number(happened(hole)), among);
}

/** Adds up the foot of each card, which a round entered as a total has too. */
export function fromTotals(figure: 'gross' | 'toPar' | 'netToPar'): Tally {
  const add = (tally: ReturnType<Tally>, totals: Totals): ReturnType<Tally> => {
    const amount = totals[figure];
    return amount === null ? tally : { amount: tally.amount + amount, holes: tally.holes + totals.holesPlayed };
  };
  return (rounds) => rounds.map(({ totals }) => totals).reduce(add, { amount: 0, holes: 0 });
}

/**
 * Golfers mark a penalty or a bunker only when it happens, so these count over every hole of a card that holds more
 * than strokes. They stay blank until one is marked, since the golfer may not be keeping them at all.
 */
export function trouble(field: 'penalties' | 'sand'): Tally {
  const isMarked: HoleTest = (hole) => hole[field] !== null;
  const hasDetail: HoleTest = (hole) => isMarked(hole) || hole.putts !== null || hole.drive !== null;
  const count = total((hole) => hole[field] ?? 0);
  return (rounds) => {
    const isKept = rounds.some((round) => scoredHoles(round).some(isMarked));
    return count(isKept ? rounds.filter((round) => scoredHoles(round).some(hasDetail)) : []);
  };
}
