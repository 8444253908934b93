import type { CourseDetail, Hole, Scenery } from '../course/types';
import { planeAt, type XY } from '../distance/plane';
import { metresBetween, type Point } from '../distance/point';
import { boxAround, gapToArea, isInBox, isInside } from '../distance/shapes';
import { LIMITS } from '../limits';
import type { Ground, Lie } from './types';

/** Stands in for the outline of a green that has only a centre. */
const USUAL_GREEN_RADIUS = 12;
const FRINGE_METRES = 2;

/** A corner of the hole nearer than this is not what the next shot is played to. */
const LEAST_LAY_UP_METRES = 100;

/** Where shapes overlap, the first of these is the one on top. */
function shapesOf({ holes, scenery }: CourseDetail): [Lie, Point[][]][] {
  const drawn = (kind: Scenery['type']): Point[][] =>
    scenery.filter(({ type }) => type === kind).map(({ points }) => points);
  const bunkers = holes.flatMap(({ hazards }) => hazards.filter(({ type }) => type === 'bunker'));
  return [
    ['sand', [...bunkers.map(({ points }) => points), ...drawn('bunker')]],
    ['tee', [...holes.flatMap(({ teeBoxes }) => teeBoxes), ...drawn('tee')]],
    ['fairway', [...holes.flatMap(({ fairways }) => fairways), ...drawn('fairway')]],
    ['recovery', drawn('wood')],
  ];
}

function aimFrom(point: Point, { line, par }: Hole, pin: Point): Point {
  const reach = metresBetween(point, pin) - LEAST_LAY_UP_METRES;
  return (par === 3 ? undefined : line.slice(1, -1).find((corner) => metresBetween(corner, pin) < reach)) ?? pin;
}

const toDecimetre = (metres: number): number => Math.round(metres * 10) / 10;

/** Null on a hole whose green is not mapped, or far from it. */
type GroundReader = (holeNumber: number, point: Point) => Ground | null;

/** Reads lies from a course's shapes. Any hole's fairway is fairway, but only the hole's own green is the green. */
export function groundReader(detail: CourseDetail): GroundReader {
  const { toXY } = planeAt(detail.course);
  const areas = shapesOf(detail).flatMap(([lie, outlines]) =>
    outlines.map((points) => points.map(toXY)).map((outline) => ({ lie, outline, box: boxAround(outline) })),
  );

  function lieOffGreen(spot: XY, hole: Hole, toGreenMetres: number): Lie | null {
    const area = areas.find(({ box, outline }) => isInBox(spot, box) && isInside(spot, outline));
    if (area) return area.lie;
    if (toGreenMetres <= FRINGE_METRES) return 'fairway';
    return hole.fairways.length > 0 || hole.par === 3 ? 'rough' : null;
  }

  return (holeNumber, point) => {
    const hole = detail.holes.find(({ number }) => number === holeNumber);
    if (!hole?.greenCentre) return null;
    const toPin = metresBetween(point, hole.greenCentre);
    if (toPin > LIMITS.shotToPinMetres.max) return null;
    const spot = toXY(point);
    const toGreen =
      hole.green.length > 0 ? gapToArea(spot, hole.green.map(toXY)) : Math.max(0, toPin - USUAL_GREEN_RADIUS);
    return {
      lie: toGreen === 0 ? 'green' : lieOffGreen(spot, hole, toGreen),
      toPinMetres: toDecimetre(toPin),
      toGreenMetres: toDecimetre(Math.min(toGreen, toPin)),
      aim: aimFrom(point, hole, hole.greenCentre),
    };
  };
}
