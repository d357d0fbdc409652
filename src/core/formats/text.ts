import { hasAnySignature, hasSignature } from './signature';
import type { DomainSpec, FileHead } from './types';

export type TextProblem = 'text-undecodable' | 'text-blank' | 'glyphs-missing';

/** Tab, line feed, vertical tab, form feed, carriage return, DOS's end mark and a log's colour codes. */
const TEXT_CONTROLS = [0x09, 0x0a, 0x0b, 0x0c, 0x0d, 0x1a, 0x1b];
const FIRST_PRINTABLE = 0x20;
/** Documents that are stored as text, and would come out as their markup. */
const NOT_PLAIN = ['{\\rtf', '%!PS'];

export function encodingOf(head: Pick<FileHead, 'bytes'>): string {
  if (hasSignature(head, '\xff\xfe')) return 'utf-16le';
  return hasSignature(head, '\xfe\xff') ? 'utf-16be' : 'utf-8';
}

function isText(head: FileHead): boolean {
  if (hasAnySignature(head, NOT_PLAIN)) return false;
  return (
    encodingOf(head) !== 'utf-8' ||
    head.bytes.every((byte) => byte >= FIRST_PRINTABLE || TEXT_CONTROLS.includes(byte))
  );
}

/** It takes any text, so it comes last in the catalogue. */
export const text: DomainSpec = {
  inputs: { txt: { label: 'TXT', matches: isText } },
  targets: {
    pdf: { label: 'PDF', extension: 'pdf', mime: 'application/pdf', options: ['pageSize'], pro: true },
  },
  likeliestTarget: () => 'pdf',
};
