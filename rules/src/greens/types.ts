import type { Point } from '../distance/point';

/** The surface of one green, as a grid of heights a metre apart. */
export interface GreenMap {
  hole: number;
  /** The grid's south-west corner. */
  origin: Point;
  columns: number;
  /** Millimetres above the lowest, west to east and then south to north. Null away from the green. */
  heights: (number | null)[];
  /** Lines of equal height, as [east, north] in metres from the origin. */
  contours: [number, number][][];
}

export const CONTOUR_INTERVAL_MM = 100;
