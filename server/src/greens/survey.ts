// Turns heights around a green into its map.
import { planeAt, type XY } from '@parlark/rules/distance/plane';
import type { Point } from '@parlark/rules/distance/point';
import { boxAround, gapToArea, stretchesOf } from '@parlark/rules/distance/shapes';
import { fallAt } from '@parlark/rules/greens/slope';
import { CONTOUR_INTERVAL_MM, SLOPE_BANDS, type GreenMap, type Trace } from '@parlark/rules/greens/types';
import { span, toTenths } from '@parlark/rules/numbers';
import { contours } from 'd3-contour';

/** The grid of spots, a metre apart, whose heights a green's map is made from. */
interface Site {
  origin: Point;
  columns: number;
  spots: XY[];
  outline: XY[];
}

/** The map reaches this far past the outline, so that slopes are right up to the edge and from the fringe. */
const FRINGE_METRES = 3;
/** LiDAR is noisy by a few centimetres, which from one metre to the next would look like a steep slope. */
const SMOOTHING_PASSES = 3;

export function siteAround(green: Point[], centre: Point): Site {
  const local = planeAt(centre);
  const { min, max } = boxAround(green.map(local.toXY), FRINGE_METRES + SMOOTHING_PASSES + 1);
  const origin = local.toPoint(min);
  const across = span(0, Math.ceil(max.x - min.x));
  const spots = span(0, Math.ceil(max.y - min.y)).flatMap((y) => across.map((x) => ({ x, y })));
  return { origin, columns: across.length, spots, outline: green.map(planeAt(origin).toXY) };
}

/** Leaves the slope of a plane or a bowl exactly as it was. An unknown height spreads to its neighbours as NaN. */
function smoothed(heights: number[], columns: number): number[] {
  const blur = (values: number[], stride: number): number[] =>
    values.map((value, at) => ((values[at - stride] ?? NaN) + 2 * value + (values[at + stride] ?? NaN)) / 4);
  return span(1, SMOOTHING_PASSES).reduce((values) => blur(blur(values, 1), columns), heights);
}

function ringsAt({ columns, spots }: Site, values: number[], level: number): XY[][] {
  const { coordinates } = contours()
    .size([columns, spots.length / columns])
    .contour(values, level);
  // d3 puts each value in the middle of a square.
  return coordinates.flat().map((ring) => ring.map(([x = 0, y = 0]) => ({ x: x - 0.5, y: y - 0.5 })));
}

function traceOf(line: XY[]): Trace {
  return line.map(({ x, y }) => [toTenths(x) / 10, toTenths(y) / 10]);
}

/** `measured` holds metres for each of the site's spots. Null if any part of the green lacks a height. */
export function surveyGreen(site: Site, measured: (number | null)[]): Omit<GreenMap, 'hole'> | null {
  const { origin, columns, spots, outline } = site;
  const ground = smoothed(
    measured.map((height) => height ?? NaN),
    columns,
  );
  const kept = spots.map((spot, at) => (gapToArea(spot, outline) <= FRINGE_METRES ? (ground[at] ?? NaN) : null));
  if (kept.some(Number.isNaN)) return null;

  const known = kept.filter((height) => height !== null);
  const lowest = Math.min(...known);
  const above = (height: number): number => Math.round((height - lowest) * 1000);
  const surface = { origin, columns, heights: kept.map((height) => (height === null ? null : above(height))) };

  const slopes = spots.map((spot) => fallAt(surface, spot)).map((fall) => (fall ? Math.hypot(fall.x, fall.y) : 0));
  const heights = surface.heights.map((height) => height ?? 0);
  const levels = span(1, Math.floor(above(Math.max(...known)) / CONTOUR_INTERVAL_MM));
  return {
    ...surface,
    slopeBands: SLOPE_BANDS.map((percent) => ringsAt(site, slopes, percent).map(traceOf)),
    contours: levels
      .flatMap((level) => ringsAt(site, heights, level * CONTOUR_INTERVAL_MM))
      .flatMap((ring) => stretchesOf(ring, (spot) => gapToArea(spot, outline) <= FRINGE_METRES / 2))
      .map(traceOf),
  };
}
