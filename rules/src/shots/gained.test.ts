import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { aPlayedRound } from '../../../test/support/cards';
import { aTee } from '../../../test/support/golf';
import { span, sum } from '../numbers';
import { deepStats, unpricedHoles } from './deepStats';
import { expectedStrokes } from './expectedStrokes';
import { gainedOnHole } from './gained';

const YARD = 0.9144;
const from = (lie, yards, penalties = 0) => ({
  lie,
  penalties,
  ground: { toPinMetres: yards * YARD, toGreenMetres: (yards - 10) * YARD },
});
const putt = (feet) => ({ lie: 'green', penalties: 0, ground: null, puttMetres: feet && (feet * YARD) / 3 });
const hole = (strokes, more) => ({ par: 4, metres: 446 * YARD, strokes, putts: null, penalties: null, ...more });
const gains = (...args) =>
  gainedOnHole(...args).shots.map(({ category, gained }) => [category, Number(gained.toFixed(3))]);

const BIRDIE = [from('tee', 420), from('fairway', 116), putt(17)];

test('a birdie from 446 yards, by the card’s length round the dogleg', () => {
  expect(gains(hole(3), BIRDIE)).toEqual([
    ['tee', 0.267],
    ['approach', 0.024],
    ['putting', 0.816],
  ]);
});

test('a drive out of bounds loses exactly two', () => {
  expect(gains(hole(5), [from('tee', 420, 1), ...BIRDIE])[0]).toEqual(['tee', -2]);
});

test('a par 3’s tee shot is an approach, and a chip-in needs no putt', () => {
  const shots = [from('tee', 160), from('rough', 20)];
  expect(gains(hole(2, { par: 3, metres: 160 * YARD }), shots)).toEqual([
    ['approach', -0.6],
    ['aroundGreen', 1.59],
  ]);
});

test('putts are counted from the card, however many were marked', () => {
  expect(gains(hole(4, { putts: 2 }), [...BIRDIE, putt(null), putt(1)]).at(-1)).toEqual(['putting', -0.184]);
});

test('the table is level past its ends, and a short tee shot reads as fairway', () => {
  expect([expectedStrokes('green', 0.1), expectedStrokes('green', 50), expectedStrokes('rough', 900)]).toEqual([
    1, 2.4, 5.25,
  ]);
  expect(expectedStrokes('tee', 80 * YARD)).toBeCloseTo(2.75);
});

test.each([
  ['score', hole(null), BIRDIE],
  ['tee', hole(3), BIRDIE.slice(1)],
  ['tee', hole(3), [from('tee', 116), putt(17)]],
  ['putt', hole(4), BIRDIE.slice(0, 2)],
  ['putt', hole(4), BIRDIE.with(2, putt(null))],
  ['lie', hole(4), BIRDIE.with(1, from(null, 116))],
  ['map', hole(4), BIRDIE.with(1, { ...BIRDIE[1], ground: null })],
  ['penalty', hole(5, { penalties: 1 }), BIRDIE],
  ['count', hole(5, { putts: 2 }), BIRDIE],
  ['count', hole(7), BIRDIE],
  ['count', hole(2), BIRDIE],
])('a hole that lacks its %s is not priced', (gap, scored, shots) => {
  expect(gainedOnHole(scored, shots)).toEqual({ shots: null, gap });
});

test('any hole sums to expected strokes minus the score', () => {
  const shot = fc.tuple(
    fc.constantFrom('tee', 'fairway', 'rough', 'sand', 'recovery'),
    fc.integer({ min: 3, max: 650 }),
    fc.integer({ min: 0, max: 2 }),
  );
  const holes = fc.property(
    fc.array(shot, { maxLength: 7 }),
    fc.integer({ min: 0, max: 4 }),
    fc.integer({ min: 1, max: 120 }),
    (between, putts, feet) => {
      const struck = [from('tee', 446), ...between.map((args) => from(...args))];
      const strokes = sum(struck.map(({ penalties }) => 1 + penalties)) + putts;
      const { shots } = gainedOnHole(hole(strokes, { putts }), putts ? [...struck, putt(feet)] : struck);
      expect(sum(shots.map(({ gained }) => gained))).toBeCloseTo(4.107 - strokes, 9);
    },
  );
  fc.assert(holes, { seed: 7 });
});

describe('nine such holes, each in four', () => {
  const tee = { ...aTee(), holes: Array(18).fill({ par: 4, strokeIndex: null, metres: 446 * YARD }) };
  const shots = span(1, 10).flatMap((row) => BIRDIE.map((shot) => ({ ...shot, hole: row })));
  const round = { ...aPlayedRound([...Array(9).fill(4), 9], { card: { tee } }), shots };

  test('scale to 18 against the Tour, leaving out a hole that does not add up', () => {
    const stats = deepStats([round], null, 'yards');
    expect(stats).toMatchObject({ holes: 9, roundsNeeded: 2, total: expect.closeTo(18 * 0.107) });
    expect(stats.ranked.map(({ label, gained }) => [label, gained])).toEqual([
      ['Off the tee', expect.closeTo(18 * 0.267)],
      ['Approach 100–150 yd', expect.closeTo(18 * 0.024)],
      ['Putting', expect.closeTo(18 * -0.184)],
    ]);
    expect(unpricedHoles(round)).toEqual([10]);
  });

  test('beat a 10 handicap by the 12.6 that such a golfer drops to par', () => {
    const { total, categories } = deepStats([round], 10, 'metres');
    // With no short game played, the long game and putting share the whole gap, 68 to 16.
    const gap = 12.6 - 18 * 0.107;
    expect(total).toBeCloseTo(12.6);
    expect(categories.putting.gained).toBeCloseTo(18 * -0.184 + (gap * 16) / 84);
  });
});
