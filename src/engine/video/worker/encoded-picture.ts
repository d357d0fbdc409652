import { Quality, VideoSample, VideoSampleSource, type VideoTrackMetadata } from 'mediabunny';
import type { PictureEncoding } from '../../../core/video/encoding';
import { pixelsOf } from '../../../core/video/picture-size';
import { type Span, storedSize } from '../movie';
import { createCanvas } from './canvas';
import { framesDuring, INSTANT } from './frames';
import type { Lane } from './lane';
import type { Reading } from './reading';

const KEY_FRAME_SECONDS = 4;
const HIGH_PROFILE = 'avc1.6400';
const MACROBLOCK_PIXELS = 256;
/** From table A-1 of H.264, in macroblocks. The last level is for whatever passes the others. */
const LEVELS = [
  { id: '1f', frame: 3600, second: 108_000 },
  { id: '28', frame: 8192, second: 245_760 },
  { id: '2a', frame: 8704, second: 522_240 },
  { id: '33', frame: 36_864, second: 983_040 },
];
const HIGHEST_LEVEL = '34';

/** The lowest level that holds the picture, since a phone refuses a level that is above its own. */
function codecStringFor({ width, height, framesPerSecond }: PictureEncoding): string {
  const padded = (length: number) => Math.ceil(length / 16) * 16;
  const blocks = pixelsOf({ width: padded(width), height: padded(height) }) / MACROBLOCK_PIXELS;
  const level = LEVELS.find(({ frame, second }) => blocks <= frame && blocks * framesPerSecond <= second);
  return HIGH_PROFILE + (level?.id ?? HIGHEST_LEVEL);
}

function createEncoder(encoding: PictureEncoding): VideoSampleSource {
  const { width, height, framesPerSecond, kbps } = encoding;
  return new VideoSampleSource({
    codec: 'avc',
    fullCodecString: codecStringFor(encoding),
    quality: new Quality({ bitrate: Math.round(kbps * 1000) }),
    keyFrameInterval: KEY_FRAME_SECONDS,
    sizeChangeBehavior: 'passThrough',
    // An encoder scales the frames that it is given, at twice the speed of mediabunny's way through a canvas.
    // mediabunny has no option for that, but uses the configuration that it shows here.
    onEncoderConfig: (config) =>
      Object.assign(config, {
        width,
        height,
        displayWidth: width,
        displayHeight: height,
        framerate: framesPerSecond,
      }),
  });
}

/** Decodes a span of the picture and encodes it as H.264, in square pixels and in standard range. */
export async function encodedPicture(reading: Reading, span: Span, encoding: PictureEncoding): Promise<Lane> {
  const { picture } = reading.movie;
  const size = storedSize(picture, encoding);
  const encoder = createEncoder({ ...encoding, ...size });
  const context = picture.hdr ? createCanvas(size) : undefined;

  function inStandardRange(frame: VideoSample) {
    if (!context) return frame.clone();
    frame.drawWithFit(context, { fit: 'fill', rotation: 0, flip: false });
    return new VideoSample(context.canvas, { timestamp: frame.timestamp, duration: frame.duration });
  }

  const thinned = encoding.framesPerSecond < picture.framesPerSecond;
  const leastGap = thinned ? 1 / encoding.framesPerSecond - 0.5 / picture.framesPerSecond : INSTANT;
  const end = picture.end > span.start ? Math.min(picture.end, span.end) : span.end;
  const frames = framesDuring(reading, { ...span, end }, encoding, leastGap);
  const first = await frames.next();
  const turn: VideoTrackMetadata = first.done
    ? {}
    : { rotation: first.value.rotation, flip: first.value.flip };

  async function* steps() {
    try {
      for (let next = first; !next.done; next = await frames.next()) {
        const frame = inStandardRange(next.value);
        frame.setTimestamp(frame.timestamp - span.start);
        await encoder.add(frame).finally(() => frame.close());
        yield frame.timestamp;
      }
      encoder.close();
    } finally {
      await frames.return(undefined);
    }
  }
  return { addTo: (output) => output.addVideoTrack(encoder, turn), steps: steps() };
}
