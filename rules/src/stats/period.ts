import type { PlayedRound } from '../round/played';

export const RECENT_PERIODS = { last5: 5, last10: 10, last20: 20 };

/** The latest rounds, or a calendar year. */
export type Period = keyof typeof RECENT_PERIODS | number;

function yearOf({ date }: Pick<PlayedRound, 'date'>): number {
  return Number(date.slice(0, 4));
}

/** The years in which a golfer has played, newest first. */
export function yearsOf(career: readonly PlayedRound[]): number[] {
  return [...new Set(career.map(yearOf))].reverse();
}

/** A period's rounds, and those of the period before it. */
export function roundsIn(
  career: readonly PlayedRound[],
  period: Period,
): { current: PlayedRound[]; before: PlayedRound[] } {
  if (typeof period === 'number') {
    const playedIn = (year: number): PlayedRound[] => career.filter((round) => yearOf(round) === year);
    return { current: playedIn(period), before: playedIn(period - 1) };
  }
  const count = RECENT_PERIODS[period];
  return { current: career.slice(-count), before: career.slice(-2 * count, -count) };
}
