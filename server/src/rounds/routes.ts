import type { RoundView } from '@parlark/contract/roundShapes';
import type { roundRoutes } from '@parlark/contract/rounds';
import { changeCard, deleteCard, finishOwnCard, finishRound } from '@parlark/rules/round/lifecycle';
import { editsOf } from '@parlark/rules/round/scoring';
import type { Actor } from '@parlark/rules/round/types';
import type { Caller } from '../auth/sessions';
import type { Context } from '../context';
import type { Database } from '../database/connect';
import { limitInvites } from '../groups/strangers';
import type { Handlers } from '../http/handlers';
import { postAndQueue } from '../official/posting';
import { createRound } from './create';
import { findRecords, listRevisions } from './queries';
import { changeRound, wasDeleted, type RoundChange } from './save';
import { findRoundViews, viewOfRound } from './view';
import { writeScores } from './writeScores';

export function actorOf({ user }: Caller): Actor {
  return { userId: user.id, at: new Date().toISOString() };
}

/** Makes a change to a round and answers with the caller's view of the result. */
export async function changeAndView(
  db: Database,
  roundId: string,
  caller: Caller,
  change: RoundChange,
): Promise<RoundView> {
  return viewOfRound(db, await changeRound(db, roundId, change), caller.user.id);
}

export function roundHandlers(context: Context): Handlers<typeof roundRoutes> {
  const { db } = context;
  return {
    'GET /rounds': async ({ caller }) => ({ rounds: await listRevisions(db, caller.user.id) }),

    'GET /rounds/batch': async ({ query, caller }) => ({ rounds: await findRoundViews(db, query.ids, caller.user.id) }),

    async 'POST /rounds'({ body, caller }) {
      const players = await limitInvites(context, body.players, caller);
      return viewOfRound(db, await createRound(db, { ...body, players }, caller), caller.user.id);
    },

    async 'GET /rounds/:id'({ params, caller }) {
      const [record] = await findRecords(db, [params.id]);
      return viewOfRound(db, record, caller.user.id);
    },

    'PUT /rounds/:id/scores': ({ params, body, caller }) => writeScores(context, params.id, editsOf(body), caller),

    'PUT /rounds/:id/players/:playerId': ({ params, body, caller }) =>
      changeAndView(db, params.id, caller, (record) => changeCard(record, params.playerId, body, actorOf(caller))),

    'POST /rounds/:id/complete': ({ params, caller }) =>
      changeAndView(db, params.id, caller, (record) => finishRound(record, actorOf(caller))),

    'POST /rounds/:id/complete-own': ({ params, caller }) =>
      changeAndView(db, params.id, caller, (record) => finishOwnCard(record, actorOf(caller))),

    'POST /rounds/:id/post': ({ params, caller }) =>
      changeAndView(db, params.id, caller, (record, tx) => postAndQueue(tx, record, actorOf(caller))),

    async 'DELETE /rounds/:id'({ params, caller }) {
      if (await wasDeleted(db, params.id)) return { ok: true };
      await changeRound(db, params.id, (record) => {
        const isRepeat = record.players.some(({ userId, status }) => userId === caller.user.id && status === 'deleted');
        return isRepeat ? record : deleteCard(record, actorOf(caller));
      });
      return { ok: true };
    },
  };
}
