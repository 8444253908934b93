import type { RoundRecord } from '@parlark/rules/round/types';
import { and, desc, eq, getTableColumns, inArray, ne, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { cards, holeScores, rounds } from './tables';

const { games, ...roundColumns } = getTableColumns(rounds);
const { roundId, position, ...playerColumns } = getTableColumns(cards);

/** A row of `hole_scores`, aliased `s`, as the rules' `HoleScore`. */
export const SCORE_JSON = `json_build_object(
  'playerId', s.player_id, 'hole', s.hole, 'strokes', s.strokes, 'pickedUp', s.picked_up, 'putts', s.putts,
  'fairway', s.fairway, 'penalties', s.penalties, 'sand', s.sand, 'stamps', s.stamps)`;

function scoresOfCard(withStamps: boolean): SQL<RoundRecord['scores']> {
  const json = withStamps ? SCORE_JSON : SCORE_JSON.replace('s.stamps', `'{}'::json`);
  return sql`(
    select coalesce(json_agg(${sql.raw(json)} order by s.hole), '[]')
    from ${holeScores} s where s.round_id = ${cards.roundId} and s.player_id = ${cards.id})`;
}

/** One statement, so that a record's revision always matches its scores. */
export async function selectRecords(
  db: Database,
  whichCards: SQL | undefined,
  { withStamps = true } = {},
): Promise<RoundRecord[]> {
  const rows = await db
    .select({ round: roundColumns, games, player: playerColumns, scores: scoresOfCard(withStamps) })
    .from(cards)
    .innerJoin(rounds, eq(rounds.id, roundId))
    .where(whichCards)
    .orderBy(position);

  const records = new Map<string, RoundRecord>();
  for (const row of rows) {
    const record = records.get(row.round.id) ?? { round: row.round, games: row.games, players: [], scores: [] };
    record.players.push(row.player);
    record.scores.push(...row.scores);
    records.set(row.round.id, record);
  }
  return [...records.values()];
}

/** Whole records, with every player's private parts: pass them through `seenBy` before they leave the server. */
export function findRecords(db: Database, ids: string[]): Promise<RoundRecord[]> {
  return selectRecords(db, inArray(roundId, ids));
}

/** The cards by which a golfer is a member of a round. */
export function heldBy(userId: string): SQL | undefined {
  return and(eq(cards.userId, userId), ne(cards.status, 'deleted'));
}

export function listRevisions(db: Database, userId: string): Promise<{ id: string; revision: number }[]> {
  return db
    .select({ id: rounds.id, revision: rounds.revision })
    .from(cards)
    .innerJoin(rounds, eq(rounds.id, roundId))
    .where(heldBy(userId))
    .orderBy(desc(rounds.date), desc(rounds.startedAt));
}
