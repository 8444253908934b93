// Measures where the writing is on a flat sheet.
import { blur, cumsum, pairs, quantile, range } from 'd3-array';
import type { Picture } from './picture';
import { PITCH } from './sheet';

export type Stretch = [from: number, to: number];

type Box = [across: Stretch, down: Stretch];

/** Keeps a cell's own rules out of its ink. */
const INSET = 4.5;
/** Steps in shade, in grey levels: below the first is grain, and above the second pen counts no more than pencil. */
const INK = { min: 7, max: 35 };
/** The network reads best in a frame no more than this much wider than high, or higher than wide. */
const LONGEST_SHAPE = 1.2;
/** Writing often sits on the rule, so a frame may follow it this share of the way out of its cell. */
const OVERHANG = 0.07;
/** As a share of its frame. */
const SMALLEST_WRITING = 0.4;

const lengthOf = ([from, to]: Stretch): number => to - from;

const inset = ([from, to]: Stretch): Stretch => [
  Math.round(from + INSET),
  Math.round(Math.max(from + INSET, to - INSET)),
];

/** How much ink there is at each x, and at each y, of a box with whole-number edges. */
function inkProfiles({ width, pixels }: Picture, [[left, right], [top, bottom]]: Box): [Float32Array, Float32Array] {
  const [byX, byY] = [new Float32Array(right - left), new Float32Array(bottom - top)];
  for (let y = top; y < bottom; y++) {
    for (let x = Math.max(1, left); x < Math.min(width - 1, right); x++) {
      const step = Math.abs(pixels[y * width + x + 1]! - pixels[y * width + x - 1]!);
      const ink = Math.max(0, Math.min(INK.max, step) - INK.min);
      byX[x - left]! += ink;
      byY[y - top]! += ink;
    }
  }
  return [byX, byY];
}

/** Cuts each stretch wherever its ink falls away between two lines of writing, as it does where a rule is missing. */
export function splitByInk(flat: Picture, columns: Stretch[], [top, bottom]: Stretch): Stretch[] {
  const within = inset([top, bottom]);
  const profiles = columns.map((column) => inkProfiles(flat, [inset(column), within])[1]);
  const ink = profiles.reduce((total, profile) => total.map((amount, y) => amount + profile[y]!));
  blur(ink, 1.5);
  const highestSoFar = (amounts: Float32Array, highest = 0): Float32Array =>
    amounts.map((amount) => (highest = Math.max(highest, amount)));
  const [above, below] = [highestSoFar(ink), highestSoFar(ink.toReversed()).reverse()];
  // In a row of ordinary depth, a lesser line of ink is stroke dots or putts.
  const leastShare = bottom - top < 2 * PITCH ? 0.55 : 0.15;
  const isValley = (y: number): boolean =>
    Math.min(above[y]!, below[y]!) > Math.max(80, 6 * ink[y]!, below[0]! * leastShare);

  const cuts = [top];
  for (let y = 0; y < ink.length; y++) {
    const start = y;
    while (isValley(y)) y++;
    const cut = within[0] + (start + y) / 2;
    if (y > start && Math.min(cut - cuts.at(-1)!, bottom - cut) > 0.35 * PITCH) cuts.push(cut);
  }
  return pairs([...cuts, bottom]);
}

/** The box round a cell's writing, less stray specks; null for an empty cell. */
function inkIn(flat: Picture, cell: Box): Box | null {
  const within = cell.map(inset) as Box;
  const totals = inkProfiles(flat, within).map((profile) => cumsum(profile));
  const whole = totals[0]!.at(-1) ?? 0;
  if (whole < 2 * INK.max) return null;
  return totals.map((running, axis) =>
    [0.04, 0.96].map((share, end) => within[axis]![0] + end + running.findIndex((ink) => ink >= share * whole)),
  ) as Box;
}

/** Closes in on the writing of a row whose cells are much longer than wide, or much larger than what is in them. */
export function frameWriting(flat: Picture, columns: Stretch[], row: Stretch): { box: Box; isEmpty: boolean }[] {
  const inks = columns.map((column) => inkIn(flat, [column, row]));
  const usualSize = quantile(inks.slice(0, 9), 0.7, (ink) => ink && Math.max(...ink.map(lengthOf))) ?? PITCH;
  const roomNeeded = Math.max(0.55 * PITCH, usualSize / SMALLEST_WRITING);

  return columns.map((column, at) => {
    const cell: Box = [column, row];
    const box = range(2).map((axis): Stretch => {
      const [[from, to], ink] = [cell[axis]!, inks[at]?.[axis] ?? cell[axis]!];
      const otherSide = lengthOf(cell[1 - axis]!);
      const wanted = Math.max(
        Math.min(roomNeeded, LONGEST_SHAPE * otherSide),
        Math.min(1.25 * lengthOf(ink), 2.2 * otherSide),
      );
      const reach = Math.min(to - from, wanted) / 2;
      const inside = reach * (1 - 2 * OVERHANG);
      const middle = Math.max(from + inside, Math.min(to - inside, (ink[0] + ink[1]) / 2));
      return [middle - reach, middle + reach];
    }) as Box;
    return { box, isEmpty: !inks[at] };
  });
}
