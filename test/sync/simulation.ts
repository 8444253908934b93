// Four devices score one round through every kind of fault, and must then all agree with the server.
import { randomUUID } from 'node:crypto';
import { setTimeout as wait } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { cardsOf } from '@parlark/rules/round/card';
import { cardsKeptBy } from '@parlark/rules/round/progress';
import { openSession } from '@parlark/server/auth/sessions';
import { randomLcg } from 'd3-random';
import { OfflineError } from '../../app/src/services/api/errors';
import { StorageError } from '../../app/src/services/storage/accountStorage';
import { createMemoryDisk } from '../standIns/memoryDisk';
import { aTee } from '../support/golf';
import { runApp } from '../support/phone';
import { DAY_MS } from '../support/server';
import { createEditLog } from './editLog';
import { createFaultyNetwork } from './faultyNetwork';

const STEPS = 60;
const CLOCK_ERRORS = [0, DAY_MS, -DAY_MS, 365 * DAY_MS, -365 * DAY_MS];

/** A full disk is the only failure that a golfer may be shown here. */
function allowFullDisk(error) {
  if (!(error instanceof StorageError || error.message === 'The disk is full.')) throw error;
}

function createDevice(server, network, golfer, tabCount) {
  const device = {
    golfer,
    disk: createMemoryDisk(),
    clockError: 0,
    hasSignal: true,
    token: null,
    tabs: [],
    async restart(tabs = [...Array(tabCount).keys()]) {
      for (const tab of tabs) device.tabs[tab]?.crash();
      device.token ??= await openSession(server.db, { userId: golfer.id, scope: 'full', deviceName: 'Simulated' });
      for (const tab of tabs) {
        const send = (request) => (device.hasSignal ? network.send(request) : Promise.reject(new OfflineError()));
        const options = { disk: device.disk, clock: () => Date.now() + device.clockError, onError: allowFullDisk };
        device.tabs[tab] = await runApp({ token: device.token, user: golfer.user }, send, options);
        void device.tabs[tab].sync();
      }
    },
  };
  return device;
}

function createMoves({ server, roundId, log, random, pick }) {
  async function score(device) {
    const run = pick(device.tabs);
    const record = run.shownRound(roundId);
    if (!record) return void run.sync();
    const playerId = pick(cardsKeptBy(record, run.userId, run.device.now())).id;
    const place = { playerId, hole: pick([1, 2]), field: pick(['strokes', 'strokes', 'putts']) };
    const edit = log.begin(place, run, record);
    if (!edit) return;
    const saving = run.rounds
      .score(roundId, [{ playerId, hole: place.hole, changes: { [place.field]: edit.value } }])
      .then(() => (edit.isSaved = true), allowFullDisk);
    if (random() < 0.7) await saving;
  }

  async function expireToken(device) {
    await server.as(device.token)('POST /auth/logout');
    device.token = null;
    await score(device);
    await wait(random() * 10);
    await device.restart();
  }

  return [
    ...Array(10).fill(score),
    (device) => void pick(device.tabs).sync(),
    (device) => pick(device.tabs).sync(),
    (device) => device.restart([pick([...device.tabs.keys()])]),
    (device) => (device.hasSignal = random() < 0.6),
    (device) => (device.disk.isFull = random() < 0.4),
    (device) => (device.clockError = pick(CLOCK_ERRORS)),
    () => wait(random() * 15),
    (device) => (random() < 0.4 ? expireToken(device) : score(device)),
  ];
}

/** Runs one seeded schedule. The seed fixes the moves and faults; real timers and sockets vary their overlap. */
export async function runSchedule(server, seed) {
  const random = randomLcg(seed / 100_003);
  const pick = (choices) => choices[Math.floor(random() * choices.length)];
  const network = createFaultyNetwork(server.transport, randomLcg(random()));
  const golfers = await Promise.all([1, 2, 3].map(() => server.addGolfer()));
  const devices = [golfers[0], ...golfers].map((golfer, at) => createDevice(server, network, golfer, at === 0 ? 2 : 1));
  for (const device of devices) device.clockError = pick(CLOCK_ERRORS);
  await Promise.all(devices.map((device) => device.restart()));

  const roundId = randomUUID();
  const seats = [...golfers.map(({ id }) => id), null];
  await devices[0].tabs[0].rounds.start({
    id: roundId,
    courseId: null,
    courseName: 'Test Links',
    teeId: null,
    date: '2026-06-01',
    source: 'live',
    players: seats.map((userId) => ({ id: randomUUID(), userId, name: 'Sam', tee: aTee(), handicapIndex: null })),
  });

  const log = createEditLog();
  const moves = createMoves({ server, roundId, log, random, pick });
  for (let step = 0; step < STEPS; step++) await pick(moves)(pick(devices));

  for (const device of devices) Object.assign(device, { hasSignal: true }).disk.isFull = false;
  await network.mend();
  const runs = devices.flatMap(({ tabs }) => tabs);
  // The first pass sends what was waiting, and the second fetches what the others sent.
  for (let pass = 0; pass < 2; pass++) await Promise.all(runs.map((run) => run.sync()));

  const stored = await golfers[0].api('GET /rounds/:id', { params: { id: roundId } });
  const holesOf = (record) => cardsOf(record).map(({ holes }) => holes);
  const shown = await Promise.all(runs.map((run) => run.rounds.open(roundId)));
  const outcome = {
    saved: log.saved().length,
    lost: log.lostIn(stored).length,
    unsent: runs.flatMap((run) => run.unsent()).length,
    disagreeing: shown.filter((record) => !isDeepStrictEqual(holesOf(record), holesOf(stored))).length,
  };
  for (const run of runs) run.crash();
  return outcome;
}
