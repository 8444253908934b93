import { readFileSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { OperatorError } from '../../operatorError';
import { BrokenFile, reading } from './report';

const FORMATS = { pbf: /\.pbf$/i, xml: /\.osm(\.gz)?$/i, json: /\.(geo)?json(\.gz)?$/i, csv: /\.[ct]sv(\.gz)?$/i };

const ACCEPTED = '.osm.pbf, .osm, .json, .geojson and .csv files, all but the first gzipped or not';

/** Text is read whole; only .osm.pbf streams. */
const MOST_TEXT_MEGABYTES = 200;

type Format = keyof typeof FORMATS;

export function formatOf(path: string): Format | undefined {
  return (Object.keys(FORMATS) as Format[]).find((format) => FORMATS[format].test(path));
}

/** The file itself, or every course file in a folder and below it. */
export function courseFilesAt(path: string): string[] {
  const found = statSync(path, { throwIfNoEntry: false });
  if (!found) throw new OperatorError(`${path}: there is no such file or folder.`);
  const inFolder = found.isDirectory() ? readdirSync(path, { recursive: true, encoding: 'utf8' }) : [''];
  const files = inFolder
    .filter((name) => !/(^|[\\/])\./.test(name))
    .map((name) => join(path, name))
    .filter((file) => formatOf(file) && statSync(file).isFile());
  if (files.length === 0) throw new OperatorError(`${path}: the importer reads ${ACCEPTED}.`);
  return files.sort();
}

export function readText(path: string): string {
  const maxOutputLength = MOST_TEXT_MEGABYTES * 2 ** 20;
  if (statSync(path).size > maxOutputLength) {
    throw new BrokenFile(`It is over ${MOST_TEXT_MEGABYTES} MB. Split it, or convert a map to .osm.pbf.`);
  }
  const stored = readFileSync(path);
  const bytes = /\.gz$/i.test(path)
    ? reading(`gzip of up to ${MOST_TEXT_MEGABYTES} MB`, () => gunzipSync(stored, { maxOutputLength }))
    : stored;
  return reading('UTF-8 text', () => new TextDecoder('utf-8', { fatal: true }).decode(bytes));
}
