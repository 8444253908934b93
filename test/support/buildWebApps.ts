import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const inRepo = (path) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

/** Exports both entries for the browser tests. `BUILD=app`, `BUILD=dev` or `BUILD=none` reuses the rest. */
export default function buildWebApps() {
  for (const entry of ['app', 'dev'].filter((name) => (process.env.BUILD ?? name) === name)) {
    const script = ['--import', 'tsx', inRepo('app/scripts/buildWeb.ts'), '--uncompressed'];
    execFileSync(process.execPath, script, { cwd: inRepo(entry), stdio: ['ignore', 'ignore', 'inherit'] });
  }
}
