import type { scorecardRoutes } from '@parlark/contract/scorecards';
import type { Context } from '../context';
import type { Handlers } from '../http/handlers';

export function scorecardHandlers(_context: Context): Handlers<typeof scorecardRoutes> {
  return {};
}
