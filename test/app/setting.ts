import { createStore } from 'zustand/vanilla';
import { houseAds } from '../../dev/stand-ins/HouseAds';
import { createStandInStore, type StoreAccount } from '../../dev/stand-ins/store';
import type { RateTable } from '../../src/core/currency/rate-table';
import type { Device } from '../../src/core/device';
import { openDatabase } from '../../src/core/storage/database';
import { failingProbes } from './failing-probes';

/** What a test hands in. The page keeps it as `window.testSetting`, where a test can change it later. */
export interface TestSetting {
  /** Stops the clock at this local time. */
  now?: string;
  store?: Partial<StoreAccount>;
  /** What the rate source answers. To go offline, use the browser context's `setOffline`. */
  rates?: RateTable | 'unreachable';
  photosDenied?: boolean;
  /** Starts with no connection, which `setOffline` cannot, since a browser downloads the app itself. */
  offline?: boolean;
  ads?: boolean;
  /** Probe checks that this phone fails, such as "image.write.avif". */
  failing?: string[];
  /** Leaves the probe to the app. Otherwise it starts with what the probe found when the tests began. */
  firstLaunch?: boolean;
}

async function storeFindings({ database, build }: Device) {
  const rows = (await (await fetch('/probe.json')).json()).map((row) => ({ ...row, build }));
  await (await openDatabase(database)).insertInto('capabilities').orIgnore().values(rows).execute();
}

export async function withSetting(device: Device, setting: TestSetting): Promise<Device> {
  if (!setting.firstLaunch) await storeFindings(device);
  return {
    ...device,
    now: () => (setting.now ? new Date(setting.now) : new Date()),
    store: createStandInStore(setting.store),
    online: setting.offline ? createStore(() => false) : device.online,
    adSlot: setting.ads ? houseAds : undefined,
    engineLink: failingProbes(device.engineLink, () => setting.failing ?? []),
    rateSource: {
      async fetchTable() {
        if (setting.rates === 'unreachable') throw new Error('The rate server cannot be reached.');
        return setting.rates ?? device.rateSource.fetchTable();
      },
    },
    pickers: {
      ...device.pickers,
      pickPhotos: async () => (setting.photosDenied ? 'denied' : device.pickers.pickPhotos()),
    },
  };
}
