import type { officialRoutes } from '@parlark/contract/official';
import type { Context } from '../context';
import type { Handlers } from '../http/handlers';

export function officialHandlers(_context: Context): Handlers<typeof officialRoutes> {
  return {};
}
