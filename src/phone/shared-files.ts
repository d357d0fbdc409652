import type { LocalFile } from '../core/device/files';

/** A provider's name, which may follow a profile's number. An escaped one is refused, since Android would decode it. */
const DOCUMENT = /^content:\/\/(?:\d+@)?([\w.-]+)\//;

/**
 * Any app can send a share, with any address in it. Only another app's document is the user's to hand over: a path, or
 * a document of this app's own, would be read with this app's rights.
 */
export function lentByAnotherApp(shared: LocalFile[], appId: string): LocalFile[] {
  return shared.filter(({ uri }) => {
    const provider = DOCUMENT.exec(uri)?.[1];
    return provider !== undefined && !`${provider}.`.startsWith(`${appId}.`);
  });
}
