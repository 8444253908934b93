// A device keeps its stored data after an ordinary sign-out, so it must be told when the account itself is gone.
import { and, eq, lt, sql } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { HttpError } from '../http/errors';
import { hashToken } from './sessions';
import { deletedAccountTokens, sessions } from './tables';

/** Call it before the sessions of `userId` end. Watches are left out: they recognise only `signed_out`. */
export async function recordDeletedAccountTokens(db: Database, userId: string): Promise<void> {
  const tokens = db
    .select({ tokenHash: sessions.tokenHash, expiresOn: sql<string>`current_date + 365`.as('expires_on') })
    .from(sessions)
    .where(and(eq(sessions.userId, userId), eq(sessions.scope, 'full')));
  await db.insert(deletedAccountTokens).select(tokens).onConflictDoNothing();
}

export async function refuseDeletedAccountToken(db: Database, token: string): Promise<void> {
  const matchCount = await db.$count(deletedAccountTokens, eq(deletedAccountTokens.tokenHash, hashToken(token)));
  if (matchCount > 0) throw new HttpError(401, 'account_deleted', 'This account has been deleted.');
}

export async function deleteExpiredTokens(db: Database): Promise<void> {
  await db.delete(deletedAccountTokens).where(lt(deletedAccountTokens.expiresOn, sql`current_date`));
}
