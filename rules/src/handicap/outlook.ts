// What the next round can do to the estimate.
import type { Rating } from '../course/types';
import { span } from '../numbers';
import type { PlayedRound } from '../round/played';
import { CARD_ROWS } from '../round/types';
import { SCORES_ON_RECORD, handicapFrom } from './average';
import { exactDifferential, roundedDifferential } from './differential';
import { latestScores, type HandicapRecord, type HandicapScore } from './replay';

/** Totals are tried from three to nine strokes a hole. */
const STROKES_A_HOLE = { min: 3, max: 9 };

/** The score that the next one pushes out of the latest 20. */
export function nextToDrop({ scores }: HandicapRecord): HandicapScore | null {
  return scores.at(-SCORES_ON_RECORD) ?? null;
}

function estimateAfter({ scores }: HandicapRecord, differential: number): number | null {
  return handicapFrom([...scores.slice(-SCORES_ON_RECORD).map((score) => score.differential), differential]);
}

/** The estimate after a score too high to count. */
export function estimateAtWorst(record: HandicapRecord): number | null {
  return estimateAfter(record, Infinity);
}

/**
 * The highest adjusted gross that lowers the estimate: `any` when one more score does it whatever it is, and null when
 * none can. A nine can only do it together with the nine that is waiting.
 */
export function scoreToLower(record: HandicapRecord, rated: Rating, holeCount = CARD_ROWS): number | 'any' | null {
  const { estimate, waitingNine } = record;
  const carried = holeCount === CARD_ROWS ? 0 : waitingNine?.working.exactDifferential;
  if (estimate === null || carried === undefined) return null;
  const isLower = (next: number | null): boolean => next !== null && next < estimate;
  if (isLower(estimateAtWorst(record))) return 'any';
  const lowers = (total: number): boolean =>
    isLower(estimateAfter(record, roundedDifferential(carried, exactDifferential(total, rated))));
  return (
    span(holeCount * STROKES_A_HOLE.min, holeCount * STROKES_A_HOLE.max)
      .filter(lowers)
      .at(-1) ?? null
  );
}

/** The latest round from each tee on the record: those of the home course first, then the most recent. */
export function usualTees(record: HandicapRecord, homeCourseId: string | null): PlayedRound[] {
  const byTee = new Map<string, PlayedRound>();
  for (const { round } of latestScores(record).flatMap(({ parts }) => parts)) {
    const key = JSON.stringify([round.courseId ?? round.courseName, round.tee.name]);
    if (!byTee.has(key) && round.tee.rating !== null) byTee.set(key, round);
  }
  const isHome = ({ courseId }: PlayedRound): number => Number(courseId !== null && courseId === homeCourseId);
  return [...byTee.values()].sort((a, b) => isHome(b) - isHome(a));
}
