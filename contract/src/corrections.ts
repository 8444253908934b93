import { z } from 'zod';
import { byId, id } from './common';
import { courseChange, courseDetail } from './courses';
import type { RouteTable } from './route';

export const correctionRoutes = {
  'POST /courses/:id/corrections': {
    summary: 'Enter or correct a tee, map a green, number holes, or vouch for a course that a golfer added',
    rate: { requests: 300, seconds: 600 },
    params: byId,
    body: z.object({
      id,
      change: courseChange,
      isPicked: z.boolean().default(false).describe('Taken from another golfer’s entry, so it vouches for nothing'),
    }),
    reply: courseDetail,
  },
} satisfies RouteTable;
