import type { chatRoutes } from '@parlark/contract/chat';
import { boardOf } from '@parlark/rules/group/board';
import { Refusal } from '@parlark/rules/refusal';
import { findOwnCard } from '@parlark/rules/round/access';
import { and, lt } from 'drizzle-orm';
import type { Context } from '../context';
import { publish } from '../events/bus';
import type { Handlers } from '../http/handlers';
import { findRecords } from '../rounds/queries';
import { addMembers, leaveThread, openDirectThread, requireThread, seatOf, startGroup } from './members';
import { detailOf, findPage, listThreads, requireMessage } from './queries';
import { sendMessage } from './send';
import { messageReports, threadMembers } from './tables';

export function chatHandlers({ db }: Context): Handlers<typeof chatRoutes> {
  return {
    'GET /threads': async ({ caller }) => ({ threads: await listThreads(db, caller.user.id) }),

    async 'POST /threads'({ body: { id, name, memberIds }, caller: { user } }) {
      const thread = await (name === undefined
        ? openDirectThread(db, id, user.id, memberIds)
        : startGroup(db, { id, name }, user.id, memberIds));
      return detailOf(db, thread, user.id);
    },

    'GET /threads/:id': async ({ params, caller: { user } }) =>
      detailOf(db, await requireThread(db, params.id, user.id), user.id),

    'POST /threads/:id/members': async ({ params, body, caller: { user } }) =>
      detailOf(db, await addMembers(db, params.id, user.id, body.memberIds), user.id),

    async 'POST /threads/:id/leave'({ params, caller }) {
      await leaveThread(db, params.id, caller.user.id);
      return { ok: true };
    },

    async 'GET /threads/:id/messages'({ params, query, caller }) {
      await requireThread(db, params.id, caller.user.id);
      return findPage(db, params.id, caller.user.id, query.before);
    },

    'POST /threads/:id/messages': ({ params, body, caller }) => sendMessage(db, params.id, body, caller.user),

    async 'PUT /threads/:id/read'({ params, body, caller: { user } }) {
      const readSeq = Math.min(body.seq, (await requireThread(db, params.id, user.id)).lastSeq);
      const { rowCount } = await db
        .update(threadMembers)
        .set({ readSeq })
        .where(and(seatOf(params.id, user.id), lt(threadMembers.readSeq, readSeq)));
      const message = { type: 'read', threadId: params.id } as const;
      if (rowCount) await publish(db, { type: 'inbox', userIds: [user.id], message });
      return { ok: true };
    },

    async 'GET /threads/:id/messages/:messageId/scorecard'({ params, caller }) {
      const { senderId, roundId } = await requireMessage(db, params, caller.user.id);
      const [record] = roundId === null ? [] : await findRecords(db, [roundId]);
      if (record && findOwnCard(record.players, senderId)) return boardOf(record);
      throw new Refusal('not_found', 'This round has been deleted.');
    },

    async 'POST /threads/:id/messages/:messageId/report'({ params, body: { reason }, caller: { user } }) {
      await requireMessage(db, params, user.id);
      await db
        .insert(messageReports)
        .values({ messageId: params.messageId, reporterId: user.id, reason })
        .onConflictDoUpdate({ target: [messageReports.messageId, messageReports.reporterId], set: { reason } });
      return { ok: true };
    },
  };
}
