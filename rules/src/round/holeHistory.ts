import type { PlayedRound } from './played';

export interface HoleHistory {
  best: number;
  /** The median, and the higher of the two when there is no middle one. */
  usual: number;
  worst: number;
}

/** Enough to be typical, and recent enough to be the golfer of today. */
const ROUNDS_REMEMBERED = 20;

/** How a golfer has scored on each hole of a course, by its number on the ground. `rounds` are newest first. */
export function holeHistories(rounds: readonly PlayedRound[], courseId: string): Map<number, HoleHistory> {
  const strokesByHole = new Map<number, number[]>();
  const there = rounds.filter((round) => round.courseId === courseId && round.totalOnly === null);
  for (const { groundHole, strokes } of there.slice(0, ROUNDS_REMEMBERED).flatMap(({ holes }) => holes)) {
    if (strokes !== null) strokesByHole.set(groundHole, [...(strokesByHole.get(groundHole) ?? []), strokes]);
  }
  return new Map(
    [...strokesByHole].map(([hole, strokes]) => {
      const usual = strokes.sort((a, b) => a - b)[Math.floor(strokes.length / 2)] ?? 0;
      return [hole, { best: Math.min(...strokes), usual, worst: Math.max(...strokes) }];
    }),
  );
}
