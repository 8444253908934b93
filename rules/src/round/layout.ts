import type { Rating, TeeFigures, TeeHole } from '../course/types';
import { roundHalfUp, span, toTenths } from '../numbers';
import { CARD_ROWS } from './types';

export const UNKNOWN_HOLE: TeeHole = { par: null, strokeIndex: null, metres: null };

/** Assumed where a hole's par is unknown, only to decide what is likely. */
export const COMMONEST_PAR = 4;

/** No nine is rated this high, so such a figure on a nine-hole tee is for going round twice. */
export const TWICE_ROUND_RATING = 47;

/** Rows 1 to 18 on a course played in its own order; a short course goes round again. */
export function usualGroundHoles(holeCount: number): number[] {
  return span(0, CARD_ROWS - 1).map((offset) => (offset % holeCount) + 1);
}

/** The rows in play order when play starts on `first` and wraps round. */
export function startingOn(rows: readonly number[], first: number): number[] {
  const start = Math.max(0, rows.indexOf(first));
  return [...rows.slice(start), ...rows.slice(0, start)];
}

export function teeHole(tee: TeeFigures, row: number): TeeHole {
  return tee.holes[row - 1] ?? UNKNOWN_HOLE;
}

/** Which nine, counted from 0, these holes are exactly; null for any other set. */
export function nineOf(holes: readonly number[]): number | null {
  const nines = new Set(holes.map((hole) => Math.floor((hole - 1) / 9)));
  return new Set(holes).size === 9 && nines.size === 1 ? ([...nines][0] ?? null) : null;
}

function wholeRating({ rating, slope }: TeeFigures): Rating | null {
  return rating === null || slope === null ? null : { rating, slope };
}

function nineRating(tee: TeeFigures, nine: number | null): Rating | null {
  if (nine === null) return null;
  const own = tee.nines[nine];
  const whole = wholeRating(tee);
  if (own || !whole) return own ?? null;
  if (tee.holes.length === 9 && whole.rating < TWICE_ROUND_RATING) return whole;
  return [9, CARD_ROWS].includes(tee.holes.length) ? { rating: whole.rating / 2, slope: whole.slope } : null;
}

function joinNines([front, back]: (Rating | null)[]): Rating | null {
  if (!front || !back) return null;
  return { rating: toTenths(front.rating + back.rating) / 10, slope: roundHalfUp((front.slope + back.slope) / 2) };
}

/** The copy of a course's tee that a card keeps, laid out by the card's rows. */
export function teeForCard(tee: TeeFigures, groundHoles: readonly number[]): TeeFigures {
  const nines = [groundHoles.slice(0, 9), groundHoles.slice(9)].map((holes) => nineRating(tee, nineOf(holes)));
  const isWholeCourse = tee.holes.length === CARD_ROWS && new Set(groundHoles).size === CARD_ROWS;
  const rated = (isWholeCourse ? wholeRating(tee) : null) ?? joinNines(nines);
  return {
    name: tee.name,
    gender: tee.gender,
    rating: rated?.rating ?? null,
    slope: rated?.slope ?? null,
    nines,
    holes: groundHoles.map((hole) => teeHole(tee, hole)),
  };
}

/** A card's rating for all 18 rows or for either nine; null when unrated, or for any other set of rows. */
export function ratingFor(cardTee: TeeFigures, rows: readonly number[]): Rating | null {
  return rows.length === CARD_ROWS ? wholeRating(cardTee) : nineRating(cardTee, nineOf(rows));
}
