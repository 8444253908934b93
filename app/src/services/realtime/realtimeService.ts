import type { RealtimeService } from './types';

export function createRealtimeService(_serverUrl: string): RealtimeService {
  return {};
}
