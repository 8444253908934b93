// The same journey against the real server and the in-memory one, so that tests which use the latter can be believed.
import { afterAll, beforeAll, expect, test } from 'vitest';
import { OfflineError } from '../../app/src/services/api/errors';
import { createMemoryServer } from '../standIns/memoryServer';
import { PARS } from '../support/golf';
import { addCourse, sendScores, startRoundOn } from '../support/play';
import { checkedApi, startTestServer } from '../support/server';

const servers = {};
let course;
beforeAll(async () => {
  servers.real = await startTestServer();
  course = await addCourse(await servers.real.addGolfer());
  servers['in-memory'] = createMemoryServer({ courses: [course] });
});
afterAll(() => servers.real.close());

test.each(['real', 'in-memory'])('the %s server takes a golfer from sign-up to a deleted account', async (kind) => {
  const { transport } = servers[kind];
  const login = { email: 'contract@parlark.test', password: 'three long irons' };
  const visitor = checkedApi(transport);
  await visitor('POST /auth/signup', { body: { ...login, displayName: 'Sam' } });
  await expect(visitor('POST /auth/login', { body: { ...login, password: 'two short putts' } })).rejects.toMatchObject({
    status: 401,
  });
  const { token, user } = await visitor('POST /auth/login', { body: login });
  const api = checkedApi(transport, token);
  const golfer = { id: user.id, api };
  expect(await api('PUT /me', { body: { units: 'metres', isPro: true } })).toMatchObject({
    user: { units: 'metres', isPro: false },
  });

  const view = await startRoundOn(await api('GET /courses/:id', { params: course.course }), golfer, {
    others: [{ name: 'Ann' }],
  });
  const params = { id: view.round.id };
  await expect(sendScores(golfer, view, [[16]])).rejects.toMatchObject({
    status: 400,
    fields: { 'scores.0.strokes': expect.any(String) },
  });
  await expect(api('POST /rounds/:id/post', { params })).rejects.toMatchObject({ status: 409 });
  expect((await sendScores(golfer, view, [[{ strokes: 4, putts: 2 }]])).scores).toMatchObject([{ gir: true }]);
  await sendScores(golfer, view, [PARS, PARS]);
  await api('POST /rounds/:id/complete', { params });
  expect((await api('POST /rounds/:id/post', { params })).round).toMatchObject({ status: 'posted', grossScore: 72 });
  expect(await api('GET /stats', { query: { period: 'last5' } })).toMatchObject({
    rounds: 1,
    stats: { scoringAverage: 72 },
  });

  await api('DELETE /rounds/:id', { params });
  await expect(api('GET /rounds/:id', { params })).rejects.toMatchObject({ status: 404 });
  expect(await api('GET /rounds')).toEqual({ rounds: [] });
  await api('DELETE /me');
  await expect(api('GET /me')).rejects.toMatchObject({ status: 401, code: 'account_deleted' });
});

test('the in-memory server delays, fails and refuses when told to', async () => {
  const server = createMemoryServer();
  const ask = (timeoutMs) => server.transport({ method: 'GET', path: '/me', timeoutMs });
  server.misbehave({ delayMs: 20 });
  await expect(ask(5)).rejects.toThrow(OfflineError);
  expect(await ask(1000)).toMatchObject({ status: 401 });
  server.misbehave({ fails: true });
  await expect(ask(1000)).rejects.toThrow(OfflineError);
  server.misbehave({ refuses: { status: 403, code: 'pro_required', message: 'This needs Pro.' } });
  expect(await ask(1000)).toMatchObject({ status: 403, body: { error: { code: 'pro_required' } } });
});
