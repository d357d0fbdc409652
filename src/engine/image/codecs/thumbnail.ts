import type { Size } from '../../../core/image/geometry';
import type { Bytes } from '../../io/bytes';
import { encodeJpeg, encodePng } from '../encode-here';
import { imageDataOf, intoPixels, newContext, readCanvas } from '../pixels/canvas';
import { isPixels, type Picture, type Pixels, release, transparencyOf } from '../pixels/pixels';
import { type Band, editBand } from './edit-band';

const QUALITY = 88;

/** An sRGB picture of `size` for a screen. The platform scales and converts it: a little coarser, and much faster. */
export async function thumbnailOf(
  picture: Picture,
  size: Size,
  edit: Omit<Band, 'picture'>,
  icc: Bytes | undefined,
): Promise<Blob> {
  const bitmap = isPixels(picture) ? await createImageBitmap(imageDataOf(picture)) : picture;
  if (bitmap !== picture) release(picture);
  const context = newContext(size);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, size.width, size.height);
  const pixels = await editBand({ ...edit, picture: readCanvas(context) });
  release(bitmap);

  const blob = await fileOf(pixels, icc);
  return icc ? fileOf(intoPixels(await createImageBitmap(blob))) : blob;
}

async function fileOf(pixels: Pixels, icc?: Bytes): Promise<Blob> {
  return transparencyOf(pixels) === 'none'
    ? new Blob([await encodeJpeg(pixels, QUALITY, { icc })], { type: 'image/jpeg' })
    : new Blob([await encodePng(pixels, { icc })], { type: 'image/png' });
}
