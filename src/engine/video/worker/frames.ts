import type { VideoSample } from 'mediabunny';
import type { Size } from '../../../core/image/geometry';
import { Failure } from '../../../core/problems';
import { INSTANT, type Movie, type Span } from '../movie';
import { platformFrames } from './platform-frames';
import type { Reading } from './reading';
import { wasmDecodes, wasmFrames } from './wasm-frames';

const FIRST_FRAME_WITHIN_SECONDS = 0.2;
/** Xvid pads its end with frames that show nothing. */
const MOST_HELD_FRAMES = 3;
/** Where clips were joined, their times can overlap. Such frames follow each other this closely, to stay in sync. */
const OVERLAP = { step: 0.002, mostFrames: 16 };

/** The platform's decoder first. FFmpeg takes over where there is none, or from where it gives up. */
async function* decode(reading: Reading, span: Span, size: Size): AsyncGenerator<VideoSample> {
  const { picture } = reading.movie;
  const track = await reading.platformTrack();
  let reached = -Infinity;
  try {
    for await (const frame of track ? platformFrames(track, reading.movie, span, size) : []) {
      reached = frame.timestamp;
      yield frame;
    }
    if (reached > -Infinity) return;
  } catch {
    // Hardware refuses some whole files. If this one is damaged, FFmpeg will say so.
  }
  if (!wasmDecodes(picture))
    throw track ? new Failure('damaged') : new Failure('no-decoder', { codec: picture.codec });
  for await (const frame of wasmFrames(reading, { ...span, start: Math.max(reached, span.start) }, size)) {
    if (frame.timestamp > reached + INSTANT) yield frame;
    else frame.close();
  }
}

/** An AVI's frames are timed by counting them, so any that are lost only show as an early end. */
const lostFrames = ({ format, picture }: Movie, span: Span, reached: number) =>
  format === 'avi' &&
  span.end >= picture.end &&
  reached + MOST_HELD_FRAMES / picture.framesPerSecond < picture.end;

/**
 * The frames that are on screen during a span, in standard range and timed so that they fill it exactly. One that comes less than
 * `leastGap` after the last is left out. Each is closed when the next is asked for. `size` is a hint.
 */
export async function* framesDuring(
  reading: Reading,
  span: Span,
  size: Size,
  leastGap = 0,
): AsyncGenerator<VideoSample> {
  const end = span.end - INSTANT;
  // A picture often starts a little after its sound. Its first frame stands for the time before.
  const pastFirstFrame = Number(reading.movie.picture.stream.start_time ?? 0) + FIRST_FRAME_WITHIN_SECONDS;
  const decoded = { start: span.start + INSTANT, end: Math.max(end, pastFirstFrame) };
  let shown: VideoSample | undefined;
  let overlapping = 0;
  try {
    for await (const next of decode(reading, decoded, size)) {
      const last = shown?.timestamp ?? span.start;
      overlapping = last > span.start && next.timestamp < last + INSTANT ? overlapping + 1 : 0;
      if (overlapping > 0) next.setTimestamp(last + OVERLAP.step);
      reading.damaged ||= overlapping > OVERLAP.mostFrames;

      if (!shown || next.timestamp <= span.start + INSTANT) {
        next.setTimestamp(span.start);
      } else if (next.timestamp < end && next.timestamp - last >= leastGap) {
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
