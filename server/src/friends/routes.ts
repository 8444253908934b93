import type { GolferForm, friendRoutes } from '@parlark/contract/friends';
import type { Context } from '../context';
import { findHandicap, findHandicaps } from '../handicap/queries';
import type { Handlers } from '../http/handlers';
import { acceptRequest, block, changePair, endFriendship, sendRequest, unblock } from './changes';
import { listContacts, requireGolfer, searchGolfers } from './queries';

type FriendHandlers = Handlers<typeof friendRoutes>;

export function friendHandlers({ db }: Context): FriendHandlers {
  async function formOf(userId: string): Promise<GolferForm> {
    const { estimate, trend } = await findHandicap(db, userId, 'summary');
    return { estimate, trend };
  }

  function handlerFor(change: typeof block): FriendHandlers['PUT /blocks/:id'] {
    return async ({ params, caller }) => {
      await changePair(db, caller.user, params.id, change);
      return { ok: true };
    };
  }

  return {
    'GET /golfers': async ({ query, caller }) => ({ golfers: await searchGolfers(db, caller.user.id, query.q) }),

    async 'GET /golfers/:id'({ params, caller: { user } }) {
      const golfer = await requireGolfer(db, user.id, params.id);
      if (golfer.relation !== 'friend') return { golfer, comparison: null };
      const [own, theirs] = await Promise.all([formOf(user.id), formOf(golfer.id)]);
      return { golfer, comparison: { own, theirs } };
    },

    async 'GET /friends'({ caller }) {
      const contacts = await listContacts(db, caller.user.id);
      const friendIds = contacts.flatMap(({ id, relation }) => (relation === 'friend' ? id : []));
      const estimates = await findHandicaps(db, friendIds, 'estimate');
      return { golfers: contacts.map((golfer) => ({ ...golfer, estimate: estimates.get(golfer.id) ?? null })) };
    },

    'POST /friends/:id/request': handlerFor(sendRequest),
    'POST /friends/:id/accept': handlerFor(acceptRequest),
    'DELETE /friends/:id': handlerFor(endFriendship),
    'PUT /blocks/:id': handlerFor(block),
    'DELETE /blocks/:id': handlerFor(unblock),
  };
}
