import type { CallBatch } from '@parlark/rules/games/changes';
import type { LedgerEntry, PaidMark } from '@parlark/rules/games/ledger';
import { LIMITS } from '@parlark/rules/limits';
import { z } from 'zod';
import { byId, done, id, isoDate, isoTime, text, wholeNumber } from './common';
import { call, currency, gameList } from './gameShapes';
import { roundView } from './roundShapes';
import type { RouteTable } from './route';

const callBatch = z.object({
  deviceId: text({ min: 1, max: 64 }),
  calls: z
    .array(
      z.object({ gameId: id, call, editedAt: isoTime, seq: wholeNumber({ min: 0, max: Number.MAX_SAFE_INTEGER }) }),
    )
    .min(LIMITS.callsPerRequest.min)
    .max(LIMITS.callsPerRequest.max),
}) satisfies z.ZodType<CallBatch>;

const paidMark = z.object({
  roundId: id,
  playerId: id.describe('The other player'),
  paidCents: wholeNumber({ min: -1e13, max: 1e13 }).describe(
    'All that has been paid for this round; positive came to the caller',
  ),
}) satisfies z.ZodType<PaidMark>;

const ledgerEntry = paidMark.extend({
  date: isoDate,
  courseName: z.string(),
  userId: id.nullable(),
  name: z.string(),
  currency,
  cents: z.int().describe('Positive when the caller won it'),
}) satisfies z.ZodType<LedgerEntry>;

export const gameRoutes = {
  'PUT /rounds/:id/games': {
    summary: "Replace a round's games, as its owner",
    params: byId,
    body: z.object({ games: gameList }),
    reply: roundView,
  },
  'PUT /rounds/:id/calls': {
    summary: 'Merge Wolf picks, presses, animals and other calls; for each the latest wins',
    params: byId,
    body: callBatch,
    reply: roundView,
  },
  'GET /ledger': {
    summary: 'What the caller won or lost against each player in each finished round, newest first',
    reply: z.object({ entries: z.array(ledgerEntry) }),
  },
  'PUT /ledger/paid': {
    summary: 'Record what has been paid for some rounds; no money moves',
    body: z.object({
      marks: z.array(paidMark).min(LIMITS.paidMarksPerRequest.min).max(LIMITS.paidMarksPerRequest.max),
    }),
    reply: done,
  },
} satisfies RouteTable;
