// A CSV file as spreadsheets save it: any usual separator, rows above the headings, and headings in the golfer's words.
import { CsvError, parse } from 'csv-parse/sync';
import { invalidField } from '@parlark/rules/refusal';
import { Unreadable, quoted, type SentFile } from '../brought';

/** Each column's headings, with spaces and case left out. Where a file has several, the earlier is preferred. */
const HEADINGS = {
  date: ['date', 'dateplayed', 'rounddate', 'playedon', 'playedat', 'played'],
  course: ['course', 'coursename', 'golfcourse', 'club', 'golfclub'],
  tee: ['tee', 'teename', 'tees', 'teebox'],
  rating: ['rating', 'courserating', 'cr'],
  slope: ['slope', 'sloperating', 'courseslope', 'sr'],
  score: [
    'adjustedgross',
    'adjustedgrossscore',
    'adjustedscore',
    'ags',
    'grossscore',
    'gross',
    'totalstrokes',
    'strokes',
    'score',
    'totalscore',
    'total',
  ],
  holes: ['completedholes', 'holesplayed', 'holes', 'numberofholes', 'courseholes'],
  player: ['playername', 'player', 'golfer'],
  hole: ['holenumber', 'hole'],
  par: ['holepar', 'par'],
  strokeIndex: ['strokeindex'],
  pickedUp: ['pickedup'],
  putts: ['putts'],
  penalties: ['penalties'],
  sand: ['sandshots', 'sand'],
  fairway: ['fairway'],
  scoringFormat: ['scoringformat'],
};

const SEPARATORS = [',', ';', '\t', '|'];
const MOST_ROWS_ABOVE_HEADINGS = 30;
const MOST_ROWS = 400_000;
const LONGEST_ROW = 20_000;
const BLANKS = new Set(['', '-', '–', '—', 'n/a', 'na', '#n/a', 'null']);

export type Column = keyof typeof HEADINGS;

export interface TableRow {
  line: number;
  /** Empty where the cell is blank or the column is missing. */
  text(column: Column): string;
  number(column: Column): number | null;
}

export interface Table {
  has(column: Column): boolean;
  rows: TableRow[];
}

type Positions = Map<string, number[]>;

function positionsIn(cells: string[]): Positions {
  const headings = cells.map((cell) => cell.toLowerCase().replace(/\(.{0,20}\)|[^a-z]/g, ''));
  const find = (names: string[]): number[] => names.map((name) => headings.indexOf(name)).filter((at) => at >= 0);
  return new Map(Object.entries(HEADINGS).map(([column, names]) => [column, find(names)]));
}

function rowOf(cells: string[], line: number, positions: Positions, width: number): TableRow {
  const text: TableRow['text'] = (column) =>
    positions
      .get(column)
      ?.map((at) => cells[at]?.replace(/\s+/g, ' ').trim().normalize() ?? '')
      .find((cell) => !BLANKS.has(cell.toLowerCase())) ?? '';

  function number(column: Column): number | null {
    if (cells.slice(width).some((cell) => cell.trim())) {
      throw new Unreadable('It has more cells than there are headings. Look for a stray separator.');
    }
    const cell = text(column);
    if (/^(\d+([.,]\d+)?)?$/.test(cell)) return cell === '' ? null : Number(cell.replace(',', '.'));
    throw new Unreadable(`Its ${column}, ${quoted(cell)}, is not a number.`);
  }
  return { line, text, number };
}

function linesOf({ name, text }: SentFile, delimiter: string, to: number): { cells: string[]; line: number }[] {
  const lines: { cells: string[]; line: number }[] = [];
  try {
    parse(text, {
      delimiter,
      to_line: to,
      bom: true,
      record_delimiter: ['\r\n', '\n', '\r'],
      max_record_size: LONGEST_ROW,
      ltrim: delimiter !== '\t',
      relax_column_count: true,
      relax_quotes: true,
      skip_records_with_empty_values: true,
      on_record: (cells, { lines: line }) => void lines.push({ cells, line }),
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    // With the wrong separator any file may fail, so only the whole read's failure is the file's fault.
    if (to === MOST_ROWS)
      throw invalidField(
        'files',
        `${quoted(name)} cannot be read past row ${lines.at(-1)?.line}. Look for a stray quotation mark.`,
      );
  }
  return lines;
}

/** Null when no row near the top has headings for a date and a score. */
export function readTable(file: SentFile): Table | null {
  for (const separator of SEPARATORS) {
    for (const [at, { cells: headings }] of linesOf(file, separator, MOST_ROWS_ABOVE_HEADINGS).entries()) {
      const positions = positionsIn(headings);
      const has = (column: Column): boolean => Boolean(positions.get(column)?.length);
      if (!has('date') || !has('score')) continue;
      if (file.text.split(/\r\n?|\n/, MOST_ROWS).length === MOST_ROWS)
        throw invalidField('files', `${quoted(file.name)} has too many rows.`);
      const below = linesOf(file, separator, MOST_ROWS).slice(at + 1);
      const rows = below.filter(({ cells }) => cells.join() !== headings.join());
      return { has, rows: rows.map(({ cells, line }) => rowOf(cells, line, positions, headings.length)) };
    }
  }
  return null;
}
