import { blankHole, measuredMetres, upToWholeNines, withoutGaps } from '@parlark/rules/course/detail';
import type { Hole, UnnumberedHole } from '@parlark/rules/course/types';
import { plainWords } from '@parlark/rules/course/words';
import { planeAt } from '@parlark/rules/distance/plane';
import type { Point } from '@parlark/rules/distance/point';
import { boxAround, isInside } from '@parlark/rules/distance/shapes';
import type { CourseEntry, Listing } from '../../sources';
import { realName, tidy } from '../names';
import type { MapFeature } from '../osm/features';
import type { Tally } from '../report';
import { draftHoles, shapesOf, tieToHoles, type DraftHole, type Shape } from './drafts';
import { middleOf } from './extent';
import { findFacilities, holesIn, indexFeatures, pointsOf, type Facility, type FindNear } from './facilities';
import { numberHoles } from './numbering';
import { clipped, createPen, hasArea } from './outlines';
import { holeCountIn, parIn, strokeIndexIn, taggedTees } from './tagValues';

const SCENERY_METRES = 120;
/** Without a name, fewer holes than this are a practice ground or a stray drawing. */
const FEWEST_UNNAMED = 6;
const FEWEST_UNNUMBERED = 3;
const MOST_BELIEVABLE_HOLES = 54;
const OSM_ID = /^(node|way|relation)\/\d+$/;
const OTHER_NAME = /^(name:\w+|(alt|official|short|old|int|loc)_name)$/;

const positionKey = ({ lat, lng }: Point): string => `${lat.toFixed(5)},${lng.toFixed(5)}`;

function listingOf({ places, own }: Facility): Listing {
  const [place] = places;
  const tags = place?.tags ?? {};
  const middle = middleOf(pointsOf(holesIn(own) >= 9 || !place ? own : places));
  const osmId = OSM_ID.exec(place?.id ?? '')?.[0];
  const otherNames = Object.entries(tags).flatMap(([key, value]) => (OTHER_NAME.test(key) && realName(value)) || []);
  const name = realName(tags.name) ?? otherNames[0];
  return {
    kind: 'map',
    ref: osmId ?? (name ? plainWords(name).join(' ') : positionKey(middle)),
    osmId,
    name,
    otherNames: otherNames.length > 0 ? otherNames.slice(0, 10) : undefined,
    city: tidy(tags['addr:city']),
    region: tidy(tags['addr:state'] ?? tags['addr:province']),
    country: tidy(tags['addr:country']),
    ...middle,
    holes: holeCountIn(tags['golf:course']) ?? holeCountIn(tags.holes ?? tags['golf:holes']),
  };
}

/** Whole nines say how many holes there are. Any other count may be a half-finished map. */
function holeCountOf(drafts: readonly DraftHole[], numbers: readonly (number | null)[]): number | undefined {
  const count = drafts.filter(({ line }, at) => line.length > 0 || numbers[at] !== null).length;
  const isWhole =
    count % 9 === 0 && count <= MOST_BELIEVABLE_HOLES && numbers.every((number) => (number ?? 0) <= count);
  return (isWhole && count) || undefined;
}

/** Only outer edges are read, so a wood with the course in a clearing would cover it. */
function isDrawable({ feature, spots }: Shape, drafts: readonly DraftHole[], { places }: Facility): boolean {
  if (feature.kind === 'course') return feature.form === 'area' && places.includes(feature);
  if (feature.kind !== 'wood') return feature.kind !== 'hole';
  return !drafts.some(({ green }) => green?.spots.every((spot, at) => at % 8 > 0 || isInside(spot, spots)));
}

