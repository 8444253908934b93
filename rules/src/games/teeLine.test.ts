import { expect, test } from 'vitest';
import { aGame, aRoundOf, withCalls } from '../../../test/support/games';
import { scorePrompts, teePrompts } from './prompts';
import { teeLineFor } from './teeLine';

const labelsOf = (prompts) =>
  prompts.map(
    ({ title, detail, answers }) =>
      `${title} ${detail}: ${answers.map(({ label, call }) => (call.isOn ? `[${label}]` : label)).join(' ')}`,
  );

test('the tee line says who gets a stroke and what is riding', () => {
  const record = aRoundOf(aGame('skins'), {
    A: { scores: [4], courseHandicap: 9 },
    B: { scores: [4], courseHandicap: 5 },
  });
  expect(teeLineFor(record, 2, 'A')).toBe('You get a stroke · 2 skins riding');
  expect(teeLineFor(record, 2, 'B')).toBe('A gets a stroke · 2 skins riding');
  expect(teeLineFor(record, 1, 'A')).toBe('No strokes · 1 skin riding');
  expect(teeLineFor(aRoundOf([], { A: [] }), 1, 'A')).toBe('');
});

test('a stroke that counts in only one of the games names it', () => {
  const cards = { A: { courseHandicap: 7 }, B: { courseHandicap: 7 } };
  expect(teeLineFor(aRoundOf([aGame('skins'), aGame('stableford')], cards), 1, 'A')).toBe(
    'You & B get a stroke in Stableford · 1 skin riding',
  );
});

test('a press is offered to the side that is down, on the next tee only, and can be taken back there', () => {
  const record = aRoundOf(aGame('match', { nassau: true, pressesAllowed: true }), { A: [4], B: [5] });
  const offered = (round, hole, callable) => labelsOf(teePrompts(round, hole, callable));
  expect(offered(record, 2, ['A', 'B'])).toEqual(['Press for B: Front Overall']);
  expect([offered(record, 2, ['A']), offered(record, 1, ['B']), offered(record, 3, ['B'])]).toEqual([[], [], []]);

  const pressed = withCalls(record, { kind: 'press', hole: 2, playerId: 'B', segment: 'front' });
  expect(offered(pressed, 2, ['B'])).toEqual(['Press for B: [Front] Overall']);
});

test('the score sheet asks who was last only when two earn the same animal', () => {
  const threePutts = [{ strokes: 5, putts: 3 }];
  const record = aRoundOf(aGame('animals', { animals: ['snake', 'frog'] }), { A: threePutts, B: threePutts, C: [4] });
  expect(labelsOf(scorePrompts(record, 1, [...'ABC']))).toEqual(['Snake who was last?: A [B]', 'Frog water: A B C']);
  expect(labelsOf(scorePrompts(record, 2, ['C']))).toEqual(['Frog water: C']);
});

test('players who share a first name are told apart', () => {
  const cards = {
    A: { name: 'Ann Lee', courseHandicap: 0 },
    B: { name: 'Bo Day', courseHandicap: 9 },
    C: { name: 'Bo Fox', courseHandicap: 30 },
  };
  expect(teeLineFor(aRoundOf([aGame('wolf'), aGame('skins')], cards), 1, 'A')).toBe(
    'Strokes: Bo D 1, Bo F 2 · 1 skin riding · Ann is the Wolf',
  );
});
