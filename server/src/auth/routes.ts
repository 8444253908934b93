import type { authRoutes } from '@parlark/contract/auth';
import { invalidField } from '@parlark/rules/refusal';
import { desc, eq, sql } from 'drizzle-orm';
import { users } from '../account/tables';
import type { Context } from '../context';
import type { Database } from '../database/connect';
import type { Handlers } from '../http/handlers';
import { confirmAddress, correctAddress } from './address';
import { mailCode, redeemCode } from './codes';
import { hashNewPassword, withPassword } from './passwords';
import { endSessions, otherSessionsOf, type Caller } from './sessions';
import { signInByCode, signInByPassword, signUp } from './signIn';
import { sessions } from './tables';

async function replacePassword(tx: Database, caller: Caller, passwordHash: string): Promise<{ ok: true }> {
  await tx.update(users).set({ passwordHash }).where(eq(users.id, caller.user.id));
  await endSessions(tx, otherSessionsOf(caller));
  return { ok: true };
}

export function authHandlers(context: Context): Handlers<typeof authRoutes> {
  const { db } = context;
  return {
    'POST /auth/signup': (asked) => signUp(context, asked),
    'POST /auth/login': (asked) => signInByPassword(context, asked),
    'POST /auth/code/verify': (asked) => signInByCode(context, asked),

    async 'POST /auth/code/request'({ body }) {
      await mailCode(context, body.email, 'signIn');
      return { ok: true };
    },

    async 'POST /auth/logout'({ caller }) {
      await endSessions(db, eq(sessions.id, caller.sessionId));
      return { ok: true };
    },

    'PUT /me/email': ({ caller, body }) => correctAddress(context, caller, body),

    async 'POST /me/email/code'({ caller }) {
      await mailCode(context, caller.user.email, 'confirm');
      return { ok: true };
    },

    'POST /me/email/confirm': ({ caller, body: { code } }) =>
      redeemCode(db, { email: caller.user.email, purpose: 'confirm', code }, (tx) => confirmAddress(tx, caller)),

    async 'PUT /me/password'({ caller, body }) {
      const current = { email: caller.user.email, password: body.currentPassword };
      const passwordHash = await hashNewPassword(body.password, current.email);
      const replaced = await withPassword(context, current, (tx) => replacePassword(tx, caller, passwordHash));
      if (!replaced) throw invalidField('currentPassword', 'That isn’t your current password.');
      return replaced;
    },

    async 'POST /me/password/reset'({ caller, body: { code, password } }) {
      const passwordHash = await hashNewPassword(password, caller.user.email);
      return redeemCode(db, { email: caller.user.email, purpose: 'signIn', code }, async (tx) => {
        await replacePassword(tx, caller, passwordHash);
        return confirmAddress(tx, caller);
      });
    },

    async 'GET /me/devices'({ caller }) {
      const { id, deviceName: name, createdAt, lastSeenAt } = sessions;
      const isWatch = eq(sessions.scope, 'play').mapWith(Boolean);
      const isCurrent = eq(id, caller.sessionId).mapWith(Boolean);
      const devices = await db
        .select({ id, name, isWatch, isCurrent, createdAt, lastSeenAt })
        .from(sessions)
        .where(eq(sessions.userId, caller.user.id))
        .orderBy(desc(isCurrent), desc(lastSeenAt));
      return { devices };
    },

    async 'DELETE /me/devices'({ caller }) {
      await endSessions(db, otherSessionsOf(caller));
      return { ok: true };
    },

    async 'DELETE /me/devices/:id'({ caller, params }) {
      await endSessions(db, sql`${eq(sessions.userId, caller.user.id)} and ${eq(sessions.id, params.id)}`);
      return { ok: true };
    },
  };
}
