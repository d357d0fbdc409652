import { orientedSize, sameSize } from '../../../core/image/geometry';
import type { Task } from '../../domain';
import type { Bytes } from '../../io/bytes';
import { type Gamut, gamutOfProfile } from '../metadata/colour';
import type { Pixels } from '../pixels/pixels';
import { isSamplePicture, loadSample } from '../samples';
import type { Subject } from '../subject';
import { withPictureWorker } from '../workers';

const CANVAS_SPACES: Partial<Record<Gamut, PredefinedColorSpace>> = {
  sRGB: 'srgb',
  'Display P3': 'display-p3',
};

const verdicts = new Map<string, boolean>();

/**
 * HEIC or AVIF by the platform's own decoder, which may be hardware. It converts colours, so it serves only pictures
 * in a space that a canvas has, and only once it has given back a turned, wide-gamut sample upright and unchanged.
 */
export async function decodeHeifByPlatform(subject: Subject, task: Task): Promise<Pixels | undefined> {
  const { format, hasAlpha, hdr, metadata, orientation } = subject;
  const gamut = metadata.icc ? gamutOfProfile(metadata.icc) : 'sRGB';
  const space = gamut && CANVAS_SPACES[gamut];
  if (!space || hasAlpha || hdr) return undefined;

  const decode = (bytes: Bytes, into: PredefinedColorSpace) =>
    withPictureWorker(task, (worker) => worker.decodeManaged(bytes, into));
  if (!verdicts.has(format)) {
    const sample = await decode(await loadSample(format), 'display-p3');
    verdicts.set(format, !!sample && isSamplePicture(sample));
  }
  const pixels = verdicts.get(format) ? await decode(await subject.file.whole(), space) : undefined;
  return pixels && sameSize(pixels, orientedSize(subject, orientation)) ? pixels : undefined;
}
