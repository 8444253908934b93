import type { groupRoutes } from '@parlark/contract/groups';
import type { RoundView } from '@parlark/contract/roundShapes';
import { boardOf } from '@parlark/rules/group/board';
import { acceptCard, declineCard, joinRound } from '@parlark/rules/group/joining';
import { addPlayer, handOver, releaseCard, removePlayer, setScorer } from '@parlark/rules/group/players';
import { Refusal } from '@parlark/rules/refusal';
import { requireOwner } from '@parlark/rules/round/access';
import { membersOf } from '@parlark/rules/round/lifecycle';
import type { Caller } from '../auth/sessions';
import type { Context } from '../context';
import type { Handlers } from '../http/handlers';
import { lookUpForCards } from '../rounds/create';
import { actorOf, changeAndView } from '../rounds/routes';
import { changeRound } from '../rounds/save';
import { choicesIn, groupTees, invitationTo, requireInvitedRound } from './invites';
import { NO_INVITE, changeLinks, findOwnLinks, findRoundByViewLink, newInvite, newViewLink, saveLinks } from './links';
import { dismissScoreChanges, listScoreChanges } from './scoreChanges';
import { limitInvites } from './strangers';

interface AboutPlayer {
  params: { id: string; playerId: string };
  caller: Caller;
}

export function groupHandlers(context: Context): Handlers<typeof groupRoutes> {
  const { db } = context;

  /** Taking a golfer out also revokes the invite, or they could walk straight back in. */
  function takeOut({ params, caller }: AboutPlayer, rule: typeof removePlayer): Promise<RoundView> {
    return changeAndView(db, params.id, caller, async (record, tx) => {
      const after = rule(record, params.playerId, actorOf(caller));
      if (membersOf(after).length < membersOf(record).length) await saveLinks(tx, params.id, NO_INVITE);
      return after;
    });
  }

  return {
    async 'POST /rounds/:id/players'({ params, body, caller }) {
      const [entry = body] = await limitInvites(context, [body], caller);
      return changeAndView(db, params.id, caller, async (record, tx) => {
        requireOwner(record, caller.user.id);
        const known = await lookUpForCards(tx, record.round.courseId, [entry], caller);
        return addPlayer(record, entry, actorOf(caller), known);
      });
    },

    'DELETE /rounds/:id/players/:playerId': (request) => takeOut(request, removePlayer),

    'POST /rounds/:id/players/:playerId/release': (request) => takeOut(request, releaseCard),

    'PUT /rounds/:id/players/:playerId/scorer': ({ params: { id, playerId }, body, caller }) =>
      changeAndView(db, id, caller, (record) => setScorer(record, playerId, body.isScorer, actorOf(caller))),

    'POST /rounds/:id/players/:playerId/hand-over': ({ params, caller }) =>
      changeAndView(db, params.id, caller, (record) => handOver(record, params.playerId, actorOf(caller))),

    'POST /rounds/:id/accept': ({ params, caller }) =>
      changeAndView(db, params.id, caller, (record) => acceptCard(record, actorOf(caller))),

    async 'POST /rounds/:id/decline'({ params, caller }) {
      await changeRound(db, params.id, (record) => declineCard(record, actorOf(caller))).catch((error: unknown) => {
        // A repeat finds the caller already out of the round, which is what they asked for.
        if (!(error instanceof Refusal && error.kind === 'not_found')) throw error;
      });
      return { ok: true };
    },

    'GET /rounds/:id/links': ({ params, caller }) => findOwnLinks(db, params.id, caller.user.id),

    'POST /rounds/:id/invite': ({ params, caller }) =>
      changeLinks(db, params.id, caller.user.id, ({ invite }) => (invite ? null : newInvite())),

    'DELETE /rounds/:id/invite': ({ params, caller }) => changeLinks(db, params.id, caller.user.id, () => NO_INVITE),

    'POST /rounds/:id/view-link': ({ params, caller }) =>
      changeLinks(db, params.id, caller.user.id, ({ viewToken }) => (viewToken ? null : newViewLink())),

    'DELETE /rounds/:id/view-link': ({ params, caller }) =>
      changeLinks(db, params.id, caller.user.id, () => ({ viewToken: null })),

    'GET /invites/:code': async ({ params }) => invitationTo(await requireInvitedRound(db, params.code)),

    'GET /invites/:code/choices': async ({ params, caller: { user } }) =>
      choicesIn(db, await requireInvitedRound(db, params.code, user.id), user.id),

    async 'POST /invites/:code/join'({ params, body, caller }) {
      const { id: userId, displayName: name } = caller.user;
      const { round } = await requireInvitedRound(db, params.code, userId);
      const { golfers } = await lookUpForCards(db, null, [{ id: body.playerId, userId }], caller);
      const tees = new Map((await groupTees(db, round)).map((tee) => [tee.id, tee]));
      return changeAndView(db, round.id, caller, async (record, tx) => {
        // Again under the round's lock, in case the invite was revoked meanwhile.
        await requireInvitedRound(tx, params.code, userId);
        return joinRound(record, { ...body, name }, actorOf(caller), { golfers, tees });
      });
    },

    async 'GET /leaderboards/:token'({ params }) {
      const record = await findRoundByViewLink(db, params.token);
      if (!record) throw new Refusal('not_found', 'This leaderboard is no longer shared.');
      return boardOf(record);
    },

    'GET /score-changes': async ({ caller }) => ({ changes: await listScoreChanges(db, caller.user.id) }),

    async 'POST /score-changes/dismiss'({ body, caller }) {
      await dismissScoreChanges(db, caller.user.id, body.ids);
      return { ok: true };
    },
  };
}
