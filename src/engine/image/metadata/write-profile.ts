import { ascii, big, type Bytes, joined, lengthOf, type Parts } from '../../io/bytes';
import { AXES, colourantsOf, type Gamut, underD50 } from './colour';

export const HEADER = { bytes: 128, versionAt: 8, colourSpaceAt: 16, signatureAt: 36, illuminantAt: 68 };
/** A profile's numbers have 16 bits after the point. */
export const FIXED_ONE = 0x10000;
export const SRGB_CURVE = [2.4, 1 / 1.055, 0.055 / 1.055, 1 / 12.92, 0.04045];
const TAG_ENTRY_BYTES = 12;
const D50 = [0.9642, 1, 0.8249];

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
