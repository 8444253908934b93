// How golfers stand to each other, as conditions for any query.
import { Refusal } from '@parlark/rules/refusal';
import { and, inArray, sql, type Column, type SQL } from 'drizzle-orm';
import { users } from '../account/tables';
import type { Database } from '../database/connect';
import { friendships } from './tables';

type Who = string | Column;

export function golferNotFound(): Refusal {
  return new Refusal('not_found', 'This golfer cannot be found.');
}

function stands(a: Who, status: (typeof friendships.$inferSelect)['status'], b: Who): SQL<boolean> {
  return sql`exists (select from ${friendships} f where f.a = ${a} and f.b = ${b} and f.status = ${status})`;
}

export const hasAsked = (a: Who, b: Who): SQL<boolean> => stands(a, 'pending', b);

export const hasBlocked = (a: Who, b: Who): SQL<boolean> => stands(a, 'blocked', b);

export const eitherBlocked = (a: Who, b: Who): SQL<boolean> => sql`(${hasBlocked(a, b)} or ${hasBlocked(b, a)})`;

export const areFriends = (a: Who, b: Who): SQL<boolean> =>
  sql`(${stands(a, 'accepted', b)} or ${stands(b, 'accepted', a)})`;

export async function isBlockedAmong(db: Database, userId: string, otherIds: string[]): Promise<boolean> {
  return (await db.$count(users, and(inArray(users.id, otherIds), eitherBlocked(userId, users.id)))) > 0;
}

export async function areAllFriends(db: Database, userId: string, otherIds: string[]): Promise<boolean> {
  const friends = await db.$count(users, and(inArray(users.id, otherIds), areFriends(userId, users.id)));
  return friends === new Set(otherIds).size;
}

/** Until the transaction ends nothing else changes between the two, so a request cannot cross with a block. */
export async function lockPair(tx: Database, a: string, b: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${[a, b].sort().join()}, 0))`);
}
