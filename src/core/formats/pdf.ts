import { hasSignature } from './signature';
import type { DomainSpec, FileHead, Target } from './types';

export type PdfProblem =
  'pdf-password' | 'too-many-pages' | 'bad-page-range' | 'no-such-page' | 'page-too-large';

const SIGNATURE = '%PDF-';
/** Readers accept this much before the signature, and mail and web servers do leave things there. */
const LONGEST_PREAMBLE = 1024;

function isPdf(head: FileHead): boolean {
  const starts = head.extension === 'pdf' ? LONGEST_PREAMBLE : 1;
  return Array.from({ length: starts }).some((_, offset) => hasSignature(head, SIGNATURE, offset));
}

const targets = {
  jpeg: { label: 'JPEG', extension: 'jpg', mime: 'image/jpeg', options: ['pages', 'dpi', 'quality'] },
  png: { label: 'PNG', extension: 'png', mime: 'image/png', options: ['pages', 'dpi'] },
} satisfies Record<string, Target>;

export type PdfTarget = keyof typeof targets;

export const DEFAULT_DPI = 150;

export const pdf: DomainSpec = {
  inputs: { pdf: { label: 'PDF', matches: isPdf } },
  targets,
  likeliestTarget: () => 'jpeg',
};
