import { once } from 'node:events';
import { createMailer } from '@parlark/server/mail/mailer';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../support/server';

const received = [];
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onAuth: ({ username, password }, _session, done) =>
    done(password === 'p@ss word' ? null : new Error('No'), { user: username }),
  onRcptTo: ({ address }, _session, done) => done(address.startsWith('bounce') ? new Error('No such mailbox') : null),
  onData: (stream, _session, done) => void simpleParser(stream).then((mail) => received.push(mail) && done(), done),
});
let server;

beforeAll(async () => {
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const SMTP_URL = `smtp://parlark:p%40ss%20word@127.0.0.1:${smtp.server.address().port}`;
  const mailer = createMailer({ SMTP_URL, MAIL_FROM: 'Parlark <hello@parlark.test>' });
  server = await startTestServer({ services: { mailer }, environment: { LOG_LEVEL: 'silent' } });
});
afterAll(async () => {
  await server.close();
  await new Promise((resolve) => smtp.close(resolve));
});

test('a code that travels by SMTP signs the golfer in', async () => {
  const email = 'ann@parlark.test';
  await server.signedOut('POST /auth/code/request', { body: { email } });
  const [{ from, to, subject, text }] = received;
  const [code] = /\d{6}/.exec(text);
  expect([from.value[0].address, to.text, subject]).toEqual([
    'hello@parlark.test',
    email,
    `${code} is your Parlark sign-in code`,
  ]);
  expect((await server.signedOut('POST /auth/code/verify', { body: { email, code } })).user.email).toBe(email);
});

test('mail that fails is reported for a code, and never blocks a sign-up', async () => {
  const body = { email: 'bounce@parlark.test', password: 'three wood fade' };
  await expect(server.signedOut('POST /auth/code/request', { body })).rejects.toMatchObject({ status: 503 });
  expect((await server.signedOut('POST /auth/signup', { body })).user.emailConfirmed).toBe(false);
});

test("a failure leaves the mail server's words, which quote the address, out of what is logged", async () => {
  const failure = await server.context.services.mailer
    .send({ to: 'bounce@parlark.test', subject: 'Hi', text: 'Hi' })
    .catch((error) => error);
  expect(failure.stack).toContain('EENVELOPE 550');
  expect(failure.stack).not.toContain('mailbox');
});

test('with no settings the mailer says so, and with half of them the server does not start', async () => {
  await expect(createMailer({}).send({})).rejects.toThrow('not set up to send e-mail');
  expect(() => createMailer({ SMTP_URL: 'mail.example.com' })).toThrow(/SMTP_URL.*\nMAIL_FROM/);
});

test('a connection failure names its cause', async () => {
  const SMTP_URL = `smtps://127.0.0.1:${smtp.server.address().port}`;
  const mailer = createMailer({ SMTP_URL, MAIL_FROM: 'hello@parlark.test' });
  await expect(mailer.send({ to: 'ann@parlark.test', subject: 'Hi', text: 'Hi' })).rejects.toThrow(/ESOCKET .*SSL/);
});
