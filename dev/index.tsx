import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { openApp } from '../src/core/app';
import { Root } from '../src/shell/Root';
import { openBrowserDevice } from './browser/device';
import { PhoneFrame } from './browser/PhoneFrame';
import { StorePanel } from './browser/StorePanel';
import { FullscreenHouseAd, houseAds } from './stand-ins/HouseAds';
import { rememberedStore } from './stand-ins/store-plays';

const store = rememberedStore(localStorage);
const app = openBrowserDevice().then((device) => openApp({ ...device, store, adSlot: houseAds }));
const askStore = () => void app.then(({ entitlement }) => entitlement.refresh());

registerRootComponent(() => (
  <PhoneFrame beside={<StorePanel store={store} onReturn={askStore} />}>
    <Root app={app} />
    <FullscreenHouseAd />
  </PhoneFrame>
));
