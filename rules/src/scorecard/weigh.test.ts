import fc from 'fast-check';
import { expect, test } from 'vitest';
import { likeliestNotation, weighNine, writtenTotal } from './weigh';

const PARS = [4, 4, 3, 5, 4, 4, 3, 5, 4];

/** A number or text is plain to see, an object gives each number's odds, and null is blank. */
const sighting = (seen) => new Map(Object.entries(typeof seen === 'object' ? (seen ?? {}) : { [seen]: 0.999 }));

const aNine = (cells, total = null, pars = PARS) => ({
  holes: cells.map((seen, at) => ({ sighting: sighting(seen), par: pars[at] })),
  total: sighting(total),
});

const read = (nine) => weighNine(nine, likeliestNotation([nine]));
const strokesOf = (nine) => read(nine).map(({ value }) => value);

test('plain strokes are read as they stand, however unlikely the score', () => {
  const cells = [5, 4, 1, 15, 10, 2, 3, 6, 12];
  expect(read(aNine(cells))).toMatchObject(cells.map((value) => ({ value, unreadable: false })));
});

test('strokes over par are recognised, and have the par added', () => {
  expect(strokesOf(aNine([0, 1, -1, 2, '+1', 0, 3, 1, 1]))).toEqual([4, 5, 2, 7, 5, 4, 6, 6, 5]);
});

test('low strokes on a par-three course are not taken for strokes over par', () => {
  const cells = [3, 2, 3, 4, 3, 2, 3, 3, 4];
  expect(strokesOf(aNine(cells, null, Array(9).fill(3)))).toEqual(cells);
});

test('strokes over an unknown par are left for the golfer, and plain strokes are not', () => {
  const unknown = Array(9).fill(null);
  expect(strokesOf(aNine([0, 1, 0, 2, 1, 0, 1, 1, 1], null, unknown))).toEqual(unknown);
  expect(strokesOf(aNine(PARS, null, unknown))).toEqual(PARS);
});

test('a blank stays blank, even when the total says what it must have been', () => {
  expect(read(aNine([null, ...PARS.slice(1)], 37))[0]).toMatchObject({ value: null, unreadable: true });
});

test('a number that is no score is flagged', () => {
  expect(read(aNine([44, ...PARS.slice(1)]))[0].unreadable).toBe(true);
});

test('the written total settles a cell that could be either of two numbers', () => {
  const cells = [{ 5: 0.5, 6: 0.5 }, ...PARS.slice(1)];
  expect(read(aNine(cells))[0]).toMatchObject({ value: 5, unreadable: true });
  expect(read(aNine(cells, 38))[0]).toMatchObject({ value: 6, unreadable: false });
});

test('a total that was added up wrong overrules no plain cell', () => {
  expect(strokesOf(aNine(PARS, 37))).toEqual(PARS);
});

test('a row over par may be totalled over par or in strokes', () => {
  const totals = [9, '+9', 45, null].map((total) => writtenTotal(aNine(Array(9).fill(1), total), 'toPar'));
  expect(totals).toEqual([45, 45, 45, null]);
});

test('whatever is seen, a hole is from 1 to 15, or blank and flagged', () => {
  const seen = fc.option(fc.integer({ min: -9, max: 99 }));
  const holds = (cells, total) =>
    read(aNine(cells, total)).every(({ value, unreadable }) =>
      value === null ? unreadable : value >= 1 && value <= 15,
    );
  fc.assert(fc.property(fc.array(seen, { minLength: 9, maxLength: 9 }), seen, holds), { seed: 9, numRuns: 30 });
});
