import { Failure } from '../../../core/problems';
import type { PictureEncoding } from '../../../core/video/encoding';

/** High, Main and Baseline, best first. Android promises only the last. */
const PROFILES = ['avc1.6400', 'avc1.4d00', 'avc1.4200'];
const MACROBLOCK_SIDE = 16;
/** From table A-1 of H.264, in macroblocks. */
const LEVELS = [
  { id: '1f', frame: 3600, second: 108_000 },
  { id: '28', frame: 8192, second: 245_760 },
  { id: '2a', frame: 8704, second: 522_240 },
  { id: '33', frame: 36_864, second: 983_040 },
];
const HIGHEST_LEVEL = '34';

/** The lowest level that holds the picture, since a phone refuses a level that is above its own. */
function levelFor({ width, height, framesPerSecond }: PictureEncoding): string {
  const blocks = Math.ceil(width / MACROBLOCK_SIDE) * Math.ceil(height / MACROBLOCK_SIDE);
  const level = LEVELS.find(({ frame, second }) => blocks <= frame && blocks * framesPerSecond <= second);
  return level?.id ?? HIGHEST_LEVEL;
}

export const isSupported = (config: VideoEncoderConfig): Promise<boolean> =>
  VideoEncoder.isConfigSupported(config).then(
    ({ supported = false }) => supported,
    () => false,
  );

/** The best H.264 that the platform encodes at this size. */
export async function encoderConfigFor(encoding: PictureEncoding): Promise<VideoEncoderConfig> {
  const { width, height, framesPerSecond: framerate, kbps } = encoding;
  const size = { width, height, displayWidth: width, displayHeight: height };
  for (const profile of PROFILES) {
    const config = {
      ...size,
      framerate,
      bitrate: Math.round(kbps * 1000),
      codec: profile + levelFor(encoding),
    };
    if (await isSupported(config)) return config;
  }
  throw new Failure('cannot-encode-size', { width, height });
}
