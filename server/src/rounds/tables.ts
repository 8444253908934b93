import type { TeeFigures } from '@parlark/rules/course/types';
import type { Game } from '@parlark/rules/games/types';
import type { HeldTimes } from '@parlark/rules/round/futureStamps';
import { CARD_STATUSES, FAIRWAY_RESULTS, ROUND_SOURCES, type HoleScore, type Player } from '@parlark/rules/round/types';
import {
  boolean,
  date,
  doublePrecision,
  foreignKey,
  index,
  integer,
  json,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../account/tables';
import { moment, tenths } from '../database/columns';

// What SQL never looks inside is `json`, which PostgreSQL hands back without rebuilding it.
export const rounds = pgTable(
  'rounds',
  {
    id: uuid().primaryKey(),
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** No foreign key: a round carries all it needs, and outlives a course that is removed. */
    courseId: uuid(),
    courseName: text().notNull(),
    date: date().notNull(),
    startedAt: moment().notNull(),
    finishedAt: moment(),
    source: text({ enum: ROUND_SOURCES }).notNull(),
    holes: json().$type<number[]>().notNull(),
    groundHoles: json().$type<number[]>().notNull(),
    revision: integer().notNull(),
    games: jsonb().$type<Game[]>().notNull(),
  },
  (table) => [index().on(table.ownerId), index().on(table.courseId)],
);

export const cards = pgTable(
  'cards',
  {
    roundId: uuid()
      .notNull()
      .references(() => rounds.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    position: smallint().notNull(),
    userId: uuid().references(() => users.id),
    name: text().notNull(),
    teeId: uuid(),
    tee: jsonb().$type<TeeFigures>().notNull(),
    handicapIndex: tenths(),
    courseHandicap: doublePrecision(),
    isScorer: boolean().notNull(),
    accepted: boolean().notNull(),
    status: text({ enum: CARD_STATUSES }).notNull(),
    completedAt: moment(),
    totalOnly: smallint(),
    note: text().notNull(),
    official: jsonb().$type<Player['official']>(),
    shots: json().$type<Player['shots']>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.roundId, table.id] }),
    uniqueIndex().on(table.userId, table.roundId),
    // Lists a user's rounds by index-only scan. A card row is about 2 kB.
    index('cards_by_user_and_status').on(table.userId, table.status, table.roundId),
  ],
);

export const holeScores = pgTable(
  'hole_scores',
  {
    roundId: uuid().notNull(),
    playerId: uuid().notNull(),
    hole: smallint().notNull(),
    strokes: smallint(),
    pickedUp: boolean().notNull(),
    putts: smallint(),
    fairway: text({ enum: FAIRWAY_RESULTS }),
    penalties: smallint(),
    sand: smallint(),
    stamps: json().$type<HoleScore['stamps']>().notNull(),
    held: json().$type<HeldTimes>().notNull().default([]),
    /** The player who entered the strokes that stand. */
    markedBy: uuid(),
  },
  (table) => [
    primaryKey({ columns: [table.roundId, table.playerId, table.hole] }),
    foreignKey({ columns: [table.roundId, table.playerId], foreignColumns: [cards.roundId, cards.id] }).onDelete(
      'cascade',
    ),
  ],
);

/** All that is kept of a round once its last golfer deletes it, so that a late upload cannot bring it back. */
export const deletedRounds = pgTable('deleted_rounds', { id: uuid().primaryKey() });
