import type { ImageFormat } from '../../../core/formats/image';
import { type Size, wholeOf } from '../../../core/image/geometry';
import type { Bytes } from '../../io/bytes';
import type { Page } from '../containers/description';
import { isRgbProfile } from '../metadata/profile';
import { drawnPixels, intoPixels, pixelsIn } from '../pixels/canvas';
import {
  isPixels,
  OPAQUE,
  type Picture,
  type Pixels,
  release,
  type Transparency,
  transparencyOf,
} from '../pixels/pixels';
import { decodeWithMagick } from './magick';
import { decodeScaledJpeg } from './scaled-jpeg';

const PLATFORM_FORMATS: ImageFormat[] = ['jpeg', 'png', 'webp', 'gif'];
/** Many programs leave the fourth byte of their pixels at zero, and do not mean an invisible picture by it. */
const SPARE_BYTE_FORMATS: ImageFormat[] = ['tga', 'bmp'];
/** What libjpeg gives for the part of a picture that it had no data for. */
const MISSING_GREY = 128;
const SECTOR_BYTES = 512;

export interface FileToDecode extends Pick<Page, 'hasAlpha' | 'model' | 'index'> {
  /** JPEG, PNG and WebP come without their metadata, so that no decoder turns them or converts their colours. */
  bytes: Bytes;
  format: ImageFormat;
  icc?: Bytes | undefined;
  /** Lets half-transparent colours be a little off. */
  mayPremultiply?: boolean;
  /** Lets a JPEG come out smaller. */
  scaling?: { stored: Size; least: Size };
}

export interface DecodedFile {
  picture: Picture;
  transparency: Transparency;
  /** The profile of the pixels, which are sRGB without one. */
  icc?: Bytes | undefined;
}

/** By the platform where it is exact, and by ImageMagick otherwise, which also judges what the platform refuses. */
export async function decodeFile(file: FileToDecode): Promise<DecodedFile> {
  const { bytes, format, icc, model, index } = file;
  const suitsPlatform = PLATFORM_FORMATS.includes(format) && model !== 'cmyk' && (!icc || isRgbProfile(icc));
  const decoded = suitsPlatform && (await decodeWithPlatform(file));
  if (decoded) return decoded;
  const exact = await decodeWithMagick(bytes, format, index, icc);
  if (SPARE_BYTE_FORMATS.includes(format)) ignoreUnusedAlpha(exact.picture);
  return { ...exact, transparency: transparencyOf(exact.picture) };
}

function ignoreUnusedAlpha({ data }: Pixels) {
  for (let at = 3; at < data.length; at += 4) if (data[at]) return;
  for (let at = 3; at < data.length; at += 4) data[at] = OPAQUE;
}

async function decodeWithPlatform(file: FileToDecode): Promise<DecodedFile | undefined> {
  const { bytes, format, icc, hasAlpha, model, mayPremultiply } = file;
  const bitmap = await bitmapOf(file).catch(() => undefined);
  if (!bitmap) return undefined;
  const picture = hasAlpha || model === 'grey' ? intoPixels(bitmap) : bitmap;
  const transparency = isPixels(picture) ? transparencyOf(picture) : 'none';
  // A canvas multiplies colours by their alpha, and cannot give them back exactly.
  const isDoubtful =
    format === 'jpeg' ? looksIncomplete(bytes, picture) : transparency === 'partial' && !mayPremultiply;
  if (!isDoubtful) return { picture, transparency, icc };
  release(picture);
  return undefined;
}

async function bitmapOf({ bytes, format, scaling }: FileToDecode): Promise<ImageBitmap> {
  if (format !== 'jpeg' || !scaling || 2 * scaling.least.width > scaling.stored.width)
    return createImageBitmap(new Blob([bytes]));
  const scaled = await decodeScaledJpeg(bytes, scaling.stored, scaling.least);
  return scaled instanceof ImageBitmap ? scaled : createImageBitmap(scaled).finally(() => scaled.close());
}

/** The platform decodes a JPEG that has lost data without a word. Such a file ends in grey, or has a zeroed sector. */
function looksIncomplete(jpeg: Bytes, picture: Picture): boolean {
  const corner = pixelsIn(picture, { x: picture.width - 1, y: picture.height - 1, width: 1, height: 1 });
  if (corner.data.subarray(0, 3).every((level) => level === MISSING_GREY)) return true;
  const end = jpeg.subarray(0, -2).findLastIndex((byte) => byte !== 0);
  for (let at = 0; at < end; at += SECTOR_BYTES / 2)
    if (jpeg[at] === 0 && jpeg.subarray(at, at + SECTOR_BYTES / 2).every((byte) => byte === 0)) return true;
  return false;
}

/** Upright pixels of a file that the platform opens with its metadata, and so converts to `colorSpace`. */
export async function decodeManaged(
  bytes: Bytes,
  colorSpace: PredefinedColorSpace,
): Promise<Pixels | undefined> {
  const bitmap = await createImageBitmap(new Blob([bytes])).catch(() => undefined);
  try {
    return bitmap && drawnPixels(bitmap, wholeOf(bitmap), colorSpace);
  } catch {
    // Not every canvas has a wide gamut.
    return undefined;
  } finally {
    bitmap?.close();
  }
}
