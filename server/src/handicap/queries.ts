import { and, eq, inArray, sql } from 'drizzle-orm';
import { users } from '../account/tables';
import { isAmongPlaceholder } from '../database/conditions';
import type { Database } from '../database/connect';
import { definePreparedQuery } from '../database/prepared';
import { findPlayedRounds } from '../rounds/playedRounds';
import { roundVersion } from '../rounds/queries';
import { cards, rounds } from '../rounds/tables';
import { workedHandicaps } from './tables';
import { workOutHandicap, type WorkedHandicap } from './workOut';

const EMPTY_HANDICAP = workOutHandicap([]);

interface CacheEntry {
  userId: string;
  /** The sum of `roundVersion` over the user's finished rounds; null when there are none. */
  currentVersion: string | null;
  cachedVersion: string | null;
  value: unknown;
}

function defineCacheQuery(
  part: keyof WorkedHandicap,
): (db: Database, userIds: readonly string[]) => Promise<CacheEntry[]> {
  const getQuery = definePreparedQuery((db) => {
    const currentVersion = db
      .select({ total: sql`sum(${roundVersion})` })
      .from(cards)
      .innerJoin(rounds, eq(rounds.id, cards.roundId))
      .where(and(eq(cards.userId, users.id), inArray(cards.status, ['completed', 'posted'])));
    return (
      db
        .select({
          userId: users.id,
          currentVersion: sql<string | null>`${currentVersion}`,
          cachedVersion: workedHandicaps.version,
          value: workedHandicaps[part],
        })
        .from(users)
        .leftJoin(workedHandicaps, eq(workedHandicaps.userId, users.id))
        .where(isAmongPlaceholder(users.id, 'userIds'))
        // Stale entries are rewritten in this order, so that two transactions cannot deadlock on the same users.
        .orderBy(users.id)
        .prepare(`cached_handicap_${part}`)
    );
  });
  return (db, userIds) => getQuery(db).execute({ userIds });
}

const CACHE_QUERIES = {
  estimate: defineCacheQuery('estimate'),
  summary: defineCacheQuery('summary'),
  figures: defineCacheQuery('figures'),
};

/** Stores the version of the rounds that were read, so a concurrent change leaves the cache entry stale. */
async function recomputeHandicap(db: Database, userId: string): Promise<WorkedHandicap> {
  const finished = (await findPlayedRounds(db, userId)).filter(({ status }) => status !== 'in_progress');
  const version = String(finished.reduce((total, round) => total + BigInt(round.version), 0n));
  const handicap = workOutHandicap(finished);
  await db
    .insert(workedHandicaps)
    .values({ userId, version, ...handicap })
    .onConflictDoUpdate({
      target: workedHandicaps.userId,
      set: {
        version: sql`excluded.version`,
        estimate: sql`excluded.estimate`,
        summary: sql`excluded.summary`,
        figures: sql`excluded.figures`,
      },
    });
  return handicap;
}

/** One part of each golfer's handicap, by golfer id. Only those whose finished rounds have changed are replayed. */
export async function findHandicaps<Part extends keyof WorkedHandicap>(
  db: Database,
  userIds: readonly string[],
  part: Part,
): Promise<Map<string, WorkedHandicap[Part]>> {
  const valuesByUserId = new Map<string, WorkedHandicap[Part]>();
  for (const { userId, currentVersion, cachedVersion, value } of await CACHE_QUERIES[part](db, userIds)) {
    if (currentVersion === null) valuesByUserId.set(userId, EMPTY_HANDICAP[part]);
    else if (currentVersion === cachedVersion) valuesByUserId.set(userId, value as WorkedHandicap[Part]);
    else valuesByUserId.set(userId, (await recomputeHandicap(db, userId))[part]);
  }
  return valuesByUserId;
}

export async function findHandicap<Part extends keyof WorkedHandicap>(
  db: Database,
  userId: string,
  part: Part,
): Promise<WorkedHandicap[Part]> {
  return (await findHandicaps(db, [userId], part)).get(userId) as WorkedHandicap[Part];
}

export function findEstimate(db: Database, userId: string): Promise<number | null> {
  return findHandicap(db, userId, 'estimate');
}
