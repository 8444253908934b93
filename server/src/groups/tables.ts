import type { ScoreChange } from '@parlark/rules/group/scoreChange';
import { bigint, foreignKey, index, jsonb, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from '../account/tables';
import { moment } from '../database/columns';
import { cards, rounds } from '../rounds/tables';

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

/** Guests' cards that still carry the name of a golfer who declined or was removed, so that erasure can find them. */
export const releasedCards = pgTable(
  'released_cards',
  {
    roundId: uuid().notNull(),
    playerId: uuid().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
  },
  ({ roundId, playerId, userId }) => [
    primaryKey({ columns: [roundId, playerId] }),
    foreignKey({ columns: [roundId, playerId], foreignColumns: [cards.roundId, cards.id] }).onDelete('cascade'),
    index().on(userId),
  ],
);
