import type { gameRoutes } from '@parlark/contract/games';
import { makeCalls, setGames } from '@parlark/rules/games/changes';
import { requirePlayableGames } from '@parlark/rules/games/setup';
import type { Context } from '../context';
import type { Handlers } from '../http/handlers';
import { actorOf, changeAndView } from '../rounds/routes';
import { findLedger, markPaid } from './ledger';
import { requireCallsPaidFor, requireGamesPaidFor } from './paidFor';

export function gameHandlers({ db }: Context): Handlers<typeof gameRoutes> {
  return {
    'PUT /rounds/:id/games': ({ params, body, caller }) =>
      changeAndView(db, params.id, caller, (record) => {
        const changed = setGames(record, body.games, actorOf(caller));
        requireGamesPaidFor(changed, caller.user, record.games);
        requirePlayableGames(changed);
        return changed;
      }),

    'PUT /rounds/:id/calls': ({ params, body, caller }) =>
      changeAndView(db, params.id, caller, async (record, tx) => {
        const changed = makeCalls(record, body, actorOf(caller));
        await requireCallsPaidFor(tx, record, body);
        return changed;
      }),

    'GET /ledger': async ({ caller }) => ({ entries: await findLedger(db, caller.user.id) }),

    async 'PUT /ledger/paid'({ body, caller }) {
      await markPaid(db, caller.user.id, body.marks);
      return { ok: true };
    },
  };
}
