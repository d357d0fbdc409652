import type { Size } from '../../../core/image/geometry';
import { KiB } from '../../../core/limits';
import type { ShownPicture } from '../../../core/pdf/compression';
import { ascii, type Bytes } from '../../io/bytes';
import { pictureFilterOf, unpacked } from '../objects/filters';
import { Dict, dictOf, indirect, isDict, withData } from '../objects/values';
import type { Edition } from '../write/write-objects';
import { shownSizes } from './placements';

/** A smaller picture has little to give, and is often a logo or a code that must stay sharp. */
const WORTH_RECODING_BYTES = 8 * KiB;

/** A picture in a PDF that can be coded afresh. */
export interface PictureFacts extends ShownPicture {
  bytes: number;
  isLossless: boolean;
}

export interface Recoded extends Size {
  jpeg: Bytes;
}

/** By a picture's place among its part's. Without an entry, one stays as it is. */
export type Recoding = (Recoded | undefined)[];

export function picturesOn(pages: Dict[]): Map<Dict, PictureFacts> {
  const found = [...shownSizes(pages)].map(([picture, shown]): [Dict, PictureFacts] => [
    picture,
    {
      shown,
      width: picture.number('Width') ?? 0,
      height: picture.number('Height') ?? 0,
      bytes: picture.data?.length ?? 0,
      isLossless: !pictureFilterOf(picture),
    },
  ]);
  return new Map(
    found.filter(
      ([picture, { bytes, width, height, shown }]) =>
        bytes >= WORTH_RECODING_BYTES &&
        width * height * shown.width * shown.height > 0 &&
        suitsJpeg(picture),
    ),
  );
}

/** Black and white is smaller as it is. The other cases draw their transparency from the exact pixels. */
function suitsJpeg(picture: Dict): boolean {
  const isBilevel = picture.get('ImageMask') === true || picture.number('BitsPerComponent') === 1;
  const isKeyed = Array.isArray(picture.get('Mask')) || picture.dict('SMask')?.has('Matte');
  return !isBilevel && !isKeyed && !picture.number('SMaskInData');
}

/** Such a picture keeps its profile, and its numbers go through unconverted. */
function hasRgbProfile(picture: Dict): boolean {
  const [family, profile] = picture.list('ColorSpace');
  return family === 'ICCBased' && isDict(profile) && profile.number('N') === 3;
}

/** The picture's JPEG file, where the PDF adds nothing to how that is read. */
export function photoOf(picture: Dict): Bytes | undefined {
  const space = picture.get('ColorSpace');
  const isPlain =
    (space === 'DeviceRGB' || space === 'DeviceGray' || hasRgbProfile(picture)) &&
    picture.list('Decode').every((level, at) => level === at % 2) &&
    !picture.dicts('DecodeParms').some((parameters) => parameters.has('ColorTransform'));
  return isPlain && pictureFilterOf(picture) === 'DCTDecode' ? unpacked(picture) : undefined;
}

/** A PDF whose one page is the picture. Rendering it decodes any filter and colour space, and scales in one step. */
export function pictureAsPage(picture: Dict): Edition {
  const bare = picture
    .copy()
    .assign({ SMask: undefined, Mask: undefined, OC: undefined, Metadata: undefined });
  if (hasRgbProfile(picture)) bare.set('ColorSpace', 'DeviceRGB');
  const tree = indirect(dictOf({ Type: 'Pages', Count: 1 }));
  const page = dictOf({
    Type: 'Page',
    Parent: tree,
    MediaBox: [0, 0, 1, 1],
    Resources: dictOf({ XObject: dictOf({ Picture: bare }) }),
    Contents: withData(new Dict(), ascii('/Picture Do')),
  });
  const catalog = dictOf({ Type: 'Catalog', Pages: tree.assign({ Kids: [indirect(page)] }) });
  return { trailer: dictOf({ Root: indirect(catalog) }), resolve: (dict) => dict };
}

/** Its mask stays as it is: a mask need not have its picture's size. */
export function recodedPicture(picture: Dict, { jpeg, width, height }: Recoded): Dict {
  return withData(picture.copy(), jpeg, 'DCTDecode').assign({
    Width: width,
    Height: height,
    BitsPerComponent: 8,
    ColorSpace: hasRgbProfile(picture) ? picture.get('ColorSpace') : 'DeviceRGB',
    Decode: undefined,
    Alternates: undefined,
  });
}
