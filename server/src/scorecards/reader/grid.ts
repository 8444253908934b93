// Divides a flat sheet into cells: by its ruled lines where it has them, and by the gaps in its ink where not.
import { blur, greatest, least, pairs, range } from 'd3-array';
import { quadOf, type Quad } from './geometry';
import { frameWriting, splitByInk, type Stretch } from './ink';
import { resample, transposed, type Photo, type Picture } from './picture';
import { PITCH, type Sheet } from './sheet';

/** One line of a nine: a player's, or one that the club printed. */
export interface GridRow {
  holes: Quad[];
  /** Which of them have any ink in them, counted from 0. */
  markedHoles: number[];
  total: Quad;
  name: Quad;
}

const THINNEST_ROW = 0.27 * PITCH;
/** In grey levels. */
const FAINTEST_RULE = 1.2;
/** Rules are looked for in dashes of this many pixels. */
const DASH = 4;
/** A rule that wanders by a pixel or two counts only where it is bolder than this. */
const BOLD_RULE = 6;

/** For each y, the step in shade that holds along most of the stretch. Writing leaves gaps, so only rules score. */
function ruleStrengths({ width, height, pixels }: Picture, [from, to]: Stretch, wander = 0): number[] {
  const dashes = Math.floor((to - from) / DASH);
  const steps = new Float32Array(dashes * height);
  for (let y = 1; y < height - 1; y++) {
    for (let x = 0, at = y * width + Math.round(from); x < dashes * DASH; x++, at++) {
      steps[y * dashes + Math.floor(x / DASH)]! += (pixels[at + width]! - pixels[at - width]!) / DASH;
    }
  }
  const [rises, falls] = [new Float32Array(dashes), new Float32Array(dashes)];
  const weakest = Math.floor(dashes * 0.2);
  return range(height).map((y) => {
    rises.fill(0);
    falls.fill(0);
    for (let near = Math.max(0, y - wander); near <= y + wander && near < height; near++) {
      for (let dash = 0; dash < dashes; dash++) {
        rises[dash] = Math.max(rises[dash]!, steps[near * dashes + dash]!);
        falls[dash] = Math.max(falls[dash]!, -steps[near * dashes + dash]!);
      }
    }
    return Math.max(rises.sort()[weakest]!, falls.sort()[weakest]!);
  });
}

/** The ten edges of the holes, and the far edge of the total. */
function findColumnEdges(flat: Picture, { holeXs, gridY }: Sheet): number[] {
  const onItsSide = transposed(flat);
  const votes = new Float32Array(flat.width);
  const length = Math.min(1.5 * PITCH, flat.height);
  for (const top of range(
    Math.max(0, gridY - 9 * PITCH),
    Math.min(flat.height - length, gridY + 8 * PITCH) + 1,
    PITCH,
  )) {
    ruleStrengths(onItsSide, [top, top + length]).forEach((strength, x) => (votes[x]! += strength / (strength + 3)));
  }
  blur(votes, 1);
  const edgeNear = (expected: number, before: number, after = before): number => {
    const xs = range(Math.round(expected - before), expected + after).filter((x) => votes[x]! > 0.4);
    return (greatest(xs, (x) => votes[x]! * (1 - Math.abs(x - expected) / (2 * after))) ?? expected - 0.5) + 0.5;
  };
  const inner = pairs(holeXs, (left, right) => edgeNear((left + right) / 2, (right - left) * 0.36));
  const first = edgeNear(inner[0]! - Math.max(0.7 * PITCH, inner[1]! - inner[0]!), 0.35 * PITCH);
  const last = edgeNear(inner[7]! + Math.max(0.7 * PITCH, inner[7]! - inner[6]!), 0.35 * PITCH);
  return [first, ...inner, last, edgeNear(last + 1.1 * PITCH, 0.4 * PITCH, 1.6 * PITCH)];
}

function findRows(flat: Picture, columns: Stretch[]): Stretch[] {
  const holes: Stretch = [columns[0]![0], columns[8]![1]];
  const wandering = ruleStrengths(flat, holes, 2);
  const strengths = ruleStrengths(flat, holes).map(
    (straight, y) => straight + Math.max(0, wandering[y]! - BOLD_RULE) / 2,
  );
  blur(strengths, 1);
  const rules = range(flat.height).filter(
    (y) => strengths[y]! > FAINTEST_RULE && least(range(y - 4, y + 5), (near) => -(strengths[near] ?? 0)) === y,
  );
  return pairs([0, ...rules.map((y) => y + 0.5), flat.height])
    .filter(([top, bottom]) => bottom - top >= THINNEST_ROW)
    .flatMap((row) => splitByInk(flat, columns, row));
}

export function findGrid(photo: Photo, sheet: Sheet): GridRow[] {
  const { toPhoto, isDown } = sheet;
  const flat = resample(photo, sheet.width, sheet.height, toPhoto);
  const columns = pairs(findColumnEdges(flat, sheet));
  const quadAt = ([left, right]: Stretch, [top, bottom]: Stretch): Quad =>
    isDown ? quadOf((y, x) => toPhoto(x, y), top, left, bottom, right) : quadOf(toPhoto, left, top, right, bottom);

  const start = columns[0]![0];
  return findRows(flat, columns.slice(0, 9)).map((row) => {
    const frames = frameWriting(flat, columns, row);
    return {
      holes: frames.slice(0, 9).map(({ box }) => quadAt(...box)),
      markedHoles: range(9).filter((hole) => !frames[hole]!.isEmpty),
      total: quadAt(...frames[9]!.box),
      name: quadAt([start - (isDown ? 1.5 : 3.2) * PITCH, start], row),
    };
  });
}
