import type { HoleScore, Player, RoundRecord } from '@parlark/rules/round/types';
import { and, desc, eq, getTableColumns, ne, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { isAmongPlaceholder } from '../database/conditions';
import type { Database } from '../database/connect';
import { definePreparedQuery } from '../database/prepared';
import { cards, holeScores, rounds } from './tables';

const { games, ...roundColumns } = getTableColumns(rounds);
const { roundId, position, shots, ...playerColumns } = getTableColumns(cards);

/** Changes with the round. `xmin`, the writing transaction, tells a revision that was rolled back from its successor. */
export const roundVersion = sql<string>`uuid_hash_extended(${rounds.id}, ${rounds}.xmin::text::bigint << 31 | ${rounds.revision})`;

/** The heavy parts of a round. One that is left out comes back empty. */
interface Parts {
  withStamps?: boolean;
  withShots?: boolean;
  withGames?: boolean;
}

/** A card's scores as a list for each field, which costs PostgreSQL a fraction of an object for each hole. */
type ScoreLists = { [Field in Exclude<keyof HoleScore, 'playerId'>]: HoleScore[Field][] | null };

const scoreLists = sql<ScoreLists>`(select to_json(lists) from (
  select json_agg(hole) as hole, json_agg(strokes) as strokes, json_agg(picked_up) as "pickedUp",
    json_agg(putts) as putts, json_agg(fairway) as fairway, json_agg(penalties) as penalties, json_agg(sand) as sand,
    json_agg(stamps) filter (where ${sql.placeholder('withStamps')}) as stamps
  from ${holeScores} where round_id = ${cards.roundId} and player_id = ${cards.id}) lists)`;

function scoresFrom(lists: ScoreLists, playerId: string): HoleScore[] {
  const scores = (lists.hole ?? []).map((hole, at) => ({
    playerId,
    hole,
    strokes: lists.strokes?.[at] ?? null,
    pickedUp: lists.pickedUp?.[at] ?? false,
    putts: lists.putts?.[at] ?? null,
    fairway: lists.fairway?.[at] ?? null,
    penalties: lists.penalties?.[at] ?? null,
    sand: lists.sand?.[at] ?? null,
    stamps: lists.stamps?.[at] ?? {},
  }));
  return scores.sort((a, b) => a.hole - b.hole);
}

type StoredCard = Omit<RoundRecord, 'players'> & { player: Player; version: string };

type CardQuery<Filter> = (db: Database, filter: Filter, parts?: Parts) => Promise<StoredCard[]>;

/** One statement, so that a round's revision always matches its scores. `Filter` fills the placeholders of `condition`. */
function defineCardQuery<Filter extends object>(statementName: string, condition: SQL | undefined): CardQuery<Filter> {
  const getQuery = definePreparedQuery((db) =>
    db
      .select({
        round: roundColumns,
        version: roundVersion,
        games: sql<RoundRecord['games']>`case when ${sql.placeholder('withGames')} then ${games} else '[]' end`,
        position,
        player: {
          ...playerColumns,
          shots: sql<Player['shots']>`case when ${sql.placeholder('withShots')} then ${shots} else '[]' end`,
        },
        lists: scoreLists,
      })
      .from(cards)
      .innerJoin(rounds, eq(rounds.id, roundId))
      .where(condition)
      .prepare(statementName),
  );

  return async (db, filter, { withStamps = true, withShots = true, withGames = true } = {}) => {
    const rows = await getQuery(db).execute({ ...filter, withStamps, withShots, withGames });
    // Sorted here, so that PostgreSQL can send each row as soon as it has it.
    return rows
      .sort((a, b) => a.position - b.position)
      .map(({ round, version, games, player, lists }) => ({
        round,
        version,
        games,
        player,
        scores: scoresFrom(lists, player.id),
      }));
  };
}

const isInRounds = isAmongPlaceholder(roundId, 'roundIds');

const selectCards = defineCardQuery<{ roundIds: readonly string[] }>('cards_by_round', isInRounds);

export const selectOwnCards = defineCardQuery<{ roundIds: readonly string[]; userId: string }>(
  'cards_by_round_and_user',
  and(heldBy(sql.placeholder('userId')), isInRounds),
);

/** Whole records, with every player's private parts: pass them through `seenBy` before they leave the server. */
export async function findRecords(db: Database, ids: readonly string[], parts?: Parts): Promise<RoundRecord[]> {
  const records = new Map<string, RoundRecord>();
  for (const card of await selectCards(db, { roundIds: ids }, parts)) {
    const record = records.get(card.round.id) ?? { round: card.round, games: card.games, players: [], scores: [] };
    record.players.push(card.player);
    record.scores.push(...card.scores);
    records.set(card.round.id, record);
  }
  return [...records.values()];
}

const ROUNDS_A_PAGE = 50;

/** A whole career is worked through in pages, so that other golfers' requests get a turn in between. */
export function* inPages(roundIds: readonly string[]): Generator<string[]> {
  for (let from = 0; from < roundIds.length; from += ROUNDS_A_PAGE) yield roundIds.slice(from, from + ROUNDS_A_PAGE);
}

/** The cards by which a golfer is a member of a round. */
export function heldBy(userId: string | Placeholder): SQL | undefined {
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
