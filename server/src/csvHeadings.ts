// Spreadsheets save CSV with any of several delimiters, and often with a title above the headings.

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_LINE_COUNT = 30;
const MAX_CHARACTER_COUNT = 20_000;

interface HeadingRow {
  line: string;
  lineIndex: number;
  delimiter: string;
  /** Split on `delimiter` with no regard for quotes. */
  cells: string[];
}

/** The first line near the top of `text` whose cells satisfy `isHeadingRow` under some delimiter. */
export function findHeadingRow(text: string, isHeadingRow: (cells: string[]) => boolean): HeadingRow | undefined {
  return text
    .slice(0, MAX_CHARACTER_COUNT)
    .split(/\r\n?|\n/, MAX_LINE_COUNT)
    .flatMap((line, lineIndex) =>
      DELIMITERS.map((delimiter) => ({ line, lineIndex, delimiter, cells: line.split(delimiter) })),
    )
    .find(({ cells }) => isHeadingRow(cells));
}
