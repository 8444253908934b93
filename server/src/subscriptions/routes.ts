import type { subscriptionRoutes } from '@parlark/contract/subscriptions';
import { STORE_TITLES } from '@parlark/rules/pro';
import { Refusal } from '@parlark/rules/refusal';
import { eq } from 'drizzle-orm';
import { profileOf } from '../account/profile';
import { users } from '../account/tables';
import type { Context } from '../context';
import { HttpError } from '../http/errors';
import type { Handlers } from '../http/handlers';
import { enqueueJob } from '../jobs/queue';
import { StoreFailure } from './askStore';
import { checkPurchase, findSubscription, queueCheck } from './purchases';
import { unknownReceipt } from './store';

export function subscriptionHandlers(context: Context): Handlers<typeof subscriptionRoutes> {
  const { db, services, log } = context;
  return {
    'GET /subscription': async ({ caller }) => ({ subscription: await findSubscription(db, caller.user.id) }),

    async 'POST /subscription/verify'({ caller, body: { store, receipt } }) {
      const providerRef = services.stores[store].refOf(receipt);
      if (!providerRef) throw unknownReceipt(store);
      const checked = await checkPurchase(context, { store, providerRef }, caller.user.id).catch(
        async (error: unknown) => {
          if (!(error instanceof StoreFailure)) throw error;
          log.warn({ error }, 'asking a store');
          // Google refunds a purchase that is not acknowledged in three days, so the server keeps trying by itself.
          await queueCheck(db, { store, providerRef });
          throw new HttpError(
            503,
            'unavailable',
            `We can’t reach ${STORE_TITLES[store]}. Your purchase is safe; try Restore shortly.`,
          );
        },
      );
      if (!checked) throw unknownReceipt(store);
      if (checked.ownerId !== caller.user.id) {
        throw new Refusal(
          'conflict',
          'That purchase belongs to another Parlark account. Sign in to that one to use it.',
        );
      }
      const [row] = await db.select().from(users).where(eq(users.id, caller.user.id));
      return { user: row ? profileOf(row) : caller.user };
    },

    async 'POST /subscription/notifications/:store'({ params: { store }, body, request }) {
      const { providerRef, isRefund } = await services.stores[store].readNotice(body, request.headers.authorization);
      if (isRefund) await enqueueJob(db, 'checkRefunds', {}, { key: 'check refunds' });
      if (providerRef) await queueCheck(db, { store, providerRef });
      return { ok: true };
    },
  };
}
