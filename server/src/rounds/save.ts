import { isDeepStrictEqual } from 'node:util';
import { roundNotFound } from '@parlark/rules/round/access';
import { membersOf } from '@parlark/rules/round/lifecycle';
import type { RoundRecord } from '@parlark/rules/round/types';
import { and, eq, notInArray } from 'drizzle-orm';
import { isAmong } from '../database/conditions';
import type { Database } from '../database/connect';
import { publish } from '../events/bus';
import { trackRelease } from '../groups/releasedCards';
import { findRecords } from './queries';
import { cards, deletedRounds, holeScores, rounds } from './tables';

export async function wasDeleted(db: Database, roundId: string): Promise<boolean> {
  return (await db.$count(deletedRounds, eq(deletedRounds.id, roundId))) > 0;
}

/** Stores a new round, scores and all. Returns false, and changes nothing, when its id is taken or was deleted. */
export function insertRound(db: Database, record: RoundRecord): Promise<boolean> {
  const { round, players, scores, games } = record;
  return db.transaction(async (tx) => {
    const inserted = await tx
      .insert(rounds)
      .values({ ...round, games, revision: 1 })
      .onConflictDoNothing();
    if (inserted.rowCount === 0) return false;
    // Checked after the insert, which waits for a deletion that is under way.
    if (await wasDeleted(tx, round.id)) {
      await tx.delete(rounds).where(eq(rounds.id, round.id));
      return false;
    }
    await tx.insert(cards).values(players.map((player, position) => ({ ...player, roundId: round.id, position })));
    if (scores.length > 0) await tx.insert(holeScores).values(scores.map((score) => ({ ...score, roundId: round.id })));
    await publish(tx, { type: 'round', roundId: round.id, userIds: membersOf(record) });
    return true;
  });
}

async function saveCards(tx: Database, before: RoundRecord, { round, players }: RoundRecord): Promise<void> {
  const kept = players.map(({ id }) => id);
  if (before.players.some(({ id }) => !kept.includes(id))) {
    await tx.delete(cards).where(and(eq(cards.roundId, round.id), notInArray(cards.id, kept)));
  }
  for (const [position, player] of players.entries()) {
    if (player === before.players[position]) continue;
    const row = { ...player, roundId: round.id, position };
    await tx
      .insert(cards)
      .values(row)
      .onConflictDoUpdate({ target: [cards.roundId, cards.id], set: row });
    const was = before.players.find(({ id }) => id === player.id);
    if (was) await trackRelease(tx, round.id, was, player);
  }
}

/** Until the transaction ends. Locks are taken in one order, so that two callers cannot deadlock. */
export async function lockRounds(tx: Database, ids: readonly string[]): Promise<void> {
  await tx
    .select({ id: rounds.id })
    .from(rounds)
    .where(isAmong(rounds.id, ids))
    .orderBy(rounds.id)
    .for('no key update');
}

/** `before` must have been read under the round's lock. */
export async function saveChange(tx: Database, before: RoundRecord, changed: RoundRecord): Promise<RoundRecord> {
  const roundId = before.round.id;
  if (isDeepStrictEqual(changed, before)) return before;

  const after = { ...changed, round: { ...changed.round, revision: before.round.revision + 1 } };
  if (membersOf(after).length === 0) {
    await tx.delete(rounds).where(eq(rounds.id, roundId));
    await tx.insert(deletedRounds).values({ id: roundId });
  } else {
    await tx
      .update(rounds)
      .set({ ...after.round, games: after.games })
      .where(eq(rounds.id, roundId));
    await saveCards(tx, before, after);
  }
  const leftIds = membersOf(before).filter((userId) => !membersOf(after).includes(userId));
  await publish(tx, { type: 'round', roundId, userIds: [...membersOf(after), ...leftIds], leftIds });
  return after;
}

export type RoundChange = (record: RoundRecord, tx: Database) => RoundRecord | Promise<RoundRecord>;

/**
 * Applies one of the rules' changes under the round's lock, saves the round, its games and its cards, and tells its
 * members. The change itself checks who may make it. Scores have their own path, in `writeScores`.
 */
export function changeRound(db: Database, roundId: string, change: RoundChange): Promise<RoundRecord> {
  return db.transaction(async (tx) => {
    await lockRounds(tx, [roundId]);
    const [before] = await findRecords(tx, [roundId]);
    if (!before) throw roundNotFound();
    return saveChange(tx, before, await change(before, tx));
  });
}
