import { PICTURE_PDF } from './picture-pdf';
import { hasAnySignature, hasSignature, isoBrands, isRiff } from './signature';
import type { DomainSpec, FileHead, Input, InputFormat, Target } from './types';

export type ImageProblem =
  | 'picture-too-large'
  | 'frames-too-large'
  | 'side-too-long'
  | 'crop-outside'
  | 'raw-unsupported'
  | 'dng-jpeg-xl'
  | 'picture-over-size'
  | 'picture-made-smaller'
  | 'transparency-flattened'
  | 'soft-edges-flattened'
  | 'animation-dropped'
  | 'colours-converted'
  | 'hdr-picture-mapped'
  | 'colour-depth-reduced'
  | 'photo-details-dropped'
  | 'photo-details-trimmed'
  | 'layers-flattened'
  | 'motion-dropped'
  | 'other-pictures-dropped'
  | 'linked-pictures-skipped';

const HEIF_BRANDS = ['heic', 'heix', 'heim', 'heis', 'hevc', 'hevx', 'mif1'];
const RAW_SIGNATURES = ['FUJIFILMCCD-RAW', 'IIRO\x08', 'IIRS\x08', 'MMOR\0', 'IIU\0'];
const TIFF_SIGNATURES = ['II*\0', 'MM\0*', 'II+\0', 'MM\0+'];
const BMP_HEADER = { lengthAt: 14, lengths: [12, 16, 40, 52, 56, 64, 108, 124] };
/** Declarations, comments and a document type's entities all start with `<?` or `<!`. */
const FIRST_XML_ELEMENT = /<(?![?!])(?:\w+:)?(\w+)/;
/** White space, and a byte-order mark. */
const BEFORE_XML = /[\s\xef\xbb\xbf]/;

const hasBrand = (head: FileHead, brands: string[]) =>
  isoBrands(head).some((brand) => brands.includes(brand));

function isBmp(head: FileHead): boolean {
  const hasHeader = (length: number) =>
    hasSignature(head, `${String.fromCharCode(length)}\0\0\0`, BMP_HEADER.lengthAt);
  return hasSignature(head, 'BM') && BMP_HEADER.lengths.some(hasHeader);
}

function isSvg({ bytes }: FileHead): boolean {
  const start = bytes.findIndex((byte) => !BEFORE_XML.test(String.fromCharCode(byte)));
  if (!hasSignature({ bytes }, '<', start)) return false;
  const text = Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
  return FIRST_XML_ELEMENT.exec(text.replace(/<!--[^]*?(-->|$)/g, ''))?.[1] === 'svg';
}

const inputs = {
  jpeg: { label: 'JPEG', matches: (head) => hasSignature(head, '\xff\xd8\xff') },
  heic: {
    label: 'HEIC',
    matches: (head) => hasBrand(head, HEIF_BRANDS) && !hasBrand(head, ['avif', 'avis']),
  },
  png: { label: 'PNG', matches: (head) => hasSignature(head, '\x89PNG\r\n\x1a\n') },
  webp: { label: 'WebP', matches: (head) => isRiff(head, 'WEBP') },
  gif: { label: 'GIF', matches: (head) => hasAnySignature(head, ['GIF87a', 'GIF89a']) },
  // DNG, NEF and ARW start as any TIFF does, and the engine tells them apart by their directories.
  raw: {
    label: 'RAW',
    matches: (head) =>
      hasAnySignature(head, RAW_SIGNATURES) ||
      hasBrand(head, ['crx ']) ||
      (hasAnySignature(head, TIFF_SIGNATURES) && hasSignature(head, 'CR\x02', 8)),
  },
  dng: {
    label: 'DNG',
    matches: (head) => hasAnySignature(head, TIFF_SIGNATURES) && head.extension === 'dng',
  },
  tiff: { label: 'TIFF', matches: (head) => hasAnySignature(head, TIFF_SIGNATURES) },
  bmp: { label: 'BMP', matches: isBmp },
  avif: { label: 'AVIF', matches: (head) => hasBrand(head, ['avif', 'avis']) },
  jxl: { label: 'JPEG XL', matches: (head) => hasAnySignature(head, ['\xff\x0a', '\0\0\0\x0cJXL ']) },
  psd: { label: 'PSD', matches: (head) => hasSignature(head, '8BPS\0') },
  svg: { label: 'SVG', matches: isSvg },
  tga: { label: 'TGA', matches: ({ extension }) => extension === 'tga' },
} satisfies Record<string, InputFormat>;

const TOOLS = [
  'width',
  'height',
  'scalePercent',
  'crop',
  'cropFraction',
  'cropAspect',
  'rotate',
  'targetKB',
  'allowSmallerDimensions',
  'stripLocation',
] as const;
const LOSSY_TOOLS = [...TOOLS, 'quality'] as const;

const targets = {
  jpeg: { label: 'JPEG', extension: 'jpg', mime: 'image/jpeg', options: LOSSY_TOOLS },
  png: { label: 'PNG', extension: 'png', mime: 'image/png', options: TOOLS },
  webp: { label: 'WebP', extension: 'webp', mime: 'image/webp', options: LOSSY_TOOLS },
  gif: { label: 'GIF', extension: 'gif', mime: 'image/gif', options: TOOLS },
  tiff: { label: 'TIFF', extension: 'tiff', mime: 'image/tiff', options: TOOLS },
  bmp: { label: 'BMP', extension: 'bmp', mime: 'image/bmp', options: TOOLS },
  avif: { label: 'AVIF', extension: 'avif', mime: 'image/avif', options: LOSSY_TOOLS, pro: true },
} satisfies Record<string, Target>;

export type ImageFormat = keyof typeof inputs;
export type ImageTarget = keyof typeof targets;

function likeliestTarget(picked: Input[]): ImageTarget {
  if (picked.every(({ info }) => (info.frames ?? 1) > 1))
    return picked.every(({ info }) => info.format === 'gif') ? 'webp' : 'gif';
  return picked.some(({ info }) => info.hasAlpha) ? 'png' : 'jpeg';
}

export const image: DomainSpec = {
  inputs,
  targets: { ...targets, pdf: PICTURE_PDF },
  allowance: 'image-batch',
  likeliestTarget,
  itemsOf: (order) => (order.target === 'pdf' ? [order.inputs] : order.inputs.map((input) => [input])),
};
