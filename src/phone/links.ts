import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import type { Links } from '../core/device/system';
import { config } from './config';

export const phoneLinks: Links = {
  scheme: config.scheme,
  subscribe(listener) {
    function hear(url: string | null) {
      // Android can make the activity anew while JavaScript lives on, and the link must not then open again.
      clearInitialURL();
      // iOS also sends the address of a file that the user opens in the app folder.
      if (url?.toLowerCase().startsWith(`${config.scheme.toLowerCase()}:`)) listener(url);
    }
    const subscription = addEventListener('url', ({ url }) => hear(url));
    // Unlike `getInitialURL`, this also has a link that came after the launch, as a shortcut's does.
    hear(getLinkingURL());
    return () => subscription.remove();
  },
};
