import { aGame, aRoundOf, withCalls } from '../../../test/support/games';
import { ACTOR, aRound } from '@parlark/test/golf';
import { expect, test } from 'vitest';
import { span } from '../numbers';
import { holeHistories } from './holeHistory';
import { startingOn } from './layout';
import { digestOf } from './played';
import { blankHoleCount, holeInPlay } from './progress';

const fromTen = (players) => aRound(players, { holes: startingOn(span(1, 18), 10) });
const fours = (count) => ({ scores: Array(count).fill(4) });

test('known fault: a round started on 10 and scored to 14 is on 15', () => {
  expect([0, 5, 9, 18].map((scored) => holeInPlay(fromTen({ A: fours(scored) }), ACTOR.userId))).toEqual([
    10,
    15,
    1,
    null,
  ]);
});

test('a skipped hole does not hold play back, and a latecomer is where the group is', () => {
  const record = fromTen({ A: { scores: [4, null, 'X'] }, B: { userId: 'late' } });
  expect([ACTOR.userId, 'late'].map((userId) => holeInPlay(record, userId))).toEqual([13, 12]);
  expect(blankHoleCount(record, record.players.slice(0, 1))).toBe(16);
});

test.each([
  ['the first hole', { A: fours(1), B: fours(0) }, 10],
  ['a later hole', { A: fours(3), B: fours(2) }, 12],
  ['the last hole', { A: fours(18), B: fours(17) }, 9],
])('a scorer stays on %s until the guest has a score', (_, players, expectedHole) => {
  expect(holeInPlay(fromTen(players), ACTOR.userId)).toBe(expectedHole);
});

test('a scorer does not wait for a guest who has stopped scoring', () => {
  expect(holeInPlay(fromTen({ A: fours(3), B: fours(1) }), ACTOR.userId)).toBe(13);
});

test('a scorer does not wait for a guest who has left the games', () => {
  const record = aRoundOf(aGame('skins'), { A: [4, 4], B: [4] });
  const withoutGuest = withCalls(record, { kind: 'left', hole: 2, playerId: 'B' });
  expect(holeInPlay(withoutGuest, ACTOR.userId)).toBe(3);
});

test("a hole's history follows the ground, whichever row it was played as, and leaves out pick-ups", () => {
  const twiceRound = { groundHoles: [...span(1, 9), ...span(1, 9)] };
  const rounds = [
    aRound({ A: { scores: [3, ...Array(8).fill(null), 8] } }, twiceRound),
    aRound({ A: { scores: [5, 'X'] } }),
    aRound({ A: { scores: [12] } }, { courseId: 'elsewhere' }),
  ].map((record) => digestOf(record, ACTOR.userId));
  expect([...holeHistories(rounds, 'course')]).toEqual([[1, { best: 3, usual: 5, worst: 8 }]]);
});
