import { targetOf } from '../../../core/formats/catalogue';
import type { ImageTarget } from '../../../core/formats/image';
import { type Options, removesLocation } from '../../../core/formats/options';
import type { Framing } from '../../../core/image/framing';
import { KB } from '../../../core/limits';
import type { ConvertTask } from '../../domain';
import { lengthOf, toUtf8 } from '../../io/bytes';
import type { Recolouring } from '../codecs/edit-band';
import type { Page } from '../containers/description';
import { jpegHolds } from '../containers/jpeg';
import type { Decoded } from '../decode/decoded';
import { briefExif, exifForPixels, exifHasDetails, writeExif } from '../metadata/exif';
import { hasLocation, type Metadata, withoutLocation } from '../metadata/metadata';
import { gamutOfProfile, hdrOfProfile } from '../metadata/profile';
import { xmpForPixels } from '../metadata/xmp';
import { frameCountOf, type Subject } from '../subject';
import { TRAITS } from './targets';

/** A picture, and what it is to become. */
export interface Commission {
  subject: Subject;
  target: ImageTarget;
  options: Options;
  task: ConvertTask;
}

/** More than the headers that any format puts around its blocks of metadata. */
const WRAPPING_BYTES = 256;
/** Of a named size, the most that the profile, or the rest of the metadata, may take. */
const METADATA_SHARE = 1 / 3;

export function metadataBytes({ icc, exif, xmp, iptc }: Metadata): number {
  return (
    WRAPPING_BYTES +
    lengthOf([icc, iptc, exif && writeExif(exif), toUtf8(xmp ?? '')].filter((block) => !!block))
  );
}

const labelOf = (target: ImageTarget) => ({ format: targetOf('image', target).label });
const roomIn = ({ targetKB = Infinity }: Options) => METADATA_SHARE * targetKB * KB;

/** What the target cannot hold of a picture's colours. Each loss is a warning. */
export function planColours(
  { target, options, task }: Commission,
  page: Page,
  { icc, transparency }: Pick<Decoded, 'icc' | 'transparency'>,
) {
  const traits = TRAITS[target];
  const hdr = page.hdr ?? hdrOfProfile(icc);
  const keptProfile = !hdr && icc && traits.holdsMetadata && icc.length <= roomIn(options) ? icc : undefined;
  const recolouring: Recolouring = {
    hdr,
    fromProfile: icc && !hdr && !keptProfile && gamutOfProfile(icc) !== 'sRGB' ? icc.slice() : undefined,
    flattenTo:
      transparency === 'none' || [transparency, 'partial'].includes(traits.transparency)
        ? undefined
        : traits.transparency,
  };

  const { bitDepth: bits = 8 } = page;
  if (hdr) task.warn('hdr-picture-mapped');
  else if (bits > 8 && ['png', 'tiff', 'avif'].includes(target)) task.warn('colour-depth-reduced', { bits });
  if (recolouring.fromProfile || page.model === 'cmyk') task.warn('colours-converted');
  if (recolouring.flattenTo)
    task.warn(
      recolouring.flattenTo === 'none' ? 'transparency-flattened' : 'soft-edges-flattened',
      labelOf(target),
    );
  return {
    recolouring,
    icc: keptProfile,
    isOpaque: transparency === 'none' || traits.transparency === 'none',
  };
}

/** The metadata, but for the profile, that goes with a page's new pixels. Each loss is a warning. */
export function planMetadata(
  { subject, target, options, task }: Commission,
  page: Page,
  framing: Framing,
  recoloured: boolean,
): Metadata {
  const { exif, xmp, iptc, dpi } = removesLocation(options) ? withoutLocation(page.metadata) : page.metadata;
  const { holdsMetadata, holdsIptc } = TRAITS[target];
  if (!holdsMetadata) {
    if (exifHasDetails(exif) || iptc || hasLocation({ exif, xmp }))
      task.warn('photo-details-dropped', labelOf(target));
    return {};
  }

  const becameSrgb = recoloured || page.model === 'cmyk' || ['raw', 'dng'].includes(subject.format);
  const isSideways = (page.orientation.turns + framing.turns) % 2 === 1;
  const whole = {
    exif: exif && exifForPixels(exif, framing.size, becameSrgb),
    xmp: xmp && xmpForPixels(xmp),
    iptc: holdsIptc && iptc,
    dpi: dpi && isSideways ? { x: dpi.y, y: dpi.x } : dpi,
  };
  const fits = metadataBytes(whole) <= roomIn(options) && (target !== 'jpeg' || jpegHolds(whole));
  // Editors that write XMP repeat IPTC's captions in it.
  if (!fits || (iptc && !holdsIptc && !xmp)) task.warn('photo-details-trimmed');
  return fits ? whole : { exif: whole.exif && briefExif(whole.exif), dpi: whole.dpi };
}

/** What the file holds that no new picture made from its pixels will. */
export function warnOfLosses({ subject, task }: Commission, staysAnimated: boolean): void {
  for (const loss of subject.losses ?? []) task.warn(loss);
  if (frameCountOf(subject) > 1 && !staysAnimated) task.warn('animation-dropped');
}
