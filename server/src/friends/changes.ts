import type { Golfer } from '@parlark/contract/friends';
import { SOCIAL_LIMITS } from '@parlark/rules/friends/limits';
import type { User } from '@parlark/rules/golfer';
import { afterBlock } from '@parlark/rules/group/joining';
import { Refusal } from '@parlark/rules/refusal';
import { and, eq, ne, or, type SQL } from 'drizzle-orm';
import { closeDirectThread } from '../chat/members';
import type { Database } from '../database/connect';
import { publish } from '../events/bus';
import { heldBy } from '../rounds/queries';
import { changeRound } from '../rounds/save';
import { cards, rounds } from '../rounds/tables';
import { requireGolfer } from './queries';
import { lockPair } from './relations';
import { friendships } from './tables';

/** Runs in a transaction that holds the pair's lock. */
type PairChange = (tx: Database, me: User, other: Golfer) => Promise<unknown>;

const from = (a: string, b: string): SQL | undefined => and(eq(friendships.a, a), eq(friendships.b, b));

function tell(tx: Database, userIds: string[], requestFrom?: string): Promise<void> {
  return publish(tx, { type: 'inbox', userIds, message: { type: 'friends', requestFrom } });
}

export function changePair(db: Database, me: User, otherId: string, change: PairChange): Promise<void> {
  return db.transaction(async (tx) => {
    await lockPair(tx, me.id, otherId);
    await change(tx, me, await requireGolfer(tx, me.id, otherId));
    await tell(tx, [me.id]);
  });
}

/** Friends and requests sent count alike, so that nobody is taken past the limit by others accepting. */
async function requireRoomForFriend(tx: Database, userId: string): Promise<void> {
  const { a, b, status } = friendships;
  const counted = or(and(eq(a, userId), ne(status, 'blocked')), and(eq(b, userId), eq(status, 'accepted')));
  const { max } = SOCIAL_LIMITS.friends;
  if ((await tx.$count(friendships, counted)) < max) return;
  throw new Refusal('conflict', `You can have at most ${max} friends and requests. Remove one first.`);
}

export const acceptRequest: PairChange = async (tx, me, other) => {
  if (other.relation === 'friend') return;
  if (other.relation !== 'incoming') throw new Refusal('not_found', `There is no request from ${other.name}.`);
  await requireRoomForFriend(tx, me.id);
  await tx.update(friendships).set({ status: 'accepted' }).where(from(other.id, me.id));
  await tell(tx, [other.id]);
};

export const sendRequest: PairChange = async (tx, me, other) => {
  if (other.relation === 'incoming') return acceptRequest(tx, me, other);
  if (other.relation === 'blocked') throw new Refusal('conflict', `Unblock ${other.name} first.`);
  if (other.relation !== 'none') return;
  await requireRoomForFriend(tx, me.id);
  await tx.insert(friendships).values({ a: me.id, b: other.id, status: 'pending' });
  await tell(tx, [other.id], me.displayName);
};

export const endFriendship: PairChange = async (tx, me, other) => {
  if (other.relation === 'none' || other.relation === 'blocked') return;
  await tx.delete(friendships).where(or(from(me.id, other.id), from(other.id, me.id)));
  await tell(tx, [other.id]);
};

/** The rounds that `hostId` owns in which the golfer's card is unanswered or still in play. */
async function findOpenRounds(tx: Database, hostId: string, userId: string): Promise<string[]> {
  const isOpen = or(eq(cards.accepted, false), eq(cards.status, 'in_progress'));
  const open = await tx
    .select({ id: rounds.id })
    .from(cards)
    .innerJoin(rounds, eq(rounds.id, cards.roundId))
    .where(and(heldBy(userId), isOpen, eq(rounds.ownerId, hostId)));
  return open.map(({ id }) => id);
}

export const block: PairChange = async (tx, me, other) => {
  await endFriendship(tx, me, other);
  await tx.insert(friendships).values({ a: me.id, b: other.id, status: 'blocked' }).onConflictDoNothing();
  await closeDirectThread(tx, me.id, other.id);
  const actor = { userId: me.id, at: new Date().toISOString() };
  const roundIds = [...(await findOpenRounds(tx, me.id, other.id)), ...(await findOpenRounds(tx, other.id, me.id))];
  for (const roundId of roundIds.sort())
    await changeRound(tx, roundId, (record) => afterBlock(record, other.id, actor));
};

export const unblock: PairChange = (tx, me, other) =>
  tx.delete(friendships).where(and(from(me.id, other.id), eq(friendships.status, 'blocked')));
