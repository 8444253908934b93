import type { AdService } from './types';

export function createAdService(): AdService {
  return {};
}
