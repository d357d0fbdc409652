import type { ImageTarget } from '../../../core/formats/image';
import { removesLocation } from '../../../core/formats/options';
import { keepsPixels } from '../../../core/image/framing';
import { orientedSize } from '../../../core/image/geometry';
import { KB } from '../../../core/limits';
import { lengthOf, type Parts } from '../../io/bytes';
import { holdsLocation, type Page } from '../containers/description';
import { gifWithoutLocation } from '../containers/gif';
import { heifWithoutLocation } from '../containers/heif';
import { jpegWithoutLocation } from '../containers/jpeg-copy';
import type { PictureFile } from '../containers/picture-file';
import { pngWithoutLocation } from '../containers/png';
import { tiffWithoutLocation } from '../containers/tiff';
import { webpWithoutLocation } from '../containers/webp';
import { decodePage } from '../decode/page';
import { release } from '../pixels/pixels';
import type { Commission } from './plan';

const asItIs = async (file: PictureFile) => [await file.whole()];

const WITHOUT_LOCATION: Record<ImageTarget, (file: PictureFile) => Promise<Parts | undefined>> = {
  jpeg: jpegWithoutLocation,
  png: pngWithoutLocation,
  webp: webpWithoutLocation,
  gif: gifWithoutLocation,
  tiff: tiffWithoutLocation,
  bmp: asItIs,
  avif: heifWithoutLocation,
};

/** The file with its coded pixels untouched, where nothing is asked for that would change them. */
export async function copyOf({ subject, target, options, task }: Commission): Promise<Parts | undefined> {
  const staysAsItIs = (page: Page) => keepsPixels(orientedSize(page, page.orientation), options);
  if (subject.format !== target || !subject.pages.every(staysAsItIs)) return undefined;
  // Whoever asks for a JPEG of a printer's JPEG wants one that screens show properly.
  if (target === 'jpeg' && subject.model === 'cmyk' && !holdsLocation(subject)) return undefined;

  const parts = await (removesLocation(options) ? WITHOUT_LOCATION[target] : asItIs)(subject.file);
  if (!parts || lengthOf(parts) > (options.targetKB ?? Infinity) * KB) return undefined;
  // Only decoding shows that the picture is sound.
  release((await decodePage(subject, subject, task, { roughSide: 1 })).picture);
  if (removesLocation(options))
    for (const loss of subject.losses ?? []) if (loss !== 'other-pictures-dropped') task.warn(loss);
  return parts;
}
