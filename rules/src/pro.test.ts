import { expect, test } from 'vitest';
import { hasPro, proCoversRound } from './pro';

const june = (day) => `2026-06-${String(day).padStart(2, '0')}T00:00:00.000Z`;

test('Pro needs both the flag and a date to come', () => {
  const on = (day, isPro) => hasPro({ isPro, proExpiresAt: june(10) }, Date.parse(june(day)));
  expect([on(9, true), on(10, true), on(9, false)]).toEqual([true, false, false]);
});

test.each([
  ['begun while subscribed, arriving six days after expiry', june(10), 9, 16, true],
  ['arriving a week after expiry', june(10), 9, 17, false],
  ['begun after expiry', june(10), 11, 12, false],
  ['after a refund', null, 9, 12, false],
  ['with Pro withdrawn before its date', june(20), 9, 12, false],
])('a round %s', (_name, proExpiresAt, started, arrived, isCovered) => {
  expect(proCoversRound({ isPro: false, proExpiresAt }, june(started), Date.parse(june(arrived)))).toBe(isCovered);
});
