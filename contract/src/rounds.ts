import { LIMITS } from '@parlark/rules/limits';
import type { CardChanges } from '@parlark/rules/round/lifecycle';
import type { ScoreBatch } from '@parlark/rules/round/scoring';
import type { NewRound } from '@parlark/rules/round/start';
import { z } from 'zod';
import { byId, done, id, isoTime, text, wholeNumber } from './common';
import { gameList } from './gameShapes';
import { cardRow, holeScore, newPlayer, player, round, roundView, scoreValues } from './roundShapes';
import type { RouteTable } from './route';

const newRound = round.pick({ id: true, courseId: true, date: true, source: true }).extend({
  ...round.pick({ courseName: true, startedAt: true, holes: true, groundHoles: true }).partial().shape,
  teeId: id.nullable(),
  adjustedGross: z.int('Must be a whole number.').optional(),
  players: z.array(newPlayer).min(1).max(LIMITS.players.max, `A round holds at most ${LIMITS.players.max} players.`),
  games: gameList.optional(),
}) satisfies z.ZodType<NewRound>;

const scoreEdit = scoreValues.partial().extend({
  playerId: id,
  hole: cardRow,
  editedAt: isoTime,
  seq: wholeNumber({ min: 0, max: Number.MAX_SAFE_INTEGER }).optional(),
  pickedUp: z.boolean().nullish(),
});

const scoreBatch = z.object({
  deviceId: text({ min: 1, max: 64 }),
  scores: z.array(scoreEdit).max(LIMITS.editsPerRequest.max),
}) satisfies z.ZodType<ScoreBatch>;

const cardChanges = player
  .pick({ name: true, teeId: true, tee: true, handicapIndex: true, courseHandicap: true, note: true })
  .partial() satisfies z.ZodType<CardChanges>;

export const roundRoutes = {
  'GET /rounds': {
    summary: "The id and revision of each of the caller's rounds, newest first",
    reply: z.object({ rounds: z.array(round.pick({ id: true, revision: true })) }),
  },
  'GET /rounds/batch': {
    summary: 'Several rounds by comma-separated ids; those the caller may not see are left out',
    query: z.object({
      ids: z
        .string()
        .transform((ids) => ids.split(','))
        .pipe(z.array(id).max(LIMITS.roundsPerRequest.max)),
    }),
    reply: z.object({ rounds: z.array(roundView) }),
  },
  'POST /rounds': { summary: 'Start a round, or record a past one', access: 'play', body: newRound, reply: roundView },
  'GET /rounds/:id': { summary: 'A whole round', access: 'play', params: byId, reply: roundView },
  'PUT /rounds/:id/scores': {
    summary: 'Merge score edits; for each field the latest wins',
    access: 'play',
    params: byId,
    body: scoreBatch,
    reply: z.object({
      revision: z.int(),
      changed: z.boolean().describe('False when the edits were repeats or too old, so that the revision is not theirs'),
      scores: z.array(holeScore),
    }),
  },
  'PUT /rounds/:id/players/:playerId': {
    summary: "Change a card's tee, handicap or note, or a guest's name",
    params: byId.extend({ playerId: id }),
    body: cardChanges,
    reply: roundView,
  },
  'POST /rounds/:id/complete': {
    summary: "Finish every card as a scorer, or else only the caller's own",
    access: 'play',
    params: byId,
    reply: roundView,
  },
  'POST /rounds/:id/complete-own': { summary: "Finish only the caller's own card", params: byId, reply: roundView },
  'POST /rounds/:id/post': { summary: "Post the caller's completed card", params: byId, reply: roundView },
  'DELETE /rounds/:id': { summary: "Take a round out of the caller's record", params: byId, reply: done },
} satisfies RouteTable;
