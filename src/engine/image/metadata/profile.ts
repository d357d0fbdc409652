// What an ICC profile, or the codes that stand in for one, say of a picture's colours.
import { type Bytes, textAt, viewOf } from '../../io/bytes';
import { colourantsOf, type Gamut, GAMUTS, type Hdr } from './colour';
import { FIXED_ONE, HEADER, profileOf, SRGB_CURVE } from './write-profile';

/** By their codes in ITU-T H.273. */
const WIDE_GAMUTS: Partial<Record<number, Gamut>> = { 9: 'Rec. 2020', 11: 'Display P3', 12: 'Display P3' };
const HDR_TRANSFERS: Partial<Record<number, Hdr['transfer']>> = { 16: 'pq', 18: 'hlg' };

const CODES_ELEMENT = 'cicp\0\0\0\0';
/** Where the first number lies in an element of each kind. */
const FIRST_NUMBER_AT = { colourant: 8, curve: 12 };

/** What H.273's codes for primaries and transfer mean to a format that knows only profiles. */
export function colourOfCodes(primaries = 0, transferCode = 0): { hdr?: Hdr; icc?: Bytes } {
  const gamut = WIDE_GAMUTS[primaries];
  const transfer = HDR_TRANSFERS[transferCode];
  if (transfer) return { hdr: { transfer, gamut: gamut ?? 'sRGB' } };
  return gamut ? { icc: profileOf(gamut) } : {};
}

/** An HDR profile says so in its `cicp` tag. */
export function hdrOfProfile(icc: Bytes | undefined): Hdr | undefined {
  if (!icc) return undefined;
  const at = textAt(icc).indexOf(CODES_ELEMENT, HEADER.bytes);
  if (at < 0) return undefined;
  const [primaries, transfer] = icc.subarray(at + CODES_ELEMENT.length);
  return colourOfCodes(primaries, transfer).hdr;
}

export const isProfile = (icc: Bytes): boolean =>
  textAt(icc, HEADER.signatureAt, 4) === 'acsp' && viewOf(icc).getUint32(0) <= icc.length;

export const isRgbProfile = (icc: Bytes): boolean => textAt(icc, HEADER.colourSpaceAt, 4) === 'RGB ';

function numberInTag(icc: Bytes, name: string, offset: number): number {
  const entry = textAt(icc).indexOf(name, HEADER.bytes);
  const at = entry < 0 ? Infinity : viewOf(icc).getUint32(entry + 4) + offset;
  return at + 4 > icc.length ? NaN : viewOf(icc).getInt32(at) / FIXED_ONE;
}

/** The gamut of a profile that has sRGB's curve. By its numbers, since names such as "P3 with sRGB Transfer" mislead. */
export function gamutOfProfile(icc: Bytes): Gamut | undefined {
  const isNear = (a: number, b = NaN) => Math.abs(a - b) < 0.002;
  // The commonest profile of all has its curve as a table.
  if (
    !isNear(numberInTag(icc, 'rTRC', FIRST_NUMBER_AT.curve), SRGB_CURVE[0]) &&
    !textAt(icc).includes('IEC61966-2')
  )
    return undefined;
  return GAMUTS.find((gamut) =>
    isNear(numberInTag(icc, 'rXYZ', FIRST_NUMBER_AT.colourant), colourantsOf(gamut)[0]?.[0]),
  );
}
