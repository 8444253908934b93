import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { planeAt } from '@parlark/rules/distance/plane';
import { fallAt } from '@parlark/rules/greens/slope';
import { importGreens } from '@parlark/server/greens/importGreens';
import { projectionOf } from '@parlark/server/greens/projection';
import { greenMaps } from '@parlark/server/greens/tables';
import { writeArrayBuffer } from 'geotiff';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { seedCourses } from '../../dev/server/seed/demoCourses';
import { writeElevationTile } from '../../dev/server/seed/elevationTile';
import { proFor, startTestServer } from '../support/server';

const UTM_16_NORTH = { ProjectedCSTypeGeoKey: 26916 };
const ILLINOIS_IN_FEET = { ProjectedCSTypeGeoKey: 3435 };
const TAG_IDS = { Orientation: 274, Predictor: 317, GDAL_METADATA: 42112, GDAL_NODATA: 42113 };
const TILT = { x: expect.closeTo(-2, 0.6), y: expect.closeTo(-1.5, 0.6) };
const tilted = ({ x, y }) => 200 + 0.02 * x + 0.015 * y;

let server, folder, pro, course, centre;
let written = 0;

beforeAll(async () => {
  server = await startTestServer();
  folder = await mkdtemp(join(tmpdir(), 'parlark-greens-'));
  pro = await server.addGolfer(proFor(30));
  const { larkMeadow } = await seedCourses(server.db);
  [course, centre] = [larkMeadow.course, larkMeadow.holes[0].greenCentre];
});
beforeEach(() => server.db.delete(greenMaps).then(() => {}));
afterAll(() => Promise.all([server.close(), rm(folder, { recursive: true })]));

const newFile = () => join(folder, `${++written}.tif`);
const greensFor = async ({ api }) => (await api('GET /courses/:id/greens', { params: { id: course.id } })).greens;

async function fall(x, y) {
  const [map] = await greensFor(pro);
  return fallAt(map, planeAt(map.origin).toXY(planeAt(centre).toPoint({ x, y })));
}

/** The tilted plane on a national grid, 100 cells square, with its west edge `west` cells from the first green. */
async function surveyTile(keys, { cell = 1, west = -50, perMetre = 1, Values = Float32Array, heightAt = tilted } = {}) {
  const projection = projectionOf(keys.ProjectedCSTypeGeoKey === 3435 ? keys : UTM_16_NORTH);
  const [east, north] = projection.forward([centre.lng, centre.lat]);
  const [left, top] = [east + (west + 0.3) * cell, north + 50 * cell];
  const heights = Values.from({ length: 100 * 100 }, (_, at) => {
    const [lng, lat] = projection.inverse([
      left + ((at % 100) + 0.5) * cell,
      top - (Math.floor(at / 100) + 0.5) * cell,
    ]);
    return heightAt(planeAt(centre).toXY({ lat, lng })) * perMetre;
  });
  const placing = { ModelPixelScale: [cell, cell, 0], ModelTiepoint: [0, 0, 0, left, top, 0] };
  const file = newFile();
  await writeFile(file, new Uint8Array(writeArrayBuffer(heights, { width: 100, height: 100, ...placing, ...keys })));
  return file;
}

/** The writer supports few tags, so `value` is written under `writableTag`, whose id is then replaced. */
async function writeTileWithTag(tag, value, writableTag, options) {
  const file = await surveyTile({ ...UTM_16_NORTH, [writableTag]: value }, options);
  const bytes = await readFile(file);
  let entryOffset = bytes.readUInt32BE(4) + 2;
  while (bytes.readUInt16BE(entryOffset) !== TAG_IDS[writableTag]) entryOffset += 12;
  bytes.writeUInt16BE(TAG_IDS[tag], entryOffset);
  await writeFile(file, bytes);
  return file;
}

test('a tilted plane and then a bowl give their known slopes, the second in place of the first', async () => {
  const report = await importGreens(server.db, [await surveyTile(UTM_16_NORTH)]);
  expect(report).toEqual([{ name: 'Lark Meadow', mapped: [1], partlyCovered: [] }]);
  expect([await fall(0, 0), await fall(-6, 5)]).toEqual([TILT, TILT]);

  const bowl = newFile();
  await writeElevationTile(bowl, centre, ({ x, y }) => 200 + 0.002 * (x * x + y * y));
  await importGreens(server.db, [bowl]);
  expect(await fall(-6, 5)).toEqual({ x: expect.closeTo(2.4, 0.6), y: expect.closeTo(-2, 0.6) });
  expect(await greensFor(pro)).toHaveLength(1);
});

test('only a Pro golfer is sent slopes, though anyone can see that the course has them', async () => {
  await importGreens(server.db, [await surveyTile(UTM_16_NORTH)]);
  for (const golfer of [await server.addGolfer(), await server.addGolfer(proFor(-1))]) {
    await expect(greensFor(golfer)).rejects.toMatchObject({ status: 403, code: 'pro_required' });
    const detail = await golfer.api('GET /courses/:id', { params: { id: course.id } });
    expect(detail.course.hasGreenMap).toBe(true);
    expect(JSON.stringify(detail)).not.toMatch(/heights|contours/);
  }
});

