// A golfer's own cards, which the handicap, stats and trophies are worked out from. Each call asks PostgreSQL for the
// version of every round and loads only those that this process does not hold, so what it keeps is never out of date.
import { oldestFirst, playedRoundOf, type PlayedRound } from '@parlark/rules/round/played';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { isAmong } from '../database/conditions';
import type { Database } from '../database/connect';
import { heldBy, roundVersion, selectCards } from './queries';
import { cards, rounds } from './tables';

const MOST_ROUNDS_KEPT = 12_000;
/** This many shots take as much memory as a round without any. */
const SHOTS_TO_A_ROUND = 12;

type VersionedRound = PlayedRound & { version: string };

const kept = new LRUCache<string, VersionedRound>({
  maxSize: MOST_ROUNDS_KEPT,
  sizeCalculation: ({ shots }) => 1 + Math.ceil(shots.length / SHOTS_TO_A_ROUND),
});

export interface Wanted {
  where?: SQL;
  /** Only this many, counted back from the newest. */
  latest?: number;
  /** Shots outweigh all the rest of a card, so they come only when asked for. */
  withShots?: boolean;
}

/** As one value, since a row for each round of a career would cost several times as much. */
async function findVersions(
  db: Database,
  userId: string,
  { where, latest }: Wanted,
): Promise<[id: string, version: string][]> {
  const all = db
    .select({ pair: sql`array[${rounds.id}::text, ${roundVersion}::text]` })
    .from(cards)
    .innerJoin(rounds, eq(rounds.id, cards.roundId))
    .where(and(heldBy(userId), where));
  const pairs = latest ? all.orderBy(desc(rounds.date), desc(rounds.startedAt), desc(rounds.id)).limit(latest) : all;
  const { rows } = await db.execute<{ pairs: [string, string][] }>(sql`select to_json(array${pairs}) as pairs`);
  return rows[0]?.pairs ?? [];
}

/** A golfer's card in each of their rounds, finished or not, oldest first. */
export async function findPlayedRounds(db: Database, userId: string, wanted: Wanted = {}): Promise<VersionedRound[]> {
  const { withShots = false } = wanted;
  const keyOf = (version: string): string => `${version} ${withShots} ${userId}`;
  const played: VersionedRound[] = [];
  const missingIds: string[] = [];
  for (const [id, version] of await findVersions(db, userId, wanted)) {
    const round = kept.get(keyOf(version));
    // A version is a hash of an id that a device chose, so it is not trusted to tell rounds apart.
    if (round?.id === id) played.push(round);
    else missingIds.push(id);
  }
  if (missingIds.length > 0) {
    const missing = and(heldBy(userId), isAmong(cards.roundId, missingIds));
    for (const card of await selectCards(db, missing, { withStamps: false, withShots, withGames: false })) {
      const round = Object.assign(playedRoundOf(card, card.player), { version: card.version });
      kept.set(keyOf(card.version), round);
      played.push(round);
    }
  }
  return played.sort(oldestFirst);
}
