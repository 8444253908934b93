// Shapes a plan's greens, fairways, bunkers, ponds and woods, and writes them as an OpenStreetMap mapper would.
import { planeAt, type XY } from '@parlark/rules/distance/plane';
import { boxAround, closed, dotted, gap, gapToLine, legsOf, partWay } from '@parlark/rules/distance/shapes';
import { span, sum } from '@parlark/rules/numbers';
import { randomLcg } from 'd3-random';
import type { CoursePlan, Spot } from './coursePlans';

interface Drawn {
  tags: Record<string, string>;
  type: 'Point' | 'LineString' | 'Polygon';
  spots: XY[];
}

type Between = (least: number, most: number) => number;

const FULL_TURN = 2 * Math.PI;
const WOOD_CLEARANCE = 40;
const WOOD_SPACING = 55;

const spotsOf = (line: readonly Spot[]): XY[] => line.map(([x, y]) => ({ x, y }));
const area = (tags: Drawn['tags'], spots: XY[]): Drawn => ({ tags, type: 'Polygon', spots: closed(spots) });

export function lengthOf(line: readonly Spot[]): number {
  return sum(legsOf(spotsOf(line)).map(([from, to]) => gap(from, to)));
}

/** Cuts each corner, again and again, keeping both ends. */
function curved(line: XY[], rounds = 3): XY[] {
  if (rounds === 0) return line;
  const cut = legsOf(line).flatMap(([from, to]) => [partWay(from, to, 0.2), partWay(from, to, 0.8)]);
  return curved([...line.slice(0, 1), ...cut, ...line.slice(-1)], rounds - 1);
}

/** Finds a spot so far along a line, and so far to its right. */
function walker(line: XY[]): (along: number, aside?: number) => XY {
  return (along, aside = 0) => {
    const legs = legsOf(line);
    let [
      [from, to] = [
        { x: 0, y: 0 },
        { x: 0, y: 1 },
      ],
    ] = legs;
    for (const leg of legs.slice(1)) {
      if (along <= gap(from, to)) break;
      along -= gap(from, to);
      [from, to] = leg;
    }
    const { x, y } = partWay(from, to, along / gap(from, to));
    return { x: x + (aside * (to.y - from.y)) / gap(from, to), y: y - (aside * (to.x - from.x)) / gap(from, to) };
  };
}

/** A rounded shape whose edge swells and pinches. */
function blob(centre: XY, radius: number, wobble: number, between: Between, corners = 28): XY[] {
  const waves = [2, 3, 4].map((lobes) => ({
    lobes,
    size: (wobble * between(1.2, 2.4)) / lobes ** 1.3,
    phase: between(0, FULL_TURN),
  }));
  return span(1, corners).map((corner) => {
    const angle = (corner / corners) * FULL_TURN;
    const reach = radius * (1 + sum(waves.map(({ lobes, size, phase }) => size * Math.sin(lobes * angle + phase))));
    return { x: centre.x + reach * Math.cos(angle), y: centre.y + reach * Math.sin(angle) };
  });
}

