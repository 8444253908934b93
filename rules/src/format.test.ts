import { expect, test } from 'vitest';
import { formatHandicap, parseHandicap, scoreName } from './format';

test.each([
  ['12.4', 12.4],
  [' 12,4 ', 12.4],
  ['+1.5', -1.5],
  ['+0', 0],
  ['54', 54],
  ['', null],
  ['54.1', undefined],
  ['-2', undefined],
  ['1e1', undefined],
  ['12.45', undefined],
])('the handicap "%s" reads as %s', (text, index) => {
  expect(parseHandicap(text)).toBe(index);
});

test('a plus handicap is written with a plus', () => {
  expect([-1.5, 0, 18].map(formatHandicap)).toEqual(['+1.5', '0.0', '18.0']);
});

test('scores have their golf names', () => {
  expect([1, 2, 4, 5, 8, 9].map((strokes) => scoreName(strokes, 5))).toEqual([
    'Ace',
    'Albatross',
    'Birdie',
    'Par',
    'Triple',
    '+4',
  ]);
});
