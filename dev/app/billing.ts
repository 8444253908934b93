import type { BillingService } from '../../app/src/services/billing/types';

export function createFixedBilling(): BillingService {
  return {};
}
