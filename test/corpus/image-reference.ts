import { basename, join } from 'node:path';
import { judge } from './corpus';

/** libvips ignores a PNG's gamma, and assumes a printer's inks for CMYK without a profile. Browsers do neither. */
const NOT_FOR_LIBVIPS = /\.(psd|bmp)$|cmyk-no-profile\.jpg$|interlaced\.png$/i;

/** A file that libvips can read, and that shows what other decoders than ours make of the picture. */
export async function referenceOf(path: string, folder: string): Promise<string> {
  const copy = join(folder, `${basename(path)}.reference`);
  async function asTiff(source: string, ...steps: string[]) {
    await judge('convert', `${source}[0]`, ...steps, '-depth', '8', '-compress', 'none', `${copy}.tiff`);
    return `${copy}.tiff`;
  }

  if (/\.(dng|cr2|cr3|nef|arw|raf|orf|rw2)$/i.test(path)) {
    await judge('dcraw_emu', '-w', '-Z', `${copy}.ppm`, path);
    return asTiff(`${copy}.ppm`);
  }
  if (/\.tga$/i.test(path)) {
    await judge('ffmpeg', '-v', 'error', '-y', '-i', path, `${copy}.png`);
    return `${copy}.png`;
  }
  if (/\.jxl$/i.test(path)) {
    await judge('djxl', path, `${copy}.ppm`);
    return asTiff(`${copy}.ppm`);
  }
  // ImageMagick 6 reads a HEIF's colours, but not its transparency.
  if (/alpha.*\.heif$/i.test(path)) {
    await judge('heif-convert', path, `${copy}.png`);
    return asTiff(`${copy}.png`);
  }
  if (/\.(hei[cf]|hif)$/i.test(path)) return asTiff(path, '-colorspace', 'sRGB', '-orient', 'TopLeft');
  if (NOT_FOR_LIBVIPS.test(path))
    return asTiff(path, ...(path.endsWith('.psd') ? [] : ['-colorspace', 'sRGB']));
  return path;
}
