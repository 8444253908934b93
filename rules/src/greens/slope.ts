import { planeAt, type XY } from '../distance/plane';
import { metresBetween, type Point } from '../distance/point';
import { dotted, gap } from '../distance/shapes';
import { sumIfKnown } from '../numbers';
import type { Surface } from './types';

/** Blends the four cells from `column` and `row` onward for a spot among them. Null when any of them is unknown. */
export function blendCells(
  cell: (column: number, row: number) => number | null,
  { x, y }: XY,
  column = Math.floor(x),
  row = Math.floor(y),
): number | null {
  const [across, along] = [x - column, y - row];
  const [a, b, c, d] = [cell(column, row), cell(column + 1, row), cell(column, row + 1), cell(column + 1, row + 1)];
  if (a === null || b === null || c === null || d === null) return null;
  return (a + (b - a) * across) * (1 - along) + (c + (d - c) * across) * along;
}

/** In metres, at a spot given in metres from the surface's origin. */
function heightAt({ columns, heights }: Surface, spot: XY): number | null {
  const millimetres = blendCells((x, y) => (x >= 0 && x < columns ? (heights[y * columns + x] ?? null) : null), spot);
  return millimetres === null ? null : millimetres / 1000;
}

/** The way a ball would roll, east and north. Its length is the slope in per cent. */
export function fallAt(surface: Surface, { x, y }: XY): XY | null {
  const height = (east: number, north: number): number | null => heightAt(surface, { x: x + east, y: y + north });
  const [west, east, south, north] = [height(-0.5, 0), height(0.5, 0), height(0, -0.5), height(0, 0.5)];
  if (west === null || east === null || south === null || north === null) return null;
  return { x: (west - east) * 100, y: (south - north) * 100 };
}

export function covers(surface: Surface, point: Point): boolean {
  return fallAt(surface, planeAt(surface.origin).toXY(point)) !== null;
}

export interface Putt {
  metres: number;
  /** How far the pin is above the ball, in metres. */
  rise: number;
  /** The average slope across the line in per cent, positive when it falls to the right. Null if the line leaves the map. */
  sideSlope: number | null;
}

/** Null when the ball or the pin is off the map. */
export function readPutt(surface: Surface, ball: Point, pin: Point): Putt | null {
  const { toXY } = planeAt(surface.origin);
  const [from, to] = [toXY(ball), toXY(pin)];
  const [start, end] = [heightAt(surface, from), heightAt(surface, to)];
  if (start === null || end === null) return null;

  const length = gap(from, to) || 1;
  const across = dotted([from, to], 0.25).map((spot) => {
    const fall = fallAt(surface, spot);
    return fall && (fall.x * (to.y - from.y) - fall.y * (to.x - from.x)) / length;
  });
  const total = sumIfKnown(across);
  return {
    metres: metresBetween(ball, pin),
    rise: end - start,
    sideSlope: total === null ? null : total / across.length,
  };
}
