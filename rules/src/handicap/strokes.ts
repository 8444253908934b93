import type { Rating, TeeFigures } from '../course/types';
import { roundHalfUp, sumIfKnown, toTenths } from '../numbers';
import { ratingFor, teeHole } from '../round/layout';

export const STANDARD_SLOPE = 113;

/** Unrounded. For fewer than 18 holes the index is scaled and rounded to a tenth first. */
export function courseHandicap(index: number, holes: number, rated: (Rating & { par: number }) | null): number {
  const scaled = roundHalfUp((toTenths(index) * holes) / 18) / 10;
  return rated ? (scaled * rated.slope) / STANDARD_SLOPE + rated.rating - rated.par : scaled;
}

/** The course handicap for some rows of a card. From an unrated tee a golfer plays off their index. */
export function courseHandicapOn(index: number, cardTee: TeeFigures, rows: readonly number[]): number {
  const rating = ratingFor(cardTee, rows);
  const par = sumIfKnown(rows.map((row) => teeHole(cardTee, row).par));
  return courseHandicap(index, rows.length, rating && par !== null ? { ...rating, par } : null);
}

/**
 * Strokes on each hole in play for a whole-number handicap; negative where a plus player gives one back.
 * Equal stroke indexes rank in the order given, and unknown ones last.
 */
export function strokesReceived(handicap: number, strokeIndexes: readonly (number | null)[]): number[] {
  const count = strokeIndexes.length;
  const received = new Array<number>(count);
  strokeIndexes
    .map((strokeIndex, position) => ({ position, order: strokeIndex ?? Number.MAX_SAFE_INTEGER }))
    .sort((a, b) => a.order - b.order)
    .forEach(({ position }, harder) => {
      received[position] = Math.floor((handicap - (harder + 1) + count) / count);
    });
  return received;
}

/** The most a hole counts for: net double bogey, and never over par + 5, which is also the cap with no handicap. */
export function holeCap(par: number, received: number | null): number {
  return par + Math.min(5, 2 + (received ?? Infinity));
}
