import type { handicapRoutes } from '@parlark/contract/handicap';
import type { Context } from '../context';
import type { Handlers } from '../http/handlers';

export function handicapHandlers(_context: Context): Handlers<typeof handicapRoutes> {
  return {};
}
