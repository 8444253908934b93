// Our own network, which reads one cell. scripts/train_cell_reader.py makes it and defines its input and outputs.
import { readFile } from 'node:fs/promises';
import { greatest, mean, sum } from 'd3-array';
import { InferenceSession, Tensor, env } from 'onnxruntime-web';
import { serverPath } from '../../paths';
import { grown, type Quad } from './geometry';
import { cutOut, type Photo } from './picture';

/** What a cell may hold, as probabilities. */
export interface Reading {
  /** By how the number is written: "5", "12", "+1", "-1". A triangle is a birdie, so it counts as "-1". */
  numbers: Map<string, number>;
  isNumber: number;
  isBlank: number;
  /** A word or a yardage. */
  isText: number;
  isPrinted: number;
}

const SIDE = 48;
const MARGIN = 0.15;
/** By what leads the number, then by its last digit. */
const SPELLINGS = ['', ...'123456789-+'].map((lead) => [...'0123456789'].map((last) => lead + last));
/** Larger batches are no faster, and the runtime keeps the memory of its largest. */
const BATCH = 16;
/** Training spreads this much over every answer, which would leave even a plain hole in one in doubt. */
const LABEL_SMOOTHING = 0.01;

env.wasm.numThreads = 1;
env.logLevel = 'error';

const network = readFile(serverPath('models', 'cell-reader.onnx')).then((model) => InferenceSession.create(model));

function readingAt(outputs: InferenceSession.ReturnType, index: number): Reading {
  const head = (name: string): number[] => {
    const size = outputs[name]!.dims[1]!;
    const smoothed = (outputs[name]!.data as Float32Array).subarray(index * size, (index + 1) * size);
    const odds = Array.from(smoothed, (share) => Math.max(share - LABEL_SMOOTHING / size, share / 5));
    return odds.map((share) => share / sum(odds));
  };
  const [digits = 0, isBlank = 0, triangle = 0, , isText = 0] = head('kind');
  const lasts = head('last');
  const numbers = new Map<string, number>();
  head('lead').forEach((lead, at) =>
    lasts.forEach((last, digit) => numbers.set(SPELLINGS[at]![digit]!, digits * lead * last)),
  );
  numbers.set('-1', numbers.get('-1')! + triangle);
  return { numbers, isNumber: digits + triangle, isBlank, isText, isPrinted: head('printed')[1]! };
}

/** White print on a coloured band is read better as its negative. */
function asDarkOnLight(pixels: Float32Array): Float32Array {
  let [darkest, lightest, usual] = [255, 0, 0];
  for (let y = SIDE / 4; y < (3 * SIDE) / 4; y++) {
    for (const shade of pixels.subarray((y + 0.25) * SIDE, (y + 0.75) * SIDE)) {
      darkest = Math.min(darkest, shade);
      lightest = Math.max(lightest, shade);
      usual += shade / (SIDE / 2) ** 2;
    }
  }
  return lightest - usual > 1.6 * (usual - darkest) + 10 ? pixels.map((shade) => 255 - shade) : pixels;
}

export async function readCells(photo: Photo, cells: readonly Quad[]): Promise<Reading[]> {
  const readings: Reading[] = [];
  for (let first = 0; first < cells.length; first += BATCH) {
    const batch = cells.slice(first, first + BATCH);
    const input = new Float32Array(batch.length * SIDE * SIDE);
    batch.forEach((cell, at) =>
      input.set(asDarkOnLight(cutOut(photo, grown(cell, MARGIN), SIDE, SIDE).pixels), at * SIDE * SIDE),
    );
    const outputs = await (await network).run({ cells: new Tensor(input, [batch.length, 1, SIDE, SIDE]) });
    readings.push(...batch.map((_, at) => readingAt(outputs, at)));
  }
  return readings;
}

const OTHER_FRAMINGS = [
  { margin: 0.12, x: 0, y: 0 },
  { margin: -0.08, x: 0, y: 0 },
  { margin: 0.02, x: 0.07, y: 0.07 },
  { margin: 0.02, x: -0.07, y: -0.07 },
];

/** A doubtful reading, evened out over a few other framings of its cell. */
export async function reconsider(photo: Photo, cell: Quad, first: Reading): Promise<Reading> {
  const framings = OTHER_FRAMINGS.map(({ margin, ...shift }) => grown(cell, margin, shift));
  const views = [first, ...(await readCells(photo, framings))];
  const numbers = new Map(
    [...first.numbers.keys()].map((text) => [text, mean(views, (view) => view.numbers.get(text))!]),
  );
  return { ...first, numbers, isNumber: mean(views, ({ isNumber }) => isNumber)! };
}

/** The number in a cell, if one is at least this likely. */
export function likelyNumber({ numbers }: Reading, atLeast = 0.4): number | null {
  const [written, odds] = greatest(numbers, ([, odds]) => odds)!;
  return odds >= atLeast ? Number(written) : null;
}
