import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { boolean, customType, doublePrecision, index, json, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../account/tables';
import type { CourseEntry, Listing, PrintedCard } from './sources';

/** Terms hold only letters and digits, so they need no quoting. */
const searchTerms = customType<{ data: string[]; driverData: string }>({
  dataType: () => 'tsvector',
  toDriver: (terms) => terms.join(' '),
});

/** A position on the unit sphere. Nearest by chord is nearest by haversine, with no seam at the date line. */
export function onSphere(lat: SQLWrapper, lng: SQLWrapper): SQL {
  return sql`cube(array[cos(radians(${lat})) * cos(radians(${lng})), cos(radians(${lat})) * sin(radians(${lng})), sin(radians(${lat}))])`;
}

/** Kept narrow for search. `holes`, `hasGps`, `hasRatings` and `standing` are a cache that `refreshSummaries` keeps. */
export const courses = pgTable(
  'courses',
  {
    id: uuid().primaryKey(),
    name: text().notNull(),
    city: text(),
    region: text(),
    country: text(),
    timeZone: text(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    holes: smallint(),
    hasGps: boolean().notNull().default(false),
    hasRatings: boolean().notNull().default(false),
    standing: text({ enum: ['confirmed', 'unconfirmed', 'removed'] }).notNull(),
    addedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    terms: searchTerms().notNull(),
  },
  (table) => [
    // With fastupdate, every search after an import would scan the index's pending list.
    index('courses_by_prefix')
      .using('gin', sql`term_prefixes(${table.terms})`)
      .with({ fastupdate: false }),
    index('courses_by_position').using('gist', onSphere(table.lat, table.lng)),
    index().on(table.addedBy),
  ],
);

/** A course as its sources give it, before any golfer's correction. */
export const courseSources = pgTable('course_sources', {
  courseId: uuid()
    .primaryKey()
    .references(() => courses.id, { onDelete: 'cascade' }),
  listings: json().$type<Listing[]>().notNull(),
  layout: json().$type<NonNullable<CourseEntry['layout']>>(),
  card: json().$type<PrintedCard>(),
});

/** Every term in the catalogue, in which a misspelt word finds what was meant. */
export const courseWords = pgTable('course_words', { word: text().primaryKey() }, (table) => [
  index('course_words_by_trigram').using('gin', table.word.op('gin_trgm_ops')).with({ fastupdate: false }),
]);
