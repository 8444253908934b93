import type { Environment } from '../settings';

export type Sponsors = object;

export function createSponsors(_environment: Environment): Sponsors {
  return {};
}
