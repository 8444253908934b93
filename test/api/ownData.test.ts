import { randomUUID } from 'node:crypto';
import { addDays } from '@parlark/rules/calendar';
import { span } from '@parlark/rules/numbers';
import { closeAccount } from '@parlark/server/account/erasure';
import { openDatabase } from '@parlark/server/database/connect';
import { parse } from 'csv-parse/sync';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { PARS } from '../support/golf';
import { addCourse, playRound, startRoundOn } from '../support/play';
import { listColumns, plantRow, tablesMentioning } from '../support/schema';
import { createThrowAwayDatabase, startTestServer } from '../support/server';
import { befriend, openChat, openSocket, say } from '../support/together';

let database, server;

beforeAll(async () => {
  database = await createThrowAwayDatabase();
  server = await startTestServer({ databaseUrl: database.url });
});
afterAll(async () => {
  await server.close();
  await database.drop();
});

const PASSWORD = 'three wood fade';
const BOGEYS = PARS.map((par) => par + 1);

const at = ({ round }) => ({ params: { id: round.id } });
const pointersToUsers = async () => (await listColumns(server.context)).filter(({ target }) => target === 'users');
const writeNote = (golfer, { round, players }, note) => {
  const playerId = players.find(({ userId }) => userId === golfer.id).id;
  return golfer.api('PUT /rounds/:id/players/:playerId', { params: { id: round.id, playerId }, body: { note } });
};

/** A golfer who has played alone and with a partner, and who has a row in every table that can point to one. */
async function busyGolfer() {
  const displayName = `Zelda${randomUUID().slice(0, 8)}`;
  const body = { email: `${randomUUID()}@parlark.test`, password: PASSWORD, displayName };
  const { token, user } = await server.signedOut('POST /auth/signup', { body });
  const golfer = { id: user.id, user, token, api: server.as(token) };
  const partner = await server.addGolfer({ displayName: 'Bo' });
  const course = await addCourse(golfer);
  await golfer.api('POST /subscription/verify', { body: { store: 'apple', receipt: `test-${randomUUID()}` } });

  await befriend(golfer, partner);
  const alone = await playRound(course, golfer, [BOGEYS]);
  const withPartner = () =>
    playRound(course, golfer, [BOGEYS, PARS], {
      others: [{ userId: partner.id }],
      games: [{ id: randomUUID(), type: 'skins', stakeCents: 100 }],
    });
  const [shared, deleted] = [await withPartner(), await withPartner()];
  await writeNote(golfer, shared, `${displayName} drove it well`);
  await writeNote(partner, shared, 'For my eyes only');
  await golfer.api('DELETE /rounds/:id', at(deleted));
  await say(golfer, await openChat(golfer, [partner]), `${displayName} here`, { roundId: shared.round.id });
  const group = await openChat(golfer, [partner], `${displayName}'s four-ball`);
  await partner.api('POST /threads/:id/leave', { params: { id: group.id } });

  for (const { table, name } of await pointersToUsers()) {
    const { rowCount } = await server.context.pool.query(`select from ${table} where "${name}" = $1`, [user.id]);
    if (rowCount === 0) await plantRow(server.context, table, { [name]: user.id });
  }
  return { golfer, partner, alone, shared };
}

function expectNoTraceOf({ id, email, displayName }) {
  return expect
    .poll(() => tablesMentioning(server.context, [id, email, displayName]), { timeout: 30_000, interval: 200 })
    .toEqual([]);
}

test('every id in the schema either has a foreign key or is known not to be a golfer', async () => {
  const loose = (await listColumns(server.context)).filter(({ type, target }) => type.startsWith('uuid') && !target);
  // A hole score is marked by a card, which outlives its golfer without a name.
  const notAGolfer = /\.id$|(course|tee|round|player)_id$|^hole_scores\.marked_by$/;
  expect(loose.map(({ table, name }) => `${table}.${name}`).filter((column) => !notAGolfer.test(column))).toEqual([]);
});

