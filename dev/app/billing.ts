import type { BillingService, Receipt } from '../../app/src/services/billing/types';

/** Every payment goes through, with a receipt that only the dev server's store accepts. */
export function createFixedBilling(): BillingService {
  let bought: Receipt[] = [];
  return {
    offer: () => Promise.resolve({ price: '$39.99', freeTrial: null }),
    purchase(accountId) {
      const receipt: Receipt = { store: 'apple', receipt: `test-${accountId}`, finish: () => Promise.resolve() };
      bought = [receipt];
      return Promise.resolve(receipt);
    },
    restore: () => Promise.resolve(bought),
    status: () => Promise.resolve([]),
    onChange: () => () => {},
  };
}
