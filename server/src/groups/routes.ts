import type { groupRoutes } from '@parlark/contract/groups';
import type { Context } from '../context';
import type { Handlers } from '../http/handlers';

export function groupHandlers(_context: Context): Handlers<typeof groupRoutes> {
  return {};
}
