import { randomUUID } from 'node:crypto';
import { button, expect, expectAccessible, goOffline, mainAction, shown, test } from '../support/browser';
import { addCourse, playRound, sendScores, startRoundOn } from '../support/play';
import { addGuest, key, radio, scoreHole, sheet } from '../support/scoring';
import { proFor } from '../support/server';

const checkbox = (scope, name) => scope.getByRole('checkbox', { name, exact: typeof name === 'string' });
const answer = (scope, prompt, name) => checkbox(scope.getByRole('group', { name: prompt }), name);
const rowsOf = (scope, name) => scope.getByRole('list', { name }).getByRole('listitem');
const gamePanel = (page, name) => page.getByRole('region', { name: new RegExp(`^${name}:`) });
const onHole = (page, hole) => expect(page.getByRole('heading', { name: `Hole ${hole}`, exact: true })).toBeVisible();

async function tapMain(page, label) {
  await expect(mainAction(page)).toHaveText(label);
  await mainAction(page).click();
}

/** From the Hole view, just after a hole was scored. */
async function openGames(page) {
  await button(page.getByRole('region', { name: 'Last score' }), 'Close').click();
  await button(page, 'Games').click();
}

async function storedBalances(page, golfer) {
  const [, id] = /round\/([^/]+)/.exec(page.url());
  return Object.values((await golfer.api('GET /rounds/:id', { params: { id } })).balances);
}

test('check 7: skins carry over, and the debt reaches the ledger', async ({ page, server, openAs }) => {
  const sam = await server.addGolfer();
  const course = await addCourse(sam);
  const lastWeek = { others: [{ name: 'bo' }], games: [{ id: randomUUID(), type: 'skins', stakeCents: 50 }] };
  await playRound(course, sam, [[5], [4]], lastWeek);
  await openAs(sam, `/play?courseId=${course.course.id}`);

  await checkbox(page, 'Skins').click();
  await expect(shown(page, 'Skins needs at least two players.')).toBeVisible();
  await expect(button(page, 'Wolf, needs Pro')).toBeVisible();
  await addGuest(page, 'Bo');
  await tapMain(page, 'Tee off');

  await scoreHole(page, [4, 4]);
  await expect(shown(page, '2 skins riding')).toBeVisible();
  await scoreHole(page, [4, 5]);
  await expect(shown(page, '1 skin riding')).toBeVisible();
  await openGames(page);
  await expect(rowsOf(page, 'Standings')).toHaveText(['Sam2 skins+$2', 'Bo0 skins−$2']);
  await expectAccessible(page);
  await button(page, 'Hole by hole').click();
  await expect(sheet(page).getByRole('listitem')).toContainText([
    'Sam & Bo tie on 4: 1 skin carried',
    'Sam wins 2 skins with 4Sam+$2Bo−$2',
  ]);
  await button(page, 'Close').click();

  await expect.poll(() => storedBalances(page, sam)).toEqual([200, -200]);
  await sam.api('POST /rounds/:id/complete', { params: { id: page.url().split('/').at(-2) } });
  await page.goto('/');
  await button(page, 'Games').click();
  await button(page, /^Bo Owes you.*\$1\.50/).click();
  await goOffline(page);
  await button(page, 'Mark as paid').click();
  await expect(sheet(page).getByRole('status')).toHaveText('You’re all square');
  await expectAccessible(page);
  await page.reload();
  await expect(button(page, /^Bo All square/)).toBeVisible();
  await expectAccessible(page);
  await page.context().setOffline(false);
  await expect
    .poll(async () => (await sam.api('GET /ledger')).entries.map(({ paidCents }) => paidCents))
    .toEqual([200, -50]);

  await tapMain(page, 'Play again');
  await expect(checkbox(page, 'Skins')).toBeChecked();
});

