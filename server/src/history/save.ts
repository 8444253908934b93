import { requireOwnCard } from '@parlark/rules/round/access';
import { withPlayer } from '@parlark/rules/round/lifecycle';
import type { RoundRecord } from '@parlark/rules/round/types';
import { sql } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { changeRound } from '../rounds/save';
import { cards, holeScores, rounds } from '../rounds/tables';
import type { ImportPlan } from './plan';

const ROUNDS_A_STATEMENT = 200;

async function insertMany(tx: Database, records: RoundRecord[]): Promise<void> {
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
      fresh.flatMap(({ round, players }) => players.map((card) => ({ ...card, roundId: round.id, position: 0 }))),
    );
  // A career has tens of thousands of holes, which go as one JSON value and not as eleven parameters each.
  const scores = fresh.flatMap(({ round, scores: own }) => own.map((score) => ({ ...score, roundId: round.id })));
  await tx.execute(sql`
    insert into ${holeScores} (round_id, player_id, hole, strokes, picked_up, putts, fairway, penalties, sand, stamps)
    select * from json_to_recordset(${JSON.stringify(scores)}) as score(
      "roundId" uuid, "playerId" uuid, hole int, strokes int, "pickedUp" bool,
      putts int, fairway text, penalties int, sand int, stamps jsonb)`);
}

/** All of an import is saved, or none of it. */
export function saveImport(db: Database, { added, rerated }: ImportPlan, userId: string): Promise<void> {
  return db.transaction(async (tx) => {
    for (let from = 0; from < added.length; from += ROUNDS_A_STATEMENT) {
      await insertMany(tx, added.slice(from, from + ROUNDS_A_STATEMENT));
    }
    for (const { round, players } of rerated) {
      const { tee, teeId } = requireOwnCard(players, userId);
      const { courseId, courseName, groundHoles } = round;
      await changeRound(tx, round.id, (held) => {
        const placed = { ...held, round: { ...held.round, courseId, courseName, groundHoles } };
        return withPlayer(placed, { ...requireOwnCard(held.players, userId), tee, teeId });
      });
    }
  });
}
