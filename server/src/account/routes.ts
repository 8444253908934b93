import type { accountRoutes } from '@parlark/contract/account';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import type { Handlers } from '../http/handlers';
import { requirePro } from '../subscriptions/requirePro';
import { users } from './tables';

export function accountHandlers({ db }: Context): Handlers<typeof accountRoutes> {
  return {
    'GET /me': ({ caller }) => ({ user: caller.user }),

    async 'PUT /me'({ caller, body }) {
      if (body.bag) requirePro(caller.user, 'shots');
      if (Object.keys(body).length > 0) await db.update(users).set(body).where(eq(users.id, caller.user.id));
      return { user: { ...caller.user, ...body } };
    },
  };
}
