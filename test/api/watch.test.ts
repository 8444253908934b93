import { users } from '@parlark/server/account/tables';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { seedCourses } from '../../dev/server/seed/demoCourses';
import { addCourse, sendScores, startRoundOn } from '../support/play';
import { DAY_MS, proFor, startTestServer } from '../support/server';
import { A_WATCH, editsOn, strokesIn } from '../support/watch';

let server, heronPoint, offer, firstTee;

async function withWatch(fields = proFor(30)) {
  const golfer = await server.addGolfer(fields);
  const watch = server.as((await golfer.api('POST /watch/pair', { body: A_WATCH })).token);
  return {
    ...golfer,
    watch,
    sync: (edits = [], roundId = undefined) => watch('POST /watch/sync', { body: { ...A_WATCH, roundId, edits } }),
    round: (id) => golfer.api('GET /rounds/:id', { params: { id } }),
  };
}

const idsOf = (items) => items.map(({ id }) => id);

beforeAll(async () => {
  server = await startTestServer();
  ({ heronPoint } = await seedCourses(server.db));
  [firstTee] = heronPoint.holes[0].line;
  [offer] = (await (await withWatch()).watch('GET /watch/courses', { query: firstTee })).courses;
});
afterAll(() => server.close());

test('a watch has one token, which can only play, is listed, and can be revoked', async () => {
  const sam = await withWatch();
  await expect(sam.watch('GET /me/export')).rejects.toMatchObject({ status: 403 });
  await expect(sam.watch('POST /watch/pair', { body: A_WATCH })).rejects.toMatchObject({ status: 403 });

  await Promise.all([1, 2, 3].map(() => sam.api('POST /watch/pair', { body: A_WATCH })));
  const { token, sessionId } = await sam.api('POST /watch/pair', { body: A_WATCH });
  await expect(sam.sync()).rejects.toMatchObject({ code: 'signed_out' });
  const { devices } = await sam.api('GET /me/devices');
  expect(devices.filter(({ isWatch }) => isWatch)).toMatchObject([{ id: sessionId, name: 'Apple Watch' }]);

  await sam.api('DELETE /me/devices/:id', { params: { id: sessionId } });
  await expect(server.as(token)('GET /me')).rejects.toMatchObject({ code: 'signed_out' });
});

test('a whole round arrives in one request, and sending it again changes nothing', async () => {
  const [sam, make] = [await withWatch(), editsOn()];
  const edits = [make.start(offer), make.shot(1, firstTee, 'driver'), make.score(1, 5, 2), make.score(1, 4)];
  const { round, settledIds } = await sam.sync(edits, make.roundId);
  expect(settledIds.sort()).toEqual(idsOf(edits).sort());
  expect(round).toMatchObject({ canScore: true, scores: [{ hole: 1, strokes: 4, putts: 2 }], shots: [{ hole: 1 }] });

  edits.push(make.finish());
  expect(await sam.sync(edits, make.roundId)).toMatchObject({ round: null, endedIds: [make.roundId], problem: null });
  const stored = await sam.round(make.roundId);
  expect(stored.players).toMatchObject([{ status: 'completed', tee: { name: 'White' }, shots: [{ lie: 'tee' }] }]);
  await sam.sync(edits);
  expect(await sam.round(make.roundId)).toEqual(stored);
});

test('known fault: a revived watch overwrites nothing newer from the phone', async () => {
  const sam = await withWatch();
  const view = await startRoundOn(heronPoint, sam);
  const staleEdit = editsOn(view.round.id).score(1, 6);
  await sendScores(sam, view, [[4]]);

  await sam.sync([staleEdit]);

  expect(strokesIn(await sam.round(view.round.id))).toEqual([4]);
});

test('shots keep the order they were marked in, whichever arrives first', async () => {
  const [sam, make] = [await withWatch(), editsOn()];
  const [start, ...shots] = [make.start(offer), ...['driver', '7i', 'sw'].map((club) => make.shot(1, firstTee, club))];
  for (const shot of shots.reverse()) await sam.sync([start, shot]);
  expect((await sam.round(make.roundId)).players[0].shots.map(({ club }) => club)).toEqual(['driver', '7i', 'sw']);
});

