import { button, expect, expectAccessible, mainAction, shown, test } from '../support/browser';
import { SAM, drawCard } from '../support/drawCard';
import { PARS } from '../support/golf';
import { addCourse } from '../support/play';
import { key, radio, sheet } from '../support/scoring';
import { proFor } from '../support/server';

const READING = { timeout: 90_000 };
const ANN = [6, 5, 4, 11, 5, 6, 4, 7, 6, 5, 5, 7, 14, 6, 5, 4, 6, 5];

async function proAtCourse(server) {
  const golfer = await server.addGolfer(proFor(30));
  const { course } = await addCourse(golfer);
  return { golfer, query: `?courseId=${course.id}` };
}

async function takePhoto(page, bytes) {
  await expect(button(page, /^White/)).toBeVisible();
  await expect(mainAction(page)).toHaveText('Take photo');
  const [camera] = await Promise.all([page.waitForEvent('filechooser'), mainAction(page).click()]);
  await camera.setFiles({ name: 'card.png', mimeType: 'image/png', buffer: await bytes });
}

/** Each finished card of the golfer's one round, once the server has it. */
async function expectSaved(golfer, cards) {
  async function saved() {
    const [entry] = (await golfer.api('GET /rounds')).rounds;
    if (!entry) return null;
    const { round, players, scores } = await golfer.api('GET /rounds/:id', { params: entry });
    const strokesOf = (id) =>
      round.holes.map((hole) => scores.find((s) => s.playerId === id && s.hole === hole)?.strokes);
    const finished = players.filter(({ status }) => status === 'completed');
    return { source: round.source, ...Object.fromEntries(finished.map(({ id, name }) => [name, strokesOf(id)])) };
  }
  await expect.poll(saved).toEqual({ source: 'photo', ...cards });
}

test('check 8: a photographed card fills the grid, and saves after review', async ({ page, server, openAs }) => {
  const { golfer, query } = await proAtCourse(server);
  await openAs(golfer, `/post-score${query}`);
  await button(page, /^Scorecard photo/).click();
  await expect(shown(page, 'Post it from the paper')).toBeVisible();
  await expectAccessible(page);
  await takePhoto(page, drawCard({ players: { Ann: ANN.with(3, null).with(12, 'X'), Sam: SAM } }));

  await expect(shown(page, 'Tap your row')).toBeVisible(READING);
  await expectAccessible(page);
  await button(page, /^Row 2/).click();
  const own = page.getByRole('group', { name: 'You' });
  for (const [at, strokes] of SAM.entries())
    await expect(button(own, `Hole ${at + 1}: ${strokes}`).locator('img')).toBeAttached();
  await expect(mainAction(page)).toHaveText('Save');

  await button(page, /^Row 1/).click();
  await sheet(page).getByLabel('Guest’s name').fill('Ann');
  await button(page, 'Add guest').click();
  await expect(button(page, 'Hole 4: blank, to check')).toBeVisible();
  await expect(mainAction(page)).toHaveText('Check 2');
  await expectAccessible(page);
  await mainAction(page).click();
  await key(page, 11).click();
  await expect(sheet(page).getByRole('heading')).toHaveText('Hole 13 · Par 4');
  await expect(sheet(page).getByRole('group', { name: 'Strokes' }).getByRole('button')).toHaveCount(15);
  await key(page, 14).click();

  await button(own, 'Hole 1: 5').click();
  await expectAccessible(page);
  await key(page, 6).click();
  await expect(own).toContainText('These add up to 43, but the card’s Out makes it 42.');
  await mainAction(page).click();
  await button(page, 'Save anyway').click();
  await expect(mainAction(page)).toHaveText('Post');
  await expectSaved(golfer, { Sam: SAM.with(0, 6), Ann: ANN });
});

test('a photo outlasts a lost signal, and is read by its corners when no grid is found', async ({
  page,
  server,
  openAs,
}) => {
  const { golfer, query } = await proAtCourse(server);
  await openAs(golfer, `/post-score/photo${query}`);
  await radio(page, 'Holes', 'Front 9').click();
  await takePhoto(page, Buffer.from('not a picture'));
  await expect(shown(page, 'That could not be opened as a photo.')).toBeVisible();

  await page.route('**/scorecards/read?*', (route) => route.abort(), { times: 1 });
  await takePhoto(page, drawCard({ players: { Sam: SAM }, pars: PARS.slice(0, 9), order: Array(6).fill('player') }));
  await expect(shown(page, 'Reading a card needs a signal.')).toBeVisible();
  await mainAction(page).click();
  await expect(shown(page, 'No scorecard was found in this photo.')).toBeVisible(READING);
  await expectAccessible(page);

  await mainAction(page).click();
  await expect(shown(page, 'Mark the front nine')).toBeVisible();
  await expectAccessible(page);
  const photo = await page.getByLabel('Your photo').boundingBox();
  const corners = {
    'Top right': [0.85, 0.1],
    'Bottom right': [0.85, 0.5],
    'Top left': [0.22, 0.1],
    'Bottom left': [0.22, 0.5],
  };
  for (const [name, [x, y]] of Object.entries(corners)) {
    await page.getByLabel(`${name} corner`).hover();
    await page.mouse.down();
    await page.mouse.move(photo.x + x * photo.width, photo.y + y * photo.height, { steps: 20 });
    await page.mouse.up();
  }
  await mainAction(page).click();
  await expect(mainAction(page)).toHaveText('Save', READING);
  await mainAction(page).click();
  await expectSaved(golfer, { Sam: SAM.slice(0, 9) });
});

test('a free golfer is offered Pro in place of the camera', async ({ page, server, openAs }) => {
  await openAs(await server.addGolfer(), '/post-score/photo');
  await button(page, 'See Parlark Pro').click();
  await expect(page).toHaveURL(/feature=scorecardPhoto/);
});

test('a score typed on Post score is discarded before the photo, not after it', async ({ page, server, openAs }) => {
  const { golfer, query } = await proAtCourse(server);
  await openAs(golfer, `/post-score${query}`);
  await page.getByLabel('Adjusted gross score').fill('88');
  await button(page, /^Scorecard photo/).click();
  await button(page, 'Discard').click();
  await expect(shown(page, 'Post it from the paper')).toBeVisible();

  await button(page, 'Stats').click();

  await expect(page).toHaveTitle('Stats');
});
