import { randomUUID } from 'node:crypto';
import { eraseAccount } from '@parlark/server/account/erasure';
import { CARDS_FOR_STRANGERS } from '@parlark/server/groups/strangers';
import { roundLinks } from '@parlark/server/groups/tables';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { PARS } from '../support/golf';
import { addCourse, playRound, sendScores, startRoundOn } from '../support/play';
import { tablesMentioning } from '../support/schema';
import { startTestServer } from '../support/server';
import { addGolfers, befriend } from '../support/together';

let server, ann, bo, cy, course, view, params;

beforeAll(async () => {
  server = await startTestServer();
  [ann, bo, cy] = await addGolfers(server, 'Ann', 'Bo', 'Cy');
  course = await addCourse(ann, { tees: [{}, { name: 'Red', rating: 68 }] });
});
beforeEach(async () => {
  view = await startRoundOn(course, ann, {
    others: [{ userId: bo.id, handicapIndex: 12 }, { name: 'Guest' }],
  });
  params = { id: view.round.id };
});
afterAll(() => server.close());

const invite = async () => ({ code: (await ann.api('POST /rounds/:id/invite', { params })).invite.code });
const join = (golfer, code, body) =>
  golfer.api('POST /invites/:code/join', { params: code, body: { playerId: randomUUID(), ...body } });
const about = (seat) => ({ ...params, playerId: view.players[seat].id });

test('an invite shows a visitor only its host and course, and lets one golfer claim a guest’s card', async () => {
  await sendScores(ann, view, [[], [], [5, 6]]);
  const code = await invite();
  expect(await invite()).toEqual(code);
  expect(await server.signedOut('GET /invites/:code', { params: { code: code.code.toLowerCase() } })).toEqual({
    hostName: 'Ann',
    courseName: 'Test Links',
    date: '2026-06-01',
  });
  const { claimable } = await cy.api('GET /invites/:code/choices', { params: code });
  expect(claimable).toMatchObject([{ name: 'Guest', totals: { gross: 11 } }]);

  const claims = await Promise.allSettled(
    [cy, await server.addGolfer()].map((golfer) => join(golfer, code, { playerId: claimable[0].id })),
  );
  expect(claims.flatMap(({ value }) => value?.round.grossScore ?? [])).toEqual([11]);
  expect(claims.flatMap(({ reason }) => reason?.status ?? [])).toEqual([409]);
});

test('a latecomer joins once, on their own tee, and the ninth player is refused', async () => {
  const code = await invite();
  await join(cy, code, { teeId: course.tees[1].id });
  expect((await join(cy, code)).players.slice(3)).toMatchObject([
    { name: 'Cy', accepted: true, tee: { name: course.tees[1].name } },
  ]);
  for (const name of 'DEFG') await ann.api('POST /rounds/:id/players', { params, body: { id: randomUUID(), name } });
  await expect(join(await server.addGolfer(), code)).rejects.toThrow('A round holds at most 8 players.');
});

test('an invite ends when it is revoked, expires, or a golfer is removed', async () => {
  const endings = [
    () => ann.api('DELETE /rounds/:id/invite', { params }),
    () => server.db.update(roundLinks).set({ inviteExpiresAt: new Date(Date.now() - 1000).toISOString() }),
    () => ann.api('DELETE /rounds/:id/players/:playerId', { params: about(1) }),
  ];
  for (const end of endings) {
    const code = await invite();
    await cy.api('GET /invites/:code/choices', { params: code });
    await end();
    await expect(join(cy, code)).rejects.toMatchObject({ status: 404 });
  }
});

test('guessing at codes is cut short', async () => {
  const guesser = await server.addGolfer();
  const guesses = await Promise.allSettled(Array.from({ length: 61 }, () => join(guesser, { code: '0000000000' })));
  expect(guesses.filter(({ reason }) => reason.status === 429)).toHaveLength(1);
});

test('known fault: a partner changes only their own score, until the scoring passes to them', async () => {
  await bo.api('POST /rounds/:id/accept', { params });
  await sendScores(ann, view, [[4]]);
  await expect(sendScores(bo, view, [[6]])).rejects.toMatchObject({ status: 403 });
  const asScorer = { params: about(1), body: { isScorer: true } };
  await expect(bo.api('PUT /rounds/:id/players/:playerId/scorer', asScorer)).rejects.toMatchObject({ status: 403 });
  await expect(bo.api('POST /rounds/:id/invite', { params })).rejects.toMatchObject({ status: 403 });
  await ann.api('PUT /rounds/:id/players/:playerId/scorer', asScorer);
  expect((await sendScores(bo, view, [[6]])).scores).toMatchObject([{ strokes: 6 }]);

  await ann.api('POST /rounds/:id/players/:playerId/hand-over', { params: about(1) });
  await expect(sendScores(ann, view, [[], [7]])).rejects.toMatchObject({ status: 403 });
});

test('declining leaves the round to the others, and can be repeated', async () => {
  await bo.api('POST /rounds/:id/decline', { params });
  await bo.api('POST /rounds/:id/decline', { params });
  await expect(bo.api('GET /rounds/:id', { params })).rejects.toMatchObject({ status: 404 });
  expect((await sendScores(ann, view, [[], [5]])).scores).toMatchObject([{ strokes: 5 }]);
});

