import { describe, expect, test } from 'vitest';
import { aGame, aRoundOf, withCalls } from '../../../test/support/games';
import { ACTOR, PARS, STROKE_INDEXES, aTee } from '../../../test/support/golf';
import { span } from '../numbers';
import { changeCard } from '../round/lifecycle';
import { applyEdits } from '../round/scoring';
import { balancesOf, isSettled } from './balances';
import { seatingOf } from './catalogue';
import { setGames } from './changes';
import { holdUpsOf } from './holdUps';
import { holesLackingCall } from './prompts';
import { resultsOf } from './results';

const FINISHED = { isFinished: true };
const resultOf = (record) => resultsOf(record)[0];
const corrected = (record, playerId, hole, changes) =>
  applyEdits(record, [{ playerId, hole, changes, stamp: [2, 'later', 0] }], ACTOR.userId);
const parsBut = (changes) => PARS.map((par, at) => par + (changes[at + 1] ?? 0));
const handicapsIn = (record) => seatingOf(record, record.games[0]).handicaps;

test('known fault: bystanders do not upset a match', () => {
  const nine = PARS.slice(0, 9);
  const cards = { A: nine, B: parsBut({ 1: 1, 2: 1 }).slice(0, 9), C: nine.map((par) => par - 1), D: [] };
  expect(resultOf(aRoundOf(aGame('match', { sides: [['A'], ['B']] }), cards)).status).toBe('A 2 up, 9 to play');
});

test('known fault: each player’s strokes follow the stroke index of their own tee', () => {
  const hers = STROKE_INDEXES.map((index) => ({ 3: 11, 11: 3 })[index] ?? index);
  const record = aRoundOf(aGame('skins'), {
    A: { courseHandicap: 0 },
    B: { courseHandicap: 8, tee: aTee({ strokeIndexes: hers }) },
  });
  expect([2, 4].map((hole) => resultOf(record).card.holes[hole - 1].entries[1].received)).toEqual([0, 1]);
});

test('known fault: a nine takes nine holes’ worth of strokes', () => {
  const record = aRoundOf(aGame('stableford'), { A: { handicapIndex: 20 } }, { holes: span(1, 9) });
  expect(handicapsIn(record)).toEqual({ A: 10 });
});

test('known fault: correcting hole 4 from hole 10 moves the games', () => {
  const record = aRoundOf(aGame('skins'), { A: PARS.slice(0, 9), B: parsBut({ 9: -1 }).slice(0, 9) });
  expect(balancesOf(record)).toEqual({ A: -900, B: 900 });
  expect(balancesOf(corrected(record, 'A', 4, { strokes: 4 }))).toEqual({ A: -100, B: 100 });
});

test('known fault: a change of tee recomputes the games at once', () => {
  const record = aRoundOf(aGame('stableford'), {
    A: { scores: PARS, handicapIndex: 12 },
    B: { scores: PARS, handicapIndex: 10 },
  });
  const moved = changeCard(record, 'A', { tee: aTee({ rating: 68 }) }, ACTOR);
  expect([record, moved].map((each) => [resultOf(each).points.A, balancesOf(each).A])).toEqual([
    [48, 100],
    [44, -100],
  ]);
});

test('known fault: one edit to miscounted putts corrects the snake', () => {
  const [threePutts, twoPutts] = [3, 2].map((putts) => ({ strokes: 5, putts }));
  const record = aRoundOf(aGame('animals'), { A: [twoPutts, threePutts], B: [threePutts, twoPutts] }, FINISHED);
  expect(balancesOf(record).A).toBe(-100);
  expect(balancesOf(corrected(record, 'A', 2, { putts: 2 })).A).toBe(100);
});

describe('strokes', () => {
  test('a singles match rounds each handicap first, and other games round the difference', () => {
    const cards = { A: { courseHandicap: 8.4 }, B: { courseHandicap: 12.5 } };
    expect(['match', 'skins'].map((type) => handicapsIn(aRoundOf(aGame(type), cards)).B)).toEqual([5, 4]);
  });

  test('a tee with a higher par adds the difference, except where scores are held against par', () => {
    const cards = { A: { courseHandicap: 0 }, B: { courseHandicap: 6, tee: aTee({ pars: parsBut({ 1: 1, 2: 1 }) }) } };
    expect(['skins', 'stableford', 'hot_potato'].map((type) => handicapsIn(aRoundOf(aGame(type), cards)).B)).toEqual([
      8, 6, 6,
    ]);
    expect(handicapsIn(aRoundOf(aGame('skins', { net: false }), cards)).B).toBe(0);
  });
});

