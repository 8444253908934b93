// A row read from a photo, with the golfer's corrections laid over it.
import { LIMITS, isWithin } from '../limits';
import { sumIfKnown } from '../numbers';
import { teeHole } from '../round/layout';
import type { PastOuting } from '../round/past';
import type { Notation, ReadRow } from './types';

export interface Corrections {
  notation: Notation;
  /** By hole. */
  strokes: Readonly<Record<number, number>>;
}

export interface ReviewedHole {
  hole: number;
  par: number | null;
  strokes: number | null;
  /** Until the golfer fills it in or confirms it, the round cannot be saved. */
  needsCheck: boolean;
  picture: string | null;
}

export interface ReviewedNine {
  /** 0 for the front, 1 for the back. */
  side: number;
  holes: ReviewedHole[];
  total: number | null;
  /** The total on the paper, when the holes do not add up to it. */
  disputedTotal: number | null;
}

export const sideOf = (hole: number): number => (hole > 9 ? 1 : 0);

export const sidesOf = (holes: readonly number[]): number[] => [...new Set(holes.map(sideOf))];

/** The nines of the paper on which this row has scores. */
export function sidesScored({ cells }: ReadRow): number[] {
  return sidesOf(cells.filter(({ picture }) => picture !== null).map(({ hole }) => hole));
}

/** `parsRead` are those the photo was read with, which the golfer may have changed since by choosing another tee. */
export function reviewRow(
  row: ReadRow,
  corrections: Corrections,
  { holes, groundHoles, tee }: Pick<PastOuting, 'holes' | 'groundHoles' | 'tee'>,
  parsRead: readonly (number | null)[],
): ReviewedNine[] {
  // One nine of a larger club fills rows 1 to 9, whichever half of the paper it is printed on.
  const isLoneNine = holes.length <= 9 && groundHoles[0] === groundHoles[9];
  const offset = isLoneNine && !sidesScored(row).includes(0) ? 9 : 0;
  const isAsRead = corrections.notation === row.notation;
  const parChange = (hole: number): number => {
    const [now, then] = [teeHole(tee, hole).par, parsRead[hole + offset - 1] ?? null];
    return corrections.notation === 'toPar' && now !== null && then !== null ? now - then : 0;
  };

  const reviewed = holes.map((hole): ReviewedHole => {
    const cell = row.cells[hole + offset - 1];
    const { value = null, unreadable = true } = (isAsRead ? cell : cell?.otherwise) ?? {};
    const typed = corrections.strokes[hole];
    const guess = typed ?? (value === null ? null : value + parChange(hole));
    const strokes = guess !== null && isWithin(guess, LIMITS.strokes) ? guess : null;
    const needsCheck = strokes === null || (unreadable && typed === undefined);
    return { hole, par: teeHole(tee, hole).par, strokes, needsCheck, picture: cell?.picture ?? null };
  });

  return sidesOf(holes).map((side) => {
    const nine = reviewed.filter(({ hole }) => sideOf(hole) === side);
    const total = sumIfKnown(nine.map(({ strokes }) => strokes));
    const stillApplies = isAsRead && total !== null && nine.every(({ hole }) => parChange(hole) === 0);
    const written = row.writtenTotals[side + offset / 9] ?? null;
    return { side, holes: nine, total, disputedTotal: stillApplies && written !== total ? written : null };
  });
}
