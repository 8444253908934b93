import { hash, verify } from '@node-rs/argon2';
import type { authRoutes } from '@parlark/contract/auth';
import type { User } from '@parlark/rules/golfer';
import { Refusal } from '@parlark/rules/refusal';
import { eq } from 'drizzle-orm';
import { profileOf } from '../account/profile';
import { users } from '../account/tables';
import type { Context } from '../context';
import { HttpError } from '../http/errors';
import type { Handlers } from '../http/handlers';
import { endSessions, openSession } from './sessions';
import { sessions } from './tables';

export function authHandlers({ db }: Context): Handlers<typeof authRoutes> {
  async function signIn(row: typeof users.$inferSelect): Promise<{ token: string; user: User }> {
    return {
      token: await openSession(db, { userId: row.id, scope: 'full', deviceName: 'Device' }),
      user: profileOf(row),
    };
  }

  return {
    async 'POST /auth/signup'({ body: { email, password, displayName = 'Golfer' } }) {
      const values = { email, displayName, passwordHash: await hash(password) };
      const [row] = await db.insert(users).values(values).onConflictDoNothing().returning();
      const taken = 'This address already has an account. Sign in instead.';
      if (!row) throw new Refusal('conflict', taken, { email: taken });
      return signIn(row);
    },

    async 'POST /auth/login'({ body: { email, password } }) {
      const [row] = await db.select().from(users).where(eq(users.email, email));
      if (row?.passwordHash && (await verify(row.passwordHash, password))) return signIn(row);
      throw new HttpError(401, 'wrong_credentials', 'That e-mail address and password do not match.');
    },

    async 'POST /auth/logout'({ caller }) {
      await endSessions(db, eq(sessions.id, caller.sessionId));
      return { ok: true };
    },
  };
}
