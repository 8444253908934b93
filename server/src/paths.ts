import { createRequire } from 'node:module';
import path from 'node:path';

const serverRoot = path.dirname(createRequire(import.meta.url).resolve('@parlark/server/package.json'));

/** A path under `server/`, which holds for the source and for the built bundle alike. */
export function serverPath(...segments: string[]): string {
  return path.join(serverRoot, ...segments);
}
