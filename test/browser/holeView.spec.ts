import { planHole } from '@parlark/rules/distance/holePlan';
import { metresBetween } from '@parlark/rules/distance/point';
import { seedCourses } from '../../dev/server/seed/demoCourses';
import { seedGreens } from '../../dev/server/seed/demoGreens';
import { button, expect, expectAccessible, goOffline, mainAction, shown, test } from '../support/browser';
import { addCourse, sendScores, startRoundOn } from '../support/play';
import { cardRow, scoreHole } from '../support/scoring';
import { proFor } from '../support/server';
import { WITH_GPS, drag, holeHeading, middleOf, onMap, standAt, yardage } from '../support/walking';

let heronPoint, first, second;

test.beforeAll(async ({ server }) => {
  const courses = await seedCourses(server.db);
  await seedGreens(server.db, courses);
  heronPoint = courses.heronPoint;
  [first, second] = heronPoint.holes;
});

const yards = (from, to) => String(Math.round(metresBetween(from, to) / 0.9144));
const figureIn = async (locator) => Number.parseFloat(await locator.textContent());
const holePath = ({ round }) => `/round/${round.id}/hole`;

function shortOfGreen(hole, metres) {
  const { plane, flag } = planHole(hole);
  return plane.toPoint({ x: flag.x, y: flag.y - metres });
}

