import { createPlatforms } from '@parlark/server/official/platforms';
import { zipSync } from 'fflate';
import { startGolfBoxServer } from '../standIns/golfBoxServer';
import { button, expect, expectAccessible, goOffline, mainAction, shown, test } from '../support/browser';
import { garminExport } from '../support/historyFiles';
import { FIVES } from '../support/official';
import { addCourse, playRound, startRoundOn } from '../support/play';
import { key, radio, sheet } from '../support/scoring';
import { proFor } from '../support/server';

const figure = (page) => page.getByTestId('handicap-figure').filter({ visible: true });
const tab = (page, name) => page.getByRole('tab', { name, exact: true });
const footerLink = (page, name) => page.getByRole('navigation').getByText(name, { exact: true });

async function addGolferAtHome(server, courseFields) {
  const golfer = await server.addGolfer();
  const course = await addCourse(golfer, courseFields);
  const { user } = await golfer.api('PUT /me', { body: { homeCourseId: course.course.id } });
  return { golfer: { ...golfer, user }, course };
}

async function platforms(server, mode) {
  const init = { method: 'PUT', headers: { 'Content-Type': 'application/json' }, body: JSON.stringify({ mode }) };
  return (await fetch(`${server.url}/dev/platforms`, init)).json();
}

test('check 3: three posted rounds give an estimate of 6.0', async ({ page, server, openAs }) => {
  const { golfer } = await addGolferAtHome(server);
  await openAs(golfer);
  for (const total of ['90', '85', '80']) {
    await expect(shown(page, 'Estimate pending')).toBeVisible();
    await button(page, 'Post score').click();
    await page.getByLabel('Adjusted gross score').fill(total);
    await mainAction(page).click();
    await expect(shown(page, 'Posted', { exact: true })).toBeVisible();
    await button(page, 'Back').click();
  }
  await expect(figure(page)).toHaveText('6.0');
  await expect(shown(page, 'A 78 or better at Test Links lowers it')).toBeVisible();
  expect((await golfer.api('GET /handicap')).estimate).toBe(6);

  await figure(page).click();
  await expect(shown(page, 'the best of your 3 differentials, less 2.0')).toBeVisible();
  await expectAccessible(page);
  await button(page, /80 Counted 8\.0/).click();
  await expect(sheet(page)).toContainText('(80 − 72) × 113 ÷ 113');
  await expectAccessible(page);
});

test('check 9: a failed post shows "Not yet posted" and retries', async ({ page, server, openAs }) => {
  const { golfer, course } = await addGolferAtHome(server);
  const { round } = await playRound(course, golfer, [FIVES]);
  await openAs(golfer, '/my/handicap');
  await button(page, /^Link your official handicap/).click();
  await page.getByLabel('GHIN number').fill('7654321');
  await expectAccessible(page);
  await button(page, 'Link GHIN').click();
  await expect(shown(page, 'Linked to GHIN 7654321')).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, 'Official index · GHIN')).toBeVisible();
  await expect(figure(page)).toHaveText('11.8');

  const before = await platforms(server, 'fail');
  await page.goto(`/round/${round.id}`);
  await expect(mainAction(page)).toHaveText('Post');
  await mainAction(page).click();
  await expect.poll(async () => (await platforms(server)).failedTries).toBeGreaterThan(before.failedTries);
  await expect(shown(page, 'Not yet posted')).toBeVisible();
  expect((await golfer.api('GET /rounds/:id', { params: round })).round.status).toBe('completed');

  await platforms(server, 'succeed');
  await expect(shown(page, 'Posted to your official record')).toBeVisible();
  expect((await platforms(server)).accepted).toBe(before.accepted + 1);
  await button(page, 'Delete round').click();
  await expect(sheet(page)).toContainText('Your official record keeps this score');
});

