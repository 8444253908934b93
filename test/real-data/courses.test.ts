import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { nineNames } from '@parlark/rules/course/labels';
import { metresBetween } from '@parlark/rules/distance/point';
import { importCourses } from '@parlark/server/courses/import/importCourses';
import { courses } from '@parlark/server/courses/tables';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../support/server';

const inData = (...parts) => path.join(process.env.REAL_DATA, 'courses', ...parts);
const expected = JSON.parse(readFileSync(inData('expected.json'), 'utf8')).courses;
const TAG_LIST = 'fr-lyon-hole-tags-no-geometry.json';
const everything = ['catalogue', 'osm-raw', 'osm-reshaped', 'osm-europe-no-ref-no-par'].map((folder) => inData(folder));

const server = await startTestServer();
const golfer = await server.addGolfer();
beforeAll(() => importCourses(server.db, everything));
afterAll(() => server.close());

const search = async (query) => (await golfer.api('GET /courses', { query })).courses;
const open = ({ id }) => golfer.api('GET /courses/:id', { params: { id } });
const named = async (q) => open((await search({ q }))[0]);
const select = async (text) => (await server.context.pool.query(text)).rows;

test.each(expected)('$name ($file) matches within a metre', async ({ name, holes, holeLines }) => {
  const linesOf = (detail) =>
    [...detail.holes, ...detail.unnumbered.map(({ shapes }) => shapes)].filter(({ line }) => line.length > 0);
  const isAt = (point, wanted) => (point && wanted ? metresBetween(point, wanted) < 1 : point === wanted);
  const match = (detail, { start, greenCentroid }) =>
    linesOf(detail).find(({ line, greenCentre }) => isAt(line[0], start) && isAt(greenCentre, greenCentroid));
  const near = await Promise.all((await search(holes[0].start)).slice(0, 5).map(open));
  const detail = near.find((candidate) => match(candidate, holes[0]));

  if (name) expect(detail.course.name).toBe(name);
  expect(linesOf(detail)).toHaveLength(holeLines);
  for (const hole of holes) {
    const { number, par, strokeIndex, startToGreenCentroidM } = hole;
    const found = match(detail, hole);
    expect(found, hole.holeId).toMatchObject(number === null ? {} : { number, par, strokeIndex });
    if (startToGreenCentroidM)
      expect(metresBetween(found.line[0], found.greenCentre)).toBeCloseTo(startToGreenCentroidM, 0);
  }
});

test('the lists merge to about 25,000 courses in some 150 countries, each with a time zone', async () => {
  const all = await server.db
    .select({ name: courses.name, city: courses.city, country: courses.country, timeZone: courses.timeZone })
    .from(courses);
  expect(all.length).toBeGreaterThan(24_000);
  expect(all.length).toBeLessThan(26_000);
  expect(new Set(all.map(({ country }) => country)).size).toBeGreaterThan(145);
  expect(all.filter(({ country, timeZone }) => !country || !timeZone)).toEqual([]);
  expect(all.filter(({ city }) => !city).length).toBeLessThan(all.length / 200);
  expect(
    all.filter(({ name }) => /^(driving range|hole \d+|unnamed golf course)$|\b(mini|disc) ?golf/i.test(name)),
  ).toEqual([]);
  expect((await search({ q: 'torrey pines' })).map(({ name }) => name).sort()).toEqual([
    'Torrey Pines North Course',
    'Torrey Pines South Course',
  ]);
});

test('printed cards give ratings and stroke indexes by gender, and a 19th hole is left out', async () => {
  const { tees } = await named('huron hills ann arbor');
  const white = (gender) => tees.find((tee) => tee.name === 'White' && tee.gender === gender);
  expect(white('female')).toMatchObject({ rating: 69, slope: 117, par: 67 });
  expect([white('male'), white('female')].map(({ holes }) => holes[6].strokeIndex)).toEqual([5, 1]);
  const mulberry = await named('mulberry hills oxford');
  expect(mulberry.holes).toHaveLength(18);
  expect(mulberry.tees[0]).toMatchObject({ name: 'Back', gender: null, rating: 70.9, slope: 121, par: 71 });
});

test('two courses of one club are four nines, and greens without lines still give yardages', async () => {
  expect(nineNames(await named('chateau de la tournette'))).toEqual([
    "L'Américain 1–9",
    "L'Américain 10–18",
    "L'Anglais 1–9",
    "L'Anglais 10–18",
  ]);
  const { holes, unnumbered } = await named('bangor municipal');
  expect(holes.filter(({ greenCentre }) => greenCentre).length + unnumbered.length).toBe(27);
});

test('no download is over 60 kB compressed', async () => {
  const largest = await select(
    'select course_id as id from course_sources order by length(layout::text) desc nulls last limit 10',
  );
  const sizes = await Promise.all(largest.map(async (course) => gzipSync(JSON.stringify(await open(course))).length));
  expect(Math.max(...sizes)).toBeLessThan(60_000);
});

test('importing it all again gives the same result', async () => {
  const contents = () =>
    select('select c.id, c.name, md5(c::text || s::text) from courses c join course_sources s on s.course_id = c.id');
  const before = new Set((await contents()).map(({ md5 }) => md5));
  const { report } = await importCourses(server.db, everything);
  const after = await contents();
  expect(after.filter(({ md5 }) => !before.has(md5))).toEqual([]);
  expect([after.length, report.added]).toEqual([before.size, undefined]);
});

test('a list of tags with no geometry is refused', async () => {
  await expect(importCourses(server.db, [inData('osm-reshaped', TAG_LIST)])).rejects.toThrow(/neither the "features"/);
});
