import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { importCourses } from '@parlark/server/courses/import/importCourses';
import { button, expect, goOffline, mainAction, shown, test } from '../support/browser';
import { addGuest, scoreHole } from '../support/scoring';
import { WITH_GPS, holeHeading, standAt, yardage } from '../support/walking';

test.use(WITH_GPS);
test.slow();

const inCourses = (file) => join(process.env.REAL_DATA, 'courses', file);
const strokesOn = ({ par, number }) => [0, 1, 2, 3].map((player) => par - 1 + ((number + player) % 4));

async function press(page, label) {
  await expect(mainAction(page)).toHaveText(label);
  await mainAction(page).click();
}

test('four golfers walk Torrey Pines South with no signal, and all 72 scores arrive', async ({
  page,
  server,
  openAs,
}) => {
  const { courses } = JSON.parse(await readFile(inCourses('expected.json'), 'utf8'));
  const { file, holes } = courses.find(({ name }) => name === 'Torrey Pines South Course');
  const { courseIds } = await importCourses(server.db, [inCourses(file)]);
  const golfer = await server.addGolfer();

  await standAt(page, holes[0].start);
  await openAs(golfer, `/course/${courseIds[0]}`);
  await button(page, /^Download/).click();
  await expect(shown(page, /^Downloaded/).first()).toBeVisible();
  await goOffline(page);
  await press(page, 'Start round');
  for (const name of ['Ann', 'Bo', 'Cy']) await addGuest(page, name, 12);
  await press(page, 'Tee off');

  for (const hole of holes) {
    if (hole.number === 10) {
      await expect(page).toHaveURL(/\/hole$/);
      await page.reload();
    }
    await expect(holeHeading(page, hole.number)).toBeVisible();
    await standAt(page, hole.start);
    const yardsOut = async () =>
      Math.abs((await yardage(page, 'centre').textContent()) - hole.startToGreenCentroidM / 0.9144);
    await expect.poll(yardsOut).toBeLessThanOrEqual(1);
    await standAt(page, hole.greenCentroid);
    await expect(yardage(page, 'centre')).toHaveText('0');
    await scoreHole(page, strokesOn(hole));
  }

  const id = /round\/([^/]+)/.exec(page.url())[1];
  await press(page, 'Card');
  await press(page, 'Finish');
  await page.context().setOffline(false);
  await press(page, 'Post');

  await expect(async () => {
    const { players, scores } = await golfer.api('GET /rounds/:id', { params: { id } });
    const stored = ({ number }) =>
      players.map((player) => scores.find(({ playerId, hole }) => playerId === player.id && hole === number)?.strokes);
    expect([players[0].status, scores.length]).toEqual(['posted', 72]);
    expect(holes.map(stored)).toEqual(holes.map(strokesOn));
  }).toPass({ timeout: 120_000 });
});
