// A table of rounds, with or without a second table of their holes. Golf Pad's export and our own CSV files are both.
import { Question, Unreadable, fairwayFrom, quoted, readEach, requireFewEnough } from '../brought';
import type { Brought, BroughtHole, BroughtRound } from '../brought';
import { sum } from '@parlark/rules/numbers';
import { invalidField } from '@parlark/rules/refusal';
import { readDates, type DateOrder } from './dates';
import type { Table, TableRow } from './table';

export interface Reader {
  displayName: string;
  player?: string;
  dateOrder?: DateOrder;
}

const MOST_NAMES_OFFERED = 30;

/** Golf Pad lists everyone in the group. A row with no name is taken as the golfer's own. */
function createOwnRowFilter({ fileName, rows }: Table, { player, displayName }: Reader): (row: TableRow) => boolean {
  const nameOf = (row: TableRow): string => row.text('player').toLowerCase();
  const names = new Map(rows.filter(nameOf).map((row) => [nameOf(row), row.text('player')]));
  const own = names.size > 1 ? (player ?? displayName).toLowerCase() : [...names.keys()][0];
  if (own !== undefined && !names.has(own)) {
    // Asking again would replace the answer that another file needs.
    if (player)
      throw invalidField(
        'files',
        `${quoted(fileName)} has no rounds by ${quoted(player)}. Choose that file by itself.`,
      );
    const options = [...names.values()].slice(0, MOST_NAMES_OFFERED).map((name) => ({ value: name, label: name }));
    throw new Question({ field: 'player', prompt: 'Which of these players are you?', options });
  }
  return (row) => ['', own].includes(nameOf(row));
}

type GetJoinKey = (row: TableRow) => string;

/** A hole that comes round again starts that day's next card. */
function groupCards(rows: TableRow[], getJoinKey: GetJoinKey): Map<string, TableRow[][]> {
  const outings = new Map<string, TableRow[][]>();
  for (const row of rows) {
    const key = getJoinKey(row);
    const cards = outings.get(key) ?? [];
    const card = cards.at(-1);
    if (card && card.length < 18 && !card.some((other) => other.text('hole') === row.text('hole'))) card.push(row);
    else cards.push([row]);
    outings.set(key, cards);
  }
  return outings;
}

function holeIn(row: TableRow): BroughtHole {
  return {
    hole: row.number('hole') ?? 0,
    par: row.number('par'),
    strokeIndex: row.number('strokeIndex'),
    strokes: row.number('score'),
    pickedUp: /^(yes|true)$/i.test(row.text('pickedUp')),
    putts: row.number('putts'),
    penalties: row.number('penalties'),
    sand: row.number('sand'),
    fairway: fairwayFrom(row.text('fairway')),
  };
}

const MOST_ROUNDS_A_DAY = 6;

/** Each round takes the card that adds up to its score. Only then do the other rounds take the rest, in order. */
function assignCards(roundRows: TableRow[], holeRows: TableRow[], getJoinKey: GetJoinKey): Map<TableRow, TableRow[]> {
  // An invalid cell is reported later, with its own round.
  const getScore = (row: TableRow): number => parseInt(row.text('score')) || 0;
  const unassigned = groupCards(holeRows, getJoinKey);
  const assigned = new Map<TableRow, TableRow[]>();
  for (const row of roundRows) {
    const cards = unassigned.get(getJoinKey(row)) ?? [];
    const index = cards.slice(0, MOST_ROUNDS_A_DAY).findIndex((card) => sum(card.map(getScore)) === getScore(row));
    if (index >= 0) assigned.set(row, cards.splice(index, 1).flat());
  }
  for (const row of roundRows) {
    if (!assigned.has(row)) assigned.set(row, unassigned.get(getJoinKey(row))?.shift() ?? []);
  }
  return assigned;
}

export function readSpreadsheet(table: Table, holeTables: Table[], reader: Reader): Brought {
  const isOwn = createOwnRowFilter(table, reader);
  const rows = table.rows.filter(isOwn);
  requireFewEnough(rows.length);
  const holeRows = holeTables.flatMap((holes) => holes.rows).filter(isOwn);
  requireFewEnough(new Set(holeRows.map((row) => row.text('date'))).size);
  // The tables are joined on parsed dates, since a spreadsheet program may have respelled those of one.
  const dates = readDates(
    [...rows, ...holeRows].map((row) => row.text('date')),
    reader.dateOrder,
  );
  const hasRoundIds = [table, ...holeTables].every(({ has }) => has('roundId'));
  const cards = assignCards(
    rows,
    holeRows,
    (row) =>
      (hasRoundIds && row.text('roundId')) || `${dates.get(row.text('date'))}/${row.text('course').toLowerCase()}`,
  );

  function read(row: TableRow): BroughtRound {
    const date = dates.get(row.text('date'));
    if (!date)
      throw new Unreadable(row.text('date') ? `${quoted(row.text('date'))} is not a date.` : 'It has no date.');
    const total = row.number('score');
    return {
      date,
      courseName: row.text('course'),
      teeName: row.text('tee'),
      rating: row.number('rating'),
      slope: row.number('slope'),
      total,
      holeCount: row.number('holes'),
      holes: (cards.get(row) ?? []).map(holeIn),
    };
  }
  const source = table.has('scoringFormat') ? 'Golf Pad' : 'a spreadsheet';
  return { source, ...readEach(rows, ({ line }) => `Row ${line}`, read) };
}
