import type { gameRoutes } from '@parlark/contract/games';
import type { Context } from '../context';
import type { Handlers } from '../http/handlers';

export function gameHandlers(_context: Context): Handlers<typeof gameRoutes> {
  return {};
}
