import { filterCourses } from '@parlark/rules/course/search';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { importFiles } from '../support/courseFiles';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.close());

const { courses } = await importFiles(server.db, {
  'list.csv': `name,city,country,lat,lng
    Old Course,St Andrews,GB,56.35,-2.81
    Saint Enodoc Golf Club,Rock,GB,50.55,-4.92
    Golf Château de la Tournette,Nivelles,BE,50.62,4.29
    Tromsø Golfklubb,Breivikeidet,NO,69.64,19.57
    Torrey Pines South Course,La Jolla,US,32.9,-117.25
    Pebble Beach Golf Links,Pebble Beach,US,36.57,-121.95
    Pinehurst No. 2,Pinehurst,US,35.19,-79.46
    Riverside Golf Club,Portland,US,45.58,-122.63
    Riverside Oaks,Sydney,AU,-33.53,150.92
    霞ヶ関カンツリー倶楽部,川越市,JP,35.9,139.4
    さくら国際ゴルフ場,宇都宮市,JP,36.6,139.9
    남서울컨트리클럽,성남시,KR,37.38,127.08
    Taveuni Estates,Waiyevo,FJ,-16.84,179.96`,
});
const golfer = await server.addGolfer();
const find = async (query) => (await golfer.api('GET /courses', { query })).courses.map(({ name }) => name);

test.each([
  ['CHATEAU tournette', 'Golf Château de la Tournette'],
  ['tromso', 'Tromsø Golfklubb'],
  ['saint andrews', 'Old Course'],
  ['St. Enodoc', 'Saint Enodoc Golf Club'],
  ['torr', 'Torrey Pines South Course'],
  ['torey pnies', 'Torrey Pines South Course'],
  ['torrey pines golf club', 'Torrey Pines South Course'],
  ['la jolla', 'Torrey Pines South Course'],
  ['pebble beach cou', 'Pebble Beach Golf Links'],
  ['pebblebeach', 'Pebble Beach Golf Links'],
  ['pinehurst 2', 'Pinehurst No. 2'],
  ['霞ケ関', '霞ヶ関カンツリー倶楽部'],
  ['霞ヶ関カントリークラブ', '霞ヶ関カンツリー倶楽部'],
  ['川越', '霞ヶ関カンツリー倶楽部'],
  ['ｻｸﾗ', 'さくら国際ゴルフ場'],
  ['서울', '남서울컨트리클럽'],
  ['남서울CC', '남서울컨트리클럽'],
])('"%s" finds %s, online and offline', async (q, name) => {
  expect(await find({ q })).toEqual([name]);
  expect(
    filterCourses(
      courses.map(({ course }) => course),
      q,
    ),
  ).toMatchObject([{ name }]);
});

test('a word split in two, or with two slips in it, is still found', async () => {
  expect(await find({ q: 'pine hurst' })).toEqual(['Pinehurst No. 2']);
  expect(await find({ q: 'tournetas' })).toEqual(['Golf Château de la Tournette']);
  expect(await find({ q: 'xylophone' })).toEqual([]);
});

test('a two-letter word matches as a prefix when it is the last word', async () => {
  expect(await find({ q: 'riverside oa' })).toEqual(['Riverside Oaks']);
});

test('a two-letter word must match exactly when another word follows it', async () => {
  expect(await find({ q: 'oa sydney' })).toEqual([]);
});

test('a near course comes first, and otherwise the one whose whole name was typed', async () => {
  expect(await find({ q: 'riverside' })).toEqual(['Riverside Golf Club', 'Riverside Oaks']);
  expect(await find({ q: 'riverside', lat: -33.8, lng: 151.2 })).toEqual(['Riverside Oaks', 'Riverside Golf Club']);
});

test('with no text the nearest come first, across the date line too', async () => {
  expect((await find({ lat: 51, lng: -4 })).slice(0, 3)).toEqual([
    'Saint Enodoc Golf Club',
    'Golf Château de la Tournette',
    'Old Course',
  ]);
  expect((await find({ lat: -16.8, lng: -179.9 }))[0]).toBe('Taveuni Estates');
});

test('a position that is not one is refused by name', async () => {
  await expect(find({ lat: 51 })).rejects.toMatchObject({ status: 400, fields: { lng: expect.any(String) } });
  await expect(find({ lat: 'north', lng: 1 })).rejects.toMatchObject({
    status: 400,
    fields: { lat: expect.any(String) },
  });
});

test('any text is only ever text', async () => {
  const awkward = fc.string({ unit: fc.constantFrom(...'a1 \'"\\&|!():*<->%_\u0301é골ー𠮷') });
  const text = fc.oneof(awkward, fc.string({ unit: 'grapheme' }));
  await fc.assert(
    fc.asyncProperty(text, async (q) => expect(await find({ q })).toBeInstanceOf(Array) && true),
    { seed: 8, numRuns: 80 },
  );
});
