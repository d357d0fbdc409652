import { Asset } from 'expo-asset';
import { files, page } from '../../build/engine/assets';
import type { EngineLink, PageMessage } from '../../src/core/link/protocol';
import { blobOf } from './files';

async function download(name: string): Promise<Response> {
  const asset = files[name];
  const response = asset === undefined ? undefined : await fetch(Asset.fromModule(asset).uri);
  if (!response?.ok) throw new Error(`The engine has no file ${name}.`);
  return response;
}

/** The browser's link: the page that ships on phones, in a hidden frame, with files handed over as blobs. */
export function createFrameLink(): EngineLink {
  const shipped = new Map<string, string>();
  let frame: HTMLIFrameElement | undefined;

  async function load() {
    frame?.remove();
    frame = Object.assign(document.createElement('iframe'), { title: 'Engine', hidden: true });
    frame.srcdoc = await (await download(page)).text();
    document.body.append(frame);
  }

  return {
    connect(listener) {
      window.addEventListener('message', ({ source, data }) => {
        if (source && source === frame?.contentWindow) listener.onMessage(data as PageMessage);
      });
      void load();
    },
    send: (message) => frame?.contentWindow?.postMessage(message),
    restart: () => void load(),
    sourceOf: async (file) => ({ ...file, blob: await blobOf(file.uri) }),
    async shippedUrl(name) {
      const url = shipped.get(name) ?? URL.createObjectURL(await (await download(name)).blob());
      shipped.set(name, url);
      return url;
    },
  };
}
