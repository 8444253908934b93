// A whole course laid out on the screen, in metres from its top left corner.
import { isMapped } from '@parlark/rules/course/detail';
import { trackOf } from '@parlark/rules/course/shapes';
import type { CourseDetail, HoleShapes } from '@parlark/rules/course/types';
import { planeAt, type XY } from '@parlark/rules/distance/plane';
import type { Point } from '@parlark/rules/distance/point';
import { boxAround, dotted, gap } from '@parlark/rules/distance/shapes';
import { span } from '@parlark/rules/numbers';

export interface Overview {
  width: number;
  height: number;
  /** Where the top of the screen points, in degrees clockwise from north. */
  heading: number;
  toXY: (point: Point) => XY;
  holes: HoleShapes[];
}

const MARGIN_METRES = 60;
const TURNS_TRIED = 12;

/** The course is turned to fill a frame of this shape. Null when nothing is mapped. */
export function overviewOf(detail: CourseDetail, aspect: number): Overview | null {
  const holes = [...detail.holes, ...detail.unnumbered.map(({ shapes }) => shapes)].filter(isMapped);
  const points = holes.flatMap(trackOf);
  const [origin] = points;
  if (!origin) return null;

  const frames = span(0, TURNS_TRIED - 1).map((turn) => {
    const angle = (turn / TURNS_TRIED - 0.5) * Math.PI;
    const plane = planeAt(origin, planeAt(origin).toPoint({ x: Math.sin(angle), y: Math.cos(angle) }));
    const { min, max } = boxAround(points.map(plane.toXY), MARGIN_METRES);
    const width = Math.max(max.x - min.x, (max.y - min.y) * aspect);
    const height = width / aspect;
    const toXY = (point: Point): XY => {
      const { x, y } = plane.toXY(point);
      return { x: x - (min.x + max.x - width) / 2, y: (min.y + max.y + height) / 2 - y };
    };
    return { width, height, heading: plane.heading, toXY, holes };
  });
  return frames.reduce((best, frame) => (frame.width < best.width ? frame : best));
}

/** A spot on each hole for its number: as near the middle as keeps it `apart` metres from the others. */
export function markerSpots(holes: readonly HoleShapes[], { toXY }: Overview, apart: number): XY[] {
  const choices = holes.map((hole) => {
    const along = dotted(trackOf(hole).map(toXY), 20);
    const middle = along[Math.floor(along.length / 2)] ?? { x: 0, y: 0 };
    return { middle, along: along.sort((a, b) => gap(a, middle) - gap(b, middle)) };
  });
  const spots = choices.map(({ middle }) => middle);
  for (const [at, { middle, along }] of [...choices.entries(), ...choices.entries()]) {
    const room = (spot: XY): number =>
      Math.min(apart, ...spots.map((other, otherAt) => (otherAt === at ? apart : gap(spot, other))));
    spots[at] = along.reduce((best, spot) => (room(spot) > room(best) ? spot : best), middle);
  }
  return spots;
}
