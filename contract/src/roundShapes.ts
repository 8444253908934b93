import { LIMITS } from '@parlark/rules/limits';
import {
  CARD_ROWS,
  CARD_STATUSES,
  FAIRWAY_RESULTS,
  OFFICIAL_STATES,
  ROUND_SOURCES,
  type HoleScore,
  type Player,
  type RoundRecord,
} from '@parlark/rules/round/types';
import { z } from 'zod';
import { decimal, id, isoDate, isoTime, text, wholeNumber } from './common';
import { groundHole, teeFigures } from './courses';
import { game } from './gameShapes';
import { shot, stamp } from './shotShapes';

export const cardRow = wholeNumber({ min: 1, max: CARD_ROWS });

export const player = z.object({
  id,
  userId: id.nullable(),
  name: text(LIMITS.nameLength),
  teeId: id.nullable(),
  tee: teeFigures,
  handicapIndex: decimal(LIMITS.handicapIndex).nullable(),
  courseHandicap: decimal(LIMITS.courseHandicap).nullable(),
  isScorer: z.boolean(),
  accepted: z.boolean(),
  status: z.enum(CARD_STATUSES),
  completedAt: isoTime.nullable(),
  totalOnly: z.int().nullable(),
  note: text(LIMITS.noteLength),
  official: z.object({ state: z.enum(OFFICIAL_STATES), reason: z.string().nullable() }).nullable(),
  shots: z.array(shot),
}) satisfies z.ZodType<Player>;

export const newPlayer = player
  .pick({ userId: true, name: true, teeId: true, tee: true, handicapIndex: true, courseHandicap: true })
  .partial()
  .extend({ id });

export const scoreValues = z.object({
  strokes: wholeNumber(LIMITS.strokes).nullable(),
  pickedUp: z.boolean(),
  putts: wholeNumber(LIMITS.putts).nullable(),
  fairway: z.enum(FAIRWAY_RESULTS).nullable(),
  penalties: wholeNumber(LIMITS.penalties).nullable(),
  sand: wholeNumber(LIMITS.sand).nullable(),
});

export const holeScore = scoreValues.extend({
  playerId: id,
  hole: cardRow,
  gir: z.boolean().nullable(),
  stamps: z
    .partialRecord(scoreValues.keyof(), stamp)
    .describe('For each field, its latest edit: epoch milliseconds, device id, sequence number'),
}) satisfies z.ZodType<HoleScore>;

export const round = z.object({
  id,
  ownerId: id.nullable(),
  courseId: id.nullable(),
  courseName: text(LIMITS.courseNameLength),
  date: isoDate,
  startedAt: isoTime,
  finishedAt: isoTime.nullable(),
  source: z.enum(ROUND_SOURCES),
  holes: z
    .array(cardRow)
    .min(1)
    .max(CARD_ROWS)
    .refine((rows) => new Set(rows).size === rows.length, 'A hole is listed twice.'),
  groundHoles: z.array(groundHole).length(CARD_ROWS),
  revision: z.int(),
});

const ownCard = z.object({
  userId: id,
  teeId: id.nullable(),
  status: z.enum(CARD_STATUSES),
  holesPlayed: z.int(),
  grossScore: z.int().nullable(),
  adjustedGross: z.int().nullable(),
  differential: z.number().nullable(),
  postedExternal: z.boolean(),
});

/** The stored record, with the caller's own card summed up in `round` and what the games come to in `balances`. */
export const roundView = z.object({
  round: round.extend(ownCard.shape),
  players: z.array(player),
  scores: z.array(holeScore),
  games: z.array(game),
  balances: z.record(z.string(), z.int()).describe('Cents, by player id'),
}) satisfies z.ZodType<RoundRecord>;

export type RoundView = z.infer<typeof roundView>;
export type ScoreView = z.infer<typeof holeScore>;
