import type { statRoutes } from '@parlark/contract/stats';
import type { Context } from '../context';
import type { Handlers } from '../http/handlers';

export function statHandlers(_context: Context): Handlers<typeof statRoutes> {
  return {};
}
