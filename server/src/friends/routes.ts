import type { GolferForm, friendRoutes } from '@parlark/contract/friends';
import { trendOf } from '@parlark/rules/handicap/trend';
import type { Context } from '../context';
import { findHandicapRecord } from '../handicap/queries';
import type { Handlers } from '../http/handlers';
import { acceptRequest, block, changePair, endFriendship, sendRequest, unblock } from './changes';
import { findEstimates } from './estimates';
import { listContacts, requireGolfer, searchGolfers } from './queries';

type FriendHandlers = Handlers<typeof friendRoutes>;

const TREND_POINTS = 20;

export function friendHandlers({ db }: Context): FriendHandlers {
  async function formOf(userId: string): Promise<GolferForm> {
    const record = await findHandicapRecord(db, userId);
    return { estimate: record.estimate, trend: trendOf(record).slice(-TREND_POINTS) };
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
      const estimates = await findEstimates(db, friendIds);
      return { golfers: contacts.map((golfer) => ({ ...golfer, estimate: estimates.get(golfer.id) ?? null })) };
    },

    'POST /friends/:id/request': handlerFor(sendRequest),
    'POST /friends/:id/accept': handlerFor(acceptRequest),
    'DELETE /friends/:id': handlerFor(endFriendship),
    'PUT /blocks/:id': handlerFor(block),
    'DELETE /blocks/:id': handlerFor(unblock),
  };
}
