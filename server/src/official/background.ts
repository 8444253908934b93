import { and, eq, lt, or } from 'drizzle-orm';
import type { Background, Context } from '../context';
import { enqueueJob } from '../jobs/queue';
import { deliver } from './deliver';
import { syncLink } from './links';
import { DELIVERY_TASK, type PostKey } from './posting';
import { findLink } from './queries';
import { handicapLinks } from './tables';

/** An official index changes overnight, in whichever zone the golfer lives. */
const FRESH_MS = 12 * 60 * 60 * 1000;

export function officialBackground(context: Context): Background {
  const { db } = context;
  return {
    crontab: ['17 * * * * syncStaleLinks'],
    tasks: {
      [DELIVERY_TASK]: (key) => deliver(context, key as PostKey),

      async syncStaleLinks() {
        const { userId, status, lastSyncAt } = handicapLinks;
        const isStale = and(eq(status, 'linked'), lt(lastSyncAt, new Date(Date.now() - FRESH_MS).toISOString()));
        for (const link of await db
          .select({ userId })
          .from(handicapLinks)
          .where(or(eq(status, 'pending'), isStale))) {
          // Spread over the hour, so that neither the platform nor a golfer's posting waits behind them all.
          const runAt = new Date(Date.now() + Math.random() * 50 * 60 * 1000);
          await enqueueJob(db, 'syncLink', link, { key: `syncLink/${link.userId}`, runAt, maxAttempts: 1 });
        }
      },

      async syncLink(payload) {
        const link = await findLink(db, (payload as { userId: string }).userId);
        if (link) await syncLink(context, link);
      },
    },
  };
}
