import type { WatchService } from './types';

export function createWatchService(): WatchService {
  return {};
}
