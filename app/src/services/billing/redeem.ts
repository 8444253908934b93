// Carries the store's receipts to the server.
import type { User } from '@parlark/rules/golfer';
import { isFinalRefusal } from '../api/errors';
import type { Account } from '../session/account';
import type { BillingService, Receipt } from './types';

/** Takes the server's word on Pro, and picks up whatever was refused for the lack of it. */
async function adoptStanding({ profile, outbox, queries, storage }: Account, user: User): Promise<boolean> {
  // In turn with syncing, so that a profile fetched a moment before the purchase cannot land after it.
  await storage.exclusive('sync', () => profile.adopt(user));
  void queries.client.invalidateQueries();
  const unpaid = outbox.queue.getState().writes.filter(({ refusal }) => refusal?.code === 'pro_required');
  if (user.isPro) for (const write of unpaid) await outbox.retry(write);
  return user.isPro;
}

/** Resolves to whether the golfer is now Pro. The store hears of delivery only once the server has the purchase. */
export async function redeem(account: Account, { finish, ...body }: Receipt): Promise<boolean> {
  const { user } = await account.api('POST /subscription/verify', { body });
  await finish();
  return adoptStanding(account, user);
}

/** Also finds Pro that was bought on another device. */
export async function restorePro(account: Account, billing: BillingService): Promise<boolean> {
  for (const receipt of await billing.restore()) await redeem(account, receipt);
  return adoptStanding(account, (await account.api('GET /me', {})).user);
}

/** For purchases that arrive by themselves. One that fails for now stays with the store, which offers it again. */
export async function deliverWaiting(account: Account, billing: BillingService): Promise<void> {
  for (const receipt of await billing.status()) {
    await redeem(account, receipt).catch(async (error: unknown) => {
      // The server has credited it to the other account that bought it.
      if (isFinalRefusal(error) && error.code === 'conflict') await receipt.finish();
    });
  }
}
