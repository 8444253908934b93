import { playedShots } from '@parlark/rules/shots/played';
import { seedCourses } from '../../dev/server/seed/demoCourses';
import { button, expect, expectAccessible, goOffline, mainAction, shown, test } from '../support/browser';
import { startRoundOn } from '../support/play';
import { key, radio, sheet } from '../support/scoring';
import { playSeason } from '../support/season';
import { proFor } from '../support/server';
import { WITH_GPS, drag, holeHeading, middleOf, standAt, yardage } from '../support/walking';

test.use(WITH_GPS);

let course;
test.beforeAll(async ({ server }) => (course = (await seedCourses(server.db)).heronPoint));

async function walkTo(page, point, yards) {
  await standAt(page, point);
  await expect(yardage(page, 'centre')).toHaveText(yards);
}

/** A shot's mark on the map, which comes before the chip that names the last one. */
const mark = (page, name) => button(page, name).first();

test('shots are marked and corrected offline, and reach the server later', async ({ page, server, openAs }) => {
  const golfer = await server.addGolfer(proFor(30));
  const { round } = await startRoundOn(course, golfer);
  const [tee, landing] = course.holes[0].line;
  await standAt(page, tee);
  await openAs(golfer, `/round/${round.id}/hole?hole=1`);
  await walkTo(page, tee, '390');
  await goOffline(page);

  await button(page, 'Mark shot').click();
  await expect(mark(page, 'Shot 1 · Driver · Tee')).toBeVisible();
  await walkTo(page, landing, '142');
  await button(page, 'Mark shot').click();
  await button(page, 'Shot 2 · 8 iron · Fairway').last().click();
  await radio(page, 'Club', '7 iron').click();
  await expectAccessible(page);
  await button(page, 'Close').click();

  await mainAction(page).click();
  await button(page, 'First putt').click();
  await radio(page, 'Length in feet', '15 feet').click();
  await expect(button(page, '3 shots')).toBeVisible();
  await key(page, 4).click();
  await expect(holeHeading(page, 2)).toBeVisible();
  await page.goto(`/round/${round.id}/hole?hole=2`);
  await walkTo(page, course.holes[1].greenCentre, '0');
  await button(page, 'Mark shot').click();
  await radio(page, 'Length in feet', '4 feet').click();
  await expect(mark(page, 'Shot 2 · Putt 4 ft')).toBeVisible();

  await standAt(page, tee);
  await page.goto(`/round/${round.id}/hole?hole=1`);
  await mark(page, 'Shot 3 · Putt 15 ft').click();
  await expect(sheet(page)).toContainText('−0.22 against the Tour');
  await button(page, 'Delete shot').click();
  await expect(sheet(page)).toContainText('Add the first putt');
  await button(page, 'Undo').last().click();
  await button(page, 'Close').click();

  await expect(mark(page, 'Shot 1 · Driver 254 yd · Tee')).toBeVisible();
  await drag(page, await middleOf(mark(page, /^Shot 2/)), { x: 45, y: 30 });
  await expect(mark(page, /^Shot 2 · 7 iron · (Rough|Blocked|Sand)$/)).toBeVisible();

  await page.context().setOffline(false);
  const stored = async () =>
    playedShots((await golfer.api('GET /rounds/:id', { params: { id: round.id } })).players[0].shots);
  await expect
    .poll(stored)
    .toMatchObject([
      { club: 'driver' },
      { club: '7i', lie: expect.not.stringMatching('fairway') },
      { puttMetres: expect.closeTo(4.572) },
      { hole: 2, lie: 'tee' },
      { hole: 2, lie: 'green' },
    ]);
});

test('a tracked season gives strokes gained, benchmarks, club distances and advice', async ({
  page,
  server,
  openAs,
}) => {
  const golfer = await server.addGolfer(proFor(30));
  await playSeason(server, course, golfer, 4);
  await openAs(golfer, '/my/stats');
  await button(page, 'Strengths and weaknesses').click();
  await radio(page, 'Compare with', 'PGA Tour').click();
  const { total } = await golfer.api('GET /stats/strokes-gained', { query: {} });
  await expect(page.getByTestId('headline').last()).toHaveText(`−${(-total).toFixed(1)}`);
  await expectAccessible(page);
  await button(page, 'Back').click();

  await button(page, /^Benchmarks/).click();
  await radio(page, 'Compare with a handicap of', '25').click();
  await expect(page.getByRole('group', { name: 'Par 3 average' })).toContainText(
    /vs 4\.00.*Shot Scope, whose figures end at 20/,
  );
  await expectAccessible(page);
  await button(page, 'Back').click();

  await button(page, /^Club distances/).click();
  await expect(button(page, /^Driver/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Driver/).click();
  const drives = async () => (await golfer.api('GET /stats/clubs')).clubs[0].count;
  const counted = await drives();
  await button(page, /Leave out$/)
    .first()
    .click();
  await expect(page.getByRole('group', { name: `Shots ${counted - 1}` })).toBeVisible();
  await expect.poll(drives).toBe(counted - 1);
  await expectAccessible(page);

  const { round } = await startRoundOn(course, golfer);
  const advice = shown(page, /^\d+ · (Driver|\d wood)$/);
  await standAt(page, course.holes[0].line[0]);
  await page.goto(`/round/${round.id}/hole`);
  await expect(advice).toBeVisible();

  await page.goto('/my/bag');
  await page.getByRole('checkbox', { name: '7 wood' }).click();
  await button(page.getByRole('group', { name: '7 wood' }), 'Set distance').click();
  await page.getByLabel('Distance in yards').fill('190');
  await button(page, 'Save').click();
  await expect(button(page, '190 yd')).toBeVisible();
  await page.getByRole('switch', { name: /^Club advice/ }).click();
  await expect(page.getByRole('switch', { name: /^Club advice/ })).not.toBeChecked();
  await expectAccessible(page);
  await page.goto(`/round/${round.id}/hole`);
  await expect(yardage(page, 'centre')).toHaveText('390');
  await expect(advice).toBeHidden();
});
