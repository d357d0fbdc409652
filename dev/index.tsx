import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { openApp } from '../src/core/app';
import { Root } from '../src/shell/Root';
import { openBrowserDevice } from './browser/device';
import { PhoneFrame } from './browser/PhoneFrame';

const app = openBrowserDevice().then(openApp);

registerRootComponent(() => (
  <PhoneFrame>
    <Root app={app} />
  </PhoneFrame>
));
