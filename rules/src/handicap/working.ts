// From one card to its differential. Unfinished rounds follow the 2020 Rules of Handicapping, which define them fully.
import type { Rating } from '../course/types';
import { roundHalfUp, sum } from '../numbers';
import { isEntered } from '../round/card';
import { nineOf, ratingFor, teeHole } from '../round/layout';
import type { PlayedRound } from '../round/played';
import { ALL_ROWS, ninesInPlayOrder } from '../round/rows';
import { CARD_ROWS } from '../round/types';
import { exactDifferential } from './differential';
import { courseHandicapOn, holeCap, strokesReceived } from './strokes';

const FEWEST_HOLES_FOR_EIGHTEEN = 14;
const FEWEST_HOLES_FOR_NINE = 7;

export type Omission = 'unrated' | 'too_few_holes' | 'gaps_without_handicap';

export interface AdjustedHole {
  hole: number;
  strokes: number | null;
  counted: number;
  why: 'capped' | 'picked_up' | 'not_played';
}

/** A round's arithmetic, step by step. */
export interface Working extends Rating {
  /** The rows that count: all 18, or one nine. */
  rows: number[];
  indexInEffect: number | null;
  /** Rounded. Null with no index in effect, and for a total, which has no holes to cap. */
  courseHandicap: number | null;
  /** Only the holes that count for something other than their strokes. */
  adjustedHoles: AdjustedHole[];
  adjustedGross: number;
  exactDifferential: number;
}

type Scored = Pick<PlayedRound, 'tee' | 'holes' | 'playOrder' | 'totalOnly'>;
type Adjusted = Pick<Working, 'courseHandicap' | 'adjustedHoles' | 'adjustedGross'>;

function rowsThatCount({ tee, holes, playOrder, totalOnly }: Scored, hasIndex: boolean): number[] | Omission {
  if (totalOnly !== null) {
    const rows = holes.map(({ hole }) => hole);
    return rows.length === CARD_ROWS || nineOf(rows) !== null ? rows : 'too_few_holes';
  }
  const entered = new Set(holes.filter(isEntered).map(({ hole }) => hole));
  if (entered.size === CARD_ROWS) return ALL_ROWS;

  const enteredOn = (rows: number[]): number => rows.filter((row) => entered.has(row)).length;
  const nines = ninesInPlayOrder(playOrder)
    .filter((rows) => enteredOn(rows) >= FEWEST_HOLES_FOR_NINE)
    .sort((a, b) => enteredOn(b) - enteredOn(a));
  const candidates = entered.size >= FEWEST_HOLES_FOR_EIGHTEEN ? [ALL_ROWS, ...nines] : nines;
  const canCount = (row: number): boolean => entered.has(row) || (hasIndex && teeHole(tee, row).par !== null);
  const fallback = candidates.length > 0 && !hasIndex ? 'gaps_without_handicap' : 'too_few_holes';
  return candidates.find((rows) => rows.every(canCount)) ?? fallback;
}

/** Without stroke indexes every hole is given the most it could get, so that no cap cuts too deep. */
function receivedOn(courseHandicap: number, strokeIndexes: (number | null)[]): number[] {
  if (!strokeIndexes.includes(null)) return strokesReceived(courseHandicap, strokeIndexes);
  return strokeIndexes.map(() => Math.ceil(courseHandicap / strokeIndexes.length));
}

function adjust({ tee, holes }: Scored, rows: number[], index: number | null): Adjusted {
  const courseHandicap = index === null ? null : roundHalfUp(courseHandicapOn(index, tee, rows));
  const strokeIndexes = rows.map((row) => teeHole(tee, row).strokeIndex);
  const receivedByRow = courseHandicap === null ? [] : receivedOn(courseHandicap, strokeIndexes);

  const all = rows.map((hole, position): AdjustedHole => {
    const { par } = teeHole(tee, hole);
    const received = receivedByRow[position] ?? null;
    const { strokes = null, gross = null } = holes.find((played) => played.hole === hole) ?? {};
    if (gross === null) return { hole, strokes, counted: (par ?? 0) + (received ?? 0), why: 'not_played' };
    const cap = par === null ? gross : holeCap(par, received);
    return { hole, strokes, counted: Math.min(strokes ?? cap, cap), why: strokes === null ? 'picked_up' : 'capped' };
  });
  return {
    courseHandicap,
    adjustedHoles: all.filter(({ strokes, counted }) => strokes !== counted),
    adjustedGross: sum(all.map(({ counted }) => counted)),
  };
}

/** A round's arithmetic for a golfer with this index on the day, or why it has none. A total is taken as adjusted. */
export function workingOf(round: Scored, indexInEffect: number | null): Working | Omission {
  const rows = rowsThatCount(round, indexInEffect !== null);
  if (typeof rows === 'string') return rows;
  const rated = ratingFor(round.tee, rows);
  if (!rated) return 'unrated';
  const { courseHandicap, adjustedHoles, adjustedGross }: Adjusted =
    round.totalOnly === null
      ? adjust(round, rows, indexInEffect)
      : { courseHandicap: null, adjustedHoles: [], adjustedGross: round.totalOnly };
  return {
    rating: rated.rating,
    slope: rated.slope,
    rows,
    indexInEffect,
    courseHandicap,
    adjustedHoles,
    adjustedGross,
    exactDifferential: exactDifferential(adjustedGross, rated),
  };
}
