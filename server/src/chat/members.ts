// Who is in a chat. Every change holds the chat's row lock, which also puts its messages in order.
import { CHAT_IS_FULL, SOCIAL_LIMITS } from '@parlark/rules/friends/limits';
import { Refusal, invalidField } from '@parlark/rules/refusal';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { publish } from '../events/bus';
import { areAllFriends, lockPair } from '../friends/relations';
import { threadMembers, threads } from './tables';

export type ThreadRow = typeof threads.$inferSelect;

function threadNotFound(): Refusal {
  return new Refusal('not_found', 'This chat has ended, or you are not in it.');
}

export function seatOf(threadId: string, userId: string): SQL | undefined {
  return and(eq(threadMembers.threadId, threadId), eq(threadMembers.userId, userId));
}

/** The one membership check for chats. */
export async function requireThread(db: Database, threadId: string, userId: string): Promise<ThreadRow> {
  const [thread] = await db
    .select(getTableColumns(threads))
    .from(threadMembers)
    .innerJoin(threads, eq(threads.id, threadMembers.threadId))
    .where(seatOf(threadId, userId));
  if (!thread) throw threadNotFound();
  return thread;
}

export function changeThread<Result>(
  db: Database,
  threadId: string,
  userId: string,
  change: (thread: ThreadRow, tx: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    await tx.select({ id: threads.id }).from(threads).where(eq(threads.id, threadId)).for('no key update');
    return change(await requireThread(tx, threadId, userId), tx);
  });
}

export async function memberIdsOf(db: Database, threadId: string, which?: SQL): Promise<string[]> {
  const members = await db
    .select({ userId: threadMembers.userId })
    .from(threadMembers)
    .where(and(eq(threadMembers.threadId, threadId), which));
  return members.map(({ userId }) => userId);
}

/** A one-to-one chat can be read, but not added to, once its two golfers are no longer friends. */
export async function isOpen(db: Database, { firstId, secondId }: ThreadRow): Promise<boolean> {
  return firstId === null || secondId === null || areAllFriends(db, firstId, [secondId]);
}

async function requireFriends(db: Database, userId: string, otherIds: string[]): Promise<void> {
  if (!(await areAllFriends(db, userId, otherIds))) throw new Refusal('forbidden', 'You can only chat with friends.');
}

/** A newcomer to a group sees nothing from before; the two in a one-to-one chat always see all of it. */
export async function seat(tx: Database, { id: threadId, name, lastSeq }: ThreadRow, userIds: string[]): Promise<void> {
  const present = await memberIdsOf(tx, threadId);
  const arriving = [...new Set(userIds)].filter((userId) => !present.includes(userId));
  if (arriving.length === 0) return;
  if (present.length + arriving.length > SOCIAL_LIMITS.chatMembers.max) throw new Refusal('conflict', CHAT_IS_FULL);
  const joinedSeq = name === null ? 0 : lastSeq;
  await tx.insert(threadMembers).values(arriving.map((userId) => ({ threadId, userId, joinedSeq, readSeq: lastSeq })));
  await publish(tx, { type: 'thread', threadId, userIds: [...present, ...arriving] });
}

function pairOf(a: string, b: string): { firstId: string; secondId: string } {
  return a < b ? { firstId: a, secondId: b } : { firstId: b, secondId: a };
}

async function lockDirectThread(tx: Database, a: string, b: string): Promise<ThreadRow | undefined> {
  const { firstId, secondId } = pairOf(a, b);
  const isTheirs = and(eq(threads.firstId, firstId), eq(threads.secondId, secondId));
  return (await tx.select().from(threads).where(isTheirs).for('no key update'))[0];
}

/** Two friends have one chat between them, so `id` is used only if they have none yet. */
export function openDirectThread(db: Database, id: string, userId: string, memberIds: string[]): Promise<ThreadRow> {
  const [friendId, another] = memberIds;
  if (!friendId || another) throw invalidField('name', 'Give the group a name.');
  return db.transaction(async (tx) => {
    await lockPair(tx, userId, friendId);
    await requireFriends(tx, userId, memberIds);
    await tx
      .insert(threads)
      .values({ id, ...pairOf(userId, friendId) })
      .onConflictDoNothing();
    const thread = await lockDirectThread(tx, userId, friendId);
    if (!thread) throw threadNotFound();
    await seat(tx, thread, [userId, friendId]);
    return thread;
  });
}

export function startGroup(
  db: Database,
  group: { id: string; name: string },
  userId: string,
  memberIds: string[],
): Promise<ThreadRow> {
  return db.transaction(async (tx) => {
    await requireFriends(tx, userId, memberIds);
    const [thread] = await tx.insert(threads).values(group).onConflictDoNothing().returning();
    if (thread) await seat(tx, thread, [userId, ...memberIds]);
    return requireThread(tx, group.id, userId);
  });
}

export function addMembers(db: Database, threadId: string, userId: string, memberIds: string[]): Promise<ThreadRow> {
  return changeThread(db, threadId, userId, async (thread, tx) => {
    if (thread.name === null) throw new Refusal('conflict', 'Start a group to chat with more friends.');
    await requireFriends(tx, userId, memberIds);
    await seat(tx, thread, memberIds);
    return thread;
  });
}

export function leaveThread(db: Database, threadId: string, userId: string): Promise<void> {
  return changeThread(db, threadId, userId, async (_thread, tx) => {
    const userIds = await memberIdsOf(tx, threadId);
    if (userIds.length === 1) await tx.delete(threads).where(eq(threads.id, threadId));
    else await tx.delete(threadMembers).where(seatOf(threadId, userId));
    await publish(tx, { type: 'thread', threadId, userIds, leftIds: [userId] });
  });
}

/** Puts both golfers out of their chat. Its messages stay, so that a report made before the block keeps its evidence. */
export async function closeDirectThread(tx: Database, a: string, b: string): Promise<void> {
  const thread = await lockDirectThread(tx, a, b);
  if (!thread) return;
  await tx.delete(threadMembers).where(eq(threadMembers.threadId, thread.id));
  await publish(tx, { type: 'thread', threadId: thread.id, userIds: [a, b], leftIds: [a, b] });
}
