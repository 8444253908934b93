import type { AdService } from './types';

/** Our own server's sponsor cards. Neither views nor taps are reported to anyone. */
export function createAdService(): AdService {
  return { list: async (api) => (await api('GET /sponsors', {})).cards };
}
