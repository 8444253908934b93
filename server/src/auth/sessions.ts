import { hash, randomBytes } from 'node:crypto';
import type { User } from '@parlark/rules/golfer';
import { and, eq, ne, not, sql, type SQL } from 'drizzle-orm';
import { profileOf } from '../account/profile';
import { users } from '../account/tables';
import type { Context } from '../context';
import { batched } from '../database/batched';
import { isAmongPlaceholder } from '../database/conditions';
import type { Database } from '../database/connect';
import { publish } from '../events/bus';
import { sessions } from './tables';

type Session = typeof sessions.$inferSelect;

export interface Caller {
  sessionId: string;
  scope: Session['scope'];
  user: User;
}

export function hashToken(token: string): string {
  return hash('sha256', token);
}

/** Returns the bearer token, of which only a hash is kept. */
export async function openSession(
  db: Database,
  session: Pick<Session, 'userId' | 'scope' | 'deviceName'> & { id?: string },
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db.insert(sessions).values({ ...session, tokenHash: hashToken(token) });
  return token;
}

/** Revokes the matching sign-ins, and tells every process so that their sockets close. */
export async function endSessions(db: Database, which: SQL): Promise<void> {
  const ended = await db.delete(sessions).where(which).returning({ id: sessions.id });
  for (const { id } of ended) await publish(db, { type: 'signedOut', sessionId: id });
}

export function otherSessionsOf({ user, sessionId }: Caller): SQL {
  return sql`${eq(sessions.userId, user.id)} and ${ne(sessions.id, sessionId)}`;
}

/** Long enough that a golfer who puts the clubs away for the winter is still signed in come spring. */
export const isAbandoned = sql`(${sessions.lastSeenAt} < now() - interval '1 year')`;

const LAST_SEEN_PRECISION_MS = 60 * 60 * 1000;

export function createAuthenticator({ db }: Context): (token: string) => Promise<Caller | null> {
  const { id, tokenHash, scope, lastSeenAt } = sessions;
  const selectByHashes = db
    .select({ sessionId: id, tokenHash, scope, lastSeenAt, user: users })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(isAmongPlaceholder(tokenHash, 'hashes'), not(isAbandoned)))
    .prepare('callers_by_token');
  const findByHash = batched(async (hashes: readonly string[]) => {
    const rows = await selectByHashes.execute({ hashes });
    return hashes.map((wanted) => rows.find((row) => row.tokenHash === wanted));
  });

  return async (token) => {
    const found = await findByHash(hashToken(token));
    if (!found) return null;
    const { sessionId, scope, lastSeenAt, user } = found;
    if (Date.now() - Date.parse(lastSeenAt) > LAST_SEEN_PRECISION_MS) {
      await db.update(sessions).set({ lastSeenAt: new Date().toISOString() }).where(eq(sessions.id, sessionId));
    }
    return { sessionId, scope, user: profileOf(user) };
  };
}
