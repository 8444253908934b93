import { expect, test } from 'vitest';
import { ACTOR, aRound } from '../../../test/support/golf';
import { finishOwnCard } from './lifecycle';

const PARTNER = { userId: 'partner' };

function finishOwnerCard(players) {
  const record = aRound(players);
  return finishOwnCard({ ...record, players: record.players.map((card) => ({ ...card, accepted: true })) }, ACTOR);
}

test('when the only scorer finishes early, a partner takes over the guests’ cards', () => {
  expect(finishOwnerCard({ A: {}, B: PARTNER, C: {} }).players[1].isScorer).toBe(true);
});

test('with no guests, nobody becomes a scorer when the scorer finishes early', () => {
  expect(finishOwnerCard({ A: {}, B: PARTNER }).players[1].isScorer).toBe(false);
});
