import type { Bytes } from '../../io/bytes';
import { type Directory, TAG } from './directory';
import { exifHasLocation, exifWithoutLocation } from './exif';
import { iptcHasLocation, iptcWithoutLocation } from './iptc';
import { xmpHasLocation, xmpWithoutLocation } from './xmp';

/** Pixels an inch. */
export interface Resolution {
  x: number;
  y: number;
}

/** All that is carried from one picture file to another beside its pixels. */
export interface Metadata {
  icc?: Bytes | undefined;
  exif?: Directory | undefined;
  xmp?: string | undefined;
  iptc?: Bytes | undefined;
  dpi?: Resolution | undefined;
}

export const UNITS_AN_INCH = { inch: 1, centimetre: 2.54, metre: 0.0254 } as const;
export const TIFF_UNIT = { inch: 2, centimetre: 3 } as const;

export function resolutionOf(x = 0, y = 0, unit?: keyof typeof UNITS_AN_INCH): Resolution | undefined {
  const isStated = unit && x > 1 && y > 1 && Number.isFinite(x + y);
  return isStated ? { x: x * UNITS_AN_INCH[unit], y: y * UNITS_AN_INCH[unit] } : undefined;
}

export function resolutionIn(directory: Directory | undefined): Resolution | undefined {
  const unit = (['inch', 'centimetre'] as const).find(
    (name) => TIFF_UNIT[name] === (directory?.number(TAG.resolutionUnit) ?? TIFF_UNIT.inch),
  );
  return resolutionOf(directory?.number(TAG.xResolution), directory?.number(TAG.yResolution), unit);
}

export function hasLocation({ exif, xmp, iptc }: Metadata): boolean {
  return exifHasLocation(exif) || (!!xmp && xmpHasLocation(xmp)) || (!!iptc && iptcHasLocation(iptc));
}

export function withoutLocation({ exif, xmp, iptc, ...rest }: Metadata): Metadata {
  return {
    ...rest,
    exif: exif && exifWithoutLocation(exif),
    xmp: xmp && xmpWithoutLocation(xmp),
    iptc: iptc && iptcWithoutLocation(iptc),
  };
}
