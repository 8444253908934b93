// Decides which course each entry of a file is, so that no course is listed twice and every id is kept.
import { metresBetween, toRadians, type Point } from '@parlark/rules/distance/point';
import { span } from '@parlark/rules/numbers';
import { stableId } from '../queries';
import type { Listing } from '../sources';
import { compareNames, type Likeness } from './names';

export interface KnownCourse {
  id: string;
  listings: Listing[];
}

interface Catalogue {
  /** The course that a listing is of. A new one has no listings yet. */
  courseFor(listing: Listing, file: string): KnownCourse;
}

/** Ids in hand-made files repeat, so an id only ever finds a course this near. */
const REACH_METRES = 3000;
const CELL_DEGREES = 0.03;
const SAME_MAP_METRES = 100;
const UNNAMED_METRES = 500;

/** Unrelated names on the very same spot in two files are a translation or a new name. */
const SAME_COURSE_METRES: Record<Likeness, number> = {
  identical: 2500,
  sameWords: 1200,
  close: 600,
  unrelated: 15,
  siblings: -1,
};

const cellOf = (degrees: number): number => Math.floor(degrees / CELL_DEGREES);

function cellsAround({ lat, lng }: Point): string[] {
  const across = Math.ceil(1 / Math.max(0.1, Math.cos(toRadians(lat))));
  return span(-1, 1).flatMap((north) =>
    span(-across, across).map((east) => `${cellOf(lat) + north},${cellOf(lng) + east}`),
  );
}

export function isSameSource(a: Listing, b: Listing): boolean {
  return a.kind === b.kind && a.ref === b.ref;
}

/** A course has one printed card and one map. */
function cannotShareACourse(a: Listing, b: Listing): boolean {
  if (a.kind === 'card' && b.kind === 'card') return true;
  return Boolean(a.mapped && b.mapped) && metresBetween(a, b) > SAME_MAP_METRES;
}

function namesFit(listing: Listing, { listings }: KnownCourse, isFromSameFile: boolean): boolean {
  const compared = listings.flatMap((other) =>
    listing.name && other.name ? { likeness: compareNames(listing.name, other.name), other } : [],
  );
  if (compared.length === 0) return listings.some((other) => metresBetween(listing, other) <= UNNAMED_METRES);
  const fitting = compared.filter(
    ({ likeness, other }) =>
      metresBetween(listing, other) <= SAME_COURSE_METRES[likeness] && !(likeness === 'unrelated' && isFromSameFile),
  );
  // "Oak Hill" may be "Oak Hill Lakes" or "Oak Hill Meadows", but must not tie the two together.
  const hasRival = compared.some((one) => ['unrelated', 'siblings'].includes(one.likeness) && !fitting.includes(one));
  return fitting.some(({ likeness }) => likeness === 'identical' || likeness === 'sameWords' || !hasRival);
}

export function createCatalogue(stored: readonly KnownCourse[]): Catalogue {
  const cells = new Map<string, Set<KnownCourse>>();
  const lastFiles = new Map<KnownCourse, string>();

  function place(course: KnownCourse, { lat, lng }: Point): void {
    const cell = `${cellOf(lat)},${cellOf(lng)}`;
    cells.set(cell, (cells.get(cell) ?? new Set<KnownCourse>()).add(course));
  }

  function nearestFirst(point: Point): KnownCourse[] {
    return [...new Set(cellsAround(point).flatMap((cell) => [...(cells.get(cell) ?? [])]))]
      .map((course) => ({ course, metres: Math.min(...course.listings.map((other) => metresBetween(point, other))) }))
      .filter(({ metres }) => metres <= REACH_METRES)
      .sort((a, b) => a.metres - b.metres || (a.course.id < b.course.id ? -1 : 1))
      .map(({ course }) => course);
  }

  function find(listing: Listing, file: string): KnownCourse | undefined {
    const near = nearestFirst(listing);
    const known = near.find(({ listings }) => listings.some((other) => isSameSource(listing, other)));
    if (known) return known;

    const free = near.filter(({ listings }) => !listings.some((other) => cannotShareACourse(listing, other)));
    const sameOsmId = free.find(({ listings }) => listings.some(({ osmId }) => osmId && osmId === listing.osmId));
    if (sameOsmId) return sameOsmId;

    const [fitting, another] = free.filter((course) => namesFit(listing, course, lastFiles.get(course) === file));
    return listing.name || !another ? fitting : undefined;
  }

  for (const course of stored) for (const listing of course.listings) place(course, listing);

  return {
    courseFor(listing, file) {
      const { kind, ref, lat, lng } = listing;
      const course = find(listing, file) ?? { id: stableId(kind, ref, lat.toFixed(2), lng.toFixed(2)), listings: [] };
      place(course, listing);
      lastFiles.set(course, file);
      return course;
    },
  };
}
