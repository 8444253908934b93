import { gzipSync } from 'node:zlib';
import { nineNames } from '@parlark/rules/course/labels';
import { metresBetween } from '@parlark/rules/distance/point';
import { span } from '@parlark/rules/numbers';
import { courses } from '@parlark/server/courses/tables';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { seedCourses } from '../../dev/server/seed/demoCourses';
import { aClub, aGreen, aLine, aPoint, anArea, geoJson, greenOf, importFiles, teeOf } from '../support/courseFiles';
import { at, patch } from '../support/ground';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.close());
beforeEach(async () => void (await server.db.delete(courses)));

const load = (files) => importFiles(server.db, files);
const loadMap = async (features) => {
  const { report, courses } = await load({ 'map.geojson': geoJson(features) });
  return { report, ...courses[0], count: courses.length };
};
const nine = (tags = () => ({})) => span(1, 9).map((number) => ({ ref: `${number}`, ...tags(number) }));
const list = (...rows) => ['name,lat,lng', ...rows.map(([name, { lat, lng }]) => `${name},${lat},${lng}`)].join('\n');
const expectNear = (point, expected) => expect(metresBetween(point, expected)).toBeLessThan(0.3);

describe('maps', () => {
  test('greens, tees, fairways, hazards and trees are tied to holes by where they lie', async () => {
    const { holes, tees, scenery, course } = await loadMap([
      ...aClub(
        'Test Links',
        nine(() => ({ par: '4' })),
      ),
      anArea({ golf: 'tee' }, patch(96, 20, 104, 30)),
      anArea({ golf: 'fairway' }, patch(82, 120, 118, 280)),
      anArea({ golf: 'bunker' }, patch(115, 290, 123, 300)),
      anArea({ natural: 'water', name: 'Mill Pond' }, patch(135, 150, 165, 200)),
      anArea({ natural: 'wood' }, patch(0, 360, 200, 400)),
      aPoint({ natural: 'tree' }, at(70, 100)),
    ]);

    expect(holes[1]).toMatchObject({ number: 2, par: 4, strokeIndex: null });
    expect([holes[1].teeBoxes.length, holes[1].fairways.length, holes[1].trees.length]).toEqual([1, 1, 1]);
    expect(holes.slice(0, 3).map(({ hazards }) => hazards.map(({ name }) => name))).toEqual([
      [],
      ['Greenside bunker', 'Mill Pond'],
      ['Mill Pond'],
    ]);
    expectNear(holes[1].greenFront, at(100, 286));
    expectNear(holes[1].greenCentre, at(100, 301));
    expectNear(holes[1].greenBack, at(100, 316));
    expect(scenery.map(({ type }) => type)).toEqual(['grounds', 'wood']);
    expect(tees).toMatchObject([{ name: 'Unrated', rating: null, slope: null, par: 36 }]);
    expect(holes[1].yardagePerTee[tees[0].id]).toBeCloseTo(301, 0);
    expect(course).toMatchObject({ holes: 9, hasGps: true, hasRatings: false });
  });

  test('a line drawn backwards is turned round, and two lines can share a green', async () => {
    const { holes, report } = await loadMap([
      ...aClub('Test Links', nine()),
      aLine({ golf: 'hole', ref: '10' }, [greenOf(0), at(30, 60)]),
    ]);
    expectNear(holes[9].line[0], at(30, 60));
    expect(holes[9].greenCentre).toEqual(holes[0].greenCentre);
    expect(report).toMatchObject({ reversed: 1, noHoleCount: 1, noPar: 10 });
  });

  test('a club’s nines, numbers and pars are read from names', async () => {
    const names = ['Rosso', 'Blu', 'Giallo'].flatMap((loop) =>
      span(1, 9).map((n) => ({ name: `Buca ${n} - ${loop}, par 5` })),
    );
    const detail = await loadMap(aClub('Tre Percorsi', names));
    expect(nineNames(detail)).toEqual(['Blu', 'Giallo', 'Rosso']);
    expectNear(detail.holes[18].line[0], teeOf(0));
    expect(detail.tees[0].par).toBe(135);
  });

  test('a number used twice, or missing, stays unknown and is counted', async () => {
    const refs = ['1', '2', '3', '3', undefined, 'Hole #6', '7th', 'n°8', '9'];
    const { holes, unnumbered, report } = await loadMap(
      aClub(
        'Test Links',
        refs.map((ref) => ({ ref })),
      ),
    );
    expect(holes.filter(({ line }) => line.length > 0).map(({ number }) => number)).toEqual([1, 2, 6, 7, 8, 9]);
    expect(unnumbered.map(({ label }) => label)).toEqual(['3', '3', null]);
    expect(report.noNumber).toBe(3);
  });

  test('greens without lines or an outline make a course, less the practice green', async () => {
    const greens = span(0, 8).map((place) => aGreen(place * 3, place < 7 ? { ref: `${place + 1}` } : {}));
    const { course, holes, unnumbered, report } = await loadMap([...greens, aGreen(1, { name: 'Putting green' })]);
    expect(course.name).toMatch(/^Unnamed course/);
    expectNear(holes[6].greenCentre, greenOf(18));
    expect(unnumbered).toHaveLength(2);
    expect(report).toMatchObject({ noLine: 9, noName: 1 });
  });

  test('lengths tagged by colour make unrated tees, in yards where the lines show that they are', async () => {
    const { tees } = await loadMap(
      aClub(
        'Test Links',
        nine(() => ({ par: '4', 'par:red': '5', 'dist:red': '250', 'dist:white': '333' })),
      ),
    );
    expect(tees.map(({ name, par, rating, holes }) => [name, par, rating, holes[0].metres])).toEqual([
      ['White', 36, null, 304.5],
      ['Red', 45, null, 228.6],
    ]);
  });

  test('known fault: a course mapped as a relation imports like any other', async () => {
    const points = [...patch(-60, -60, 60, 400), ...patch(-12, 285, 12, 315), teeOf(0), greenOf(0)];
    const ways = [
      { nodes: [1, 2, 3] },
      { nodes: [1, 4, 3] },
      { nodes: [5, 6, 7, 8, 5], tags: { golf: 'green' } },
      { nodes: [9, 10], tags: { golf: 'hole', ref: '1' } },
    ];
    const tagsXml = (tags = {}) =>
      Object.entries(tags)
        .map(([k, v]) => `<tag k="${k}" v="${v}"/>`)
        .join('');
    const outline = { type: 'multipolygon', leisure: 'golf_course', name: 'Two Fields', 'addr:city': 'Testham' };
    const xml = `<osm>${points.map(({ lat, lng }, id) => `<node id="${id + 1}" lat="${lat}" lon="${lng}"/>`).join('')}
      ${ways.map(({ nodes, tags }, id) => `<way id="${id + 1}">${nodes.map((ref) => `<nd ref="${ref}"/>`).join('')}${tagsXml(tags)}</way>`).join('')}
      <relation id="7"><member type="way" ref="1" role="outer"/><member type="way" ref="2" role="outer"/>${tagsXml(outline)}</relation></osm>`;
    const drawn = ways.map(({ nodes, tags }, id) => ({
      type: 'way',
      id: id + 1,
      ref: id + 1,
      role: 'outer',
      tags,
      geometry: nodes.map((node) => ({ lat: points[node - 1].lat, lon: points[node - 1].lng })),
    }));
    const elements = [...drawn.slice(2), { type: 'relation', id: 7, tags: outline, members: drawn.slice(0, 2) }];

    const [fromXml] = (await load({ 'map.osm': xml })).courses;
    expect(fromXml.course.name).toBe('Two Fields');
    expectNear(fromXml.holes[0].greenCentre, greenOf(0));
    await server.db.delete(courses);
    expect((await load({ 'map.json': JSON.stringify({ elements }) })).courses).toEqual([fromXml]);
  });

  test('importing again updates in place, but a cut-off map does not wipe out a whole one', async () => {
    const first = await loadMap(aClub('Test Links', nine()));
    const second = await loadMap(
      aClub(
        'Test Links Golf Club',
        nine(() => ({ par: '3' })),
      ),
    );
    const third = await loadMap(aClub('Test Links Golf Club', nine().slice(0, 2)));
    expect([second.course.id, second.tees[0].par, second.course.name]).toEqual([
      first.course.id,
      27,
      'Test Links Golf Club',
    ]);
    expect(third).toMatchObject({ holes: second.holes, report: { partialMap: 1 } });
    expect(await server.db.$count(courses)).toBe(1);
  });
});