test('the export covers every table that mentions the golfer, and holds no secret and nothing private to others', async () => {
  const { golfer, shared } = await busyGolfer();
  const { user, rounds, records } = await golfer.api('GET /me/export');

  const exported = Object.entries({ ...records, users: [user], rounds }).filter(([, rows]) =>
    JSON.stringify(rows).includes(user.id),
  );
  const mentioning = await tablesMentioning(server.context, [user.id, user.email, user.displayName]);
  expect(exported.map(([table]) => table).sort()).toEqual(
    mentioning.filter((table) => !table.startsWith('graphile')).sort(),
  );

  expect(rounds).toHaveLength(2);
  expect(rounds).toContainEqual(await golfer.api('GET /rounds/:id', at(shared)));
  expect(records.hole_scores.map(({ strokes }) => strokes).sort()).toEqual(BOGEYS.toSorted());
  expect(JSON.stringify({ user, rounds, records })).not.toMatch(/argon2|token_hash|test-|For my eyes only/);
});

test('in the CSVs a name or note that looks like a formula stays text, and a blank stays blank', async () => {
  const golfer = await server.addGolfer();
  const course = await addCourse(golfer, { name: '=1+1', tees: [{ name: '@Café', rating: 74 }] });
  const view = await playRound(course, golfer, [[{ strokes: 4, putts: 2, fairway: 'hit' }, ...PARS.slice(1)]]);
  await writeNote(golfer, view, '-2 at the turn;=2+2\n"wow", really');
  const sheet = async (name) =>
    parse((await golfer.api('GET /me/export/:sheet', { params: { sheet: name } })).csv, { bom: true, columns: true });

  expect(await sheet('rounds')).toMatchObject([
    {
      Date: '2026-06-01',
      Course: "'=1+1",
      Tee: "'@Café",
      Gross: '72',
      Differential: '-2',
      Note: '\'-2 at the turn;=2+2\n"wow", really',
    },
  ]);
  const holes = await sheet('holes');
  expect(holes).toHaveLength(18);
  expect(holes.slice(0, 2)).toMatchObject([
    { Course: "'=1+1", Hole: '1', Strokes: '4', Putts: '2', Fairway: 'hit', GIR: 'yes' },
    { Hole: '2', Putts: '', GIR: '', Penalties: '' },
  ]);
});

test('a deleted account leaves no row that names or points to it, and its partner keeps the round', async () => {
  const { golfer, partner, alone, shared } = await busyGolfer();
  const { email } = golfer.user;
  const before = await partner.api('GET /rounds/:id', at(shared));
  const socket = await openSocket(server);
  expect(await socket.join(golfer, { roundId: shared.round.id })).toMatchObject({ type: 'joined' });

  await golfer.api('DELETE /me');
  await socket.closed;
  await expect(golfer.api('GET /me')).rejects.toMatchObject({ status: 401, code: 'account_deleted' });
  await expect(server.signedOut('POST /auth/login', { body: { email, password: PASSWORD } })).rejects.toMatchObject({
    status: 401,
  });
  await expectNoTraceOf(golfer.user);
  expect(await tablesMentioning(server.context, [alone.round.id])).toEqual(['deleted_rounds']);

  const after = await partner.api('GET /rounds/:id', at(shared));
  expect(after.players[0]).toMatchObject({ userId: null, name: 'Former golfer' });
  expect(after).toMatchObject({ round: { ownerId: partner.id }, scores: before.scores, balances: before.balances });
  expect(before.balances[before.players[1].id]).toBeGreaterThan(0);

  const { user } = await server.signedOut('POST /auth/signup', { body: { email, password: PASSWORD } });
  expect(user.isPro).toBe(false);
});

test('an erasure that was waiting when the server stopped is done after it starts again', async () => {
  const { golfer } = await busyGolfer();
  await server.close();
  const { db, pool } = await openDatabase(database.url, server.context.log);
  await closeAccount(db, golfer.user);
  expect(await tablesMentioning({ pool }, [golfer.id])).toContain('cards');
  await pool.end();

  server = await startTestServer({ databaseUrl: database.url });
  await expectNoTraceOf(golfer.user);
});

test('the export lists rounds oldest first across page boundaries', async () => {
  const golfer = await server.addGolfer();
  const dates = span(1, 60).map((dayOffset) => addDays('2026-01-01', dayOffset));
  const course = await addCourse(golfer);
  await Promise.all(dates.toReversed().map((date) => startRoundOn(course, golfer, { date })));

  const { rounds } = await golfer.api('GET /me/export');

  expect(rounds.map(({ round }) => round.date)).toEqual(dates);
});
