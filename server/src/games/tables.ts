import type { Currency } from '@parlark/rules/games/currencies';
import type { Payment } from '@parlark/rules/games/money';
import { bigint, foreignKey, index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../account/tables';
import { cards, rounds } from '../rounds/tables';

/**
 * A cache of each round's settle-up, good for one revision, so that the ledger need not replay a whole career.
 * A release that changes what a game pays must empty it in a migration.
 */
export const settlements = pgTable('settlements', {
  roundId: uuid()
    .primaryKey()
    .references(() => rounds.id, { onDelete: 'cascade' }),
  revision: integer().notNull(),
  currency: text().$type<Currency>().notNull(),
  payments: jsonb().$type<Payment[]>().notNull(),
});

/** What has been paid between two cards of a round. A pair has one row, with the lower id first. */
export const paidDebts = pgTable(
  'paid_debts',
  {
    roundId: uuid().notNull(),
    firstId: uuid().notNull(),
    secondId: uuid().notNull(),
    centsToFirst: bigint({ mode: 'number' }).notNull(),
    markedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
  },
  ({ roundId, firstId, secondId, markedBy }) => [
    primaryKey({ columns: [roundId, firstId, secondId] }),
    index().on(markedBy),
    ...[firstId, secondId].map((cardId) =>
      foreignKey({ columns: [roundId, cardId], foreignColumns: [cards.roundId, cards.id] }).onDelete('cascade'),
    ),
  ],
);
