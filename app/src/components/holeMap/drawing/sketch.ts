// Gathers what is mapped around one hole into a few long paths, in that hole's plane.
import { featuresOf } from '@parlark/rules/course/shapes';
import type { CourseDetail, Hole, Scenery } from '@parlark/rules/course/types';
import type { HolePlan } from '@parlark/rules/distance/holePlan';
import type { XY } from '@parlark/rules/distance/plane';
import { boxAround, gap, isInBox, isInside, overlaps, type Box } from '@parlark/rules/distance/shapes';
import { dotsPath, linesPath, outlinesPath, woundAlike } from './paths';
import { noise, scatter } from './scatter';

type Kind = Scenery['type'];

interface Shape {
  type: Kind;
  spots: XY[];
  box: Box;
}

interface Grove {
  path: string;
  /** The width of each crown, in metres. */
  width: number;
}

export interface Sketch {
  /** Everything of one kind in sight, and only what belongs to the hole itself. */
  all: (type: Kind) => string;
  own: (type: Kind) => string;
  linesOfPlay: string;
  ownLineOfPlay: string;
  mottles: string[];
  groves: Grove[];
}

const TREE_SIZES = [0.85, 1.1, 1.35];
const TREELESS: Kind[] = ['fairway', 'green', 'tee', 'bunker', 'water'];
const isLine = (type: Kind): boolean => type === 'stream' || type === 'path';

function pathOf(shapes: Shape[], type: Kind): string {
  const chosen = shapes.filter((shape) => shape.type === type).map(({ spots }) => spots);
  return isLine(type) ? linesPath(chosen, 8) : outlinesPath(chosen.map(woundAlike), type === 'tee' ? 1.5 : undefined);
}

function plantTrees(shapes: Shape[], single: XY[], inSight: Box, spacing: number): Grove[] {
  const woods = shapes.filter(({ type }) => type === 'wood');
  const clearings = shapes.filter(({ type }) => TREELESS.includes(type));
  const covers = (areas: Shape[], spot: XY): boolean =>
    areas.some(({ box, spots }) => isInBox(spot, box) && isInside(spot, spots));
  const trees = [
    ...scatter(inSight, spacing).filter((spot) => covers(woods, spot) && !covers(clearings, spot)),
    ...single.filter((spot) => isInBox(spot, inSight)),
  ];
  return TREE_SIZES.map((size, kind) => ({
    path: dotsPath(trees.filter((tree) => Math.floor(noise(tree) * TREE_SIZES.length) === kind)),
    width: size * spacing,
  }));
}

export function sketchHole({ holes, scenery }: CourseDetail, { hole, plane, route, tee, flag }: HolePlan): Sketch {
  const length = gap(tee, flag);
  const inSight = boxAround(route, 90 + Math.min(length, 600) * 0.4);
  const laidFlat = (features: Scenery[]): Shape[] =>
    features.flatMap(({ type, points }) => {
      const spots = points.map(plane.toXY);
      const box = boxAround(spots, 1);
      return spots.length > 1 && overlaps(box, inSight) ? { type, spots, box } : [];
    });
  const lines = (of: Hole[]): string =>
    linesPath(
      of.filter(({ line }) => line.length > 1).map(({ line }) => line.map(plane.toXY)),
      60,
    );

  const [all, own] = [laidFlat([...scenery, ...holes.flatMap(featuresOf)]), laidFlat(featuresOf(hole))];
  const singleTrees = holes.flatMap(({ trees }) => trees).map(plane.toXY);
  return {
    all: (type) => pathOf(all, type),
    own: (type) => pathOf(own, type),
    linesOfPlay: lines(holes),
    ownLineOfPlay: lines([hole]),
    mottles: [47, 31, 19].map((spacing) => dotsPath(scatter(inSight, spacing).filter((spot) => noise(spot) < 0.4))),
    // A long hole is seen from further away, where fewer, larger trees look the same and cost less.
    groves: plantTrees(all, singleTrees, inSight, Math.min(11, 6.5 + length / 130)),
  };
}
