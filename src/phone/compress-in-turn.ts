import pLimit from 'p-limit';
import type { VideoCompressorType } from 'react-native-compressor';
import { deferred } from '../core/deferred';
import type { Compressor } from '../core/device/compressor';

type Compress = Compressor['compress'];

const cancelled = () => new Error('The compression was cancelled.');

/** Compresses one video at a time, since on Android a cancellation stops every compression that is running. */
export function compressInTurn(video: VideoCompressorType, remove: (uri: string) => void): Compress {
  const inTurn = pLimit(1);

  const compress: Compress = ({ uri }, { longSide, kbps, mute }, { signal, onProgress }) => {
    if (signal.aborted) throw cancelled();
    // On Android, a compression that is cancelled as it starts or ends never settles.
    const result = deferred<string>();
    let id = '';

    function cancel() {
      video.cancelCompression(id);
      result.reject(cancelled());
    }

    signal.addEventListener('abort', cancel);
    video
      .compress(
        uri,
        {
          compressionMethod: 'manual',
          maxSize: longSide,
          bitrate: Math.round(kbps * 1000),
          stripAudio: mute,
          // Without it, progress is reported for every frame.
          progressDivider: 1,
          getCancellationId: (given) => (id = given),
        },
        // A cancellation is lost if it comes while the library is still opening the video.
        (fraction) => (signal.aborted ? cancel() : onProgress?.(fraction)),
      )
      .then((made) => (signal.aborted ? remove(made) : result.resolve(made)))
      .catch(result.reject);
    return result.promise.finally(() => signal.removeEventListener('abort', cancel));
  };

  return async (file, request, control) => {
    // A document is read where it lies only when there is no room for a copy, and the library would make one.
    if (file.uri.startsWith('content:')) throw new Error('The compressor takes no document.');
    return inTurn(compress, file, request, control);
  };
}
