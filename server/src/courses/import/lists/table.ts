// Reads a CSV file as spreadsheets really save it: any separator, headings in any case, a title above them.
import { parse, type Info } from 'csv-parse/sync';
import { findHeadingRow } from '../../../csvHeadings';
import { BrokenFile, reading } from '../report';

const NO_VALUE = /^(|-|n\/a|#n\/a|null|none|nan)$/i;

const plainHeading = (heading: string): string => heading.toLowerCase().replace(/[^a-z0-9]/g, '');

/** Finds a column by its heading, whatever its case and punctuation; -1 when there is none. */
export function columnFinder(headings: readonly string[]): (column: string) => number {
  const plain = headings.map(plainHeading);
  const found = new Map<string, number>();
  return (column) => {
    if (!found.has(column)) found.set(column, plain.indexOf(plainHeading(column)));
    return found.get(column) ?? -1;
  };
}

export class Row {
  constructor(
    /** Where it is in the file, such as "Line 12". */
    readonly place: string,
    private readonly columnAt: (column: string) => number,
    private readonly cells: readonly (string | undefined)[],
  ) {}

  /** The first of these columns that is filled in. */
  text(...columns: string[]): string | undefined {
    return columns
      .map((column) => this.cells[this.columnAt(column)]?.trim() ?? '')
      .find((cell) => !NO_VALUE.test(cell));
  }

  number(...columns: string[]): number | undefined {
    const cell = this.text(...columns);
    if (cell === undefined) return undefined;
    // No figure here reaches a thousand, so a comma is a decimal mark.
    const figure = cell.replace(',', '.').replace('−', '-');
    if (/^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i.test(figure)) return Number(figure);
    throw new BrokenFile(`${this.place}: ${columns[0]} is "${cell.slice(0, 40)}", which is not a number.`);
  }
}

/** `required` lists the columns that must be there, each with the headings it may go by. */
export function readTable(text: string, required: readonly (readonly string[])[], file?: string): Row[] {
  const options = { relax_column_count: true, relax_quotes: true, trim: true, skip_records_with_empty_values: true };
  const head = findHeadingRow(text, (cells) => {
    const headings = cells.map(plainHeading);
    return required.every((names) => names.some((name) => headings.includes(plainHeading(name))));
  });
  if (!head) throw new BrokenFile(`It needs a row of headings with ${required.map(([name]) => name).join(', ')}.`);

  const start = { delimiter: head.delimiter, from_line: head.lineIndex + 1 };
  const [header, ...records] = reading('CSV', () =>
    parse(text, { ...options, ...start, record_delimiter: ['\r\n', '\n', '\r'], info: true }),
  ) as unknown as { record: string[]; info: Info }[];
  const headings = header?.record ?? [];
  const columnAt = columnFinder(headings);

  return records
    .filter(({ record }) => record.join() !== headings.join())
    .map(({ record, info }) => {
      if (record.slice(headings.length).some(Boolean)) {
        throw new BrokenFile(
          `Line ${info.lines}: there are more cells than headings. Quote any that holds "${head.delimiter}".`,
        );
      }
      return new Row(`Line ${info.lines}${file ? ` of ${file}` : ''}`, columnAt, record);
    });
}
