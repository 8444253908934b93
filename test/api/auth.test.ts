import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { latestCode } from '../support/inbox';
import { startTestServer } from '../support/server';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const [PASSWORD, NEW_PASSWORD] = ['three wood fade', 'bump and run'];
const SIGNED_OUT = { status: 401, code: 'signed_out' };

const anAddress = () => `${randomUUID()}@parlark.test`;
const post = (path, body) => server.signedOut(`POST /auth/${path}`, { body });
const refusalOf = (request) =>
  request.then(
    () => null,
    ({ status, code, message, fields }) => ({ status, code, message, fields }),
  );
const badField = (field, words = '') => ({ status: 400, fields: { [field]: expect.stringContaining(words) } });
const another = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');
const times = (count, request) => Promise.all(Array.from({ length: count }, () => refusalOf(request())));

async function signUp(fields) {
  const { token, user } = await post('signup', { email: anAddress(), password: PASSWORD, ...fields });
  return { ...user, token, api: server.as(token) };
}

async function codeFor(email) {
  await post('code/request', { email });
  return latestCode(server, email);
}

describe('passwords', () => {
  test('a golfer signs up, signs in however the address is typed, and confirms it', async () => {
    const { id, email, api } = await signUp();
    const { user } = await post('login', { email: ` ${email.toUpperCase()} `, password: PASSWORD });
    expect(user).toMatchObject({ id, emailConfirmed: false });

    const code = await latestCode(server, email);
    expect(await refusalOf(post('code/verify', { email, code }))).toMatchObject(badField('code'));
    await api('POST /me/email/confirm', { body: { code } });
    expect((await api('GET /me')).user.emailConfirmed).toBe(true);
    expect(await refusalOf(signUp({ email }))).toMatchObject({ status: 409 });
  });

  test.each([
    ['email', undefined, 'Enter your e-mail'],
    ['email', 'ann@club', 'valid'],
    ['email', 'ann@club.test\r\nBcc: bo@club.test', 'valid'],
    ['email', 'a\0@club.test', 'valid'],
    ['password', 'short', 'at least 8'],
    ['password', 'x'.repeat(129), 'at most 128'],
    ['password', 'Password1', 'too easy'],
  ])('a bad %s is named: %j', async (field, value, words) => {
    expect(await refusalOf(signUp({ [field]: value }))).toMatchObject(badField(field, words));
  });

  test('a mistyped address can be corrected with the password, until it is confirmed', async () => {
    const [{ email: typo, api }, email] = [await signUp(), anAddress()];
    const correct = (to, password = PASSWORD) => refusalOf(api('PUT /me/email', { body: { email: to, password } }));
    const confirm = async (to) =>
      refusalOf(api('POST /me/email/confirm', { body: { code: await latestCode(server, to) } }));
    expect(await correct(email, 'wrong guess')).toMatchObject(badField('password'));
    expect(await correct((await server.addGolfer()).user.email)).toMatchObject({ status: 409 });

    expect(await correct(email)).toBeNull();
    expect(await confirm(typo)).toMatchObject(badField('code'));
    expect(await confirm(email)).toBeNull();
    expect(await correct(anAddress())).toMatchObject({ status: 409 });
  });

  test('no password, token or code is stored as it was sent', async () => {
    const { email, token } = await signUp();
    const { rows } = await server.db.execute(
      'select password_hash, token_hash, code_hash from users, sessions, mailed_codes',
    );
    expect(rows.flatMap(Object.values)).not.toContain(token);
    expect(rows.flatMap(Object.values)).not.toContain(await latestCode(server, email));
    expect(rows[0].password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2/);
  });

  test('ten wrong guesses shut the password, with the same replies whether or not there is an account', async () => {
    const { email } = await signUp();
    const guessAt = async (address) => {
      const guess = () => post('login', { email: address, password: 'wrong guess' });
      return [...(await times(10, guess)), (await refusalOf(guess())).code];
    };
    const known = await guessAt(email);
    expect(await guessAt(anAddress())).toEqual(known);
    expect([known[9].status, known[10]]).toEqual([401, 'rate_limited']);

    await post('code/verify', { email, code: await codeFor(email), password: NEW_PASSWORD });
    expect((await post('login', { email, password: NEW_PASSWORD })).user.email).toBe(email);
  });

  test('changing it needs the current one or a code, and signs out every other device', async () => {
    const { email, api } = await signUp();
    const elsewhere = server.as((await post('login', { email, password: PASSWORD })).token);
    const change = (currentPassword) => api('PUT /me/password', { body: { currentPassword, password: NEW_PASSWORD } });
    expect(await refusalOf(change('wrong guess'))).toMatchObject(badField('currentPassword'));
    await change(PASSWORD);
    await expect(elsewhere('GET /me')).rejects.toMatchObject(SIGNED_OUT);

    await api('POST /me/password/reset', { body: { code: await codeFor(email), password: 'lag putt uphill' } });
    expect(await refusalOf(post('login', { email, password: NEW_PASSWORD }))).toMatchObject({ status: 401 });
    expect((await api('GET /me')).user.emailConfirmed).toBe(true);
  });
});

