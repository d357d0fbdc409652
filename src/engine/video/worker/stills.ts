import type { Stills } from '../../../core/video/stills';
import { encodeCanvas, readCanvas } from '../../image/pixels/canvas';
import type { Bytes } from '../../io/bytes';
import { INSTANT, storedSize } from '../movie';
import { createCanvas } from './canvas';
import { framesDuring } from './frames';
import { Planes } from './planes';
import type { Reading } from './reading';

export interface StillsJob extends Stills {
  form: 'jpeg' | 'rgba';
}

const JPEG_QUALITY = 92;
/** About the distance between key frames: past it, seeking is quicker than decoding on. */
const SEEK_PAST_SECONDS = 3;

/** Splits ascending times into runs that are each decoded in one go. */
function runsOf(times: number[]): number[][] {
  const starts = times.flatMap((time, i) =>
    time - (times[i - 1] ?? -Infinity) > SEEK_PAST_SECONDS ? [i] : [],
  );
  return starts.map((start, i) => times.slice(start, starts[i + 1]));
}

/** The upright picture that is on screen at each time. */
export async function* stillsOf(reading: Reading, { times, size, form }: StillsJob): AsyncGenerator<Bytes> {
  const { span, picture } = reading.movie;
  const context = createCanvas(size);
  const planes = new Planes();
  for (const run of runsOf(times.map((time) => Math.min(span.start + time, picture.end)))) {
    const during = { start: run[0] ?? 0, end: (run.at(-1) ?? 0) + 3 * INSTANT };
    let taken = 0;
    for await (const frame of framesDuring(reading, during, size)) {
      for (; (run[taken] ?? Infinity) + INSTANT < frame.timestamp + frame.duration; taken += 1) {
        const reduced = await planes.reduced(frame.clone(), storedSize(picture, size));
        reduced.drawWithFit(context, { fit: 'fill' });
        reduced.close();
        yield form === 'rgba'
          ? readCanvas(context).data
          : await encodeCanvas(context.canvas, 'image/jpeg', JPEG_QUALITY);
      }
    }
  }
}
