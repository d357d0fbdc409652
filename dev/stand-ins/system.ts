import { createStore } from 'zustand/vanilla';
import type { LocalFile } from '../../src/core/device/files';
import type { HomeScreen, Links } from '../../src/core/device/system';
import type { HomeContent } from '../../src/core/widget/home-content';

interface SystemState {
  home: HomeContent | null;
  /** What another app is sharing now. */
  shared: LocalFile[] | null;
  /** Whether the share sheet has the limits of an iOS extension. */
  asExtension: boolean;
}

/** The phone around the app, for a browser. */
export const system = createStore<SystemState>(() => ({ home: null, shared: null, asExtension: false }));

const listeners = new Set<(url: string) => void>();

export const openLink = (url: string): void => listeners.forEach((listener) => listener(url));

export const standInLinks: Links = {
  scheme: 'offlineconverter',
  subscribe(listener) {
    listeners.add(listener);
    // A link after the page's own address, as in `/#offlineconverter://units`, plays one that launches the app.
    if (location.hash) listener(location.hash.slice(1));
    return () => void listeners.delete(listener);
  },
};

export const standInHomeScreen: HomeScreen = {
  show: (home) => Promise.resolve(system.setState({ home })),
};
