import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { button, expect, expectAccessible, goOffline, mainAction, shown, test } from '../support/browser';
import { PARS } from '../support/golf';
import { addCourse, playRound, sendScores, startRoundOn } from '../support/play';
import { addGuest, cardRow, key, radio, scoreHole, sheet } from '../support/scoring';

const GUESTS = [
  { name: 'Ann', handicapIndex: 14 },
  { name: 'Bo', handicapIndex: 20 },
  { name: 'Cy', handicapIndex: 22 },
];

const holeTitle = (page, hole) => page.getByRole('heading', { name: `Hole ${hole}`, exact: true });

async function storedRound(golfer) {
  const { rounds } = await golfer.api('GET /rounds');
  return rounds[0] && golfer.api('GET /rounds/:id', { params: { id: rounds[0].id } });
}

async function storedHole(golfer, hole) {
  const { players = [], scores } = (await storedRound(golfer)) ?? {};
  return players.map(({ id }) => scores.find((score) => score.playerId === id && score.hole === hole));
}

test('check 4: four strokes and two putts on a par 4 is a green in regulation', async ({ page, server, openAs }) => {
  const golfer = await server.addGolfer();
  const { course } = await addCourse(golfer);
  await openAs(golfer, `/play?courseId=${course.id}`);
  await expect(mainAction(page)).toHaveText('Tee off');
  await mainAction(page).click();

  await scoreHole(page, [4]);
  await expect(holeTitle(page, 2)).toBeVisible();
  await radio(page, 'Putts', '2').click();
  await radio(page, 'Fairway', 'Hit').click();

  await expectAccessible(page);
  await expect
    .poll(() => storedHole(golfer, 1))
    .toMatchObject([{ strokes: 4, putts: 2, fairway: 'hit', gir: true, sand: null, penalties: null }]);
});

test('a back nine is set up, scored, corrected, finished and noted with no signal, and syncs later', async ({
  page,
  server,
  openAs,
}) => {
  const golfer = await server.addGolfer();
  const { course } = await addCourse(golfer, { tees: [{}, { name: 'Red', gender: 'female', rating: 70 }] });
  await openAs(golfer, `/play?courseId=${course.id}`);
  await radio(page, 'Holes', 'Back 9').click();
  await goOffline(page);

  await button(page, 'Start on hole 10').click();
  await sheet(page).getByRole('radio', { name: '16' }).click();
  await addGuest(page, 'Ann', 'lots');
  await expect(sheet(page).getByRole('alert')).toContainText('Enter a handicap up to 54');
  await sheet(page).getByLabel('Handicap index').fill('20,0');
  await radio(page, 'Tee', /^Red/).click();
  await expectAccessible(page);
  await button(page, 'Add guest').click();
  await expect(button(page, /^Ann/)).toContainText('Red · Index 20.0 · Gets 9');
  await expectAccessible(page);
  await mainAction(page).click();

  for (const hole of [16, 17, 18, 10]) {
    await expect(holeTitle(page, hole)).toBeVisible();
    await scoreHole(page, [4, 5]);
  }
  await page.reload();
  await expect(holeTitle(page, 11)).toBeVisible();
  for (const ann of [5, 5, 5, 5, 'X']) await scoreHole(page, [4, ann]);
  await mainAction(page).click();

  await button(page, /^You, hole 10/).click();
  await expectAccessible(page);
  await button(page, '1 to 15').click();
  await key(page, 11).click();
  await expect(cardRow(page, 'Total')).toHaveText(/36.*43 \+7.*47 \+11/);
  await expect(cardRow(page, 'Net')).toContainText('38');
  await expectAccessible(page);
  await mainAction(page).click();

  await expect(page.getByTestId('gross')).toHaveText('43');
  await page.getByLabel('Note').fill('<b>Windy</b>');
  await expectAccessible(page);
  await button(page, 'Home').click();
  await button(page, /^Saved on this device/).click();
  await expect(shown(page, 'Your round at Test Links')).toBeVisible();
  await expectAccessible(page);

  await page.context().setOffline(false);
  await expect(shown(page, 'Everything is sent')).toBeVisible();
  const stored = await storedRound(golfer);
  expect(stored.round).toMatchObject({
    status: 'completed',
    grossScore: 43,
    holes: [16, 17, 18, 10, 11, 12, 13, 14, 15],
  });
  expect(stored.scores).toHaveLength(18);
  expect(stored.players[0].note).toBe('<b>Windy</b>');
});

test('no tap is dropped, however close together, and each can be undone', async ({ page, server, openAs }) => {
  const golfer = await server.addGolfer();
  const { round } = await startRoundOn(await addCourse(golfer), golfer, { others: GUESTS });
  await openAs(golfer, `/round/${round.id}/hole`);

  for (const [hole, gapMs] of [
    [1, 50],
    [2, 0],
  ]) {
    await expect(holeTitle(page, hole)).toBeVisible();
    await mainAction(page).click();
    const targets = [
      key(page, 5),
      button(page, 'Penalty'),
      button(page, 'Penalty'),
      key(page, 6),
      key(page, 6),
      key(page, 3),
    ];
    await page.evaluate(
      async ([elements, gap]) => {
        for (const element of elements) {
          element.click();
          if (gap) await new Promise((resolve) => setTimeout(resolve, gap));
        }
      },
      [await Promise.all(targets.map((target) => target.elementHandle())), gapMs],
    );
    await expect
      .poll(() => storedHole(golfer, hole))
      .toMatchObject([{ strokes: 5, penalties: 2 }, { strokes: 6, penalties: null }, { strokes: 6 }, { strokes: 3 }]);
  }

  await expect(shown(page, 'Cy’s 3 on hole 2')).toBeVisible();
  for (let undone = 0; undone < 4; undone++) await button(page, 'Undo').click();
  await expect
    .poll(() => storedHole(golfer, 2))
    .toMatchObject([{ strokes: 5, penalties: 1 }, { strokes: null }, { strokes: null }, { strokes: null }]);
  await expect(radio(page, 'Player', /^Ann/)).toBeChecked();
});

