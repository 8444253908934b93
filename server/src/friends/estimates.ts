// A list of friends needs one figure from each of many records. One query finds whose finished rounds have changed,
// and only their estimates are worked out again.
import { and, eq, inArray, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Database } from '../database/connect';
import { findEstimate } from '../handicap/queries';
import { cards, rounds } from '../rounds/tables';

const known = new LRUCache<string, { version: string; estimate: number | null }>({ max: 50_000 });

/** By golfer id. A golfer with no finished round is left out. */
export async function findEstimates(db: Database, userIds: string[]): Promise<Map<string, number | null>> {
  const estimates = new Map<string, number | null>();
  if (userIds.length === 0) return estimates;
  const versions = await db
    .select({
      userId: sql<string>`${cards.userId}`,
      version: sql<string>`sum(uuid_hash_extended(${rounds.id}, ${rounds.revision}))`,
    })
    .from(cards)
    .innerJoin(rounds, eq(rounds.id, cards.roundId))
    .where(and(inArray(cards.userId, userIds), inArray(cards.status, ['completed', 'posted'])))
    .groupBy(cards.userId);
  for (const { userId, version } of versions) {
    const held = known.get(userId);
    const estimate = held?.version === version ? held.estimate : await findEstimate(db, userId);
    known.set(userId, { version, estimate });
    estimates.set(userId, estimate);
  }
  return estimates;
}
