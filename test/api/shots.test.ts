import { randomUUID } from 'node:crypto';
import { expectedStrokes } from '@parlark/rules/shots/expectedStrokes';
import { playedShots } from '@parlark/rules/shots/played';
import { rounds } from '@parlark/server/rounds/tables';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { seedCourses } from '../../dev/server/seed/demoCourses';
import { playRound, startRoundOn } from '../support/play';
import { DAY_MS, proFor, startTestServer } from '../support/server';

let server, course;
beforeAll(async () => {
  server = await startTestServer();
  course = (await seedCourses(server.db)).heronPoint;
});
afterAll(() => server.close());

const PRO_REQUIRED = { status: 403, code: 'pro_required' };
const daysAgo = (days) => new Date(Date.now() - days * DAY_MS).toISOString();

/** Bare positions down the first hole, as a watch sends them. */
const downTheFirst = () =>
  course.holes[0].line.map((start) => ({ id: randomUUID(), hole: 1, editedAt: daysAgo(0), start }));

const send = (golfer, { round }, shots) =>
  golfer.api('PUT /rounds/:id/shots', { params: { id: round.id }, body: { deviceId: 'test', shots } });

test('bare positions get their lies and ends, once however often they arrive, and feed the Pro stats', async () => {
  const golfer = await server.addGolfer(proFor(30));
  const view = await playRound(course, golfer, [[{ strokes: 4, putts: 2 }]]);
  const [drive, approach, putt] = downTheFirst();
  const marked = [{ ...drive, club: 'driver' }, approach, { ...putt, puttMetres: 6 }];
  const first = await send(golfer, view, marked);
  expect(first.players[0].shots).toMatchObject([
    { seq: 1, lie: 'tee', endLat: approach.start.lat, endLng: approach.start.lng },
    { seq: 2, lie: 'fairway' },
    { seq: 3, lie: 'green', endLat: null },
  ]);
  expect(await send(golfer, view, marked)).toEqual(first);

  const gained = await golfer.api('GET /stats/strokes-gained', { query: {} });
  expect(gained.total / 18).toBeCloseTo(expectedStrokes('tee', view.players[0].tee.holes[0].metres) - 4);
  expect((await golfer.api('GET /stats/clubs')).clubs).toMatchObject([
    { club: 'driver', count: 1, figures: { median: expect.closeTo(232, 0) } },
  ]);
});

test('no one else is sent a golfer’s shots or can change them, not even the scorer', async () => {
  const [scorer, golfer, stranger] = await Promise.all([1, 2, 3].map(() => server.addGolfer(proFor(30))));
  const view = await startRoundOn(course, scorer, { others: [{ userId: golfer.id }] });
  const [drive] = downTheFirst();
  await send(golfer, view, [drive]);

  const params = { id: view.round.id };
  const seen = await Promise.all([
    scorer.api('GET /rounds/:id', { params }),
    scorer.api('GET /rounds/batch', { query: { ids: params.id } }),
    scorer.api('POST /rounds/:id/complete', { params }),
    scorer.api('GET /me/export'),
  ]);
  expect(JSON.stringify(seen)).not.toContain(drive.id);
  await send(scorer, view, [{ ...drive, editedAt: daysAgo(0), deleted: true }]);
  await expect(send(stranger, view, [drive])).rejects.toMatchObject({ status: 404 });
  expect(
    (await golfer.api('GET /rounds/:id', { params })).players.map(({ shots }) => playedShots(shots).length),
  ).toEqual([0, 1]);
});

test('a free golfer can neither track nor choose a bag, but can switch advice off', async () => {
  const golfer = await server.addGolfer();
  await expect(send(golfer, await startRoundOn(course, golfer), downTheFirst())).rejects.toMatchObject(PRO_REQUIRED);
  await expect(golfer.api('PUT /me', { body: { bag: [{ club: '7i', metres: 140 }] } })).rejects.toMatchObject(
    PRO_REQUIRED,
  );
  expect((await golfer.api('PUT /me', { body: { clubAdvice: false } })).user.clubAdvice).toBe(false);
});

test('a round begun with Pro takes its shots for a week after expiry', async () => {
  async function track(lapsedDays, startedDays) {
    const golfer = await server.addGolfer(proFor(-lapsedDays));
    return send(golfer, await startRoundOn(course, golfer, { startedAt: daysAgo(startedDays) }), downTheFirst());
  }
  expect((await track(6, 7)).players[0].shots).toHaveLength(3);
  await expect(track(6, 5)).rejects.toMatchObject(PRO_REQUIRED);
  await expect(track(8, 9)).rejects.toMatchObject(PRO_REQUIRED);
});

test('once Pro no longer covers a round, its shots can still be read and deleted', async () => {
  const golfer = await server.addGolfer(proFor(-1));
  const view = await playRound(course, golfer, [[4]], { startedAt: daysAgo(2) });
  const shots = downTheFirst().map((shot) => ({ ...shot, club: '3w' }));
  await send(golfer, view, shots);
  await server.db
    .update(rounds)
    .set({ startedAt: daysAgo(0) })
    .where(eq(rounds.id, view.round.id));

  const edit = { id: shots[0].id, hole: 1, editedAt: daysAgo(0) };
  expect((await golfer.api('GET /stats/clubs')).clubs[0].count).toBe(2);
  await expect(send(golfer, view, [{ ...edit, club: 'driver' }])).rejects.toMatchObject(PRO_REQUIRED);
  expect(playedShots((await send(golfer, view, [{ ...edit, deleted: true }])).players[0].shots)).toHaveLength(2);
});
