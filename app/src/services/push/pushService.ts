import type { PushService } from './types';

export function createPushService(): PushService {
  return {};
}
