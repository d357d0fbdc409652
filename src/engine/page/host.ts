import type { Chunk } from '../../core/device/files';
import type { HostMessage, PageMessage, PartMessage } from '../../core/link/protocol';
import { CHUNK_SEPARATOR, PHONE_PATHS } from '../../core/link/protocol';
import { toDataUrl } from '../io/data-url';
import { loadBytes } from '../io/xhr';

declare global {
  interface Window {
    ReactNativeWebView: { postMessage(text: string): void };
    /** Takes the host's message of this number, if it is the next one. */
    deliver(sequence: number, json: string): void;
  }
}

/** The page's end of the link. */
export interface Host {
  post(message: PageMessage | PartMessage): void;
  toChunk(bytes: Uint8Array<ArrayBuffer>): Chunk | Promise<Chunk>;
}

interface HostListener {
  receive: (message: HostMessage) => void;
  isBusy: () => boolean;
}

export function connectHost(listener: HostListener): Host {
  return window.parent === window ? phoneHost(listener) : frameHost(listener);
}

function frameHost({ receive }: HostListener): Host {
  window.addEventListener('message', ({ source, data }) => {
    if (source === window.parent) receive(data as HostMessage);
  });
  return {
    post(message) {
      const transfer =
        message.type === 'write' && typeof message.chunk !== 'string' ? [message.chunk.buffer] : [];
      window.parent.postMessage(message, { transfer });
    },
    toChunk: (bytes) => bytes,
  };
}

/** How often the page looks for messages by itself, for when the host's scripts are held back. */
const LOOK_MS = { busy: 50, idle: 1000 };

function phoneHost({ receive, isBusy }: HostListener): Host {
  const post: Host['post'] = (message) => window.ReactNativeWebView.postMessage(toText(message));
  let next = 0;
  let nextLook: ReturnType<typeof setTimeout> | undefined;

  function lookIn(ms: number) {
    clearTimeout(nextLook);
    nextLook = setTimeout(() => void look(), ms);
  }

  async function look() {
    const sequence = next;
    const bytes = await loadBytes(PHONE_PATHS.message(sequence));
    if (bytes) window.deliver(sequence, new TextDecoder().decode(bytes));
    lookIn(bytes ? 0 : LOOK_MS[isBusy() ? 'busy' : 'idle']);
  }

  window.deliver = (sequence, json) => {
    if (sequence !== next) return;
    post({ type: 'release', path: PHONE_PATHS.message(next++) });
    receive(JSON.parse(json) as HostMessage);
    lookIn(LOOK_MS.busy);
  };
  lookIn(LOOK_MS.busy);
  return { post, toChunk: toBase64 };
}

function toText(message: PageMessage | PartMessage): string {
  if (message.type !== 'write') return JSON.stringify(message);
  const { chunk, ...rest } = message;
  return JSON.stringify(rest) + CHUNK_SEPARATOR + String(chunk);
}

async function toBase64(bytes: Uint8Array<ArrayBuffer> & { toBase64?: () => string }): Promise<string> {
  // `toBase64` came with iOS 18.2 and Android's WebView 140.
  if (bytes.toBase64) return bytes.toBase64();
  const url = await toDataUrl(new Blob([bytes]));
  return url.slice(url.indexOf(',') + 1);
}
