import { sum } from '../numbers';
import type { Money } from './types';

export interface Payment {
  from: string;
  to: string;
  cents: number;
}

function credit(money: Money, playerIds: readonly string[], cents: number): Money {
  for (const id of playerIds) money[id] = (money[id] ?? 0) + cents;
  return money;
}

export function addUp(parts: readonly Money[], playerIds: readonly string[] = []): Money {
  const total = credit({}, playerIds, 0);
  for (const part of parts) {
    for (const id in part) total[id] = (total[id] ?? 0) + (part[id] ?? 0);
  }
  return total;
}

/** Every loser pays every winner, once for each time they are listed. */
export function allPayAll(losers: readonly string[], winners: readonly string[], cents: number): Money {
  return credit(credit({}, winners, cents * losers.length), losers, -cents * winners.length);
}

/** Between equal sides: each loser pays once, and each winner collects once. */
export function sidePaysSide(losers: readonly string[], winners: readonly string[], cents: number): Money {
  return credit(credit({}, winners, cents), losers, -cents);
}

/** Each puts in the stake, and the pot is split by shares. Odd cents go to the earliest winners; no winner, no pot. */
export function splitPot(playerIds: readonly string[], stake: number, sharesOf: (id: string) => number): Money {
  const winners = playerIds.filter((id) => sharesOf(id) > 0);
  if (winners.length === 0) return {};
  const pot = stake * playerIds.length;
  const shares = sum(winners.map(sharesOf));
  const wholeCentsOf = (id: string): number => Math.floor((pot * sharesOf(id)) / shares);
  const oddCents = pot - sum(winners.map(wholeCentsOf));
  const winnings = winners.map((id, position) => ({ [id]: wholeCentsOf(id) + (position < oddCents ? 1 : 0) }));
  return credit(addUp(winnings, playerIds), playerIds, -stake);
}

/** The biggest debtor pays the biggest creditor until all are level, which takes fewer payments than there are players. */
export function paymentsFor(balances: Money): Payment[] {
  const open = Object.entries(balances).map(([id, cents]) => ({ id, cents }));
  const payments: Payment[] = [];
  while (open.some(({ cents }) => cents < 0) && open.some(({ cents }) => cents > 0)) {
    const debtor = open.reduce((most, next) => (next.cents < most.cents ? next : most));
    const creditor = open.reduce((most, next) => (next.cents > most.cents ? next : most));
    const cents = Math.min(-debtor.cents, creditor.cents);
    payments.push({ from: debtor.id, to: creditor.id, cents });
    debtor.cents += cents;
    creditor.cents -= cents;
  }
  return payments;
}
