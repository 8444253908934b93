import type { correctionRoutes } from '@parlark/contract/corrections';
import type { Context } from '../context';
import type { Handlers } from '../http/handlers';

export function correctionHandlers(_context: Context): Handlers<typeof correctionRoutes> {
  return {};
}
