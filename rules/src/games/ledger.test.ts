import { expect, test } from 'vitest';
import { seasonTotals, tabsOf } from './ledger';

const ENTRIES = [
  ['2026-06-03', 'Bo', null, 'USD', 500, 0],
  ['2026-06-02', 'Bo', 'user-bo', 'USD', -100, -100],
  ['2026-06-01', 'Bo', null, 'EUR', -300, 0],
  ['2025-09-01', 'BO', null, 'USD', 200, 50],
].map(([date, name, userId, currency, cents, paidCents]) => ({
  roundId: date,
  date,
  name,
  userId,
  currency,
  cents,
  paidCents,
}));

test('a balance is kept for each golfer, each guest by name, and each currency, across seasons', () => {
  expect(tabsOf(ENTRIES).map(({ userId, currency, balance }) => [userId, currency, balance])).toEqual([
    [null, 'USD', 650],
    [null, 'EUR', -300],
    ['user-bo', 'USD', 0],
  ]);
});

test('a season adds up its own year’s results, paid or not', () => {
  expect(seasonTotals(ENTRIES, '2026')).toEqual([
    { currency: 'USD', cents: 400, rounds: 2 },
    { currency: 'EUR', cents: -300, rounds: 1 },
  ]);
});
