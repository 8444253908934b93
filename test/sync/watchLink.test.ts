import { courseForWatch } from '@parlark/rules/watch/views';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { OfflineError } from '../../app/src/services/api/errors';
import { allowPairingAgain } from '../../app/src/services/watch/pairing';
import { seedCourses } from '../../dev/server/seed/demoCourses';
import { DAY_MS, proFor, startTestServer } from '../support/server';
import { A_WATCH, editsOn, runLinkedApp, strokesIn } from '../support/watch';

const SOON = { timeout: 10_000 };

let server, heronPoint;

beforeAll(async () => {
  server = await startTestServer();
  ({ heronPoint } = await seedCourses(server.db));
});
afterAll(() => server.close());

/** A phone that has just paired a watch. */
async function linkedPhone(fields = proFor(30)) {
  const [golfer, signal] = [await server.addGolfer(fields), { isOn: true }];
  const transport = (request) => (signal.isOn ? server.transport(request) : Promise.reject(new OfflineError()));
  const phone = await runLinkedApp(golfer, transport, server.url);
  onTestFinished(phone.close);
  async function ask(request) {
    const text = await phone.ask(JSON.stringify({ ...A_WATCH, userId: golfer.id, edits: [], ...request }));
    return text && JSON.parse(text);
  }
  const { pairing } = await ask({ userId: undefined });
  const round = (id) => golfer.api('GET /rounds/:id', { params: { id } });
  return { golfer, signal, phone, ask, pairing, round, lastLeft: () => JSON.parse(phone.published.at(-1) ?? '{}') };
}

test('a new watch is handed a token of its own, which the phone does not keep', async () => {
  const { golfer, phone, ask, pairing } = await linkedPhone();
  expect(pairing).toMatchObject({ serverUrl: server.url, userId: golfer.id });
  await expect(server.as(pairing.token)('GET /rounds')).rejects.toMatchObject({ status: 403 });
  expect([...phone.disk.entries.values(), ...phone.published].join()).not.toContain(pairing.token);
  expect(await ask()).not.toHaveProperty('pairing');
});

test('a revoked watch cannot go on through the phone until the golfer pairs it again', async () => {
  const { golfer, phone, ask } = await linkedPhone();
  await golfer.api('DELETE /me/devices');
  phone.queries.client.setQueryData(['GET /me/devices', {}], await golfer.api('GET /me/devices'));
  await expect.poll(ask, SOON).toMatchObject({ error: { code: 'signed_out' } });
  expect(await ask({ userId: undefined })).toMatchObject({ error: { code: 'signed_out' } });

  await allowPairingAgain(phone);
  expect(await ask({ userId: undefined })).toHaveProperty('pairing.token');
});

test('the round is left for the watch as it changes, offline too, and so is its deletion', async () => {
  const { signal, phone, lastLeft } = await linkedPhone({});
  const round = await phone.teeOff(heronPoint, ['Bo']);
  signal.isOn = false;
  await phone.rounds.score(round.id, [{ playerId: round.players[1].id, hole: 2, changes: { strokes: 3 } }]);
  await round.score(1, { pickedUp: true });
  await expect
    .poll(lastLeft, SOON)
    .toMatchObject({ round: { canScore: false, scores: [{ hole: 1, pickedUp: true }] } });
  expect(lastLeft().round.map.greens).toHaveLength(18);

  const input = { params: { id: round.id } };
  await phone.rounds.change({ route: 'DELETE /rounds/:id', input, roundId: round.id, label: 'Deleting' });
  await expect.poll(lastLeft, SOON).toMatchObject({ round: null, endedIds: [round.id] });
  expect(phone.errors).toEqual([]);
});

test('with no signal the phone takes what it can, and leaves the watch the rest', async () => {
  const { signal, phone, ask, round, golfer } = await linkedPhone();
  await phone.courses.refresh(heronPoint.course.id);
  signal.isOn = false;
  const make = editsOn();
  const taken = [make.start(courseForWatch(heronPoint, golfer.user)), make.score(1, 5, 2)];
  taken.push(make.shot(1, heronPoint.holes[0].line[0], 'driver'), make.finish());
  const reply = await ask({ roundId: make.roundId, edits: [editsOn().score(1, 4), ...taken] });
  expect(reply).toMatchObject({ settledIds: taken.map(({ id }) => id), endedIds: [make.roundId] });

  signal.isOn = true;
  await phone.outbox.flush();
  const stored = await round(make.roundId);
  expect(stored.players).toMatchObject([{ status: 'completed', shots: [{ club: 'driver', ground: { lie: 'tee' } }] }]);
  expect([strokesIn(stored), phone.unsent(), phone.errors]).toEqual([[5], [], []]);
});

test('scores that the server would refuse from a watch, long after Pro lapsed, are saved through the phone', async () => {
  const { phone, ask, round, golfer } = await linkedPhone(proFor(-8));
  const make = editsOn(undefined, Date.now() - 9 * DAY_MS);
  await ask({ edits: [make.start(courseForWatch(heronPoint, golfer.user)), make.score(1, 5), make.finish()] });
  await phone.outbox.flush();
  expect(strokesIn(await round(make.roundId))).toEqual([5]);
});

test('nothing is settled that the phone could not store, or that is another golfer’s', async () => {
  const { phone, ask } = await linkedPhone();
  const edits = [editsOn((await phone.teeOff(heronPoint)).id).score(1, 5)];
  expect(await ask({ userId: editsOn().roundId, edits })).toMatchObject({ settledIds: [] });

  await phone.outbox.flush();
  phone.disk.isFull = true;
  expect(await ask({ edits })).toBe('');
  expect(phone.errors[0].message).toMatch(/could not be saved/);
});
