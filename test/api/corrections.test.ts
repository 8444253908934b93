import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { span } from '@parlark/rules/numbers';
import { approve, revert } from '@parlark/server/corrections/decisions';
import { findCorrections } from '@parlark/server/corrections/queries';
import { afterAll, describe, expect, test } from 'vitest';
import { aClub, geoJson, importFiles } from '../support/courseFiles';
import { aTee } from '../support/golf';
import { at } from '../support/ground';
import { addCourse, startRoundOn } from '../support/play';
import { startTestServer } from '../support/server';
import { addGolfers, befriend } from '../support/together';

const server = await startTestServer();
afterAll(() => server.close());

let clubs = 0;

async function importedCourse(holes = span(1, 18).map((ref) => ({ ref }))) {
  const files = { 'map.geojson': geoJson(aClub('Test Links', holes, { lat: 10 + clubs++, lng: 20 })) };
  return { ...(await importFiles(server.db, files)).courses[0], importAgain: () => importFiles(server.db, files) };
}

const seenBy = (golfer, { course }) => golfer.api('GET /courses/:id', { params: { id: course.id } });
const send = (golfer, { course }, change, fields) =>
  golfer.api('POST /courses/:id/corrections', {
    params: { id: course.id },
    body: { id: randomUUID(), change, ...fields },
  });
const tee = (figures) => ({ kind: 'tee', teeId: randomUUID(), figures: aTee(figures) });
const green = (centre, hole = 1) => ({ kind: 'green', hole, front: null, centre, back: null });
const standings = ({ tees }) =>
  tees.map(({ name, slope, confirmed, isOwn }) => [name, slope, confirmed ? 'confirmed' : isOwn ? 'own' : 'offered']);
const entriesOn = ({ course }) => findCorrections(server.db, [course.id]);
const listed = async (golfer, { course }) =>
  (await golfer.api('GET /courses', { query: { lat: course.lat, lng: course.lng } })).courses.find(
    ({ id }) => id === course.id,
  );

const UNRATED = ['Unrated', null, 'confirmed'];

async function playTogether(detail, owner, others = [], fields = {}) {
  await befriend(owner, ...others);
  const group = others.map(({ id }) => ({ userId: id }));
  const { round } = await startRoundOn(await seenBy(owner, detail), owner, { others: group, ...fields });
  return () => Promise.all(others.map((other) => other.api('POST /rounds/:id/accept', { params: { id: round.id } })));
}

test('a typed tee applies to its golfer and their group, and is only offered to others', async () => {
  const [links, [ann, bo]] = [await importedCourse(), await addGolfers(server, 'Ann', 'Bo')];
  const own = await send(ann, links, tee({ slope: 125 }));
  expect(standings(own)).toEqual([['White', 125, 'own']]);
  expect(own.holes[2].par).toBe(3);

  const accept = await playTogether(links, ann, [bo]);
  const asStranger = await seenBy(bo, links);
  expect(standings(asStranger)).toEqual([UNRATED, ['White', 125, 'offered']]);
  expect(asStranger.holes[2].par).toBeNull();
  await accept();
  expect(standings(await seenBy(bo, links))).toEqual([['White', 125, 'own']]);
  expect((await listed(bo, links)).hasRatings).toBe(false);
});

test('an entry is safe to send twice, is replaced by the golfer’s next, and outlasts an import', async () => {
  const [links, ann, id] = [await importedCourse(), await server.addGolfer(), randomUUID()];
  await send(ann, links, tee({ slope: 120 }));
  const change = tee({ slope: 121 });
  await send(ann, links, change, { id });
  await send(ann, links, change, { id });
  await links.importAgain();
  expect(standings(await seenBy(ann, links))).toEqual([['White', 121, 'own']]);
  expect(await entriesOn(links)).toHaveLength(1);
});

test('a correction replaces its tee, and is offered beside it to others; another name makes a second tee', async () => {
  const [links, [ann, bo], white] = [await importedCourse(), await addGolfers(server, 'Ann', 'Bo'), tee()];
  await send(ann, links, white);
  await approve(server.db, (await entriesOn(links))[0]);
  const edited = async (figures) => standings(await send(bo, links, { ...tee(figures), teeId: white.teeId }));

  expect(await edited({ slope: 120 })).toEqual([['White', 120, 'own']]);
  expect(standings(await seenBy(ann, links))).toEqual([
    ['White', 113, 'confirmed'],
    ['White', 120, 'offered'],
  ]);
  expect(await edited({ name: 'Blue' })).toEqual([
    ['White', 113, 'confirmed'],
    ['Blue', 113, 'own'],
  ]);
});

test('any two nines of a club play to their own ratings', async () => {
  const [club, ann] = [await importedCourse(span(1, 27).map((ref) => ({ ref }))), await server.addGolfer()];
  const nines = [
    { rating: 35.1, slope: 120 },
    { rating: 36, slope: 125 },
    { rating: 36.4, slope: 131 },
  ];
  const card = {
    rating: null,
    slope: null,
    nines,
    pars: Array(27).fill(4),
    strokeIndexes: span(0, 26).map((n) => (n % 9) + 1),
  };
  const { players } = await startRoundOn(await send(ann, club, tee(card)), ann, {
    groundHoles: [...span(19, 27), ...span(1, 9)],
  });
  expect(players[0].tee).toMatchObject({ rating: 71.5, slope: 126 });
});