test('check 11: deleting a round recomputes the estimate and stats', async ({ page, server, openAs }) => {
  const { golfer, course } = await addGolferAtHome(server);
  for (const [at, adjustedGross] of [90, 85, 80, 77].entries()) {
    await startRoundOn(course, golfer, { date: `2026-05-0${at + 1}`, adjustedGross });
  }
  await openAs(golfer, '/my/stats');
  await expect(shown(page, '83.0').first()).toBeVisible();
  await tab(page, 'Handicap').click();
  await expect(figure(page)).toHaveText('4.0');

  await button(page, /77 Counted 5\.0/).click();
  await button(sheet(page), /^Test Links/).click();
  await button(page, 'Delete round').click();
  await button(sheet(page), 'Delete').click();
  await footerLink(page, 'Stats').click();
  await expect(shown(page, '85.0').first()).toBeVisible();
  await tab(page, 'Handicap').click();
  await expect(figure(page)).toHaveText('6.0');
  await expect.poll(async () => (await golfer.api('GET /handicap')).estimate).toBe(6);
});

test('a nine is posted hole by hole with no signal, and bad input is refused', async ({ page, server, openAs }) => {
  const { golfer } = await addGolferAtHome(server);
  await openAs(golfer);
  await button(page, 'Post score').click();
  await page.getByLabel('Adjusted gross score').fill('45');
  await goOffline(page);
  await page.getByLabel('Date played').fill('2999-01-01');
  await mainAction(page).click();
  await expect(shown(page, 'A total for 18 holes is a whole number from 54 to 270.').first()).toBeVisible();
  await expect(shown(page, 'A round cannot be dated in the future.').first()).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();

  await page.getByLabel('Date played').fill('2026-05-01');
  await radio(page, 'Holes', 'Back 9').click();
  await radio(page, 'Enter as', 'Hole by hole').click();
  for (const entry of [5, 4, 6, 'X', 5, 5, 4, 6, 4]) await key(page, entry).click();
  await radio(page, 'Putts', '2').click();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await expect(shown(page, 'Nine-hole differential 12.0')).toBeVisible();
  await mainAction(page).click();
  await expect(shown(page, 'goes as soon as there is a signal')).toBeVisible();
  await expect(shown(page, 'Waiting for another nine')).toBeVisible();

  await page.context().setOffline(false);
  await expect(shown(page, 'Posted', { exact: true })).toBeVisible();
  const { round, scores } = await golfer.api('GET /rounds/:id', {
    params: { id: (await golfer.api('GET /handicap')).waitingNine },
  });
  expect(round).toMatchObject({ date: '2026-05-01', source: 'manual', adjustedGross: 48 });
  expect(scores.at(-1)).toMatchObject({ hole: 18, strokes: 4, putts: 2, gir: true });
});

test('GolfBox is linked from profile setup, by way of its own page', async ({ page, server, openAs }) => {
  const golfBox = await startGolfBoxServer();
  const { services } = server.context;
  const standIns = services.platforms;
  services.platforms = createPlatforms({ ...golfBox.environment, PUBLIC_URL: server.url });
  try {
    await openAs(await server.addGolfer({ gender: null }));
    await button(page, /official handicap/i).click();
    await radio(page, 'Platform', /^GolfBox/).click();
    await page.getByLabel('DGU number').fill('12-345');
    await button(page, 'Link GolfBox').click();
    await page.getByRole('link', { name: 'Approve as 12-345' }).click();
    await expect(shown(page, '15.8')).toBeVisible();
    await expect(page).toHaveURL('/my/handicap/link');
    await expectAccessible(page);
    await button(page, 'Back').click();
    await expect(button(page, /official handicap/i)).toBeVisible();
  } finally {
    services.platforms = standIns;
    golfBox.close();
  }
});

test('posting asks for a marker, and for a tee that is in doubt', async ({ page, server, openAs }) => {
  const { golfer, course } = await addGolferAtHome(server, { tees: [{ name: 'Yellow', rating: 69 }] });
  const { round } = await playRound(course, golfer, [FIVES]);
  await golfer.api('PUT /official/link', { body: { system: 'international', memberId: '12-678' } });
  await golfer.api('POST /official/link/sync');
  await openAs(golfer, `/round/${round.id}`);
  await expect(mainAction(page)).toHaveText('Post');
  await mainAction(page).click();

  await button(page, 'Name your marker').click();
  await page.getByLabel('Marker’s name').fill('Bo');
  await page.getByLabel('Marker’s DGU number').fill('12-900');
  await button(page, 'Post to GolfBox').click();
  await button(page, 'Choose the tee').click();
  await button(sheet(page), 'Test Links').click();
  await radio(page, 'Tee', /^White/).click();
  await expectAccessible(page);
  await button(page, 'Post to GolfBox').click();
  await expect(shown(page, 'Posted to your official record')).toBeVisible();
});

