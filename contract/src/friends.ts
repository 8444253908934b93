import { SOCIAL_LIMITS } from '@parlark/rules/friends/limits';
import { z } from 'zod';
import { byId, done, id, isoDate, text } from './common';
import type { RouteTable } from './route';

/** All that a stranger may know of a golfer, and how the two stand. */
const golfer = z.object({
  id,
  name: z.string(),
  homeCourse: z.string().nullable(),
  relation: z.enum(['none', 'friend', 'incoming', 'outgoing', 'blocked']),
});

const estimate = z.number().nullable();
const contact = golfer.extend({ estimate: estimate.describe('Null unless a friend') });
const form = z.object({ estimate, trend: z.array(z.object({ date: isoDate, estimate: z.number() })) });

export type Golfer = z.infer<typeof golfer>;
export type Contact = z.infer<typeof contact>;
export type GolferForm = z.infer<typeof form>;

const HOUR = 3600;

export const friendRoutes = {
  'GET /golfers': {
    summary: 'Search golfers by name',
    rate: { requests: 120, seconds: 60 },
    query: z.object({ q: text(SOCIAL_LIMITS.searchLength) }),
    reply: z.object({ golfers: z.array(golfer) }),
  },
  'GET /golfers/:id': {
    summary: "A golfer, and for a friend their estimate and trend beside the caller's",
    params: byId,
    reply: z.object({ golfer, comparison: z.object({ own: form, theirs: form }).nullable() }),
  },
  'GET /friends': {
    summary: "The caller's friends, requests either way, and the golfers they have blocked",
    reply: z.object({ golfers: z.array(contact) }),
  },
  'POST /friends/:id/request': {
    summary: 'Ask to be friends; if they have asked too, that settles it',
    rate: { requests: 50, seconds: HOUR },
    params: byId,
    reply: done,
  },
  'POST /friends/:id/accept': { summary: 'Accept a request', params: byId, reply: done },
  'DELETE /friends/:id': { summary: 'Decline or withdraw a request, or remove a friend', params: byId, reply: done },
  'PUT /blocks/:id': { summary: 'Block a golfer', rate: { requests: 100, seconds: HOUR }, params: byId, reply: done },
  'DELETE /blocks/:id': { summary: 'Unblock a golfer', params: byId, reply: done },
} satisfies RouteTable;
