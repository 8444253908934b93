import { formatCode } from '@parlark/rules/group/inviteCode';
import { button, expect, expectAccessible, mainAction, shown, test, webFolder } from '../support/browser';
import { PARS } from '../support/golf';
import { addCourse, sendScores, startRoundOn } from '../support/play';
import { addGuest, key, radio, scoreHole, sheet } from '../support/scoring';
import { startServerProcess } from '../support/serverProcess';
import { addGolfers, befriend } from '../support/together';

/** Each row as its cells read: place, name and progress, gross, net, to par. */
async function expectBoard(page, rows, options) {
  const cells = page.getByRole('table', { name: 'Leaderboard' }).getByRole('cell');
  await expect(cells).toHaveText(
    rows.flatMap((row) => row.split('|')),
    { useInnerText: true, ...options },
  );
}

test('check 10: a score entered on one device shows on another within 5 s, across two server processes', async ({
  page,
  server,
  openAs,
  openPhone,
}) => {
  const second = await startServerProcess({ databaseUrl: server.databaseUrl, webFolder: webFolder('app') });
  try {
    const [ann, bo] = await addGolfers(server, 'Ann', 'Bo');
    await befriend(ann, bo);
    const partner = await openPhone(bo, '/', second.url);
    await openAs(ann, `/play?courseId=${(await addCourse(ann)).course.id}`);
    await button(page, 'Add a player').click();
    await button(page, /^Bo/).click();
    await mainAction(page).click();

    await expect(shown(partner, 'Ann invited you to play')).toBeVisible();
    await expectAccessible(partner);
    await button(partner, 'Accept').click();
    await expect(mainAction(partner)).toHaveText('Resume');
    await mainAction(partner).click();
    await button(partner, 'Leaderboard').click();
    await expect(shown(partner, 'Live', { exact: true })).toBeVisible();

    await scoreHole(page, [5, 3]);
    await expectBoard(partner, ['1|You Thru 1|3|–|−1', '2|Ann Thru 1|5|–|+1'], { timeout: 5000 });

    await button(page, 'Close').click();
    await button(page, 'Scorecard').click();
    await button(page, /^Bo, hole 1:/).click();
    await key(page, 5).click();
    await expectBoard(partner, ['T1|Ann Thru 1|5|–|+1', 'T1|You Thru 1|5|–|+1'], { timeout: 5000 });
    await expect(shown(partner, 'Ann changed your score on hole 1 from 3 to 5.').first()).toBeVisible();
    await button(partner, 'That’s right').click();
    await expect(button(partner, 'That’s right')).toBeHidden();
  } finally {
    await second.close();
  }
});

