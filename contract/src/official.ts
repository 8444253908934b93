import { HANDICAP_SYSTEMS, LINK_STATUSES, type HandicapLink } from '@parlark/rules/official/types';
import { z } from 'zod';
import { isoTime, text } from './common';
import type { RouteTable } from './route';

const system = z.enum(HANDICAP_SYSTEMS);

export const handicapLink = z.object({
  system,
  memberId: text({ min: 1, max: 20 }),
  status: z.enum(LINK_STATUSES),
  index: z.number().nullable(),
  lastSyncAt: isoTime.nullable(),
  problem: z.string().nullable(),
  approvalUrl: z.string().nullable(),
}) satisfies z.ZodType<HandicapLink>;

const linkReply = z.object({
  link: handicapLink.nullable(),
  available: z.array(system).describe('The platforms that this server is set up for'),
});

export const officialRoutes = {
  'GET /official/link': { summary: "The caller's link to an official handicap platform", reply: linkReply },
} satisfies RouteTable;
