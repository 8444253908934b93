import { HISTORY_LIMITS, TOO_MUCH_DATA } from '@parlark/rules/history/limits';
import { sum } from '@parlark/rules/numbers';
import { invalidField } from '@parlark/rules/refusal';
import { quoted, requireFewEnough, type Brought, type SentFile } from '../brought';
import { readJsonFiles } from './json';
import { readSpreadsheet, type Reader } from './spreadsheet';
import { readTable } from './table';

const NOT_AN_EXPORT =
  'No rounds were found in that. A spreadsheet needs a row of headings with Date, Course and Score, and one round to a row.';

const isJson = ({ text }: SentFile): boolean => /^\s*\{/.test(text);

/** Tells each file's format by what is in it, since files get renamed. */
export function readFiles(files: SentFile[], reader: Reader): Required<Brought> {
  if (sum(files.map(({ text }) => Buffer.byteLength(text))) > HISTORY_LIMITS.dataBytes) {
    throw invalidField('files', TOO_MUCH_DATA);
  }
  const garbled = files.find((file) => !isJson(file) && ['\0', '\ufffd'].some((mark) => file.text.includes(mark)));
  if (garbled)
    throw invalidField('files', `${quoted(garbled.name)} is not UTF-8 text. Save it as “CSV UTF-8” and try again.`);

  const tables = files.flatMap((file) => (isJson(file) ? [] : (readTable(file) ?? [])));
  const holeTables = tables.filter((table) => table.has('hole'));
  const parts = [
    ...readJsonFiles(files.filter(isJson)),
    ...tables.filter((table) => !table.has('hole')).map((table) => readSpreadsheet(table, holeTables, reader)),
  ];
  if (parts.length === 0) throw invalidField('files', NOT_AN_EXPORT);

  const [rounds, records] = [parts.flatMap((part) => part.rounds), parts.flatMap((part) => part.records ?? [])];
  requireFewEnough(rounds.length + records.length);
  const source = [...new Set(parts.map((part) => part.source))].join(' and ');
  return { source, rounds, records, skipped: parts.flatMap((part) => part.skipped) };
}
