import { type PropsWithChildren, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { App } from '../../src/core/app';
import type { LocalFile } from '../../src/core/device/files';
import type { ShareHost } from '../../src/core/share/compact-app';
import { loadHandover } from '../../src/core/share/handover';
import { ShareRoot } from '../../src/shell/ShareRoot';
import { system } from '../stand-ins/system';

function withoutFiles(app: App): App {
  const sharing = { ...app.device.sharing, openInFiles: undefined };
  return { ...app, device: { ...app.device, sharing } };
}

function openShare(app: Promise<App>, files: LocalFile[]) {
  const host: ShareHost = {
    files: () => Promise.resolve(files),
    close: () => system.setState({ shared: null }),
  };
  if (!system.getState().asExtension) return { app, host };
  host.handOver = async (handover) => loadHandover((await app).bench, handover);
  return { app: app.then(withoutFiles), host };
}

function Share({ app, files }: { app: Promise<App>; files: LocalFile[] }) {
  const [share] = useState(() => openShare(app, files));
  return (
    <View style={styles.otherApp}>
      <ShareRoot {...share} />
    </View>
  );
}

/** During a share, hides its children behind the compact Bench: two roots on one app, as on Android. */
export function OtherApp({ app, children }: PropsWithChildren<{ app: Promise<App> }>) {
  const shared = useStore(system, (state) => state.shared);
  return (
    <>
      <View style={shared ? styles.hidden : styles.shown}>{children}</View>
      {shared && <Share app={app} files={shared} />}
    </>
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  hidden: { display: 'none' },
  otherApp: { flex: 1, backgroundColor: '#7C93B8' },
});
