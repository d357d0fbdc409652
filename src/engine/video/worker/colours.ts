import type { InputVideoTrack } from 'mediabunny';
import type { ProbedStream } from '../../ffmpeg/probed';

const SMALLEST_HD_SIDE = 1280;

/** Players take an untagged video to be BT.709 when it is HD, and BT.601 when it is smaller. */
export function matrixOf({ color_space, width = 0, height = 0 }: ProbedStream) {
  return (color_space ? color_space === 'bt709' : Math.max(width, height) >= SMALLEST_HD_SIDE)
    ? 'bt709'
    : 'smpte170m';
}

export const standardColours = (matrix: VideoMatrixCoefficients, fullRange = false): VideoColorSpaceInit => ({
  primaries: 'bt709',
  transfer: 'bt709',
  matrix,
  fullRange,
});

export const isPq = ({ color_transfer }: ProbedStream): boolean => color_transfer === 'smpte2084';

export function hdrColours(stream: ProbedStream): VideoColorSpaceInit {
  const transfer = isPq(stream) ? 'pq' : 'hlg';
  // TypeScript's names for colour spaces lack these.
  return { primaries: 'bt2020', transfer, matrix: 'bt2020-ncl', fullRange: false } as object;
}

/** mediabunny tells the decoder that every untagged video is BT.709, which shifts the colours of a small one. */
export function withUsualColours(track: InputVideoTrack, stream: ProbedStream): InputVideoTrack {
  if (stream.color_space ?? stream.color_transfer) return track;
  const colorSpace = standardColours(matrixOf(stream), stream.color_range === 'pc');
  const getDecoderConfig = async () => ({ ...(await track.getDecoderConfig()), colorSpace });
  return Object.assign(Object.create(track) as InputVideoTrack, { getDecoderConfig });
}