function countUnknowns(drafts: readonly DraftHole[], numbers: readonly (number | null)[], tally: Tally): void {
  const count = (test: (draft: DraftHole) => boolean): number => drafts.filter(test).length;
  tally('mapped');
  tally('holes', drafts.length);
  tally(
    'reversed',
    count(({ wasReversed }) => wasReversed),
  );
  tally('noNumber', numbers.filter((number) => number === null).length);
  tally(
    'noGreen',
    count(({ green }) => !green),
  );
  tally(
    'noLine',
    count(({ line }) => line.length === 0),
  );
  tally(
    'noPar',
    count(({ tags }) => parIn(tags) === null),
  );
  tally(
    'noStrokeIndex',
    count(({ tags }) => strokeIndexIn(tags) === null),
  );
}

function withLayout(listing: Listing, facility: Facility, near: FindNear, tally: Tally): CourseEntry {
  const plane = planeAt(listing);
  const ground = pointsOf(facility.own);
  const window = boxAround(ground.map(plane.toXY), SCENERY_METRES);
  const shapes = near(ground, SCENERY_METRES)
    .flatMap((feature) => shapesOf(feature, plane))
    .flatMap((shape) => clipped(shape, window))
    .filter(hasArea);

  const drafts = draftHoles(shapes, new Set(facility.own));
  const { numbers, loops } = numberHoles(drafts.map(({ tags }) => tags));
  const lastNumber = Math.max(0, ...numbers.map(Number));
  if (lastNumber === 0 && drafts.length < FEWEST_UNNUMBERED) return { listing };
  const spare = tieToHoles(drafts, shapes).filter((shape) => isDrawable(shape, drafts, facility));
  const pen = createPen(plane, drafts, spare);

  const numbered: Hole[] = [];
  const unnumbered = new Map<string, UnnumberedHole>();
  drafts.forEach((draft, at) => {
    const [number, { tags }, shapes] = [numbers[at], draft, pen.hole(draft)];
    if (number)
      return numbered.push({ ...blankHole(number), ...shapes, par: parIn(tags), strokeIndex: strokeIndexIn(tags) });
    const ends = [shapes.line[0] ?? [], shapes.greenCentre ?? shapes.line.slice(-1)].flat();
    const key = OSM_ID.exec(draft.feature.id ?? '')?.[0] ?? ends.map(positionKey).join(' ');
    return unnumbered.set(key, { key, label: tidy(tags.name ?? tags.ref) ?? null, shapes });
  });

  const holeCount = listing.holes ?? holeCountOf(drafts, numbers);
  const likelyRows = Math.min(36, Math.max(18, Math.floor(drafts.length / 9) * 9));
  const rows =
    holeCount && lastNumber <= holeCount ? holeCount : Math.max(holeCount ?? likelyRows, upToWholeNines(lastNumber));
  const holes = withoutGaps(numbered, rows);
  const tees = taggedTees(
    holes.map(({ number, line }) => ({
      tags: drafts[numbers.indexOf(number)]?.tags ?? {},
      lineMetres: measuredMetres(line),
    })),
  );

  countUnknowns(drafts, numbers, tally);
  if (!holeCount) tally('noHoleCount');
  if (!listing.name) tally('noName');
  return {
    listing: { ...listing, holes: holeCount && rows, mapped: drafts.length },
    layout: { holes, unnumbered: [...unnumbered.values()], loops, scenery: spare.flatMap(pen.scenery), tees },
  };
}

/** One course at a time, so that a country's layouts are never all in memory. */
export function* mappedCourses(all: readonly MapFeature[], tally: Tally): Iterable<CourseEntry> {
  const features = all.filter((feature) => feature.parts().length > 0);
  const near = indexFeatures(features);
  for (const facility of findFacilities(features, near, tally)) {
    const listing = listingOf(facility);
    const isWorthMapping = holesIn(facility.own) >= (listing.name ? 1 : FEWEST_UNNAMED);
    const entry = isWorthMapping ? withLayout(listing, facility, near, tally) : { listing };
    if (listing.name ?? entry.layout) yield entry;
    else if (facility.places.length > 0) tally('nameless');
  }
}
