import type { Point } from './point';

export interface Fix extends Point {
  /** The radius, in metres, that the golfer is probably within; null when the device does not say. */
  accuracy: number | null;
}

export const ROUGH_FIX_METRES = 15;

/** Distances from a rough fix are marked with "~". */
export function isRough({ accuracy }: Fix): boolean {
  return accuracy === null || accuracy > ROUGH_FIX_METRES;
}
