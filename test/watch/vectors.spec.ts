import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { watchRoutes } from '@parlark/contract/watch';
import { planeAt } from '@parlark/rules/distance/plane';
import { courseForWatch } from '@parlark/rules/watch/views';
import fc from 'fast-check';
import { seedCourses } from '../../dev/server/seed/demoCourses';
import { expect } from '../support/browser';
import { CONFLICTS, DISTANCES, SCRIPTS, TEE_TIME, WIRE, readingAt, snapshotWith } from './vectors';
import { test as worn, withBlanks } from './wrist';

/** `play` takes a step of scripts.json, on a stopped clock and with no server in reach, and returns any request made. */
const test = worn.extend({
  async play({ wrist, signal }, provide) {
    let now = TEE_TIME;
    wrist.clock = () => now;
    signal.state = 'none';

    function act({ do: name, published, fix, score, text, step, isOn }) {
      if (published) return wrist.do('published', { text: JSON.stringify(snapshotWith(published)) });
      if (fix) return wrist.standAt(fix);
      if (score) return wrist.score(...score);
      return name === 'restart' ? wrist.open() : wrist.do(name, { text, step, isOn });
    }

    function answer({ edits }, { error, pairs, ...told }) {
      if (error) return { error };
      const snapshot = snapshotWith(told);
      const pairing = pairs && { serverUrl: signal.url, token: 'token', userId: snapshot.golfer.id };
      return { ...snapshot, pairing, now: told.now ?? now, settledIds: edits.map(({ id }) => id), problem: null };
    }

    await provide(async (step) => {
      const said = JSON.stringify(step).slice(0, 300);
      let request = null;
      now += step.wait ?? 0;
      wrist.phone = (text) => {
        request = watchRoutes['POST /watch/sync'].body.parse(JSON.parse(text));
        return step.phone && JSON.stringify(answer(request, step.phone));
      };
      expect(withBlanks(await act(step), step.face), said).toMatchObject(step.face ?? {});
      const sent = request?.edits.map((edit, at) => withBlanks(edit, step.sent?.[at])) ?? null;
      if (step.sent !== undefined) expect({ sent }, said).toMatchObject({ sent: step.sent });
      return request;
    });
  },
});

const PAIR = { do: 'sync', phone: { pairs: true } };
const onlyHole = (ground, map, units) => ({ golfer: { units }, round: { map, holes: [{ hole: 1, ground, par: 4 }] } });

for (const { name, steps } of SCRIPTS) {
  test(name, async ({ play }) => {
    for (const step of steps) await play(step);
  });
}

for (const { name, watch, phone, kept } of CONFLICTS) {
  test(name, async ({ play }) => {
    const holes = [{ hole: 1, ground: 1, par: 4 }];
    await play({ do: 'sync', phone: { pairs: true, round: { holes } } });
    await play({ wait: watch.after, score: [watch.strokes, watch.putts] });
    const scoreLabel = String(kept.strokes ?? 'Score');
    await play({ published: { round: { holes, scores: [{ hole: 1, ...phone }] } }, face: { scoreLabel } });
    await play({ do: 'beginScore', face: { putts: String(kept.putts ?? '–') } });
  });
}

test('edits are written as the wire vectors have them', async ({ play }) => {
  const [shot, score] = WIRE.edits;
  await play(PAIR);
  await play({ fix: shot.start, face: { shotLabel: 'Shot 1' } });
  await play({ wait: 1000, do: 'markShot', text: shot.club, face: { shotLabel: 'Shot 2' } });
  await play({ wait: 1000, score: [score.strokes, score.putts] });
  await play({ wait: 1000, do: 'finish', face: { screen: 'home', total: 'Test Links: 5 (+1) after 1' } });
  const { edits } = await play({ do: 'sync' });
  expect(edits.map(({ id, ...edit }) => edit)).toEqual(WIRE.edits);
});

test('distances match the vectors', async ({ play }) => {
  await play(PAIR);
  for (const { map, cases } of DISTANCES) {
    for (const { units, fix, face } of cases) {
      await play({ published: onlyHole(1, map, units) });
      await play({ fix, face });
    }
  }
});

test('distances match the phone’s at 540 spots on a course', async ({ play, server }) => {
  const { map } = courseForWatch((await seedCourses(server.db)).heronPoint, {});
  const offset = fc.oneof(...[30, 300, 2000].map((most) => fc.integer({ min: -most, max: most })));
  await play(PAIR);
  for (const { number, greenCentre } of map.greens) {
    const units = number % 2 ? 'yards' : 'metres';
    await play({ published: onlyHole(number, map, units) });
    for (const spot of fc.sample(fc.record({ x: offset, y: offset }), { seed: number, numRuns: 30 })) {
      const fix = { ...planeAt(greenCentre).toPoint(spot), accuracy: 4 };
      await play({ fix, face: readingAt(fix, map, number, units) });
    }
  }
});

test('a score that cannot be saved says so, and stays on screen to try again', async ({ play, wrist }) => {
  const outbox = join(wrist.folder, 'outbox.json');
  await play(PAIR);
  rmSync(outbox);
  mkdirSync(join(outbox, 'in the way'), { recursive: true });
  await play({ score: [5], face: { strokes: '5', status: 'Not saved. Free some space on the watch.' } });
  rmSync(outbox, { recursive: true });
  await play({ do: 'saveScore', face: { total: '5 (+1) after 1', status: '1 change to send' } });
});

test('a damaged file is kept aside, and costs no unsent edit', async ({ play, wrist }) => {
  await play(PAIR);
  await play({ score: [5] });
  writeFileSync(join(wrist.folder, 'play.json'), '{"round":{"id"');
  await play({ do: 'restart', face: { screen: 'home' } });
  await play({ do: 'sync', sent: [{ strokes: 5 }], phone: {}, face: { screen: 'hole' } });
  expect(readdirSync(wrist.folder).filter((name) => name.endsWith('.damaged'))).toHaveLength(1);
});