test('a green across two tiles needs both, and has no step at the seam', async () => {
  const halves = [await surveyTile(UTM_16_NORTH, { west: -100 }), await surveyTile(UTM_16_NORTH, { west: 0 })];
  expect(await importGreens(server.db, halves.slice(1))).toMatchObject([{ mapped: [], partlyCovered: [1] }]);
  await importGreens(server.db, halves);
  for (const east of [-1, 0, 1]) expect(await fall(east, 0)).toEqual(TILT);
});

test('heights in feet give the same slopes, and are never guessed', async () => {
  const inFeet = { cell: 3, perMetre: 1 / 0.3048 };
  await importGreens(server.db, [await surveyTile({ ...ILLINOIS_IN_FEET, VerticalCSTypeGeoKey: 6360 }, inFeet)]);
  expect(await fall(0, 0)).toEqual(TILT);

  const silent = await surveyTile(ILLINOIS_IN_FEET, inFeet);
  await expect(importGreens(server.db, [silent])).rejects.toThrow('Add --heights feet or --heights metres');
  await importGreens(server.db, [silent], 'feet');
  expect(await fall(0, 0)).toEqual(TILT);
});

test('heights in feet are recognised from the band’s unit', async () => {
  const metadata = '<GDALMetadata><Item name="UNITTYPE" sample="0">ft</Item></GDALMetadata>';
  const file = await writeTileWithTag('GDAL_METADATA', metadata, 'GDAL_NODATA', { perMetre: 1 / 0.3048 });
  await importGreens(server.db, [file]);
  expect(await fall(0, 0)).toEqual(TILT);
});

test('scaled and offset heights give the same slopes', async () => {
  const items = '<Item name="SCALE" sample="0">0.001</Item><Item name="OFFSET" sample="0">-20000</Item>';
  // Without the offset these heights are above any ground, and are rejected as nodata.
  const options = { Values: Uint32Array, perMetre: 1000, heightAt: (spot) => tilted(spot) + 20_000 };
  const file = await writeTileWithTag('GDAL_METADATA', `<GDALMetadata>${items}</GDALMetadata>`, 'GDAL_NODATA', options);
  await importGreens(server.db, [file]);
  expect(await fall(0, 0)).toEqual(TILT);
});

test('a green at sea level keeps its heights of exactly 0', async () => {
  const heightAt = (spot) => (Math.abs(tilted(spot) - 200) < 0.002 ? 0 : tilted(spot) - 200);
  await importGreens(server.db, [await surveyTile(UTM_16_NORTH, { heightAt })]);
  expect(await fall(0, 0)).toEqual(TILT);
});

test.each([-9999, 0])('a void filled with %i is not read as a pit', async (fillValue) => {
  const heightAt = (spot) => (Math.hypot(spot.x, spot.y) < 2 ? fillValue : tilted(spot));
  expect(await importGreens(server.db, [await surveyTile(UTM_16_NORTH, { heightAt })])).toMatchObject([{ mapped: [] }]);
});

test('a file that cannot be used is named with its cause, and nothing is stored', async () => {
  const good = await surveyTile(UTM_16_NORTH);
  const [text, cutShort] = [newFile(), newFile()];
  await writeFile(text, 'ncols 100\nnrows 100\n');
  await writeFile(cutShort, (await readFile(good)).subarray(0, 21_000));
  const causes = [
    [await surveyTile(UTM_16_NORTH, { cell: 2 }), 'it is too coarse to read a green: its cells are 2.0 m'],
    [await surveyTile(UTM_16_NORTH, { Values: Uint16Array }), 'it is too coarse to read a green: its heights go up in'],
    [await surveyTile({ ProjectedCSTypeGeoKey: 32767 }), 'its projection is missing or unknown'],
    [await writeTileWithTag('Predictor', 2, 'Orientation'), 'its big-endian layout is not supported'],
    [text, 'it cannot be read as a GeoTIFF'],
    [cutShort, 'it is cut short'],
    [newFile(), 'it cannot be read as a GeoTIFF (ENOENT'],
  ];
  for (const [file, cause] of causes)
    await expect(importGreens(server.db, [good, file])).rejects.toThrow(`${file}: ${cause}`);
  expect(await greensFor(pro)).toEqual([]);
});

test('a British survey is shifted from its own datum, which is about 100 m from GPS', () => {
  // The grid's true origin is 49° N 2° W on its own datum, so there only the shift moves a point off 400000, -100000.
  const [east, north] = projectionOf({ ProjectedCSTypeGeoKey: 27700 }).forward([-2, 49]);
  expect(Math.hypot(east - 400_000, north + 100_000)).toBeCloseTo(110, -2);
});
