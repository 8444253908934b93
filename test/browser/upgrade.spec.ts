import { button, expect, expectAccessible, shown, test } from '../support/browser';
import { addCourse } from '../support/play';

test.use({ entry: 'dev' });

test('check 6: a test payment makes a free golfer Pro, and Wolf selectable', async ({ page, server, openAs }) => {
  const golfer = await server.addGolfer();
  const { course } = await addCourse(golfer);
  await openAs(golfer);
  await expect(page.getByTestId('ad')).toContainText('Placeholder');

  await page.goto(`/play?courseId=${course.id}`);
  await button(page, 'Wolf, needs Pro').click();
  await expect(shown(page, '$39.99 a year')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Get Pro').click();

  const wolf = page.getByRole('checkbox', { name: 'Wolf', exact: true });
  await wolf.click();
  await expect(wolf).toBeChecked();
  expect((await golfer.api('GET /me')).user.isPro).toBe(true);

  await button(page, 'Home').click();
  await expect(shown(page, 'No rounds yet')).toBeVisible();
  await expect(page.getByTestId('ad')).toHaveCount(0);
  await page.goto('/pro');
  await expect(shown(page, 'Active', { exact: true })).toBeVisible();

  await server.db.execute(`update users set pro_expires_at = now() - interval '1 day' where id = '${golfer.id}'`);
  await page.reload();
  await expect(shown(page, 'Expired', { exact: true })).toBeVisible();
  await button(page, 'Home').click();
  await expect(page.getByTestId('ad')).toBeVisible();
});

test('a purchase that never reached the server is restored', async ({ page, server, openAs }) => {
  const golfer = await server.addGolfer();
  await openAs(golfer, '/pro');
  await button(page, 'Restore purchase').click();
  await expect(shown(page, 'No current subscription was found')).toBeVisible();

  await page.route('**/subscription/verify', (route) => route.abort(), { times: 1 });
  await Promise.all([page.waitForEvent('requestfailed'), button(page, 'Get Pro').click()]);
  expect((await golfer.api('GET /me')).user.isPro).toBe(false);
  await button(page, 'Restore purchase').click();
  await expect(shown(page, 'Parlark Pro is restored.')).toBeVisible();
  expect((await golfer.api('GET /me')).user.isPro).toBe(true);
});

test("the dev panel's inbox shows the code that was mailed", async ({ page }) => {
  await page.goto('/sign-in/code');
  await page.getByRole('textbox', { name: 'E-mail' }).fill('inbox@parlark.test');
  await button(page, 'Send code').click();
  await button(page, 'Dev panel').click();
  const [code] = /\d{6}/.exec(await shown(page, /\d{6} is your Parlark sign-in code\s+To inbox@/).innerText());
  await button(page, 'Close').click();
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('heading', { name: 'Set up your profile' })).toBeVisible();
});
