import type { subscriptionRoutes } from '@parlark/contract/subscriptions';
import type { Context } from '../context';
import type { Handlers } from '../http/handlers';

export function subscriptionHandlers(_context: Context): Handlers<typeof subscriptionRoutes> {
  return {};
}
