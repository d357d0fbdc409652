import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Store } from '../../src/core/device/store';

export interface StoreAccount {
  reachable: boolean;
  owned: boolean;
  /** Whether this phone has heard of the purchase. Until it has, only Restore finds it. */
  synced: boolean;
  /** How the next purchase ends. */
  outcome: Awaited<ReturnType<Store['buy']>>;
}

export interface StandInStore extends Store {
  /** Change it to play a refund, an outage, or a purchase that is cancelled or left pending. */
  account: StoreApi<StoreAccount>;
  /** Completes a pending purchase. */
  approve(): void;
}

const NEW_ACCOUNT: StoreAccount = { reachable: true, owned: false, synced: true, outcome: 'purchased' };
const PAID = { owned: true, synced: true };

/** A store that charges nothing. */
export function createStandInStore(start: Partial<StoreAccount> = {}): StandInStore {
  const account = createStore(() => ({ ...NEW_ACCOUNT, ...start }));
  const listeners: (() => void)[] = [];
  const reach = <T>(answer: (current: StoreAccount) => T) =>
    account.getState().reachable
      ? Promise.resolve(answer(account.getState()))
      : Promise.reject(new Error('The store cannot be reached.'));

  return {
    account,
    price: () => reach(() => '$9.99'),
    buy: () =>
      reach(({ outcome }) => {
        if (outcome === 'purchased') account.setState(PAID);
        return outcome;
      }),
    ownsPro: () => reach(({ owned, synced }) => owned && synced),
    restore: () =>
      reach(({ owned }) => {
        account.setState({ synced: true });
        return owned;
      }),
    onPurchase: (listener) => listeners.push(listener),
    approve() {
      account.setState(PAID);
      listeners.forEach((listener) => listener());
    },
  };
}
