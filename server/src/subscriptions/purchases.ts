// The only code that grants or withdraws Pro.
import { hash } from 'node:crypto';
import type { Subscription } from '@parlark/contract/subscriptions';
import type { StoreName } from '@parlark/rules/pro';
import { and, eq, inArray, lte, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { users } from '../account/tables';
import type { Context } from '../context';
import type { Database } from '../database/connect';
import { enqueueJob } from '../jobs/queue';
import type { Purchase } from './store';
import { refundedOrders, subscriptions } from './tables';

export interface PurchaseName {
  store: StoreName;
  providerRef: string;
}

type Row = typeof subscriptions.$inferSelect;

const WITHDRAWN = { status: 'expired', renewsAt: null } as const;

function named({ store, providerRef }: PurchaseName): SQL | undefined {
  return and(eq(subscriptions.store, store), eq(subscriptions.providerRef, providerRef));
}

/** The golfer's longest-lasting subscription. One whose date has passed is expired, whatever the store last said. */
export async function findSubscription(db: Database, userId: string): Promise<Subscription | null> {
  const [row] = await db
    .select({ store: subscriptions.store, status: subscriptions.status, renewsAt: subscriptions.renewsAt })
    .from(subscriptions)
    .where(eq(subscriptions.userId, userId))
    .orderBy(sql`${subscriptions.renewsAt} desc nulls last`)
    .limit(1);
  if (!row) return null;
  return row.renewsAt !== null && Date.parse(row.renewsAt) > Date.now() ? row : { ...row, status: 'expired' };
}

/**
 * Stores the row unless a later check has, or a golfer other than `holderId` has just taken it. Then brings Pro into
 * line for the row's golfer, and for `holderId` if the purchase has moved.
 */
function saveAndGrant(db: Database, row: Row, holderId = row.userId): Promise<void> {
  const userIds = [...new Set([row.userId, holderId])];
  return db.transaction(async (tx) => {
    await tx
      .select({ id: users.id })
      .from(users)
      .where(inArray(users.id, userIds))
      .orderBy(users.id)
      .for('no key update');
    await tx
      .insert(subscriptions)
      .values(row)
      .onConflictDoUpdate({
        target: [subscriptions.store, subscriptions.providerRef],
        set: row,
        setWhere: and(
          inArray(subscriptions.userId, userIds),
          eq(subscriptions.isReplaced, false),
          // A purchase does not report its own replacement, so a later check of it must not prevent one.
          row.isReplaced ? undefined : lte(subscriptions.checkedAt, row.checkedAt),
        ),
      });
    for (const userId of userIds) {
      const best = await findSubscription(tx, userId);
      const standing = { isPro: best !== null && best.status !== 'expired', proExpiresAt: best?.renewsAt ?? null };
      await tx.update(users).set(standing).where(eq(users.id, userId));
    }
  });
}

async function findHolder(db: Database, name: PurchaseName): Promise<string | undefined> {
  return (await db.select({ userId: subscriptions.userId }).from(subscriptions).where(named(name)))[0]?.userId;
}

/** The account named at the latest checkout, unless it has been erased since. */
async function findBuyer(db: Database, { accountId }: Purchase): Promise<string | undefined> {
  const buyerId = z.guid().safeParse(accountId).data;
  const [buyer] = buyerId ? await db.select({ id: users.id }).from(users).where(eq(users.id, buyerId)) : [];
  return buyer?.id;
}

/**
 * Overwrites what we hold on a purchase with the store's present word, and returns whose it is. One that belongs to
 * nobody goes to the claimant. Null means that the store does not know it.
 */
export async function checkPurchase(
  { db, services }: Context,
  name: PurchaseName,
  claimantId?: string,
): Promise<{ ownerId: string | undefined } | null> {
  const checkedAt = new Date().toISOString();
  const purchase = await services.stores[name.store].fetchPurchase(name.providerRef);
  if (!purchase) {
    await db.update(subscriptions).set({ checkedAt }).where(named(name));
    return null;
  }
  const { status, proUntil, orderId = '', replaces } = purchase;
  const older = replaces ? { store: name.store, providerRef: replaces } : undefined;
  const holderId = await findHolder(db, name);
  const olderHolderId = older && (await findHolder(db, older));
  // Apple keeps a lapsed subscription's id when it is bought again from another account, so the buyer comes first.
  const userId = (await findBuyer(db, purchase)) ?? holderId ?? olderHolderId ?? claimantId;
  if (!userId || status === 'pending') return { ownerId: userId };

  const isRefunded = (await db.$count(refundedOrders, eq(refundedOrders.orderId, orderId))) > 0;
  const state = isRefunded ? WITHDRAWN : { status, renewsAt: proUntil };
  await saveAndGrant(db, { ...name, ...state, userId, checkedAt, isReplaced: false }, holderId);
  if (older) {
    await saveAndGrant(db, { ...older, ...WITHDRAWN, userId: olderHolderId ?? userId, checkedAt, isReplaced: true });
  }
  if (state.status !== 'expired') await purchase.acknowledge?.();
  return { ownerId: await findHolder(db, name) };
}

/** Notes the refunds that a store lists, and checks each purchase that has a new one. */
export async function checkRefunds({ db, services }: Context, store: StoreName): Promise<void> {
  for (const { providerRef, orderId } of (await services.stores[store].listRefunds?.()) ?? []) {
    await db.transaction(async (tx) => {
      const { rowCount } = await tx.insert(refundedOrders).values({ orderId }).onConflictDoNothing();
      if (rowCount) await queueCheck(tx, { store, providerRef });
    });
  }
}

export function queueCheck(db: Database, name: PurchaseName): Promise<void> {
  const key = `check ${hash('sha256', name.store + name.providerRef)}`;
  return enqueueJob(db, 'checkPurchase', name, { key, maxAttempts: 12 });
}
