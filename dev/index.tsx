import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { openApp } from '../src/core/app';
import { informSystem } from '../src/shell/inform-system';
import { Root } from '../src/shell/Root';
import { openBrowserDevice } from './browser/device';
import { OtherApp } from './browser/OtherApp';
import { PhoneFrame } from './browser/PhoneFrame';
import { StorePanel } from './browser/StorePanel';
import { SystemPanel } from './browser/SystemPanel';
import { FullscreenHouseAd, houseAds } from './stand-ins/HouseAds';
import { rememberedStore } from './stand-ins/store-plays';

const store = rememberedStore(localStorage);
const app = openBrowserDevice().then((device) => openApp({ ...device, store, adSlot: houseAds }));
// The root shows why an app did not open.
void app.then(informSystem, () => undefined);
const askStore = () => void app.then(({ entitlement }) => entitlement.refresh());

registerRootComponent(() => (
  <PhoneFrame
    beside={
      <>
        <SystemPanel />
        <StorePanel store={store} onReturn={askStore} />
      </>
    }
  >
    <OtherApp app={app}>
      <Root app={app} />
    </OtherApp>
    <FullscreenHouseAd />
  </PhoneFrame>
));
