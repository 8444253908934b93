import { balancesOf, isSettled } from '@parlark/rules/games/balances';
import type { LedgerEntry, PaidMark } from '@parlark/rules/games/ledger';
import { paymentsFor } from '@parlark/rules/games/money';
import { currencyOf } from '@parlark/rules/games/setup';
import { roundNotFound } from '@parlark/rules/round/access';
import { and, desc, eq, inArray, ne, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../database/connect';
import { findRecords, inPages } from '../rounds/queries';
import { cards, rounds } from '../rounds/tables';
import { paidDebts, settlements } from './tables';

const others = alias(cards, 'others');
const inSameRound = and(eq(others.roundId, cards.roundId), ne(others.id, cards.id));

/** Deleting a card does not clear its debts, and a card that was never accepted has none. */
function answeredFor(userId: string): SQL | undefined {
  return and(eq(cards.userId, userId), eq(cards.accepted, true));
}

function settle(db: Database, roundIds: string[]): Promise<void> {
  return db.transaction(async (tx) => {
    // Keeps the rounds from being deleted under the insert, without holding up their scores.
    await tx.select({ id: rounds.id }).from(rounds).where(inArray(rounds.id, roundIds)).for('key share');
    const rows = (await findRecords(tx, roundIds, { withStamps: false, withShots: false })).map((record) => ({
      roundId: record.round.id,
      revision: record.round.revision,
      currency: currencyOf(record.games),
      payments: isSettled(record) ? paymentsFor(balancesOf(record)) : [],
    }));
    if (rows.length === 0) return;
    await tx
      .insert(settlements)
      // In one order, so that two friends who open their ledgers at once cannot deadlock.
      .values(rows.sort((a, b) => a.roundId.localeCompare(b.roundId)))
      .onConflictDoUpdate({
        target: settlements.roundId,
        set: { revision: sql`excluded.revision`, currency: sql`excluded.currency`, payments: sql`excluded.payments` },
      });
  });
}

async function refreshSettlements(db: Database, userId: string): Promise<void> {
  const stale = await db
    .select({ id: rounds.id })
    .from(cards)
    .innerJoin(rounds, eq(rounds.id, cards.roundId))
    .leftJoin(settlements, eq(settlements.roundId, rounds.id))
    .where(
      and(answeredFor(userId), sql`coalesce(${settlements.revision} <> ${rounds.revision}, ${rounds.games} <> '[]')`),
    );
  for (const roundIds of inPages(stale.map(({ id }) => id))) await settle(db, roundIds);
}

export async function findLedger(db: Database, userId: string): Promise<LedgerEntry[]> {
  await refreshSettlements(db, userId);
  const rows = await db
    .select({
      roundId: rounds.id,
      date: rounds.date,
      courseName: rounds.courseName,
      ownId: cards.id,
      playerId: others.id,
      userId: others.userId,
      name: others.name,
      currency: settlements.currency,
      payments: settlements.payments,
      centsToFirst: paidDebts.centsToFirst,
    })
    .from(cards)
    .innerJoin(settlements, eq(settlements.roundId, cards.roundId))
    .innerJoin(rounds, eq(rounds.id, cards.roundId))
    .innerJoin(others, inSameRound)
    .leftJoin(
      paidDebts,
      and(
        eq(paidDebts.roundId, cards.roundId),
        eq(paidDebts.firstId, sql`least(${cards.id}, ${others.id})`),
        eq(paidDebts.secondId, sql`greatest(${cards.id}, ${others.id})`),
      ),
    )
    .where(answeredFor(userId))
    .orderBy(desc(rounds.date), desc(rounds.startedAt), others.position);

  return rows.flatMap(({ ownId, payments, centsToFirst, ...entry }) => {
    const owed = (debtor: string, creditor: string): number =>
      payments.find(({ from, to }) => from === debtor && to === creditor)?.cents ?? 0;
    const cents = owed(entry.playerId, ownId) - owed(ownId, entry.playerId);
    const paidCents = (centsToFirst ?? 0) * (ownId < entry.playerId ? 1 : -1);
    return cents === 0 && paidCents === 0 ? [] : { ...entry, cents, paidCents };
  });
}

/** Either of the two may mark a debt, and both see it. A mark whose round has gone since is passed over, with its debt. */
export async function markPaid(db: Database, userId: string, marks: readonly PaidMark[]): Promise<void> {
  const paid = new Map(marks.map(({ roundId, playerId, paidCents }) => [roundId + playerId, paidCents]));
  const roundIds = marks.map(({ roundId }) => roundId);
  const pairs = await db
    .select({ roundId: cards.roundId, ownId: cards.id, otherId: others.id })
    .from(cards)
    .innerJoin(others, inSameRound)
    .where(and(answeredFor(userId), inArray(cards.roundId, roundIds)))
    .orderBy(cards.roundId);

  const rows = pairs.flatMap(({ roundId, ownId, otherId }) => {
    const cents = paid.get(roundId + otherId);
    if (cents === undefined) return [];
    const pair =
      ownId < otherId
        ? { firstId: ownId, secondId: otherId, centsToFirst: cents }
        : { firstId: otherId, secondId: ownId, centsToFirst: -cents };
    return { ...pair, roundId, markedBy: userId };
  });
  if (rows.length === 0) throw roundNotFound();
  await db
    .insert(paidDebts)
    .values(rows)
    .onConflictDoUpdate({
      target: [paidDebts.roundId, paidDebts.firstId, paidDebts.secondId],
      set: { centsToFirst: sql`excluded.cents_to_first`, markedBy: userId },
    });
}
