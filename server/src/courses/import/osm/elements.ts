// Turns OpenStreetMap's nodes, ways and relations into features. It reads the source four times, so that it holds
// only what lies on and around golf courses, however large the file.
import type { Point } from '@parlark/rules/distance/point';
import { BrokenFile } from '../report';
import { classify, tagsWorthKeeping, type FeatureKind, type Form, type MapFeature, type Tags } from './features';
import { IdSet } from './idSet';
import { Paths } from './paths';
import { joinRings } from './rings';

export type OsmNode = { type: 'node'; id: number; lat: number; lon: number; tags?: Tags };
export type OsmWay = { type: 'way'; id: number; refs: number[]; tags?: Tags };
export type OsmRelation = {
  type: 'relation';
  id: number;
  members: { type: string; ref: number; role: string }[];
  tags?: Tags;
};
export type OsmElement = OsmNode | OsmWay | OsmRelation;

/** Shows every element to `visit`: nodes, then ways, then relations. A tagged element comes only once. */
export type ElementSource = (visit: (element: OsmElement) => void) => Promise<void> | void;

export const READINGS = 4;

export const TYPE_ORDER = { node: 0, way: 1, relation: 2 };

/** Overlapping extracts and queries repeat elements, and a repeated hole would lose its number. */
export function sourceOf(elements: OsmElement[]): ElementSource {
  const taggedIds = new Set<string>();
  const distinct = elements.filter(({ type, id, tags }) => {
    if (!tags) return true;
    const isRepeat = taggedIds.has(`${type}/${id}`);
    taggedIds.add(`${type}/${id}`);
    return !isRepeat;
  });
  distinct.sort((a, b) => TYPE_ORDER[a.type] - TYPE_ORDER[b.type]);
  return (visit) => distinct.forEach(visit);
}

/** About 110 m. Water and trees are kept from the cells that holes pass through, and those beside them. */
const CELL_DEGREES = 0.001;
const CELLS_AROUND_THE_EARTH = 360 / CELL_DEGREES;

function cellOf(lat: number, lng: number): number {
  return Math.floor(lat / CELL_DEGREES) * CELLS_AROUND_THE_EARTH + Math.floor(lng / CELL_DEGREES);
}

function classifyElement(element: OsmElement): ReturnType<typeof classify> {
  if (!element.tags) return undefined;
  if (element.type !== 'way') return classify(element.tags, element.type === 'node' ? 'point' : 'area');
  const { refs } = element;
  return classify(element.tags, refs.length > 3 && refs[0] === refs.at(-1) ? 'area' : 'line');
}

const isGolf = ({ tags }: OsmElement): boolean => tags?.golf !== undefined || tags?.leisure === 'golf_course';

const outerWays = ({ members }: OsmRelation): number[] =>
  members.filter(({ type, role }) => type === 'way' && role !== 'inner').map(({ ref }) => ref);

/** Where golf is played, and which ways are only there as parts of a relation. */
async function survey(source: ElementSource): Promise<{ cells: IdSet; golfParts: IdSet; otherParts: IdSet }> {
  const [paths, cells, golfParts, otherParts] = [new Paths(), new IdSet(), new IdSet(), new IdSet()];
  const anchors: number[] = [];
  await source((element) => {
    const kind = classifyElement(element)?.kind;
    if (element.type === 'relation' && kind) {
      for (const id of outerWays(element)) (isGolf(element) ? golfParts : otherParts).add(id);
    } else if (element.type === 'way' && (kind === 'hole' || kind === 'green')) {
      anchors.push(paths.add([kind === 'hole' ? element.refs : element.refs.slice(0, 1)]));
    }
  });

  await paths.locate(source);
  for (const anchor of anchors) {
    const line = paths.read(anchor).flatMap(({ points }) => points);
    const around = line.flatMap((to, at) => {
      const from = line[at - 1] ?? to;
      return [0.2, 0.4, 0.6, 0.8, 1].flatMap((share) => {
        const cell = cellOf(from.lat + (to.lat - from.lat) * share, from.lng + (to.lng - from.lng) * share);
        return [-1, 0, 1].flatMap((north) => [-1, 0, 1].map((east) => cell + north * CELLS_AROUND_THE_EARTH + east));
      });
    });
    for (const cell of new Set(around)) cells.add(cell);
  }
  return { cells, golfParts, otherParts };
}

class OsmFeature implements MapFeature {
  readonly id: string | undefined;
  readonly tags: Tags;

  constructor(
    element: OsmElement,
    readonly kind: FeatureKind,
    readonly form: Form,
    private readonly handle: number,
    private readonly paths: Paths,
  ) {
    this.id = ['course', 'hole', 'green'].includes(kind) ? `${element.type}/${element.id}` : undefined;
    this.tags = tagsWorthKeeping(kind, element.tags ?? {});
  }

  hasPosition(): boolean {
    return this.paths.read(this.handle).some(({ points }) => points.length > 0);
  }

  /** Half a hole or green would give wrong yardages, so those must be whole. */
  parts(): Point[][] {
    const mustBeWhole = this.kind === 'hole' || this.kind === 'green';
    return this.paths
      .read(this.handle)
      .filter(({ points, isWhole }) => points.length > 0 && (isWhole || !mustBeWhole))
      .map(({ points }) => points);
  }
}

async function collect(source: ElementSource, paths: Paths): Promise<OsmFeature[]> {
  const { cells, golfParts, otherParts } = await survey(source);
  const nearNodes = new IdSet();
  const parts = new Map<number, number[]>();
  const features: OsmFeature[] = [];

  await source((element) => {
    const found = classifyElement(element);
    const keep = (refs: number[][], form = found?.form): void => {
      if (found && form && refs.length > 0)
        features.push(new OsmFeature(element, found.kind, form, paths.add(refs), paths));
    };
    if (element.type === 'node') {
      const isNear = cells.has(cellOf(element.lat, element.lon));
      if (isNear) nearNodes.add(element.id);
      if (found && (isNear || isGolf(element))) keep([[element.id]]);
    } else if (element.type === 'way') {
      const isNear = (): boolean => element.refs.some((ref) => nearNodes.has(ref));
      if (golfParts.has(element.id) || (otherParts.has(element.id) && isNear())) parts.set(element.id, element.refs);
      if (found && (isGolf(element) || isNear())) keep([element.refs]);
    } else if (found) {
      const ways = outerWays(element)
        .map((id) => parts.get(id) ?? [])
        .filter(({ length }) => length > 0);
      const rings = joinRings(ways);
      // A course whose outline is broken still has a name and a position.
      if (rings.length === 0 && found.kind === 'course') keep(ways, 'line');
      else keep(rings);
    }
  });
  return features;
}

export async function featuresOf(source: ElementSource): Promise<MapFeature[]> {
  const paths = new Paths();
  const features = await collect(source, paths);
  await paths.locate(source);
  const shapes = features.filter(({ form }) => form !== 'point');
  // A file exported without its ways' nodes still has the few that carry tags of their own.
  if (shapes.filter((shape) => !shape.hasPosition()).length > shapes.length / 2) {
    throw new BrokenFile(
      'Most of its ways have no nodes. Export it with them; in Overpass, end the query with "out geom".',
    );
  }
  return features;
}
