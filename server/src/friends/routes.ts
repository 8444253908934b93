import type { friendRoutes } from '@parlark/contract/friends';
import type { Context } from '../context';
import type { Handlers } from '../http/handlers';

export function friendHandlers(_context: Context): Handlers<typeof friendRoutes> {
  return {};
}
