import type { RoundRecord } from '@parlark/rules/round/types';
import { sql } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { cards, holeScores, rounds } from './tables';

const ROUNDS_A_STATEMENT = 200;

async function insertBatch(tx: Database, records: RoundRecord[]): Promise<void> {
  const inserted = await tx
    .insert(rounds)
    .values(records.map(({ round, games }) => ({ ...round, games, revision: 1 })))
    .onConflictDoNothing()
    .returning({ id: rounds.id });
  const fresh = records.filter(({ round }) => inserted.some(({ id }) => id === round.id));
  if (fresh.length === 0) return;
  await tx
    .insert(cards)
    .values(
      fresh.flatMap(({ round, players }) =>
        players.map((card, position) => ({ ...card, roundId: round.id, position })),
      ),
    );
  // A career has tens of thousands of holes, which go as one JSON value and not as eleven parameters each.
  const scores = fresh.flatMap(({ round, scores: own }) => own.map((score) => ({ ...score, roundId: round.id })));
  await tx.execute(sql`
    insert into ${holeScores} (round_id, player_id, hole, strokes, picked_up, putts, fairway, penalties, sand, stamps)
    select * from json_to_recordset(${JSON.stringify(scores)}) as score(
      "roundId" uuid, "playerId" uuid, hole int, strokes int, "pickedUp" bool,
      putts int, fairway text, penalties int, sand int, stamps jsonb)`);
}

/** Stores past rounds in bulk, skipping those that are there already. Nobody is told of them. */
export async function insertManyRounds(tx: Database, records: RoundRecord[]): Promise<void> {
  for (let from = 0; from < records.length; from += ROUNDS_A_STATEMENT) {
    await insertBatch(tx, records.slice(from, from + ROUNDS_A_STATEMENT));
  }
}
