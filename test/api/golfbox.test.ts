// The real GolfBox adapter, against a local server that speaks its protocol.
import { createPlatforms } from '@parlark/server/official/platforms';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startGolfBoxServer } from '../standIns/golfBoxServer';
import { FIVES, answer, post, settled } from '../support/official';
import { addCourse, playRound, startRoundOn } from '../support/play';
import { startTestServer } from '../support/server';

let golfBox, server;

const marker = { name: 'Bo', memberId: '12-900' };

beforeAll(async () => {
  golfBox = await startGolfBoxServer();
  server = await startTestServer({ services: { platforms: createPlatforms(golfBox.environment) } });
});

afterAll(async () => {
  await server.close();
  golfBox.close();
});

async function startLinking(memberId, returnTo) {
  const golfer = await server.addGolfer();
  const { link } = await golfer.api('PUT /official/link', { body: { system: 'international', memberId, returnTo } });
  const handIn = async (body) => (await golfer.api('POST /official/link/approval', { body })).link;
  return { ...golfer, memberId, approvalUrl: link.approvalUrl, handIn };
}

async function addLinkedGolfer(memberId) {
  const golfer = await startLinking(memberId);
  await golfer.handIn(golfBox.approve(golfer.approvalUrl, memberId));
  return { ...golfer, course: await addCourse(golfer) };
}

const cardsOf = ({ memberId }) => golfBox.scorecards.filter(({ Player }) => Player.UnionID === memberId);

async function postMarked(golfer, round) {
  expect(await settled(golfer, await post(golfer, round))).toMatchObject({ state: 'needs_marker' });
  return settled(golfer, await answer(golfer, round, { marker }));
}

test('links by the golfer’s own sign-in, and keeps the token out of sight', async () => {
  const golfer = await startLinking('012-0345');
  const query = new URL(golfer.approvalUrl).searchParams;
  expect(query.get('redirect_uri')).toBe('https://golf.parlark.test/my/handicap/link');
  const approval = golfBox.approve(golfer.approvalUrl, '12-345');
  await expect(golfer.handIn({ ...approval, state: 'another' })).rejects.toThrow('no longer valid');
  expect(await golfer.handIn(approval)).toMatchObject({ status: 'linked', index: 15.8, approvalUrl: null });
  expect(await golfer.handIn(approval)).toMatchObject({ status: 'linked' });

  const token = [...golfBox.tokens.keys()].at(-1);
  const { rows } = await server.context.pool.query('select secret from handicap_links where user_id = $1', [golfer.id]);
  const decoded = rows[0].secret.split('.').map((part) => Buffer.from(part, 'base64url').toString());
  expect(rows[0].secret + decoded.join()).not.toContain(token);
});

test('a link fails when it is declined, or approved by another member', async () => {
  const declining = await startLinking('12-1', 'app');
  expect(declining.approvalUrl).toContain(encodeURIComponent('parlark://my/handicap/link'));
  expect(await declining.handIn({ code: null, state: 'any' })).toMatchObject({ status: 'failed' });

  const mistaken = await startLinking('12-2');
  const link = await mistaken.handIn(golfBox.approve(mistaken.approvalUrl, '12-3'));
  expect(link).toMatchObject({ status: 'failed', index: null, problem: 'That GolfBox account is not member 12-2.' });
});

test('a lapsed token revokes the link, and a wrong vendor password does not', async () => {
  const golfer = await addLinkedGolfer('12-4');
  const { password } = golfBox;
  golfBox.password = 'changed';
  await expect(golfer.api('POST /official/link/sync')).rejects.toMatchObject({ status: 503 });
  expect((await golfer.api('GET /official/link')).link).toMatchObject({ status: 'linked', index: 15.8 });

  golfBox.password = password;
  golfBox.tokens.clear();
  expect((await golfer.api('POST /official/link/sync')).link).toMatchObject({ status: 'revoked', index: null });
});

test('posts with a marker to the course version in force, and a nine as a nine', async () => {
  const golfer = await addLinkedGolfer('12-5');
  const round = await playRound(golfer.course, golfer, [['X', ...FIVES.slice(2)]]);
  await settled(golfer, await post(golfer, round));
  await expect(answer(golfer, round, { marker: { name: 'Me', memberId: '12-5' } })).rejects.toThrow('your own card');
  expect(await postMarked(golfer, round)).toMatchObject({ status: 'posted' });
  await postMarked(golfer, await playRound(golfer.course, golfer, [FIVES.slice(9)]));

  expect(cardsOf(golfer)).toMatchObject([
    {
      HCP: '158000',
      CourseHandicap: 16,
      Course: { CourseID: 'main', ClubID: 'club-1', TeeID: 'main-men' },
      Marker: { FullName: 'Bo', UnionID: '12-900' },
      Result: { Strokes: [0, ...FIVES.slice(2), -1], IsQualifying: true },
      Round: { HolesPlayed: 18, RoundType: 1, StartTime: '20260601T120000' },
    },
    { CourseHandicap: 8, Course: { CourseID: 'front', TeeID: 'front-men' }, Round: { HolesPlayed: 9 } },
  ]);
  expect(await golfer.api('GET /official/markers')).toEqual({ markers: [marker] });

  const total = await post(golfer, await startRoundOn(golfer.course, golfer, { adjustedGross: 90 }));
  expect((await settled(golfer, total)).reason).toBe('GolfBox takes only hole-by-hole scores.');
});

test.each([true, false])('after a lost reply only the golfer can have it sent again (arrived: %s)', async (arrived) => {
  const golfer = await addLinkedGolfer(arrived ? '12-6' : '12-7');
  const round = await playRound(golfer.course, golfer, [FIVES]);
  golfBox.nextPost = ({ accept, response }) => {
    if (arrived) accept();
    response.destroy();
  };
  expect(await postMarked(golfer, round)).toMatchObject({ status: 'completed', state: 'unconfirmed' });
  expect(await settled(golfer, await post(golfer, round))).toMatchObject({ state: 'unconfirmed' });
  expect(await settled(golfer, await answer(golfer, round, { arrived }))).toMatchObject({ status: 'posted' });
  expect(cardsOf(golfer)).toHaveLength(1);
});
