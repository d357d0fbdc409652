import { createStandInStore, type StandInStore, type StoreAccount } from './store';

const KEY = 'stand-in-store';

/** A stand-in store whose account outlasts a reload. */
export function rememberedStore(storage: Pick<Storage, 'getItem' | 'setItem'>): StandInStore {
  const store = createStandInStore(JSON.parse(storage.getItem(KEY) ?? '{}') as Partial<StoreAccount>);
  store.account.subscribe((account) => storage.setItem(KEY, JSON.stringify(account)));
  return store;
}

/** What can happen to a purchase outside the app, by name. */
export const eventsOf = ({ account, approve }: StandInStore) => ({
  'Approve the purchase': approve,
  'Buy on another phone': () => account.setState({ owned: true, synced: false }),
  Refund: () => account.setState({ owned: false }),
});
