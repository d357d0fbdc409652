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

export const transferOf = ({ color_transfer }: ProbedStream) =>
  color_transfer === 'smpte2084' ? 'pq' : 'hlg';

export function hdrColours(stream: ProbedStream): VideoColorSpaceInit {
  const transfer = transferOf(stream);
  // TypeScript's names for colour spaces lack these.
  return { primaries: 'bt2020', transfer, matrix: 'bt2020-ncl', fullRange: false } as object;
}
