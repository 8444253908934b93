import { requireOptionalNativeModule } from 'expo';
import { billingThrough, type StoreKitModule } from './storeKit';
import type { BillingService } from './types';

/** Google Play sells only through its billing library, which the app does not carry, and a browser has no store. */
const noStore: BillingService = {
  offer: () => Promise.resolve(null),
  purchase: () => Promise.reject(new Error('Pro can’t be bought on this device.')),
  restore: () => Promise.resolve([]),
  status: () => Promise.resolve([]),
  onChange: () => () => {},
};

export function createBillingService(): BillingService {
  const storeKit = requireOptionalNativeModule<StoreKitModule>('ParlarkStore');
  return storeKit ? billingThrough(storeKit) : noStore;
}
