// Tells the rows of a grid apart, and gathers the players' rows under the hole numbers and pars that they belong to.
import { greatest, max, mean, median, sum } from 'd3-array';
import { likelyNumber, readCells, type Reading } from './cellNetwork';
import type { GridRow } from './grid';
import type { Photo } from './picture';
import { HOLE_NUMBERS, agreement, couldBePars, couldBeStrokeIndexes, type Nine } from './printedRows';

export interface NumberRow extends GridRow {
  /** Its place among all the rows of the grid. */
  line: number;
  readings: Reading[];
  seen: Nine;
  isPrinted: boolean;
  /** About how many of its cells are plainly numbers. */
  sureness: number;
}

/** One block of the card. */
export interface CardNine {
  /** Which of `HOLE_NUMBERS` heads it, or -1. */
  numbering: number;
  heading?: NumberRow;
  parRows: NumberRow[];
  players: NumberRow[];
}

const FEWEST_NUMBERS = 2;

async function readHoles(photo: Photo, { holes, markedHoles }: GridRow): Promise<Reading[]> {
  // Most rows are yardages, words or the table under the card, which a few cells are enough to tell.
  const probed = [
    ...new Set([0.15, 0.5, 0.85].flatMap((share) => markedHoles[Math.floor(share * markedHoles.length)] ?? [])),
  ];
  const read = (isProbed: boolean): Promise<Reading[]> =>
    readCells(
      photo,
      holes.filter((_, hole) => probed.includes(hole) === isProbed),
    );
  const probes = markedHoles.length < FEWEST_NUMBERS ? [] : await read(true);
  if (probes.every(({ isNumber }) => isNumber < 0.6) || mean(probes, ({ isText }) => isText)! > 0.6) return [];
  const others = await read(false);
  return holes.map((_, hole) => (probed.includes(hole) ? probes : others).shift()!);
}

export async function readNumberRows(photo: Photo, grid: GridRow[]): Promise<NumberRow[]> {
  const rows: NumberRow[] = [];
  for (const [line, row] of grid.entries()) {
    const readings = await readHoles(photo, row);
    const seen = readings.map((reading) => likelyNumber(reading));
    const clear = readings.filter((_, hole) => seen[hole] !== null);
    const filled = readings.filter(({ isBlank }) => isBlank < 0.5);
    if (clear.length < FEWEST_NUMBERS || clear.length <= filled.length / 2) continue;
    const sureness = sum(clear, ({ numbers }) => max(numbers.values())! ** 3);
    rows.push({ ...row, line, readings, seen, sureness, isPrinted: mean(clear, ({ isPrinted }) => isPrinted)! > 0.5 });
  }
  return rows;
}

function numberingOf({ seen, isPrinted }: NumberRow): number {
  const needed = Math.max(isPrinted ? 4 : 7, 0.65 * seen.filter((value) => value !== null).length);
  return HOLE_NUMBERS.findIndex((holes) => agreement(seen, holes) >= needed);
}

/** Stroke indexes, minutes a hole, or the lengths of very short holes. */
function isClubFigures({ seen, isPrinted }: NumberRow): boolean {
  return median(seen)! > 15 || (isPrinted && (couldBeStrokeIndexes(seen) || median(seen)! > 11));
}

/** Ticks for handicap strokes, or a match's tally, look like a few ones. */
function isTally({ seen }: NumberRow): boolean {
  const marks = seen.filter((value) => value !== null);
  return marks.length < 7 && marks.every((mark) => Math.abs(mark) === 1);
}

const isBlurredPrint = ({ isPrinted, sureness, readings }: NumberRow): boolean =>
  isPrinted && sureness < 0.35 * readings.filter(({ isBlank }) => isBlank < 0.5).length;

function nineOf(rows: NumberRow[], pars: Nine[]): CardNine {
  const heading = rows.find((row) => numberingOf(row) >= 0);
  const others = rows.filter(
    (row) => numberingOf(row) < 0 && !isClubFigures(row) && !isTally(row) && !isBlurredPrint(row),
  );
  const parMatch = ({ seen }: NumberRow): number => max(pars, (nine) => agreement(seen, nine))!;
  const likePars = others.filter((row) => row.isPrinted && (couldBePars(row.seen) || parMatch(row) >= 6));
  // Where the scores are printed too, a good one looks like pars, so only the one row that must be them is set aside.
  const areParsUnknown = pars.flat().includes(null) && others.length > 1;
  const closest = greatest(
    likePars.filter((row) => areParsUnknown || parMatch(row) >= 8),
    parMatch,
  );
  const isHandwritten = others.some(({ isPrinted, sureness }) => !isPrinted && sureness > 4);
  const parRows = likePars.filter((row) => isHandwritten || row === closest);
  const players = others.filter((row) => !parRows.includes(row));
  return { numbering: heading ? numberingOf(heading) : -1, heading, parRows, players };
}

/** A grid holds several nines when they are printed one under another. */
export function splitIntoNines(rows: NumberRow[], pars: Nine[]): CardNine[] {
  const starts = rows.flatMap((row, at) => (numberingOf(row) >= 0 ? at : [])).slice(1);
  return [0, ...starts].map((start, at) => nineOf(rows.slice(start, starts[at]), pars));
}
