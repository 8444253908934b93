// The main calls as another program makes them: plain HTTP, with every optional field left out.
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { PARS } from '../support/golf';
import { startTestServer } from '../support/server';

const [courseId, teeId, own, guest] = Array.from({ length: 4 }, () => randomUUID());
let server, token, user;

async function send(method, path, body, status = 200) {
  const headers = { authorization: `Bearer ${token}` };
  const response = await fetch(server.url + path, { method, headers, body: JSON.stringify(body) });
  const reply = await response.json();
  expect(response.status, reply.error?.message).toBe(status);
  return reply;
}

const aRound = (fields) => ({ id: randomUUID(), courseId, teeId, date: '2026-06-01', source: 'live', ...fields });
const skins = (terms) => [{ id: randomUUID(), type: 'skins', stakeCents: 100, ...terms }];

beforeAll(async () => {
  server = await startTestServer();
  ({ token, user } = await send('POST', '/auth/signup', { email: 'ann@parlark.test', password: 'three wood fade' }));
  const holes = PARS.map((par, at) => ({ number: at + 1, par }));
  const tees = [
    { id: teeId, name: 'White', gender: 'male', rating: 72, slope: 113 },
    { id: randomUUID(), name: 'Red', gender: 'female' },
  ];
  await send('POST', '/courses', { id: courseId, name: 'Bare Links', lat: 52.1, lng: -1.2, holes, tees });
  for (const adjustedGross of [90, 85, 80]) {
    await send('POST', '/rounds', aRound({ source: 'manual', adjustedGross, players: [{ id: own }] }));
  }
});
afterAll(() => server.close());

test('a player with only an id is the caller', async () => {
  expect((await send('GET', '/handicap')).estimate).toBe(6);
});

test('an empty query value counts as left out', async () => {
  expect((await send('GET', '/courses?q=bare&lat=&lng=')).courses).toMatchObject([{ id: courseId }]);
  expect(await send('GET', '/stats?period=')).toEqual(await send('GET', '/stats?period=last20'));
});

test('a game with no handicaps given is played gross where stroke indexes are unknown', async () => {
  const players = [
    { id: own, userId: user.id },
    { id: guest, name: 'Bo' },
  ];
  const path = `/rounds/${(await send('POST', '/rounds', aRound({ players, games: skins() }))).round.id}`;
  const scores = [own, guest].map((playerId, at) => ({ playerId, hole: 1, strokes: 4 + at, editedAt: new Date() }));
  await send('PUT', `${path}/scores`, { deviceId: 'script', scores });
  await send('POST', `${path}/complete`);
  await send('POST', `${path}/post`);
  expect(await send('GET', path)).toMatchObject({
    round: { status: 'posted' },
    games: [{ settings: { net: false } }],
    balances: { [own]: 100, [guest]: -100 },
  });
  await send('DELETE', path);
  await send('GET', path, undefined, 404);
});

test('a game that asks for strokes is refused there, and never quietly played gross', async () => {
  const players = (handicap) => [{ id: own }, { id: guest, name: 'Bo', ...handicap }];
  for (const fields of [
    { players: players({ courseHandicap: 11 }), games: skins() },
    { players: players(), games: skins({ settings: { net: true } }) },
  ]) {
    expect((await send('POST', '/rounds', aRound(fields), 400)).error.fields.games).toContain('stroke index');
  }
});
