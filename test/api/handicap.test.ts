import { findPlayedRounds } from '@parlark/server/rounds/playedRounds';
import { changeRound } from '@parlark/server/rounds/save';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { FIVES, post } from '../support/official';
import { addCourse, playRound, sendScores, startRoundOn } from '../support/play';
import { startTestServer } from '../support/server';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

test('the estimate follows every post, correction and deletion', async () => {
  const golfer = await server.addGolfer();
  const course = await addCourse(golfer);
  const handicap = () => golfer.api('GET /handicap');
  expect(await handicap()).toMatchObject({ estimate: null, official: null, history: [] });

  const posted = [];
  for (const [at, adjustedGross] of [90, 85, 80].entries()) {
    posted.push(
      (await post(golfer, await startRoundOn(course, golfer, { date: `2026-05-0${at + 1}`, adjustedGross }))).round,
    );
  }
  expect(posted[2]).toMatchObject({ status: 'posted', postedExternal: false, adjustedGross: 80, differential: 8 });
  expect(await handicap()).toMatchObject({
    estimate: 6,
    history: [{ roundIds: [posted[2].id], differential: 8, counted: true }, { counted: false }, { counted: false }],
  });

  const scored = await playRound(course, golfer, [[12, ...Array(17).fill(4)]]);
  expect(scored.round).toMatchObject({ grossScore: 80, adjustedGross: 74, differential: 2 });
  await sendScores(golfer, scored, [[4]]);
  expect((await handicap()).estimate).toBe(-1);
  await golfer.api('DELETE /rounds/:id', { params: scored.round });
  expect((await handicap()).estimate).toBe(6);
});

test('a future date or an impossible total is refused with the reason', async () => {
  const golfer = await server.addGolfer();
  const course = await addCourse(golfer);
  const enter = (fields) => startRoundOn(course, golfer, { source: 'manual', adjustedGross: 90, ...fields });
  await expect(enter({ date: '2999-01-01' })).rejects.toThrow('future');
  await expect(enter({ adjustedGross: 45 })).rejects.toThrow('from 54 to 270');
});

test('what was read inside a change that was rolled back is not kept', async () => {
  const golfer = await server.addGolfer();
  const view = await playRound(await addCourse(golfer), golfer, [FIVES]);
  const rolledBack = server.db.transaction(async (tx) => {
    await changeRound(tx, view.round.id, (record) => ({ ...record, round: { ...record.round, courseName: 'Never' } }));
    await findPlayedRounds(tx, golfer.id);
    tx.rollback();
  });
  await expect(rolledBack).rejects.toThrow('Rollback');
  await sendScores(golfer, view, [[4]]);
  expect(await findPlayedRounds(server.db, golfer.id)).toMatchObject([
    { courseName: 'Test Links', totals: { gross: 89 } },
  ]);
});

test('five hundred friends cost a few statements, not some for each', async () => {
  const [golfer, keen] = [await server.addGolfer(), await server.addGolfer({ displayName: 'Friend 0' })];
  const course = await addCourse(keen);
  for (const adjustedGross of [90, 85, 80]) await startRoundOn(course, keen, { adjustedGross });
  const { pool } = server.context;
  await pool.query(`insert into users (email, display_name) select n, 'Friend ' || n from generate_series(1, 499) n`);
  await pool.query(`insert into friendships select $1, id, 'accepted' from users where display_name like 'Friend %'`, [
    golfer.id,
  ]);

  const statements = vi.spyOn(pool, 'query');
  const { golfers } = await golfer.api('GET /friends');
  expect(golfers.map(({ estimate }) => estimate)).toEqual([6, ...Array(499).fill(null)]);
  expect(statements.mock.calls.length).toBeLessThan(40);
  statements.mockRestore();
});
