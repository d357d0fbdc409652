import { type VideoSample, VideoSampleSink } from 'mediabunny';
import type { Size } from '../../../core/image/geometry';
import { Failure } from '../../../core/problems';
import type { Movie, Span } from '../movie';
import { withUsualColours } from './colours';
import type { Reading } from './reading';
import { toneMapped } from './tone-map';
import { wasmFrames } from './wasm-frames';

/** Times this close are the same: Matroska and FLV count in milliseconds. */
export const INSTANT = 0.0006;
const FIRST_FRAME_WITHIN_SECONDS = 0.2;
/** Xvid pads its end with frames that show nothing. */
const MOST_HELD_FRAMES = 3;

/** The platform's decoder first. FFmpeg takes over where there is none, or from where it gives up. */
async function* decode(reading: Reading, { start, end }: Span, size: Size): AsyncGenerator<VideoSample> {
  const { picture, drawnWashedOut } = reading.movie;
  const track = picture.interlaced ? undefined : reading.directPicture;
  const hasDecoder = await track?.canDecode().catch(() => false);
  let reached: number | undefined;
  try {
    if (track && hasDecoder) {
      const frames = new VideoSampleSink(withUsualColours(track, picture.stream)).samples(start, end);
      for await (const frame of drawnWashedOut ? toneMapped(frames, picture, size) : frames) {
        reached = frame.timestamp;
        yield frame;
      }
      if (reached !== undefined) return;
    }
  } catch {
    // Hardware refuses some whole files. If this one is damaged, FFmpeg will say so.
  }
  // FFmpeg has no AV1 decoder to ask.
  if (hasDecoder && picture.stream.codec_name === 'av1') throw new Failure('damaged');
  yield* wasmFrames(reading, { start: reached ?? start, end }, size);
}

/** An AVI's frames are timed by counting them, so any that are lost only show as an early end. */
const lostFrames = ({ format, picture }: Movie, span: Span, reached: number) =>
  format === 'avi' &&
  span.end >= picture.end &&
  reached + MOST_HELD_FRAMES / picture.framesPerSecond < picture.end;

/**
 * The frames that are on screen during a span, timed so that they fill it exactly. One that comes less than
 * `leastGap` after the last is left out. Each is closed when the next is asked for. `size` is a hint.
 */
export async function* framesDuring(
  reading: Reading,
  span: Span,
  size: Size,
  leastGap = INSTANT,
): AsyncGenerator<VideoSample> {
  const end = span.end - INSTANT;
  // A picture often starts a little after its sound. Its first frame stands for the time before.
  const pastFirstFrame = Number(reading.movie.picture.stream.start_time ?? 0) + FIRST_FRAME_WITHIN_SECONDS;
  const decoded = { start: span.start + INSTANT, end: Math.max(end, pastFirstFrame) };
  let shown: VideoSample | undefined;
  try {
    for await (const next of decode(reading, decoded, size)) {
      if (!shown || next.timestamp <= span.start + INSTANT) {
        next.setTimestamp(span.start);
      } else if (next.timestamp < end && next.timestamp - shown.timestamp >= leastGap) {
        shown.setDuration(next.timestamp - shown.timestamp);
        yield shown;
      } else {
        next.close();
        continue;
      }
      shown?.close();
      shown = next;
    }
    if (!shown) throw new Failure('damaged');
    reading.damaged ||= lostFrames(reading.movie, span, shown.timestamp + shown.duration + leastGap);
    shown.setDuration(span.end - shown.timestamp);
    yield shown;
  } finally {
    shown?.close();
  }
}
