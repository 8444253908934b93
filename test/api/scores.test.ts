import { setTimeout as pause } from 'node:timers/promises';
import { scoreFromEdit } from '@parlark/rules/round/merge';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { addCourse, sendScores, startRoundOn } from '../support/play';
import { DAY_MS, startTestServer } from '../support/server';

let server, ann, bo, course, view;

beforeAll(async () => {
  server = await startTestServer();
  [ann, bo] = [await server.addGolfer({ displayName: 'Ann' }), await server.addGolfer({ displayName: 'Bo' })];
  course = await addCourse(ann);
});
beforeEach(async () => {
  view = await startRoundOn(course, ann, { others: [{ userId: bo.id }, { name: 'Cy' }] });
});
afterAll(() => server.close());

function edit(golfer, seat, changes, { at = Date.now(), hole = 1 } = {}) {
  const scores = [{ playerId: view.players[seat].id, hole, editedAt: new Date(at).toISOString(), ...changes }];
  return golfer.api('PUT /rounds/:id/scores', {
    params: { id: view.round.id },
    body: { deviceId: golfer.user.displayName, scores },
  });
}

const stored = async () => (await ann.api('GET /rounds/:id', { params: { id: view.round.id } })).scores;

test('4 strokes and 2 putts on a par 4 is a green in regulation, and a par 3 has no fairway', async () => {
  const { scores } = await sendScores(ann, view, [
    [{ strokes: 4, putts: 2 }, 5, { strokes: 4, putts: 2, fairway: 'hit' }],
  ]);
  expect(scores).toMatchObject([{ gir: true }, { gir: null }, { gir: false, fairway: 'n/a' }]);
  expect(await stored()).toEqual(scores);
});

test('the scorer’s strokes and the player’s own putts both survive, and an older edit loses', async () => {
  const at = Date.now() - 60_000;
  await edit(ann, 1, { strokes: 5 }, { at });
  await edit(bo, 1, { strokes: 6, putts: 2 }, { at: at - 1 });
  expect(await stored()).toMatchObject([{ strokes: 5, putts: 2 }]);
});

test('known fault: a player who is not the scorer cannot change another’s score', async () => {
  await edit(ann, 0, { strokes: 4 });
  await expect(edit(bo, 0, { strokes: 6 })).rejects.toMatchObject({ status: 403, code: 'forbidden' });
  expect(await stored()).toMatchObject([{ strokes: 4 }]);
});

test('a completed card takes its player’s edits, and the scorer’s from before it was completed', async () => {
  const before = Date.now() - 1000;
  await ann.api('POST /rounds/:id/complete', { params: { id: view.round.id } });
  await pause(5);

  await expect(edit(ann, 1, { strokes: 9 })).rejects.toMatchObject({ status: 403 });
  await edit(ann, 1, { strokes: 5 }, { at: before });
  await edit(bo, 1, { putts: 1 });
  await edit(ann, 2, { strokes: 7 });
  expect(await stored()).toMatchObject([{ strokes: 5, putts: 1 }, { strokes: 7 }]);
});

test('an edit from a clock a year fast does not outrank a later correction, even when it is sent again', async () => {
  const at = Date.now() + 365 * DAY_MS;
  const first = await edit(ann, 1, { strokes: 9 }, { at });
  await pause(5);
  expect(await edit(ann, 1, { strokes: 9 }, { at })).toEqual({ ...first, changed: false });

  await edit(bo, 1, { strokes: 4 });
  await edit(ann, 1, { strokes: 9 }, { at });
  expect(await stored()).toMatchObject([{ strokes: 4 }]);
});

test('edits sent at the same moment are all kept', async () => {
  await Promise.all(
    view.round.holes.flatMap((hole) => [edit(ann, 1, { strokes: 5 }, { hole }), edit(bo, 1, { putts: 2 }, { hole })]),
  );
  expect((await stored()).map(({ strokes, putts }) => [strokes, putts])).toEqual(Array(18).fill([5, 2]));
});

test.each([{ strokes: 0 }, { strokes: 16 }, { strokes: 4.5 }, { putts: -1 }, { fairway: 'short' }])(
  '%o is refused by name',
  async (changes) => {
    const fields = { [`scores.0.${Object.keys(changes)[0]}`]: expect.any(String) };
    await expect(edit(ann, 0, changes)).rejects.toMatchObject({ status: 400, fields });
  },
);

test('a round that is locked holds up only its own scores, and a stale write changes nothing', async () => {
  const { pool, scoreStore } = server.context;
  const free = await startRoundOn(course, ann);
  const write = ({ round, players }, strokes) => {
    const score = scoreFromEdit({ playerId: players[0].id, hole: 1, changes: { strokes }, stamp: [1, 'test', 1] });
    const about = { roundId: round.id, revision: round.revision };
    const cells = [{ score, held: [], markedBy: null }];
    return scoreStore.writeIfUnmoved({ ...about, cells, events: [{ type: 'score', ...about, score }] });
  };
  const holder = await pool.connect();
  await holder.query(`begin; select from rounds where id = '${view.round.id}' for no key update`);

  const [held, ...rivals] = [write(view, 4), write(free, 5), write(free, 6)];
  const won = await Promise.all(rivals);
  expect(won.toSorted()).toEqual([false, true]);
  const { scores } = await ann.api('GET /rounds/:id', { params: { id: free.round.id } });
  expect([scores, await stored()]).toMatchObject([[{ strokes: won[0] ? 5 : 6 }], []]);

  holder.release(true);
  expect([await held, await stored()]).toMatchObject([true, [{ strokes: 4 }]]);
});
