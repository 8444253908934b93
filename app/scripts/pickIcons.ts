// Keeps theme/icons.json to the Material Design Icons in use, since the whole set is half a megabyte.
// With names, adds them. With none, drops every icon that the source no longer mentions.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import * as mdi from '@mdi/js';

const FILE = 'src/theme/icons.json';

function pathOf(name: string): string {
  const exported = `mdi-${name}`.replace(/-(.)/g, (_, letter: string) => letter.toUpperCase());
  const path = (mdi as Record<string, unknown>)[exported];
  if (typeof path !== 'string') throw new Error(`Material Design Icons has no "${name}".`);
  return path;
}

function quotedWords(): Set<string> {
  const search = ['grep', '-hoE', '--untracked', `['"][a-z0-9-]+['"]`, '--', '*.ts', '*.tsx', '../dev'];
  return new Set(execFileSync('git', search, { encoding: 'utf8' }).match(/[a-z0-9-]+/g));
}

const added = process.argv.slice(2);
const current = Object.keys(JSON.parse(readFileSync(FILE, 'utf8')) as object);
const mentioned = quotedWords();
const names = added.length > 0 ? [...current, ...added] : current.filter((name) => mentioned.has(name));
writeFileSync(
  FILE,
  `${JSON.stringify(Object.fromEntries(names.sort().map((name) => [name, pathOf(name)])), null, 2)}\n`,
);
