import { STORE_NAMES, SUBSCRIPTION_STATUSES } from '@parlark/rules/pro';
import { z } from 'zod';
import { userReply } from './account';
import { done, isoTime, text } from './common';
import type { RouteTable } from './route';

const store = z.enum(STORE_NAMES);

const subscription = z.object({
  store,
  status: z.enum(SUBSCRIPTION_STATUSES),
  renewsAt: isoTime.nullable().describe('When it renews or ends; null after a refund'),
});

export type Subscription = z.infer<typeof subscription>;

export const subscriptionRoutes = {
  'GET /subscription': {
    summary: "The caller's longest-lasting subscription",
    reply: z.object({ subscription: subscription.nullable() }),
  },
  'POST /subscription/verify': {
    summary: "Ask the store for a purchase's state, and bind it to the caller",
    rate: { requests: 30, seconds: 3600 },
    body: z.object({ store, receipt: text({ min: 1, max: 20_000 }) }),
    reply: userReply,
  },
  'POST /subscription/notifications/:store': {
    summary: 'A store says that a purchase changed; the server then asks that store how',
    access: 'public',
    rate: { requests: 600, seconds: 60 },
    params: z.object({ store }),
    body: z.looseObject({}),
    reply: done,
  },
} satisfies RouteTable;
