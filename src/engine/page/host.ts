import type { Chunk } from '../../core/device/files';
import type { HostMessage, PageMessage, PartMessage } from '../../core/link/protocol';
import { CHUNK_SEPARATOR, PHONE_PATHS } from '../../core/link/protocol';
import { toDataUrl } from '../io/data-url';
import { loadBytes } from '../io/xhr';

declare global {
  interface Window {
    ReactNativeWebView: { postMessage(text: string): void };
    readInbox(): void;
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

/** How often the page looks for messages by itself, for when the host's nudges are held back. */
const LOOK_MS = { busy: 50, idle: 1000 };

function phoneHost({ receive, isBusy }: HostListener): Host {
  const post: Host['post'] = (message) => window.ReactNativeWebView.postMessage(toText(message));
  let sequence = 0;
  let reading = Promise.resolve();
  let nextLook: ReturnType<typeof setTimeout> | undefined;

  async function readInbox() {
    for (let bytes; (bytes = await loadBytes(PHONE_PATHS.message(sequence)));) {
      post({ type: 'release', path: PHONE_PATHS.message(sequence++) });
      receive(JSON.parse(new TextDecoder().decode(bytes)) as HostMessage);
    }
    clearTimeout(nextLook);
    nextLook = setTimeout(() => window.readInbox(), isBusy() ? LOOK_MS.busy : LOOK_MS.idle);
  }

  window.readInbox = () => void (reading = reading.then(readInbox));
  window.readInbox();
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
