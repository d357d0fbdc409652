import { registerRootComponent } from 'expo';
import { applicationId } from 'expo-application';
import { type ReactNode, useState } from 'react';
import { AppRegistry, Platform } from 'react-native';
import { type App, openApp } from '../core/app';
import type { Device } from '../core/device';
import type { LocalFile } from '../core/device/files';
import { isBusy } from '../core/jobs/job';
import type { ShareHost } from '../core/share/compact-app';
import { informSystem } from '../shell/inform-system';
import { Root } from '../shell/Root';
import { ShareRoot } from '../shell/ShareRoot';
import { openPhoneDevice } from './device';
import { createEngineHosts } from './engine-hosts';
import { createEngineView } from './engine-view';
import { EngineWebView } from './EngineWebView';
import { keepPicked } from './picked-files';
import { lentByAnotherApp } from './shared-files';
import { answerAndroidWidget } from './home-screen';
import { androidBridge } from './system-bridge';

const activityHost = (shared: LocalFile[]): ShareHost => ({
  files: () => keepPicked(lentByAnotherApp(shared, applicationId ?? '')),
  close: () => androidBridge.closeShare(),
  isInFront: () => androidBridge.isShareInFront(),
});

/** Opens the app on the phone's own parts, and on those that the entry hands in, with any view that they need. */
export function startPhoneApp(handedIn: Partial<Device> = {}, overlay?: ReactNode): void {
  let opening: Promise<App> | undefined;
  let opened: App | undefined;

  const view = createEngineView();
  const hosts = createEngineHosts({
    isBusy: () => isBusy(opened?.runner.jobs.getState() ?? []),
    end() {
      opened?.runner.interrupt();
      view.endPage();
    },
  });

  async function open() {
    opened = await openApp({ ...(await openPhoneDevice(view)), ...handedIn });
    await informSystem(opened);
    return opened;
  }
  // Not before a screen needs it: a launch for the widget alone would use up the report of an interrupted job.
  const app = () => (opening ??= open());

  function Share({ files }: { files: LocalFile[] }) {
    const [host] = useState(() => activityHost(files));
    return (
      <>
        <EngineWebView view={view} hosts={hosts} />
        <ShareRoot app={app()} host={host} />
      </>
    );
  }

  registerRootComponent(() => (
    <>
      <EngineWebView view={view} hosts={hosts} />
      <Root app={app()} />
      {overlay}
    </>
  ));
  if (Platform.OS === 'android') {
    AppRegistry.registerComponent('share', () => Share);
    answerAndroidWidget();
  }
}
