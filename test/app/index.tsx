// The screen tests' entry: the browser's Device, with the parts that a test has asked to replace.
import { registerRootComponent } from 'expo';
import { openBrowserDevice } from '../../dev/browser/device';
import { FullscreenHouseAd } from '../../dev/stand-ins/HouseAds';
import { openApp } from '../../src/core/app';
import { Root } from '../../src/shell/Root';
import { withSetting } from './setting';

const app = openBrowserDevice()
  .then((device) => withSetting(device, window.testSetting ?? {}))
  .then(openApp)
  .then((opened) => (window.app = opened));

registerRootComponent(() => (
  <>
    <Root app={app} />
    <FullscreenHouseAd />
  </>
));
