// A golfer's own cards, which the handicap, stats and trophies are worked out from. Each call asks PostgreSQL for the
// version of every round and loads only those that this process does not hold, so what it keeps is never out of date.
import { oldestFirst, playedRoundOf, type PlayedRound } from '@parlark/rules/round/played';
import { and, between, desc, eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Database } from '../database/connect';
import { definePreparedQuery } from '../database/prepared';
import { heldBy, roundVersion, selectOwnCards } from './queries';
import { cards, rounds } from './tables';

const MAX_CACHED_ROUND_COUNT = 12_000;
/** This many shots take as much memory as a round without any. */
const SHOTS_PER_CACHE_UNIT = 12;

type VersionedRound = PlayedRound & { version: string };

const roundCache = new LRUCache<string, VersionedRound>({
  maxSize: MAX_CACHED_ROUND_COUNT,
  sizeCalculation: ({ shots }) => 1 + Math.ceil(shots.length / SHOTS_PER_CACHE_UNIT),
});

export interface PlayedRoundOptions {
  /** Inclusive. */
  yearRange?: [first: number, last: number];
  /** Selects only the newest `limit` rounds. */
  limit?: number;
  /** Shots are larger than the rest of a card, so they are loaded only on request. */
  withShots?: boolean;
}

/** Aggregates into one row, because parsing a row per round costs several times as much. */
const getVersionsQuery = definePreparedQuery((db) => {
  const versions = db
    .select({ id: rounds.id, version: roundVersion.as('version') })
    .from(cards)
    .innerJoin(rounds, eq(rounds.id, cards.roundId))
    .where(
      and(
        heldBy(sql.placeholder('userId')),
        between(sql`date_part('year', ${rounds.date})`, sql.placeholder('firstYear'), sql.placeholder('lastYear')),
      ),
    )
    .orderBy(desc(rounds.date), desc(rounds.startedAt), desc(rounds.id))
    .limit(sql.placeholder('limit'))
    .as('versions');
  return db
    .select({
      ids: sql<string | null>`string_agg(${versions.id}::text, ',')`,
      versions: sql<string | null>`string_agg(${versions.version}::text, ',')`,
    })
    .from(versions)
    .prepare('round_versions');
});

/** A golfer's card in each of their rounds, finished or not, oldest first. */
export async function findPlayedRounds(
  db: Database,
  userId: string,
  { yearRange: [firstYear, lastYear] = [0, 9999], limit, withShots = false }: PlayedRoundOptions = {},
): Promise<VersionedRound[]> {
  const getCacheKey = (version: string): string => `${version} ${withShots} ${userId}`;
  const [row] = await getVersionsQuery(db).execute({ userId, firstYear, lastYear, limit: limit ?? null });
  const ids = row?.ids?.split(',') ?? [];
  const versions = row?.versions?.split(',') ?? [];
  const played: VersionedRound[] = [];
  const uncachedIds: string[] = [];
  for (const [index, id] of ids.entries()) {
    const round = roundCache.get(getCacheKey(versions[index] ?? ''));
    // A version is a hash of an id that a device chose, so it is not trusted to tell rounds apart.
    if (round?.id === id) played.push(round);
    else uncachedIds.push(id);
  }
  if (uncachedIds.length > 0) {
    const parts = { withStamps: false, withShots, withGames: false };
    for (const card of await selectOwnCards(db, { roundIds: uncachedIds, userId }, parts)) {
      const round = Object.assign(playedRoundOf(card, card.player), { version: card.version });
      roundCache.set(getCacheKey(card.version), round);
      played.push(round);
    }
  }
  return played.sort(oldestFirst);
}
