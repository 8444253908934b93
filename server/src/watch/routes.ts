import type { watchRoutes } from '@parlark/contract/watch';
import type { Context } from '../context';
import type { Handlers } from '../http/handlers';

export function watchHandlers(_context: Context): Handlers<typeof watchRoutes> {
  return {};
}
