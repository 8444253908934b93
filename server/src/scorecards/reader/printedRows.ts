// Knows the rows of nine numbers that a club prints on its card.
import { span, sum } from '@parlark/rules/numbers';

/** One for each hole of a nine; null where unknown or unread. */
export type Nine = readonly (number | null)[];

export const HOLE_NUMBERS: Nine[] = [span(1, 9), span(10, 18), span(19, 27)];

const known = (nine: Nine): number[] => nine.filter((value) => value !== null);

export function agreement(seen: Nine, expected: Nine): number {
  return seen.filter((value, at) => value !== null && value === expected[at]).length;
}

export function couldBePars(seen: Nine): boolean {
  const pars = known(seen);
  return pars.length >= 7 && pars.every((par) => par >= 3 && par <= 5) && sum(pars) / pars.length < 4.3;
}

/** No two alike, mostly all odd or all even, and some higher than anyone scores; one may have been misread. */
export function couldBeStrokeIndexes(seen: Nine): boolean {
  const indexes = known(seen).filter((index) => index >= 1 && index <= 18);
  const distinct = new Set(indexes).size;
  const isOddsOrEvens = new Set(indexes.map((index) => index % 2)).size === 1;
  const goesHigh = indexes.filter((index) => index > 12).length >= 2;
  return distinct === 9 || (distinct >= Math.max(6, indexes.length - 1) && (isOddsOrEvens || goesHigh));
}
