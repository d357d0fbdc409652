import type { Store } from '../../src/core/device/store';

export interface StoreAccount {
  reachable: boolean;
  owned: boolean;
  /** How the next purchase ends. */
  outcome: Awaited<ReturnType<Store['buy']>>;
}

export interface StandInStore extends Store {
  /** Change it to play a refund, an outage, or a purchase that is cancelled or left pending. */
  account: StoreAccount;
  /** Completes a pending purchase. */
  approve(): void;
}

/** A store that charges nothing. */
export function createStandInStore(start: Partial<StoreAccount> = {}): StandInStore {
  const account: StoreAccount = { reachable: true, owned: false, outcome: 'purchased', ...start };
  const listeners: (() => void)[] = [];
  const reach = <T>(answer: () => T) =>
    account.reachable ? Promise.resolve(answer()) : Promise.reject(new Error('The store cannot be reached.'));

  return {
    account,
    price: () => reach(() => '$9.99'),
    buy: () =>
      reach(() => {
        account.owned ||= account.outcome === 'purchased';
        return account.outcome;
      }),
    ownsPro: () => reach(() => account.owned),
    restore: () => reach(() => account.owned),
    onPurchase: (listener) => listeners.push(listener),
    approve() {
      account.owned = true;
      listeners.forEach((listener) => listener());
    },
  };
}
