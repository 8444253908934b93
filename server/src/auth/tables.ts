import { sql } from 'drizzle-orm';
import { date, index, pgTable, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../account/tables';
import { moment } from '../database/columns';

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    tokenHash: text().notNull().unique(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** A watch's token has the `play` scope, and can only play rounds. */
    scope: text({ enum: ['full', 'play'] }).notNull(),
    deviceName: text().notNull(),
    createdAt: moment()
      .notNull()
      .default(sql`now()`),
    lastSeenAt: moment()
      .notNull()
      .default(sql`now()`),
  },
  (table) => [index().on(table.userId)],
);

/** The sign-ins of deleted accounts. Nothing links a row to a golfer. */
export const deletedAccountTokens = pgTable('deleted_account_tokens', {
  tokenHash: text().primaryKey(),
  expiresOn: date().notNull(),
});

/** Kept by a hash of the address, since a code may be sent to someone who has no account. */
export const mailedCodes = pgTable(
  'mailed_codes',
  {
    emailHash: text().notNull(),
    purpose: text({ enum: ['signIn', 'confirm'] }).notNull(),
    codeHash: text().notNull(),
    tries: smallint().notNull(),
    expiresAt: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.emailHash, table.purpose] })],
);
