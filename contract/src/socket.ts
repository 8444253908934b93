// The messages of the WebSocket at /ws.
import { z } from 'zod';
import { message } from './chat';
import { id } from './common';
import { holeScore } from './roundShapes';

/** A round, a chat, or with neither id the golfer's own inbox. */
const room = z.object({ roundId: id.optional(), threadId: id.optional() });

export const clientMessage = z
  .discriminatedUnion('type', [
    room.extend({ type: z.literal('join'), token: z.string().max(200).optional() }),
    room.extend({ type: z.literal('leave') }),
    z.object({ type: z.literal('ping') }),
  ])
  .refine((sent) => sent.type === 'ping' || !(sent.roundId && sent.threadId), 'Name one room.');

export const serverMessage = z.discriminatedUnion('type', [
  room.extend({ type: z.literal('joined') }),
  room.extend({ type: z.literal('left') }),
  room.extend({ type: z.literal('error'), code: z.string(), message: z.string() }),
  z.object({ type: z.literal('pong') }),
  z.object({ type: z.literal('resync') }),
  holeScore.extend({ type: z.literal('score'), roundId: id, revision: z.int(), isLast: z.boolean(), editorId: id }),
  z.object({ type: z.literal('round'), roundId: id }),
  message.extend({ type: z.literal('message') }),
  z.object({ type: z.literal('thread'), threadId: id }),
  z.object({ type: z.literal('read'), threadId: id }),
  z.object({ type: z.literal('friends'), requestFrom: z.string().optional() }),
  z.object({ type: z.literal('scoreChanged') }),
]);

export type Room = z.infer<typeof room>;
export type ClientMessage = z.infer<typeof clientMessage>;
export type ServerMessage = z.infer<typeof serverMessage>;
