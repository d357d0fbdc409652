import type { ImageTarget } from '../../../core/formats/image';
import type { Task } from '../../domain';
import { ascii, joined, type Parts, toUtf8 } from '../../io/bytes';
import type { Encoding } from '../codecs/encode-file';
import { writeJpeg } from '../containers/jpeg';
import { parseJpeg } from '../containers/jpeg-segments';
import { writeWebp } from '../containers/webp';
import { EXIF_PREFIX, writeExif } from '../metadata/exif';
import type { Metadata } from '../metadata/metadata';
import { moved } from '../pixels/pixels';
import { withPictureWorker } from '../workers';
import { encodePngFile } from './lossless';
import { metadataBytes } from './plan';
import type { Prepared } from './prepare';

/** A whole file of one picture, which it uses up. A size goal counts the metadata too. */
export async function encodeStill(
  prepared: Prepared,
  target: Exclude<ImageTarget, 'tiff'>,
  quality: Encoding['quality'],
  task: Task,
): Promise<Parts> {
  if (target === 'png') return encodePngFile(prepared, task);
  const { picture, size, isOpaque, metadata } = prepared;
  const encoding: Encoding = { target, quality, isOpaque };
  if (target === 'avif') encoding.profiles = profilesOf(metadata);
  else if (typeof quality !== 'number')
    encoding.quality = { ...quality, maxBytes: quality.maxBytes - metadataBytes(metadata) };

  const bytes = await withPictureWorker(
    task,
    (worker) => worker.encodeFile(moved(picture), encoding),
    target === 'jpeg' ? undefined : size,
  );
  if (target === 'jpeg') return writeJpeg(parseJpeg(bytes), metadata);
  return target === 'webp' ? writeWebp(bytes, metadata) : [bytes];
}

function profilesOf({ icc, exif, xmp }: Metadata) {
  return {
    icc: icc?.slice(),
    exif: exif && joined([ascii(EXIF_PREFIX), writeExif(exif)]),
    xmp: xmp ? toUtf8(xmp) : undefined,
  };
}
