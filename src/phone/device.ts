import { Paths } from 'expo-file-system';
import * as iap from 'expo-iap';
import { Platform } from 'react-native';
import { createServerSource } from '../core/currency/server-source';
import type { Device } from '../core/device';
import { createPhoneLink, type EngineView } from '../core/link/phone-link';
import { phoneBackground } from './background';
import { phoneBuild } from './build';
import { phoneCompressor, removeUnfinishedCompressions } from './compressor';
import { config } from './config';
import { phoneContents } from './contents';
import { phoneCropper } from './cropper';
import { iosDatabaseFolder, openPhoneDatabase } from './database';
import { engineFolder } from './engine-folder';
import { phoneFiles } from './files';
import { androidHomeScreen, iosHomeScreen } from './home-screen';
import { phoneLinks } from './links';
import { watchPhoneOnline } from './online';
import { removeExpiredPicks } from './picked-files';
import { phonePickers } from './pickers';
import { openSharedFolder } from './shared-folder';
import { phoneSharing } from './sharing';
import { createPhoneStore } from './store';
import { phoneSupport } from './support';
import { iosBridge } from './system-bridge';

function openIosParts(): Pick<Device, 'homeScreen' | 'sharedFolder'> {
  // At every launch, since some file operations take the mark off. Android's manifest turns backup off as a whole.
  for (const folder of [Paths.document.uri, iosDatabaseFolder()]) iosBridge.keepOutOfBackup(folder);
  const sharedFolder = openSharedFolder();
  return { sharedFolder, homeScreen: iosHomeScreen(sharedFolder) };
}

export async function openPhoneDevice(engineView: EngineView): Promise<Device> {
  removeExpiredPicks();
  removeUnfinishedCompressions();
  const platformParts = Platform.OS === 'ios' ? openIosParts() : { homeScreen: androidHomeScreen };
  return {
    ...platformParts,
    build: phoneBuild(),
    now: () => new Date(),
    files: phoneFiles,
    database: await openPhoneDatabase(),
    engineLink: createPhoneLink(engineFolder, engineView),
    contents: phoneContents,
    compressor: phoneCompressor,
    pickers: phonePickers,
    cropper: phoneCropper,
    sharing: phoneSharing,
    store: createPhoneStore(iap, config.extra.proProductId),
    support: phoneSupport,
    rateSource: createServerSource(config.extra.ratesUrl),
    online: watchPhoneOnline(),
    links: phoneLinks,
    background: phoneBackground,
  };
}
