import { HISTORY_LIMITS, TOO_MUCH_DATA } from '@parlark/rules/history/limits';
import { sum } from '@parlark/rules/numbers';
import { invalidField } from '@parlark/rules/refusal';
import type { RoundRecord } from '@parlark/rules/round/types';
import { quoted, requireFewEnough, type Brought, type SentFile } from '../brought';
import { readJsonFiles } from './json';
import { readSpreadsheet, type Reader } from './spreadsheet';
import { readTable, type Table } from './table';

const NOT_AN_EXPORT =
  'No rounds were found in that. A spreadsheet needs a row of headings with Date, Course and Score, and one round to a row.';

const isJson = ({ text }: SentFile): boolean => /^\s*\{/.test(text);

/** `fileIndex` is equal for the rounds of one file. */
interface FileContents extends Pick<Brought, 'source' | 'skipped'> {
  rounds: (Brought['rounds'][number] & { fileIndex: number })[];
  records: { record: RoundRecord; fileIndex: number }[];
}

/** Tells each file's format by what is in it, since files get renamed. */
export function readFiles(files: SentFile[], reader: Reader): FileContents {
  if (sum(files.map(({ text }) => Buffer.byteLength(text))) > HISTORY_LIMITS.dataBytes) {
    throw invalidField('files', TOO_MUCH_DATA);
  }
  const garbled = files.find((file) => !isJson(file) && ['\0', '\ufffd'].some((mark) => file.text.includes(mark)));
  if (garbled)
    throw invalidField('files', `${quoted(garbled.name)} is not UTF-8 text. Save it as “CSV UTF-8” and try again.`);

  const { parts: jsonParts, unrecognized } = readJsonFiles(files.filter(isJson));
  const tables: Table[] = [];
  for (const file of files.filter((file) => !isJson(file))) {
    const table = readTable(file);
    if (table) tables.push(table);
    else unrecognized.push(file);
  }
  const holeTables = tables.filter((table) => table.has('hole'));
  const parts = [
    ...jsonParts,
    ...tables.filter((table) => !table.has('hole')).map((table) => readSpreadsheet(table, holeTables, reader)),
  ];
  if (parts.length === 0) throw invalidField('files', NOT_AN_EXPORT);

  const rounds = parts.flatMap((part, fileIndex) => part.rounds.map((round) => ({ ...round, fileIndex })));
  const records = parts.flatMap((part, fileIndex) => part.records?.map((record) => ({ record, fileIndex })) ?? []);
  requireFewEnough(rounds.length + records.length);
  const source = [...new Set(parts.map((part) => part.source))].join(' and ');
  const skippedFiles = unrecognized.map(({ name }) => ({ where: name, reason: NOT_AN_EXPORT }));
  return { source, rounds, records, skipped: [...skippedFiles, ...parts.flatMap((part) => part.skipped)] };
}
