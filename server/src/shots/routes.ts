import type { shotRoutes } from '@parlark/contract/shots';
import type { Context } from '../context';
import type { Handlers } from '../http/handlers';

export function shotHandlers(_context: Context): Handlers<typeof shotRoutes> {
  return {};
}
