import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { createReaderQueue } from '@parlark/server/scorecards/readerQueue';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { ANN, SAM, drawCard, photograph } from '../support/drawCard';
import { PARS } from '../support/golf';
import { addCourse } from '../support/play';
import { proFor, startTestServer } from '../support/server';

let server, golfer, courseId;

beforeAll(async () => {
  server = await startTestServer();
  golfer = await server.addGolfer(proFor(30));
  courseId = (await addCourse(golfer)).course.id;
});
afterAll(() => server.close());

const read = async (bytes, query = {}, { api } = golfer) =>
  (await api('POST /scorecards/read', { query: { courseId, ...query }, body: new Blob([await bytes]) })).rows;

const valuesOf = (rows) => rows.map(({ cells }) => cells.map(({ value }) => value));
const flaggedIn = (rows) =>
  rows.flatMap(({ cells }) => cells.filter(({ unreadable }) => unreadable).map(({ hole }) => hole));
const plainImage = (width, height, options) =>
  sharp({ create: { width, height, channels: 3, background: 'green' } })
    .jpeg(options)
    .toBuffer();

describe('reading', () => {
  test('a clean printed card is read whole, with nothing flagged and none of the club’s own rows', async () => {
    const rows = await read(drawCard({ players: { Sam: SAM, Ann: ANN, Level: PARS } }));
    expect(valuesOf(rows)).toEqual([SAM, ANN, PARS]);
    expect(flaggedIn(rows)).toEqual([]);
    expect(rows[0]).toMatchObject({ notation: 'strokes', writtenTotals: [42, 43] });
  });

  test('a good printed score is not mistaken for the pars that the card leaves out', async () => {
    const steady = PARS.map((par, at) => par + ([1, 0, -1][at % 9] ?? 0));
    const card = drawCard({ players: { Steady: steady, Sam: SAM }, order: ['holes', 'player', 'player'] });
    expect(valuesOf(await read(card))).toEqual([steady, SAM]);
  });

  test('a faintly ruled card is read upside down, folded, in shadow and from an angle', async () => {
    const card = await drawCard({ players: { Sam: SAM }, rule: '#ddd' });
    expect(
      valuesOf(await read(photograph(card, { degrees: 195, lean: [0.25, 0.1], fold: 0.03, shadow: 0.3 }))),
    ).toEqual([SAM]);
  });

  test('holes may run down the page, with the nines side by side and no rules at all', async () => {
    const layout = {
      order: ['holes', 'white', 'par', 'player'],
      isDown: true,
      stacked: true,
      banded: false,
      rule: 'none',
    };
    expect(valuesOf(await read(drawCard({ players: { Sam: SAM }, ...layout })))).toEqual([SAM]);
  });

  test('strokes over par have the par added, a blank is flagged, and a partner may play only one nine', async () => {
    const overPar = SAM.map((strokes, at) => strokes - PARS[at]);
    const backOnly = (scores) => scores.map((score, at) => (at < 9 ? null : score));
    const rows = await read(drawCard({ players: { Late: backOnly(overPar), Sam: overPar.with(4, null) } }));
    expect(valuesOf(rows)).toEqual([backOnly(SAM), SAM.with(4, null)]);
    expect(flaggedIn(rows.slice(1))).toEqual([5]);
  });

  test('a photo is turned as its camera asks, and marked corners are read in any order', async () => {
    const card = await drawCard({ players: { Sam: SAM }, pars: PARS.slice(0, 9), order: ['player'] });
    const onItsSide = sharp(card).rotate(270).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    const rows = await read(onItsSide, { back: '0.84,0.71,0.22,0.29,0.85,0.3,0.23,0.7' });
    expect(valuesOf(rows)).toEqual([[...Array(9).fill(null), ...SAM.slice(0, 9)]]);
  });

  test('a photo with no card, and a card with no scores, each say so', async () => {
    await expect(read(plainImage(800, 200))).rejects.toMatchObject({ status: 422, code: 'no_card' });
    await expect(read(drawCard({ players: {} }))).rejects.toMatchObject({ status: 422, code: 'no_scores' });
  });
});

describe('refusals', () => {
  test.each([
    ['text', () => 'hole,strokes', 400, /not an image/],
    ['nothing', () => '', 400, /not an image/],
    ['a drawing that could name other files', () => '<svg width="500" height="500"/>', 400, /not an image/],
    ['a speck', () => plainImage(3000, 2), 400, /too small/],
    ['a photo cut short', async () => (await drawCard({ players: {} })).subarray(0, 4000), 422, /damaged/],
    ['over 15 MB', () => Buffer.alloc(15 * 1024 * 1024 + 1), 413, /15 MB/],
    ['over 50 megapixels', () => plainImage(7100, 7100), 413, /50 megapixels/],
    ['over 16 megapixels, progressive', () => plainImage(4100, 4100, { progressive: true }), 413, /16 megapixels/],
  ])('%s', async (_, bytes, status, message) => {
    await expect(read(bytes())).rejects.toMatchObject({ status, message: expect.stringMatching(message) });
  });

  test('a gzipped SVG is refused before it is parsed', async () => {
    const readHeader = vi.spyOn(sharp.prototype, 'metadata');
    onTestFinished(() => readHeader.mockRestore());
    const drawing = gzipSync(`<svg width="500" height="500">${'<g/>'.repeat(1000)}</svg>`);
    await expect(read(drawing)).rejects.toMatchObject({ status: 400 });
    expect(readHeader).not.toHaveBeenCalled();
  });

  test.each(['webp', 'gif', 'tiff'])('a %s image reaches the reader', async (format) => {
    const image = sharp(await plainImage(800, 200)).toFormat(format);
    await expect(read(image.toBuffer())).rejects.toMatchObject({ code: 'no_card' });
  });

  test('each queued photo is given up at the timeout', async () => {
    const readQueued = createReaderQueue(1);
    const photo = { bytes: await drawCard({ players: { Sam: SAM } }), pars: PARS, corners: [] };
    expect(await Promise.all([readQueued(photo), readQueued(photo)])).toEqual(['no_card', 'no_card']);
  });

  test('a free or lapsed golfer, an unknown course, and corners or pars that make no sense', async () => {
    const photo = plainImage(800, 200);
    for (const standing of [{}, proFor(-1)]) {
      await expect(read(photo, {}, await server.addGolfer(standing))).rejects.toMatchObject({ code: 'pro_required' });
    }
    await expect(read(photo, { courseId: randomUUID() })).rejects.toMatchObject({ status: 404 });
    for (const query of [{ front: '0,0,0.5,0.5,1,1,0.2,0.2' }, { back: '1,2,x' }, { pars: '4,4' }]) {
      await expect(read(photo, query)).rejects.toMatchObject({ status: 400 });
    }
  });

  test('a full queue turns photos away, and other requests are answered meanwhile', async () => {
    const photo = await plainImage(800, 400);
    const answers = [];
    const reads = Array.from({ length: 12 }, () => read(photo).catch(({ code }) => answers.push(code)));
    await Promise.race(reads);
    await golfer.api('GET /rounds').then(() => answers.push('rounds'));
    await Promise.all(reads);
    expect(answers).toContain('busy');
    expect(answers.at(-1)).toBe('no_card');
  });
});