describe('blank holes', () => {
  test('a hole waits for everyone, and goes on once the missing player is marked as gone', () => {
    const record = aRoundOf(aGame('skins'), { A: [4, 4, 3], B: [4, 5, 3], C: [4] });
    expect(balancesOf(record)).toEqual({ A: 0, B: 0, C: 0 });
    expect(holdUpsOf(record)).toEqual([{ playerId: 'C', hole: 2, gameIds: ['skins'], hasLeft: false }]);

    const without = withCalls(record, { kind: 'left', hole: 2, playerId: 'C' });
    expect(balancesOf(without)).toEqual({ A: 300, B: -200, C: -100 });
    expect(isSettled(without)).toBe(false);
  });

  test('a game added later does not wait for a player who has left', () => {
    const record = aRoundOf(aGame('stableford'), { A: [4, 4, 3], B: [4, 5, 3], C: [4] });
    const without = withCalls(record, { kind: 'left', hole: 2, playerId: 'C' });
    expect(balancesOf(setGames(without, [aGame('skins')], ACTOR))).toEqual({ A: 300, B: -200, C: -100 });
  });

  test('the last player on the course wins nothing alone', () => {
    expect(balancesOf(aRoundOf(aGame('skins'), { A: [4, 4, 4], B: [4] }, FINISHED))).toEqual({ A: 0, B: 0 });
  });

  test('a singles match is void when one leaves, but a four-ball partner plays on', () => {
    const bogeys = PARS.map((par) => par + 1);
    expect(resultOf(aRoundOf(aGame('match'), { A: PARS, B: [5, 5] }, FINISHED)).status).toBe('Unfinished, so void');
    expect(resultOf(aRoundOf(aGame('match'), { A: PARS, B: [5], C: bogeys, D: bogeys }, FINISHED)).status).toBe(
      'A & B win 10&8',
    );
  });

  test('a hole that the whole group skipped is halved once the round is over', () => {
    const skipping = (scores) => scores.with(4, null);
    const cards = { A: skipping(PARS), B: skipping(parsBut({ 1: 1 })) };
    expect(resultOf(aRoundOf(aGame('match'), cards)).status).toBe('A 1 up, 1 to play (dormie)');
    expect(resultOf(aRoundOf(aGame('match'), cards, FINISHED)).status).toBe('A wins 1 up');
  });

  test('a leaver stays in a pot, and someone who never teed off was never in it', () => {
    const record = aRoundOf(aGame('stableford'), { A: [4, 4], B: [4], C: [] }, FINISHED);
    expect(balancesOf(record)).toEqual({ A: 100, B: -100, C: 0 });
  });

  test('the potato stops where a player leaves', () => {
    expect(balancesOf(aRoundOf(aGame('hot_potato'), { A: [6, 4], B: [4, 8], C: [4] }, FINISHED))).toEqual({
      A: -200,
      B: 100,
      C: 100,
    });
  });

  test('a late joiner is not drawn into a game under way', () => {
    const record = aRoundOf(aGame('skins'), { A: [4], B: [5] });
    const joined = { ...record, players: [...record.players, { ...record.players[1], id: 'C' }] };
    expect(balancesOf(joined)).toEqual({ A: 100, B: -100, C: 0 });
  });
});

describe('Wolf', () => {
  test('a hole without its pick moves nothing, and says so', () => {
    const record = withCalls(aRoundOf(aGame('wolf'), { A: [3, 5], B: [5, 4], C: [5, 5] }), {
      kind: 'wolf',
      hole: 2,
      playerId: 'B',
      pick: 'lone',
    });
    expect(balancesOf(record)).toEqual({ A: -200, B: 400, C: -200 });
    expect(holesLackingCall(resultOf(record)).map(({ hole }) => hole)).toEqual([1]);
  });

  test('a correction cannot change who was the Wolf once they have picked', () => {
    const level = PARS.slice(0, 9);
    const round = aRoundOf(aGame('wolf'), { A: level.with(0, 3), B: level, C: level, D: level }, { holes: span(1, 9) });
    const record = withCalls(round, { kind: 'wolf', hole: 1, playerId: 'A', pick: 'B' });
    const picked = withCalls(record, { kind: 'wolf', hole: 9, playerId: 'C', pick: 'lone' });
    const lastWolfOf = (each) => resultOf(corrected(each, 'D', 1, { strokes: 2 })).turns.get(9).wolf;
    expect([resultOf(record).turns.get(9).wolf, lastWolfOf(record), lastWolfOf(picked)]).toEqual(['C', 'A', 'C']);
  });

  test('ties can carry', () => {
    const round = aRoundOf(aGame('wolf', { carry: true }), { A: [4, 5], B: [4, 4], C: [4, 5] });
    const record = withCalls(
      round,
      { kind: 'wolf', hole: 1, playerId: 'A', pick: 'B' },
      { kind: 'wolf', hole: 2, playerId: 'B', pick: 'C' },
    );
    expect(balancesOf(record)).toEqual({ A: -400, B: 200, C: 200 });
  });
});