test('a score that cannot be stored is removed from the sheet, with an error', async ({ page, server, openAs }) => {
  const golfer = await server.addGolfer();
  const { round } = await startRoundOn(await addCourse(golfer), golfer, { others: GUESTS });
  await openAs(golfer, `/round/${round.id}/hole`);
  await expect(holeTitle(page, 1)).toBeVisible();
  await mainAction(page).click();
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
    };
  });

  await key(page, 5).click();

  await expect(shown(page, /could not be saved on this device/)).toBeVisible();
  await expect(radio(page, 'Player', /^You: blank/)).toBeChecked();
});

test('known fault: a hole is corrected from the card, and play stays where it was', async ({
  page,
  server,
  openAs,
}) => {
  const golfer = await server.addGolfer();
  const course = await addCourse(golfer);
  for (const first of [3, 6, 5]) await playRound(course, golfer, [[first]], { date: '2026-05-01' });
  const view = await startRoundOn(course, golfer, { others: GUESTS });
  await sendScores(golfer, view, Array(4).fill(PARS.slice(0, 9)));
  await openAs(golfer, `/round/${view.round.id}/card`);

  await expect(button(page, /^Hole 1, par 4, stroke index 7/)).toContainText('3·5·6');
  await expect(button(page, 'Bo, hole 5: 4, gets 2 strokes')).toBeVisible();
  const [net, footer] = await Promise.all([cardRow(page, 'Net').boundingBox(), mainAction(page).boundingBox()]);
  expect(net.y + net.height).toBeLessThanOrEqual(footer.y);

  await button(page, /^You, hole 4: 5/).click();
  await key(page, 4).click();
  await expect(cardRow(page, 'Total')).toContainText('35 −1');
  await expect(mainAction(page)).toHaveText('Hole 10');
});

test('a finished round is shared as an image, and played again in two taps', async ({ page, server, openAs }) => {
  const golfer = await server.addGolfer();
  await playRound(await addCourse(golfer), golfer, Array(4).fill(PARS), { others: GUESTS });
  await openAs(golfer, '/my/rounds');
  await expect(button(page, /^Test Links/)).toContainText('Ann 72');
  await expectAccessible(page);

  await button(page, /^Test Links/).click();
  const downloading = page.waitForEvent('download');
  await button(page, 'Share image').click();
  const picture = sharp(await readFile(await (await downloading).path()));
  expect((await picture.metadata()).width).toBeGreaterThan(300);
  expect((await picture.stats()).entropy).toBeGreaterThan(1);

  await button(page, 'Home').click();
  await expect(mainAction(page)).toHaveText('Play again');
  await mainAction(page).click();
  await expect(mainAction(page)).toHaveText('Tee off');
  await mainAction(page).click();
  await expect(holeTitle(page, 1)).toBeVisible();
  await expect
    .poll(() => storedRound(golfer))
    .toMatchObject({ round: { status: 'in_progress' }, players: [{ userId: golfer.id }, ...GUESTS] });
});

test('closing the sheet before a guest is scored leaves play on that hole', async ({ page, server, openAs }) => {
  const golfer = await server.addGolfer();
  const { round } = await startRoundOn(await addCourse(golfer), golfer, { others: GUESTS });
  await openAs(golfer, `/round/${round.id}/hole`);
  await scoreHole(page, [4]);
  await button(sheet(page), 'Close').click();

  await scoreHole(page, [5, 6, 7]);

  await expect.poll(() => storedHole(golfer, 1)).toMatchObject([4, 5, 6, 7].map((strokes) => ({ strokes })));
});

test('a correction closes the sheet although a latecomer is blank on that hole', async ({ page, server, openAs }) => {
  const golfer = await server.addGolfer();
  const view = await startRoundOn(await addCourse(golfer), golfer, { others: GUESTS.slice(0, 1) });
  await sendScores(golfer, view, [[4, 4]]);
  await openAs(golfer, `/round/${view.round.id}/card`);
  await button(page, /^You, hole 1: 4/).click();

  await key(page, 5).click();

  await expect(sheet(page)).toBeHidden();
});

test('the name of a new guest has the focus', async ({ page, server, openAs }) => {
  const golfer = await server.addGolfer();
  await openAs(golfer, `/play?courseId=${(await addCourse(golfer)).course.id}`);
  await button(page, 'Add a player').click();

  await button(page, /^New guest/).click();

  await expect(sheet(page).getByLabel('Name')).toBeFocused();
});

test('play moves on without a guest who has gone home', async ({ page, server, openAs }) => {
  const golfer = await server.addGolfer();
  const { round } = await startRoundOn(await addCourse(golfer), golfer, { others: GUESTS.slice(0, 1) });
  await openAs(golfer, `/round/${round.id}/hole`);
  async function scoreOnlyOwnCard() {
    await scoreHole(page, [4]);
    await expect(page.locator('[aria-label^="You: 4"]:not([aria-busy=true])')).toBeVisible();
    await button(sheet(page), 'Close').click();
  }

  await scoreOnlyOwnCard();
  await button(page.getByRole('alert'), 'Next hole').click();
  await expect(holeTitle(page, 2)).toBeVisible();
  await scoreOnlyOwnCard();

  await expect(holeTitle(page, 3)).toBeVisible();
});
