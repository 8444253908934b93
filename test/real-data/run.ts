import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

const [folder] = process.argv.slice(2);
if (!folder || !['courses', 'scorecards'].every((part) => existsSync(path.join(folder, part)))) {
  console.error('Usage: npm run test:real-data -- DIR, where DIR holds the folders courses and scorecards.');
  process.exit(2);
}

const options = { shell: true, stdio: 'inherit', env: { ...process.env, REAL_DATA: path.resolve(folder) } };
const results = [
  'vitest run --project real-data',
  'playwright test --config test/playwright.config.ts --project real-data',
].map((command) => spawnSync(command, options));
process.exit(results.every(({ status }) => status === 0) ? 0 : 1);
