// A compiled core against the real server, and against the app's real side of the link.
import { span } from '@parlark/rules/numbers';
import { seedCourses } from '../../dev/server/seed/demoCourses';
import { allowPairingAgain } from '../../app/src/services/watch/pairing';
import { expect, shown } from '../support/browser';
import { cardRow } from '../support/scoring';
import { proFor } from '../support/server';
import { runLinkedApp, strokesIn } from '../support/watch';
import { test as worn } from './wrist';

const test = worn.extend({
  course: async ({ server }, provide) => provide((await seedCourses(server.db)).heronPoint),
  golfer: async ({ server }, provide) => provide(await server.addGolfer(proFor(30))),

  /** In range, and it has paired the watch. */
  phone: [
    async ({ server, golfer, signal, wrist }, provide) => {
      const phone = await runLinkedApp(golfer, server.transport, signal.url);
      wrist.phone = phone.ask;
      await wrist.do('sync');
      await provide(phone);
      phone.close();
      expect(phone.errors).toEqual([]);
    },
    { auto: true },
  ],
});

const fetchRound = (golfer, id) => golfer.api('GET /rounds/:id', { params: { id } });

async function onlyRoundOf(golfer) {
  const { rounds } = await golfer.api('GET /rounds');
  expect(rounds).toHaveLength(1);
  return fetchRound(golfer, rounds[0].id);
}

test('18 holes with no phone, through a restart and a dropped connection, then show in the app', async ({
  wrist,
  signal,
  course,
  golfer,
  page,
  openAs,
}) => {
  const signalFrom = { 4: 'losesReplies', 6: 'none', 11: 'good', 16: 'signInPage' };
  const strokes = course.holes.map(({ par, number }) => par + (number % 3));
  wrist.phone = null;
  await wrist.standAt(course.holes[0].line[0]);
  expect((await wrist.do('tick')).courses[0]).toBe(course.course.name);
  await wrist.do('start', { text: course.course.name });

  for (const { number, par, line, greenFront } of course.holes) {
    signal.state = signalFrom[number] ?? signal.state;
    if (number === 10) {
      await wrist.die();
      expect(await wrist.open()).toMatchObject({ total: '45 (+9) after 9', status: '18 changes to send' });
    }
    const onTee = await wrist.standAt(line[0]);
    expect(onTee.title).toBe(`Hole ${number} · Par ${par}`);
    expect(Number(onTee.yardages.centre)).toBeGreaterThan(100);
    await wrist.do('markShot', { text: 'driver' });
    await wrist.standAt(greenFront);
    expect((await wrist.do('markShot', { text: 'sw' })).shotLabel).toBe('Shot 3');
    await wrist.score(strokes[number - 1], 2);
    expect((await wrist.do('tick')).status === undefined, `hole ${number}`).toBe(signal.state === 'good');
  }
  await wrist.do('finish');
  await wrist.die();
  await wrist.open();
  signal.state = 'good';
  const { screen, total, status } = await wrist.do('tick');
  expect([screen, total, status]).toEqual(['home', `${course.course.name}: 90 (+18) after 18`, undefined]);

  const played = await onlyRoundOf(golfer);
  expect(strokesIn(played)).toEqual(strokes);
  expect(played.scores.map(({ putts }) => putts)).toEqual(strokes.map(() => 2));
  expect(played.players[0].status).toBe('completed');
  expect(played.players[0].shots.map(({ club }) => club)).toEqual(strokes.flatMap(() => ['driver', 'sw']));

  await openAs(golfer);
  await expect(page.getByRole('button', { name: new RegExp(course.course.name) })).toContainText('90');
  await page.goto(`/round/${played.round.id}/card`);
  await expect(cardRow(page, 'Total')).toContainText('90');
  await expect(shown(page, '+18')).toBeVisible();
});

