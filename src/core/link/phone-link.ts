import pLimit from 'p-limit';
import type { Excerpt } from '../device/excerpt';
import { openingOf, openingPart, sourcesOf } from './opening';
import { type Call, type EngineLink, type LinkListener, type PartMessage, PHONE_PATHS } from './protocol';
import { readMessage } from './read-message';

/** The one folder that the engine page may read. Paths are relative to it. */
export interface EngineFolder {
  /** Makes the folder with the page in it, and an empty exchange folder. The system may have removed any of it. */
  prepare(): Promise<void>;
  /** Copies one of the engine's files here unless it is here already. */
  unpack(name: string): Promise<void>;
  writeText(path: string, text: string): Promise<void>;
  /** Rejects when the file no longer holds all of it. */
  writeExcerpt(path: string, excerpt: Excerpt): Promise<void>;
  rename(from: string, to: string): Promise<void>;
  /** A file that is already gone is no error. */
  remove(path: string): Promise<void>;
}

export interface EngineViewEvents {
  /** What the page passed to `window.ReactNativeWebView.postMessage`. */
  onText(text: string): void;
  onTerminated(): void;
}

/** The hidden WebView. */
export interface EngineView {
  /** Loads the folder's page in a new view. The view that it replaces is never heard again. */
  load(events: EngineViewEvents): void;
  /** Runs a script in the page, unless the system holds it back. */
  run(script: string): void;
}

/**
 * The link to the engine in a WebView. Bytes go in as files, which the page reads by XHR, since whatever is posted to
 * it is compiled as a script, which is slow and never freed. Messages are small, and go both ways at once: as a script,
 * which is quicker, and as a file, because Android holds scripts back while the app is in the background.
 */
export function createPhoneLink(folder: EngineFolder, view: EngineView): EngineLink {
  const handedOver = new Set<string>();
  const inOrder = pLimit(1);
  let listener: LinkListener;
  let sent = 0;

  /** The page polls for the name, so the file takes it only when it is whole. */
  async function deliver(path: string, write: (draft: string) => Promise<void>) {
    const draft = `${path}.draft`;
    try {
      await write(draft);
      await folder.rename(draft, path);
    } catch (error) {
      await folder.remove(draft);
      throw error;
    }
  }

  async function serve(message: PartMessage) {
    if (message.type === 'release') return folder.remove(message.path);
    if (!handedOver.has(message.uri)) return;
    await deliver(PHONE_PATHS.part(message.part), (draft) => folder.writeExcerpt(draft, message)).catch(
      (error: unknown) => listener.onUnreadable(message.uri, error),
    );
  }

  async function sendOpening(call: number, request: Call) {
    for (const source of sourcesOf(request).slice(0, 1))
      await serve({
        type: 'part',
        part: openingPart(call),
        uri: source.uri,
        ranges: [openingOf(request, source)],
      });
  }

  function onText(text: string) {
    const message = readMessage(text);
    // To pass over it could leave a call unanswered, or an output without a piece.
    if (!message) replacePage();
    else if (message.type === 'part' || message.type === 'release')
      inOrder(serve, message).catch(replacePage);
    else listener.onMessage(message);
  }

  function load() {
    // A folder that cannot be made leaves the page silent, which the client answers with a restart.
    inOrder(async () => {
      await folder.prepare();
      sent = 0;
      view.load({ onText, onTerminated: replacePage });
    }).catch(() => undefined);
  }

  function replacePage() {
    listener.onLost();
    load();
  }

  return {
    connect(connected) {
      listener = connected;
      load();
    },
    send(message) {
      inOrder(async () => {
        const json = JSON.stringify(message);
        view.run(`window.deliver?.(${sent}, ${JSON.stringify(json)}); true`);
        if (message.type === 'call') await sendOpening(message.call, message);
        await deliver(PHONE_PATHS.message(sent++), (draft) => folder.writeText(draft, json));
      }).catch(replacePage);
    },
    restart: load,
    sourceOf({ uri, name, size }) {
      handedOver.add(uri);
      return Promise.resolve({ uri, name, size });
    },
    async shippedUrl(name) {
      await folder.unpack(name);
      return name;
    },
  };
}
