import { UNITS } from '@parlark/rules/golfer';
import { LIMITS } from '@parlark/rules/limits';
import { CLUB_IDS } from '@parlark/rules/shots/clubs';
import type { WatchCourse, WatchReply, WatchRequest, WatchSnapshot } from '@parlark/rules/watch/types';
import { z } from 'zod';
import { id, point, text, wholeNumber } from './common';
import { courseRoutes } from './courses';
import { cardRow, round } from './roundShapes';
import type { RouteTable } from './route';

const epochMs = wholeNumber({ min: 0, max: Date.UTC(9999, 0) });
const club = z.enum(CLUB_IDS);
const routing = round.pick({ holes: true, groundHoles: true });

const made = z.object({
  id,
  roundId: id,
  at: epochMs,
  seq: wholeNumber({ min: 0, max: Number.MAX_SAFE_INTEGER }),
});

const edit = z.discriminatedUnion('kind', [
  made.extend({ kind: z.literal('start'), courseId: id, teeId: id, ...routing.shape }),
  made.extend({
    kind: z.literal('score'),
    hole: cardRow,
    strokes: wholeNumber(LIMITS.strokes).optional(),
    putts: wholeNumber(LIMITS.putts).optional(),
  }),
  made.extend({ kind: z.literal('shot'), hole: cardRow, start: point, club }),
  made.extend({ kind: z.literal('finish') }),
]);

const watch = z.object({ deviceId: text({ min: 1, max: 64 }), deviceName: text(LIMITS.nameLength) });

const watchRequest = watch.extend({
  userId: id.optional(),
  roundId: id.optional(),
  edits: z.array(edit).max(LIMITS.watchEditsPerRequest.max),
}) satisfies z.ZodType<WatchRequest>;

const edge = point.nullable();

const map = z.object({
  greens: z.array(
    z.object({ number: z.int(), green: z.array(point), greenFront: edge, greenCentre: edge, greenBack: edge }),
  ),
  lines: z.array(z.array(point)),
});

const count = z.int().nullable();

const watchRound = z.object({
  id,
  courseName: z.string(),
  startedAt: z.int(),
  canScore: z.boolean(),
  holes: z.array(z.object({ hole: cardRow, ground: z.int(), par: count })),
  scores: z.array(
    z.object({
      hole: cardRow,
      strokes: count,
      pickedUp: z.boolean(),
      strokesAt: z.int(),
      putts: count,
      puttsAt: z.int(),
    }),
  ),
  shots: z.array(z.object({ id, hole: cardRow })),
  map: map.nullable(),
});

export const watchSnapshot = z.object({
  golfer: z.object({
    id,
    units: z.enum(UNITS),
    proUntil: z.int(),
    clubs: z.array(z.object({ id: club, name: z.string() })),
  }),
  round: watchRound.nullable(),
  endedIds: z.array(id),
}) satisfies z.ZodType<WatchSnapshot>;

const watchReply = watchSnapshot.extend({
  now: epochMs,
  settledIds: z.array(id),
  problem: z.string().nullable(),
}) satisfies z.ZodType<WatchReply>;

const watchCourse = z.object({
  id,
  name: z.string(),
  tees: z.array(z.object({ id, name: z.string(), pars: z.array(count) })),
  routings: z.array(routing.extend({ name: z.string() })),
  map,
}) satisfies z.ZodType<WatchCourse>;

export const watchRoutes = {
  'POST /watch/pair': {
    summary: 'Make a token for a watch, which can only play rounds. It replaces that watch’s last one',
    rate: { requests: 20, seconds: 3600 },
    body: watch,
    reply: z.object({ token: z.string(), sessionId: id }),
  },
  'POST /watch/sync': {
    summary: 'Store a watch’s edits, which needs Pro, and answer with the round under way, which does not',
    access: 'play',
    rate: { requests: 300, seconds: 60 },
    body: watchRequest,
    reply: watchReply,
  },
  'GET /watch/courses': {
    summary: 'Nearby and recent courses, each with all that a watch needs to start a round there offline',
    access: 'play',
    paid: 'watchPlay',
    rate: { requests: 30, seconds: 60 },
    query: courseRoutes['GET /courses'].query.omit({ q: true }),
    reply: z.object({ courses: z.array(watchCourse) }),
  },
} satisfies RouteTable;
