import { PARS, aTee } from '@parlark/test/golf';
import { expect, test } from 'vitest';
import { span } from '../numbers';
import { routingOverNines } from '../round/routing';
import { reviewRow } from './review';

const OUTING = { holes: span(1, 18), groundHoles: span(1, 18), tee: aTee() };
const AS_READ = { notation: 'toPar', strokes: {} };
const NOT_FOUND = { value: null, unreadable: true, picture: null };

/** A bogey on every hole, written as 1 over. */
function aRow(cells = {}) {
  const usual = { unreadable: false, otherwise: { value: 1, unreadable: true }, picture: 'crop' };
  return {
    notation: 'toPar',
    writtenTotals: [45, 45],
    cells: PARS.map((par, at) => ({ hole: at + 1, value: par + 1, ...usual, ...cells[at + 1] })),
  };
}

const toCheck = (nines) =>
  nines.flatMap(({ holes }) => holes.filter(({ needsCheck }) => needsCheck).map(({ hole }) => hole));

test('blank and doubtful holes need a check until they are filled in or confirmed', () => {
  const row = aRow({ 2: { unreadable: true }, 11: { value: null, unreadable: true } });
  expect(toCheck(reviewRow(row, AS_READ, OUTING, PARS))).toEqual([2, 11]);
  expect(toCheck(reviewRow(row, { ...AS_READ, strokes: { 2: 5, 11: 4 } }, OUTING, PARS))).toEqual([]);
  expect(toCheck(reviewRow(row, { ...AS_READ, strokes: { 2: 0, 11: 16 } }, OUTING, PARS))).toEqual([2, 11]);
});

test('a nine that does not add up to its written total says so', () => {
  expect(reviewRow(aRow(), { ...AS_READ, strokes: { 1: 6 } }, OUTING, PARS)).toMatchObject([
    { total: 46, disputedTotal: 45 },
    { total: 45, disputedTotal: null },
  ]);
});

test('changing the notation reads the cells the other way, and keeps corrections', () => {
  const [front] = reviewRow(aRow(), { notation: 'strokes', strokes: { 2: 7 } }, OUTING, PARS);
  expect(front.holes.map(({ strokes }) => strokes)).toEqual([1, 7, 1, 1, 1, 1, 1, 1, 1]);
});

test('strokes over par follow a change to a tee with other pars', () => {
  const [front] = reviewRow(aRow(), AS_READ, { ...OUTING, tee: aTee({ pars: PARS.with(0, 5) }) }, PARS);
  expect(front).toMatchObject({ total: 46, disputedTotal: null });
});

test('one nine of a larger club is taken from whichever half of the paper has scores', () => {
  const row = aRow(Object.fromEntries(span(1, 9).map((hole) => [hole, NOT_FOUND])));
  const pars = [...PARS.slice(9), ...PARS.slice(9)];
  const [only] = reviewRow(row, AS_READ, { ...routingOverNines(1, null), tee: aTee({ pars }) }, pars);
  expect(only.holes.map(({ strokes }) => strokes)).toEqual(PARS.slice(9).map((par) => par + 1));
  expect(toCheck(reviewRow(row, AS_READ, { ...OUTING, holes: span(1, 9) }, PARS))).toEqual(span(1, 9));
});
