import { randomUUID } from 'node:crypto';
import { users } from '@parlark/server/account/tables';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { addCourse, playRound, sendScores, startRoundOn } from '../support/play';
import { DAY_MS, proFor, startTestServer } from '../support/server';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const game = (type, terms = {}) => ({ id: randomUUID(), type, stakeCents: 100, ...terms });
const guests = (...names) => names.map((name) => ({ name }));
const refused = (promise, status, code) => expect(promise).rejects.toMatchObject({ status, code });
const setGames = (golfer, { round }, games) =>
  golfer.api('PUT /rounds/:id/games', { params: { id: round.id }, body: { games } });

/** Ann, who owns the rounds, and Bo, who never pays for Pro. */
async function aPair(fields = proFor(30)) {
  const [ann, bo] = [
    await server.addGolfer({ displayName: 'Ann', ...fields }),
    await server.addGolfer({ displayName: 'Bo' }),
  ];
  const course = await addCourse(ann);
  const start = (games, more) =>
    startRoundOn(course, ann, { others: [{ userId: bo.id }, { name: 'Cy' }], games, ...more });
  return { ann, bo, course, start };
}

function call(golfer, { round, players, games }, seat, details, at = Date.now()) {
  const made = {
    gameId: games[0].id,
    call: { hole: 1, playerId: players[seat].id, isOn: true, ...details },
    editedAt: new Date(at).toISOString(),
    seq: 1,
  };
  return golfer.api('PUT /rounds/:id/calls', {
    params: { id: round.id },
    body: { deviceId: golfer.user.displayName, calls: [made] },
  });
}

const PRESS = { kind: 'press', segment: 'overall', hole: 2 };

describe('what Pro pays for', () => {
  test('a free golfer gets one game of Skins, Stableford or Match Play, without presses', async () => {
    const { ann, course } = await aPair({});
    const start = (...games) => startRoundOn(course, ann, { others: guests('Bo', 'Cy', 'Di'), games });
    for (const type of ['skins', 'stableford', 'match'])
      expect((await start(game(type))).games).toMatchObject([{ type }]);
    const paid = [
      ...['wolf', 'vegas', 'animals', 'hot_potato'].map((type) => [game(type)]),
      [game('skins'), game('match')],
      [game('match', { pressesAllowed: true })],
      [game('match', { settings: { autoPress: true } })],
    ];
    const plain = await start();
    for (const games of paid) {
      await refused(start(...games), 403, 'pro_required');
      await refused(setGames(ann, plain, games), 403, 'pro_required');
    }
  });

  test('the owner’s Pro covers the group, and a lapse stops only new bets', async () => {
    const { ann, bo, start } = await aPair();
    const view = await start([game('wolf', { pressesAllowed: true }), game('skins')], {
      startedAt: new Date(Date.now() - 20 * DAY_MS).toISOString(),
    });
    const lapse = (daysAgo) => server.db.update(users).set(proFor(-daysAgo)).where(eq(users.id, ann.id));
    await call(bo, view, 1, PRESS);
    await lapse(6);
    await call(bo, view, 1, { ...PRESS, hole: 3 });

    await lapse(8);
    await refused(call(bo, view, 1, { ...PRESS, hole: 4 }), 403, 'pro_required');
    await refused(setGames(ann, view, [...view.games, game('animals')]), 403, 'pro_required');
    await call(ann, view, 0, { kind: 'wolf', pick: 'lone' });
    const { games } = await setGames(ann, view, [{ ...view.games[0], stakeCents: 50 }]);
    expect(games).toMatchObject([{ stakeCents: 50, calls: [{ hole: 2 }, { hole: 3 }, { pick: 'lone' }] }]);
  });
});

test('only the owner changes games, and never to something unplayable', async () => {
  const { ann, bo, start } = await aPair();
  await expect(start([game('vegas')])).rejects.toMatchObject({
    status: 400,
    fields: { games: expect.stringContaining('four players') },
  });
  const view = await start([game('skins')]);
  await refused(setGames(ann, view, [game('vegas')]), 400, 'invalid');
  await refused(setGames(ann, view, [game('skins', { settings: { allowancePct: 101 } })]), 400, 'invalid');
  await refused(setGames(bo, view, []), 403, 'forbidden');
  await refused(setGames(await server.addGolfer(), view, []), 404, 'not_found');
});

