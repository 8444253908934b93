import { and, inArray, not } from 'drizzle-orm';
import { users } from '../account/tables';
import type { Database } from '../database/connect';
import { findHandicaps } from '../handicap/queries';
import { areFriends, eitherBlocked } from './relations';

interface Invitable {
  id: string;
  name: string;
  handicapIndex: number | null;
}

/** Those of `userIds` for whom the inviter may keep a card: anyone but across a block. Only a friend's handicap is told. */
export async function findInvitableGolfers(db: Database, inviterId: string, userIds: string[]): Promise<Invitable[]> {
  if (userIds.length === 0) return [];
  const found = await db
    .select({ id: users.id, name: users.displayName, isFriend: areFriends(inviterId, users.id) })
    .from(users)
    .where(and(inArray(users.id, userIds), not(eitherBlocked(inviterId, users.id))));
  const friendIds = found.flatMap(({ id, isFriend }) => (isFriend ? id : []));
  const estimates = await findHandicaps(db, friendIds, 'estimate');
  return found.map(({ id, name }) => ({ id, name, handicapIndex: estimates.get(id) ?? null }));
}
