import type { Store } from '@parlark/server/subscriptions/store';
import type { Stores } from '@parlark/server/subscriptions/stores';
import type { StandIn } from './types';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

/** Takes any receipt that starts `test-` for a year of Pro. */
export function createTestStore(): StandIn<Stores> {
  const store: Store = {
    refOf: (receipt) => /^test-.{0,200}/.exec(receipt)?.[0],
    fetchPurchase: (providerRef) =>
      Promise.resolve({ providerRef, status: 'active', proUntil: new Date(Date.now() + YEAR_MS).toISOString() }),
    readNotice: () => ({}),
  };
  return { service: { apple: store, google: store } };
}
