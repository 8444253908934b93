import type { adRoutes } from '@parlark/contract/ads';
import type { Context } from '../context';
import type { Handlers } from '../http/handlers';

export function adHandlers(_context: Context): Handlers<typeof adRoutes> {
  return {};
}
