import type { Message, NewMessage } from '@parlark/contract/chat';
import type { User } from '@parlark/rules/golfer';
import { Refusal } from '@parlark/rules/refusal';
import { requireOwnCard, roundNotFound } from '@parlark/rules/round/access';
import { cardOf } from '@parlark/rules/round/card';
import { eq, not } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { publish } from '../events/bus';
import { hasBlocked } from '../friends/relations';
import { findRecords } from '../rounds/queries';
import { changeThread, isOpen, memberIdsOf, seat } from './members';
import { findMessages } from './queries';
import { messages, threadMembers, threads } from './tables';

async function scorecardOf(db: Database, roundId: string, senderId: string): Promise<Message['scorecard']> {
  const [record] = await findRecords(db, [roundId]);
  if (!record) throw roundNotFound();
  const { totals } = cardOf(record, requireOwnCard(record.players, senderId));
  return { courseName: record.round.courseName, date: record.round.date, totals };
}

/** Sending the same message again returns it as it was first stored. */
export function sendMessage(db: Database, threadId: string, draft: NewMessage, sender: User): Promise<Message> {
  const { id, text, roundId } = draft;
  return changeThread(db, threadId, sender.id, async (thread, tx) => {
    const [earlier] = await findMessages(tx, [id]);
    if (earlier?.senderId === sender.id && earlier.threadId === threadId) return earlier;
    if (earlier) throw new Refusal('conflict', 'Another message has this id.');
    if (!(await isOpen(tx, thread))) throw new Refusal('forbidden', 'You can only message friends.');
    // A friend who put the chat away gets it back with this message.
    if (thread.firstId && thread.secondId) await seat(tx, thread, [thread.firstId, thread.secondId]);

    const [seq, sentAt] = [thread.lastSeq + 1, new Date().toISOString()];
    const scorecard = roundId === undefined ? null : await scorecardOf(tx, roundId, sender.id);
    const message = { id, threadId, seq, senderId: sender.id, text, sentAt, scorecard };
    await tx.insert(messages).values({ ...message, roundId });
    await tx.update(threads).set({ lastSeq: seq, activeAt: sentAt }).where(eq(threads.id, threadId));
    const userIds = await memberIdsOf(tx, threadId, not(hasBlocked(threadMembers.userId, sender.id)));
    await publish(tx, { type: 'message', threadId, messageId: id, userIds });
    return { ...message, senderName: sender.displayName };
  });
}
