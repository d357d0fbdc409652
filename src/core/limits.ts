import { Failure } from './problems';

/** Sizes that users name or read are decimal, which satisfies either reading of a limit such as "200 KB". */
export const KB = 1000;
export const MB = 1000 * KB;
export const GB = 1000 * MB;

export const KiB = 1024;
export const MiB = 1024 * KiB;

export const BYTES_A_KILOBIT = KB / 8;
export const MEGAPIXEL = 1_000_000;

/** What no conversion goes past, on any plan. */
export const LIMITS = {
  inputBytes: 16 * GB,
  wholePdfBytes: GB,
  pictureMegapixels: 250,
  allFramesMegapixels: 2000,
  archiveEntries: 500_000,
  unpackedBytes: 64 * GB,
  pdfPages: 10_000,
  dataBytes: 50 * MB,
  dataDepth: 200,
  numberDigits: 10_000,
  numberExponent: 1000,
} as const;

export function assertFileSize(bytes: number, limit: number): void {
  if (bytes > limit) throw new Failure('file-too-large', { limit });
}

export function assertPageCount(pages: number): void {
  if (pages > LIMITS.pdfPages) throw new Failure('too-many-pages', { limit: LIMITS.pdfPages });
}

export function assertPictureArea(pixels: number): void {
  const limit = LIMITS.pictureMegapixels;
  if (pixels > limit * MEGAPIXEL) throw new Failure('picture-too-large', { limit });
}
