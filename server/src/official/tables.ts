import { HANDICAP_SYSTEMS, LINK_STATUSES, type Marker } from '@parlark/rules/official/types';
import { sql } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from '../account/tables';
import { moment, tenths } from '../database/columns';
import { rounds } from '../rounds/tables';
import type { OfficialScore } from './platform';

const ofGolfer = {
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
};

export const handicapLinks = pgTable(
  'handicap_links',
  {
    ...ofGolfer,
    system: text({ enum: HANDICAP_SYSTEMS }).notNull(),
    memberId: text().notNull(),
    status: text({ enum: LINK_STATUSES }).notNull(),
    requestedAt: moment().notNull(),
    index: tenths(),
    lastSyncAt: moment(),
    problem: text(),
    approvalUrl: text(),
    secret: text(),
    /** A lease, so that one job at a time posts for a golfer. It runs out by itself if that job's process dies. */
    busyUntil: moment(),
  },
  (table) => [
    primaryKey({ columns: [table.userId] }),
    // Consent by e-mail does not say which account it is for, so only one at a time may wait for it.
    uniqueIndex('handicap_links_member')
      .on(table.system, table.memberId)
      .where(sql`status = 'linked' or (status = 'pending' and approval_url is null)`),
  ],
);

export const officialPosts = pgTable(
  'official_posts',
  {
    ...ofGolfer,
    roundId: uuid()
      .notNull()
      .references(() => rounds.id, { onDelete: 'cascade' }),
    marker: jsonb().$type<Marker>(),
    failures: integer().notNull().default(0),
    /** Written before a score is sent, and cleared only when it is known not to have arrived. */
    sent: jsonb().$type<{ at: string; memberId: string; score: OfficialScore }>(),
    officialScoreId: text(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.roundId] }), index().on(table.roundId)],
);

/** Kept for each golfer, so that one golfer's wrong choice never reaches another's record. */
export const officialTees = pgTable(
  'official_tees',
  {
    ...ofGolfer,
    system: text({ enum: HANDICAP_SYSTEMS }).notNull(),
    /** Our course's id, or its name when it has none. */
    course: text().notNull(),
    /** Our tee's name, gender and holes. */
    tee: text().notNull(),
    officialCourseId: text().notNull(),
    officialTeeId: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.system, table.course, table.tee] })],
);
