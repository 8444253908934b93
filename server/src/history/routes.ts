import type { historyRoutes } from '@parlark/contract/history';
import type { Context } from '../context';
import type { Handlers } from '../http/handlers';

export function historyHandlers(_context: Context): Handlers<typeof historyRoutes> {
  return {};
}
