import { createStandInStore, type StoreAccount } from '../../dev/stand-ins/store';
import type { RateTable } from '../../src/core/currency/rate-table';
import type { Device } from '../../src/core/device';

/** What a test hands in. The page keeps it as `window.testSetting`, where a test can change it later. */
export interface TestSetting {
  /** Stops the clock at this local time. */
  now?: string;
  store?: Partial<StoreAccount>;
  /** What the rate source answers. To go offline, use the browser context's `setOffline`. */
  rates?: RateTable | 'unreachable';
  photosDenied?: boolean;
}

export function withSetting(device: Device, setting: TestSetting): Device {
  return {
    ...device,
    now: () => (setting.now ? new Date(setting.now) : new Date()),
    store: createStandInStore(setting.store),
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