test('a golfer is told who changed their score, from what to what, until they dismiss it', async () => {
  await sendScores(ann, view, [[], [5]]);
  await sendScores(bo, view, [[], [4]]);
  await sendScores(ann, view, [[], [6]]);
  const { changes } = await bo.api('GET /score-changes');
  expect(changes).toMatchObject([{ editorName: 'Ann', hole: 1, from: 4, to: 6, roundId: params.id }]);
  const body = { ids: [changes[0].id] };
  await ann.api('POST /score-changes/dismiss', { body });
  expect((await bo.api('GET /score-changes')).changes).toHaveLength(1);
  await bo.api('POST /score-changes/dismiss', { body });
  expect((await bo.api('GET /score-changes')).changes).toEqual([]);
});

test('a score entered offline that loses to the scorer’s later one is reported too, once', async () => {
  const enterEarlier = (hole) => {
    const scores = [
      { playerId: view.players[1].id, hole, strokes: 3, editedAt: new Date(Date.now() - 60_000).toISOString() },
    ];
    return bo.api('PUT /rounds/:id/scores', { params, body: { deviceId: 'offline', scores } });
  };
  await sendScores(ann, view, [[], [5]]);
  await sendScores(bo, view, [[], [{ putts: 2 }, 5]]);
  for (const hole of [1, 1, 2]) await enterEarlier(hole);
  expect((await bo.api('GET /score-changes')).changes).toMatchObject([{ editorName: 'Ann', hole: 1, from: 3, to: 5 }]);
});

test('a block takes a golfer out of the blocker’s round in play, and leaves them a card they finished', async () => {
  const rival = await server.addGolfer();
  const finished = await playRound(course, ann, [[4], [5]], { others: [{ userId: rival.id }] });
  await rival.api('POST /rounds/:id/accept', { params: { id: finished.round.id } });
  await join(rival, await invite());
  await ann.api('PUT /blocks/:id', { params: { id: rival.id } });
  expect((await rival.api('GET /rounds')).rounds).toMatchObject([{ id: finished.round.id }]);
});

test('a view-only link shows names and scores and no account or round id, until it is revoked', async () => {
  await sendScores(ann, view, [PARS]);
  const link = { token: (await ann.api('POST /rounds/:id/view-link', { params })).viewToken };
  const board = await server.signedOut('GET /leaderboards/:token', { params: link });
  expect(board.players[0]).toMatchObject({ name: 'Ann', totals: { gross: 72 } });
  expect(JSON.stringify(board)).not.toMatch(new RegExp([ann.id, params.id, '"lat"', 'shots', 'note'].join('|')));
  await ann.api('DELETE /rounds/:id/view-link', { params });
  await expect(server.signedOut('GET /leaderboards/:token', { params: link })).rejects.toMatchObject({ status: 404 });
});

test('past the limit a stranger is entered as a guest, and friends, partners and the round itself are not held up', async () => {
  const [host, friend, partner, stranger] = await addGolfers(server, 'Host', 'Friend', 'Partner', 'Stranger');
  await befriend(host, friend);
  const ownCourse = await addCourse(host);
  const start = (...golfers) => startRoundOn(ownCourse, host, { others: golfers.map(({ id }) => ({ userId: id })) });
  for (let sent = 2; sent < CARDS_FOR_STRANGERS.requests; sent++) {
    await server.context.limiter.allows('cards for strangers', host.id, CARDS_FOR_STRANGERS);
  }
  const { round } = await start(partner, stranger);
  await partner.api('POST /rounds/:id/accept', { params: { id: round.id } });

  const { players } = await start(friend, partner, stranger);
  expect(players.map(({ userId }) => userId)).toEqual([host.id, friend.id, partner.id, null]);
  const added = await host.api('POST /rounds/:id/players', {
    params: { id: (await start()).round.id },
    body: { id: randomUUID(), userId: stranger.id, name: 'Sam' },
  });
  expect(added.players[1]).toMatchObject({ userId: null, name: 'Sam' });
  expect((await stranger.api('GET /rounds')).rounds).toHaveLength(1);
});

test('erasure takes a golfer’s name off cards that they declined or lost, unless those are now someone else’s', async () => {
  const [leaver] = await addGolfers(server, 'Zenobia');
  const start = async () => {
    const { round, players } = await startRoundOn(course, ann, { others: [{ userId: leaver.id, handicapIndex: 9 }] });
    return { params: { id: round.id, playerId: players[1].id } };
  };
  const [declined, released, renamed] = [await start(), await start(), await start()];
  await leaver.api('POST /rounds/:id/decline', declined);
  await ann.api('POST /rounds/:id/players/:playerId/release', released);
  await leaver.api('POST /rounds/:id/decline', renamed);
  await ann.api('PUT /rounds/:id/players/:playerId', { ...renamed, body: { name: 'Dee' } });

  await eraseAccount(server.context, leaver.id);
  const views = await Promise.all([declined, released, renamed].map((which) => ann.api('GET /rounds/:id', which)));
  expect(views.map(({ players }) => players[1].name)).toEqual(['Former golfer', 'Former golfer', 'Dee']);
  expect(await tablesMentioning(server.context, ['Zenobia', leaver.id])).toEqual([]);
});
