// The real GHIN adapter and the posting job, against a local server that speaks GHIN's protocol.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { span } from '@parlark/rules/numbers';
import { coursesReply, readIndex } from '@parlark/server/official/ghin/replies';
import { createPlatforms } from '@parlark/server/official/platforms';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { startGhinServer } from '../standIns/ghinServer';
import { FIVES, answer, post, settled } from '../support/official';
import { addCourse, playRound, sendScores, startRoundOn } from '../support/play';
import { createThrowAwayDatabase, startTestServer } from '../support/server';

let ghin, database, server, course;
let lastNumber = 1000;

const PATIENT = { timeout: 30_000 };

const startParlark = () =>
  startTestServer({ databaseUrl: database.url, services: { platforms: createPlatforms(ghin.environment) } });

beforeAll(async () => {
  [ghin, database] = await Promise.all([startGhinServer(), createThrowAwayDatabase()]);
  server = await startParlark();
});

afterAll(async () => {
  await server.close();
  ghin.close();
  await database.drop();
});

const link = (golfer, memberId) => golfer.api('PUT /official/link', { body: { system: 'national', memberId } });
const sync = async (golfer) => (await golfer.api('POST /official/link/sync')).link;

function addMember(fields) {
  const number = String(++lastNumber);
  ghin.golfers.set(number, { index: '12.4', ...fields });
  return number;
}

async function addLinkedGolfer() {
  const golfer = { ...(await server.addGolfer()), number: addMember() };
  await link(golfer, golfer.number);
  ghin.golfers.get(golfer.number).consent = 'approved';
  await sync(golfer);
  course = await addCourse(golfer);
  return golfer;
}

/** Moves every wait that posting keeps in the database an hour into the past. */
function skipAnHour() {
  return server.context.pool.query(`
    update handicap_links set busy_until = busy_until - interval '1 hour';
    update official_posts set sent = jsonb_set(sent, '{at}', to_jsonb(now() - interval '1 hour'));
    select graphile_worker.reschedule_jobs(array_agg(id), run_at => now()) from graphile_worker.jobs
      where task_identifier = 'postOfficialScore';
    select pg_notify('jobs:insert', '{"count":3}')`);
}

function afterFailures(count, { round }) {
  return vi.waitFor(async () => {
    const { rows } = await server.context.pool.query(
      'select failures from official_posts join handicap_links using (user_id) where round_id = $1 and busy_until is null',
      [round.id],
    );
    expect(rows[0].failures).toBeGreaterThanOrEqual(count);
  }, PATIENT);
}

test.each([
  ['12.4', 12.4],
  ['+1.2', -1.2],
  ['19.1M', 19.1],
  ['+0.0', 0],
  [-2.1, -2.1],
  ['NH', null],
  ['WD', null],
  [999, null],
  [undefined, null],
])('GHIN’s index %s is %s', (shown, index) => expect(readIndex(shown)).toBe(index));

test('an incomplete course does not hide the other search results', () => {
  const { courses } = coursesReply.parse({ courses: [{ CourseID: 1 }, { CourseID: 2, FullName: 'Test Links' }] });
  expect(courses).toMatchObject([{ CourseID: '2' }]);
});

describe('linking', () => {
  test('is pending until the golfer consents, and ends when either side says so', async () => {
    await addLinkedGolfer();
    const [golfer, number] = [await server.addGolfer(), addMember({ index: '+1.2' })];
    await link(golfer, ` 00${number}`);
    expect(ghin.golfers.get(number).consentEmail).toBe(golfer.user.email);
    expect(await sync(golfer)).toMatchObject({ status: 'pending', memberId: number, index: null });
    expect((await golfer.api('GET /handicap')).official).toBeNull();

    ghin.golfers.get(number).consent = 'approved';
    ghin.tokens.clear();
    await sync(golfer);
    expect((await golfer.api('GET /handicap')).official).toMatchObject({ status: 'linked', index: -1.2 });

    expect((await golfer.api('DELETE /official/link')).link).toMatchObject({ status: 'revoked', index: null });
    expect(ghin.golfers.get(number).consent).toBe('inactive');

    await link(golfer, number);
    ghin.golfers.get(number).consent = 'denied';
    expect(await sync(golfer)).toMatchObject({ status: 'failed' });
  });

  test('never rides on another account’s consent', async () => {
    const [owner, other] = [await addLinkedGolfer(), await server.addGolfer()];
    await expect(link(other, owner.number)).rejects.toThrow('Another Parlark account');
    expect(await sync(owner)).toMatchObject({ status: 'linked' });

    await link(other, addMember({ consent: 'approved' }));
    expect(await sync(other)).toMatchObject({ status: 'pending' });
  });

  test('names a number that is malformed or unknown', async () => {
    const golfer = await server.addGolfer();
    await expect(link(golfer, '12/../3')).rejects.toThrow('A GHIN number looks like 1234567.');
    await expect(link(golfer, '42')).rejects.toThrow('GHIN has no golfer with this number.');
  });

  test('says that a platform with no settings is unavailable', async () => {
    const golfer = await server.addGolfer();
    expect((await golfer.api('GET /official/link')).available).toEqual(['national']);
    const body = { system: 'international', memberId: '12-345' };
    await expect(golfer.api('PUT /official/link', { body })).rejects.toThrow('GolfBox is not available');
    expect(() => createPlatforms({ GHIN_EMAIL: 'half@set.up' })).toThrow(/GHIN_API_URL[^]*GHIN_PASSWORD/);
  });
});

