import { convertP3ToXyz65, convertRec2020ToXyz65, convertRgbToXyz65, convertXyz65ToXyz50 } from 'culori/fn';
import { ascii, big, type Bytes, joined, lengthOf, type Parts, textAt, viewOf } from '../../io/bytes';

const TO_XYZ = {
  sRGB: convertRgbToXyz65,
  'Display P3': convertP3ToXyz65,
  'Rec. 2020': convertRec2020ToXyz65,
};

export type Gamut = keyof typeof TO_XYZ;

export interface Hdr {
  transfer: 'pq' | 'hlg';
  gamut: Gamut;
}

/** By their codes in ITU-T H.273. */
const GAMUTS: Partial<Record<number, Gamut>> = { 9: 'Rec. 2020', 11: 'Display P3', 12: 'Display P3' };
const HDR_TRANSFERS: Partial<Record<number, Hdr['transfer']>> = { 16: 'pq', 18: 'hlg' };

const HEADER = { bytes: 128, versionAt: 8, colourSpaceAt: 16, signatureAt: 36, illuminantAt: 68 };
const TAG_ENTRY_BYTES = 12;
const CODES_ELEMENT = 'cicp\0\0\0\0';
/** Where the first number lies in an element of each kind. */
const FIRST_NUMBER_AT = { colourant: 8, curve: 12 };
/** A profile's numbers have 16 bits after the point. */
const FIXED_ONE = 0x10000;
const D50 = [0.9642, 1, 0.8249];
const SRGB_CURVE = [2.4, 1 / 1.055, 0.055 / 1.055, 1 / 12.92, 0.04045];
const AXES = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
] as const;

/** Red, green and blue in CIE XYZ. */
export const primariesOf = (gamut: Gamut) => AXES.map(([r, g, b]) => TO_XYZ[gamut]({ r, g, b }));

/** What H.273's codes for primaries and transfer mean to a format that knows only profiles. */
export function colourOfCodes(primaries = 0, transferCode = 0): { hdr?: Hdr; icc?: Bytes } {
  const gamut = GAMUTS[primaries];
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
  return (Object.keys(TO_XYZ) as Gamut[]).find((gamut) =>
    isNear(numberInTag(icc, 'rXYZ', FIRST_NUMBER_AT.colourant), colourantsOf(gamut)[0]?.[0]),
  );
}

const underD50 = (colour: { x: number; y: number; z: number }) => {
  const { x, y, z } = convertXyz65ToXyz50(colour);
  return [x, y, z];
};
const colourantsOf = (gamut: Gamut) => primariesOf(gamut).map(underD50);
const fixed = (values: number[]) => big(4, ...values.map((value) => Math.round(value * FIXED_ONE) >>> 0));
const element = (type: string, ...data: Parts) =>
  joined([ascii(`${type}\0\0\0\0`), ...data, new Uint8Array(-lengthOf(data) & 3)]);
const words = (text: string) =>
  element('mluc', big(4, 1, 12), ascii('enUS'), big(4, 2 * text.length, 28), big(2, ...ascii(text)));

/** A version 4 display profile, with sRGB's curve unless a gamma is given. */
export function profileOf(gamut: Gamut, gamma?: number): Bytes {
  const curve = element('para', big(2, gamma ? 0 : 3, 0), fixed(gamma ? [gamma] : SRGB_CURVE));
  const adapted = AXES.map(([x, y, z]) => underD50({ x, y, z }));
  const tags: [string, Bytes][] = [
    ['desc', words(gamma ? `Gamma ${gamma.toFixed(2)}` : gamut)],
    ['cprt', words('CC0')],
    ['wtpt', element('XYZ ', fixed(D50))],
    ['chad', element('sf32', fixed(AXES.flatMap((_, row) => adapted.map((column) => column[row] ?? 0))))],
    ...colourantsOf(gamut).flatMap((colourant, i): [string, Bytes][] => [
      [`${'rgb'.charAt(i)}XYZ`, element('XYZ ', fixed(colourant))],
      [`${'rgb'.charAt(i)}TRC`, curve],
    ]),
  ];

  let size = HEADER.bytes + 4 + tags.length * TAG_ENTRY_BYTES;
  const table = tags.flatMap(([name, { length }]) => [
    ascii(name),
    big(4, (size += length) - length, length),
  ]);
  const header = new Uint8Array(HEADER.bytes);
  header.set(big(4, size));
  header.set(
    joined([ascii('\x04\x30\0\0mntrRGB XYZ '), big(2, 2024, 1, 1, 0, 0, 0), ascii('acsp')]),
    HEADER.versionAt,
  );
  header.set(fixed(D50), HEADER.illuminantAt);
  return joined([header, big(4, tags.length), ...table, ...tags.map(([, data]) => data)]);
}
