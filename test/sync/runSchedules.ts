// A benchmark's child process: runs fault schedules against a server that is already up, and reports each outcome.
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { reachServer } from '../support/server';
import { runSchedule } from './simulation';

/** A schedule spends most of its time waiting on its own delays. */
const AT_ONCE = 8;

const { url, databaseUrl, seeds } = JSON.parse(process.argv[2]);

/** The app's own transport uses `fetch`, which in Node costs several times as much. */
async function transport({ method, path, token, body }) {
  const sending = request(url, { method, path, headers: { Authorization: `Bearer ${token}` } });
  const [reply] = await once(sending.end(JSON.stringify(body)), 'response');
  return {
    status: reply.statusCode,
    body: await json(reply),
    serverTime: Number(reply.headers['server-time']) || null,
  };
}

const server = { ...(await reachServer(url, databaseUrl)), transport };
const waiting = seeds.values();
const outcomes = [];

await Promise.all(
  Array.from({ length: AT_ONCE }, async () => {
    for (const seed of waiting) outcomes.push({ seed, ...(await runSchedule(server, seed)) });
  }),
);
process.send(outcomes, () => process.exit());
