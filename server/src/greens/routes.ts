import type { greenRoutes } from '@parlark/contract/greens';
import type { Context } from '../context';
import type { Handlers } from '../http/handlers';

export function greenHandlers(_context: Context): Handlers<typeof greenRoutes> {
  return {};
}
