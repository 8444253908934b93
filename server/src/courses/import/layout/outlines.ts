// Turns drafted holes and spare ground into what a phone downloads, with no more points than it needs.
import type { Hazard, HoleShapes, Scenery } from '@parlark/rules/course/types';
import { greenDistances, type GreenShape } from '@parlark/rules/distance/green';
import { planeAt, type Plane, type XY } from '@parlark/rules/distance/plane';
import type { Point } from '@parlark/rules/distance/point';
import { boxAround, gap, isInBox, isInside, type Box } from '@parlark/rules/distance/shapes';
import { sum } from '@parlark/rules/numbers';
import { polygonArea, polygonCentroid } from 'd3-polygon';
import { clipPolygon, clipPolyline } from 'lineclip';
import simplify from 'simplify-js';
import { tidy } from '../names';
import type { FeatureKind } from '../osm/features';
import type { DraftHole, Shape } from './drafts';
import { rounded } from './extent';

/** How far, in metres, a drawn edge may stray from the mapped one. Yardages are taken to the first three. */
const TOLERANCES: Partial<Record<FeatureKind, number>> = {
  green: 0.1,
  bunker: 0.2,
  water: 0.4,
  tee: 0.3,
  fairway: 0.4,
};
const SCENERY_TOLERANCE = 1;
/** Keeps a download under 60 kB once compressed. */
const MOST_POINTS = 8500;
const MOST_TREES = 1500;
const GREENSIDE_METRES = 35;

const asPair = ({ x, y }: XY): [number, number] => [x, y];
const asSpot = ([x, y]: [number, number]): XY => ({ x, y });

export function hasArea({ feature, spots }: Shape): boolean {
  return feature.form !== 'area' || Math.abs(polygonArea(spots.map(asPair))) > 0.5;
}

/** A river or forest may run for miles beyond the course. */
export function clipped(shape: Shape, window: Box): Shape[] {
  const { feature, spots, box } = shape;
  if (isInBox(box.min, window) && isInBox(box.max, window)) return [shape];
  if (feature.kind === 'hole' || feature.kind === 'green') return [shape];
  const edges = [...asPair(window.min), ...asPair(window.max)] satisfies number[] as [number, number, number, number];
  const pieces =
    feature.form === 'area' ? [clipPolygon(spots.map(asPair), edges)] : clipPolyline(spots.map(asPair), edges);
  return pieces
    .map((piece) => piece.map(asSpot))
    .filter(({ length }) => length > 1)
    .map((piece) => ({ feature, spots: piece, box: boxAround(piece) }));
}

function thinned({ feature, spots }: Shape, coarseness: number): XY[] {
  const tolerance = (TOLERANCES[feature.kind] ?? SCENERY_TOLERANCE) * coarseness;
  const kept = simplify(spots, feature.kind === 'green' ? Math.min(tolerance, 0.3) : tolerance, true);
  return feature.form === 'area' && kept.length < 4 ? simplify(spots, 0.1, true) : kept;
}

interface Pen {
  hole(draft: DraftHole): HoleShapes;
  scenery(shape: Shape): Scenery[];
}

export function createPen(plane: Plane, drafts: readonly DraftHole[], spare: readonly Shape[]): Pen {
  const treeCount = sum(drafts.map(({ trees }) => trees.length));
  const everyNthTree = Math.ceil(treeCount / MOST_TREES) || 1;
  const drawn = [...spare, ...drafts.flatMap(({ tied, green }) => (green ? [green, ...tied] : tied))];
  const fits = (coarseness: number): boolean =>
    sum(drawn.map((shape) => thinned(shape, coarseness).length)) + treeCount / everyNthTree <= MOST_POINTS;
  const coarseness = [1, 1.5, 2, 3, 5].find(fits) ?? 8;

  const pointAt = (spot: XY): Point => rounded(plane.toPoint(spot));
  const outline = (shape: Shape): Point[] => thinned(shape, coarseness).map(pointAt);
  const centreOf = ({ spots }: Shape): XY => asSpot(polygonCentroid(spots.map(asPair)));

  /** Front and back are as seen from the last bend of the line. */
  function greenOf({ green, line }: DraftHole): GreenShape {
    if (!green) return { green: [], greenFront: null, greenCentre: null, greenBack: null };
    const greenCentre = pointAt(centreOf(green));
    const shape = { green: outline(green), greenFront: null, greenCentre, greenBack: null };
    const approach = line.slice(0, -1).findLast((spot) => !isInside(spot, green.spots));
    if (!approach) return shape;
    const { front = null, back = null } = greenDistances(pointAt(approach), shape) ?? {};
    const towardGreen = planeAt(pointAt(approach), greenCentre);
    const edgeAt = (y: number | null): Point | null => (y === null ? null : rounded(towardGreen.toPoint({ x: 0, y })));
    return { ...shape, greenFront: edgeAt(front), greenBack: edgeAt(back) };
  }

  function hazardOf(shape: Shape, green: Shape | undefined): Hazard[] {
    const { kind: type, tags } = shape.feature;
    if (type === 'water' || type === 'stream') {
      return [{ type, name: tidy(tags.name) ?? (type === 'water' ? 'Water' : 'Stream'), points: outline(shape) }];
    }
    if (type !== 'bunker') return [];
    const isGreenside = green && gap(centreOf(shape), centreOf(green)) <= GREENSIDE_METRES;
    return [{ type, name: isGreenside ? 'Greenside bunker' : 'Bunker', points: outline(shape) }];
  }

  return {
    hole: (draft) => ({
      ...greenOf(draft),
      line: draft.line.map(pointAt),
      teeBoxes: draft.tied.filter(({ feature }) => feature.kind === 'tee').map(outline),
      fairways: draft.tied.filter(({ feature }) => feature.kind === 'fairway').map(outline),
      hazards: draft.tied.flatMap((shape) => hazardOf(shape, draft.green)),
      trees: draft.trees.filter((_, at) => at % everyNthTree === 0).map(pointAt),
    }),
    scenery(shape) {
      const { kind } = shape.feature;
      if (kind === 'hole' || kind === 'trees') return [];
      return [{ type: kind === 'course' ? 'grounds' : kind, points: outline(shape) }];
    },
  };
}
