import { LIMITS } from '@parlark/rules/limits';
import { NOTATIONS, PHOTO_LIMITS, type ReadRow } from '@parlark/rules/scorecard/types';
import { z } from 'zod';
import { decimal, id, wholeNumber } from './common';
import { cardRow } from './roundShapes';
import type { RouteTable } from './route';

const numberList = z.string().transform((list) => list.split(',').map((item) => (item === '' ? null : Number(item))));

const pars = numberList
  .pipe(z.array(wholeNumber(LIMITS.par).nullable()).length(18, 'Give 18 pars, leaving an unknown one empty.'))
  .describe("The pars of the card's 18 rows, separated by commas; without them, the course's own");

const corners = numberList
  .pipe(z.array(decimal({ min: 0, max: 1 })).length(8, 'Give x and y for each of four corners.'))
  .describe("x,y of the four corners round one nine's scores, in shares of the photo's width and height");

const guess = z.object({ value: wholeNumber(LIMITS.strokes).nullable(), unreadable: z.boolean() });

const readRow = z.object({
  notation: z.enum(NOTATIONS),
  cells: z.array(
    guess.extend({
      hole: cardRow,
      otherwise: guess,
      picture: z.string().nullable(),
      centre: z.object({ x: z.number(), y: z.number() }).nullable(),
    }),
  ),
  writtenTotals: z.array(z.int().nullable()),
  namePicture: z.string(),
}) satisfies z.ZodType<ReadRow>;

export const scorecardRoutes = {
  'POST /scorecards/read': {
    summary: "Read each player's scores from a photo of a paper card; the photo is not kept",
    paid: 'scorecardPhoto',
    rate: { requests: 120, seconds: 3600 },
    query: z.object({ courseId: id, pars: pars.optional(), front: corners.optional(), back: corners.optional() }),
    upload: true,
    maxBodyBytes: PHOTO_LIMITS.megabytes * 1024 * 1024,
    reply: z.object({ rows: z.array(readRow) }),
  },
} satisfies RouteTable;
