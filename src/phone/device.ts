import { nativeApplicationVersion, nativeBuildVersion } from 'expo-application';
import * as iap from 'expo-iap';
import { Platform } from 'react-native';
import { page } from '../../build/engine/assets';
import { createServerSource } from '../core/currency/server-source';
import type { Device } from '../core/device';
import { createPhoneLink, type EngineView } from '../core/link/phone-link';
import { phoneCompressor } from './compressor';
import { config } from './config';
import { phoneContents } from './contents';
import { phoneCropper } from './cropper';
import { openPhoneDatabase } from './database';
import { engineFolder } from './engine-folder';
import { phoneFiles } from './files';
import { watchPhoneOnline } from './online';
import { removeExpiredPicks } from './picked-files';
import { phonePickers } from './pickers';
import { phoneSharing } from './sharing';
import { createPhoneStore } from './store';
import { phoneSupport } from './support';

export async function openPhoneDevice(engineView: EngineView): Promise<Device> {
  removeExpiredPicks();
  return {
    // The page's name carries a hash of the whole engine.
    build: [nativeApplicationVersion, nativeBuildVersion, page, Platform.OS, Platform.Version].join(' '),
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
  };
}
