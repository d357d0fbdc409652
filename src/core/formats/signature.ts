import type { FileHead } from './types';

/** How much of a file's start recognition may look at. */
export const HEAD_BYTES = 64 * 1024;

/** Whether the bytes at `offset` are the signature, which is written one character a byte. */
export function hasSignature({ bytes }: Pick<FileHead, 'bytes'>, signature: string, offset = 0): boolean {
  return Array.from(signature).every((character, i) => bytes[offset + i] === character.charCodeAt(0));
}

export function isRiff(head: FileHead, form: string): boolean {
  return hasSignature(head, 'RIFF') && hasSignature(head, form, 8);
}

const MAJOR_BRAND_AT = 8;
const COMPATIBLE_BRANDS_AT = 16;
const BRAND_BYTES = 4;

/** The brands of an ISO media file (MP4, MOV, 3GP, HEIC, AVIF, CR3), the major one first. */
export function isoBrands(head: FileHead): string[] {
  if (!hasSignature(head, '\0') || !hasSignature(head, 'ftyp', 4)) return [];
  const { bytes } = head;
  const end = Math.min(new DataView(bytes.buffer, bytes.byteOffset).getUint32(0), bytes.length);
  const brandAt = (at: number) => String.fromCharCode(...bytes.subarray(at, at + BRAND_BYTES));
  const brands = [brandAt(MAJOR_BRAND_AT)];
  for (let at = COMPATIBLE_BRANDS_AT; at + BRAND_BYTES <= end; at += BRAND_BYTES) brands.push(brandAt(at));
  return brands;
}
