import { expect, test } from 'vitest';
import { aGame, aRoundOf } from '../../../test/support/games';
import { ACTOR, aTee } from '../../../test/support/golf';
import { balancesOf } from '../games/balances';
import { changeCard } from './lifecycle';
import { getRatingChanges } from './rateCard';

test('rating a card afterwards does not change a bet', () => {
  const card = {
    scores: Array(18).fill(5),
    handicapIndex: 18,
    courseHandicap: 18,
    tee: aTee({ rating: null, slope: null }),
  };
  const record = aRoundOf(aGame('match'), { A: card, B: card });
  const changes = getRatingChanges(record, record.players[0], aTee({ rating: 73, slope: 135 }));

  const rated = changeCard(record, 'A', changes, ACTOR);

  expect(rated.players[0].tee).toMatchObject({ rating: 73, slope: 135 });
  expect(balancesOf(rated)).toEqual({ A: 0, B: 0 });
});
