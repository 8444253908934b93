import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { OfflineError } from '../../app/src/services/api/errors';
import { aTee } from '../support/golf';
import { runApp } from '../support/phone';
import { startTestServer } from '../support/server';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const noSignal = () => Promise.reject(new OfflineError());

async function open(golfer, transport, options) {
  const app = await runApp(golfer, transport, options);
  onTestFinished(app.crash);
  return app;
}

async function playHoles(app, strokes, fields = {}) {
  const [id, playerId] = [randomUUID(), randomUUID()];
  const players = [{ id: playerId, userId: app.userId, name: 'Sam', tee: aTee(), handicapIndex: null }];
  const outing = { courseId: null, courseName: 'Test Links', teeId: null, date: '2026-06-01', source: 'live' };
  await app.rounds.start({ id, ...outing, players, ...fields });
  for (const [at, count] of strokes.entries())
    await app.rounds.score(id, [{ playerId, hole: at + 1, changes: { strokes: count } }]);
  return { id, playerId };
}

const strokesIn = ({ scores }) => scores.toSorted((a, b) => a.hole - b.hole).map(({ strokes }) => strokes);
const storedStrokes = async (golfer, id) => strokesIn(await golfer.api('GET /rounds/:id', { params: { id } }));

test('known fault: a failed upload is retried by itself, and each score arrives once', async () => {
  const golfer = await server.addGolfer();
  let losesReplies = true;
  const app = await open(golfer, (request) =>
    server.transport(request).then((reply) => (losesReplies ? noSignal() : reply)),
  );
  const { id } = await playHoles(app, [4, 5]);
  await expect.poll(() => app.outbox.status.getState().isStalled).toBe(true);

  losesReplies = false;
  await expect.poll(app.unsent, { timeout: 20_000 }).toEqual([]);
  const stored = await golfer.api('GET /rounds/:id', { params: { id } });
  expect(strokesIn(stored)).toEqual([4, 5]);
});

test('the reply to a repeated score does not hide a change that the phone has missed', async () => {
  const golfer = await server.addGolfer();
  let losesReplies = true;
  const app = await open(golfer, (request) =>
    server.transport(request).then((reply) => (losesReplies && request.method === 'PUT' ? noSignal() : reply)),
  );
  const { id, playerId } = await playHoles(app, [4]);
  await app.sync();
  const scores = [{ playerId, hole: 2, strokes: 5, editedAt: new Date().toISOString() }];
  await golfer.api('PUT /rounds/:id/scores', { params: { id }, body: { deviceId: 'watch', scores } });

  losesReplies = false;
  await app.sync();
  expect(strokesIn(app.shownRound(id))).toEqual([4, 5]);
});

test('a round played with no signal survives a restart and an expired token', async () => {
  const golfer = await server.addGolfer();
  const first = await open(golfer, noSignal);
  const { id } = await playHoles(first, [4, 5, 3]);
  first.crash();

  let signOuts = 0;
  const expired = await open({ ...golfer, token: 'expired' }, server.transport, {
    disk: first.disk,
    onSignedOut: () => signOuts++,
  });
  expect(strokesIn(expired.shownRound(id))).toEqual([4, 5, 3]);
  await expired.outbox.flush();
  expect(signOuts).toBe(1);
  expired.crash();

  await (await open(golfer, server.transport, { disk: first.disk })).sync();
  expect(await storedStrokes(golfer, id)).toEqual([4, 5, 3]);
});

test('a round played offline arrives although a partner has since left Parlark or blocked the scorer', async () => {
  const [golfer, blocker] = await Promise.all([server.addGolfer(), server.addGolfer()]);
  await blocker.api('PUT /blocks/:id', { params: { id: golfer.id } });
  const app = await open(golfer, server.transport);
  const players = Object.entries({ Sam: golfer.id, Bo: blocker.id, Cy: randomUUID() }).map(([name, userId]) => {
    return { id: randomUUID(), userId, name, tee: aTee(), handicapIndex: null };
  });
  const { id } = await playHoles(app, [], { players });
  await app.rounds.score(
    id,
    players.map((player, at) => ({ playerId: player.id, hole: 1, changes: { strokes: 4 + at } })),
  );
  await app.sync();

  const stored = await golfer.api('GET /rounds/:id', { params: { id } });
  expect(stored.players).toMatchObject([
    { userId: golfer.id },
    { name: 'Bo', userId: null },
    { name: 'Cy', userId: null },
  ]);
  expect(strokesIn(stored).sort()).toEqual([4, 5, 6]);
  expect((await blocker.api('GET /rounds', {})).rounds).toEqual([]);
});