describe('three golfers', () => {
  async function afterThree({ third = {}, change = tee(), sent, round, together = false }) {
    const [links, [ann, bo, stranger], cy] = [
      await importedCourse(),
      await addGolfers(server, 'Ann', 'Bo', 'Di'),
      await server.addGolfer(third),
    ];
    await send(ann, links, tee());
    await send(bo, links, tee({ name: 'white' }));
    await send(cy, links, change, sent);
    await playTogether(links, ann);
    await (
      await playTogether(links, bo, together ? [cy] : [])
    )();
    if (!together) await playTogether(links, cy, [], round);
    return { links, stranger, seen: standings(await seenBy(stranger, links)) };
  }

  test('with separate live rounds confirm what they agree on, until the operator reverts it', async () => {
    const { links, stranger, seen } = await afterThree({});
    expect(seen).toEqual([['White', 113, 'confirmed']]);
    expect((await listed(stranger, links)).hasRatings).toBe(true);

    expect(await revert(server.db, (await entriesOn(links))[0])).toBe(3);
    expect(standings(await seenBy(stranger, links))).toEqual([UNRATED]);
    expect((await listed(stranger, links)).hasRatings).toBe(false);
  });

  test.each([
    ['one address is unconfirmed', { third: { emailConfirmed: false } }],
    ['one differs', { change: tee({ slope: 114 }) }],
    ['one only picked another’s entry', { sent: { isPicked: true } }],
    ['one round was typed in afterwards', { round: { source: 'manual' } }],
    ['two only played together', { together: true }],
  ])('confirm nothing when %s', async (_, circumstances) => {
    expect((await afterThree(circumstances)).seen[0]).toEqual(UNRATED);
  });

  test('confirm a green from spots a few paces apart', async () => {
    const [ann, bo, cy, stranger] = await addGolfers(server, 'Ann', 'Bo', 'Cy', 'Di');
    const links = await addCourse(ann);
    for (const [paces, golfer] of [ann, bo, cy].entries()) {
      expect((await seenBy(stranger, links)).holes[0].greenCentre).toBeNull();
      await playTogether(links, golfer);
      await send(golfer, links, green(at(paces * 4, 0, links.course)));
    }
    expect((await seenBy(stranger, links)).holes[0].greenCentre).toEqual(at(0, 0, links.course));
  });
});

test('an added course is listed as unconfirmed, approved with its tees, and gone once reverted', async () => {
  const [ann, bo] = await addGolfers(server, 'Ann', 'Bo');
  const links = await addCourse(ann);
  expect(await listed(bo, links)).toMatchObject({ confirmed: false, timeZone: 'Europe/London' });
  expect(standings(await seenBy(bo, links))).toEqual([['White', 113, 'offered']]);

  await approve(server.db, (await entriesOn(links))[0]);
  expect(await listed(bo, links)).toMatchObject({ confirmed: true, hasRatings: true });
  await revert(server.db, (await entriesOn(links))[0]);
  expect(await listed(bo, links)).toBeUndefined();
  await expect(seenBy(bo, links)).rejects.toMatchObject({ status: 404 });
});

test('the operator lists, approves and reverts a correction by command', async () => {
  const [links, [ann, bo], id] = [await importedCourse(), await addGolfers(server, 'Ann', 'Bo'), randomUUID()];
  const env = { ...process.env, DATABASE_URL: server.databaseUrl };
  const review = async (...args) =>
    (await promisify(execFile)('npm', ['run', '-s', 'courses:review', '--', ...args], { env })).stdout;
  const moved = at(0, 20, links.holes[0].greenCentre);
  await send(ann, links, green(moved), { id });
  expect((await seenBy(bo, links)).offered).toEqual([green(moved)]);

  expect(await review()).toMatch(new RegExp(`^${id.slice(0, 8)} .* waiting +Test Links: The green of hole 1`));
  await review('approve', id.slice(0, 8));
  expect((await seenBy(bo, links)).holes[0].greenCentre).toEqual(moved);
  await review('revert', id);
  expect((await seenBy(ann, links)).holes[0]).toEqual(links.holes[0]);
});

test('what cannot be right is refused by name', async () => {
  const [links, [ann, bo]] = [
    await importedCourse([{ ref: 1 }, ...Array(8).fill({})]),
    await addGolfers(server, 'Ann', 'Bo'),
  ];
  const [{ key }] = links.unnumbered;
  const refusals = [
    [tee({ slope: null }), 'slope'],
    [tee({ rating: 35.5 }), 'rating'],
    [tee({ strokeIndexes: [12, 12] }), 'holes.1.strokeIndex'],
    [green(at(0, 9000, links.course)), 'centre'],
    [green(at(0, 0, links.course), 10), 'hole'],
    [{ kind: 'numbers', holes: [{ number: 1, key }] }, 'holes'],
    [
      {
        kind: 'numbers',
        holes: [
          { number: 2, key },
          { number: 3, key },
        ],
      },
      'holes',
    ],
  ];
  for (const [change, field] of refusals) {
    await expect(send(ann, links, change)).rejects.toMatchObject({
      status: 400,
      fields: { [field]: expect.any(String) },
    });
  }
  const body = { ...links.course, name: 'Mine now', holes: [{ number: 1, par: 4 }], tees: [] };
  await expect(bo.api('POST /courses', { body })).rejects.toMatchObject({ status: 409 });
  expect(await entriesOn(links)).toEqual([]);
});

test('a new 18-hole course is refused a nine-hole rating', async () => {
  const added = addCourse(await server.addGolfer(), { tees: [{ rating: 35, slope: 113 }] });
  await expect(added).rejects.toMatchObject({ status: 400, fields: { 'tees.0.rating': 'A number from 45 to 90.' } });
});
