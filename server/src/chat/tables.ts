import type { Message } from '@parlark/contract/chat';
import { sql } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from '../account/tables';
import { moment } from '../database/columns';
import { rounds } from '../rounds/tables';

const CASCADE = { onDelete: 'cascade' } as const;

/** A group has a name. A one-to-one chat has its two golfers instead, the lower id first. */
export const threads = pgTable(
  'threads',
  {
    id: uuid().primaryKey(),
    name: text(),
    firstId: uuid().references(() => users.id, CASCADE),
    secondId: uuid().references(() => users.id, CASCADE),
    lastSeq: integer().notNull().default(0),
    activeAt: moment()
      .notNull()
      .default(sql`now()`),
  },
  (table) => [uniqueIndex().on(table.firstId, table.secondId), index().on(table.secondId)],
);

export const threadMembers = pgTable(
  'thread_members',
  {
    threadId: uuid()
      .notNull()
      .references(() => threads.id, CASCADE),
    userId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    /** The member sees only messages after this one. */
    joinedSeq: integer().notNull(),
    readSeq: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.threadId, table.userId] }), index().on(table.userId)],
);

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey(),
    threadId: uuid()
      .notNull()
      .references(() => threads.id, CASCADE),
    seq: integer().notNull(),
    senderId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    text: text().notNull(),
    sentAt: moment()
      .notNull()
      .default(sql`now()`),
    roundId: uuid().references(() => rounds.id, { onDelete: 'set null' }),
    scorecard: jsonb().$type<Message['scorecard']>(),
  },
  (table) => [uniqueIndex().on(table.threadId, table.seq), index().on(table.senderId), index().on(table.roundId)],
);

export const messageReports = pgTable(
  'message_reports',
  {
    messageId: uuid()
      .notNull()
      .references(() => messages.id, CASCADE),
    reason: text().notNull(),
    reporterId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    reportedAt: moment()
      .notNull()
      .default(sql`now()`),
  },
  (table) => [primaryKey({ columns: [table.messageId, table.reporterId] }), index().on(table.reporterId)],
);
