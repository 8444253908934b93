import { planHole } from '@parlark/rules/distance/holePlan';
import { seedCourses } from '../../dev/server/seed/demoCourses';
import { installGoogleMaps } from '../standIns/googleMaps';
import { button, expect, test } from '../support/browser';
import { startRoundOn } from '../support/play';
import { radio } from '../support/scoring';
import { middleOf, yardage } from '../support/walking';

test.use({ entry: 'dev', serviceWorkers: 'block' });

/** Where Google's Mercator map puts a point, from the middle of the map. */
function offsetOnMap({ center, zoom, heading }, point) {
  const mercator = ({ lat }) => Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI);
  const world = 256 * 2 ** zoom;
  const [east, north] = [((point.lng - center.lng) / 360) * world, (mercator(point) - mercator(center)) * world];
  const turn = (heading * Math.PI) / 180;
  return { x: east * Math.cos(turn) - north * Math.sin(turn), y: -east * Math.sin(turn) - north * Math.cos(turn) };
}

test('satellite imagery lines up with the walking golfer, and gives way to the drawing whenever it fails', async ({
  page,
  server,
  openAs,
}) => {
  await page.route(/google/, (route) => route.abort());
  await page.addInitScript(installGoogleMaps);
  await page.addInitScript(() => sessionStorage.setItem('mapsKey', 'test-key'));
  const [{ heronPoint }, golfer] = [await seedCourses(server.db), await server.addGolfer()];
  await openAs(golfer, `/round/${(await startRoundOn(heronPoint, golfer)).round.id}/hole`);
  const [drawing, satellite] = [page.getByTestId('drawing'), page.getByTestId('satellite')];
  const loadTilesUntil = (check) =>
    expect(async () => {
      await page.evaluate(() => window.standInMap.dispatchEvent(new Event('tilesloaded')));
      await check({ timeout: 200 });
    }).toPass();
  const showImagery = () => loadTilesUntil((soon) => expect(satellite).toBeVisible(soon));

  const walkedFrom = Number(await yardage(page, 'centre').textContent());
  await expect.poll(async () => Number(await yardage(page, 'centre').textContent())).toBeLessThan(walkedFrom);
  await expect(drawing).toBeVisible();
  await button(page, 'Dev panel').click();
  await radio(page, 'Place on the open hole', 'Tee').click();
  await button(page, 'Close').click();

  await showImagery();
  const camera = await page.evaluate(() => window.standInMap.options);
  expect(camera).toMatchObject({
    mapTypeId: 'satellite',
    heading: expect.closeTo(planHole(heronPoint.holes[0]).plane.heading),
  });
  const [middle, offset] = [await middleOf(page.getByTestId('map')), offsetOnMap(camera, heronPoint.holes[0].line[0])];
  expect(await middleOf(page.getByTestId('golfer'))).toEqual({
    x: expect.closeTo(middle.x + offset.x, 0),
    y: expect.closeTo(middle.y + offset.y, 0),
  });

  await button(page, 'Show drawing').click();
  await expect(drawing).toBeVisible();
  await button(page, 'Show satellite').click();
  await expect(satellite).toBeVisible();

  await page.context().setOffline(true);
  await expect(drawing).toBeVisible();
  await page.context().setOffline(false);
  await showImagery();

  await page.evaluate(() => (window.standInMap.renderingType = 'RASTER'));
  await loadTilesUntil((soon) => expect(page.getByTestId('map')).toHaveCount(0, soon));
  await expect(drawing).toBeVisible();

  await page.evaluate(() => (window.standInMap.renderingType = 'VECTOR'));
  await button(page, 'Next hole').click();
  await showImagery();
  await page.evaluate(() => window.gm_authFailure());
  await expect(drawing).toBeVisible();
  await expect(yardage(page, 'centre')).toBeVisible();
});
