import { join } from 'node:path';
import { planeAt } from '@parlark/rules/distance/plane';
import { mean, span } from '@parlark/rules/numbers';
import { withElevationModel } from '@parlark/server/greens/elevationModel';
import { expect, test } from 'vitest';

test('a real LiDAR tile is 400 m square, with the mean height that GDAL gives it', async () => {
  expect.assertions(2);
  const file = join(process.env.REAL_DATA, 'courses/elevation/NOT-GOLF-minnesota-lidar-1m.tif');
  await withElevationModel(file, undefined, async ({ corners, heightsAt }) => {
    const { toPoint } = planeAt(corners[0]);
    const everyTwoMetres = span(-10, 210).flatMap((x) => span(-10, 210).map((y) => toPoint({ x: 2 * x, y: -2 * y })));
    const heights = (await heightsAt(everyTwoMetres)).filter((height) => height !== null);
    expect(Math.sqrt(heights.length) * 2).toBeCloseTo(400, -0.5);
    expect(mean(heights)).toBeCloseTo(395.03, 1);
  });
});