describe('posting', () => {
  test('sends real strokes, nines as nines, totals as totals, and a double tap once', async () => {
    const golfer = await addLinkedGolfer();
    const backNine = [10, 11, 12, 13, 14, 15, 16, 17, 18];
    const rounds = [
      await playRound(course, golfer, [[12, 'X', ...FIVES.slice(2)]], { date: '2026-06-01' }),
      await playRound(course, golfer, [FIVES.slice(9)], { date: '2026-06-02', holes: backNine }),
      await playRound(course, golfer, [FIVES.slice(5)], { date: '2026-06-03' }),
      await startRoundOn(course, golfer, { date: '2026-06-04', adjustedGross: 85 }),
    ];
    for (const round of rounds) {
      await Promise.all([post(golfer, round), post(golfer, round)]);
      expect(await settled(golfer, round)).toEqual({ status: 'posted', state: 'accepted', reason: null });
    }
    const scores = ghin.scoresOf(golfer.number);
    expect(scores).toMatchObject([
      { course_id: '11', tee_set_id: '901', tee_set_side: 'All18', gender: 'M', played_at: '2026-06-01' },
      { tee_set_side: 'B9', number_of_holes: '9', number_of_played_holes: 9 },
      { tee_set_side: 'All18', number_of_played_holes: 13 },
      { adjusted_gross_score: 85 },
    ]);
    expect(scores[0].hole_details.slice(0, 3).map(({ raw_score }) => raw_score)).toEqual([12, 7, 5]);
  });

  test('asks once for a course that is in doubt', async () => {
    const golfer = await addLinkedGolfer();
    const twinLakes = await addCourse(golfer, { name: 'Twin Lakes Country Club' });
    const first = await post(golfer, await startRoundOn(twinLakes, golfer, { adjustedGross: 90 }));
    expect(await settled(golfer, first)).toMatchObject({ status: 'completed', state: 'needs_tee' });

    const { courses } = await golfer.api('GET /official/courses', { query: { q: 'Twin Lakes Country Club' } });
    const { tees } = await golfer.api('GET /official/tees', { query: { courseId: courses[1].id, date: '2026-06-01' } });
    await answer(golfer, first, {
      tee: { courseId: courses[1].id, teeId: tees.find(({ name }) => name === 'Blue').id },
    });
    await settled(golfer, first);
    await settled(golfer, await post(golfer, await startRoundOn(twinLakes, golfer, { adjustedGross: 91 })));
    expect(ghin.scoresOf(golfer.number)).toMatchObject(Array(2).fill({ course_id: '22', tee_set_id: '903' }));
  });

  test('does not reuse the course that was chosen for another pair of nines', async () => {
    const golfer = await addLinkedGolfer();
    const groundHoles = [...span(10, 18), ...span(10, 18)];
    const backTwice = await post(golfer, await playRound(course, golfer, [FIVES], { groundHoles }));
    await settled(golfer, backTwice);
    await settled(golfer, await answer(golfer, backTwice, { tee: { courseId: '22', teeId: '901:All18' } }));
    await settled(golfer, await post(golfer, await playRound(course, golfer, [FIVES])));
    expect(ghin.scoresOf(golfer.number)).toMatchObject([{ course_id: '22' }, { course_id: '11' }]);
  });

  test.each([
    [9, 'accepted'],
    [18, 'needs_tee'],
  ])('the first nine played twice on a course of %i holes is %s', async (holeCount, state) => {
    const golfer = await addLinkedGolfer();
    const club = await addCourse(golfer, { pars: Array(holeCount).fill(4), strokeIndexes: span(1, holeCount) });
    const routing = { holes: span(1, 18), groundHoles: [...span(1, 9), ...span(1, 9)] };
    const round = await playRound(club, golfer, [FIVES], routing);
    expect(await settled(golfer, await post(golfer, round))).toMatchObject({ state });
  });

  test('shows the reason for a final refusal', async () => {
    const golfer = await addLinkedGolfer();
    const winter = await post(golfer, await startRoundOn(course, golfer, { date: '2026-01-10', adjustedGross: 90 }));
    const refusal = { status: 'completed', state: 'refused', reason: 'GHIN says: played at is invalid' };
    expect(await settled(golfer, winter)).toEqual(refusal);

    const short = await post(golfer, await playRound(course, golfer, [FIVES.slice(10)]));
    expect((await settled(golfer, short)).reason).toMatch(/at least one nine/);

    ghin.golfers.get(golfer.number).consent = 'inactive';
    const late = await post(golfer, await startRoundOn(course, golfer, { adjustedGross: 90 }));
    expect((await settled(golfer, late)).reason).toMatch(/no longer linked/);
    expect(ghin.scoresOf(golfer.number)).toEqual([]);
  });

  test('posts two equal rounds of one day, but not a deleted round that is entered again', async () => {
    const golfer = await addLinkedGolfer();
    const enter = async () => {
      const view = await post(golfer, await startRoundOn(course, golfer, { adjustedGross: 88 }));
      return { id: view.round.id, ...(await settled(golfer, view)) };
    };
    await enter();
    await golfer.api('DELETE /rounds/:id', { params: await enter() });
    expect(await enter()).toMatchObject({ state: 'accepted', reason: expect.stringMatching(/already on your record/) });
    expect(ghin.scoresOf(golfer.number)).toHaveLength(2);
  });
});

