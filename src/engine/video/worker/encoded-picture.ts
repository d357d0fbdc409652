import { VideoSample, type VideoTrackMetadata } from 'mediabunny';
import type { PictureEncoding } from '../../../core/video/encoding';
import { type Span, storedSize } from '../movie';
import { createCanvas } from './canvas';
import { createEncoder } from './encoder';
import { framesDuring, INSTANT } from './frames';
import type { Lane } from './lane';
import type { Reading } from './reading';

/** Decodes a span of the picture and encodes it as H.264, in square pixels and in standard range. */
export async function encodedPicture(reading: Reading, span: Span, encoding: PictureEncoding): Promise<Lane> {
  const { picture } = reading.movie;
  const size = storedSize(picture, encoding);
  const encoder = await createEncoder({ ...encoding, ...size });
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
