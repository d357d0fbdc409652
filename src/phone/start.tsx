import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { openApp } from '../core/app';
import type { Device } from '../core/device';
import { Root } from '../shell/Root';
import { openPhoneDevice } from './device';
import { createEngineView } from './engine-view';
import { EngineWebView } from './EngineWebView';

/** Opens the app on the phone's own parts, and on those that the entry hands in, with any view that they need. */
export function startPhoneApp(handedIn: Partial<Device> = {}, overlay?: ReactNode): void {
  const engineView = createEngineView();
  const app = openPhoneDevice(engineView).then((device) => openApp({ ...device, ...handedIn }));

  registerRootComponent(() => (
    <>
      <EngineWebView view={engineView} />
      <Root app={app} />
      {overlay}
    </>
  ));
}