describe('presses', () => {
  test('a press stands after a correction shows that its side was not down', () => {
    const round = aRoundOf(
      aGame('match', { pressesAllowed: true }),
      { A: PARS, B: parsBut({ 1: 1, 18: -1 }) },
      FINISHED,
    );
    const pressed = withCalls(round, { kind: 'press', hole: 2, playerId: 'B', segment: 'overall' });
    expect(balancesOf(corrected(pressed, 'B', 1, { strokes: 4 }))).toEqual({ A: -200, B: 200 });
  });

  test('a press called by both partners, where one is automatic too, is one bet', () => {
    const round = aRoundOf(aGame('match', { pressesAllowed: true, autoPress: true }), {
      A: [4, 4],
      B: [4, 4],
      C: [5, 5],
      D: [5, 5],
    });
    const record = withCalls(
      round,
      ...['C', 'D'].map((playerId) => ({ kind: 'press', hole: 3, playerId, segment: 'overall' })),
    );
    expect(resultOf(record).bets.map(({ name }) => name)).toEqual(['Match', 'Match press from 3']);
  });

  test('in other games a press is the same game again from that hole', () => {
    const round = aRoundOf(aGame('skins', { pressesAllowed: true }), { A: [3, 4, 4], B: [4, 4, 3] });
    const press = { kind: 'press', hole: 3, playerId: 'B', segment: 'overall' };
    expect(balancesOf(withCalls(round, press)).B).toBe(-100 + 200 + 100);
    expect(balancesOf(withCalls(round, press, { ...press, isOn: false })).B).toBe(-100 + 200);
  });
});

const putting = (...counts) => counts.map((putts) => ({ strokes: 5, putts }));

test.each([
  ['skins', { carry: false }, { A: [4, 4], B: [4, 5] }, [100, -100]],
  [
    'skins',
    { pot: true },
    { A: [3, 4, 3, 5], B: [4, 4, 2, 5], C: [4, 4, 3, 5], D: [4, 4, 3, 5] },
    [34, 166, -100, -100],
  ],
  ['skins', { pot: true }, { A: [4], B: [4] }, [0, 0]],
  ['skins', { stakeCents: 0 }, { A: [4], B: [5] }, [0, 0]],
  ['stableford', { pot: false }, { A: [3], B: [4], C: [6] }, [400, 100, -500]],
  ['stableford', { pot: false, modified: true }, { A: [2, 5], B: [3, 'X'] }, [500, -500]],
  ['vegas', { flip: 'none' }, { A: [3], B: [5], C: [4], D: [6] }, [1100, 1100, -1100, -1100]],
  ['vegas', { flip: 'both' }, { A: [3], B: [5], C: [3], D: [6] }, [1000, 1000, -1000, -1000]],
  ['animals', { animals: ['camel'] }, { A: putting(3), B: putting(2) }, [0, 0]],
  ['hot_potato', { trigger: 'three_putt', cap: 2 }, { A: putting(3, 2, 4), B: putting(2, 3, 2) }, [-200, 200]],
  ['hot_potato', {}, { A: [4], B: ['X'], C: ['X'] }, [100, 100, -200]],
])('variant: %s with %j', (type, settings, cards, cents) => {
  expect(Object.values(balancesOf(aRoundOf(aGame(type, settings), cards, FINISHED)))).toEqual(cents);
});

test('a Nassau over nine holes is one bet', () => {
  const cards = { A: PARS.slice(0, 9), B: parsBut({ 9: 1 }).slice(0, 9) };
  expect(balancesOf(aRoundOf(aGame('match', { nassau: true }), cards, { holes: span(1, 9) })).A).toBe(100);
});

test('a game without a stake is counted in points', () => {
  const { money, card } = resultOf(aRoundOf(aGame('skins', { stakeCents: 0 }), { A: [4, 4], B: [4, 5] }));
  expect(card.amount(money.A)).toBe('2 pts');
});
