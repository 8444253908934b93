import { z } from 'zod';
import { text } from './common';
import type { RouteTable } from './route';

export const sponsorCard = z.object({
  sponsor: text({ min: 1, max: 40 }),
  headline: text({ min: 1, max: 60 }),
  detail: text({ min: 1, max: 120 }),
  url: z.url({ protocol: /^https$/, error: 'Must be an https address.' }),
});

export type SponsorCard = z.infer<typeof sponsorCard>;

export const adRoutes = {
  'GET /sponsors': {
    summary: "Today's sponsor cards, the same for everyone",
    access: 'public',
    reply: z.object({ cards: z.array(sponsorCard) }),
  },
} satisfies RouteTable;
