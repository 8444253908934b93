import type { Rating } from '../course/types';
import { sum, toTenths } from '../numbers';
import { STANDARD_SLOPE } from './strokes';

/** Unrounded. `conditions` is the playing conditions adjustment for these holes, which the estimate cannot know. */
export function exactDifferential(adjustedGross: number, { rating, slope }: Rating, conditions = 0): number {
  return (STANDARD_SLOPE * (adjustedGross - rating - conditions)) / slope;
}

/** One round's differential, or two nines' together, rounded once. */
export function roundedDifferential(...exact: number[]): number {
  return toTenths(sum(exact)) / 10;
}

/** Unlike a handicap, a differential below zero is written with a minus. */
export function formatDifferential(differential: number): string {
  return roundedDifferential(differential).toFixed(1).replace('-', '−');
}
