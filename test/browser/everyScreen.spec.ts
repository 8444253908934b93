import { screens } from '../../app/src/navigation/screens';
import { TEST_LOGINS, TEST_PASSWORD } from '../../dev/common/testLogins';
import { seed } from '../../dev/server/seed/seed';
import { button, expect, mainAction, shown, test } from '../support/browser';
import { addCourse, sendScores, startRoundOn } from '../support/play';
import { addGuest, cardRow, key, radio, scoreHole, sheet } from '../support/scoring';
import { addGolfers, befriend, openChat, say } from '../support/together';
import { holeHeading } from '../support/walking';

test.use({ viewport: { width: 320, height: 568 } });

const GUESTS = ['Christopher Alexanderson', 'Christopher Moss', 'Christina Vale', 'Maximiliana', 'Bo', 'Cy'];

/** The seeded Pro golfer, out with seven others, and a value for each param of a screen's link. */
async function proGolferOnTheCourse(server) {
  await seed(server.databaseUrl);
  const body = { email: TEST_LOGINS.pro.email, password: TEST_PASSWORD };
  const { token, user } = await server.signedOut('POST /auth/login', { body });
  const golfer = { id: user.id, token, user, api: server.as(token) };
  const [friend] = await addGolfers(server, 'Bartholomew Wolfeschlegelsteinhausen');
  await befriend(golfer, friend);

  const course = await golfer.api('GET /courses/:id', { params: { id: user.homeCourseId } });
  const view = await startRoundOn(course, golfer, {
    others: [{ userId: friend.id }, ...GUESTS.map((name) => ({ name, handicapIndex: 30 }))],
    games: ['skins', 'animals'].map((type) => ({ id: crypto.randomUUID(), type, stakeCents: 12_550 })),
  });
  await sendScores(golfer, view, [[3], [4], [5], [6], [7], [8], [12], ['X']]);
  const params = { id: view.round.id };
  await golfer.api('POST /rounds/:id/invite', { params });
  const { invite, viewToken } = await golfer.api('POST /rounds/:id/view-link', { params });
  const thread = await openChat(golfer, [friend]);
  const message = await say(golfer, thread, 'So far', { roundId: view.round.id });

  const ids = { roundId: view.round.id, courseId: user.homeCourseId, golferId: friend.id, threadId: thread.id };
  const values = { ...ids, messageId: message.id, code: invite.code, token: viewToken, group: 'putting', club: '7i' };
  return { golfer, values };
}

/** Follows a link without the wait of a reload. */
function follow(page, path) {
  return page.evaluate((path) => {
    history.pushState(null, '', path);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

/** The text and controls that reach past either side of the window. */
function overflowing(page) {
  return page.locator('[dir=auto], button, input').evaluateAll((elements) =>
    elements
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return (
          !element.closest('[aria-hidden=true]') &&
          element.checkVisibility({ opacityProperty: true }) &&
          (left < -1 || right > innerWidth + 1)
        );
      })
      .map((element) => element.textContent || element.ariaLabel),
  );
}

async function tabTo(page, control) {
  await expect(async () => {
    await page.keyboard.press('Tab');
    expect(await control.evaluate((element) => element === document.activeElement)).toBe(true);
  }).toPass({ intervals: [0], timeout: 20_000 });
}

test('every screen loads and fits a small phone, and the wheel scrolls', async ({ page, server, openAs }) => {
  const { golfer, values } = await proGolferOnTheCourse(server);
  await openAs(golfer, `/round/${values.roundId}/hole`);
  await expect(mainAction(page)).toHaveText('Score');
  await mainAction(page).click();
  await expect(key(page, 'X')).toBeInViewport({ ratio: 1 });
  await expect(radio(page, 'Player', /^Cy/)).toBeInViewport({ ratio: 1 });
  await page.keyboard.press('Escape');

  const offered = Object.entries(screens).filter(([, { audience = 'anyone' }]) => audience === 'anyone');
  for (const [name, { path, title }] of offered) {
    await follow(page, `/${path.replace(/:(\w+)\??/g, (_, param) => values[param])}`);
    await expect(page, name).toHaveTitle(title);
    await expect(page.getByRole('progressbar', { name: 'Loading' }), name).toHaveCount(0);
    await expect(shown(page, /^(That didn’t load|Nothing here)$/), name).toHaveCount(0);
    expect.soft(await overflowing(page), name).toEqual([]);
  }

  await follow(page, `/round/${values.roundId}/card`);
  await expect(cardRow(page, 'Net')).not.toBeInViewport();
  await cardRow(page, 'Out').hover();
  await page.mouse.wheel(0, 600);
  await expect(cardRow(page, 'Net')).toBeInViewport();
  await expect(cardRow(page, 'Hole')).toBeInViewport();
});

test('a golfer sets up and scores by keyboard, and Back closes only the sheet', async ({ page, server, openAs }) => {
  const golfer = await server.addGolfer();
  const { course } = await addCourse(golfer, { tees: [{}, { name: 'Gold', gender: 'female' }] });
  await openAs(golfer, `/course/${course.id}`);
  await tabTo(page, page.getByRole('radio', { name: /^Gold/ }));
  await page.keyboard.press('Space');
  await tabTo(page, mainAction(page));
  await page.keyboard.press('Enter');
  await expect(button(page, /^You/)).toContainText('Gold');
  await expect(mainAction(page)).toHaveText('Tee off');
  await page.keyboard.press('Enter');

  await expect(mainAction(page)).toHaveText('Score');
  await page.keyboard.press('Enter');
  await tabTo(page, radio(sheet(page), 'Putts', '2'));
  await page.keyboard.press('Space');
  await page.keyboard.press('4');
  await expect(holeHeading(page, 2)).toBeVisible();

  await button(page, 'Scorecard').press('Enter');
  await button(page, 'You, hole 1: 4').press('Enter');
  await expect(sheet(page)).toBeVisible();
  // `goBack` would wait for a change of address that never comes.
  const browser = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await browser.send('Page.getNavigationHistory');
  await browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
  await expect(sheet(page)).toBeHidden();
  await expect(cardRow(page, 'Total').locator('> *')).toHaveText(['Total', '72', '', '4 E', '2', '–', '1/1']);
});

test('leaving setup asks before it loses the players added', async ({ page, server, openAs }) => {
  const golfer = await server.addGolfer();
  await openAs(golfer, `/play?courseId=${(await addCourse(golfer)).course.id}`);
  await addGuest(page, 'Bo');
  await button(page, 'Home').click();
  await button(page, 'Keep editing').click();
  await expect(button(page, /^Bo/)).toBeVisible();
});

test('a link to a round that does not exist offers to go back, not to retry', async ({ page, server, openAs }) => {
  await openAs(await server.addGolfer(), `/round/${crypto.randomUUID()}/card`);
  await button(page, 'Go back').click();
  await expect(page).toHaveTitle(screens.Home.title);
});

test('a new chat with no friends links to the friend search', async ({ page, server, openAs }) => {
  await openAs(await server.addGolfer(), `/${screens.NewChat.path}`);
  await button(page, 'Find friends').click();
  await expect(page.getByLabel('Find golfers by name')).toBeVisible();
});

test('the last-score strip covers less than a fifth of a short window', async ({ page, server, openAs }) => {
  const golfer = await server.addGolfer();
  const { round } = await startRoundOn(await addCourse(golfer), golfer);
  await openAs(golfer, `/round/${round.id}/hole`);
  await scoreHole(page, [4]);

  const { height } = await page.getByRole('region', { name: 'Last score' }).boundingBox();

  expect(height).toBeLessThan(page.viewportSize().height / 5);
});