describe('lists', () => {
  test('duplicates merge, neighbours stay apart, and what is not a course is left out', async () => {
    const { courses, report } = await load({
      'a.csv': list(
        ['Oak Hill North Course', at(0, 0)],
        ['Oak Hill South Course', at(90, 0)],
        ['Oak Hill Driving Range', at(0, 90)],
        ['Pirate Mini Golf', at(0, 900)],
        ['3rd Tee Box', at(9, 9)],
        ['Unnamed Golf Course', at(50, 50)],
      ),
      'b.csv.gz': gzipSync(
        list(['OAK HILL GOLF CLUB - North', at(200, 300)], ['Oak Hill North Course', at(0, 40_000)]),
      ),
    });
    expect(courses.map(({ course }) => course.name)).toEqual([
      'Oak Hill North Course',
      'Oak Hill South Course',
      'Oak Hill North Course',
    ]);
    expect(report).toEqual({ added: 3, known: 1, notACourse: 3, nameless: 1 });
  });

  test('town, country and time zone are filled in, and the hole count stays unknown', async () => {
    const { courses } = await load({
      'list.geojson': geoJson([aPoint({ name: 'Old Course' }, { lat: 56.3518, lng: -2.8143 })]),
    });
    expect(courses[0].course).toMatchObject({
      city: 'Saint Andrews',
      country: 'GB',
      timeZone: 'Europe/London',
      holes: null,
    });
  });

  test.each([
    ['list first', 'a.csv'],
    ['map first', 'z.csv'],
  ])('a list names a map that has no name (%s)', async (_, file) => {
    const { courses } = await load({
      [file]: list(['Heath Park', at(380, 200)]),
      'map.geojson': geoJson(aClub(undefined, nine())),
    });
    expect(courses).toMatchObject([{ course: { name: 'Heath Park', hasGps: true } }]);
  });

  test.each([
    ['semicolons and decimal commas', 'Name;Latitude;Longitude\r\nÉvian;46,39;6,57\r\n'],
    ['a byte-order mark, a title and empty rows', '\ufeffOur courses\n\nname,lat,lon\n,,\n"Évian", 46.39 ,6.57\n\n'],
    ['tabs', 'LNG\tLAT\tCOURSE NAME\n6.57\t46.39\tÉvian'],
  ])('a list saved with %s reads the same', async (_, text) => {
    expect((await load({ 'list.csv': text })).courses).toMatchObject([
      { course: { name: 'Évian', lat: 46.39, lng: 6.57 } },
    ]);
  });

  test('cards come without tee files where there are no tees, and only for real courses', async () => {
    const { courses } = await load({
      'courses.csv':
        'id,name,kind,lat,lon\na,Oak Hill,facility,52,-1\nb,Oak Hill West,course,52,-1\nc,The Chains,disc,52,-1',
      'manifest.json': '{"rows": 3}',
      'holes.csv': ['course_id,number,par', ...span(1, 10).map((number) => `b,${number},4`)].join('\n'),
    });
    expect(courses).toMatchObject([
      { course: { name: 'Oak Hill West', holes: 9 }, tees: [{ name: 'Unrated', par: 36 }] },
    ]);
  });

  test('the demo courses come with maps, and with cards that differ by gender, and load twice alike', async () => {
    const demo = await seedCourses(server.db);
    const { tees, holes } = demo.heronPoint;
    expect(
      tees.map(({ name, gender, rating, slope, par, holes }) => [
        name,
        gender,
        rating,
        slope,
        par,
        holes[1].strokeIndex,
      ]),
    ).toEqual([
      ['Blue', 'male', 72.4, 132, 72, 9],
      ['White', 'male', 70.3, 126, 72, 9],
      ['White', 'female', 76.1, 135, 72, 3],
      ['Red', 'female', 71.2, 123, 72, 3],
    ]);
    expect(
      holes.every(
        ({ teeBoxes, fairways, green }) => teeBoxes.length === 3 && fairways.length === 1 && green.length > 8,
      ),
    ).toBe(true);
    expect(demo.larkMeadow.course.holes).toBe(9);
    expect(await seedCourses(server.db)).toEqual(demo);
  });
});

