import { button, expect, expectAccessible, goOffline, mainAction, test } from '../support/browser';

test('the web app reloads with no signal, straight to the screen it was on', async ({ page, server, openAs }) => {
  await openAs(await server.addGolfer());
  await expect(page.getByRole('heading', { name: 'Parlark' })).toBeVisible();
  await expect(mainAction(page)).toHaveText('Play');
  await expectAccessible(page);
  await goOffline(page);

  await button(page, 'Rounds').click();
  await expect(page).toHaveURL('/my/rounds');
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Rounds' })).toBeAttached();
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Parlark' })).toBeVisible();
});
