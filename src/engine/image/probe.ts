import type { ImageFormat, ImageTarget } from '../../core/formats/image';
import type { Task } from '../domain';
import { inputInMemory } from '../input-in-memory';
import { type Bytes, joined } from '../io/bytes';
import { trialTask } from '../trial';
import { decodePage } from './decode/page';
import { render } from './encode/render';
import { intoPixels } from './pixels/canvas';
import { oriented } from './pixels/orient';
import { isSamplePicture, loadSample } from './samples';
import { openSubject } from './subject';

async function requireSample(bytes: Bytes, format: ImageFormat, task: Task): Promise<void> {
  const subject = await openSubject(inputInMemory(bytes, format), task);
  const { picture, orientation } = await decodePage(subject, subject, task);
  if (!isSamplePicture(oriented(intoPixels(picture), orientation)))
    throw new Error('The sample came out wrong.');
}

export async function probeRead(format: ImageFormat, task: Task): Promise<void> {
  await requireSample(await loadSample(format), format, task);
}

/** Converts a sample as any picture would be, then reads the result. */
export async function probeWrite(target: ImageTarget, task: Task): Promise<void> {
  const subject = await openSubject(inputInMemory(await loadSample('png'), 'png'), task);
  const { parts } = await render({ subject, target, options: {}, task: trialTask(task) }, subject);
  await requireSample(joined(parts), target, task);
}
