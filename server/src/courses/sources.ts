import type { CourseLayout, TeeFigures, TeeHole } from '@parlark/rules/course/types';
import type { Point } from '@parlark/rules/distance/point';

/** Where two sources differ, the earlier in this list is believed. */
export const SOURCE_KINDS = ['card', 'map', 'list', 'golfer'] as const;

/** What one source says of a course. A course keeps them all, so imports can come in any order. */
export interface Listing extends Point {
  kind: (typeof SOURCE_KINDS)[number];
  /** What the source knows the course by: its id, or failing that its name. */
  ref: string;
  /** Such as `way/123`. */
  osmId?: string;
  name?: string;
  otherNames?: string[];
  city?: string;
  region?: string;
  country?: string;
  holes?: number;
  /** How many holes or greens its map has. */
  mapped?: number;
}

export interface PrintedCard {
  holes: TeeHole[];
  tees: TeeFigures[];
}

export interface CourseEntry {
  listing: Listing;
  /** Maps rarely give tees; those they do are used until there is a printed card. */
  layout?: CourseLayout & { tees: TeeFigures[] };
  card?: PrintedCard;
}

/** The value from the most trusted listing that has one. */
export function believed<Field extends keyof Listing>(
  listings: readonly Listing[],
  field: Field,
): Listing[Field] | undefined {
  const byTrust = listings.toSorted((a, b) => SOURCE_KINDS.indexOf(a.kind) - SOURCE_KINDS.indexOf(b.kind));
  return byTrust.find((listing) => listing[field] !== undefined)?.[field];
}
