import type { accountRoutes } from '@parlark/contract/account';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import type { Handlers } from '../http/handlers';
import { requirePro } from '../subscriptions/requirePro';
import { closeAccount } from './erasure';
import { findOwnCards, holesAsCsv, roundsAsCsv } from './exportCsv';
import { exportAccount } from './exportJson';
import { users } from './tables';

const SHEETS = { rounds: roundsAsCsv, holes: holesAsCsv };

export function accountHandlers({ db }: Context): Handlers<typeof accountRoutes> {
  return {
    'GET /me': ({ caller }) => ({ user: caller.user }),

    async 'PUT /me'({ caller, body }) {
      if (body.bag) requirePro(caller.user, 'shots');
      if (Object.keys(body).length > 0) await db.update(users).set(body).where(eq(users.id, caller.user.id));
      return { user: { ...caller.user, ...body } };
    },

    async 'DELETE /me'({ caller }) {
      await closeAccount(db, caller.user);
      return { ok: true };
    },

    'GET /me/export': ({ caller }) => exportAccount(db, caller.user),

    'GET /me/export/:sheet': async ({ caller, params }) => ({
      csv: SHEETS[params.sheet](await findOwnCards(db, caller.user.id)),
    }),
  };
}
