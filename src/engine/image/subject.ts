import { sumBy } from '../../core/arithmetic';
import type { ImageFormat } from '../../core/formats/image';
import { areaOf, type Size } from '../../core/image/geometry';
import { assertPictureArea, LIMITS, MEGAPIXEL } from '../../core/limits';
import { Failure } from '../../core/problems';
import type { EngineInput, Task } from '../domain';
import { joined } from '../io/bytes';
import type { Description, Page } from './containers/description';
import { bareJpeg } from './containers/jpeg';
import { openPictureFile, type PictureFile } from './containers/picture-file';
import { describe } from './describe';
import { isProfile } from './metadata/profile';
import { withPictureWorker } from './workers';

/** A picture file that has been described, and is within the limits. */
export interface Subject extends Description {
  format: ImageFormat;
  file: PictureFile;
  pages: Page[];
}

export const frameCountOf = ({ animation }: Subject): number => animation?.frameCount ?? 1;

export function requireWithinLimits(pictures: Size[], frameCount = 1): void {
  for (const picture of pictures) assertPictureArea(areaOf(picture));
  if (frameCount * sumBy(pictures, areaOf) > LIMITS.allFramesMegapixels * MEGAPIXEL)
    throw new Failure('frames-too-large', { limit: LIMITS.allFramesMegapixels });
}

export async function openSubject(
  { source, head, format }: EngineInput<ImageFormat>,
  task: Task,
): Promise<Subject> {
  const file = openPictureFile(source, head);
  const description = await describe(file, format, task);
  const subject = { format, pages: [description], ...description, file };
  if (!subject.pages.every(({ width, height }) => width > 0 && height > 0)) throw new Failure('damaged');
  requireWithinLimits(subject.pages, frameCountOf(subject));
  // Viewers ignore a broken profile, and encoders refuse one.
  for (const { metadata } of subject.pages) if (metadata.icc && !isProfile(metadata.icc)) delete metadata.icc;

  if (subject.suspicion) {
    const bytes = joined(await bareJpeg(file));
    if (!(await withPictureWorker(task, (worker) => worker.isWholeJpeg(bytes), subject)))
      throw new Failure(subject.suspicion);
  }
  return subject;
}
