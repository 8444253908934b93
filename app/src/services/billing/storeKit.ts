import { countOf } from '@parlark/rules/format';
import { PRO_PRODUCT_ID } from '@parlark/rules/pro';
import type { BillingService, Receipt } from './types';

interface SignedTransaction {
  id: string;
  jws: string;
}

/** What `modules/store-kit` offers. */
export interface StoreKitModule {
  offer(productId: string): Promise<{ price: string; trial?: { count: number; unit: string } }>;
  purchase(
    productId: string,
    accountId: string,
  ): Promise<{ outcome: 'bought'; transaction: SignedTransaction } | { outcome: 'pending' | 'cancelled' }>;
  restore(): Promise<SignedTransaction[]>;
  unfinished(): Promise<SignedTransaction[]>;
  finish(transactionId: string): Promise<void>;
  addListener(event: 'onTransaction', listener: () => void): { remove(): void };
}

export function billingThrough(storeKit: StoreKitModule): BillingService {
  const receiptFor = ({ id, jws }: SignedTransaction): Receipt => ({
    store: 'apple',
    receipt: jws,
    finish: () => storeKit.finish(id),
  });

  return {
    async offer() {
      const { price, trial } = await storeKit.offer(PRO_PRODUCT_ID);
      return { price, freeTrial: trial ? countOf(trial.count, trial.unit) : null };
    },
    async purchase(accountId) {
      const result = await storeKit.purchase(PRO_PRODUCT_ID, accountId);
      return result.outcome === 'bought' ? receiptFor(result.transaction) : result.outcome;
    },
    restore: async () => (await storeKit.restore()).map(receiptFor),
    status: async () => (await storeKit.unfinished()).map(receiptFor),
    onChange(listener) {
      const listening = storeKit.addListener('onTransaction', listener);
      return () => listening.remove();
    },
  };
}
