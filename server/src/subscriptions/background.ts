import { STORE_NAMES } from '@parlark/rules/pro';
import { sql } from 'drizzle-orm';
import type { Background, Context } from '../context';
import { checkPurchase, checkRefunds, queueCheck, type PurchaseName } from './purchases';
import { subscriptions } from './tables';

const { store, providerRef, renewsAt, checkedAt } = subscriptions;

/** Notifications get lost. Stores go on retrying a failed payment for up to 60 days, so it may yet recover. */
const isDue = sql`
  ${renewsAt} between now() - interval '1 day' and now() + interval '1 day'
  or (${renewsAt} > now() - interval '60 days' and ${checkedAt} < now() - interval '7 days')`;

export function subscriptionBackground(context: Context): Background {
  const { db } = context;
  return {
    tasks: {
      checkPurchase: async (name) => void (await checkPurchase(context, name as PurchaseName)),

      async checkRefunds() {
        for (const name of STORE_NAMES) await checkRefunds(context, name);
      },

      async checkDuePurchases() {
        for (const name of await db.select({ store, providerRef }).from(subscriptions).where(isDue)) {
          await queueCheck(db, name);
        }
      },
    },
    crontab: ['23 * * * * checkDuePurchases', '41 3 * * * checkRefunds ?fill=1d'],
  };
}
