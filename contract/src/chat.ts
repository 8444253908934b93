import { CHAT_IS_FULL, SOCIAL_LIMITS } from '@parlark/rules/friends/limits';
import { z } from 'zod';
import { board, totals } from './boardShapes';
import { byId, done, id, isoDate, isoTime, text, wholeNumber } from './common';
import type { RouteTable } from './route';

const seq = wholeNumber({ min: 0, max: 2 ** 31 - 1 });

export const message = z.object({
  id,
  threadId: id,
  seq: seq.describe('Rises with each message of a chat'),
  senderId: id,
  senderName: z.string(),
  text: z.string(),
  sentAt: isoTime,
  scorecard: z
    .object({ courseName: z.string(), date: isoDate, totals })
    .nullable()
    .describe("The sender's result when they shared it"),
});

const thread = z.object({
  id,
  isGroup: z.boolean(),
  friendId: id.nullable().describe('The other golfer in a one-to-one chat'),
  title: z.string(),
  unread: z.int().describe('Counted up to 100'),
  latest: message.nullable(),
});

const threadDetail = thread.pick({ id: true, isGroup: true, title: true }).extend({
  members: z.array(z.object({ id, name: z.string() })),
  canSend: z.boolean().describe('False in a one-to-one chat once the two are no longer friends'),
});

const newMessage = z
  .object({ id, text: text(SOCIAL_LIMITS.messageLength), roundId: id.optional() })
  .refine((sent) => sent.text !== '' || sent.roundId !== undefined, { path: ['text'], error: 'Write a message.' });

const memberIds = z
  .array(id)
  .min(1, 'Choose a friend.')
  .max(SOCIAL_LIMITS.chatMembers.max - 1, CHAT_IS_FULL);

const byMessage = byId.extend({ messageId: id });

export type Message = z.infer<typeof message>;
export type NewMessage = z.infer<typeof newMessage>;
export type Thread = z.infer<typeof thread>;
export type ThreadDetail = z.infer<typeof threadDetail>;

const CHAT_CHANGES = { requests: 120, seconds: 3600 };

export const chatRoutes = {
  'GET /threads': { summary: "The caller's 200 latest chats", reply: z.object({ threads: z.array(thread) }) },
  'POST /threads': {
    summary: 'Start a named group of friends, or with no name open the one chat with one friend',
    rate: CHAT_CHANGES,
    body: z.object({ id, memberIds, name: text(SOCIAL_LIMITS.chatNameLength).optional() }),
    reply: threadDetail,
  },
  'GET /threads/:id': { summary: 'A chat and its members', params: byId, reply: threadDetail },
  'POST /threads/:id/members': {
    summary: 'Add friends to a group; they see what is sent from then on',
    rate: CHAT_CHANGES,
    params: byId,
    body: z.object({ memberIds }),
    reply: threadDetail,
  },
  'POST /threads/:id/leave': {
    summary: 'Leave a group, or put a one-to-one chat away until its next message',
    params: byId,
    reply: done,
  },
  'GET /threads/:id/messages': {
    summary: 'Up to 50 messages, newest first; pass `before` from the reply for the page before',
    params: byId,
    query: z.object({ before: z.coerce.number<number>().pipe(seq).optional() }),
    reply: z.object({ messages: z.array(message), before: seq.nullable() }),
  },
  'POST /threads/:id/messages': {
    summary: "Send text, or the scorecard of one of the caller's rounds",
    rate: { requests: 60, seconds: 60 },
    params: byId,
    body: newMessage,
    reply: message,
  },
  'PUT /threads/:id/read': {
    summary: 'Mark messages read, up to this one',
    params: byId,
    body: z.object({ seq }),
    reply: done,
  },
  'GET /threads/:id/messages/:messageId/scorecard': {
    summary: 'The names and scores of a shared round',
    params: byMessage,
    reply: board,
  },
  'POST /threads/:id/messages/:messageId/report': {
    summary: 'Report a message to the operator',
    rate: { requests: 30, seconds: 3600 },
    params: byMessage,
    body: z.object({ reason: text(SOCIAL_LIMITS.reportLength) }),
    reply: done,
  },
} satisfies RouteTable;
