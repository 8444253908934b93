// Every route in the contract, and every room, tried against one golfer's real ids by callers who have no right to them.
// A route added later is tried too, with no change here.
import { randomUUID } from 'node:crypto';
import { routes } from '@parlark/contract/routes';
import { newGame } from '@parlark/rules/games/setup';
import { openSession } from '@parlark/server/auth/sessions';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { addCourse, sendScores, startRoundOn } from '../support/play';
import { sampleInput } from '../support/sampleInput';
import { proFor, startTestServer } from '../support/server';
import { befriend, openChat, openSocket, say } from '../support/together';

const SECRET = /secret-(address|guest|group|message|note)/;
const MEMBERS_ONLY = /\/(rounds|threads)\/:id/;
const HIDDEN_BY_A_BLOCK = /\/(golfers|friends|blocks)\/:id|\/invites\/:code\//;

/** It says `ok` for any round that the caller is not in, real or not, so that it can be repeated. */
const SAME_FOR_ANYONE = 'POST /rounds/:id/decline';

let server, vera, ids;
const outsiders = {};

const signIn = (userId, scope = 'full') => openSession(server.db, { userId, scope, deviceName: 'Test' });

async function chatAndMessage(others, name, roundId) {
  const thread = await openChat(vera, others, name);
  return { threadId: thread.id, messageId: (await say(vera, thread, 'secret-message', { roundId })).id };
}

beforeAll(async () => {
  server = await startTestServer();
  vera = await server.addGolfer({ displayName: 'Vera', email: 'secret-address@parlark.test' });
  const [friend, stranger, blocked] = await Promise.all([1, 2, 3].map(() => server.addGolfer(proFor(30))));
  await befriend(vera, friend, blocked);

  const course = await addCourse(vera);
  const others = [{ name: 'secret-guest' }, { userId: blocked.id }];
  const view = await startRoundOn(course, vera, { others, games: [newGame('skins', randomUUID())] });
  const params = { id: view.round.id };
  await sendScores(vera, view, [[4], [5]]);
  await vera.api('PUT /rounds/:id/players/:playerId', {
    params: { ...params, playerId: view.players[0].id },
    body: { note: 'secret-note' },
  });
  ids = {
    roundId: view.round.id,
    playerId: view.players[1].id,
    gameId: view.games[0].id,
    courseId: course.course.id,
    teeId: course.tees[0].id,
    userId: vera.id,
    memberIds: [vera.id],
    sessionId: (await vera.api('GET /me/devices')).devices[0].id,
  };

  const { invite } = await vera.api('POST /rounds/:id/invite', { params });
  outsiders.stranger = {
    ...stranger,
    knows: { ...(await chatAndMessage([friend], 'secret-group', params.id)), code: '0000000000' },
  };
  outsiders['blocked golfer'] = {
    ...blocked,
    knows: { ...(await chatAndMessage([blocked], undefined, params.id)), code: invite.code },
  };
  await vera.api('PUT /blocks/:id', { params: { id: blocked.id } });
});
afterAll(() => server.close());

/** What `id` means under each path. */
const ID_UNDER = {
  threads: 'threadId',
  golfers: 'userId',
  friends: 'userId',
  blocks: 'userId',
  courses: 'courseId',
  tees: 'teeId',
  me: 'sessionId',
};

async function attempt(route, token, knows) {
  const known = { ...ids, ...knows, ids: ids.roundId, q: 'Vera' };
  known.id = known[ID_UNDER[route.split('/')[1]] ?? 'roundId'];
  const input = sampleInput(
    routes[route],
    (field, { format }) => known[field] ?? (format === 'uuid' ? known.roundId : undefined),
  );
  return server
    .as(token)(route, input)
    .then(
      (reply) => ({ status: 200, said: JSON.stringify(reply) }),
      ({ status, message }) => ({ status, said: message }),
    );
}

async function verasWorld() {
  const { exportedAt, ...held } = await vera.api('GET /me/export');
  return [
    held,
    await vera.api('GET /rounds/:id/links', { params: { id: ids.roundId } }),
    await vera.api('GET /threads'),
  ];
}

test('a caller who is signed out gets 401 from every route that is not public, and from every room', async () => {
  const { knows, id: userId } = outsiders.stranger;
  const revoked = await signIn(userId);
  await server.as(revoked)('POST /auth/logout');
  const socket = await openSocket(server);

  for (const token of [undefined, revoked]) {
    for (const [route, { access }] of Object.entries(routes)) {
      const { status, said } = await attempt(route, token, knows);
      expect.soft(said, route).not.toMatch(SECRET);
      if (access !== 'public') expect.soft(status, route).toBe(401);
    }
    for (const room of [{}, { roundId: ids.roundId }, { threadId: knows.threadId }]) {
      expect(await socket.join({ token }, room)).toMatchObject({ type: 'error', code: 'signed_out' });
    }
  }
});

describe.each(['blocked golfer', 'stranger'])('a %s', (role) => {
  test('learns nothing from any route, and changes nothing', async () => {
    const { id: userId, knows } = outsiders[role];
    const before = await verasWorld();
    for (const route of Object.keys(routes).filter((name) => name !== 'DELETE /me')) {
      const token = await signIn(userId);
      const { status, said } = await attempt(route, token, knows);
      const isHidden =
        (MEMBERS_ONLY.test(route) && route !== SAME_FOR_ANYONE) ||
        (role !== 'stranger' && HIDDEN_BY_A_BLOCK.test(route));
      expect.soft(said, route).not.toMatch(SECRET);
      expect.soft(isHidden ? [404] : [200, 400, 403, 404, 409, 415], `${route}: ${said}`).toContain(status);
      if (role !== 'stranger' && routes[route].access !== 'public') expect.soft(said, route).not.toContain('Vera');
    }
    expect(await verasWorld()).toEqual(before);
  });

  test('is kept out of every room', async () => {
    const [socket, token] = [await openSocket(server), await signIn(outsiders[role].id)];
    for (const room of [{ roundId: ids.roundId }, { threadId: outsiders[role].knows.threadId }]) {
      expect(await socket.join({ token }, room)).toMatchObject({ type: 'error', code: 'not_found', ...room });
    }
  });
});

test('a watch’s token opens its golfer’s rounds and no other room', async () => {
  const watch = { token: await signIn(vera.id, 'play') };
  const socket = await openSocket(server);
  expect(await socket.join(watch, { roundId: ids.roundId })).toMatchObject({ type: 'joined' });
  for (const room of [{}, { threadId: outsiders.stranger.knows.threadId }]) {
    expect(await socket.join(watch, room)).toMatchObject({ code: 'forbidden' });
  }
});