describe('calls', () => {
  test('the latest pick wins whichever arrives last, and a fast clock cannot hold on to it', async () => {
    const { ann, start } = await aPair();
    const view = await start([game('wolf')]);
    await sendScores(ann, view, [[3], [4], [4]]);
    const pick = async (choice, at) =>
      (await call(ann, view, 0, { kind: 'wolf', pick: choice }, at)).balances[view.players[0].id];
    const [now, nextYear] = [Date.now(), Date.now() + 365 * DAY_MS];

    expect([await pick('lone', now - 1000), await pick('blind', now - 2000)]).toEqual([400, 400]);
    expect(await pick('blind', nextYear)).toBe(600);
    expect([await pick(view.players[1].id, Date.now() + 1), await pick('blind', nextYear)]).toEqual([100, 100]);
  });

  test('a player calls only for themselves, and cannot press or back out with hindsight', async () => {
    const { ann, bo, start } = await aPair();
    const view = await start([game('wolf', { pressesAllowed: true })]);
    await refused(call(bo, view, 0, { kind: 'wolf', pick: 'blind' }), 403, 'forbidden');
    await refused(call(bo, view, 1, { kind: 'wolf', pick: 'blind' }), 403, 'forbidden');
    await call(bo, view, 1, { kind: 'wolf', pick: 'blind', hole: 2 });
    await refused(call(await server.addGolfer(), view, 0, PRESS), 404, 'not_found');
    await refused(call(ann, view, 0, { kind: 'wolf', pick: randomUUID() }), 400, 'invalid');
    await refused(call(ann, view, 0, { kind: 'potato' }), 400, 'invalid');

    const onTheTee = Date.now() - 1000;
    await sendScores(ann, view, [
      [4, 4],
      [5, 5],
      [4, 4],
    ]);
    await call(bo, view, 1, PRESS, onTheTee);
    await refused(call(bo, view, 1, { ...PRESS, isOn: false }), 403, 'forbidden');
    expect((await call(ann, view, 1, { ...PRESS, isOn: false })).games[0].calls.at(-1)).toMatchObject({
      kind: 'press',
      isOn: false,
    });
  });
});

describe('the ledger', () => {
  const ledgerOf = async (golfer) => (await golfer.api('GET /ledger')).entries;
  const linesOf = async (golfer) =>
    (await ledgerOf(golfer)).map(({ name, currency, cents, paidCents }) => [name, currency, cents, paidCents]);
  const markAll = async (golfer) => {
    const marks = (await ledgerOf(golfer)).map(({ roundId, playerId, cents }) => ({
      roundId,
      playerId,
      paidCents: cents,
    }));
    await golfer.api('PUT /ledger/paid', { body: { marks } });
    return marks;
  };

  test('both friends see one debt, either marks it, and it follows corrections and outlives a deleted card', async () => {
    const { ann, bo, course } = await aPair();
    const view = await startRoundOn(course, ann, {
      others: [{ userId: bo.id }],
      games: [game('skins', { settings: { currency: 'GBP' } })],
    });
    const params = { id: view.round.id };
    await sendScores(ann, view, [
      [4, 4],
      [4, 5],
    ]);
    expect(await linesOf(ann)).toEqual([]);

    await ann.api('POST /rounds/:id/complete', { params });
    expect([await linesOf(ann), await linesOf(bo)]).toEqual([[['Bo', 'GBP', 200, 0]], []]);
    await sendScores(bo, view, [[], [{ putts: 2 }]]);
    expect(await linesOf(bo)).toEqual([['Ann', 'GBP', -200, 0]]);

    const [marks] = await Promise.all([markAll(ann), markAll(bo)]);
    expect(await linesOf(ann)).toEqual([['Bo', 'GBP', 200, 200]]);
    await refused((await server.addGolfer()).api('PUT /ledger/paid', { body: { marks } }), 404, 'not_found');

    await sendScores(bo, view, [[], [null, 4]]);
    await bo.api('DELETE /rounds/:id', { params });
    expect([await linesOf(ann), await linesOf(bo)]).toEqual([[['Bo', 'GBP', 0, 200]], [['Ann', 'GBP', 0, -200]]]);
  });

  test('a round that is deleted outright takes its debts and their payments with it', async () => {
    const { ann, course } = await aPair();
    const play = (terms, date) =>
      playRound(course, ann, [[5], [4]], { others: guests('Cy'), games: [game('skins', terms)], date });
    const [first] = [
      await play({}, '2026-05-01'),
      await play({ stakeCents: 300 }, '2026-05-08'),
      await play({ stakeCents: 0 }, '2026-05-15'),
    ];
    await markAll(ann);
    expect(await linesOf(ann)).toEqual([
      ['Cy', 'USD', -300, -300],
      ['Cy', 'USD', -100, -100],
    ]);
    await ann.api('DELETE /rounds/:id', { params: { id: first.round.id } });
    expect(await linesOf(ann)).toEqual([['Cy', 'USD', -300, -300]]);
  });
});
