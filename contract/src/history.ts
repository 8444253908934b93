import { HISTORY_LIMITS } from '@parlark/rules/history/limits';
import { LIMITS } from '@parlark/rules/limits';
import { z } from 'zod';
import { decimal, id, isoDate, wholeNumber } from './common';
import type { RouteTable } from './route';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

const placeChoice = z.object({
  key: z.string().max(1000),
  courseId: id.nullish().describe('Null for none of our courses; left out to keep the match'),
  teeId: id.optional(),
  rated: z.object({ rating: decimal(LIMITS.rating), slope: wholeNumber(LIMITS.slope) }).optional(),
});

const historyRequest = z.object({
  files: z
    .array(z.object({ name: z.string().max(500), text: z.string() }))
    .min(1)
    .max(HISTORY_LIMITS.files, `Choose at most ${HISTORY_LIMITS.files} files.`),
  timeZone: z
    .string()
    .max(60)
    .refine(isTimeZone, 'Must be an IANA time zone.')
    .default('UTC')
    .describe('Dates a timestamp at a course that is not matched'),
  dateOrder: z.enum(DATE_ORDERS).optional(),
  player: z.string().max(200).optional(),
  choices: z.array(placeChoice).max(HISTORY_LIMITS.rounds).default([]),
});

const question = z.object({
  field: z.enum(['dateOrder', 'player']).describe('The field of the request that takes the answer'),
  prompt: z.string(),
  options: z.array(z.object({ value: z.string(), label: z.string() })),
});

/** The rounds of a file that share a course and tee. */
const place = z.object({
  key: z.string(),
  courseName: z.string(),
  teeName: z.string().nullable(),
  rounds: z.int(),
  unrated: z.int(),
  course: z.object({ id, name: z.string(), place: z.string() }).nullable(),
  teeId: id.nullable(),
});

const summary = z.object({
  source: z.string(),
  added: z.int(),
  repeated: z.int().describe('Already on the record'),
  rerated: z.int().describe('Brought in earlier with no rating, and now given one'),
  dates: z.object({ first: isoDate, last: isoDate }).nullable(),
  estimate: z.number().nullable().describe('With these rounds in'),
  places: z.array(place),
  skipped: z.array(z.object({ where: z.string(), reason: z.string() })),
});

export type HistoryRequest = z.output<typeof historyRequest>;
export type PlaceChoice = z.output<typeof placeChoice>;
export type HistoryQuestion = z.output<typeof question>;
export type HistoryPlace = z.output<typeof place>;
export type HistorySummary = z.output<typeof summary>;

/** Quoting a file inside JSON can add half to its size. */
const upload = { body: historyRequest, maxBodyBytes: HISTORY_LIMITS.dataBytes * 1.5 };

export const historyRoutes = {
  'POST /history/preview': {
    summary: "What importing another app's export would do, or the question that must be answered first",
    rate: { requests: 60, seconds: 600 },
    ...upload,
    reply: z.union([z.object({ question }), summary]),
  },
  'POST /history/import': {
    summary: 'Import the rounds that are not yet on the record',
    rate: { requests: 20, seconds: 3600 },
    ...upload,
    reply: summary,
  },
} satisfies RouteTable;