function drawHole(plan: CoursePlan, line: Spot[], at: number, between: Between): Drawn[] {
  const [length, straight, bent] = [lengthOf(line), spotsOf(line), curved(spotsOf(line))];
  const end = sum(legsOf(bent).map(([from, to]) => gap(from, to)));
  const [onLine, onCurve] = [walker(straight), walker(bent)];
  const side = between(0, 1) < 0.5 ? -1 : 1;
  const isShort = line.length === 2;

  const [start, phase] = [isShort ? end - 42 : between(105, 135), between(0, FULL_TURN)];
  const halfWidth = (along: number, edge: number): number =>
    (isShort ? 11 : 19 - (6 * along) / end) +
    2.6 * Math.sin(along / 27 + phase + edge) +
    1.2 * Math.sin(along / 11 - edge);
  const edgeOfFairway = (edge: number): XY[] =>
    span(0, 44).map((step) => {
      const along = start + ((end - 4 - start) * (1 - Math.cos((step / 44) * Math.PI))) / 2;
      const tip = Math.max(0, 1 - Math.min(along - start, end + 6 - along) / 18);
      return onCurve(along, edge * halfWidth(along, edge) * Math.sqrt(1 - tip ** 2));
    });

  const bunkers = [
    { along: end - between(4, 10), aside: side * 23, chance: 1 },
    { along: end + between(3, 10), aside: -side * 23, chance: plan.sandiness + 0.2 },
    { along: end - between(23, 28), aside: -side * 19, chance: plan.sandiness / 2 },
    { along: between(205, 235), aside: -side * 23, chance: isShort ? 0 : plan.sandiness + 0.25 },
    { along: between(245, 262), aside: side * 22, chance: isShort ? 0 : plan.sandiness - 0.2 },
  ].filter(({ chance }) => between(0, 1) < chance);

  const teeBoxes = plan.tees.map(({ share }) => {
    const corners: Spot[] = [
      [-6, -4],
      [7, -4],
      [7, 4],
      [-6, 4],
    ];
    return corners.map(([along, aside]) => onLine(length * (1 - share) + along, aside));
  });
  const path = span(0, 10).map((step) => onCurve((end * step) / 10, side * (step === 0 ? 12 : between(33, 37))));
  const isDry = dotted(path, 10).every((spot) =>
    plan.ponds.every(([x, y, radius]) => gap(spot, { x, y }) > radius * 1.25),
  );

  return [
    { tags: { golf: 'hole', ref: `${at + 1}` }, type: 'LineString', spots: straight },
    area({ golf: 'green' }, blob(onCurve(end), between(12.5, 14.5), 0.17, between, 36)),
    area({ golf: 'fairway' }, [...edgeOfFairway(-1), ...edgeOfFairway(1).slice(1).reverse()]),
    ...bunkers.map(({ along, aside }) =>
      area({ golf: 'bunker' }, blob(onCurve(along, aside), between(4.2, 5.8), 0.34, between)),
    ),
    ...teeBoxes.map((corners) => area({ golf: 'tee' }, corners)),
    ...(isDry ? [{ tags: { golf: 'cartpath' }, type: 'LineString', spots: curved(path, 2) } satisfies Drawn] : []),
  ];
}

/** Woods fill the ground between holes, drawing back from every line of play and pond. */
function drawTrees(plan: CoursePlan, between: Between): Drawn[] {
  const lines = plan.lines.map((line) => curved(spotsOf(line), 1));
  const roomAt = (spot: XY): number =>
    Math.min(
      ...lines.map((line) => gapToLine(spot, line) - WOOD_CLEARANCE),
      ...plan.ponds.map(([x, y, radius]) => gap(spot, { x, y }) - radius * 1.3),
    );
  const { min, max } = boxAround(lines.flat(), 90);
  const steps = (from: number, to: number): number[] =>
    span(0, Math.ceil((to - from) / WOOD_SPACING)).map((step) => from + step * WOOD_SPACING);
  const sites = steps(min.x, max.x).flatMap((x) =>
    steps(min.y, max.y).map((y) => ({ x: x + between(-16, 16), y: y + between(-16, 16) })),
  );

  return sites.flatMap((site): Drawn[] => {
    const room = roomAt(site);
    if (room < 0 || room > 60 || between(0, 1) > plan.woodedness) return [];
    if (room > 14) return [area({ natural: 'wood' }, blob(site, Math.min(room, 58), 0.16, between, 16))];
    return blob(site, 8, 0.5, between, 3).map((tree) => ({ tags: { natural: 'tree' }, type: 'Point', spots: [tree] }));
  });
}

export function courseGeoJson(plan: CoursePlan): object {
  const random = randomLcg(plan.clubhouse.lat % 1);
  const between: Between = (least, most) => least + (most - least) * random();
  const { min, max } = boxAround(plan.lines.flatMap(spotsOf), 110);
  const drawn: Drawn[] = [
    area({ leisure: 'golf_course', name: plan.name }, [min, { x: max.x, y: min.y }, max, { x: min.x, y: max.y }]),
    ...plan.lines.flatMap((line, at) => drawHole(plan, line, at, between)),
    ...plan.ponds.map(([x, y, radius]) => area({ natural: 'water' }, blob({ x, y }, radius * 0.85, 0.22, between, 44))),
    { tags: { waterway: 'stream' }, type: 'LineString', spots: curved(spotsOf(plan.stream)) },
    ...drawTrees(plan, between),
  ];

  const { toPoint } = planeAt(plan.clubhouse);
  const features = drawn.map(({ tags, type, spots }) => {
    const positions = spots.map(toPoint).map(({ lat, lng }) => [lng, lat]);
    const coordinates = { Point: positions[0], LineString: positions, Polygon: [positions] }[type];
    return { type: 'Feature', properties: tags, geometry: { type, coordinates } };
  });
  return { type: 'FeatureCollection', features };
}
