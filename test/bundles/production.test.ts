import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { TEST_PASSWORD } from '../../dev/common/testLogins';

const inRepo = (part) => fileURLToPath(new URL(`../../${part}`, import.meta.url));

/** Expo exports only to a folder inside the project. */
const exported = mkdtempSync(inRepo('app/.expo-export-'));

beforeAll(() => {
  const options = ['--platform', 'all', '--source-maps', '--no-bytecode', '--output-dir', exported];
  execFileSync('npx', ['expo', 'export', ...options], {
    cwd: inRepo('app'),
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
});
afterAll(() => rmSync(exported, { recursive: true }));

const textsIn = (folder, ending) =>
  readdirSync(folder, { recursive: true })
    .filter((file) => file.endsWith(ending))
    .map((file) => readFileSync(path.join(folder, file), 'utf8'));

const ownSourcesIn = (folder) =>
  textsIn(folder, '.map')
    .flatMap((map) => JSON.parse(map).sources)
    .filter((source) => !source.includes('node_modules/'));

test.each([
  ['web', path.join(exported, '_expo/static/js/web'), 'app/src/App.tsx'],
  ['iOS', path.join(exported, '_expo/static/js/ios'), 'app/src/App.tsx'],
  ['Android', path.join(exported, '_expo/static/js/android'), 'app/src/App.tsx'],
  ['server', inRepo('server/dist'), 'src/main.ts'],
])('the production %s bundle holds nothing from dev/ or test/', (_name, folder, entry) => {
  const sources = ownSourcesIn(folder);
  expect(sources).toContainEqual(expect.stringContaining(entry));
  expect(sources.filter((source) => /(^|\/)(dev|test|bench)\//.test(source))).toEqual([]);
  expect(textsIn(folder, '.js').filter((code) => code.includes(TEST_PASSWORD))).toEqual([]);
});
