// A benchmark's child process: phones score without pause until told to stop, while the benchmark breaks things under
// them. Nothing prompts them afterwards, so they must send what waits and catch up with their partners by themselves.
import { once } from 'node:events';
import { setTimeout as wait } from 'node:timers/promises';
import { span, sum } from '@parlark/rules/numbers';
import WebSocket from 'ws';
import { startLiveUpdates } from '../../app/src/services/realtime/liveUpdates';
import { createRealtimeService } from '../../app/src/services/realtime/realtimeService';
import { retryFailedSyncs } from '../../app/src/services/sync/retryFailedSyncs';
import { createLocalPush } from '../standIns/localPush';
import { runApp } from '../support/phone';
import { addCourse, startRoundOn } from '../support/play';
import { reachServer } from '../support/server';

const FOUR_BALLS = 12;
const MS_BETWEEN_EDITS = 400;
/** Twice the longest that a phone waits before it tries again. */
const PATIENCE_MS = 120_000;
/** Each is entered once, so that no later edit can cover for a lost one. */
const FIELDS = span(1, 18).flatMap((hole) =>
  ['strokes', 'putts', 'sand', 'penalties'].map((field) => ({ hole, field })),
);

globalThis.WebSocket = class extends WebSocket {
  constructor(address) {
    super(address).on('error', () => {});
  }
};

const { url, databaseUrl } = JSON.parse(process.argv[2]);
const server = await reachServer(url, databaseUrl);

async function startFourBall() {
  const golfers = await Promise.all(span(1, 4).map(() => server.addGolfer()));
  const [host, ...others] = golfers;
  const { round, players } = await startRoundOn(course, host, { others: others.map(({ id }) => ({ userId: id })) });
  const phones = await Promise.all(
    golfers.map(async (golfer, at) => {
      const account = await runApp(golfer, server.transport);
      await account.sync();
      await account.rounds.open(round.id);
      const listeners = { onScoreChanged() {}, onOpen() {}, onError: console.error };
      startLiveUpdates({ account, realtime: createRealtimeService(url), push: createLocalPush(), ...listeners });
      retryFailedSyncs(account);
      return { account, playerId: players[at].id };
    }),
  );
  return { host, roundId: round.id, phones, saved: [] };
}

async function play({ roundId, saved }, { account, playerId }) {
  for (const { hole, field } of FIELDS) {
    await wait(Math.random() * 2 * MS_BETWEEN_EDITS);
    if (isOver) return;
    const value = field === 'strokes' ? 7 : 1;
    await account.rounds.score(roundId, [{ playerId, hole, changes: { [field]: value } }]);
    saved.push({ playerId, hole, field, value });
  }
}

const missingFrom = ({ scores }, saved) =>
  saved.filter(
    ({ playerId, hole, field, value }) =>
      scores.find((score) => score.playerId === playerId && score.hole === hole)?.[field] !== value,
  ).length;

const troubleIn = ({ phones, roundId, saved }) => ({
  unsent: sum(phones.map(({ account }) => account.unsent().length)),
  disagreeing: phones.filter(({ account }) => missingFrom(account.shownRound(roundId), saved) > 0).length,
});

async function outcomeOf(group) {
  const stored = await group.host.api('GET /rounds/:id', { params: { id: group.roundId } });
  return { saved: group.saved.length, lost: missingFrom(stored, group.saved), ...troubleIn(group) };
}

const course = await addCourse(await server.addGolfer());
const groups = await Promise.all(span(1, FOUR_BALLS).map(startFourBall));
let isOver = false;
const playing = groups.flatMap((group) => group.phones.map((phone) => play(group, phone)));
process.send('playing');
await once(process, 'message');
isOver = true;
await Promise.all(playing);

const deadline = Date.now() + PATIENCE_MS;
while (Date.now() < deadline && groups.some((group) => sum(Object.values(troubleIn(group))) > 0)) await wait(200);
process.send(await Promise.all(groups.map(outcomeOf)), () => process.exit());
