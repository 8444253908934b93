import { randomUUID } from 'node:crypto';
import { button, expect, expectAccessible, goOffline, shown, test } from '../support/browser';
import { latestCode } from '../support/inbox';
import { addCourse } from '../support/play';

const PASSWORD = 'three wood fade';
const EMPTY_HOME = 'No rounds yet – start or post your first.';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const radio = (page, name) => page.getByRole('radio', { name, exact: true });

async function createAccount(page, email) {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await field(page, 'Password').press('Enter');
  await expect(heading(page, 'Set up your profile')).toBeVisible();
}

async function finishProfile(page) {
  await field(page, 'Name').fill('Ann Lee');
  await radio(page, 'Women’s').click();
  await button(page, 'Let’s play').click();
}

test('check 1: a new account opens on an empty Home with no handicap', async ({ page, server }) => {
  const email = `${randomUUID()}@parlark.test`;
  const { course } = await addCourse(await server.addGolfer(), { name: 'Skylark Downs' });
  await server.db.execute(`update courses set standing = 'confirmed' where id = '${course.id}'`);
  await page.goto('/');
  await field(page, 'E-mail').fill(email);
  await expectAccessible(page);
  await button(page, 'Create account').click();

  await expect(heading(page, 'Create your account')).toBeVisible();
  await expect(field(page, 'E-mail')).toHaveValue(email);
  await field(page, 'Password').fill('password1');
  await button(page, 'Create account').click();
  await expect(page.getByRole('alert')).toContainText('too easy to guess');
  await expectAccessible(page);
  await createAccount(page, `typo.${email}`);

  await expect(radio(page, 'Yards')).toBeChecked();
  await button(page, 'Let’s play').click();
  await expect(page.getByRole('alert')).toHaveText(['Enter your name.', 'Choose which ratings apply to you.']);
  await expectAccessible(page);
  await radio(page, 'Left-handed').click();
  await button(page, /Home course/).click();
  await page.getByLabel('Course or town').fill('Skylark');
  await button(page, /Skylark Downs/).click();
  await button(page, /Link an official handicap/).click();
  await button(page, 'Back').click();
  await finishProfile(page);

  await expect(shown(page, EMPTY_HOME)).toBeVisible();
  await expect(shown(page, 'Estimate pending')).toBeVisible();
  await expect(page).toHaveURL('/');

  await button(page, /Confirm your e-mail/).click();
  await button(page, 'Wrong address?').click();
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Send a code there').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await field(page, 'Code').fill(await latestCode(server, email));
  await expectAccessible(page);
  await button(page, 'Confirm').click();
  await expect(shown(page, EMPTY_HOME)).toBeVisible();

  await goOffline(page);
  await page.reload();
  await expect(shown(page, EMPTY_HOME)).toBeVisible();
  await expect(button(page, /Confirm your e-mail/)).toBeHidden();
  const { user } = await server.signedOut('POST /auth/login', { body: { email, password: PASSWORD } });
  expect(user).toMatchObject({
    displayName: 'Ann Lee',
    homeCourseId: course.id,
    gender: 'female',
    handedness: 'left',
    emailConfirmed: true,
  });
});

test('a golfer who has forgotten the password gets in by code and by a reset, and a 401 leads back to Sign in', async ({
  page,
  server,
}) => {
  const email = `${randomUUID()}@parlark.test`;
  const { token } = await server.signedOut('POST /auth/signup', { body: { email, password: PASSWORD } });
  await server.as(token)('PUT /me', { body: { gender: 'male' } });

  async function enterMailedCode() {
    await button(page, 'Send code').click();
    await expect(heading(page, 'Check your e-mail')).toBeVisible();
    await field(page, 'Code').fill(await latestCode(server, email));
  }
  async function setPassword(password) {
    await field(page, 'New password').fill(password);
    await button(page, 'Set password and sign in').click();
    await expect(shown(page, EMPTY_HOME)).toBeVisible();
  }

  await page.goto('/');
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill('wrong guess');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toHaveText('That e-mail address and password do not match.');
  await button(page, 'Use a code').click();
  await enterMailedCode();
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('never confirmed');
  await expectAccessible(page);
  await setPassword('bump and run');

  await button(page, 'Me').click();
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await button(page, 'Forgot password?').click();
  await expect(heading(page, 'Reset your password')).toBeVisible();
  await expect(field(page, 'E-mail')).toHaveValue('');
  await field(page, 'E-mail').fill(email);
  await enterMailedCode();
  await setPassword('lag putt uphill');

  const elsewhere = await server.signedOut('POST /auth/login', { body: { email, password: 'lag putt uphill' } });
  await server.as(elsewhere.token)('DELETE /me/devices');
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
  await expect(shown(page, 'This device was signed out.')).toBeVisible();
});

test.describe('in Germany', () => {
  test.use({ locale: 'de-DE' });

  test('a link opened while signed out survives sign-up, reloads and profile setup', async ({ page }) => {
    await page.goto('/pro?feature=shots');
    await button(page, 'Create account').click();
    await expect(page).toHaveURL('/sign-up');
    await page.reload();
    await createAccount(page, `${randomUUID()}@parlark.test`);
    await page.reload();
    await expect(radio(page, 'Metres')).toBeChecked();
    await finishProfile(page);

    await expect(page).toHaveURL('/pro?feature=shots');
    await expect(shown(page, 'Pro can’t be bought on this device')).toBeVisible();
    await button(page, 'Back').click();
    await expect(shown(page, EMPTY_HOME)).toBeVisible();
    await expect(page.getByTestId('ad')).toContainText('Parlark Pro');
  });
});

test('a password typed for one address is not set on the next', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Forgot password?').click();
  await field(page, 'E-mail').fill(`${randomUUID()}@parlark.test`);
  await button(page, 'Send code').click();
  await field(page, 'New password').fill(PASSWORD);

  await button(page, 'Use another address').click();
  await field(page, 'E-mail').fill(`${randomUUID()}@parlark.test`);
  await button(page, 'Send code').click();

  await expect(field(page, 'New password')).toHaveValue('');
});

test('a half-typed code shows no error before it is submitted', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Use a code').click();
  await page.getByLabel('E-mail').filter({ visible: true }).fill('half-typed@parlark.test');
  await button(page, 'Send code').click();

  await page.getByLabel('Code').pressSequentially('123');

  await expect(page.getByLabel('Code')).toHaveAttribute('aria-invalid', 'false');
});
