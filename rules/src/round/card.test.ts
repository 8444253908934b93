import { ACTOR, PARS, STROKE_INDEXES, aRound, aTee } from '@parlark/test/golf';
import { expect, test } from 'vitest';
import { span } from '../numbers';
import { cardsOf, greenInRegulation, isDetailPossible } from './card';
import { changeCard } from './lifecycle';
import { BLANK_VALUES } from './merge';
import { digestOf } from './played';
import { standingsOf } from './standings';

const overPar = (holes, strokes) => PARS.slice(0, holes).map((par, at) => par + Number(at < strokes));
const firstCard = (players, round) => cardsOf(aRound(players, round))[0];

test('known fault: nine holes get nine holes of strokes', () => {
  const { totals, holes } = firstCard({ A: { handicapIndex: 20, scores: overPar(9, 7) } }, { holes: span(1, 9) });
  expect(holes.map(({ received }) => received)).toEqual([1, 1, 1, 1, 2, 1, 1, 1, 1]);
  expect(totals).toMatchObject({ gross: 43, net: 33 });
});

test('known fault: the score to par counts only the holes played', () => {
  const scores = PARS.slice(0, 9).map((par, at) => par + ([-1, -1, -1, 1][at] ?? 0));
  expect(firstCard({ A: { scores } }).totals).toMatchObject({ toPar: -2, holesPlayed: 9, net: null });
});

test("known fault: strokes follow each player's own stroke indexes", () => {
  const swapped = STROKE_INDEXES.map((index) => ({ 3: 11, 11: 3 })[index] ?? index);
  const cards = cardsOf(
    aRound({ He: { courseHandicap: 8 }, She: { courseHandicap: 8, tee: aTee({ strokeIndexes: swapped }) } }),
  );
  expect(cards.map(({ holes }) => holes[1].received)).toEqual([1, 0]);
});

test('known fault: a player with no scores is last, with blanks', () => {
  const cards = cardsOf(aRound({ B: { courseHandicap: 18 }, A: { courseHandicap: 0, scores: overPar(18, 9) } }));
  for (const basis of ['gross', 'net']) {
    expect(standingsOf(cards, basis).map(({ entry, place }) => [entry.player.id, entry.totals[basis], place])).toEqual([
      ['A', 81, 1],
      ['B', null, null],
    ]);
  }
});

test('known fault: a player has one net score, and a change of tee moves it at once', () => {
  const record = aRound({ A: { handicapIndex: 10, tee: aTee({ rating: 74 }), scores: overPar(18, 13) } });
  const { totals, group } = digestOf(record, ACTOR.userId);
  expect([cardsOf(record)[0].totals.net, totals.net, group[0].totals.net]).toEqual([73, 73, 73]);
  expect(cardsOf(changeCard(record, 'A', { tee: aTee({ rating: 70 }) }, ACTOR))[0].totals.net).toBe(77);
});

test('a pick-up counts as a net double bogey', () => {
  expect(firstCard({ A: { courseHandicap: 18, scores: ['X', 4] } }).totals).toMatchObject({
    gross: 11,
    net: 9,
    pickUps: 1,
  });
});

test('without stroke indexes, the net score waits for a full card', () => {
  const player = (holes) => ({
    A: { courseHandicap: 10, tee: aTee({ strokeIndexes: [] }), scores: overPar(holes, 0) },
  });
  expect([17, 18].map((holes) => firstCard(player(holes)).totals.net)).toEqual([null, 62]);
});

test.each([
  [{ strokes: 4, putts: 2 }, true],
  [{ strokes: 4, putts: 1 }, false],
  [{ strokes: 2, putts: 0 }, true],
  [{ strokes: 4 }, null],
  [{ strokes: 3, putts: 3 }, null],
  [{ pickedUp: true, putts: 2 }, null],
])('a green in regulation on a par 4 with %o is %s', (values, expected) => {
  expect(greenInRegulation({ ...BLANK_VALUES, ...values }, 4)).toBe(expected);
});

test('putts, sand and penalties must leave a stroke for the tee shot', () => {
  const detail = { ...BLANK_VALUES, putts: 2, sand: 1, penalties: 1 };
  expect([null, 4, 5].map((strokes) => isDetailPossible({ ...detail, strokes }))).toEqual([true, false, true]);
});
