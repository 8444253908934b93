import { request } from 'node:http';
import { UPLOADS_AT_ONCE } from '@parlark/server/limits/uploads';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../support/server';

test('an account can have only so many large bodies under way, and gets their places back', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const [ann, bo] = [await server.addGolfer(), await server.addGolfer()];
  const url = `${server.url}/history/preview`;
  const from = ({ token }) => ({ method: 'POST', headers: { authorization: `Bearer ${token}` } });
  const statusFor = async (golfer) => (await fetch(url, { ...from(golfer), body: '{}' })).status;

  const unfinished = Array.from({ length: UPLOADS_AT_ONCE.perAccount + 1 }, () => request(url, from(ann)));
  const refusal = await new Promise((resolve) => {
    for (const upload of unfinished) upload.on('response', resolve).on('error', resolve).write('{');
  });
  expect([refusal.statusCode, await statusFor(bo)]).toEqual([503, 400]);

  for (const upload of unfinished) upload.destroy();
  await expect.poll(() => statusFor(ann), { timeout: 10_000, interval: 250 }).toBe(400);
});
