import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { Video } from 'react-native-compressor';
import type { Compressor } from '../core/device/compressor';
import sample from './compressor-sample.mp4';

export const phoneCompressor: Compressor = {
  async sample() {
    const asset = await Asset.fromModule(sample).downloadAsync();
    const { uri, name, size } = new File(asset.localUri ?? asset.uri);
    return { uri, name, size };
  },

  async compress({ uri }, { longSide, kbps, mute }, { signal, onProgress }) {
    if (signal.aborted) throw new Error('The compression was cancelled.');
    return Video.compress(
      uri,
      {
        compressionMethod: 'manual',
        maxSize: longSide,
        bitrate: Math.round(kbps * 1000),
        stripAudio: mute,
        // Without it, progress is reported for every frame.
        progressDivider: 1,
        getCancellationId: (id) => signal.addEventListener('abort', () => Video.cancelCompression(id)),
      },
      onProgress,
    );
  },
};