test('a second round starts with no signal, from a recent course, on any tee and nine', async ({
  wrist,
  signal,
  phone,
  course,
  golfer,
}) => {
  const earlier = await phone.teeOff(course);
  await phone.outbox.flush();
  await golfer.api('POST /rounds/:id/complete', { params: { id: earlier.id } });
  wrist.phone = null;
  await wrist.do('tick');

  signal.state = 'none';
  await wrist.open();
  expect((await wrist.do('start', { text: course.course.name, tee: 1, routing: 2 })).title).toMatch(/^Hole 10 /);
  await wrist.standAt(course.holes[9].line[0]);
  // More than one request holds.
  for (let shot = 0; shot < 120; shot++) await wrist.do('markShot', { text: '7i' });
  await wrist.do('finish');
  signal.state = 'good';
  expect(await wrist.do('sync')).not.toHaveProperty('status');

  const { round, players } = await fetchRound(golfer, (await golfer.api('GET /rounds')).rounds[0].id);
  expect(round.holes).toEqual(span(10, 18));
  expect(players).toMatchObject([{ status: 'completed', tee: { name: 'Blue' } }]);
  expect(players[0].shots).toHaveLength(120);
});

test('edits go through the phone when it is there, and arriving by both routes is harmless', async ({
  wrist,
  signal,
  phone,
  course,
  golfer,
}) => {
  await phone.teeOff(course);
  await wrist.do('sync');
  await wrist.score(5, 2);
  expect(await wrist.do('tick')).not.toHaveProperty('status');
  expect(signal.reachedServer).toBe(0);

  await phone.outbox.flush();
  wrist.phone = async (text) => void (await phone.ask(text));
  await wrist.standAt(course.holes[1].line[0]);
  await wrist.do('markShot', { text: 'driver' });
  await wrist.score(6);
  expect(await wrist.do('tick')).not.toHaveProperty('status');
  expect(signal.reachedServer).toBe(1);

  await phone.outbox.flush();
  const played = await onlyRoundOf(golfer);
  expect([strokesIn(played), played.players[0].shots.length, phone.unsent()]).toEqual([[5, 6], 1, []]);
});

test('known fault: the watch dies after 15 holes, the phone carries on, and the revived watch overwrites nothing newer', async ({
  wrist,
  signal,
  phone,
  course,
  golfer,
}) => {
  const round = await phone.teeOff(course);
  await wrist.do('sync');
  for (let hole = 1; hole <= 13; hole++) {
    await wrist.score(5, 2);
    await wrist.do('tick');
  }
  // Holes 14 and 15 are never sent, and were played ten minutes before the phone comes out.
  wrist.clock = () => Date.now() - 10 * 60_000;
  await wrist.score(5, 2);
  await wrist.score(5, 2);
  await wrist.die();
  wrist.clock = Date.now;

  await round.score(15, { strokes: 7 });
  await round.score(16, { strokes: 4 });
  await phone.outbox.flush();

  wrist.phone = null;
  expect(await wrist.open()).toMatchObject({ status: '2 changes to send' });
  const { title, total } = await wrist.do('tick');
  expect([title, total]).toEqual([expect.stringMatching(/^Hole 17 /), expect.stringMatching(/^81 .* after 16$/)]);
  expect(signal.reachedServer).toBe(1);
  const played = await onlyRoundOf(golfer);
  expect(strokesIn(played)).toEqual([...Array(14).fill(5), 7, 4]);
  expect(played.scores.find(({ hole }) => hole === 15).putts).toBe(2);
});

test('a revoked watch is signed out, and sends what it kept once it is paired again', async ({
  wrist,
  phone,
  course,
  golfer,
}) => {
  await phone.teeOff(course);
  await wrist.do('sync');
  const { id } = (await golfer.api('GET /me/devices')).devices.find(({ name }) => name === 'Test watch');
  await golfer.api('DELETE /me/devices/:id', { params: { id } });

  wrist.phone = null;
  await wrist.score(5);
  expect((await wrist.do('tick')).message).toMatch(/^To pair this watch/);
  wrist.phone = phone.ask;
  expect((await wrist.do('sync')).message).toMatch(/^To pair this watch/);

  await allowPairingAgain(phone);
  await wrist.do('sync');
  await wrist.do('sync');
  await phone.outbox.flush();
  expect(strokesIn(await onlyRoundOf(golfer))).toEqual([5]);
});
