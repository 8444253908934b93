// Holds a brought round to the limits of one typed in the app, and settles which holes it was over.
import { decimal, text, wholeNumber } from '@parlark/contract/common';
import { cardRow, scoreValues } from '@parlark/contract/roundShapes';
import { LIMITS } from '@parlark/rules/limits';
import { sum } from '@parlark/rules/numbers';
import { TWICE_ROUND_RATING } from '@parlark/rules/round/layout';
import { ALL_ROWS, BACK_ROWS, FRONT_ROWS } from '@parlark/rules/round/rows';
import { z } from 'zod';
import { Unreadable, type BroughtHole, type BroughtRound } from './brought';

const LATEST_MOMENT = Date.UTC(9999, 0);

/** With no rating to go by, a total below the first is a nine's and one from the second is for 18. */
const UNRATED_TOTALS = { nineBelow: 54, eighteenFrom: 64 };
const BEST_LIKELY_DIFFERENTIAL = -10;

const checkedRound = z.object({
  date: z.string().optional(),
  startedAt: z.number('It is not a time.').min(0).max(LATEST_MOMENT).optional(),
  courseName: text(LIMITS.courseNameLength),
  teeName: text(LIMITS.nameLength).nullable(),
  rating: decimal(LIMITS.rating).nullable(),
  slope: wholeNumber(LIMITS.slope).nullable(),
  holes: z.array(
    scoreValues.partial().extend({
      hole: cardRow,
      par: wholeNumber(LIMITS.par).nullable().catch(null),
      strokeIndex: wholeNumber(LIMITS.strokeIndex).nullable().catch(null),
    }),
  ),
});

export interface CheckedRound extends z.output<typeof checkedRound> {
  rows: number[];
  /** Set when the round comes as a total, with no holes. */
  total: number | undefined;
  isEitherNine: boolean;
}

function holeCountOf(total: number, rating: number | null): number {
  const whole = rating !== null && rating < TWICE_ROUND_RATING ? rating * 2 : rating;
  const isNine = rating === null ? total < UNRATED_TOTALS.nineBelow : whole !== rating && total < rating * 2;
  const isEighteen =
    rating === null
      ? total >= UNRATED_TOTALS.eighteenFrom
      : whole === rating && total >= rating + BEST_LIKELY_DIFFERENTIAL;
  if (isNine || isEighteen) return isNine ? 9 : 18;
  throw new Unreadable(`A ${total} here could be for 9 holes or 18. Add a Holes column that says which.`);
}

/** Apps write 0 on every hole for what the golfer never tracked. */
function withoutUntracked(holes: BroughtHole[]): BroughtHole[] {
  if (holes.some(({ putts }) => putts)) return holes;
  return holes.map((hole) => ({ ...hole, putts: null, sand: hole.sand || null, penalties: hole.penalties || null }));
}

export function checkRound(brought: BroughtRound): CheckedRound {
  const entered = brought.holes.filter(({ strokes, pickedUp }) => strokes || pickedUp);
  const total = brought.total ?? 0;
  if (entered.length === 0 && total === 0) throw new Unreadable('It has no score.');
  // A total typed over a card that was left half filled is the round's real score.
  const isTotal =
    entered.length < (brought.holeCount || 1) &&
    total > sum(entered.map(({ strokes }) => strokes ?? LIMITS.strokes.max));

  const round = checkedRound.parse({
    ...brought,
    courseName: brought.courseName || 'Unknown course',
    teeName: brought.teeName || null,
    rating: brought.rating || null,
    slope: brought.slope || null,
    holes: isTotal ? [] : withoutUntracked(entered),
  });
  if (!isTotal) {
    if (new Set(entered.map(({ hole }) => hole)).size < entered.length) throw new Unreadable('It lists a hole twice.');
    const nine = [FRONT_ROWS, BACK_ROWS].find((rows) => entered.every(({ hole }) => rows.includes(hole)));
    return { ...round, rows: nine ?? ALL_ROWS, total: undefined, isEitherNine: brought.isEitherNine ?? false };
  }
  const holeCount = brought.holeCount || holeCountOf(total, round.rating);
  if (holeCount !== 9 && holeCount !== 18) throw new Unreadable(`A total must be for 9 or 18 holes, not ${holeCount}.`);
  return { ...round, rows: holeCount === 9 ? FRONT_ROWS : ALL_ROWS, total, isEitherNine: holeCount === 9 };
}
