// Ties a course's greens, tees, fairways, hazards and trees to its holes by where they lie. All lengths are metres.
import type { Plane, XY } from '@parlark/rules/distance/plane';
import {
  boxAround,
  closed,
  dotted,
  gap,
  gapToArea,
  gapToLine,
  isInside,
  overlaps,
  partWay,
  type Box,
} from '@parlark/rules/distance/shapes';
import type { MapFeature, Tags } from '../osm/features';
import { isPractice, numberHoles } from './numbering';

/** One part of a feature, laid flat. */
export interface Shape {
  feature: MapFeature;
  spots: XY[];
  box: Box;
}

export interface DraftHole {
  feature: MapFeature;
  tags: Tags;
  line: XY[];
  green: Shape | undefined;
  wasReversed: boolean;
  /** Tees, fairways and hazards. */
  tied: Shape[];
  trees: XY[];
}

const FEWEST_SPOTS = { point: 1, line: 2, area: 3 };
const GREEN_REACH = 30;
const TEE_REACH = 50;
const IN_PLAY = 45;
/** A bunker this near a second hole is in play on both. */
const SHARED_BUNKER = 20;
const TREE_REACH = 70;
const TREE_SPACING = 10;
/** A shape this small has no side long enough to need points along it. */
const SMALL_SHAPE = 40;
const LONGEST_HOLE = 1500;

export function shapesOf(feature: MapFeature, plane: Plane): Shape[] {
  return feature.parts().flatMap((part) => {
    const spots = part.map(plane.toXY);
    const [first, last] = [spots[0], spots.at(-1)];
    if (feature.form === 'area' && first && last && gap(first, last) === 0) spots.pop();
    return spots.length < FEWEST_SPOTS[feature.form] ? [] : { feature, spots, box: boxAround(spots) };
  });
}

function nearest<Item>(items: readonly Item[], within: number, gapTo: (item: Item) => number): Item | undefined {
  const gaps = items.map(gapTo);
  const least = Math.min(...gaps);
  return least <= within ? items[gaps.indexOf(least)] : undefined;
}

function greenNear(spot: XY | undefined, greens: readonly Shape[], within: number): Shape | undefined {
  if (!spot) return undefined;
  const around = boxAround([spot], within + 1);
  return nearest(
    greens.filter(({ box }) => overlaps(box, around)),
    within,
    ({ spots }) => gapToArea(spot, spots),
  );
}

function draftOfLine({ feature, spots }: Shape, greens: readonly Shape[]): DraftHole {
  const wasReversed = !greenNear(spots.at(-1), greens, 0) && greenNear(spots[0], greens, 0) !== undefined;
  const line = wasReversed ? spots.toReversed() : spots;
  return {
    feature,
    tags: feature.tags,
    line,
    green: greenNear(line.at(-1), greens, GREEN_REACH),
    wasReversed,
    tied: [],
    trees: [],
  };
}

const isNumbered = (tags: Tags): boolean => numberHoles([tags]).numbers[0] !== null;

/** `shapes` include a neighbour's, whose lines keep their greens from being taken for spare ones. */
export function draftHoles(shapes: readonly Shape[], own: ReadonlySet<MapFeature>): DraftHole[] {
  const greens = shapes.filter(({ feature }) => feature.kind === 'green');
  const lines = shapes
    .filter(({ feature, box }) => feature.kind === 'hole' && gap(box.min, box.max) < LONGEST_HOLE)
    .map((shape) => draftOfLine(shape, greens));
  const playedTo = (green: Shape): number => lines.filter((line) => line.green === green).length;

  const withLines = lines
    .filter(({ feature }) => own.has(feature) && !isPractice(feature.tags))
    .map((hole) => {
      const ref = hole.green && playedTo(hole.green) === 1 && !isNumbered(hole.tags) && hole.green.feature.tags.ref;
      return ref ? { ...hole, tags: { ...hole.tags, ref } } : hole;
    });
  // Beside whole nines of lines, a green with neither line nor number is for practice.
  const isComplete = withLines.length > 0 && withLines.length % 9 === 0;
  const takenRefs = new Set(withLines.map(({ tags }) => tags.ref));
  const withoutLines = greens
    .filter((green) => own.has(green.feature) && playedTo(green) === 0 && !isPractice(green.feature.tags))
    .filter(({ feature: { tags } }) => (isNumbered(tags) ? !tags.ref || !takenRefs.has(tags.ref) : !isComplete))
    .map((green) => ({
      feature: green.feature,
      tags: green.feature.tags,
      line: [],
      green,
      wasReversed: false,
      tied: [],
      trees: [],
    }));
  return [...withLines, ...withoutLines];
}

/** The ground that a hole is played over: its line, or just its green. */
const trackOf = ({ line, green }: DraftHole): XY[] => (line.length > 0 ? line : closed(green?.spots ?? []));

const edgeOf = ({ spots, feature }: Shape): XY[] => dotted(feature.form === 'area' ? closed(spots) : spots, 15);

/** Forward tees stand along the first part of the line, but of two holes the one that starts nearer wins. */
function gapToTeeing({ box }: Shape, { line }: DraftHole): number {
  const [tee, start, end] = [partWay(box.min, box.max, 0.5), line[0], line.at(-1)];
  if (!start || !end || gap(tee, start) > gap(tee, end)) return Infinity;
  return gapToLine(tee, line) + gap(tee, start) / 10;
}

function holesFor(shape: Shape, holes: readonly DraftHole[]): (DraftHole | undefined)[] {
  let edge: XY[] | undefined;
  function gapTo(hole: DraftHole): number {
    const track = trackOf(hole);
    edge ??= gap(shape.box.min, shape.box.max) < SMALL_SHAPE ? shape.spots : edgeOf(shape);
    return edge.reduce((least, spot) => Math.min(least, gapToLine(spot, track)), Infinity);
  }

  switch (shape.feature.kind) {
    case 'tee':
      return [nearest(holes, TEE_REACH, (hole) => gapToTeeing(shape, hole))];
    case 'fairway': {
      const crossed = nearest(
        holes,
        -1,
        ({ line }) => -dotted(line, 20).filter((spot) => isInside(spot, shape.spots)).length,
      );
      return [crossed ?? nearest(holes, GREEN_REACH, gapTo)];
    }
    case 'bunker':
      return [nearest(holes, IN_PLAY, gapTo), ...holes.filter((hole) => gapTo(hole) <= SHARED_BUNKER)];
    case 'water':
    case 'stream':
      return holes.filter((hole) => gapTo(hole) <= IN_PLAY);
    default:
      return [];
  }
}

/** Fills in each hole's `tied` and `trees`, and returns the shapes that belong to no hole. */
export function tieToHoles(holes: readonly DraftHole[], shapes: readonly Shape[]): Shape[] {
  const reaches = holes.map((hole) => ({ hole, box: boxAround(trackOf(hole), TREE_REACH) }));
  return shapes.filter((shape) => {
    const near = reaches.filter(({ box }) => overlaps(box, shape.box)).map(({ hole }) => hole);
    if (shape.feature.kind === 'trees') {
      for (const tree of dotted(shape.spots, TREE_SPACING)) {
        nearest(near, TREE_REACH, (hole) => gapToLine(tree, trackOf(hole)))?.trees.push(tree);
      }
      return false;
    }
    const owners = new Set(holesFor(shape, near).filter((hole) => hole !== undefined));
    for (const hole of owners) hole.tied.push(shape);
    return owners.size === 0 && !near.some(({ green }) => green === shape);
  });
}
