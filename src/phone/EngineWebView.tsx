import { useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { useStore } from 'zustand';
import { ENGINE_URIS } from './engine-folder';
import type { EngineHosts } from './engine-hosts';
import type { PhoneEngineView } from './engine-view';
import { isSameFile } from './file-uri';

/** The hidden WebView. It is one point large and not `display: 'none'`, which would keep it from being mounted. */
export function EngineWebView({ view, hosts }: { view: PhoneEngineView; hosts: EngineHosts }) {
  const page = useStore(view.page);
  const root = useId();
  const hosting = useStore(hosts.current) === root;
  useEffect(() => hosts.offer(root), [hosts, root]);
  if (!page || !hosting) return null;

  const { key, attach, onText, onTerminated } = page;
  return (
    <View style={styles.hidden} collapsable={false} aria-hidden>
      <WebView
        key={key}
        ref={attach}
        source={{ uri: ENGINE_URIS.page }}
        // What this list leaves out is not refused, but opened in the browser.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={({ url }) => isSameFile(url, ENGINE_URIS.page)}
        allowFileAccess
        allowFileAccessFromFileURLs
        allowingReadAccessToURL={ENGINE_URIS.folder}
        setSupportMultipleWindows={false}
        onMessage={({ nativeEvent }) => onText(nativeEvent.data)}
        onContentProcessDidTerminate={onTerminated}
        onRenderProcessGone={onTerminated}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
