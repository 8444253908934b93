// What a golfer does on the round screens, for browser tests.
import { button, expect, mainAction } from './browser';

export const sheet = (page) => page.getByRole('dialog');

export const radio = (scope, group, name) =>
  scope
    .getByRole('radiogroup', { name: group, exact: true })
    .getByRole('radio', { name, exact: typeof name === 'string' });

/** A key of the open score sheet: a number of strokes, or 'X' for a pick-up. */
export const key = (page, entry) =>
  button(page.getByRole('group', { name: 'Strokes' }), entry === 'X' ? 'Pick up' : new RegExp(`^${entry}(,|$)`));

/** From the Hole view: one tap to open the sheet, and one for each player. */
export async function scoreHole(page, entries) {
  await expect(mainAction(page)).toHaveText('Score');
  await mainAction(page).click();
  for (const entry of entries) await key(page, entry).click();
}

/** From round setup. */
export async function addGuest(page, name, handicap = '') {
  await button(page, 'Add a player').click();
  await button(page, /^New guest/).click();
  await sheet(page).getByLabel('Name').fill(name);
  await sheet(page).getByLabel('Handicap index').fill(String(handicap));
  await button(page, 'Add guest').click();
}

/** One of the card's sums: Out, In, Total or Net. */
export const cardRow = (page, name) => page.getByRole('group', { name, exact: true });
