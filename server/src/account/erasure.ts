import { FORMER_GOLFER, type User } from '@parlark/rules/golfer';
import { forgetGuestName, leaveNameless } from '@parlark/rules/round/nameless';
import { eq, sql } from 'drizzle-orm';
import { codesSentTo } from '../auth/codes';
import { recordDeletedAccountTokens } from '../auth/deletedAccounts';
import { endSessions } from '../auth/sessions';
import { mailedCodes, sessions } from '../auth/tables';
import { leaveThread } from '../chat/members';
import { threadMembers } from '../chat/tables';
import type { Context } from '../context';
import type { Database } from '../database/connect';
import { releasedCards } from '../groups/tables';
import { enqueueJob } from '../jobs/queue';
import { endLink } from '../official/links';
import { findRecords, inPages } from '../rounds/queries';
import { changeRound, lockRounds, saveChange } from '../rounds/save';
import { cards } from '../rounds/tables';
import { erasures, users } from './tables';

export function queueErasure(db: Database, userId: string): Promise<void> {
  return enqueueJob(db, 'eraseAccount', { userId }, { key: `erase ${userId}` });
}

/** Shuts the account at once and frees its address. The rest is left to a job, since a career is many rounds. */
export function closeAccount(db: Database, { id, email }: User): Promise<void> {
  return db.transaction(async (tx) => {
    await tx.delete(mailedCodes).where(codesSentTo(email));
    await tx.update(users).set({ email: id, passwordHash: null, displayName: FORMER_GOLFER }).where(eq(users.id, id));
    await recordDeletedAccountTokens(tx, id);
    await endSessions(tx, eq(sessions.userId, id));
    await tx.insert(erasures).values({ userId: id }).onConflictDoNothing();
    await queueErasure(tx, id);
  });
}

/** Safe to run again after stopping part-way. Foreign keys carry the last step to every other table. */
export async function eraseAccount(context: Context, userId: string): Promise<void> {
  const { db } = context;
  await endLink(context, userId);
  const actor = { userId, at: new Date().toISOString() };
  const held = await db.select({ roundId: cards.roundId }).from(cards).where(eq(cards.userId, userId));
  for (const ids of inPages(held.map(({ roundId }) => roundId))) {
    await db.transaction(async (tx) => {
      await lockRounds(tx, ids);
      for (const record of await findRecords(tx, ids, { withStamps: false })) {
        await saveChange(tx, record, leaveNameless(record, actor));
      }
    });
  }
  for (const { roundId, playerId } of await db.select().from(releasedCards).where(eq(releasedCards.userId, userId))) {
    await changeRound(db, roundId, (record) => forgetGuestName(record, playerId));
  }
  for (const { threadId } of await db.select().from(threadMembers).where(eq(threadMembers.userId, userId))) {
    await leaveThread(db, threadId, userId);
  }
  await db.delete(users).where(eq(users.id, userId));
  // A job that concerns a golfer has their id in its key.
  await db.execute(sql`
    select graphile_worker.remove_job(key) from graphile_worker.jobs
    where strpos(key, ${userId}) > 0 and locked_at is null`);
}
