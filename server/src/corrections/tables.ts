import type { CourseChange } from '@parlark/rules/course/types';
import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../account/tables';
import { courses } from '../courses/tables';
import { moment } from '../database/columns';

/** Kept apart from the imported course and laid over it on reading, so an import loses none and any can be undone. */
export const corrections = pgTable(
  'corrections',
  {
    id: uuid().primaryKey(),
    courseId: uuid()
      .notNull()
      .references(() => courses.id, { onDelete: 'cascade' }),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    change: jsonb().$type<CourseChange>().notNull(),
    isPicked: boolean().notNull().default(false),
    /** `approved` is by the operator and `agreed` by three golfers. */
    status: text({ enum: ['waiting', 'approved', 'agreed', 'reverted'] })
      .notNull()
      .default('waiting'),
    /** When it was made or last changed status, which is the order changes apply in. */
    changedAt: moment()
      .notNull()
      .default(sql`clock_timestamp()`),
  },
  (table) => [index().on(table.courseId), index().on(table.userId)],
);

export type Correction = typeof corrections.$inferSelect;
