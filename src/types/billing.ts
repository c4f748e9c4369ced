import type { Unsubscribe } from './device';

export interface Product {
  /** The store's localized price, for example "14,99 €". */
  priceText: string;
}

export type PurchaseResult = 'purchased' | 'pending' | 'cancelled';

/** The store's signed statement of the purchase. Only the server verifies it. */
export type PurchaseProof =
  | { store: 'app_store'; signedTransaction: string }
  | { store: 'play_store'; originalJson: string; signature: string };

/**
 * The one-time Premium purchase. A method rejects when the store gives no
 * definite answer, so `false` always means "not purchased".
 */
export interface Billing {
  getProduct(): Promise<Product>;
  purchase(): Promise<PurchaseResult>;
  /** Resolves whether the store account owns Premium. */
  restore(): Promise<boolean>;
  isPremium(): Promise<boolean>;
  getPurchaseProof(): Promise<PurchaseProof | null>;
  /** Reports changes outside `purchase`: an approved payment or a refund. */
  subscribeToUpdates(listener: () => void): Unsubscribe;
}
