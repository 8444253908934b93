// Exports the Expo project in the working folder for the web, with its service worker and compressed copies.
import { execFileSync } from 'node:child_process';
import { readFile, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { addStartHints } from './startHints';

const OUT = 'dist';

execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', OUT], {
  stdio: 'inherit',
  shell: process.platform === 'win32',
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env },
});

await addStartHints(OUT);

await generateSW({
  globDirectory: OUT,
  globPatterns: ['**/*.{html,js,css,ttf,png,ico,webmanifest}'],
  globIgnores: [],
  swDest: path.join(OUT, 'service-worker.js'),
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/(openapi\.json|health)$/, /\/callback\b/],
  dontCacheBustURLsMatching: /^(_expo|assets)\//,
  maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
  importScripts: ['/notification-taps.js'],
  inlineWorkboxRuntime: true,
  clientsClaim: true,
  sourcemap: false,
});

if (!process.argv.includes('--uncompressed')) {
  const files = (await readdir(OUT, { recursive: true })).filter((file) => /\.(html|js|css|ttf|ico)$/.test(file));
  await Promise.all(
    files.map(async (file) =>
      writeFile(path.join(OUT, `${file}.br`), await promisify(brotliCompress)(await readFile(path.join(OUT, file)))),
    ),
  );
}
