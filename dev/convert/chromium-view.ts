import { join } from 'node:path';
import type { EngineViewEvents } from '../../src/core/link/phone-link';
import { launchChromium } from './devtools-pipe';
import type { OpenView } from './phone';

const BINDING = 'postToHost';

/** Plays Android's WebView, which is Chromium. Set `ENGINE_LOG=1` to see the page's console. */
export const openChromiumView: OpenView = (pageUrl, scratch) => {
  const { pid, events, send, close } = launchChromium(join(scratch, 'profile'), [
    '--allow-file-access-from-files',
  ]);
  let tab: { targetId: string; sessionId: string; events: EngineViewEvents } | undefined;

  events.on('Runtime.bindingCalled', ({ payload }: { payload: string }, sessionId) => {
    if (tab && sessionId === tab.sessionId) tab.events.onText(payload);
  });
  events.on('Inspector.targetCrashed', (_, sessionId) => {
    if (tab && sessionId === tab.sessionId) tab.events.onTerminated();
  });
  if (process.env.ENGINE_LOG) {
    events.on('Runtime.exceptionThrown', (details) => console.error(JSON.stringify(details)));
    events.on('Runtime.consoleAPICalled', ({ args }: { args: { value?: unknown; description?: string }[] }) =>
      console.error(...args.map(({ value, description }) => value ?? description)),
    );
    events.on('Log.entryAdded', ({ entry }: { entry: { source: string; text: string } }) => {
      if (entry.source !== 'network') console.error(entry.text);
    });
  }

  async function load(viewEvents: EngineViewEvents) {
    const old = tab;
    tab = undefined;
    const { targetId } = await send<{ targetId: string }>('Target.createTarget', { url: 'about:blank' });
    const { sessionId } = await send<{ sessionId: string }>('Target.attachToTarget', {
      targetId,
      flatten: true,
    });
    const source = `window.ReactNativeWebView = { postMessage: ${BINDING} }`;
    tab = { targetId, sessionId, events: viewEvents };
    await Promise.all([
      old && send('Target.closeTarget', { targetId: old.targetId }),
      process.env.ENGINE_LOG && send('Log.enable', {}, sessionId),
      send('Page.enable', {}, sessionId),
      send('Runtime.enable', {}, sessionId),
      send('Runtime.addBinding', { name: BINDING }, sessionId),
      send('Page.addScriptToEvaluateOnNewDocument', { source }, sessionId),
    ]);
    await send('Page.navigate', { url: pageUrl }, sessionId);
  }

  /** The page may be gone before it answers. */
  const tell = (method: string, params = {}) =>
    void (tab && send(method, params, tab.sessionId).catch(() => undefined));

  return {
    pid,
    close,
    load: (viewEvents) => void load(viewEvents),
    run: (expression) => tell('Runtime.evaluate', { expression }),
  };
};