const CARDS = [
  [4, 5, 3, 5, 4, 5, 4, 6, 4, 5, 4, 6, 5, 4, 4, 3, 5, 4],
  [5, 5, 4, 7, 6, 5, 3, 7, 6, 6, 4, 7, 6, 5, 5, 4, 6, 6],
  [5, 6, 4, 6, 5, 4, 3, 5, 5, 4, 3, 5, 6, 6, 5, 'X', 7, 4],
  [6, 7, 5, 6, 7, 6, 5, 7, 4, 6, 5, 7, 5, 6, 6, 4, 8, 6],
];
const WOLVES = `${'Sam Bo Cy Di '.repeat(4)}Cy Cy`.split(' ');
const PICKS = 'Bo Sam Lone Sam Cy Blind Di Cy Bo Cy Di Lone Di Sam Bo Sam Lone Bo'.split(' ');

// Worked out apart from the rules' code, for Sam (4), Bo (15), Cy (9) and Di (22):
//   Nassau, $5, strokes 0 10 5 16. Sam and Bo win holes 1–3 and 14–17, and lose 8–13. They take the front, the overall
//     and the presses from 12, 14 and 16, lose the press from 3, and tie the back and the press from 18: +20 +20 −20 −20.
//   Skins, $2, strokes 0 11 5 18. They win 1, 2, 8 and 2, and five are void: −18 −10 +38 −10.
//   Wolf, $1, with Cy last on 17 and 18: +12 0 −12 0.
test('an 18-hole four-ball settles a Nassau with automatic presses, Skins and Wolf at once', async ({
  page,
  server,
  openAs,
}) => {
  test.slow();
  const sam = await server.addGolfer(proFor(30));
  await openAs(sam, `/play?courseId=${(await addCourse(sam)).course.id}`);
  await button(page, /^You/).click();
  await sheet(page).getByLabel('Handicap index').fill('4');
  await button(page, 'Save').click();
  await addGuest(page, 'Bo', 15);
  await addGuest(page, 'Cy', 9);
  for (const game of ['Match Play', 'Skins', 'Wolf', 'Vegas']) await checkbox(page, game).click();
  await expect(shown(page, 'Vegas needs four players, two against two, and has 3.')).toBeVisible();
  await checkbox(page, 'Vegas').click();
  await addGuest(page, 'Di', 22);

  await button(page, /^Match Play/).click();
  await radio(page, 'Format', 'Nassau').click();
  await radio(page, 'Presses', 'Automatic').click();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await expect(button(page, /^Nassau/)).toContainText('Strokes: Bo 10, Cy 5, Di 16');
  await button(page, /^Skins/).click();
  await page.getByLabel('Stake, a skin').fill('2.005');
  await expect(sheet(page).getByRole('alert')).toContainText('Type an amount');
  await page.getByLabel('Stake, a skin').fill('2');
  await button(page, 'Close').click();
  await tapMain(page, 'Tee off');

  for (const [at, pick] of PICKS.entries()) {
    await onHole(page, at + 1);
    if (at === 15) await goOffline(page);
    if (at === 0) await answer(page, 'Wolf: Sam picks', pick).click();
    await tapMain(page, 'Score');
    if (at > 0) await answer(sheet(page), `Wolf: ${WOLVES[at]} picks`, pick).click();
    for (const card of CARDS) await key(page, card[at]).click();
  }
  await tapMain(page, 'Card');
  await tapMain(page, 'Finish');

  await expect(rowsOf(page, 'Who pays whom')).toHaveText(['Di pays you$14', 'Di pays Bo$10', 'Di pays Cy$6']);
  await expect(rowsOf(page, 'Bets')).toHaveCount(8);
  await page.context().setOffline(false);
  await expect.poll(() => storedBalances(page, sam), { timeout: 60_000 }).toEqual([1400, 1000, 600, -3000]);
});

