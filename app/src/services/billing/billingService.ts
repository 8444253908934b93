import type { BillingService } from './types';

export function createBillingService(): BillingService {
  return {};
}
