import { hasSignature, isoBrands, isRiff } from './signature';
import type { DomainSpec, InputFormat, Target } from './types';

export type ImageProblem = 'picture-too-large';

const HEIC_BRANDS = ['heic', 'heix', 'heim', 'heis', 'hevc', 'hevx'];

const inputs = {
  jpeg: { label: 'JPEG', matches: (head) => hasSignature(head, '\xff\xd8\xff') },
  heic: { label: 'HEIC', matches: (head) => isoBrands(head).some((brand) => HEIC_BRANDS.includes(brand)) },
  png: { label: 'PNG', matches: (head) => hasSignature(head, '\x89PNG\r\n\x1a\n') },
  webp: { label: 'WebP', matches: (head) => isRiff(head, 'WEBP') },
} satisfies Record<string, InputFormat>;

const targets = {
  jpeg: { label: 'JPEG', extension: 'jpg', mime: 'image/jpeg', options: ['quality', 'stripLocation'] },
  png: { label: 'PNG', extension: 'png', mime: 'image/png', options: ['stripLocation'] },
  webp: { label: 'WebP', extension: 'webp', mime: 'image/webp', options: ['quality', 'stripLocation'] },
} satisfies Record<string, Target>;

export type ImageFormat = keyof typeof inputs;
export type ImageTarget = keyof typeof targets;

export const image: DomainSpec = {
  inputs,
  targets,
  allowance: 'image-batch',
  likeliestTarget: (picked) => (picked.some(({ info }) => info.hasAlpha) ? 'png' : 'jpeg'),
};
