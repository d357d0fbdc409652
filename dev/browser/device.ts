import { page } from '../../build/engine/assets';
import type { Device } from '../../src/core/device';
import { standInRateSource } from '../stand-ins/rates';
import { createStandInStore } from '../stand-ins/store';
import { standInHomeScreen, standInLinks } from '../stand-ins/system';
import { createBlobContents } from './contents';
import { browserCropper } from './cropper';
import { openBrowserDatabase } from './database';
import { blobOf, browserFiles } from './files';
import { createFrameLink } from './frame-link';
import { watchBrowserOnline } from './online';
import { browserPickers } from './pickers';
import { browserSharing } from './sharing';
import { browserSupport } from './support';

/** The real database and engine on a browser's files, with stand-ins for what only a phone has. */
export async function openBrowserDevice(): Promise<Device> {
  return {
    build: `${page} ${navigator.userAgent}`,
    now: () => new Date(),
    files: browserFiles,
    database: await openBrowserDatabase(),
    engineLink: createFrameLink(),
    contents: createBlobContents(blobOf),
    pickers: browserPickers,
    cropper: browserCropper,
    sharing: browserSharing,
    store: createStandInStore(),
    support: browserSupport,
    rateSource: standInRateSource,
    online: watchBrowserOnline(),
    links: standInLinks,
    homeScreen: standInHomeScreen,
  };
}
