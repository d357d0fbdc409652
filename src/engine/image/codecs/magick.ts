import type { IMagickImage, MagickFormat } from '@imagemagick/magick-wasm';
import wasm from '@imagemagick/magick-wasm/dist/x86/magick.wasm?file';
import type { ImageFormat, ImageTarget } from '../../../core/formats/image';
import { Failure } from '../../../core/problems';
import type { Bytes } from '../../io/bytes';
import { loadWasm } from '../../io/shipped';
import { isRgbProfile } from '../metadata/profile';
import { profileOf } from '../metadata/write-profile';
import { bandsOf, blankPixels, type Pixels, transparencyOf } from '../pixels/pixels';

const COPIED_PIXELS = 1_000_000;
/** Its decoders only warn of these, and go on to give a part of the picture. */
const INCOMPLETE =
  /premature end|bad huffman|instead of rst|\d{3,} extraneous|unexpected ?end|insufficient|not enough/i;
/** From 0 to 9. The default takes ten times as long, for a file that is about a seventh smaller. */
const AVIF_SPEED = '9';

/** Blocks of metadata, by ImageMagick's names for them. */
export type Profiles = Partial<Record<'icc' | 'exif' | 'xmp', Bytes | undefined>>;

async function start() {
  const library = await import('@imagemagick/magick-wasm');
  await library.initializeImageMagick(await loadWasm(wasm));
  return library;
}

type Magick = Awaited<ReturnType<typeof start>>;
let starting: Promise<Magick> | undefined;
const loadMagick = () => (starting ??= start());

/** Left to guess, it would give a NEF's thumbnail and fail on a TGA. */
const nameOf = (format: ImageFormat) => format.toUpperCase() as MagickFormat;

function reading(read: () => void) {
  try {
    read();
  } catch (error) {
    const message = error instanceof Error ? error.message : '';
    if (/memory|resources/i.test(message)) throw error;
    throw new Failure(
      /unexpected ?end|insufficient|unable ?to ?read ?image ?data/i.test(message) ? 'truncated' : 'damaged',
    );
  }
}

async function withImage<T>(use: (image: IMagickImage, magick: Magick) => T): Promise<T> {
  const magick = await loadMagick();
  const image = magick.MagickImage.create();
  try {
    return use(image, magick);
  } finally {
    image.dispose();
  }
}

function withPixels<T>(
  { data, width, height }: Pixels,
  use: (image: IMagickImage, magick: Magick) => T,
): Promise<T> {
  return withImage((image, magick) => {
    image.read(
      data,
      new magick.MagickReadSettings({ format: magick.MagickFormat.Rgba, width, height, depth: 8 }),
    );
    return use(image, magick);
  });
}

function pixelsOf(image: IMagickImage, pixels = blankPixels(image)): Pixels {
  image.getPixels((stored) => {
    for (const { y, width, height } of bandsOf(image, COPIED_PIXELS)) {
      const rows = stored.toByteArray(0, y, width, height, 'RGBA');
      if (!rows) throw new Error('ImageMagick gave no pixels.');
      pixels.data.set(rows, 4 * y * width);
    }
  });
  return pixels;
}

function convertToSrgb(image: IMagickImage, { ColorProfile }: Magick, icc: Bytes) {
  image.transformColorSpace(new ColorProfile(icc), new ColorProfile(profileOf('sRGB')));
}

/** RGB pixels as they are, with their profile. Grey, CMYK and Lab become sRGB. */
function rgbOf(
  image: IMagickImage,
  magick: Magick,
  stated?: Bytes,
): { picture: Pixels; icc?: Bytes | undefined } {
  const icc = stated ?? image.getProfile('icc')?.data.slice();
  if (icc && !isRgbProfile(icc)) convertToSrgb(image, magick, icc);
  image.colorSpace = magick.ColorSpace.sRGB;
  return { picture: pixelsOf(image), icc: icc && isRgbProfile(icc) ? icc : undefined };
}

export function decodeWithMagick(bytes: Bytes, format: ImageFormat, frameIndex = 0, icc?: Bytes) {
  return withImage((image, magick) => {
    const warnings: string[] = [];
    image.onWarning = ({ error }) =>
      warnings.push(error.message, ...error.relatedErrors.map(({ message }) => message));
    reading(() =>
      image.read(bytes, new magick.MagickReadSettings({ format: nameOf(format), frameIndex, frameCount: 1 })),
    );
    if (warnings.some((warning) => INCOMPLETE.test(warning))) throw new Failure('damaged');
    return rgbOf(image, magick, icc);
  });
}

async function withFrames<T>(
  how: 'ping' | 'read',
  bytes: Bytes,
  format: ImageFormat,
  use: (frame: IMagickImage, magick: Magick) => T,
) {
  const magick = await loadMagick();
  const frames = magick.MagickImageCollection.create();
  try {
    reading(() => frames[how](bytes, new magick.MagickReadSettings({ format: nameOf(format) })));
    return Array.from(frames, (frame) => use(frame, magick));
  } finally {
    frames.dispose();
  }
}

export function describeFrames(bytes: Bytes, format: ImageFormat) {
  return withFrames(
    'ping',
    bytes,
    format,
    ({ width, height, hasAlpha, depth, orientation, animationIterations }) => ({
      width,
      height,
      hasAlpha,
      bitDepth: depth,
      exifOrientation: Number(orientation),
      plays: animationIterations,
    }),
  );
}

export function decodeFrames(bytes: Bytes, format: ImageFormat) {
  return withFrames('read', bytes, format, (frame, magick) => ({
    ...rgbOf(frame, magick),
    delayMs: (1000 * frame.animationDelay) / frame.animationTicksPerSecond,
  }));
}

/** In place. */
export async function toSrgb(pixels: Pixels, icc: Bytes): Promise<void> {
  await withPixels(pixels, (image, magick) => {
    convertToSrgb(image, magick, icc);
    pixelsOf(image, pixels);
  });
}

export function encodeWithMagick(
  pixels: Pixels,
  target: ImageTarget,
  quality: number,
  profiles: Profiles = {},
): Promise<Bytes> {
  return withPixels(pixels, (image, { MagickFormat }) => {
    // Setting this to true would make every pixel opaque.
    if (transparencyOf(pixels) === 'none') image.hasAlpha = false;
    // At 100 it asks for lossless AVIF, which its encoder refuses.
    image.quality = target === 'avif' ? Math.min(quality, 99) : quality;
    image.settings.setDefine('heic:speed', AVIF_SPEED);
    for (const [name, block] of Object.entries(profiles)) if (block) image.setProfile(name, block);
    // Every program reads the third version of BMP, but it has no transparency.
    return image.write(target === 'bmp' && !image.hasAlpha ? MagickFormat.Bmp3 : nameOf(target), (bytes) =>
      bytes.slice(),
    );
  });
}
