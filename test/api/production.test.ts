// The production entry as an operator runs it: a process of its own, with no stand-in.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { routes } from '@parlark/contract/routes';
import { openDatabase } from '@parlark/server/database/connect';
import { createLog } from '@parlark/server/log';
import { serverPath } from '@parlark/server/paths';
import { readSettings } from '@parlark/server/settings';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { TEST_LOGINS, TEST_PASSWORD } from '../../dev/common/testLogins';
import { claimForDevelopment, withDatabaseName } from '../../dev/server/database';
import { createThrowAwayDatabase } from '../support/server';
import { openSocket } from '../support/together';

/** Empty values keep a developer's own `.env` from bringing in a real service. */
const NO_SERVICES = { SMTP_URL: '', APPLE_KEY_FILE: '', PLAY_KEY_FILE: '' };
const GOLFER = { email: 'ann@parlark.test', password: 'three wood fade' };

let database, direct, proxied, token;

async function startProduction(settings) {
  const env = { ...process.env, ...NO_SERVICES, PORT: '0', LISTEN_ON: '127.0.0.1', LOG_LEVEL: 'info', ...settings };
  const child = spawn(process.execPath, ['--import', 'tsx', serverPath('src/main.ts')], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const closed = once(child, 'close');
  const log = [];
  const lines = createInterface(child.stdout).on('line', (line) => log.push(JSON.parse(line)));
  await Promise.race([once(lines, 'line'), closed]);
  const url = `http://127.0.0.1:${log[0].port}`;
  return {
    url,
    log,
    ask: (path, body, headers) =>
      fetch(url + path, {
        method: body ? 'POST' : 'GET',
        headers: { authorization: `Bearer ${token}`, ...headers },
        body: JSON.stringify(body),
      }),
    stop() {
      child.kill();
      return closed;
    },
  };
}

beforeAll(async () => {
  database = await createThrowAwayDatabase();
  [direct, proxied] = await Promise.all(
    ['0', '1'].map((TRUSTED_PROXIES) => startProduction({ DATABASE_URL: database.url, TRUSTED_PROXIES })),
  );
  ({ token } = await (await direct.ask('/auth/signup', GOLFER)).json());
});
afterAll(async () => {
  await Promise.all([direct?.stop(), proxied?.stop()]);
  await database.drop();
});

test('two processes that start together on an empty database both serve it', async () => {
  expect((await direct.ask('/health')).status).toBe(200);
  expect((await (await proxied.ask('/me')).json()).user.email).toBe(GOLFER.email);
});

test('no test login, dev route or test receipt works', async () => {
  const replies = await Promise.all([
    direct.ask('/auth/login', { email: TEST_LOGINS.pro.email, password: TEST_PASSWORD }),
    direct.ask('/dev/inbox'),
    direct.ask('/subscription/verify', { store: 'apple', receipt: 'test-1' }),
  ]);
  expect(replies.map(({ status }) => status)).toEqual([401, 404, 503]);
});

test('the dev server refuses a database that production has served', async () => {
  await expect(claimForDevelopment(database.url)).rejects.toThrow('must not get test logins');
});

test('an API reply cannot be sniffed, framed or run as a page', async () => {
  const { headers } = await direct.ask('/health');
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-security-policy': "default-src 'none';frame-ancestors 'none'",
    'strict-transport-security': expect.stringContaining('max-age='),
    'x-content-type-options': 'nosniff',
  });
});

test('a page gets security headers that leave plain http working', async () => {
  const { headers } = await direct.ask('/privacy');
  expect(headers.get('content-security-policy')).toContain("default-src 'self'");
  expect(headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
  expect([headers.get('x-content-type-options'), headers.get('x-powered-by')]).toEqual(['nosniff', null]);
});

test('a forwarded address counts only behind a trusted proxy, and an IPv6 network counts as one', async () => {
  const tryFrom = async (server, address) =>
    (await server.ask('/invites/2222222222', undefined, { 'x-forwarded-for': address })).status;
  const { requests } = routes['GET /invites/:code'].rate;
  for (const server of [direct, proxied]) {
    await Promise.all(Array.from({ length: requests }, (_, at) => tryFrom(server, `2001:db8::${at}`)));
  }
  expect(await tryFrom(direct, '192.0.2.1')).toBe(429);
  expect(await tryFrom(proxied, '192.0.2.1')).toBe(404);
  expect(await tryFrom(proxied, '2001:db8:0:1::1')).toBe(404);
  expect(await tryFrom(proxied, '192.0.2.1, 2001:db8::ffff')).toBe(429);
});

test('a signal ends the process cleanly, and its log holds no token, address or position', async () => {
  await direct.ask('/courses?lat=52.123456&lng=-1.654321');
  const socket = await openSocket(direct);
  await socket.join({ token });
  expect(await direct.stop()).toEqual([0, null]);
  await socket.closed;
  expect(direct.log).toContainEqual(expect.objectContaining({ route: 'GET /courses', status: 200 }));
  for (const secret of [token, GOLFER.email, GOLFER.password, '52.123456', '2222222222', '127.0.0.1', '2001:db8']) {
    expect(JSON.stringify(direct.log)).not.toContain(secret);
  }
});

test('a missing or broken database gets a message that says what to set', async () => {
  const open = (url) => openDatabase(url, createLog('silent'));
  expect(() => readSettings({})).toThrow(/^DATABASE_URL: set it to/);
  expect(() => readSettings({ DATABASE_URL: 'postgres://me:pa#ss@localhost/golf' })).toThrow(/percent-encode/);
  await expect(open(withDatabaseName(database.url, 'parlark_missing'))).rejects.toThrow(/^Cannot reach.*DATABASE_URL/);

  const readOnly = new URL(database.url);
  readOnly.searchParams.set('options', '-c default_transaction_read_only=on');
  await expect(open(readOnly.href)).rejects.toThrow(/^Cannot migrate.*read-only.*DATABASE_URL/);
});

test('the health check fails once the database is gone', async () => {
  await database.drop();
  expect((await proxied.ask('/health')).status).toBe(503);
});