test('history comes from a spreadsheet and from Garmin’s archive', async ({ page, server, openAs }) => {
  async function choose(name, content) {
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      button(page, /^Choose a(nother)? file/).click(),
    ]);
    await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
  }
  const lines = [
    'My rounds',
    'Date;Course;Score;Rating;Slope',
    '03/04/2025;Elm;90;72,0;113',
    '04/04/2025;Elm;85;72,0;113',
  ];
  const spreadsheet = [...lines, '05/04/2025;Oak Ridge;80;;', '06/04/2025;Elm;DNF;;'].join('\r\n');
  await openAs(await server.addGolfer(), '/my/import');
  await choose('golf.xlsx', 'PK');
  await expect(shown(page, 'Save the spreadsheet as CSV')).toBeVisible();
  await choose('golf.csv', spreadsheet);
  await button(page, '3 April 2025').click();
  await expect(shown(page, '3 new rounds')).toBeVisible();
  await expect(shown(page, '“DNF”, is not a number')).toBeVisible();
  await expectAccessible(page);

  await button(page, /^Oak Ridge/).click();
  await sheet(page).getByLabel('Rating').fill('72');
  await sheet(page).getByLabel('Slope').fill('113');
  await button(page, 'Use these').click();
  await expect(shown(page, 'Your estimate will be 6.0.')).toBeVisible();
  await mainAction(page).click();
  await expect(figure(page)).toHaveText('6.0');

  await button(page, /^Bring your history/).click();
  await choose('golf.csv', spreadsheet);
  await button(page, '3 April 2025').click();
  await expect(shown(page, 'Nothing new')).toBeVisible();
  const golf = Object.fromEntries(garminExport('Far Dunes').map(({ name, text }) => [name, Buffer.from(text)]));
  await choose('garmin.zip', zipSync({ DI_CONNECT: { 'DI-GOLF': golf } }));
  await expect(shown(page, '2 new rounds')).toBeVisible();
});

test('a round on an unrated tee counts once the tee is rated', async ({ page, server, openAs }) => {
  const { golfer, course } = await addGolferAtHome(server, { tees: [{ rating: null, slope: null }] });
  const { round } = await playRound(course, golfer, [FIVES]);
  await openAs(golfer, `/round/${round.id}`);
  await button(page, /^Add the rating/).click();
  await sheet(page)
    .getByRole('radio', { name: /^White/ })
    .click();
  await page.getByLabel('Rating', { exact: true }).fill('70');
  await page.getByLabel('Slope').fill('113');

  await mainAction(page).click();

  await expect(shown(page, 'Differential 20.0')).toBeVisible();
});

test('a tee typed from Post score is the one selected', async ({ page, server, openAs }) => {
  const { golfer } = await addGolferAtHome(server);
  await openAs(golfer, '/post-score');
  await button(page, /^White/).click();
  await button(page, 'Type a tee from the card').click();
  await page.getByLabel('Tee name').fill('Yellow');

  await mainAction(page).click();

  await expect(button(page, /^Yellow/)).toBeVisible();
});

test('the date and holes chosen on Post score carry over to Scorecard photo', async ({ page, server, openAs }) => {
  const golfer = await server.addGolfer(proFor(30));
  await openAs(golfer, `/post-score?courseId=${(await addCourse(golfer)).course.id}`);
  await page.getByLabel('Date').fill('2026-05-20');
  await page.getByRole('radio', { name: 'Back 9' }).click();

  await button(page, /^Scorecard photo/).click();

  await expect(page).toHaveURL(/post-score\/photo/);
  await expect(page.getByLabel('Date').filter({ visible: true })).toHaveValue('2026-05-20');
  await expect(page.getByRole('radio', { name: 'Back 9' })).toBeChecked();
});
