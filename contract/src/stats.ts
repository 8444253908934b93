import { LIMITS } from '@parlark/rules/limits';
import type { ClubLine } from '@parlark/rules/shots/clubTable';
import type { DeepStats } from '@parlark/rules/shots/deepStats';
import { BENCHMARK_IDS } from '@parlark/rules/stats/benchmarks';
import { STAT_IDS } from '@parlark/rules/stats/definitions';
import { RECENT_PERIODS, type Period } from '@parlark/rules/stats/period';
import { TROPHY_CODES } from '@parlark/rules/trophies/catalogue';
import { z } from 'zod';
import { decimal, id, isoDate } from './common';
import type { RouteTable } from './route';
import { club } from './shotShapes';

const period = z
  .string()
  .refine(
    (name) => Object.hasOwn(RECENT_PERIODS, name) || /^\d{4}$/.test(name),
    'Must be last5, last10, last20 or a year.',
  )
  .default('last20')
  .transform((name) => (Object.hasOwn(RECENT_PERIODS, name) ? name : Number(name)) as Period);

const handicap = z
  .string()
  .trim()
  .min(1, 'Must be a handicap.')
  .transform(Number)
  .pipe(decimal(LIMITS.handicapIndex))
  .optional();

const statId = z.enum(STAT_IDS);
const figure = z.number().nullable();

export const trophy = z.object({
  code: z.enum(TROPHY_CODES),
  title: z.string(),
  roundId: id.nullable(),
  earnedAt: isoDate.nullable(),
  best: figure,
  goal: z.number(),
  progress: z.number(),
});

export const careerStat = z.object({
  id: statId,
  group: z.string(),
  label: z.string(),
  meaning: z.string(),
  value: figure,
  holes: z.int(),
});

const area = z.object({ label: z.string(), gained: z.number(), shots: z.int() });

const deepStats = z.object({
  holes: z.int(),
  roundsNeeded: z.int(),
  total: z.number(),
  categories: z.object({ tee: area, approach: area, aroundGreen: area, putting: area }),
  approaches: z.array(area),
  ranked: z.array(area),
}) satisfies z.ZodType<DeepStats>;

const fullShot = z.object({
  id,
  roundId: id,
  date: isoDate,
  courseName: z.string(),
  hole: z.int(),
  isMishit: z.boolean(),
  metres: z.number(),
  offLine: figure,
});

const clubLine = z.object({
  club,
  count: z.int(),
  figures: z.object({ average: z.number(), median: z.number(), spread: z.number(), gap: figure }).nullable(),
  shots: z.array(fullShot),
}) satisfies z.ZodType<ClubLine>;

export const statRoutes = {
  'GET /stats': {
    summary: "The caller's stats over a period; one with no holes behind it is null",
    query: z.object({ period }),
    reply: z.object({
      rounds: z.int(),
      stats: z.record(statId, figure),
      holes: z.record(statId, z.int()).describe('The holes behind each stat'),
      changes: z.record(statId, figure).describe('Each stat less its value in the period before'),
      improve: z.object({
        roundsNeeded: z.int(),
        against: z.number().describe('The handicap that the strokes are lost to'),
        isBySkill: z.boolean(),
        leaks: z.array(z.object({ title: z.string(), stat: statId, strokes: z.number(), sentence: z.string() })),
      }),
    }),
  },
  'GET /stats/benchmarks': {
    summary: "The caller's stats beside published averages for a handicap: their own unless one is given",
    paid: 'benchmarks',
    query: z.object({ period, handicap }),
    reply: z.object({
      handicap: figure,
      comparisons: z.array(
        z.object({
          id: z.enum(BENCHMARK_IDS),
          value: figure,
          holes: z.int(),
          benchmark: z.number(),
          publisher: z.string(),
          band: z.number(),
        }),
      ),
    }),
  },
  'GET /stats/strokes-gained': {
    summary: 'Strokes gained in 18 holes against the PGA Tour, or an estimate against the handicap given',
    paid: 'deepStats',
    query: z.object({ period, handicap }),
    reply: deepStats,
  },
  'GET /stats/clubs': {
    summary: "Each club's distances in metres. Needs Pro, or shots that were tracked with it",
    reply: z.object({ clubs: z.array(clubLine) }),
  },
  'GET /trophies': { summary: 'Every trophy, earned or locked', reply: z.object({ trophies: z.array(trophy) }) },
} satisfies RouteTable;
