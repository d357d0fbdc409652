import type { ImageTarget } from '../../../core/formats/image';
import type { Task } from '../../domain';
import { ascii, joined, type Parts, toUtf8 } from '../../io/bytes';
import type { Encoding } from '../codecs/encode-file';
import { writeJpeg } from '../containers/jpeg';
import { parseJpeg } from '../containers/jpeg-segments';
import { writeWebp } from '../containers/webp';
import { finished } from '../draft';
import { EXIF_PREFIX, writeExif } from '../metadata/exif';
import type { Metadata } from '../metadata/metadata';
import { moved } from '../pixels/pixels';
import { withPictureWorker } from '../workers';
import { becomesGrid, encodeAvifGrid } from './avif-grid';
import { encodeJpegFile } from './jpeg';
import { encodeOpaqueBmp, encodePngFile } from './lossless';
import { metadataBytes } from './plan';
import type { Prepared } from './prepare';

/** A whole file of one picture, which it uses up. A size goal counts the metadata too. */
export async function encodeStill(
  prepared: Prepared,
  target: Exclude<ImageTarget, 'tiff'>,
  quality: Encoding['quality'],
  task: Task,
): Promise<Parts> {
  const { size, isOpaque, metadata } = prepared;
  const forPixels =
    typeof quality === 'number'
      ? quality
      : { ...quality, maxBytes: quality.maxBytes - metadataBytes(metadata) };
  async function inOnePiece(encoding: Omit<Encoding, 'isOpaque'>) {
    const picture = await finished(prepared, task);
    return withPictureWorker(
      task,
      (worker) => worker.encodeFile(moved(picture), { ...encoding, isOpaque }),
      target === 'jpeg' ? undefined : size,
    );
  }

  switch (target) {
    case 'jpeg': {
      // A search is quicker on one canvas, which is painted only once.
      const bytes = await (typeof forPixels === 'number'
        ? encodeJpegFile(prepared, forPixels, task)
        : inOnePiece({ target, quality: forPixels }));
      return writeJpeg(parseJpeg(bytes), metadata);
    }
    case 'png':
      return encodePngFile(prepared, task);
    case 'webp':
      return writeWebp(await inOnePiece({ target, quality: forPixels }), metadata);
    case 'avif':
      return becomesGrid(size, isOpaque)
        ? [await encodeAvifGrid(prepared, quality, task)]
        : [await inOnePiece({ target, quality, profiles: profilesOf(metadata) })];
    case 'bmp':
      return isOpaque ? encodeOpaqueBmp(prepared, task) : [await inOnePiece({ target, quality })];
    case 'gif':
      return [await inOnePiece({ target, quality })];
  }
}

function profilesOf({ icc, exif, xmp }: Metadata) {
  return {
    icc: icc?.slice(),
    exif: exif && joined([ascii(EXIF_PREFIX), writeExif(exif)]),
    xmp: xmp ? toUtf8(xmp) : undefined,
  };
}
