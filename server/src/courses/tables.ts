import type { Hole, Scenery, TeeFigures } from '@parlark/rules/course/types';
import { doublePrecision, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

export const courses = pgTable('courses', {
  id: uuid().primaryKey(),
  name: text().notNull(),
  city: text(),
  country: text(),
  timeZone: text(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  holes: jsonb().$type<Hole[]>().notNull(),
  scenery: jsonb().$type<Scenery[]>().notNull(),
});

export const tees = pgTable(
  'tees',
  {
    id: uuid().primaryKey(),
    courseId: uuid()
      .notNull()
      .references(() => courses.id, { onDelete: 'cascade' }),
    figures: jsonb().$type<TeeFigures>().notNull(),
  },
  (table) => [index().on(table.courseId)],
);
