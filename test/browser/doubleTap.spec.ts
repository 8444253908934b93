import { button, expect, mainAction, shown, test } from '../support/browser';
import { addCourse, startRoundOn } from '../support/play';
import { key, sheet } from '../support/scoring';
import { holeHeading, middleOf } from '../support/walking';

/** Taps off centre, where the two halves of the centre button lie over different keys. */
async function doubleTap(page, control) {
  const { x, y } = await middleOf(control);
  await page.mouse.click(x + 10, y);
  await page.waitForTimeout(100);
  await page.mouse.click(x + 10, y);
}

async function openSoloRound({ page, server, openAs }) {
  const golfer = await server.addGolfer();
  const { round } = await startRoundOn(await addCourse(golfer), golfer);
  // A stopped clock keeps the two taps within the double-tap interval on a slow machine.
  await page.clock.install();
  await openAs(golfer, `/round/${round.id}/hole`);
  await expect(mainAction(page)).toHaveText('Score');
}

const stopClock = async (page) => page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));

test('a double tap on Score opens the sheet and enters no score', async ({ page, server, openAs }) => {
  await openSoloRound({ page, server, openAs });
  await stopClock(page);

  await doubleTap(page, mainAction(page));

  await expect(button(sheet(page), 'Undo')).toBeDisabled();
});

test('a double tap on the last key adds no penalty', async ({ page, server, openAs }) => {
  await openSoloRound({ page, server, openAs });
  await mainAction(page).click();
  await key(page, 4).hover();
  await stopClock(page);

  await doubleTap(page, key(page, 4));

  await expect(holeHeading(page, 2)).toBeVisible();
  await expect(shown(page, 'Penalty', { exact: true })).toBeVisible();
});

test('a double tap on the centre button does not press the next screen’s action', async ({ page, server, openAs }) => {
  const golfer = await server.addGolfer();
  const { course } = await addCourse(golfer);
  await page.clock.install();
  await openAs(golfer, `/course/${course.id}`);
  await expect(mainAction(page)).toHaveText('Start round');
  await stopClock(page);

  await doubleTap(page, mainAction(page));

  await page.clock.resume();
  await expect(mainAction(page)).toHaveText('Tee off');
});
