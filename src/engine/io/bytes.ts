import type { Bytes } from '../../core/bytes';

export { type Bytes, fromUtf8, toUtf8 } from '../../core/bytes';

/** A file as the pieces that make it up, so that large data is never copied to be wrapped. */
export type Parts = Bytes[];

export const lengthOf = (parts: Parts): number => parts.reduce((sum, part) => sum + part.length, 0);

export function joined(parts: Parts): Bytes {
  const whole = new Uint8Array(lengthOf(parts));
  let at = 0;
  for (const part of parts) {
    whole.set(part, at);
    at += part.length;
  }
  return whole;
}

export function sameBytes(a: Bytes, b: Bytes): boolean {
  if (a.length !== b.length) return false;
  if (a.buffer === b.buffer && a.byteOffset === b.byteOffset) return true;
  for (let at = 0; at < a.length; at += 1) if (a[at] !== b[at]) return false;
  return true;
}

/** Its reads throw past the end, which is how a parser comes to call a file damaged. */
export const viewOf = (bytes: Bytes): DataView => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

/** One character a byte. */
export const textAt = (bytes: Bytes, at = 0, length = bytes.length): string =>
  new TextDecoder('latin1').decode(bytes.subarray(at, at + length));

export const ascii = (text: string): Bytes => Uint8Array.from(text, (character) => character.charCodeAt(0));

/** Whole numbers of `width` bytes each, low byte first. */
export function little(width: number, ...values: number[]): Bytes {
  const bytesOf = (value: number) => Array.from({ length: width }, (_, i) => value / 256 ** i);
  return Uint8Array.from(values.flatMap(bytesOf));
}

/** Whole numbers of `width` bytes each, high byte first. */
export const big = (width: number, ...values: number[]): Bytes =>
  little(width, ...values.reverse()).reverse();
