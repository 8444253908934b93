import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll } from 'vitest';

const folder = mkdtempSync(path.join(tmpdir(), 'parlark-'));
afterAll(() => rmSync(folder, { recursive: true }));

/** Writes a file that lasts as long as the test file, and returns its path. */
export function temporaryFile(name, content) {
  writeFileSync(path.join(folder, name), content);
  return path.join(folder, name);
}
