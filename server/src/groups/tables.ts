import type { ScoreChange } from '@parlark/rules/together/scoreChange';
import { bigint, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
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
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    editorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    roundId: uuid()
      .notNull()
      .references(() => rounds.id, { onDelete: 'cascade' }),
    change: jsonb().$type<ScoreChange>().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.editorId), index().on(table.roundId)],
);
