import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { PARS, aTee } from '../support/golf';
import { addCourse, playRound, sendScores, startRoundOn } from '../support/play';
import { startTestServer } from '../support/server';

let server, ann, bo, course;

beforeAll(async () => {
  server = await startTestServer();
  [ann, bo] = [await server.addGolfer({ displayName: 'Ann' }), await server.addGolfer({ displayName: 'Bo' })];
  course = await addCourse(ann);
});
afterAll(() => server.close());

const at = ({ round }) => ({ params: { id: round.id } });

test('a round is played, finished and posted', async () => {
  const view = await playRound(course, ann, [PARS.map((par) => par + 1), PARS], { others: [{ name: 'Cy' }] });
  expect(view.round).toMatchObject({ status: 'completed', holesPlayed: 18, grossScore: 90, userId: ann.id });

  const { round } = await ann.api('POST /rounds/:id/post', at(view));
  expect(round).toMatchObject({ status: 'posted', postedExternal: false });
});

test('a round under way cannot be posted', async () => {
  const view = await startRoundOn(course, ann);
  await expect(ann.api('POST /rounds/:id/post', at(view))).rejects.toMatchObject({ status: 409 });
});

test('sending a round again keeps its scores, and tells a stranger nothing', async () => {
  const view = await startRoundOn(course, ann);
  await sendScores(ann, view, [[5]]);

  expect((await startRoundOn(course, ann, { id: view.round.id })).scores).toHaveLength(1);
  await expect(startRoundOn(course, bo, { id: view.round.id })).rejects.toMatchObject({ status: 404 });
});

test('nothing that arrives late revives a deleted round', async () => {
  const view = await startRoundOn(course, ann);
  await ann.api('DELETE /rounds/:id', at(view));

  await expect(sendScores(ann, view, [[5]])).rejects.toMatchObject({ status: 404 });
  await expect(startRoundOn(course, ann, { id: view.round.id })).rejects.toMatchObject({ status: 404 });
  await expect(ann.api('DELETE /rounds/:id', at(view))).resolves.toEqual({ ok: true });
  expect((await ann.api('GET /rounds')).rounds.map(({ id }) => id)).not.toContain(view.round.id);
});

test('deleting a shared round leaves the strokes to the group, and hands it on', async () => {
  const view = await startRoundOn(course, ann, { others: [{ userId: bo.id }] });
  await sendScores(ann, view, [[5], [4]]);
  await ann.api('DELETE /rounds/:id', at(view));

  await expect(ann.api('GET /rounds/:id', at(view))).rejects.toMatchObject({ status: 404 });
  const { round, scores, players } = await bo.api('GET /rounds/:id', at(view));
  expect(scores.map(({ strokes }) => strokes)).toEqual([5, 4]);
  expect([round.ownerId, players[1].isScorer]).toEqual([bo.id, true]);
});

test('a note is seen by its golfer alone', async () => {
  const view = await startRoundOn(course, ann, { others: [{ userId: bo.id }] });
  const params = { id: view.round.id, playerId: view.players[0].id };
  const own = await ann.api('PUT /rounds/:id/players/:playerId', { params, body: { note: 'Keep the head still' } });

  expect(own.players[0].note).toBe('Keep the head still');
  expect(JSON.stringify(await bo.api('GET /rounds/:id', at(view)))).not.toContain('head still');
});

test('a card keeps the tee that the phone had', async () => {
  const { players } = await startRoundOn(course, ann, {
    own: { tee: aTee({ rating: 70, slope: 130 }), handicapIndex: 11.3 },
  });
  expect(players[0].tee).toMatchObject({ rating: 70, slope: 130 });
  expect(players[0].courseHandicap).toBeCloseTo(11);
});

test.each([
  ['date', { date: '2999-01-01', source: 'manual' }],
  ['date', { date: '2026-02-30' }],
  ['startedAt', { startedAt: 'yesterday' }],
  ['adjustedGross', { adjustedGross: 17 }],
  ['teeId', { teeId: randomUUID() }],
  ['courseId', { courseId: randomUUID() }],
  ['holes', { holes: [1, 1] }],
  ['players', { others: Array.from({ length: 8 }, () => ({ name: 'Guest' })) }],
  ['players', { others: [{ userId: randomUUID() }] }],
  ['players.1.name', { others: [{ name: 'A\0B' }] }],
])('a bad round is refused, naming %s', async (field, fields) => {
  const refusal = { status: 400, fields: { [field]: expect.any(String) } };
  await expect(startRoundOn(course, ann, fields)).rejects.toMatchObject(refusal);
});

test('a live round from a clock a year fast is kept, dated today', async () => {
  const { round } = await startRoundOn(course, ann, { date: '2999-01-01', startedAt: '2999-01-01T09:00:00Z' });
  expect(round.date).toBe(round.startedAt.slice(0, 10));
  expect(Date.parse(round.startedAt)).toBeLessThanOrEqual(Date.now());
});
