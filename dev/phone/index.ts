import { registerDevMenuItems } from 'expo-dev-client';
import storage from 'expo-sqlite/kv-store';
import { createElement } from 'react';
import { startPhoneApp } from '../../src/phone/start';
import { FullscreenHouseAd, houseAds } from '../stand-ins/HouseAds';
import { standInRateSource } from '../stand-ins/rates';
import { eventsOf, rememberedStore } from '../stand-ins/store-plays';

const store = rememberedStore({
  getItem: (key) => storage.getItemSync(key),
  setItem: (key, value) => storage.setItemSync(key, value),
});
const { setState } = store.account;

const plays = {
  'Pay the next purchase': () => setState({ outcome: 'purchased' }),
  'Leave the next purchase pending': () => setState({ outcome: 'pending' }),
  'Cancel the next purchase': () => setState({ outcome: 'cancelled' }),
  'Switch off or on': () => setState(({ reachable }) => ({ reachable: !reachable })),
  ...eventsOf(store),
};
void registerDevMenuItems(
  Object.entries(plays).map(([name, callback]) => ({ name: `Store: ${name}`, callback })),
);

startPhoneApp({ store, rateSource: standInRateSource, adSlot: houseAds }, createElement(FullscreenHouseAd));
