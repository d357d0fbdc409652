import sharp from 'sharp';

// Its cache goes by file name, and tests write to a name more than once.
sharp.cache(false);

/** How libvips sees a picture: upright, in sRGB, on white, and no larger than `side`. */
export async function lookOf(picture: string | Buffer, side = 96, setting = {}) {
  // In two steps, so that no format takes a short cut of its own to the smaller size.
  const whole = await sharp(picture, { autoOrient: true, failOn: 'error', ...setting })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { data, info } = await sharp(whole.data, { raw: whole.info })
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

/** The root-mean-square difference between two pictures' bytes, in levels out of 255. */
export function distance(a: { data: Uint8Array }, b: { data: Uint8Array }) {
  if (a.data.length !== b.data.length) return Infinity;
  return Math.sqrt(a.data.reduce((sum, level, i) => sum + (level - b.data[i]) ** 2, 0) / a.data.length);
}
