// A CSV file as spreadsheets save it: any usual separator, rows above the headings, and headings in the golfer's words.
import { CsvError, parse, type Options } from 'csv-parse/sync';
import { onlyOne } from '@parlark/rules/onlyOne';
import { invalidField } from '@parlark/rules/refusal';
import { findHeadingRow } from '../../csvHeadings';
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
    'scoregross',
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
  roundId: ['roundid'],
  scoringFormat: ['scoringformat'],
};

/** Room for the most rounds an import takes, with partners' rows and blank ones among them. */
const MOST_ROWS = { rounds: 25_000, holes: 200_000 };
const MOST_CELLS = 2_500_000;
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
  fileName: string;
  has(column: Column): boolean;
  rows: TableRow[];
}

type Positions = Map<string, number[]>;

/** "Score (front 9)" becomes "scorefront9". */
const getHeadingKey = (heading: string): string => heading.toLowerCase().replace(/[^a-z0-9+%]/g, '');

/** "Score (front 9)" becomes "score". */
const getHeadingStem = (heading: string): string => heading.toLowerCase().replace(/\(.{0,20}\)|[^a-z]/g, '');

/** A stem that several headings share, as in "Hole 1" to "Hole 18", selects none of them. */
function positionsIn(headings: string[]): Positions {
  const [keys, stems] = [headings.map(getHeadingKey), headings.map(getHeadingStem)];
  function findIndex(name: string): number | null {
    if (keys.includes(name)) return keys.indexOf(name);
    return onlyOne(stems.flatMap((stem, index) => (stem === name ? index : [])));
  }
  return new Map(
    Object.entries(HEADINGS).map(([column, names]) => [column, names.flatMap((name) => findIndex(name) ?? [])]),
  );
}

function findCandidates(headings: string[], column: Column): string[] {
  return headings.filter((heading) => HEADINGS[column].includes(getHeadingStem(heading)));
}

function requireUnambiguous({ name }: SentFile, headings: string[], has: Table['has']): void {
  for (const column of ['date', 'score', 'rating', 'slope'] as const) {
    const [first, second] = findCandidates(headings, column);
    if (has(column) || !first || !second) continue;
    throw invalidField(
      'files',
      `In ${quoted(name)}, the ${column} could be ${quoted(first)} or ${quoted(second)}. Rename the right one “${column}”.`,
    );
  }
}

function rowOf(cells: string[], line: number, positions: Positions, width: number): TableRow {
  const text: TableRow['text'] = (column) =>
    positions
      .get(column)
      ?.map((at) => cells[at]?.replace(/\s+/g, ' ').trim().normalize('NFKC') ?? '')
      .find((cell) => !BLANKS.has(cell.toLowerCase())) ?? '';

  function number(column: Column): number | null {
    if (cells.slice(width).some((cell) => cell.trim())) {
      throw new Unreadable('It has more cells than there are headings. Look for a stray separator.');
    }
    const cell = text(column);
    if (/^(\d+([.,]\d+)?(e\+?\d\d?)?)?$/i.test(cell)) return cell === '' ? null : Number(cell.replace(',', '.'));
    throw new Unreadable(`Its ${column}, ${quoted(cell)}, is not a number.`);
  }
  return { line, text, number };
}

const DIALECT: Options = {
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  max_record_size: LONGEST_ROW,
  relax_column_count: true,
  relax_quotes: true,
};

function cellsOf({ name, text }: SentFile, delimiter: string): string[][] {
  try {
    return parse(text, { ...DIALECT, delimiter, ltrim: delimiter !== '\t' });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    if (error.code === 'CSV_MAX_RECORD_SIZE') {
      const limit = LONGEST_ROW.toLocaleString('en');
      throw invalidField('files', `${quoted(name)} has a row of over ${limit} characters, or a stray quotation mark.`);
    }
    throw invalidField('files', `${quoted(name)} cannot be read as CSV. Look for a stray quotation mark.`);
  }
}

function requireSmallEnough({ name, text }: SentFile, separator: string, mostRows: number): void {
  const isOver = (pattern: string | RegExp, most: number): boolean => text.split(pattern, most + 1).length > most;
  if (isOver(/\r\n?|\n/, mostRows) || isOver(separator, MOST_CELLS)) {
    throw invalidField('files', `${quoted(name)} has too many rows or columns for one import.`);
  }
}

/** Null when no row near the top has headings for a date and a score. */
export function readTable(file: SentFile): Table | null {
  const headingRow = findHeadingRow(
    file.text,
    (cells) => findCandidates(cells, 'date').length > 0 && findCandidates(cells, 'score').length > 0,
  );
  if (!headingRow) return null;

  const { line, lineIndex, delimiter } = headingRow;
  const unquotedPositions = positionsIn(headingRow.cells);
  const has = (column: Column): boolean => Boolean(unquotedPositions.get(column)?.length);
  requireUnambiguous(file, headingRow.cells, has);
  requireSmallEnough(file, delimiter, has('hole') ? MOST_ROWS.holes : MOST_ROWS.rounds);

  const text = file.text.slice(file.text.indexOf(line));
  const [headings = [], ...records] = cellsOf({ ...file, text }, delimiter);
  const positions = positionsIn(headings);
  const isData = (cells: string[]): boolean => cells.some((cell) => cell.trim()) && cells.join() !== headings.join();
  const rows = records.flatMap((cells, index) =>
    isData(cells) ? rowOf(cells, lineIndex + index + 2, positions, headings.length) : [],
  );
  return { fileName: file.name, has, rows };
}
