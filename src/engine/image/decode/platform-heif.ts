import { orientedSize, sameSize } from '../../../core/image/geometry';
import type { Task } from '../../domain';
import type { Bytes } from '../../io/bytes';
import type { Gamut } from '../metadata/colour';
import { gamutOfProfile } from '../metadata/profile';
import type { Pixels } from '../pixels/pixels';
import { isSamplePicture, loadSample } from '../samples';
import type { Subject } from '../subject';
import { withPictureWorker } from '../workers';

const CANVAS_SPACES: Partial<Record<Gamut, PredefinedColorSpace>> = {
  sRGB: 'srgb',
  'Display P3': 'display-p3',
};

const verdicts = new Map<string, boolean>();

const decode = (bytes: Bytes, into: PredefinedColorSpace, task: Task) =>
  withPictureWorker(task, (worker) => worker.decodeManaged(bytes, into));

/**
 * The platform's own decoder, which may be hardware, converts colours. So it serves only pictures in a space that a
 * canvas has, and only once it has given back a turned, wide-gamut sample upright and unchanged. Gives that space.
 */
export async function platformSpaceOf(
  subject: Subject,
  task: Task,
): Promise<PredefinedColorSpace | undefined> {
  const { format, hasAlpha, hdr, metadata } = subject;
  const gamut = metadata.icc ? gamutOfProfile(metadata.icc) : 'sRGB';
  const space = gamut && CANVAS_SPACES[gamut];
  if (!space || hasAlpha || hdr) return undefined;
  if (!verdicts.has(format)) {
    const sample = await decode(await loadSample(format), 'display-p3', task);
    verdicts.set(format, !!sample && isSamplePicture(sample));
  }
  return verdicts.get(format) ? space : undefined;
}

/** HEIC or AVIF, upright. */
export async function decodeHeifByPlatform(subject: Subject, task: Task): Promise<Pixels | undefined> {
  const space = await platformSpaceOf(subject, task);
  const pixels = space && (await decode(await subject.file.whole(), space, task));
  return pixels && sameSize(pixels, orientedSize(subject, subject.orientation)) ? pixels : undefined;
}
