import type { Environment } from '../settings';

export type Platforms = object;

export function createPlatforms(_environment: Environment): Platforms {
  return {};
}
