import { z } from 'zod';
import { id, isoDate } from './common';
import { handicapLink } from './official';
import type { RouteTable } from './route';

const score = z.object({ roundIds: z.array(id), date: isoDate, differential: z.number(), counted: z.boolean() });

export const handicapRoutes = {
  'GET /handicap': {
    summary: "The caller's handicap estimate, and the scores behind it",
    reply: z.object({
      estimate: z.number().nullable(),
      safeguarded: z.number().nullable().describe('With exceptional score reductions and the soft and hard caps'),
      official: handicapLink.nullable().describe('Only while the link is active'),
      history: z.array(score).describe('The latest 20, newest first'),
      waitingNine: id.nullable().describe('The round that waits for another nine to pair with'),
    }),
  },
} satisfies RouteTable;
