import { button, expect, expectAccessible, goOffline, shown, test } from '../support/browser';
import { WORKED_CARD, allHoles } from '../support/cards';
import { addCourse, playRound } from '../support/play';
import { radio, sheet } from '../support/scoring';

const headline = (page) => page.getByTestId('headline').filter({ visible: true });
const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** Three 90s and then a 79. */
async function golferWithFourRounds(server) {
  const golfer = await server.addGolfer();
  const course = await addCourse(golfer);
  for (const date of ['2025-05-01', '2025-06-01', '2025-07-01'])
    await playRound(course, golfer, [allHoles(1, { putts: 2, fairway: 'right' })], { date });
  const { round } = await playRound(course, golfer, [WORKED_CARD]);
  return { golfer, roundId: round.id };
}

test('a new golfer is told what stats and trophies need', async ({ page, server, openAs }) => {
  await openAs(await server.addGolfer(), '/my/stats');
  await expect(shown(page, 'Your stats need 1 more round')).toBeVisible();
  await openTab(page, 'Trophies');
  await expect(headline(page)).toHaveText('0 of 27');
});

test('a free golfer reads stats, career and trophies with no signal', async ({ page, server, openAs }) => {
  await openAs((await golferWithFourRounds(server)).golfer, '/my/stats');
  await expect(headline(page)).toHaveText('87.3');
  await goOffline(page);
  await page.reload();
  await expect(shown(page, /^You hit 11% of greens in regulation, which costs you/)).toBeVisible();
  await expectAccessible(page);

  await radio(page, 'Period', 'Year').click();
  await expect(shown(page, '▼ 11.0 better than 2025')).toBeVisible();
  await expect(shown(page, /^This needs 2 more rounds/)).toBeVisible();
  await expect(page.getByRole('img', { name: 'Tee shots, Left 14%, Hit 50%, Right 36%' })).toBeVisible();
  await button(page, 'All 8 putting stats').click();
  await expectAccessible(page);
  await button(page, 'Putts 18 holes 31.0 ▼ 5.0 better').click();
  await expect(sheet(page)).toContainText('Putts in 18 holes.');
  await button(page, 'Close').click();
  await button(page, 'Back').click();

  await button(page, /^Career/).click();
  await expect(button(page, /^Lowest 18 holes .* 79$/)).toBeVisible();
  await expect(page.getByRole('group', { name: 'Hole 13 Par 4 +1.50' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();

  await button(page, /^Benchmarks/).click();
  await expect(page).toHaveURL(/\/pro\?feature=benchmarks/);
  await page.goto('/my/trophies');
  await expect(button(page, 'Regular, Locked · 4 of 10')).toBeVisible();
  await expectAccessible(page);
});

test('check 11: deleting a round recomputes the index, stats and trophies', async ({ page, server, openAs }) => {
  const { golfer, roundId } = await golferWithFourRounds(server);
  await openAs(golfer, '/my/trophies');
  await button(page, /^Broke 80, Earned/).click();
  await button(page, 'See the round').click();
  await expect(page).toHaveURL(`/round/${roundId}`);
  await expect(button(page, /^This round earned \d+ trophies/)).toContainText('Broke 80');
  await expect(page.getByRole('group', { name: 'Fairways 7/14' })).toBeVisible();
  expect((await golfer.api('GET /handicap')).estimate).toBeLessThan(7);

  await button(page, 'Delete round').click();
  await button(page, 'Delete').click();
  await expect(shown(page, '16.0', { exact: true })).toBeVisible();
  await page.goto('/my/stats');
  await expect(headline(page)).toHaveText('90.0');
  await openTab(page, 'Trophies');
  await expect(button(page, 'Broke 80, Locked · Best 90')).toBeVisible();
});
