import webpWasm from '@jsquash/webp/codec/enc/webp_enc_simd.wasm?file';
import type { ImageTarget } from '../../../core/formats/image';
import type { SizeGoal } from '../../../core/image/size-search';
import type { Bytes } from '../../io/bytes';
import { settingFor } from '../../io/emscripten';
import {
  canvasHolds,
  encodeCanvas,
  imageDataOf,
  intoPixels,
  newContext,
  paint,
  withCanvas,
} from '../pixels/canvas';
import { type Picture, type Pixels, release } from '../pixels/pixels';
import { encodeWithMagick, type Profiles } from './magick';
import { isLargePhoto, photoGif } from './photo-gif';
import { encodeAt } from './size-goal';

const LOSSLESS_QUALITY = 100;

export interface Encoding {
  target: Exclude<ImageTarget, 'png' | 'tiff'>;
  quality: number | SizeGoal;
  isOpaque: boolean;
  /** For AVIF, whose metadata cannot be added afterwards. */
  profiles?: Profiles;
}

/** Uses the picture up. */
export function encodeFile(picture: Picture, encoding: Encoding): Promise<Bytes> {
  return encodeAt(encoding.quality, picture, (tried, use) =>
    withEncoder(tried, tried === picture ? encoding : { ...encoding, profiles: {} }, use),
  );
}

async function withEncoder(
  picture: Picture,
  encoding: Encoding,
  use: (encode: (quality: number) => Promise<Bytes>) => Promise<Bytes>,
) {
  const { target, profiles } = encoding;
  if ((await canvasWrites(encoding)) && canvasHolds(picture)) {
    return withCanvas(picture, (context) => {
      const canvas = paint(context, picture);
      release(picture);
      return use((quality) => encodeCanvas(canvas, `image/${target}`, quality));
    });
  }
  const pixels = intoPixels(picture);
  async function encode(quality: number) {
    if (target === 'webp') return encodeWebp(pixels, quality);
    return target === 'gif' && isLargePhoto(pixels)
      ? photoGif(pixels)
      : encodeWithMagick(pixels, target, quality, profiles);
  }
  return use(encode).finally(() => release(pixels));
}

let canvasWritesWebp: Promise<boolean> | undefined;

/** WebKit's canvas has no WebP, and any canvas damages half-transparent colours. */
async function canvasWrites({ target, isOpaque }: Encoding): Promise<boolean> {
  if (target !== 'webp' || !isOpaque) return target === 'jpeg';
  canvasWritesWebp ??= encodeCanvas(newContext({ width: 1, height: 1 }).canvas, 'image/webp', 1).then(
    () => true,
    () => false,
  );
  return canvasWritesWebp;
}

async function startLibwebp() {
  const { default: encode, init } = await import('@jsquash/webp/encode');
  await init(await settingFor(webpWasm));
  return encode;
}

let libwebp: ReturnType<typeof startLibwebp> | undefined;

async function encodeWebp(pixels: Pixels, quality: number): Promise<Bytes> {
  const encode = await (libwebp ??= startLibwebp());
  // The method, and what the highest quality means, are those of Chromium's canvas.
  const setting = quality === LOSSLESS_QUALITY ? { lossless: 1, method: 0 } : { quality, method: 3 };
  return new Uint8Array(await encode(imageDataOf(pixels), setting));
}