test('a press and an animal, called with no signal, reach the other phone', async ({
  page,
  server,
  openAs,
  openPhone,
}) => {
  const [sam, bo] = [await server.addGolfer(proFor(30)), await server.addGolfer({ displayName: 'Bo' })];
  const games = [{ id: randomUUID(), type: 'match', stakeCents: 500, pressesAllowed: true }];
  const { round } = await startRoundOn(await addCourse(sam), sam, { others: [{ userId: bo.id }], games });
  await openAs(sam, `/round/${round.id}/games`);
  await button(page, 'Change games').click();
  await checkbox(page, 'Animals').click();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await tapMain(page, 'Save');
  await tapMain(page, 'Hole 1');
  await scoreHole(page, [4, 5]);
  await expect(shown(page, 'Sam 1 up')).toBeVisible();
  await openGames(page);

  const phone = await openPhone(bo, `/round/${round.id}/hole?hole=2`);
  const press = answer(phone, 'Press: Match Play', 'Bo');
  await expect(press).toBeVisible();
  await goOffline(phone);
  await press.click();
  await expect(press).toBeChecked();
  await tapMain(phone, 'Score');
  await answer(phone, 'Frog: water', 'Bo').click();
  await key(phone, 6).click();
  await phone.context().setOffline(false);

  await expect(rowsOf(page, 'Bets')).toHaveText([
    'MatchSam 1 up, 17 to play',
    'Match press from 2All square, 17 to play',
  ]);
  await expect(gamePanel(page, 'Animals')).toContainText('Bo has the frog');
});

test.describe('with a Wolf pick made', () => {
  let sam, params;

  test.beforeEach(async ({ page, server, openAs }) => {
    sam = await server.addGolfer(proFor(30));
    const others = ['Ann', 'Bo', 'Cy'].map((name) => ({ name }));
    const games = [{ id: randomUUID(), type: 'wolf', stakeCents: 500 }];
    params = { id: (await startRoundOn(await addCourse(sam), sam, { others, games })).round.id };
    await openAs(sam, `/round/${params.id}/hole`);
    await answer(page, 'Wolf: Sam picks', 'Lone').click();
    await button(page, 'Games').click();
    await button(page, 'Change games').click();
  });

  test('unticking and re-ticking the game keeps its stake and its picks', async ({ page }) => {
    await checkbox(page, 'Wolf').click();
    await checkbox(page, 'Wolf').click();
    await checkbox(page, 'Skins').click();
    await tapMain(page, 'Save');

    await expect
      .poll(async () => (await sam.api('GET /rounds/:id', { params })).games)
      .toMatchObject([{ type: 'wolf', stakeCents: 500, calls: [{ pick: 'lone' }] }, { type: 'skins' }]);
  });

  test('removing the game asks first', async ({ page }) => {
    await checkbox(page, 'Wolf').click();
    await tapMain(page, 'Save');

    await expect(page.getByRole('dialog', { name: 'Remove Wolf?' })).toBeVisible();
  });
});

test('the score sheet skips a player who has left', async ({ page, server, openAs }) => {
  const sam = await server.addGolfer();
  const others = ['Ann', 'Bo'].map((name) => ({ name }));
  const games = [{ id: randomUUID(), type: 'skins', stakeCents: 100 }];
  const view = await startRoundOn(await addCourse(sam), sam, { others, games });
  await sendScores(sam, view, [
    [4, 4],
    [5, 5],
  ]);
  await openAs(sam, `/round/${view.round.id}/games`);
  await button(page, 'Bo has left').click();
  await tapMain(page, 'Hole 3');

  await scoreHole(page, [4, 5]);

  await onHole(page, 4);
});

test('a free golfer who switches games and back has only the first', async ({ page, server, openAs }) => {
  const sam = await server.addGolfer();
  const games = [{ id: randomUUID(), type: 'skins', stakeCents: 100 }];
  const { round } = await startRoundOn(await addCourse(sam), sam, { others: [{ name: 'Ann' }], games });
  await openAs(sam, `/round/${round.id}/games`);
  await button(page, 'Change games').click();

  await checkbox(page, 'Stableford').click();
  await checkbox(page, 'Skins').click();

  await expect(checkbox(page, 'Stableford')).not.toBeChecked();
});
