import type { Stores } from '@parlark/server/subscriptions/stores';
import type { StandIn } from './types';

export function createTestStore(): StandIn<Stores> {
  return { service: {} };
}
