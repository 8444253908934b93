import { expect, test } from 'vitest';
import { WORKED_CARD, aPlayedRound, allHoles } from '../../../test/support/cards';
import { PARS } from '../../../test/support/golf';
import { span } from '../numbers';
import { TROPHY_CODES } from './catalogue';
import { trophyRoom } from './standing';

const standing = (code, rounds) => trophyRoom(rounds).find((trophy) => trophy.code === code);

/** One round of triple bogeys whose first holes are played as given, relative to par. */
const opening = (count, overPar, details = {}) => [
  aPlayedRound([...allHoles(overPar, details).slice(0, count), ...allHoles(3).slice(count)]),
];
const total = (adjustedGross, request) => aPlayedRound([], { adjustedGross, ...request });
const many = (count, requestOf = () => ({})) => span(1, count).map((at) => total(110, requestOf(at)));
const birdies = (count) => [...opening(18, -1), ...opening(18, -1), ...opening(count - 36, -1)];
const putts = (count) => [aPlayedRound(PARS.map((par, at) => ({ strokes: par + 1, putts: at < count - 18 ? 2 : 1 })))];
const courses = (count) => many(count, (at) => ({ courseId: `course-${at}` }));
const months = (count) => many(12, (at) => ({ date: `2025-${String(Math.min(at, count)).padStart(2, '0')}-01` }));

/** For each trophy, a career that just misses it and one that just earns it. */
const EDGES = {
  firstPar: [opening(1, 1), opening(1, 0)],
  firstBirdie: [opening(1, 0), opening(1, -1)],
  bounceBack: [[aPlayedRound([4, 3])], [aPlayedRound([5, 3])]],
  break100: [[total(100)], [total(99)]],
  break90: [[total(90), total(40, { holes: span(1, 9) })], [total(89)]],
  break80: [[total(80), aPlayedRound(PARS.slice(0, 17))], [aPlayedRound(WORKED_CARD)]],
  parTrain: [[aPlayedRound([4, 4, 3, 5, null, 4])], opening(5, 0)],
  threeBirdies: [[...opening(2, -1), ...opening(2, -1)], opening(3, -1)],
  noDoubles: [opening(17, 1), opening(18, 1)],
  fiftyBirdies: [birdies(49), birdies(50)],
  eagle: [opening(1, -1), opening(1, -2)],
  ace: [opening(2, -2), opening(3, -2)],
  sevenFairways: [opening(8, 1, { fairway: 'hit' }), opening(9, 1, { fairway: 'hit' })],
  nineGreens: [opening(8, 0, { putts: 2 }), opening(9, 0, { putts: 2 })],
  twelveFairways: [opening(14, 1, { fairway: 'hit' }), opening(15, 1, { fairway: 'hit' })],
  sandSave: [opening(1, 1, { sand: 2, putts: 1 }), opening(1, 1, { sand: 1, putts: 1 })],
  chipIn: [opening(1, 0), opening(1, 0, { putts: 0 })],
  escapes: [opening(6, 0, { putts: 1 }), opening(7, 0, { putts: 1 })],
  onePuttRun: [opening(2, 0, { putts: 1 }), opening(3, 0, { putts: 1 })],
  noThreePutts: [opening(17, 0, { putts: 2 }), opening(18, 0, { putts: 2 })],
  under30Putts: [[...putts(30), ...opening(9, 0, { putts: 1 })], putts(29)],
  firstRound: [[aPlayedRound(PARS.slice(0, 8))], [aPlayedRound(PARS.slice(0, 9))]],
  tenRounds: [many(9), many(10)],
  hundredRounds: [many(99), many(100)],
  threeCourses: [courses(2), courses(3)],
  tenCourses: [courses(9), courses(10)],
  allYear: [months(11), months(12)],
};

test.each(TROPHY_CODES)('%s is earned exactly at its goal', (code) => {
  const [short, enough] = EDGES[code];
  expect(standing(code, short)).toMatchObject({ roundId: null, earnedAt: null });
  expect(standing(code, short).progress).toBeLessThan(1);
  expect(standing(code, enough)).toMatchObject({
    roundId: enough.at(-1).id,
    earnedAt: enough.at(-1).date,
    progress: 1,
  });
});

test('a new golfer has every trophy locked, with no progress', () => {
  expect(trophyRoom([]).filter(({ roundId, progress }) => roundId === null && progress === 0)).toHaveLength(27);
});

test('progress counts up to a goal, or down to a score', () => {
  expect(standing('tenRounds', many(4))).toMatchObject({ best: 4, goal: 10, progress: 0.4 });
  expect(standing('break80', [total(95), total(83)]).best).toBe(83);
  expect(standing('break80', [total(83)]).progress).toBeGreaterThan(standing('break80', [total(90)]).progress);
});
