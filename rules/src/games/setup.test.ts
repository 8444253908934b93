import { expect, test } from 'vitest';
import { aGame, aRoundOf, withCalls } from '../../../test/support/games';
import { aTee } from '../../../test/support/golf';
import { currencyIn, formatMoney, readStake } from './currencies';
import { gameSetupProblems, repeatGames } from './setup';

const groupOf = (ids, card = {}) => Object.fromEntries([...ids].map((id) => [id, card]));
const unindexed = { A: { courseHandicap: 2 }, B: { courseHandicap: 9, tee: aTee({ strokeIndexes: [] }) } };

test.each([
  [aGame('vegas'), groupOf('ABC'), 'Vegas needs four players, two against two, and has 3.'],
  [aGame('vegas', { sides: [['A'], ['B', 'C', 'D']] }), groupOf('ABCD'), 'Vegas needs two players on each side.'],
  [aGame('wolf'), groupOf('ABCDEF'), 'Wolf needs three to five players, and has 6.'],
  [aGame('skins'), groupOf('A'), 'Skins needs at least two players.'],
  [aGame('match'), groupOf('ABC'), 'Match Play is one against one or two against two, not 2 against 1.'],
  [aGame('match', { sides: [['A'], ['A']] }), groupOf('AB'), 'Match Play lists a player twice.'],
  [
    aGame('stableford'),
    groupOf('AB', { tee: aTee({ pars: Array(18).fill(null) }) }),
    'Stableford needs every hole’s par. Add them to the White tee.',
  ],
  [aGame('skins'), unindexed, 'Net Skins needs every hole’s stroke index. Add them to the White tee, or play gross.'],
  [
    [aGame('skins'), aGame('match', { currency: 'EUR' })],
    groupOf('AB'),
    'All of a round’s games are played in one currency.',
  ],
  [[aGame('skins'), aGame('skins')], groupOf('AB'), 'A game is listed twice.'],
])('a setup that cannot be played says why (%#)', (games, cards, problem) => {
  expect(gameSetupProblems(aRoundOf(games, cards))).toEqual([problem]);
});

test('a gross game needs no stroke indexes', () => {
  expect(gameSetupProblems(aRoundOf(aGame('skins', { net: false }), unindexed))).toEqual([]);
});

test('playing again keeps the terms and chosen sides, drops the calls, and opens a game for everyone to newcomers', () => {
  const games = [aGame('wolf', { stakeCents: 250, carry: true }), aGame('match', { sides: [['A'], ['C']] })];
  const played = withCalls(aRoundOf(games, groupOf('ABC')), { kind: 'wolf', hole: 1, playerId: 'A', pick: 'lone' });
  expect(repeatGames(played)).toEqual(games);
  expect(aRoundOf(repeatGames(played), groupOf('ABCD')).games[0].settings.players).toEqual([...'ABCD']);
});

test('a stake is read as people type it, in whole cents', () => {
  expect(['5', '0.29', '1,5', ' .25 ', '2.', '0'].map((text) => readStake(text, 'EUR').cents)).toEqual([
    500, 29, 150, 25, 200, 0,
  ]);
  expect(
    ['', '-1', '1.005', '1,000', '1e3', 'five', '10000.01'].filter((text) => !readStake(text, 'USD').problem),
  ).toEqual([]);
  expect([readStake('500', 'JPY').cents, readStake('0.5', 'JPY').cents]).toEqual([500, undefined]);
});

test('money is written in its own currency', () => {
  expect([
    formatMoney(500, currencyIn(null)),
    formatMoney(-250, currencyIn('GB')),
    formatMoney(500, currencyIn('JP')),
  ]).toEqual(['$5', '£2.50', '¥500']);
});
