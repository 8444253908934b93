import { hash, randomBytes } from 'node:crypto';
import type { User } from '@parlark/rules/golfer';
import { eq, sql, type SQL } from 'drizzle-orm';
import { profileOf } from '../account/profile';
import { users } from '../account/tables';
import type { Context } from '../context';
import type { Database } from '../database/connect';
import { publish } from '../events/bus';
import { sessions } from './tables';

type Session = typeof sessions.$inferSelect;

export interface Caller {
  sessionId: string;
  scope: Session['scope'];
  user: User;
}

/** Returns the bearer token, of which only a hash is kept. */
export async function openSession(
  db: Database,
  session: Pick<Session, 'userId' | 'scope' | 'deviceName'>,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db.insert(sessions).values({ ...session, tokenHash: hash('sha256', token) });
  return token;
}

/** Revokes the matching sign-ins, and tells every process so that their sockets close. */
export async function endSessions(db: Database, which: SQL): Promise<void> {
  const ended = await db.delete(sessions).where(which).returning({ id: sessions.id });
  for (const { id } of ended) await publish(db, { type: 'signedOut', sessionId: id });
}

export function createAuthenticator({ db }: Context): (token: string) => Promise<Caller | null> {
  const findByToken = db
    .select({ sessionId: sessions.id, scope: sessions.scope, user: users })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('caller_by_token');

  return async (token) => {
    const [found] = await findByToken.execute({ tokenHash: hash('sha256', token) });
    return found ? { ...found, user: profileOf(found.user) } : null;
  };
}
