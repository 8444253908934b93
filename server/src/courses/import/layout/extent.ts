// Boxes in degrees, with x for longitude and y for latitude.
import { planeAt, type XY } from '@parlark/rules/distance/plane';
import type { Point } from '@parlark/rules/distance/point';
import { boxAround, partWay } from '@parlark/rules/distance/shapes';

export const inDegrees = ({ lat, lng }: Point): XY => ({ x: lng, y: lat });

/** To about 10 cm, which is finer than any phone's fix and keeps downloads small. */
export function rounded({ lat, lng }: Point): Point {
  return { lat: Math.round(lat * 1e6) / 1e6, lng: Math.round(lng * 1e6) / 1e6 };
}

export function middleOf(points: readonly Point[]): Point {
  const { min, max } = boxAround(points.map(inDegrees));
  const { x, y } = partWay(min, max, 0.5);
  return rounded({ lat: y, lng: x });
}

/** West, south, east and north. */
export function extentOf(points: readonly Point[], marginMetres = 0): [number, number, number, number] {
  const { min, max } = boxAround(points.map(inDegrees));
  if (marginMetres === 0) return [min.x, min.y, max.x, max.y];
  const corner = planeAt({ lat: min.y, lng: 0 }).toPoint({ x: marginMetres, y: marginMetres });
  const [east, north] = [corner.lng, corner.lat - min.y];
  return [min.x - east, min.y - north, max.x + east, max.y + north];
}
