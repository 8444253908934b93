import { readFileSync } from 'node:fs';
import path from 'node:path';
import { apart, onto } from '@parlark/server/scorecards/reader/geometry';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { PARS } from '../support/golf';
import { addCourse } from '../support/play';
import { proFor, startTestServer } from '../support/server';

const fileOf = (name) => readFileSync(path.join(process.env.REAL_DATA, 'scorecards', name));
const cards = Object.entries(JSON.parse(fileOf('labels.json')).cards);
/** The labels' corners are on a copy of the photo with a long side of this many pixels. */
const LABELLED_SIDE = 1200;

let server, golfer, courseId;

beforeAll(async () => {
  server = await startTestServer();
  golfer = await server.addGolfer(proFor(30));
  courseId = (await addCourse(golfer)).course.id;
});
afterAll(() => server.close());

/** A row is picked by where it is on the photo, as the golfer's tap would pick it. */
function rowAtPlace(rows, { firstHole, quad, rows: players }, player, scale) {
  const place = onto(quad.map(([x, y]) => ({ x, y })));
  const [wanted, edge] = [0.5, 0].map((down) => place(0.5, (player + down) / players.length));
  const isThere = ({ x, y }) => apart({ x: x * scale.x, y: y * scale.y }, wanted) < apart(wanted, edge);
  return rows.find(({ cells }) => cells[firstHole + 3].centre && isThere(cells[firstHole + 3].centre));
}

/** Reads every photo and prints the share of labelled cells that were right, flagged, and wrong without a flag. */
async function measure(title, { isMarked } = {}) {
  const outcomes = [];
  const cpuSeconds = [];
  for (const [name, { notation, blocks }] of cards) {
    const { width, height } = await sharp(fileOf(name)).metadata();
    const [x, y] = [width, height].map((side) => (side * LABELLED_SIDE) / Math.max(width, height));
    const sides = [1, 10].map((first) => blocks.filter(({ firstHole }) => firstHole === first));
    const pars = sides.map(([block]) => block?.par ?? PARS.slice(0, 9)).join();
    const [front, back] = sides.map((own) => {
      if (!isMarked || own.length === 0) return undefined;
      return [...own[0].quad.slice(0, 2), ...own.at(-1).quad.slice(2)]
        .map((corner) => [corner[0] / x, corner[1] / y])
        .join();
    });
    const body = new Blob([fileOf(name)]);

    const before = process.cpuUsage();
    const { rows } = await golfer
      .api('POST /scorecards/read', { query: { courseId, pars, front, back }, body })
      .catch((error) => {
        expect(error.status).toBe(422);
        return { rows: [] };
      });
    const { user, system } = process.cpuUsage(before);
    cpuSeconds.push((user + system) / 1e6);

    for (const block of blocks) {
      for (const [player, written] of block.rows.entries()) {
        const row = rowAtPlace(rows, block, player, { x, y });
        written.forEach((figure, hole) => {
          const { value, unreadable = true } = row?.cells[block.firstHole - 1 + hole] ?? {};
          const right = value === figure + (notation === 'toPar' ? block.par[hole] : 0);
          if (figure !== null) outcomes.push({ right, flagged: unreadable, silent: !right && !unreadable });
        });
      }
    }
  }
  const [right, flagged, silent] = ['right', 'flagged', 'silent'].map(
    (kind) => (100 * outcomes.filter((outcome) => outcome[kind]).length) / outcomes.length,
  );
  const median = cpuSeconds.toSorted((a, b) => a - b)[cpuSeconds.length >> 1];
  console.log(
    `${title}: ${outcomes.length} cells, ${right.toFixed(1)}% right, ${flagged.toFixed(1)}% flagged, ${silent.toFixed(1)}% wrong and unflagged;`,
    `CPU time a card: median ${median.toFixed(1)} s, most ${Math.max(...cpuSeconds).toFixed(1)} s`,
  );
  return { right, silent };
}

test.each([
  ['unaided', {}],
  ['within marked corners', { isMarked: true }],
])('real handwritten cards are read %s', async (title, conditions) => {
  const { right, silent } = await measure(title, conditions);
  expect(right).toBeGreaterThanOrEqual(92);
  expect(silent).toBeLessThanOrEqual(1);
});
