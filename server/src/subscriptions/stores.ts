import type { Environment } from '../settings';

export type Stores = object;

export function createStores(_environment: Environment): Stores {
  return {};
}
