import { json, numeric, pgTable, uuid } from 'drizzle-orm/pg-core';
import { users } from '../account/tables';
import { tenths } from '../database/columns';
import type { WorkedHandicap } from './workOut';

/**
 * A cache of each golfer's handicap, good for one version of their finished rounds, so that no process need replay a
 * career that another has. A release that changes the handicap rules must empty it in a migration.
 */
export const workedHandicaps = pgTable('worked_handicaps', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  version: numeric().notNull(),
  estimate: tenths(),
  summary: json().$type<WorkedHandicap['summary']>().notNull(),
  figures: json().$type<WorkedHandicap['figures']>().notNull(),
});