test('a refused round is set aside with its scores in sight, and holds back nothing else', async () => {
  const golfer = await server.addGolfer();
  const app = await open(golfer, server.transport);
  const refused = await playHoles(app, [6, 7], { source: 'manual', date: '2099-01-01' });
  const sound = await playHoles(app, [4]);
  await app.sync();

  expect(await storedStrokes(golfer, sound.id)).toEqual([4]);
  expect(app.unsent().map(({ refusal }) => refusal?.message)).toEqual([
    expect.stringContaining('future'),
    undefined,
    undefined,
  ]);
  expect(strokesIn(app.shownRound(refused.id))).toEqual([6, 7]);
  await app.outbox.discard(app.unsent()[0].key);
  expect([app.unsent(), app.shownRound(refused.id)]).toEqual([[], undefined]);
});

test('scores that waited go as one request, and one that is refused does not take the rest with it', async () => {
  const [scorer, partner] = await Promise.all([server.addGolfer(), server.addGolfer()]);
  const sent = [];
  let hasSignal = false;
  const app = await open(scorer, (request) =>
    hasSignal ? (sent.push(request), server.transport(request)) : noSignal(),
  );
  const { id, playerId } = await playHoles(app, Array(16).fill(4));
  hasSignal = true;
  await app.outbox.flush();
  expect(sent.map(({ method }) => method)).toEqual(['POST', 'PUT']);

  const joined = { id: randomUUID(), userId: partner.id, tee: aTee() };
  await app.rounds.adopt(await scorer.api('POST /rounds/:id/players', { params: { id }, body: joined }));
  await partner.api('POST /rounds/:id/complete-own', { params: { id } });
  hasSignal = false;
  for (const cell of [
    { playerId, hole: 17 },
    { playerId: joined.id, hole: 17 },
    { playerId, hole: 18 },
  ]) {
    await app.rounds.score(id, [{ ...cell, changes: { strokes: 4 } }]);
  }
  hasSignal = true;
  await app.outbox.flush();
  expect(await storedStrokes(scorer, id)).toEqual(Array(18).fill(4));
  expect(app.unsent()).toMatchObject([{ refusal: { code: 'forbidden' } }]);
});

test('a write that is over its rate waits without holding up scores', async () => {
  const golfer = await server.addGolfer();
  const tooMany = { status: 429, body: { error: { code: 'too_many', message: 'Slow down.' } }, serverTime: null };
  const app = await open(golfer, async (request) => (request.path === '/me' ? tooMany : server.transport(request)));
  await app.profile.update({ units: 'metres' });
  const { id } = await playHoles(app, [4, 5]);
  await app.outbox.flush();
  expect(await storedStrokes(golfer, id)).toEqual([4, 5]);
  expect(app.unsent().map(({ route, refusal }) => [route, refusal])).toEqual([['PUT /me', undefined]]);
});

test('one damaged entry costs only that entry, and the golfer is told', async () => {
  const golfer = await server.addGolfer();
  const first = await open(golfer, noSignal);
  const { id } = await playHoles(first, [4, 5, 3]);
  const { key } = first.unsent()[2];
  first.crash();
  first.disk.entries.set(
    [...first.disk.entries.keys()].find((name) => name.endsWith(key)),
    '{"key":"tru',
  );

  const second = await open(golfer, server.transport, { disk: first.disk });
  await second.sync();
  expect(await storedStrokes(golfer, id)).toEqual([4, 3]);
  expect(second.outbox.queue.getState().damaged).toEqual([key]);
});

test('a damaged copy of a synced round is fetched again', async () => {
  const golfer = await server.addGolfer();
  const first = await open(golfer, server.transport);
  const { id } = await playHoles(first, [4, 5]);
  await first.sync();
  first.crash();
  for (const key of first.disk.entries.keys()) if (key.endsWith(id)) first.disk.entries.set(key, '\0');

  const second = await open(golfer, server.transport, { disk: first.disk });
  await second.sync();
  expect(strokesIn(await second.rounds.open(id))).toEqual([4, 5]);
});

test('a score that a full disk refuses is not shown as saved', async () => {
  const app = await open(await server.addGolfer(), noSignal);
  const { id, playerId } = await playHoles(app, [4]);
  app.disk.isFull = true;
  await expect(app.rounds.score(id, [{ playerId, hole: 2, changes: { strokes: 5 } }])).rejects.toThrow(
    'Free some space',
  );
  expect(strokesIn(app.shownRound(id))).toEqual([4]);
});

test("a Wi-Fi sign-in page's answer settles nothing", async () => {
  const app = await open(await server.addGolfer(), async () => ({ status: 200, body: {}, serverTime: null }));
  await playHoles(app, [4]);
  await app.sync();
  expect(app.unsent().map(({ refusal }) => refusal)).toEqual([undefined, undefined]);
  expect(app.syncState.getState()).toMatchObject({ hasCaughtUp: false, error: expect.any(OfflineError) });
});
