import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

// Git ignores it and Playwright empties it. An `afterAll` here would run for only the first test file of a process.
const OUTPUT_DIRECTORY = fileURLToPath(new URL('../test-results', import.meta.url));

/** Returns the path of the new file. */
export function writeTemporaryFile(name, content) {
  const filePath = path.join(OUTPUT_DIRECTORY, randomUUID(), name);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
  return filePath;
}