test('a free golfer gets the yardages, in their units, and can write nothing', async () => {
  const sam = await withWatch({ units: 'metres' });
  const { round } = await startRoundOn(heronPoint, sam, { holes: [10, 11, 12, 13, 14, 15, 16, 17, 18] });
  const [make, other] = [editsOn(round.id), editsOn()];
  const reply = await sam.sync([make.score(10, 4), make.shot(10, firstTee, '7i'), make.finish(), other.start(offer)]);
  expect(reply).toMatchObject({ settledIds: [], golfer: { units: 'metres', proUntil: 0 } });
  expect(reply.round).toMatchObject({ id: round.id, canScore: false, scores: [], shots: [] });
  expect(reply.round.holes[0]).toEqual({ hole: 10, ground: 10, par: heronPoint.holes[9].par });
  expect(reply.round.map.greens[9].greenCentre.lat).toBeCloseTo(heronPoint.holes[9].greenCentre.lat, 5);
  await expect(sam.watch('GET /watch/courses', { query: {} })).rejects.toMatchObject({ code: 'pro_required' });
});

test('a round begun with Pro is taken for a week after a lapse, and later is left on the watch', async () => {
  const sam = await withWatch(proFor(-6));
  const [inTime, late] = [1, 2].map(() => editsOn(undefined, Date.now() - 9 * DAY_MS));
  expect((await sam.sync([inTime.start(offer), inTime.score(1, 4), inTime.finish()])).settledIds).toHaveLength(3);

  await server.db.update(users).set(proFor(-8)).where(eq(users.id, sam.id));
  const problem = 'Pro has ended. Open Parlark on your phone to send these scores.';
  expect(await sam.sync([late.start(offer), late.score(1, 4)])).toMatchObject({ settledIds: [], problem });
});

test('edits wait for a round that has not arrived, and are let go only for one that is gone', async () => {
  const [sam, stranger] = [await withWatch(), await withWatch()];
  const [unknown, deleted, own] = [editsOn(), editsOn(), editsOn()];
  await sam.sync([deleted.start(offer), own.start(offer)]);
  await sam.api('DELETE /rounds/:id', { params: { id: deleted.roundId } });

  const [waiting, ...settled] = [unknown.score(1, 4), deleted.start(offer), deleted.score(1, 4), own.score(1, 6)];
  const reply = await sam.sync([waiting, ...settled], unknown.roundId);
  expect(reply).toMatchObject({ settledIds: idsOf(settled), endedIds: [] });
  expect(idsOf((await sam.api('GET /rounds')).rounds)).toEqual([own.roundId]);
  expect((await sam.sync([], deleted.roundId)).endedIds).toEqual([deleted.roundId]);

  const before = await sam.round(own.roundId);
  const meddling = [own.start(offer), own.score(1, 9), own.shot(1, firstTee, '7i'), own.finish()];
  expect((await stranger.sync(meddling, own.roundId)).round).toBeNull();
  expect([await sam.round(own.roundId), strokesIn(before)]).toEqual([before, [6]]);
});

test('finishing on the watch ends the group’s round only once their cards are full', async () => {
  const sam = await withWatch();
  for (const [guestHoles, status] of [
    [17, 'in_progress'],
    [18, 'completed'],
  ]) {
    const view = await startRoundOn(heronPoint, sam, { others: [{ name: 'Bo' }] });
    await sendScores(sam, view, [[4], Array(guestHoles).fill(5)]);
    await sam.sync([editsOn(view.round.id).finish()]);
    expect((await sam.round(view.round.id)).players).toMatchObject([{ status: 'completed' }, { status }]);
  }
});

test('a round abandoned days ago is sent only to a watch that is showing it', async () => {
  const sam = await withWatch();
  const { round } = await startRoundOn(heronPoint, sam, { startedAt: new Date(Date.now() - 2 * DAY_MS).toISOString() });
  expect((await sam.sync()).round).toBeNull();
  expect((await sam.sync([], round.id)).round.id).toBe(round.id);
});

test('nearby courses come before recent ones, which start on the tee last played', async () => {
  const sam = await withWatch();
  const far = await addCourse(sam, { tees: [{ name: 'Black' }, { name: 'White' }, { name: 'Yellow' }] });
  await startRoundOn(far, sam, { teeId: far.tees.find(({ name }) => name === 'Black').id });
  const { courses } = await sam.watch('GET /watch/courses', { query: firstTee });
  expect([courses[0].id, courses.at(-1).id]).toEqual([heronPoint.course.id, far.course.id]);
  expect(courses.at(-1).tees[0].name).toBe('Black (men)');
  expect(idsOf((await sam.watch('GET /watch/courses', { query: {} })).courses)).toEqual([far.course.id]);
});

test('an impossible edit, or too many, is refused whole', async () => {
  const [sam, make] = [await withWatch(), editsOn()];
  for (const edits of [[make.score(1, 16)], [{ ...make.finish(), at: 9e15 }], Array(101).fill(make.finish())]) {
    await expect(sam.sync([make.start(offer), ...edits])).rejects.toMatchObject({ status: 400 });
  }
  expect((await sam.api('GET /rounds')).rounds).toEqual([]);
});
