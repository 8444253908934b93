import type { StoreName } from '@parlark/rules/pro';

export interface Offer {
  /** For a year, as the store writes it in the golfer's currency. */
  price: string;
  /** Such as "7 days", where the golfer is entitled to one. */
  freeTrial: string | null;
}

export interface Receipt {
  store: StoreName;
  receipt: string;
  /** Tells the store that the purchase was delivered. Until then the store offers it again at each launch. */
  finish(): Promise<void>;
}

/** The device's app store. Nothing it says grants Pro; the server asks the store itself. */
export interface BillingService {
  /** Null where Pro cannot be bought on this device. */
  offer(): Promise<Offer | null>;
  purchase(accountId: string): Promise<Receipt | 'pending' | 'cancelled'>;
  /** May ask the golfer to sign in to the store, so it is only for a tap. */
  restore(): Promise<Receipt[]>;
  /** Purchases that are paid for and not yet delivered. */
  status(): Promise<Receipt[]>;
  /** Calls back when the status may have changed: a renewal, a refund, a payment approved later. */
  onChange(listener: () => void): () => void;
}
