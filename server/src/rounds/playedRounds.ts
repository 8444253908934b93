// A golfer's own cards, which the handicap, stats and trophies all read whole. Each call asks PostgreSQL for the version
// of every round and loads only those that this process does not hold, so what it keeps is never out of date.
import { oldestFirst, playedRoundOf, type PlayedRound } from '@parlark/rules/round/played';
import { and, eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Database } from '../database/connect';
import { heldBy, selectRecords } from './queries';
import { cards, rounds } from './tables';

const MOST_ROUNDS_KEPT = 8000;

interface Kept {
  versions: string;
  played: readonly PlayedRound[];
}

const NOTHING_KEPT: Kept = { versions: '', played: [] };

const byGolfer = new LRUCache<string, Kept>({
  maxSize: MOST_ROUNDS_KEPT,
  sizeCalculation: ({ played }) => played.length + 1,
});

/** `xmin`, the writing transaction, tells a revision that was rolled back from the one that took its number. */
async function findVersions(db: Database, userId: string): Promise<string> {
  const version = sql`concat_ws('/', ${rounds.id}, ${rounds.revision}, ${rounds}.xmin)`;
  const [row] = await db
    .select({ versions: sql<string | null>`string_agg(${version}, ' ' order by ${rounds.id})` })
    .from(cards)
    .innerJoin(rounds, eq(rounds.id, cards.roundId))
    .where(heldBy(userId));
  return row?.versions ?? '';
}

/** A golfer's card in each of their rounds, finished or not, oldest first. It is the same array until one changes. */
export async function findPlayedRounds(db: Database, userId: string): Promise<readonly PlayedRound[]> {
  const versions = await findVersions(db, userId);
  const kept = byGolfer.get(userId) ?? NOTHING_KEPT;
  if (versions === kept.versions) return kept.played;

  const known = new Set(kept.versions.split(' '));
  const [current, stale] = [new Set<string>(), new Set<string>()];
  for (const [version, roundId = ''] of versions.matchAll(/([^ /]+)\S+/g)) {
    (known.has(version) ? current : stale).add(roundId);
  }
  const staleCards = and(heldBy(userId), sql`${cards.roundId} = any(${sql.param([...stale])})`);
  // Stamps are most of a score's bytes, and a played round has no use for them.
  const records = await selectRecords(db, staleCards, { withStamps: false });
  const played = [
    ...kept.played.filter(({ id }) => current.has(id)),
    ...records.flatMap((record) => record.players.map((player) => playedRoundOf(record, player))),
  ].sort(oldestFirst);
  byGolfer.set(userId, { versions, played });
  return played;
}