describe('a score reaches the record exactly once', () => {
  test('when the reply is lost and the card is corrected before the retry', async () => {
    const golfer = await addLinkedGolfer();
    const round = await playRound(course, golfer, [FIVES]);
    ghin.nextPost = async ({ accept, response }) => {
      accept();
      await sendScores(golfer, round, [[4]]);
      response.destroy();
    };
    await afterFailures(1, await post(golfer, round));
    await skipAnHour();
    expect(await settled(golfer, round)).toMatchObject({ status: 'posted' });
    expect(ghin.scoresOf(golfer.number)).toHaveLength(1);
  });

  test('when a gateway gives up and GHIN stores the score later', async () => {
    const golfer = await addLinkedGolfer();
    let acceptLate;
    ghin.nextPost = ({ accept, response }) => {
      acceptLate = accept;
      response.sendStatus(504);
    };
    const round = await post(golfer, await playRound(course, golfer, [FIVES]));
    await afterFailures(1, round);
    await afterFailures(2, await post(golfer, round));
    acceptLate();
    await skipAnHour();
    await settled(golfer, round);
    expect(ghin.scoresOf(golfer.number)).toHaveLength(1);
  });

  test('when the first try never arrived', async () => {
    const golfer = await addLinkedGolfer();
    ghin.nextPost = ({ response }) => response.sendStatus(500);
    const round = await post(golfer, await playRound(course, golfer, [FIVES]));
    await afterFailures(1, round);
    await skipAnHour();
    expect(await settled(golfer, round)).toMatchObject({ status: 'posted' });
    expect(ghin.scoresOf(golfer.number)).toHaveLength(1);
  });

  test('when the server is killed between GHIN’s acceptance and its own record', async () => {
    const golfer = await addLinkedGolfer();
    ghin.nextPost = ({ response }) => response.sendStatus(503);
    const round = await post(golfer, await playRound(course, golfer, [FIVES]));
    await afterFailures(1, round);
    await server.close();

    const main = fileURLToPath(new URL('../../server/src/main.ts', import.meta.url));
    const settings = { DATABASE_URL: database.url, PORT: '0', LISTEN_ON: '127.0.0.1', LOG_LEVEL: 'error' };
    const env = { ...process.env, ...ghin.environment, ...settings };
    const doomed = spawn(process.execPath, ['--import', 'tsx', main], { env, stdio: 'inherit', timeout: 100_000 });
    ghin.nextPost = ({ accept }) => {
      accept();
      doomed.kill('SIGKILL');
    };
    expect(await once(doomed, 'exit')).toEqual([null, 'SIGKILL']);

    server = await startParlark();
    const returning = { ...golfer, api: server.as(golfer.token) };
    const { round: before } = await returning.api('GET /rounds/:id', { params: round.round });
    expect(before).toMatchObject({ status: 'completed', postedExternal: false });
    await skipAnHour();
    expect(await settled(returning, round)).toMatchObject({ status: 'posted' });
    expect(ghin.scoresOf(golfer.number)).toHaveLength(1);
  }, 120_000);
});
