/** The platform's store, for the one product: Pro. Each call rejects when the store cannot be reached. */
export interface Store {
  /** The price as the store writes it. */
  price(): Promise<string>;
  buy(): Promise<'purchased' | 'pending' | 'cancelled'>;
  /** Whether the user owns Pro now. It is false after a refund, and never asks the user to sign in. */
  ownsPro(): Promise<boolean>;
  /** The same after a sync with the store's servers, which may ask the user to sign in. */
  restore(): Promise<boolean>;
  /** Tells of a purchase that completed outside `buy`, such as one that was pending. */
  onPurchase(listener: () => void): void;
}
