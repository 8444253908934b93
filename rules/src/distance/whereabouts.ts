import { trackOf } from '../course/shapes';
import type { Hole } from '../course/types';
import type { Round } from '../round/types';
import { startingOn } from '../round/layout';
import { planeAt, type XY } from './plane';
import type { Point } from './point';
import { gapToArea, gapToLine } from './shapes';

const OFF_COURSE_METRES = 1000;

/** Allows for the error of a good fix, and for tees that are mapped as a single point. */
const BY_THE_TEE_METRES = 8;

const HERE: XY = { x: 0, y: 0 };

/** Measured from the nearest hole, since a large club's far corner can be over a kilometre from its middle. */
export function isOffCourse(golfer: Point, holes: readonly Pick<Hole, 'line' | 'greenCentre'>[]): boolean {
  const { toXY } = planeAt(golfer);
  const mapped = holes.map(trackOf);
  const nearest = Math.min(...mapped.map((line) => gapToLine(HERE, line.map(toXY))));
  // With no hole mapped there is nothing to be far from.
  return nearest > OFF_COURSE_METRES && nearest < Infinity;
}

function isBy(golfer: Point, outline: readonly Point[]): boolean {
  return gapToArea(HERE, outline.map(planeAt(golfer).toXY)) <= BY_THE_TEE_METRES;
}

export function isOnTeeOf({ teeBoxes, line }: Hole, golfer: Point): boolean {
  return [...teeBoxes, line.slice(0, 1)].some((outline) => isBy(golfer, outline));
}

/** The row of the card whose tee the golfer stands on, when that is not the open row's own tee or green. */
export function otherTeeUnderfoot(
  golfer: Point,
  holes: readonly Hole[],
  round: Pick<Round, 'holes' | 'groundHoles'>,
  openRow: number,
): number | null {
  if (isBy(golfer, holeOnGround(holes, round, openRow)?.green ?? [])) return null;
  // Looking onward from the open row finds the right lap of a nine that is played twice.
  const row = startingOn(round.holes, openRow).find((each) => {
    const hole = holeOnGround(holes, round, each);
    return hole !== undefined && isOnTeeOf(hole, golfer);
  });
  return row === undefined || row === openRow ? null : row;
}

export function holeOnGround(
  holes: readonly Hole[],
  { groundHoles }: Pick<Round, 'groundHoles'>,
  row: number,
): Hole | undefined {
  return holes.find(({ number }) => number === groundHoles[row - 1]);
}
