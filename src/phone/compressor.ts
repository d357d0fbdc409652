import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { Video } from 'react-native-compressor';
import type { Compressor } from '../core/device/compressor';
import { compressInTurn } from './compress-in-turn';
import sample from './compressor-sample.mp4';
import { discard } from './file-access';

/** On Android the library writes straight into the cache, under a UUID. */
const RESULT_NAME = /^[\da-f-]{36}\.mp4$/;

export const phoneCompressor: Compressor = {
  async sample() {
    const asset = await Asset.fromModule(sample).downloadAsync();
    const { uri, name, size } = new File(asset.localUri ?? asset.uri);
    return { uri, name, size };
  },
  compress: compressInTurn(Video, (uri) => discard(new File(uri))),
};

/** The library leaves its file behind when it is cancelled or killed, and never says what it is called. */
export function removeUnfinishedCompressions(): void {
  for (const entry of Paths.cache.list()) if (RESULT_NAME.test(entry.name)) entry.delete();
}
