import { hasSignature } from './signature';
import type { DomainSpec, FileHead, Target } from './types';

export type PdfProblem =
  | 'pdf-password'
  | 'too-many-pages'
  | 'bad-page-range'
  | 'no-such-page'
  | 'page-too-large'
  | 'page-damaged'
  | 'links-dropped'
  | 'signature-dropped'
  | 'restrictions-dropped'
  | 'dynamic-form-dropped'
  | 'already-compact'
  | 'pdf-above-target'
  | 'no-text-found'
  | 'recognition-unsure';

/** Readers accept this much before the signature, and mail and web servers do leave things there. */
const LONGEST_PREAMBLE = 1024;

/** -1 where there is none. */
export const signatureOffset = (bytes: Uint8Array): number =>
  bytes.subarray(0, LONGEST_PREAMBLE).findIndex((_, offset) => hasSignature({ bytes }, '%PDF-', offset));

/** A late signature may also be a PDF inside another file, or a text about PDFs. Then the name decides. */
function isPdf({ bytes, extension }: FileHead): boolean {
  const offset = signatureOffset(bytes);
  return offset === 0 || (offset > 0 && extension === 'pdf');
}

const targets = {
  jpeg: { label: 'JPEG', extension: 'jpg', mime: 'image/jpeg', options: ['pages', 'dpi', 'quality'] },
  png: { label: 'PNG', extension: 'png', mime: 'image/png', options: ['pages', 'dpi'] },
  pdf: {
    label: 'PDF',
    extension: 'pdf',
    mime: 'application/pdf',
    options: [
      'merge',
      'split',
      'rotate',
      'pages',
      'pageTurns',
      'compressPreset',
      'targetKB',
      'stripLocation',
    ],
    pro: true,
  },
  txt: { label: 'TXT', extension: 'txt', mime: 'text/plain', options: ['pages', 'scanLanguage'], pro: true },
} satisfies Record<string, Target>;

export type PdfTarget = keyof typeof targets;

export const DEFAULT_DPI = 150;

export const pdf: DomainSpec = {
  inputs: { pdf: { label: 'PDF', matches: isPdf } },
  targets,
  likeliestTarget: () => 'jpeg',
  itemsOf: ({ inputs, target, options }) =>
    target === 'pdf' && options.merge ? [inputs] : inputs.map((input) => [input]),
};
