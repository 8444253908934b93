import { readFile } from 'node:fs/promises';
import { openSession } from '@parlark/server/auth/sessions';
import { button, expect, expectAccessible, goOffline, mainAction, shown, test } from '../support/browser';
import { PARS } from '../support/golf';
import { latestCode } from '../support/inbox';
import { addCourse, playRound } from '../support/play';
import { tablesMentioning } from '../support/schema';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const answer = (page, name) => button(page.getByRole('dialog'), name).click();

function storedKeys(page) {
  return page.evaluate(async () => {
    const resultOf = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await resultOf(indexedDB.open('parlark'));
    return (await resultOf(database.transaction('entries').objectStore('entries').getAllKeys())).join(' ');
  });
}

test('settings hold, and signing out with unsent work warns and loses nothing', async ({ page, server, openAs }) => {
  const golfer = await server.addGolfer();
  const { email } = golfer.user;
  await openSession(server.db, { userId: golfer.id, scope: 'full', deviceName: 'Old phone' });
  await openAs(golfer, '/my/settings');
  await radio(page, 'Dark').click();
  await expectAccessible(page);

  await button(page, 'Signed-in devices').click();
  await expect(shown(page, 'This device')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Sign out Old phone').click();
  await answer(page, 'Sign out');
  await expect(shown(page, 'Old phone')).toHaveCount(0);
  await button(page, 'Back').click();

  await button(page, 'Change password').click();
  await button(page, 'Forgot it, or never had one?').click();
  await expect(field(page, 'Code')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Code').fill(await latestCode(server, email));
  await field(page, 'New password').fill('three wood fade');
  await button(page, 'Change password').click();
  await expect(page).toHaveURL('/my/settings');

  await goOffline(page);
  await page.reload();
  await expect(radio(page, 'Dark')).toBeChecked();
  await radio(page, 'Metres').click();
  await expect(radio(page, 'Metres')).toBeChecked();
  await button(page, /edit profile/).click();
  await field(page, 'Name').fill('Samuel');
  await button(page, 'Home').click();
  await answer(page, 'Keep editing');
  await mainAction(page).click();
  await expect(button(page, 'Samuel, edit profile')).toBeVisible();

  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('2 unsent changes');
  await answer(page, 'Sign out anyway');
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill('three wood fade');
  await button(page, 'Sign in').click();
  await expect(shown(page, 'No connection')).toBeVisible();
  await page.context().setOffline(false);
  await button(page, 'Sign in').click();
  await expect
    .poll(async () => (await golfer.api('GET /me')).user)
    .toMatchObject({ displayName: 'Samuel', units: 'metres' });
});

test('a golfer exports their data, then deletes the account from the server and the device', async ({
  page,
  server,
  openAs,
}) => {
  const golfer = await server.addGolfer();
  await playRound(await addCourse(golfer, { name: '=1+1' }), golfer, [PARS]);
  await openAs(golfer, '/my/delete-account');
  await button(page, 'Export your data first').click();

  async function download(name) {
    const [file] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
    return readFile(await file.path(), 'utf8');
  }
  expect(JSON.parse(await download(/JSON/))).toMatchObject({
    user: { id: golfer.id },
    rounds: [{ round: { grossScore: 72 } }],
  });
  expect(await download(/each round/)).toContain(",2026-06-01,'=1+1,White,72,113,18,72,72,");
  await expectAccessible(page);
  await button(page, 'Back').click();

  expect(await storedKeys(page)).toContain(golfer.id);
  await expectAccessible(page);
  await button(page, 'Delete my account').click();
  await answer(page, 'Delete for good');
  await expect(shown(page, 'Your account is deleted.')).toBeVisible();
  await expect(page).toHaveURL('/sign-in');
  expect(await storedKeys(page)).not.toContain(golfer.id);
  await expect.poll(() => tablesMentioning(server.context, [golfer.id, golfer.user.email])).toEqual([]);
});

test('a device erases its copy of an account that was deleted elsewhere', async ({ page, server, openAs }) => {
  const golfer = await server.addGolfer();
  await playRound(await addCourse(golfer, { name: 'Elm Park' }), golfer, [PARS]);
  await openAs(golfer);
  await expect(shown(page, 'Elm Park').first()).toBeVisible();

  await golfer.api('DELETE /me');

  await expect(shown(page, /That account was deleted/)).toBeVisible();
  await expect.poll(() => storedKeys(page)).not.toContain(golfer.id);
});

test('discarding a change goes on to the tab that was tapped', async ({ page, server, openAs }) => {
  await openAs(await server.addGolfer(), '/my/profile');
  await page.getByLabel('Name').fill('Samuel');
  await button(page, 'Stats').click();

  await answer(page, 'Discard');

  await expect(page).toHaveTitle('Stats');
});
