import type { Golfer } from '@parlark/contract/friends';
import { and, eq, inArray, ne, not, sql, type SQL } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import { users } from '../account/tables';
import { courses } from '../courses/tables';
import type { Database } from '../database/connect';
import { plainName } from './plainName';
import { areFriends, golferNotFound, hasAsked, hasBlocked } from './relations';
import { friendships } from './tables';

const MOST_FOUND = 20;

/** A common name matches thousands, and ranking them all would be slow. */
const MOST_RANKED = 500;

/** Golfers as the viewer may know them. Those who have blocked the viewer do not exist for them. */
function selectGolfers(db: Database, viewerId: string, which: SQL, order: SQL[] = []): Promise<Golfer[]> {
  const relation = sql<Golfer['relation']>`case
    when ${areFriends(viewerId, users.id)} then 'friend'
    when ${hasAsked(users.id, viewerId)} then 'incoming'
    when ${hasAsked(viewerId, users.id)} then 'outgoing'
    when ${hasBlocked(viewerId, users.id)} then 'blocked'
    else 'none' end`;
  return db
    .select({ id: users.id, name: users.displayName, homeCourse: courses.name, relation })
    .from(users)
    .leftJoin(courses, eq(courses.id, users.homeCourseId))
    .where(and(which, ne(users.id, viewerId), not(hasBlocked(users.id, viewerId))))
    .orderBy(...order, sql`lower(${plainName(users.displayName)})`, users.id);
}

export async function requireGolfer(db: Database, viewerId: string, golferId: string): Promise<Golfer> {
  const [golfer] = await selectGolfers(db, viewerId, eq(users.id, golferId));
  if (!golfer) throw golferNotFound();
  return golfer;
}

export function listContacts(db: Database, userId: string): Promise<Golfer[]> {
  const { a, b } = friendships;
  const related = union(
    db.select({ id: b }).from(friendships).where(eq(a, userId)),
    db.select({ id: a }).from(friendships).where(eq(b, userId)),
  );
  return selectGolfers(db, userId, inArray(users.id, related));
}

/** Names that hold every word typed, whatever the case or accents. Addresses are never searched. */
export async function searchGolfers(db: Database, viewerId: string, typed: string): Promise<Golfer[]> {
  const name = plainName(users.displayName);
  const words = typed.normalize().match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [];
  if (words.length === 0) return [];
  // The index can find fewer than three letters only at the start of a word.
  const patterns = words.map((word) => (word.length < 3 ? `(^| )${word}` : word));
  const matching = db
    .select({ id: users.id })
    .from(users)
    .where(and(...patterns.map((pattern) => sql`${name} ~* ${plainName(pattern)}`)))
    .limit(MOST_RANKED);
  const closestFirst = sql`similarity(${name}, ${plainName(typed)}) desc`;
  return (await selectGolfers(db, viewerId, inArray(users.id, matching), [closestFirst])).slice(0, MOST_FOUND);
}
