import { KiB } from '../limits';
import type { FileHead } from './types';

/** How much of a file's start recognition may look at. */
export const HEAD_BYTES = 64 * KiB;

/** Whether the bytes at `offset` are the signature, which is written one character a byte. */
export function hasSignature({ bytes }: Pick<FileHead, 'bytes'>, signature: string, offset = 0): boolean {
  return Array.from(signature).every((character, i) => bytes[offset + i] === character.charCodeAt(0));
}

export const hasAnySignature = (head: FileHead, signatures: string[], offset = 0): boolean =>
  signatures.some((signature) => hasSignature(head, signature, offset));

/** RIFF and its kin name their form after a signature and a length. */
export const FORM_AT = 8;
/** An ISO box names its type after its length. */
export const BOX_TYPE_AT = 4;

export function isRiff(head: FileHead, form: string): boolean {
  return hasSignature(head, 'RIFF') && hasSignature(head, form, FORM_AT);
}

const MAJOR_BRAND_AT = 8;
const COMPATIBLE_BRANDS_AT = 16;
const BRAND_BYTES = 4;

/** The brands of an ISO media file (MP4, MOV, 3GP, HEIC, AVIF, CR3), the major one first. */
export function isoBrands(head: FileHead): string[] {
  if (!hasSignature(head, '\0') || !hasSignature(head, 'ftyp', BOX_TYPE_AT)) return [];
  const { bytes } = head;
  const end = Math.min(new DataView(bytes.buffer, bytes.byteOffset).getUint32(0), bytes.length);
  const brandAt = (at: number) => String.fromCharCode(...bytes.subarray(at, at + BRAND_BYTES));
  const brands = [brandAt(MAJOR_BRAND_AT)];
  for (let at = COMPATIBLE_BRANDS_AT; at + BRAND_BYTES <= end; at += BRAND_BYTES) brands.push(brandAt(at));
  return brands;
}
