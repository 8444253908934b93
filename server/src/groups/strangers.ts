import type { NewPlayer } from '@parlark/rules/round/start';
import { and, eq, exists, inArray, not } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { users } from '../account/tables';
import type { Caller } from '../auth/sessions';
import type { Context } from '../context';
import type { Database } from '../database/connect';
import { areFriends } from '../friends/relations';
import { cards } from '../rounds/tables';

export const CARDS_FOR_STRANGERS = { requests: 100, seconds: 3600 };

const theirs = alias(cards, 'theirs');

/** Those who are not the golfer's friends, and have never accepted a card in a round with them. */
async function findStrangers(db: Database, userId: string, amongIds: string[]): Promise<string[]> {
  if (amongIds.length === 0) return [];
  const sharedRounds = db
    .select({ id: cards.roundId })
    .from(cards)
    .innerJoin(theirs, eq(theirs.roundId, cards.roundId))
    .where(and(eq(cards.userId, userId), eq(theirs.userId, users.id), eq(theirs.accepted, true)));
  const found = await db
    .select({ id: users.id })
    .from(users)
    .where(and(inArray(users.id, amongIds), not(areFriends(userId, users.id)), not(exists(sharedRounds))));
  return found.map(({ id }) => id);
}

/**
 * A card kept for a golfer lands on their Home, so strangers can be sent only so many. Past that they are entered as
 * guests, since refusing the round would hold up the caller's own scores.
 */
export async function limitInvites(
  { db, limiter }: Context,
  players: NewPlayer[],
  { user }: Caller,
): Promise<NewPlayer[]> {
  const otherIds = players.flatMap(({ userId }) => (userId && userId !== user.id ? userId : []));
  const spared = new Set<unknown>();
  for (const id of await findStrangers(db, user.id, otherIds)) {
    if (!(await limiter.allows('cards for strangers', user.id, CARDS_FOR_STRANGERS))) spared.add(id);
  }
  return players.map((player) =>
    spared.has(player.userId) ? { ...player, userId: null, name: player.name ?? 'Guest' } : player,
  );
}
