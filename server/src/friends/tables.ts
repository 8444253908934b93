import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../account/tables';

/** `a` asked or blocked `b`. A pair has one row, or two when each has blocked the other. */
export const friendships = pgTable(
  'friendships',
  {
    a: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    b: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    status: text({ enum: ['pending', 'accepted', 'blocked'] }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.a, table.b] }), index().on(table.b)],
);
