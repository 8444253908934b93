// The app's real sync and live-update code, with no screen.
import { randomUUID } from 'node:crypto';
import { boardOf } from '@parlark/rules/group/board';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import WebSocket from 'ws';
import { OfflineError } from '../../app/src/services/api/errors';
import { setSwitch } from '../../app/src/services/push/switches';
import { startLiveUpdates } from '../../app/src/services/realtime/liveUpdates';
import { createRealtimeService } from '../../app/src/services/realtime/realtimeService';
import { createInProcessRealtime } from '../standIns/inProcessRealtime';
import { createLocalPush } from '../standIns/localPush';
import { runApp } from '../support/phone';
import { addCourse, sendScores, startRoundOn } from '../support/play';
import { startTestServer } from '../support/server';
import { addGolfers, befriend, openChat, say } from '../support/together';

const sockets = [];
let server, ann, bo, course, hasSignal;

beforeAll(async () => {
  server = await startTestServer();
  vi.stubGlobal(
    'WebSocket',
    class extends WebSocket {
      constructor(url) {
        super(hasSignal ? url : `${url}/unreachable`);
        sockets.push(this.on('error', () => {}));
      }
    },
  );
});
beforeEach(async () => {
  hasSignal = true;
  [ann, bo] = await addGolfers(server, 'Ann', 'Bo');
  course = await addCourse(ann);
});
afterAll(() => server.close());

async function startPhone(golfer, realtime = createRealtimeService(server.url)) {
  const transport = (request) => (hasSignal ? server.transport(request) : Promise.reject(new OfflineError()));
  const account = await runApp(golfer, transport);
  await account.sync();
  for (const { id } of account.rounds.state.getState().inPlay) await account.rounds.open(id);
  const [push, notices, opened, errors] = [createLocalPush(), [], [], []];
  const live = startLiveUpdates({
    account,
    realtime,
    push,
    onScoreChanged: (sentence) => notices.push(sentence),
    onOpen: (destination) => opened.push(destination),
    onError: (error) => errors.push(error),
  });
  onTestFinished(async () => {
    live.stop();
    await account.sync();
    account.close();
    expect(errors).toEqual([]);
  });
  const cardsOn = ({ round }) =>
    boardOf(account.shownRound(round.id)).players.map(({ holes }) => holes.flatMap(({ gross }) => gross ?? []));
  return { ...account, push, notices, opened, cardsOn };
}

const soon = (read) => expect.poll(read, { timeout: 15_000, interval: 20 });
const startTogether = () => startRoundOn(course, ann, { others: [{ userId: bo.id }] });

test('two phones that scored the same round offline end with the same card', async () => {
  const view = await startTogether();
  const phones = [await startPhone(ann), await startPhone(bo)];
  const [scorer, partner] = phones;
  const enter = (phone, seat, hole, changes) =>
    phone.rounds.score(view.round.id, [{ playerId: view.players[seat].id, hole, changes }]);
  await enter(partner, 1, 1, { strokes: 4 });
  await soon(() => scorer.cardsOn(view)).toEqual([[], [4]]);

  hasSignal = false;
  sockets.forEach((socket) => socket.terminate());
  await enter(scorer, 0, 1, { strokes: 3 });
  await enter(scorer, 1, 1, { strokes: 5 });
  await enter(partner, 1, 1, { putts: 2 });
  await enter(partner, 1, 2, { strokes: 6 });
  const latecomer = { params: { id: view.round.id }, body: { id: randomUUID(), name: 'Cy' } };
  await scorer.rounds.change({
    route: 'POST /rounds/:id/players',
    input: latecomer,
    label: 'Cy',
    roundId: view.round.id,
  });
  expect(phones.map((phone) => phone.cardsOn(view))).toEqual([
    [[3], [5], []],
    [[], [4, 6]],
  ]);

  hasSignal = true;
  for (const phone of phones) {
    await soon(() => phone.cardsOn(view)).toEqual([[3], [5, 6], []]);
    expect(phone.shownRound(view.round.id).scores).toContainEqual(expect.objectContaining({ strokes: 5, putts: 2 }));
  }
  await soon(() => partner.notices).toEqual(['Ann changed your score on hole 1 from 4 to 5.']);
});

test('a doubled event changes nothing, and a gap between events is filled over REST', async () => {
  const view = await startTogether();
  const [room, realtime] = [{ roundId: view.round.id }, createInProcessRealtime()];
  const phone = await startPhone(bo, realtime);
  await phone.sync();
  await sendScores(ann, view, [[4]]);
  const { revision, scores } = await sendScores(ann, view, [[null, 5]]);
  const event = { type: 'score', ...room, ...scores[0], revision, isLast: true, editorId: ann.id };
  expect(phone.cardsOn(view)).toEqual([[], []]);
  realtime.emit(room, event);
  realtime.emit(room, event);
  await soon(() => phone.cardsOn(view)).toEqual([[4, 5], []]);

  await bo.api('POST /rounds/:id/decline', { params: { id: room.roundId } });
  realtime.emit(room, { type: 'left', ...room });
  await soon(() => phone.shownRound(room.roundId)).toBeUndefined();
  expect(realtime.isJoined(room)).toBe(false);
});

test('invites, messages and results are raised on the device, each behind its switch', async () => {
  const phone = await startPhone(bo);
  await soon(() => phone.queries.client.getQueryData(['GET /score-changes', {}])).toBeDefined();
  const raised = () => phone.push.raised.map(({ kind, body }) => `${kind}: ${body}`);

  await befriend(ann, bo);
  const thread = await openChat(ann, [bo]);
  await say(bo, thread, 'My own');
  await say(ann, thread, 'First tee at ten');
  await soon(raised).toEqual(['invites: Ann wants to be friends.', 'messages: First tee at ten']);
  await setSwitch(phone.storage, 'messages', false);
  await say(ann, thread, 'Unwanted');

  const view = await startTogether();
  await soon(() => raised().slice(2)).toEqual(['invites: A card is waiting for you at Test Links.']);
  await sendScores(ann, view, [[4], [5]]);
  await ann.api('POST /rounds/:id/complete', { params: { id: view.round.id } });
  await soon(() => raised().slice(3)).toEqual(['results: You scored 5. Best gross: Ann (4).']);
  phone.push.tap(phone.push.raised[3]);
  expect(phone.opened).toEqual([{ screen: 'RoundSummary', params: { roundId: view.round.id } }]);
});
