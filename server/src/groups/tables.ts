import type { ScoreChange } from '@parlark/rules/together/scoreChange';
import { bigint, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from '../account/tables';
import { moment } from '../database/columns';
import { rounds } from '../rounds/tables';

/** A round's two secrets. They are kept readable because its owner shows them again and again. */
export const roundLinks = pgTable('round_links', {
  roundId: uuid()
    .primaryKey()
    .references(() => rounds.id, { onDelete: 'cascade' }),
  inviteCode: text().unique(),
  inviteExpiresAt: moment(),
  viewToken: text().unique(),
});

/** Changes that others made to a golfer's scores, until the golfer has seen them. */
export const scoreChanges = pgTable(
  'score_changes',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedByDefaultAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    editorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    roundId: uuid()
      .notNull()
      .references(() => rounds.id, { onDelete: 'cascade' }),
    change: jsonb().$type<ScoreChange>().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.userId, table.roundId, table.change),
    index().on(table.editorId),
    index().on(table.roundId),
  ],
);
