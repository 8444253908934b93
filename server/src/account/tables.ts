import { GENDERS, HANDS, UNITS } from '@parlark/rules/golfer';
import type { BagClub } from '@parlark/rules/shots/clubs';
import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../database/columns';
import { plainName } from '../friends/plainName';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    emailConfirmed: boolean().notNull().default(false),
    passwordHash: text(),
    displayName: text().notNull(),
    homeCourseId: uuid(),
    gender: text({ enum: GENDERS }),
    units: text({ enum: UNITS }).notNull().default('yards'),
    handedness: text({ enum: HANDS }).notNull().default('right'),
    bag: jsonb().$type<BagClub[]>(),
    clubAdvice: boolean().notNull().default(true),
    isPro: boolean().notNull().default(false),
    proExpiresAt: moment(),
    createdAt: moment()
      .notNull()
      .default(sql`now()`),
  },
  (table) => [index('users_name_search').using('gin', sql`${plainName(table.displayName)} gin_trgm_ops`)],
);

export type UserRow = typeof users.$inferSelect;

/** Accounts that their golfers have deleted, until the erasure job has removed them. */
export const erasures = pgTable('erasures', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
});
