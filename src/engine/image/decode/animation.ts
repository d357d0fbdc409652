import { areaOf, UPRIGHT } from '../../../core/image/geometry';
import { Failure } from '../../../core/problems';
import type { Task } from '../../domain';
import { joined } from '../../io/bytes';
import { mapAhead } from '../../workers/ahead';
import type { Animation, StoredFrame } from '../containers/description';
import { intoPixels } from '../pixels/canvas';
import { createCompositor } from '../pixels/frames';
import type { Subject } from '../subject';
import { withPictureWorker } from '../workers';
import { bareFile } from './bare';
import { type Decoded, uprightPixels } from './decoded';

/** Some GIFs have frames that run past their screen, but none by this many times its area. */
const MOST_OVERHANG = 4;

interface Frame extends Decoded {
  delayMs: number;
}

/** Each frame as it is seen. Up to `ahead` are decoded at once. */
export async function* decodeFrames(
  subject: Subject,
  { frames, frameCount }: Animation,
  task: Task,
  ahead: number,
): AsyncGenerator<Frame> {
  const { format, orientation } = subject;
  if (!frames) {
    const bytes = await bareFile(subject);
    const held = { width: subject.width, height: subject.height * frameCount };
    const all = await withPictureWorker(task, (worker) => worker.decodeFrames(bytes, format), held);
    for (const { picture, ...frame } of all)
      yield {
        ...uprightPixels(picture, subject),
        ...frame,
        orientation: format === 'avif' ? UPRIGHT : orientation,
      };
    return;
  }

  async function decodeStored(frame: StoredFrame) {
    if (areaOf(frame.rect) > MOST_OVERHANG * areaOf(subject)) throw new Failure('damaged');
    const file = { bytes: joined(frame.still), format, hasAlpha: true };
    return { frame, patch: (await withPictureWorker(task, (worker) => worker.decodeFile(file))).picture };
  }

  const compose = createCompositor(subject);
  for await (const { frame, patch } of mapAhead(await frames(), ahead, decodeStored))
    yield {
      ...uprightPixels(compose(intoPixels(patch), frame), subject),
      orientation,
      delayMs: frame.delayMs,
    };
}