test('an invite link survives sign-up and claims a guest’s card; the owner then reshapes the group', async ({
  page,
  server,
  openAs,
  openPhone,
}) => {
  const [ann] = await addGolfers(server, 'Ann');
  const course = await addCourse(ann, { tees: [{}, { name: 'Red', rating: 68 }] });
  const teeId = course.tees.find(({ name }) => name === 'White').id;
  const view = await startRoundOn(course, ann, { teeId, others: [{ name: 'Cyril', handicapIndex: 12 }] });
  await sendScores(ann, view, [[], PARS.map((par) => par + 1)]);
  await openAs(ann, `/round/${view.round.id}/group`);
  await button(page, /^Invite to this round/).click();
  await expect(page.getByRole('img', { name: 'QR code of the link' })).toBeVisible();
  await expectAccessible(page);
  const newcomer = await openPhone(null, await sheet(page).getByText('/join/').innerText());
  await button(page, 'Close').click();

  await expect(shown(newcomer, 'Ann invites you to play')).toBeVisible();
  await button(newcomer, 'Create an account').click();
  await newcomer.getByRole('textbox', { name: /^E-mail/ }).fill(`${view.round.id}@parlark.test`);
  await newcomer.getByRole('textbox', { name: /^Password/ }).fill('a long walk spoiled');
  await button(newcomer, 'Create account').click();
  await newcomer.getByRole('textbox', { name: 'Name' }).fill('Cy');
  await radio(newcomer, 'Tees and ratings', 'Men’s').click();
  await button(newcomer, 'Let’s play').click();
  await radio(newcomer, 'Card', /I’m Cyril 90 for 18 holes/).click();
  await expectAccessible(newcomer);
  await button(newcomer, 'Join the round').click();
  await expectBoard(newcomer, ['1|You Finished|90|78|+18', '–|Ann No scores|–|–|–']);
  await expectAccessible(newcomer);

  await test.step('known fault: a tee change from 12 strokes to 8 moves the net at once', async () => {
    await button(page, /^Cy White/).click();
    await button(page, /^Tee and handicap/).click();
    await radio(page, 'Tee', /^Red/).click();
    await button(page, 'Save').click();
    await addGuest(page, 'Di');
    await radio(newcomer, 'Rank by', 'Net').click();
    await expectBoard(newcomer, ['1|You Finished|90|82|+10', '–|Ann No scores|–|–|–', '–|Di No scores|–|–|–']);
  });

  await button(page, /^Di /).click();
  await button(page, 'Remove from the round').click();
  await button(page, 'Remove').click();
  await button(page, /^Share the leaderboard/).click();
  const spectator = await openPhone(null, await sheet(page).getByText('/live/').innerText());
  await expectBoard(spectator, ['1|Cy Finished|90|82|+18', '–|Ann No scores|–|–|–']);
  await expectAccessible(spectator);
  await button(page, 'Stop sharing').click();

  await button(page, /^Cy Red/).click();
  await button(page, /^Pass the round to them/).click();
  await button(page, 'Pass it').click();
  await expect(button(newcomer, /^Invite to this round/)).toBeVisible();
  await expect(shown(spectator, 'This leaderboard is no longer shared.')).toBeVisible();
});

test('a golfer declines a card, then joins late by typing the code', async ({ page, server, openAs }) => {
  const [ann, bo] = await addGolfers(server, 'Ann', 'Bo');
  const course = await addCourse(ann, { tees: [{}, { name: 'Red', rating: 68 }] });
  const view = await startRoundOn(course, ann, { others: [{ userId: bo.id }] });
  const params = { id: view.round.id };
  const { invite } = await ann.api('POST /rounds/:id/invite', { params });
  const players = async () => (await ann.api('GET /rounds/:id', { params })).players;

  await openAs(bo);
  await button(page, 'Decline').click();
  await button(sheet(page), 'Decline').click();
  await expect.poll(players).toMatchObject([{}, { userId: null }]);

  await button(page, 'Join a round by its code').click();
  await page.getByRole('textbox').fill('00000-00000');
  await button(page, 'Find the round').click();
  await expect(page.getByRole('alert')).toContainText('This invite is wrong, has expired or was withdrawn.');
  await page.getByRole('textbox').fill(formatCode(invite.code).toLowerCase());
  await button(page, 'Find the round').click();
  await radio(page, 'Card', /^I’m not on the card yet/).click();
  await radio(page, 'Tee', /^Red/).click();
  await button(page, 'Join the round').click();
  await expect(mainAction(page)).toHaveText('Hole 1');
  expect(await players()).toMatchObject([{}, {}, { userId: bo.id, tee: { name: 'Red' } }]);

  await ann.api('DELETE /rounds/:id/players/:playerId', { params: { ...params, playerId: (await players())[2].id } });
  await expect(shown(page, 'This round was deleted, or you are not in it.')).toBeVisible();
});

test('following a notice to the card closes the score sheet', async ({ page, server, openAs }) => {
  const [sam, bo] = [await server.addGolfer(), await server.addGolfer({ displayName: 'Bo' })];
  const view = await startRoundOn(await addCourse(sam), sam, { others: [{ userId: bo.id }] });
  await bo.api('POST /rounds/:id/accept', { params: { id: view.round.id } });
  await sendScores(bo, view, [[], [5]]);
  await openAs(bo, `/round/${view.round.id}/hole`);
  await mainAction(page).click();
  await sendScores(sam, view, [[], [6]]);

  await button(page, 'See card').click();

  await expect(page).toHaveURL(/card$/);
  await expect(sheet(page)).toBeHidden();
});
