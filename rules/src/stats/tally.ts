// The ways a stat is counted. Each gives a sum and the holes behind it, so that a period is never an average of averages.
import { remembered } from '../remembered';
import type { PlayedRound } from '../round/played';
import { scoredHoles, type HoleTest, type StatHole } from './holes';

interface Count {
  amount: number;
  holes: number;
}

export type Tally = (rounds: readonly PlayedRound[]) => Count;

export type HoleFigure = (hole: StatHole) => number | null;

function summed(countOf: (round: PlayedRound) => Count): Tally {
  return (rounds) => {
    const whole = { amount: 0, holes: 0 };
    for (const round of rounds) {
      const { amount, holes } = countOf(round);
      whole.amount += amount;
      whole.holes += holes;
    }
    return whole;
  };
}

/** Adds a figure up over the holes where it is known. */
export function total(figure: HoleFigure, among: HoleTest = () => true): Tally {
  return summed(
    remembered((round: PlayedRound) => {
      const count = { amount: 0, holes: 0 };
      for (const hole of scoredHoles(round)) {
        const amount = among(hole) ? figure(hole) : null;
        if (amount === null) continue;
        count.amount += amount;
        count.holes++;
      }
      return count;
    }),
  );
}

export function times(happened: HoleTest, among: HoleTest): Tally {
  return total((hole) => Number(happened(hole)), among);
}

/** Adds up the foot of each card, which a round entered as a total has too. */
export function fromTotals(figure: 'gross' | 'toPar' | 'netToPar'): Tally {
  return summed(({ totals }) => ({
    amount: totals[figure] ?? 0,
    holes: totals[figure] === null ? 0 : totals.holesPlayed,
  }));
}

const details = total(({ putts, drive, penalties, sand }) => Number((putts ?? drive ?? penalties ?? sand) !== null));

/**
 * Golfers mark a penalty or a bunker only when it happens, so these count over every hole of a card that holds more
 * than strokes. They stay blank until one is marked, since the golfer may not be keeping them at all.
 */
export function trouble(field: 'penalties' | 'sand'): Tally {
  const marks = total((hole) => hole[field]);
  const count = total((hole) => hole[field] ?? 0);
  return (rounds) => count(marks(rounds).holes > 0 ? rounds.filter((round) => details([round]).amount > 0) : []);
}
