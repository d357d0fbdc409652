import {
  AlphaAction,
  ImageMagick,
  initializeImageMagick,
  MagickColors,
  MagickFormat,
} from '@imagemagick/magick-wasm';
import wasm from '@imagemagick/magick-wasm/dist/x86/magick.wasm?file';
import { image as spec, type ImageTarget } from '../../core/formats/image';
import { Failure } from '../../core/problems';
import type { EngineInput } from '../domain';
import { readAll } from '../io/reader';
import { loadWasm } from '../io/shipped';
import { serveWorker } from '../workers/serve';

const FORMATS = { jpeg: MagickFormat.Jpeg, png: MagickFormat.Png, webp: MagickFormat.WebP };
let ready: Promise<void> | undefined;

const api = {
  async convert(
    { source, format }: Omit<EngineInput, 'head'>,
    target: ImageTarget,
    quality: number,
    size?: number,
  ) {
    await (ready ??= loadWasm(wasm).then((module) => initializeImageMagick(module)));
    const bytes = await readAll(source);
    try {
      return ImageMagick.read(bytes, (image) => {
        image.autoOrient();
        const { width, height, hasAlpha } = image;
        const hasLocation = image.profileNames.includes('exif');
        if (size) image.thumbnail(size, size);
        for (const name of ['exif', 'xmp', 'iptc', '8bim']) image.removeProfile(name);
        for (const name of image.attributeNames) image.removeAttribute(name);
        image.backgroundColor = MagickColors.White;
        if (target === 'jpeg') image.alpha(AlphaAction.Remove);
        image.quality = quality;
        return {
          width,
          height,
          hasAlpha,
          hasLocation,
          bytes: image.write(FORMATS[target], (data) => data.slice()),
        };
      });
    } catch {
      throw new Failure('damaged', { format: spec.inputs[format]?.label ?? format });
    }
  },
};

export type MagickApi = typeof api;
serveWorker(api);
