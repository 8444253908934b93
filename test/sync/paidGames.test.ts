import { randomUUID } from 'node:crypto';
import { newGame } from '@parlark/rules/games/setup';
import { users } from '@parlark/server/account/tables';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { paidGamesOf } from '../../app/src/services/sync/paidParts';
import { aTee, cellsFor } from '../support/golf';
import { runApp } from '../support/phone';
import { DAY_MS, proFor, startTestServer } from '../support/server';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** A hole of Wolf and Skins from ten days ago, which the golfer won alone, reaches the server only now. */
async function arriveLate(daysSinceLapse) {
  const golfer = await server.addGolfer(proFor(-daysSinceLapse));
  const app = await runApp(golfer, server.transport);
  const roundId = randomUUID();
  const players = [{ userId: golfer.id, name: 'Sam' }, { name: 'Bo' }, { name: 'Cy' }].map((player) => ({
    id: randomUUID(),
    tee: aTee(),
    ...player,
  }));
  const games = [newGame('wolf', randomUUID()), newGame('skins', randomUUID(), { pressesAllowed: true })];
  const startedAt = new Date(Date.now() - 10 * DAY_MS).toISOString();
  const call = { kind: 'wolf', hole: 1, playerId: players[0].id, pick: 'lone', isOn: true };

  await app.rounds.start({
    id: roundId,
    courseId: null,
    courseName: 'Test Links',
    teeId: null,
    date: startedAt.slice(0, 10),
    source: 'live',
    startedAt,
    players,
    games,
  });
  await app.rounds.change({
    route: 'PUT /rounds/:id/calls',
    input: {
      params: { id: roundId },
      body: { deviceId: 'phone', calls: [{ gameId: games[0].id, call, editedAt: startedAt, seq: 1 }] },
    },
    label: 'A pick',
    roundId,
    needs: [paidGamesOf(roundId)],
  });
  await app.rounds.score(roundId, cellsFor([1], Object.fromEntries(players.map(({ id }, seat) => [id, [4 + seat]]))));
  await app.outbox.flush();

  async function stored() {
    const view = await golfer.api('GET /rounds/:id', { params: { id: roundId } });
    return {
      games: view.games.map(({ type, pressesAllowed }) => [type, pressesAllowed]),
      scores: view.scores.length,
      won: view.balances[players[0].id],
    };
  }
  return { golfer, app, stored };
}

const IN_FULL = {
  games: [
    ['wolf', false],
    ['skins', true],
  ],
  scores: 3,
  won: 600,
};

test('a round begun with Pro keeps its paid games when it arrives within a week of the lapse', async () => {
  const { app, stored } = await arriveLate(6);
  expect(await stored()).toEqual(IN_FULL);
  expect(app.unsent()).toEqual([]);
  app.close();
});

test('a later one sends its scores and its free game, and holds the rest until Pro is renewed', async () => {
  const { golfer, app, stored } = await arriveLate(8);
  expect(await stored()).toEqual({ games: [['skins', false]], scores: 3, won: 200 });
  expect(app.unsent().map(({ label, refusal }) => [label, refusal?.code])).toEqual([
    ['Your Pro games at Test Links', 'pro_required'],
    ['A pick', undefined],
  ]);

  await server.db.update(users).set(proFor(365)).where(eq(users.id, golfer.id));
  await app.outbox.retry(app.unsent()[0]);
  expect(await stored()).toEqual(IN_FULL);
  expect(app.unsent()).toEqual([]);
  app.close();
});
