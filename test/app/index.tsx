// The screen tests' entry: the browser's Device, with the parts that a test has asked to replace.
import { registerRootComponent } from 'expo';
import { openBrowserDevice } from '../../dev/browser/device';
import { adoptFile } from '../../dev/browser/files';
import { OtherApp } from '../../dev/browser/OtherApp';
import { FullscreenHouseAd } from '../../dev/stand-ins/HouseAds';
import { openLink, system } from '../../dev/stand-ins/system';
import { openApp } from '../../src/core/app';
import { informSystem } from '../../src/shell/inform-system';
import { Root } from '../../src/shell/Root';
import { withSetting } from './setting';

const app = openBrowserDevice()
  .then((device) => withSetting(device, window.testSetting ?? {}))
  .then(openApp)
  .then((opened) => (window.app = opened));
app.then(informSystem, () => undefined);
window.phone = { system, openLink, adoptFile };

registerRootComponent(() => (
  <>
    <OtherApp app={app}>
      <Root app={app} />
    </OtherApp>
    <FullscreenHouseAd />
  </>
));
