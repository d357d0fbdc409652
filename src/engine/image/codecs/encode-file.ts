import webpWasm from '@jsquash/webp/codec/enc/webp_enc_simd.wasm?file';
import type { ImageTarget } from '../../../core/formats/image';
import { areaOf } from '../../../core/image/geometry';
import { searchQuality, type SizeGoal } from '../../../core/image/size-search';
import type { Bytes } from '../../io/bytes';
import { settingFor } from '../../io/emscripten';
import {
  canvasHolds,
  canvasOf,
  encodeCanvas,
  imageDataOf,
  intoPixels,
  newContext,
  pixelsIn,
  releaseCanvas,
} from '../pixels/canvas';
import { blankPixels, copyPixels, type Picture, type Pixels, release } from '../pixels/pixels';
import { encodeWithMagick, type Profiles } from './magick';

/** One block in five each way is 4% of a picture. Blocks lie on the codecs' own grid, so they cost the same there. */
const SAMPLE = { block: 32, every: 5, fromPixels: 1_000_000 };
const LOSSLESS_QUALITY = 100;

export interface Encoding {
  target: Exclude<ImageTarget, 'png' | 'tiff'>;
  quality: number | SizeGoal;
  isOpaque: boolean;
  /** For AVIF, whose metadata cannot be added afterwards. */
  profiles?: Profiles;
}

/** Uses the picture up. */
export async function encodeFile(picture: Picture, encoding: Encoding): Promise<Bytes> {
  const { quality } = encoding;
  if (typeof quality === 'number') return withEncoder(picture, encoding, (encode) => encode(quality));

  const search = (estimate?: (quality: number) => Promise<number>) =>
    withEncoder(picture, encoding, (encode) =>
      searchQuality(quality, { encode, estimate, bytesOf: ({ length }) => length }),
    );
  const sample = sampleOf(picture);
  if (!sample) return search();
  const scale = areaOf(picture) / areaOf(sample);
  return withEncoder(sample, { ...encoding, profiles: {} }, (encode) =>
    search(async (tried) => (await encode(tried)).length * scale),
  );
}

async function withEncoder(
  picture: Picture,
  encoding: Encoding,
  use: (encode: (quality: number) => Promise<Bytes>) => Promise<Bytes>,
) {
  const { target, profiles } = encoding;
  if ((await canvasWrites(encoding)) && canvasHolds(picture)) {
    const canvas = canvasOf(picture);
    release(picture);
    return use((quality) => encodeCanvas(canvas, `image/${target}`, quality)).finally(() =>
      releaseCanvas(canvas),
    );
  }
  const pixels = intoPixels(picture);
  const encode = (quality: number) =>
    target === 'webp' ? encodeWebp(pixels, quality) : encodeWithMagick(pixels, target, quality, profiles);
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

function sampleOf(picture: Picture): Pixels | undefined {
  const { block, every } = SAMPLE;
  const [columns, rows] = [
    Math.floor(picture.width / block / every),
    Math.floor(picture.height / block / every),
  ];
  if (areaOf(picture) < SAMPLE.fromPixels || columns * rows === 0) return undefined;

  const sample = blankPixels({ width: columns * block, height: rows * block });
  const middleOf = (cell: number) => (cell * every + (every >> 1)) * block;
  for (let row = 0; row < rows; row += 1) {
    const strip = pixelsIn(picture, { x: 0, y: middleOf(row), width: picture.width, height: block });
    for (let column = 0; column < columns; column += 1)
      copyPixels(strip, { x: middleOf(column), y: 0, width: block, height: block }, sample, {
        x: column * block,
        y: row * block,
      });
    release(strip);
  }
  return sample;
}
