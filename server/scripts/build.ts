// Bundles the server with the workspaces it imports, which ship as TypeScript. Libraries stay in node_modules.
import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from '../package.json';

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: { main: 'src/main.ts', readerThread: 'src/scorecards/reader/readCard.ts' },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  // What is imported on demand gets a file of its own, so that its libraries do not load at start.
  splitting: true,
  target: 'node20',
  sourcemap: true,
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@parlark/')),
});