const setHidden = (page, isHidden) =>
  page.evaluate((hidden) => {
    Object.defineProperty(document, 'visibilityState', { value: hidden ? 'hidden' : 'visible', configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, isHidden);

test.describe('with GPS', () => {
  test.use(WITH_GPS);

  test('the Wolf prompt covers neither the golfer nor the distance to the target', async ({ page, server, openAs }) => {
    const golfer = await server.addGolfer(proFor(30));
    const others = ['Ann', 'Bo', 'Cy'].map((name) => ({ name }));
    const games = [{ id: crypto.randomUUID(), type: 'wolf', stakeCents: 100 }];
    await standAt(page, first.line[0]);
    await openAs(golfer, holePath(await startRoundOn(heronPoint, golfer, { others, games })));
    const prompt = page.getByRole('button', { name: /Wolf/, expanded: true });

    await expect(async () => {
      const promptTop = (await prompt.boundingBox()).y;
      for (const mark of [page.getByTestId('golfer'), onMap(page, /^To the target/)]) {
        const { y, height } = await mark.boundingBox();
        expect(y + height).toBeLessThanOrEqual(promptTop);
      }
    }).toPass({ timeout: 15_000 });
  });

  test('check 2: a downloaded course gives distances, and a Pro golfer its green maps, with no signal', async ({
    page,
    server,
    openAs,
  }) => {
    await standAt(page, first.line[0]);
    await openAs(await server.addGolfer(proFor(30)), `/course/${heronPoint.course.id}`);
    await button(page, /^Download/).click();
    await expect(shown(page, /^Downloaded/).first()).toBeVisible();
    await goOffline(page);
    await page.reload();
    await expect(mainAction(page)).toHaveText('Start round');
    await mainAction(page).click();
    await expect(mainAction(page)).toHaveText('Tee off');
    await mainAction(page).click();

    await expect(yardage(page, 'centre')).toHaveText(yards(first.line[0], first.greenCentre));
    const [front, centre, back] = await Promise.all(
      ['front', 'centre', 'back'].map((part) => figureIn(yardage(page, part))),
    );
    expect([front < centre, centre < back, back - front < 50]).toEqual([true, true, true]);

    await button(page, 'Green map').click();
    const putt = page.getByRole('group', { name: 'Putt' });
    await expect(putt).toHaveText(/^\d+ ftTo the pin\d+ in(Uphill|Downhill|Level)\d\.\d%/);
    await expect(page.getByTestId('fall-lines')).toBeVisible();
    await expectAccessible(page);
    const [ball, pin] = [await middleOf(onMap(page, 'Ball')), await middleOf(onMap(page, 'Pin'))];
    const feet = await figureIn(putt);
    await drag(page, pin, { x: (ball.x - pin.x) / 2, y: (ball.y - pin.y) / 2 });
    await expect.poll(() => figureIn(putt)).toBeCloseTo(feet / 2, -0.5);
  });

  test('the figures follow the golfer, the target and the quality of the fix', async ({ page, server, openAs }) => {
    const golfer = await server.addGolfer();
    await standAt(page, first.line[0]);
    await openAs(golfer, holePath(await startRoundOn(heronPoint, golfer)));
    const [toTarget, toGreen] = [onMap(page, /^To the target/), onMap(page, /^Target to green/)];
    await expect(toTarget).toHaveText(/^22[345]$/);
    await expect(onMap(page, /^Water: \d+ to reach, \d+ to carry$/)).toBeVisible();
    await expect(onMap(page, 'Lay-up that leaves 100')).toBeVisible();
    await expectAccessible(page);

    const [target, left] = [await middleOf(onMap(page, 'Target')), await figureIn(toGreen)];
    const dot = await middleOf(page.getByTestId('golfer'));
    await drag(page, target, { x: (dot.x - target.x) / 2, y: (dot.y - target.y) / 2 });
    await expect(toTarget).toHaveText(/^11[123]$/);
    expect(await figureIn(toGreen)).toBeGreaterThan(left + 100);

    await standAt(page, shortOfGreen(first, 91.44), 16);
    await expect(yardage(page, 'centre')).toHaveText('~100');
    await expect(toTarget).toHaveText('~100');
    await expect(onMap(page, /^Water/)).toHaveCount(0);

    await setHidden(page, true);
    await standAt(page, shortOfGreen(first, 45.72));
    await expect(shown(page, 'Finding you…')).toBeVisible();
    await setHidden(page, false);
    await expect(yardage(page, 'centre')).toHaveText('50');

    await standAt(page, { ...first.greenCentre, lat: first.greenCentre.lat + 0.02 });
    await expect(shown(page, 'Off course')).toBeVisible();
    await expect(yardage(page, 'centre').or(toTarget)).toHaveCount(0);

    await standAt(page, second.line[0]);
    await button(page, 'Go to hole 2').click();
    await expect(yardage(page, 'centre')).toHaveText(yards(second.line[0], second.greenCentre));

    const swipeLeft = () => drag(page, { x: 370, y: 300 }, { x: -150, y: 0 });
    await page.mouse.move(370, 300);
    await page.mouse.wheel(0, -300);
    await expect(button(page, 'Fit the hole')).toBeVisible();
    await swipeLeft();
    await button(page, 'Fit the hole').click();
    await expect(holeHeading(page, 2)).toBeVisible();
    await swipeLeft();
    await expect(holeHeading(page, 3)).toBeVisible();
  });

  test('check 5: a free golfer finds the green map locked, and it leads to the upgrade page', async ({
    page,
    server,
    openAs,
  }) => {
    const golfer = await server.addGolfer();
    await standAt(page, first.line[0]);
    await openAs(golfer, holePath(await startRoundOn(heronPoint, golfer)));
    await button(page, 'Green map, locked: part of Pro').click();
    await expect(page).toHaveURL('/pro?feature=greenMaps');
    await expect(page.getByTestId('fall-lines')).toHaveCount(0);
  });
});

test.describe('with location denied', () => {
  test.use({ permissions: [] });

  test('check 12: distances are unavailable and scoring still works', async ({ page, server, openAs }) => {
    const golfer = await server.addGolfer();
    await openAs(golfer, holePath(await startRoundOn(heronPoint, golfer)));
    await expect(shown(page, 'Distances unavailable')).toBeVisible();
    await expect(yardage(page, 'centre').or(onMap(page, /\d/))).toHaveCount(0);
    await expectAccessible(page);

    await scoreHole(page, [5]);
    await expect(holeHeading(page, 2)).toBeVisible();
    await button(page, 'Scorecard').click();
    await expect(cardRow(page, 'Total')).toContainText('+1');
  });

  test('known fault: a restart opens on the hole in play, here on a course with no map', async ({
    page,
    server,
    openAs,
  }) => {
    const golfer = await server.addGolfer();
    const holes = [10, 11, 12, 13, 14, 15, 16, 17, 18, 1, 2, 3, 4, 5, 6, 7, 8, 9];
    const view = await startRoundOn(await addCourse(golfer), golfer, { holes });
    await sendScores(golfer, view, [[4, 3, 5, 4]]);
    await openAs(golfer, holePath(view));
    await scoreHole(page, [4]);
    await expect(page).toHaveURL(holePath(view));
    await page.reload();
    await expect(holeHeading(page, 15)).toBeVisible();
    await expect(shown(page, 'Par 4 · Index 10')).toBeVisible();
    await expect(button(page, 'Map this green')).toBeVisible();
    await expectAccessible(page);

    await button(page, 'Choose a hole').click();
    await button(page, 'Go to hole 9').click();
    await scoreHole(page, [4]);
    await expect(mainAction(page)).toHaveText('Card');
  });
});

test.describe('in a 320 by 568 window', () => {
  test.use({ ...WITH_GPS, viewport: { width: 320, height: 568 } });

  test('the Wolf prompt stays below the yardages while the last-score strip is open', async ({
    page,
    server,
    openAs,
  }) => {
    const golfer = await server.addGolfer(proFor(30));
    const others = ['Annabel', 'Bo', 'Christopher'].map((name) => ({ name }));
    const view = await startRoundOn(heronPoint, golfer, {
      others,
      games: [{ id: crypto.randomUUID(), type: 'wolf', stakeCents: 100 }],
    });
    await standAt(page, second.line[0]);
    await openAs(golfer, holePath(view));
    await scoreHole(page, [4, 5, 3, 6]);
    await expect(holeHeading(page, 2)).toBeVisible();

    const frontBox = await yardage(page, 'front').boundingBox();
    const promptBox = await button(page, /Annabel is the Wolf/).boundingBox();

    expect(promptBox.y).toBeGreaterThan(frontBox.y + frontBox.height);
  });
});
