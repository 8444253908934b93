import { LIMITS, isWithin } from './limits';
import { roundHalfUp, toTenths } from './numbers';

export function formatToPar(toPar: number): string {
  if (toPar === 0) return 'E';
  return toPar > 0 ? `+${toPar}` : `−${-toPar}`;
}

/** A plus handicap is stored as a negative number and written with a plus sign. */
export function formatHandicap(index: number): string {
  const tenths = toTenths(index);
  return `${tenths < 0 ? '+' : ''}${(Math.abs(tenths) / 10).toFixed(1)}`;
}

/** Whole strokes, with a plus sign for a golfer who gives them back. */
export function formatCourseHandicap(handicap: number): string {
  const strokes = roundHalfUp(handicap);
  return strokes < 0 ? `+${-strokes}` : String(strokes);
}

export const HANDICAP_PROBLEM = `Enter a handicap up to ${LIMITS.handicapIndex.max}, such as 12.4, or +1.5 for a plus.`;

/** Reads a handicap as golfers write it. Blank is null; anything that is not a handicap is undefined. */
export function parseHandicap(text: string): number | null | undefined {
  if (text.trim() === '') return null;
  const [, plus, figure] = /^\s*(\+?)\s*(\d{1,2}(?:[.,]\d?)?)\s*$/.exec(text) ?? [];
  if (figure === undefined) return undefined;
  const size = Number(figure.replace(',', '.'));
  const index = plus ? 0 - size : size;
  return isWithin(index, LIMITS.handicapIndex) ? index : undefined;
}

const SCORE_NAMES = ['Albatross', 'Eagle', 'Birdie', 'Par', 'Bogey', 'Double', 'Triple'];

export function scoreName(strokes: number, par: number): string {
  if (strokes === 1) return 'Ace';
  return SCORE_NAMES[strokes - par + SCORE_NAMES.indexOf('Par')] ?? formatToPar(strokes - par);
}

export function countOf(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** "Ann, Bo & Cy". */
export function listOf(items: readonly string[], conjunction = '&'): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} ${conjunction} ${items.at(-1)}`;
}

/** "71.2 / 128". */
export function formatRating({ rating, slope }: { rating: number | null; slope: number | null }): string {
  return rating === null || slope === null ? 'Unrated' : `${rating.toFixed(1)} / ${slope}`;
}