describe('codes', () => {
  test('a code makes an account, and works once even when sent twice at the same moment', async () => {
    const email = anAddress();
    const code = await codeFor(email);
    expect((await times(2, () => post('code/verify', { email, code }))).filter(Boolean)).toHaveLength(1);
    expect((await post('code/verify', { email, code: await codeFor(email) })).user).toMatchObject({
      email,
      emailConfirmed: true,
    });
  });

  test('guesses sent together get five tries between them, and then the right code is dead too', async () => {
    const email = anAddress();
    const code = await codeFor(email);
    const refusals = await times(12, () => post('code/verify', { email, code: another(code) }));
    expect(refusals.filter(({ message }) => message.includes('isn’t the code'))).toHaveLength(5);
    expect(await refusalOf(post('code/verify', { email, code }))).toMatchObject(badField('code', 'no longer works'));
  });

  test.each([
    [9, null],
    [10, expect.objectContaining({ status: 400 })],
  ])('after %i minutes', async (minutes, refusal) => {
    const email = anAddress();
    const code = await codeFor(email);
    await server.db.execute(`update mailed_codes set expires_at = expires_at - interval '${minutes} minutes'`);
    expect(await refusalOf(post('code/verify', { email, code }))).toEqual(refusal);
  });

  test('replies and limits are the same whether or not there is an account', async () => {
    async function repliesTo(email) {
      const before = await refusalOf(post('code/verify', { email, code: '123456' }));
      const requests = await times(6, () => post('code/request', { email }));
      const wrong = await refusalOf(post('code/verify', { email, code: another(await latestCode(server, email)) }));
      return { before, refused: requests.filter(Boolean).map(({ status }) => status), wrong };
    }
    const known = await repliesTo((await server.addGolfer()).user.email);
    expect(await repliesTo(anAddress())).toEqual(known);
    expect(known.refused).toEqual([429]);
  });

  test("registering someone else's address gains nothing", async () => {
    const { email, api: squatter } = await signUp();
    const code = await codeFor(email);
    expect(await refusalOf(post('code/verify', { email, code }))).toMatchObject(badField('password', 'new password'));

    await post('code/verify', { email, code, password: NEW_PASSWORD });
    await expect(squatter('GET /me')).rejects.toMatchObject(SIGNED_OUT);
    expect(await refusalOf(post('login', { email, password: PASSWORD }))).toMatchObject({ status: 401 });
  });

  test("a code leaves a confirmed account's other devices alone, and a reset signs them out", async () => {
    const {
      user: { email },
      api,
    } = await server.addGolfer();
    await post('code/verify', { email, code: await codeFor(email) });
    await api('GET /me');
    await post('code/verify', { email, code: await codeFor(email), password: NEW_PASSWORD });
    await expect(api('GET /me')).rejects.toMatchObject(SIGNED_OUT);
  });
});

describe('devices', () => {
  test('only their golfer can end them, and every process hears of it', async () => {
    const { email, api } = await signUp({ deviceName: 'Pixel 9' });
    const tablet = server.as((await post('login', { email, password: PASSWORD, deviceName: 'iPad' })).token);
    const { devices } = await api('GET /me/devices');
    expect(devices).toMatchObject([
      { name: 'Pixel 9', isCurrent: true },
      { name: 'iPad', isCurrent: false },
    ]);

    const params = { id: devices[1].id };
    await (await server.addGolfer()).api('DELETE /me/devices/:id', { params });
    await tablet('GET /me');

    const heard = new Promise((resolve) => server.context.events.subscribe(resolve));
    await api('DELETE /me/devices/:id', { params });
    await expect(tablet('GET /me')).rejects.toMatchObject(SIGNED_OUT);
    expect(await heard).toEqual({ type: 'signedOut', sessionId: params.id });
  });

  test('a sign-in lasts while it is used, and ends after a year idle', async () => {
    const { api } = await server.addGolfer();
    const idleFor = (days) =>
      server.db.execute(`update sessions set last_seen_at = last_seen_at - interval '${days} days'`);
    for (const days of [300, 300]) await idleFor(days).then(() => api('GET /me'));
    await idleFor(367);
    await expect(api('GET /me')).rejects.toMatchObject(SIGNED_OUT);
  });
});

test('one network gets 200 tries, however many addresses it spreads them over', async () => {
  await server.db.execute('delete from rate_limits');
  const refusals = await times(201, () => post('code/verify', { email: anAddress(), code: '123456' }));
  expect(refusals.filter(({ status }) => status === 429)).toHaveLength(1);
});
