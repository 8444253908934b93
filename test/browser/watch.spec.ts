import { button, expect, expectAccessible, shown, test } from '../support/browser';

test('a paired watch shows in Settings, and unpairing it revokes its token', async ({ page, server, openAs }) => {
  const sam = await server.addGolfer();
  const { token } = await sam.api('POST /watch/pair', { body: { deviceId: 'wrist', deviceName: 'Pixel Watch 3' } });
  await openAs(sam, '/my/settings');
  await button(page, 'Watch').click();
  await expect(shown(page, 'Pixel Watch 3')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Unpair Pixel Watch 3').click();
  await button(page, 'Unpair').click();
  await expect(shown(page, 'No watch is paired')).toBeVisible();
  await expect(server.as(token)('GET /me')).rejects.toMatchObject({ code: 'signed_out' });

  await button(page, 'Unlock with Parlark Pro').click();
  await expect(page).toHaveURL(/feature=watchPlay/);
});
