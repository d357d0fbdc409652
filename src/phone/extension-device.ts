import { openDatabaseAsync } from 'expo-sqlite';
import { createStore } from 'zustand/vanilla';
import type { Device } from '../core/device';
import type { EngineLink } from '../core/link/protocol';
import { Failure } from '../core/problems';
import { phoneBuild } from './build';
import { phoneContents } from './contents';
import { phoneFiles } from './files';
import { promised } from '../core/promised';
import { saveToPhotos } from './save-to-photos';
import { iosBridge } from './system-bridge';

const needsApp = () => Promise.reject(new Failure('needs-app'));

/**
 * What an iOS extension has of a phone. The pickers, the cropper and the store need the app's window, and the video
 * compressor would work within the extension's 120 MB, which the engine's own process does not.
 */
export async function openExtensionDevice(engineLink: EngineLink): Promise<Device> {
  return {
    build: phoneBuild(),
    now: () => new Date(),
    files: phoneFiles,
    database: await openDatabaseAsync(':memory:', { useNewConnection: true }),
    engineLink,
    contents: phoneContents,
    // react-native-share refuses to open in an extension.
    sharing: { share: promised((files) => iosBridge.shareOnward(files.map(({ uri }) => uri))), saveToPhotos },
    pickers: { pickFiles: needsApp, pickPhotos: needsApp },
    cropper: { crop: needsApp },
    store: {
      price: needsApp,
      buy: needsApp,
      ownsPro: needsApp,
      restore: needsApp,
      onPurchase: () => undefined,
    },
    support: { version: '', system: '', feedbackAddress: '', compose: needsApp, rate: needsApp },
    rateSource: { fetchTable: needsApp },
    online: createStore(() => false),
  };
}
