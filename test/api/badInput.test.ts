// Every route and socket message in the contract, with one part of a sound request replaced by something hostile.
import { randomUUID } from 'node:crypto';
import { routes } from '@parlark/contract/routes';
import { newGame } from '@parlark/rules/games/setup';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addCourse, startRoundOn } from '../support/play';
import { sampleInput } from '../support/sampleInput';
import { proFor, startTestServer } from '../support/server';
import { befriend, openChat, openSocket, say } from '../support/together';

/** Raise it for a longer search. */
const numRuns = Number(process.env.BAD_INPUT_RUNS ?? 25);

/** Stands for nesting too deep for JSON.stringify to write. */
const DEEP = 'deeply nested';

const NUMBERS = [-1, 0, 0.5, 19, 2 ** 15, 2 ** 31, 2 ** 53 - 1, -(2 ** 53), 1e308, 5e-324];
const TEXTS = [
  '',
  ' ',
  'a\0b',
  '\ud800',
  '\u202e\u200b\u0301',
  '𝕲👩‍👩‍👧İß',
  "'; --",
  '%_\\',
  'a:* & !(',
  '__proto__',
  'constructor',
];
const TIMES = ['0000-01-01', '2026-02-30', '9999-12-31', '9999-12-31T23:59:59-23:59', '1900-01-01T00:00:00Z'];
const SHAPES = [null, undefined, true, [], {}, [null], [[]], JSON.parse('{"__proto__":{"isPro":true}}'), DEEP];
const HUGE = ['x'.repeat(3000), 'x'.repeat(300_000), Array(20_000).fill(1)];
const HOSTILE = [...NUMBERS, ...TEXTS, ...TIMES, ...SHAPES, ...HUGE, '00000000-0000-0000-0000-000000000000'];

let server, course;
beforeAll(async () => {
  server = await startTestServer();
  course = await addCourse(await server.addGolfer());
});
afterAll(() => server.close());

/** A Pro golfer with a friend, a chat and a round, so that a request gets past the checks on who may ask. */
async function aGolferWithEverything() {
  const [golfer, friend] = await Promise.all([server.addGolfer(proFor(30)), server.addGolfer()]);
  await befriend(golfer, friend);
  const fields = { others: [{ name: 'Ann' }], games: [newGame('skins', randomUUID())] };
  const [{ round, players, games }, thread] = await Promise.all([
    startRoundOn(course, golfer, fields),
    openChat(golfer, [friend], 'Club'),
  ]);
  const ids = {
    roundId: round.id,
    playerId: players[1].id,
    gameId: games[0].id,
    courseId: round.courseId,
    teeId: round.teeId,
  };
  const messageId = (await say(golfer, thread, 'Hello')).id;
  const under = { rounds: round.id, courses: round.courseId, threads: thread.id };
  return { token: golfer.token, ids: { ...ids, messageId, userId: golfer.id, memberIds: [friend.id] }, under, friend };
}

function pathsIn(value, path = []) {
  const children =
    typeof value === 'object' && value ? Object.entries(value).slice(0, Array.isArray(value) ? 1 : Infinity) : [];
  return [path, ...children.flatMap(([key, child]) => pathsIn(child, [...path, key]))];
}

function replacing(value, [key, ...rest], hostile) {
  if (key === undefined) return hostile;
  return Object.assign(structuredClone(value), { [key]: replacing(value[key], rest, hostile) });
}

const spoiled = (sound, paths) =>
  fc
    .tuple(fc.constantFrom(...paths), fc.noBias(fc.constantFrom(...HOSTILE)))
    .map(([path, hostile]) => replacing(sound, path, hostile));

const asJson = (value) => JSON.stringify(value)?.replace(`"${DEEP}"`, '['.repeat(50_000) + ']'.repeat(50_000));
const inUrl = (value) => encodeURIComponent(String(value).slice(0, 3000).toWellFormed());

function send(route, token, { params, query, body }) {
  const [method, pattern] = route.split(' ');
  const search = Object.entries(query ?? {}).map(([name, value]) => `${name}=${inUrl(value)}`);
  const url = `${server.url}${pattern.replace(/:(\w+)/g, (_, name) => inUrl(params[name]))}?${search.join('&')}`;
  return fetch(url, { method, headers: { authorization: `Bearer ${token}` }, body: asJson(body) });
}

const takesInput = Object.entries(routes).filter(([, spec]) => spec.params || spec.query || spec.body || spec.upload);

test.each(takesInput)('%s answers bad input with a reason, never a fault', async (route, spec) => {
  const { token, ids, under, friend } = await aGolferWithEverything();
  const valueFor = (field, { format }) => ids[field] ?? (format === 'uuid' ? randomUUID() : undefined);
  const requests = (spec.body ? [/Ids?$/, /./] : [/./]).map((optional) => {
    const sound = { ...(spec.upload && { body: 'bytes' }), ...sampleInput(spec, valueFor, optional) };
    if (sound.params?.id) sound.params.id = under[route.split('/')[1]] ?? friend.id;
    return spoiled(
      sound,
      pathsIn(sound).filter((path) => path.length > 1 || path[0] === 'body'),
    );
  });

  const isAnswered = fc.asyncProperty(fc.oneof(...requests), async (request) => {
    const reply = await send(route, token, request);
    const said = await reply.text();
    expect(reply.status, said).toBeLessThan(500);
    expect(said).not.toMatch(/node_modules|\.ts:\d/);
    if (!reply.ok)
      expect(JSON.parse(said).error).toMatchObject({ code: expect.any(String), message: expect.any(String) });
  });
  await fc.assert(isAnswered, { seed: 11, numRuns, endOnFailure: true });
});

test('a socket answers a bad message with an error or a clean close, and the server lives on', async () => {
  const { token, ids } = await aGolferWithEverything();
  const messages = [
    { type: 'join', roundId: ids.roundId, token },
    { type: 'leave', threadId: ids.roundId },
    { type: 'ping' },
  ];
  const TOO_BIG = 1009;

  const isAnswered = fc.asyncProperty(
    fc.oneof(...messages.map((sound) => spoiled(sound, pathsIn(sound)))),
    async (message) => {
      const client = await openSocket(server);
      client.socket.send(asJson(message) ?? '');
      client.send({ type: 'ping' });
      expect([{ type: 'pong' }, TOO_BIG]).toContainEqual(await Promise.race([client.next('pong'), client.closed]));
      client.socket.terminate();
    },
  );
  await fc.assert(isAnswered, { seed: 11, numRuns: numRuns * 4, endOnFailure: true });
  expect({}.isPro).toBeUndefined();
});
