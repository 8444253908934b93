import type { LocationService } from './types';

export function createLocationService(): LocationService {
  return {};
}
