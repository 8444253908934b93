import { once } from 'node:events';
import { createServer } from 'node:http';
import { realtimeBackground } from '@parlark/server/realtime/background';
import { SOCKET_LIMITS } from '@parlark/server/realtime/limits';
import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { addCourse, sendScores, startRoundOn } from '../support/play';
import { startTestServer } from '../support/server';
import { addGolfers, befriend, openChat, openSocket, say } from '../support/together';

// Golfers call one server, and their sockets are on another.
let server, other, ann, bo, view, round, thread, chat;

beforeAll(async () => {
  const environment = { LOG_LEVEL: 'silent' };
  server = await startTestServer({ environment });
  other = await startTestServer({ environment, databaseUrl: server.databaseUrl });
});
beforeEach(async () => {
  [ann, bo] = await addGolfers(server, 'Ann', 'Bo');
  await befriend(ann, bo);
  view = await startRoundOn(await addCourse(ann), ann, { others: [{ userId: bo.id }] });
  thread = await openChat(ann, [bo]);
  [round, chat] = [{ roundId: view.round.id }, { threadId: thread.id }];
});
afterAll(async () => {
  await other.close();
  await server.close();
});

async function joined(golfer, ...rooms) {
  const client = await openSocket(other);
  for (const room of rooms) expect(await client.join(golfer, room)).toEqual({ type: 'joined', ...room });
  return client;
}

const removeBo = () =>
  ann.api('DELETE /rounds/:id/players/:playerId', { params: { id: view.round.id, playerId: view.players[1].id } });

/** Sockets alone, on a port of their own, with tighter limits. `hear` hands them an event. */
async function startSockets(limits) {
  const http = createServer();
  let hear;
  const events = { subscribe: (listener) => ((hear = listener), () => {}) };
  const stop = realtimeBackground({ ...other.context, events }, { ...SOCKET_LIMITS, ...limits }).start(http);
  await once(http.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => stop().then(() => void http.close()));
  return { url: `http://127.0.0.1:${http.address().port}`, hear };
}

test('scores and messages cross between servers in order, once to each socket, and a score costs no query', async () => {
  const client = await joined(bo, round, chat, {});
  const queries = vi.spyOn(other.context.pool, 'query');
  await sendScores(ann, view, [[4]]);
  expect(await client.next('score')).toMatchObject({
    ...round,
    playerId: view.players[0].id,
    hole: 1,
    strokes: 4,
    editorId: ann.id,
  });
  expect(queries).not.toHaveBeenCalled();
  queries.mockRestore();

  const texts = ['⛳'.repeat(2000), 'Second'];
  for (const text of texts) await say(ann, thread, text);
  for (const text of texts) expect(await client.next('message')).toMatchObject({ ...chat, senderId: ann.id, text });
});

test('removal, a block and signing out each end membership', async () => {
  const [client, witness] = [await joined(bo, round, chat), await joined(ann, round)];
  await removeBo();
  expect(await client.next('left')).toMatchObject(round);
  await sendScores(ann, view, [[4]]);
  await witness.next('score');
  await ann.api('PUT /blocks/:id', { params: { id: bo.id } });
  expect(await client.next('left')).toMatchObject(chat);
  expect(client.heard).toEqual([]);

  await ann.api('POST /auth/logout');
  expect(await witness.closed).toBe(4401);
});

test('after the LISTEN connection is lost, members are told to catch up and those who left meanwhile are put out', async () => {
  const cy = await server.addGolfer();
  const [stays, removed, signedOut] = [await joined(ann, round), await joined(bo, round), await joined(cy, {})];
  const { pool } = server.context;
  await pool.query('delete from cards where user_id = $1', [bo.id]);
  await pool.query('delete from sessions where user_id = $1', [cy.id]);
  await pool.query(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'parlark-events'`);

  await stays.next('resync');
  expect([await removed.next('left'), await signedOut.closed]).toEqual([{ type: 'left', ...round }, 4401]);
  await sendScores(ann, view, [[5]]);
  expect(await stays.next('score')).toMatchObject({ strokes: 5 });
  expect(removed.heard).toEqual([]);
});

test('a malformed message gets an error, and an oversized one or a flood closes the socket', async () => {
  const client = await joined(bo, round);
  const odd = fc.sample(
    fc.record({ type: fc.constantFrom('join', 'score', 7), roundId: fc.jsonValue(), token: fc.jsonValue() }),
    { seed: 4, numRuns: 50 },
  );
  for (const text of [
    '{',
    'null',
    '[]',
    ...odd.map((message) => JSON.stringify(message)).filter(({ length }) => length < 300),
  ]) {
    client.socket.send(text);
    expect((await client.next('error')).code).toMatch(/invalid|signed_out/);
  }
  client.socket.send('a'.repeat(1025));
  expect(await client.closed).toBe(1009);

  const flooder = await joined(bo, round);
  for (let count = 0; count < 300; count++) flooder.send({ type: 'ping' });
  expect(await flooder.closed).toBe(1008);
});

test('a socket that stays silent or joins nothing is dropped, and one that answers is kept', async () => {
  const sockets = await startSockets({ roomsPerSocket: 1 });
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  const [lively, silent, idle] = [
    await openSocket(sockets),
    await openSocket(sockets, { autoPong: false }),
    await openSocket(sockets),
  ];
  await Promise.all([lively.join(bo, round), silent.join(bo, round)]);
  for (let beat = 0; beat < 2; beat++) {
    vi.advanceTimersByTime(SOCKET_LIMITS.heartbeatMs);
    await once(lively.socket, 'ping');
    expect(await lively.join(bo, chat)).toMatchObject({ message: 'A socket can be in at most 1 rooms.' });
  }
  expect([await silent.closed, await idle.closed]).toEqual([1006, 1006]);
});

test('a socket that does not read is dropped before its backlog grows', async () => {
  const sockets = await startSockets({});
  const slow = await openSocket(sockets);
  await slow.join(bo);
  const message = { type: 'friends', requestFrom: 'a'.repeat(100_000) };
  for (let count = 0; count < 500; count++) sockets.hear({ type: 'inbox', userIds: [bo.id], message });
  expect(await slow.closed).toBe(1006);
  expect(slow.heard.length).toBeLessThan(500);
});
