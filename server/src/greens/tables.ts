import type { GreenMap } from '@parlark/rules/greens/types';
import { jsonb, pgTable, primaryKey, smallint, uuid } from 'drizzle-orm/pg-core';
import { courses } from '../courses/tables';

export const greenMaps = pgTable(
  'green_maps',
  {
    courseId: uuid()
      .notNull()
      .references(() => courses.id, { onDelete: 'cascade' }),
    hole: smallint().notNull(),
    surface: jsonb().$type<Omit<GreenMap, 'hole'>>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.courseId, table.hole] })],
);
