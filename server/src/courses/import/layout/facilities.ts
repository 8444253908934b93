// Sorts a file's hole lines and greens into the courses they belong to.
import { metresBetween, type Point } from '@parlark/rules/distance/point';
import { isInside } from '@parlark/rules/distance/shapes';
import { polygonArea } from 'd3-polygon';
import Flatbush from 'flatbush';
import { isNotACourse, realName } from '../names';
import type { MapFeature } from '../osm/features';
import type { Tally } from '../report';
import { extentOf, inDegrees, middleOf } from './extent';

export interface Facility {
  /** Its outlines or its point; none where holes lie in no course. */
  places: MapFeature[];
  /** Its hole lines and greens. */
  own: MapFeature[];
}

export type FindNear = (points: readonly Point[], marginMetres: number) => MapFeature[];

/** The longest walk between two holes of one course. */
const NEXT_HOLE_METRES = 120;
/** Where no lines are drawn, one green is a whole hole from the next. */
const NEXT_GREEN_METRES = 450;
const CLUBHOUSE_METRES = 300;
const ACROSS_THE_ROAD_METRES = 600;

export const pointsOf = (features: readonly MapFeature[]): Point[] => features.flatMap((one) => one.parts().flat());

export function indexFeatures(features: readonly MapFeature[]): FindNear {
  if (features.length === 0) return () => [];
  const index = new Flatbush(features.length);
  for (const feature of features) index.add(...extentOf(pointsOf([feature])));
  index.finish();
  return (points, marginMetres) =>
    index
      .search(...extentOf(points, marginMetres))
      .sort((a, b) => a - b)
      .flatMap((at) => features[at] ?? []);
}

/** A hole is a line, a green, or both. */
export function holesIn(own: readonly MapFeature[]): number {
  const lines = own.filter(({ kind }) => kind === 'hole').length;
  return Math.max(lines, own.length - lines);
}

function smallestHolding(spot: Point, outlines: readonly MapFeature[]): MapFeature | undefined {
  const holding = outlines.flatMap((outline) => {
    const ring = outline.parts().find((part) => isInside(inDegrees(spot), part.map(inDegrees)));
    return ring ? { outline, area: Math.abs(polygonArea(ring.map(({ lat, lng }) => [lng, lat]))) } : [];
  });
  return holding.sort((a, b) => a.area - b.area)[0]?.outline;
}

/** Takes out of `strays` all that can be walked to from `first`. */
function gather(first: MapFeature, strays: Set<MapFeature>, near: FindNear): MapFeature[] {
  const group = [first];
  strays.delete(first);
  for (const member of group) {
    const points = pointsOf([member]);
    const beside = near(points, NEXT_HOLE_METRES);
    const next = beside.some(({ kind }) => kind === 'hole') ? beside : near(points, NEXT_GREEN_METRES);
    group.push(...next.filter((other) => strays.delete(other)));
  }
  return group;
}

/** A course that a road cuts in two is often drawn as two outlines with one name. */
function facilitiesByPlace(places: readonly MapFeature[], near: FindNear): Map<MapFeature, Facility> {
  const byPlace = new Map<MapFeature, Facility>();
  for (const place of places) {
    const twin = near(pointsOf([place]), ACROSS_THE_ROAD_METRES).find(
      (other) => byPlace.has(other) && other.tags.name === place.tags.name && realName(place.tags.name),
    );
    const facility = (twin && byPlace.get(twin)) ?? { places: [], own: [] };
    facility.places.push(place);
    byPlace.set(place, facility);
  }
  return byPlace;
}

export function findFacilities(features: readonly MapFeature[], near: FindNear, tally: Tally): Facility[] {
  const tagged = features.filter(({ kind }) => kind === 'course');
  const places = tagged.filter(
    ({ tags }) => !isNotACourse(tags.name ?? '') && !/mini|disc|foot/.test(tags.sport ?? ''),
  );
  tally('notACourse', tagged.length - places.length);
  const homes = facilitiesByPlace(places, near);
  const facilities = [...new Set(homes.values())];
  const isPlace = (feature: MapFeature): boolean => feature.kind === 'course' && homes.has(feature);

  const strays = new Set<MapFeature>();
  for (const feature of features) {
    if (feature.kind !== 'hole' && feature.kind !== 'green') continue;
    const middle = middleOf(pointsOf([feature]));
    const outlines = near([middle], 0).filter((other) => isPlace(other) && other.form === 'area');
    const named = outlines.filter(({ tags }) => realName(tags.name));
    const outline = smallestHolding(middle, named) ?? smallestHolding(middle, outlines);
    const home = outline && homes.get(outline);
    home?.own.push(feature);
    if (home) homes.set(feature, home);
    else strays.add(feature);
  }
  // Single holes and fields are often tagged as courses of their own.
  for (const facility of facilities) {
    if (holesIn(facility.own) >= 9 || facility.places.some(({ tags }) => realName(tags.name))) continue;
    for (const feature of facility.own.splice(0)) {
      homes.delete(feature);
      strays.add(feature);
    }
  }

  for (const first of strays) {
    const group = gather(first, strays, near);
    const points = pointsOf(group);
    const metresTo = (place: MapFeature): number => metresBetween(middleOf(points), middleOf(pointsOf([place])));
    const [marker] = near(points, CLUBHOUSE_METRES)
      .filter((other) => isPlace(other) && other.form !== 'area')
      .sort((a, b) => metresTo(a) - metresTo(b));
    const neighbour = group
      .flatMap((member) => (holesIn(group) < 9 ? near(pointsOf([member]), NEXT_HOLE_METRES) : []))
      .find((other) => other.kind !== 'course' && homes.has(other));
    const home = homes.get(neighbour ?? marker ?? first);
    if (home) home.own.push(...group);
    else facilities.push({ places: [], own: group });
  }
  return facilities;
}
