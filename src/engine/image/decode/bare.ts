import type { ImageFormat } from '../../../core/formats/image';
import { type Bytes, joined, type Parts } from '../../io/bytes';
import { bareJpeg } from '../containers/jpeg';
import { bareJxl } from '../containers/jxl';
import type { PictureFile } from '../containers/picture-file';
import { barePng } from '../containers/png';
import { bareWebp } from '../containers/webp';
import type { Subject } from '../subject';

const STRIPPERS: Partial<Record<ImageFormat, (file: PictureFile) => Promise<Parts>>> = {
  jpeg: bareJpeg,
  png: barePng,
  webp: bareWebp,
  jxl: bareJxl,
};

/** A copy of the file for a decoder, without the metadata that decoders each treat in their own way. */
export async function bareFile({ format, file }: Subject): Promise<Bytes> {
  return joined((await STRIPPERS[format]?.(file)) ?? [await file.whole()]);
}
