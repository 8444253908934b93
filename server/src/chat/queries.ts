import type { Message, Thread, ThreadDetail } from '@parlark/contract/chat';
import { Refusal } from '@parlark/rules/refusal';
import { and, desc, eq, getTableColumns, gt, inArray, lt, ne, not, or, sql, isNotNull } from 'drizzle-orm';
import { users } from '../account/tables';
import type { Database } from '../database/connect';
import { hasBlocked } from '../friends/relations';
import { isOpen, seatOf, type ThreadRow } from './members';
import { messages, threadMembers, threads } from './tables';

const PAGE_SIZE = 50;
const MOST_THREADS = 200;
const MOST_COUNTED = 100;

const { roundId, ...messageColumns } = getTableColumns(messages);
const messageFields = { ...messageColumns, senderName: users.displayName };

/** The messages that a row of `thread_members` may read. */
const isReadable = and(
  eq(messages.threadId, threadMembers.threadId),
  gt(messages.seq, threadMembers.joinedSeq),
  not(hasBlocked(threadMembers.userId, messages.senderId)),
);

/** For the server's own use: it checks no reader. */
export function findMessages(db: Database, ids: string[]): Promise<Message[]> {
  return db
    .select(messageFields)
    .from(messages)
    .innerJoin(users, eq(users.id, messages.senderId))
    .where(inArray(messages.id, ids));
}

export async function findPage(
  db: Database,
  threadId: string,
  readerId: string,
  before: number | undefined,
): Promise<{ messages: Message[]; before: number | null }> {
  const found = await db
    .select(messageFields)
    .from(threadMembers)
    .innerJoin(messages, isReadable)
    .innerJoin(users, eq(users.id, messages.senderId))
    .where(and(seatOf(threadId, readerId), before === undefined ? undefined : lt(messages.seq, before)))
    .orderBy(desc(messages.seq))
    .limit(PAGE_SIZE + 1);
  const page = found.slice(0, PAGE_SIZE);
  return { messages: page, before: found.length > PAGE_SIZE ? (page.at(-1)?.seq ?? null) : null };
}

export async function requireMessage(
  db: Database,
  { id: threadId, messageId }: { id: string; messageId: string },
  readerId: string,
): Promise<{ senderId: string; roundId: string | null }> {
  const [message] = await db
    .select({ senderId: messages.senderId, roundId })
    .from(threadMembers)
    .innerJoin(messages, isReadable)
    .where(and(seatOf(threadId, readerId), eq(messages.id, messageId)));
  if (!message) throw new Refusal('not_found', 'This message is no longer there.');
  return message;
}

export async function listThreads(db: Database, userId: string): Promise<Thread[]> {
  const isUnread = and(isReadable, gt(messages.seq, threadMembers.readSeq), ne(messages.senderId, userId));
  const peerId = sql`case when ${threads.firstId} = ${userId} then ${threads.secondId} else ${threads.firstId} end`;
  const rows = await db
    .select({
      id: threads.id,
      friendId: users.id,
      title: sql<string>`coalesce(${threads.name}, ${users.displayName})`,
      unread: sql<number>`(select count(*)::int from (select from ${messages} where ${isUnread} limit ${MOST_COUNTED}) m)`,
      latestId: sql<string | null>`(
        select ${messages.id} from ${messages} where ${isReadable} order by ${messages.seq} desc limit 1)`,
    })
    .from(threadMembers)
    .innerJoin(threads, eq(threads.id, threadMembers.threadId))
    .leftJoin(users, eq(users.id, peerId))
    .where(and(eq(threadMembers.userId, userId), or(isNotNull(threads.name), gt(threads.lastSeq, 0))))
    .orderBy(desc(threads.activeAt))
    .limit(MOST_THREADS);
  const latestIds = rows.flatMap(({ latestId }) => latestId ?? []);
  const latest = new Map((await findMessages(db, latestIds)).map((message) => [message.threadId, message]));
  return rows.map(({ latestId, ...thread }) => ({
    ...thread,
    isGroup: thread.friendId === null,
    latest: latest.get(thread.id) ?? null,
  }));
}

export async function detailOf(db: Database, thread: ThreadRow, userId: string): Promise<ThreadDetail> {
  const { id, name, firstId, secondId } = thread;
  const seated = db.select({ id: threadMembers.userId }).from(threadMembers).where(eq(threadMembers.threadId, id));
  const members = await db
    .select({ id: users.id, name: users.displayName })
    .from(users)
    .where(firstId && secondId ? inArray(users.id, [firstId, secondId]) : inArray(users.id, seated))
    .orderBy(users.displayName);
  const title = name ?? members.find((member) => member.id !== userId)?.name ?? '';
  return { id, isGroup: name !== null, title, members, canSend: await isOpen(db, thread) };
}
