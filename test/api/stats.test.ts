import { afterAll, beforeAll, expect, test } from 'vitest';
import { WORKED_CARD, allHoles } from '../support/cards';
import { addCourse, playRound, sendScores, startRoundOn } from '../support/play';
import { proFor, startTestServer } from '../support/server';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const statsOf = (golfer, period) => golfer.api('GET /stats', { query: { period } });

async function golferWithA79(fields) {
  const golfer = await server.addGolfer(fields);
  const course = await addCourse(golfer);
  return { golfer, course, view: await playRound(course, golfer, [WORKED_CARD]) };
}

test('a new golfer has no rounds, and no stat is zero', async () => {
  const { rounds, stats, improve } = await statsOf(await server.addGolfer());
  expect([rounds, new Set(Object.values(stats)), improve.roundsNeeded]).toEqual([0, new Set([null]), 3]);
});

test('stats cover a period, with their holes and their change', async () => {
  const { golfer, course } = await golferWithA79();
  await startRoundOn(course, golfer, { date: '2025-06-01', source: 'manual', adjustedGross: 91 });
  await sendScores(golfer, await startRoundOn(course, golfer), [[9, 9]]);
  expect(await statsOf(golfer, 'last5')).toMatchObject({
    rounds: 2,
    stats: { scoringAverage: 85, fairwayPct: 50, girPct: expect.closeTo(44.44), puttsPerRound: 31 },
    holes: { scoringAverage: 36, fairwayPct: 14 },
  });
  expect(await statsOf(golfer, '2026')).toMatchObject({ rounds: 1, changes: { scoringAverage: -12, girPct: null } });
});

test.each(['last6', '26', 'constructor'])('the period %s is refused', async (period) => {
  await expect(statsOf(await server.addGolfer(), period)).rejects.toMatchObject({
    status: 400,
    fields: { period: 'Must be last5, last10, last20 or a year.' },
  });
});

test('a deleted round leaves stats and trophies as if it was never played', async () => {
  const { golfer, course } = await golferWithA79();
  const everything = () => Promise.all([statsOf(golfer), golfer.api('GET /trophies')]);
  const before = await everything();
  const { round } = await playRound(course, golfer, [allHoles(-1, { putts: 1, fairway: 'hit' })], {
    date: '2026-05-01',
  });
  const { trophies } = await golfer.api('GET /trophies');
  expect(trophies.find(({ code }) => code === 'break80')).toMatchObject({ roundId: round.id, earnedAt: '2026-05-01' });
  await golfer.api('DELETE /rounds/:id', { params: { id: round.id } });
  expect(await everything()).toEqual(before);
});

test('known fault: one edit corrects miscounted putts in stats and trophies', async () => {
  const { golfer, view } = await golferWithA79();
  const hasSafeHands = async () =>
    (await golfer.api('GET /trophies')).trophies.some(({ code, roundId }) => code === 'noThreePutts' && roundId);
  const twoPuttsOn = (hole) => sendScores(golfer, view, [[...Array(hole - 1).fill(null), { putts: 2 }]]);
  await twoPuttsOn(6);
  expect([(await statsOf(golfer)).stats, await hasSafeHands()]).toMatchObject([
    { puttsPerRound: 30, threePuttsPerRound: 1 },
    false,
  ]);
  await twoPuttsOn(13);
  expect(await hasSafeHands()).toBe(true);
});

test.each(['benchmarks', 'strokes-gained', 'clubs'])('%s need Pro', async (page) => {
  for (const standing of [{}, proFor(-1)]) {
    const golfer = await server.addGolfer(standing);
    await expect(golfer.api(`GET /stats/${page}`, { query: {} })).rejects.toMatchObject({
      status: 403,
      code: 'pro_required',
    });
  }
});

test('benchmarks are for the golfer’s own level, or one they choose', async () => {
  const { golfer } = await golferWithA79(proFor(30));
  const against = (handicap) => golfer.api('GET /stats/benchmarks', { query: { handicap } });
  expect((await against()).handicap).toBe(5);
  expect((await against('20')).comparisons[0]).toEqual({
    id: 'scoringAverage',
    value: 79,
    holes: 18,
    benchmark: 93.7,
    publisher: 'Break X Golf',
    band: 20,
  });
  await expect(against('low')).rejects.toMatchObject({ status: 400 });
});

test('the export holds every stat and trophy', async () => {
  const { stats, trophies } = await (await golferWithA79()).golfer.api('GET /me/export');
  expect([stats.length, trophies.length]).toEqual([41, 27]);
  expect(stats).toContainEqual(expect.objectContaining({ group: 'Putting', label: 'Putts', value: 31, holes: 18 }));
});

test('a period reaches back past any number of rounds left unfinished', async () => {
  const { golfer, course } = await golferWithA79();
  await Promise.all(Array.from({ length: 16 }, () => startRoundOn(course, golfer, { date: '2026-07-01' })));
  expect(await statsOf(golfer, 'last5')).toMatchObject({ rounds: 1, stats: { scoringAverage: 79 } });
});
