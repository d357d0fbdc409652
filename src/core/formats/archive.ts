import { isTarHeader } from '../archive/tar-checksum';
import { setsOf } from '../archive/volumes';
import { hasAnySignature, hasSignature } from './signature';
import type { DomainSpec, FileHead, InputFormat } from './types';

export type ArchiveProblem =
  | 'archive-password'
  | 'archive-method'
  | 'archive-empty'
  | 'missing-volume'
  | 'too-many-entries'
  | 'unpacked-too-large'
  | 'already-zip'
  | 'entries-moved-inside'
  | 'entries-renamed'
  | 'links-left-out'
  | 'devices-left-out';

/** These are ZIPs inside, but no one who picks one means to convert an archive. */
const PACKAGES = /^(docx|xlsx|pptx|od[tspg]|pages|numbers|key|epub|apk|ipa)$/;

const isZip = (head: FileHead) => hasAnySignature(head, ['PK\x03\x04', 'PK\x05\x06', 'PK\x07\x08']);

/** What an archive or a comic can be packed in. */
export const containers = {
  tar: { label: 'TAR', matches: ({ bytes }) => isTarHeader(bytes) },
  rar: { label: 'RAR', matches: (head) => hasSignature(head, 'Rar!\x1a\x07') },
  '7z': { label: '7z', matches: (head) => hasSignature(head, "7z\xbc\xaf'\x1c") },
  gz: { label: 'GZ', matches: (head) => hasSignature(head, '\x1f\x8b\x08') },
  bz2: {
    label: 'BZ2',
    matches: (head) => hasSignature(head, 'BZh') && hasAnySignature(head, ['1AY&SY', '\x17rE8P\x90'], 4),
  },
  xz: { label: 'XZ', matches: (head) => hasSignature(head, '\xfd7zXZ\0') },
  zip: { label: 'ZIP', matches: (head) => isZip(head) && !PACKAGES.test(head.extension) },
} satisfies Record<string, InputFormat>;

export type Container = keyof typeof containers;

export const archive: DomainSpec = {
  inputs: {
    ...containers,
    // Only the first volume of a 7z has a signature.
    '7z': { ...containers['7z'], matches: (head) => containers['7z'].matches(head) || isLaterPiece(head) },
  },
  targets: { zip: { label: 'ZIP', extension: 'zip', mime: 'application/zip', options: [] } },
  allowance: 'archive',
  likeliestTarget: () => 'zip',
  itemsOf: ({ inputs }) => setsOf(inputs),
};

function isLaterPiece({ extension }: FileHead): boolean {
  return /^0\d\d$/.test(extension) && Number(extension) > 1;
}
