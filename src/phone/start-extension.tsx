// Expo's runtime, which the app's own entry gets with `registerRootComponent`.
import 'expo';
import { useState } from 'react';
import { Appearance, AppRegistry } from 'react-native';
import { openApp } from '../core/app';
import { createPhoneLink } from '../core/link/phone-link';
import { extensionHost, workingOn } from '../core/share/extension';
import { ShareRoot } from '../shell/ShareRoot';
import { engineFolder } from './engine-folder';
import { createEngineHosts } from './engine-hosts';
import { createEngineView } from './engine-view';
import { EngineWebView } from './EngineWebView';
import { openExtensionDevice } from './extension-device';
import { phoneFiles } from './files';
import { openSharedFolder } from './shared-folder';
import { iosBridge } from './system-bridge';

/** What ShareViewController.swift hands to each share. */
interface Props {
  delivery: string;
  dark: boolean;
}

/** iOS's share extension. The system may keep its process for the next share, which is then a new root. */
export function startShareExtension(): void {
  const folder = openSharedFolder();
  const view = createEngineView();
  const hosts = createEngineHosts({ isBusy: () => false, end: view.endPage });
  const link = createPhoneLink(engineFolder, view);

  function open({ delivery, dark }: Props) {
    // React Native asks the app's window, and an extension has none.
    Appearance.setColorScheme(dark ? 'dark' : 'light');
    return {
      app: openExtensionDevice(link)
        .then((device) => workingOn(device, folder, delivery))
        .then(openApp),
      host: extensionHost({ folder, files: phoneFiles, delivery, dismiss: () => iosBridge.closeShare() }),
    };
  }

  function Share(props: Props) {
    const [share] = useState(() => open(props));
    return (
      <>
        <EngineWebView view={view} hosts={hosts} />
        <ShareRoot {...share} />
      </>
    );
  }

  AppRegistry.registerComponent('share', () => Share);
}
