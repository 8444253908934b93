import type { Point } from '../distance/point';

/** A line on a green map, as [east, north] in metres from its origin. */
export type Trace = [number, number][];

/** The surface of one green, as a grid of heights a metre apart. */
export interface Surface {
  /** The grid's south-west corner. */
  origin: Point;
  columns: number;
  /** Millimetres above the lowest, west to east and then south to north. Null away from the green. */
  heights: (number | null)[];
}

export interface GreenMap extends Surface {
  hole: number;
  /** Lines of equal height. */
  contours: Trace[];
  /** For each of `SLOPE_BANDS`, the outlines of the ground that is at least that steep, and of the gaps in it. */
  slopeBands: Trace[][];
}

export const CONTOUR_INTERVAL_MM = 100;

/** In per cent. */
export const SLOPE_BANDS = [1, 2, 3, 4, 5, 7];
