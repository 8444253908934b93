// Strokes that PGA Tour players took to hole out, 2003 to 2010. From Mark Broadie, Interfaces 42(2), 2012, table B.1,
// and his putting table.
import { FOOT_METRES, toMetres } from '../distance/units';
import { interpolate } from '../numbers';
import type { Lie } from './types';

// prettier-ignore
const OFF_THE_GREEN: [yards: number, tee: number | null, fairway: number, rough: number, sand: number, recovery: number][] = [
  [ 10, null, 2.18, 2.34, 2.43, 3.45],
  [ 20, null, 2.40, 2.59, 2.53, 3.51],
  [ 30, null, 2.52, 2.70, 2.66, 3.57],
  [ 40, null, 2.60, 2.78, 2.82, 3.71],
  [ 50, null, 2.66, 2.87, 2.92, 3.79],
  [ 60, null, 2.70, 2.91, 3.15, 3.83],
  [ 70, null, 2.72, 2.93, 3.21, 3.84],
  [ 80, null, 2.75, 2.96, 3.24, 3.84],
  [ 90, null, 2.77, 2.99, 3.24, 3.82],
  [100, 2.92, 2.80, 3.02, 3.23, 3.80],
  [120, 2.99, 2.85, 3.08, 3.21, 3.78],
  [140, 2.97, 2.91, 3.15, 3.22, 3.80],
  [160, 2.99, 2.98, 3.23, 3.28, 3.81],
  [180, 3.05, 3.08, 3.31, 3.40, 3.82],
  [200, 3.12, 3.19, 3.42, 3.55, 3.87],
  [220, 3.17, 3.32, 3.53, 3.70, 3.92],
  [240, 3.25, 3.45, 3.64, 3.84, 3.97],
  [260, 3.45, 3.58, 3.74, 3.93, 4.03],
  [280, 3.65, 3.69, 3.83, 4.00, 4.10],
  [300, 3.71, 3.78, 3.90, 4.04, 4.20],
  [320, 3.79, 3.84, 3.95, 4.12, 4.31],
  [340, 3.86, 3.88, 4.02, 4.26, 4.44],
  [360, 3.92, 3.95, 4.11, 4.41, 4.56],
  [380, 3.96, 4.03, 4.21, 4.55, 4.66],
  [400, 3.99, 4.11, 4.30, 4.69, 4.75],
  [420, 4.02, 4.19, 4.40, 4.83, 4.84],
  [440, 4.08, 4.27, 4.49, 4.97, 4.94],
  [460, 4.17, 4.34, 4.58, 5.11, 5.03],
  [480, 4.28, 4.42, 4.68, 5.25, 5.13],
  [500, 4.41, 4.50, 4.77, 5.40, 5.22],
  [520, 4.54, 4.58, 4.87, 5.54, 5.32],
  [540, 4.65, 4.66, 4.96, 5.68, 5.41],
  [560, 4.74, 4.74, 5.06, 5.82, 5.51],
  [580, 4.79, 4.82, 5.15, 5.96, 5.60],
  [600, 4.82, 4.89, 5.25, 6.10, 5.70],
];

// prettier-ignore
const ON_THE_GREEN: [feet: number, putts: number][] = [
  [1, 1.00], [2, 1.01], [3, 1.04], [4, 1.13], [5, 1.23], [6, 1.34], [7, 1.42], [8, 1.50], [9, 1.56],
  [10, 1.61], [15, 1.78], [20, 1.87], [30, 1.98], [40, 2.06], [50, 2.14], [60, 2.21], [90, 2.40],
];

const SHORTEST_TEE_METRES = toMetres(100, 'yards');

type ByMetres = [metres: number, strokes: number][];

function column(position: 1 | 2 | 3 | 4 | 5): ByMetres {
  return OFF_THE_GREEN.flatMap((row): ByMetres => {
    const strokes = row[position];
    return strokes === null ? [] : [[toMetres(row[0], 'yards'), strokes]];
  });
}

const BY_LIE: Record<Lie, ByMetres> = {
  tee: column(1),
  fairway: column(2),
  rough: column(3),
  sand: column(4),
  recovery: column(5),
  green: ON_THE_GREEN.map(([feet, putts]) => [feet * FOOT_METRES, putts]),
};

export function expectedStrokes(lie: Lie, metres: number): number {
  return interpolate(BY_LIE[lie === 'tee' && metres < SHORTEST_TEE_METRES ? 'fairway' : lie], metres);
}