const WAY_BEFORE_NODE_PBF =
  'AAAADQoJT1NNSGVhZGVyGCwQIBooeJxT4vMvzg1OzkjNTdQNM9AzU+JySc0rTvXLT0ktbmJkrAAAn1AJ2AAAAAsKB09TTURhdGEYGRANGhV4nONi4mIQYpdi5WB0YmQCAAO5AJ0AAAALCgdPU01EYXRhGCMQGhofeJzjYuJiEBIREuJiZHJiabh1hNMLTAYxMgAANu0Fow==';

test.each([
  ['z.geojson', '{"features": [', /not valid JSON/],
  ['z.geojson', '{"clubs": []}', /neither the "features" of GeoJSON nor/],
  [
    'z.geojson',
    geoJson([aPoint({ name: 'Grid' }, { lat: 5_700_000, lng: 600_000 })]),
    /features\.0\.geometry.*longitude in degrees/,
  ],
  ['z.json', '{"elements": [], "remark": "runtime error: Query timed out"}', /did not finish/],
  ['z.osm', '<osm><node id="1" lat="1" lon="1">', /not valid XML/],
  ['z.osm', '<osm><remark>runtime error: Query timed out</remark></osm>', /did not finish/],
  ['z.osm', '<osm><way id="1"><nd ref="1"/><nd ref="2"/><tag k="golf" v="hole"/></way></osm>', /ways have no nodes/],
  ['z.osm.pbf', Buffer.from(WAY_BEFORE_NODE_PBF, 'base64'), /node after a way.*osmium sort/],
  ['z.osm.pbf', '<html>Not found</html>', /cut short, or is not \.osm\.pbf/],
  ['z.osm.pbf', '\0\0\0\x02ab', /not valid \.osm\.pbf/],
  ['z.csv', 'name,town\nOak Hill,Ely', /headings with name, latitude, longitude/],
  ['z.csv', 'name,lat,lng\nOak Hill,north,1', /Line 2: latitude is "north"/],
  ['z.csv', Buffer.from('name,lat,lng\nÉvian,1,1', 'latin1'), /not valid UTF-8/],
  ['z.csv.gz', 'plain text', /not valid gzip/],
])('a broken %s changes nothing and names the cause: %#', async (name, content, cause) => {
  const failure = load({ 'a.csv': list(...span(1, 3).map((n) => [`Oak Hill ${n}`, at(n, 0)])), [name]: content });
  await expect(failure).rejects.toThrow(cause);
  await expect(failure).rejects.toThrow(name);
  expect(await server.db.$count(courses)).toBe(0);
});
