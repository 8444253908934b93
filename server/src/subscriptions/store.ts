import { STORE_TITLES, type StoreName, type SubscriptionStatus } from '@parlark/rules/pro';
import { invalidField, type Refusal } from '@parlark/rules/refusal';

/** A store's own word on one subscription. */
export interface Purchase {
  providerRef: string;
  status: SubscriptionStatus | 'pending';
  /** When Pro ends or ended. Null after a refund. */
  proUntil: string | null;
  /** The account that the app named when it was bought. */
  accountId?: string;
  /** The latest payment, where refunds are known by payment. */
  orderId?: string;
  /** An older purchase that this one takes the place of. */
  replaces?: string;
  /** Present while the store waits to hear that the purchase was delivered. */
  acknowledge?: () => Promise<void>;
}

export interface StoreNotice {
  providerRef?: string;
  isRefund?: boolean;
}

/** A receipt or a notification only ever names a purchase. Nothing is believed but `fetchPurchase`. */
export interface Store {
  refOf(receipt: string): string | undefined;
  /** Null when the store knows of no purchase of Pro by that name. */
  fetchPurchase(providerRef: string): Promise<Purchase | null>;
  readNotice(body: unknown, authorization: string | undefined): Promise<StoreNotice> | StoreNotice;
  /** For a store whose purchases do not show their own refunds. */
  listRefunds?(): Promise<{ providerRef: string; orderId: string }[]>;
}

export function unknownReceipt(store: StoreName): Refusal {
  return invalidField('receipt', `That purchase of Parlark Pro was not found in ${STORE_TITLES[store]}.`);
}

/** A lapsed purchase may still carry a date to come, as when it is paused. */
export function endedBy(expiry: number): string {
  return new Date(Math.min(expiry, Date.now())).toISOString();
}
