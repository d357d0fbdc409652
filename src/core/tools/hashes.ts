import { md5, sha1 } from '@noble/hashes/legacy.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { base64nopad, hex } from '@scure/base';
import pLimit from 'p-limit';
import { toUtf8 } from '../bytes';
import type { HashAlgorithm } from '../device/contents';
import { assertPresent } from '../engine/file-failure';
import { Failure } from '../problems';
import { asFile, type Disk, isTyped, type Source } from './source';

/** The most asked for comes first, since a large file's hashes arrive one by one. */
export const HASHES = {
  sha256: { label: 'SHA-256', digest: sha256 },
  sha1: { label: 'SHA-1', digest: sha1 },
  md5: { label: 'MD5', digest: md5 },
};

export const ALGORITHMS = Object.keys(HASHES) as HashAlgorithm[];

/** The phone cannot stop a hash that has begun. One at a time, those that are no longer wanted never begin. */
const inTurn = pLimit(1);

export async function hashOf(
  disk: Disk,
  source: Source,
  algorithm: HashAlgorithm,
  signal?: AbortSignal,
): Promise<string> {
  if (typeof source === 'string' && isTyped(source))
    return hex.encode(HASHES[algorithm].digest(toUtf8(source)));
  return inTurn(() => {
    if (signal?.aborted) throw new Failure('interrupted');
    return asFile(disk, source, async (file) => {
      await assertPresent(disk.files, [file]);
      return disk.contents.hash(file.uri, algorithm);
    });
  });
}

interface Checksum {
  algorithm: HashAlgorithm;
  hash: string;
}

/** Whole, or in pairs as certutil and fingerprints have it. */
const HEXADECIMAL = /\b(?:[\da-f]{32,}|(?:[\da-f]{2}[ :-]){15,}[\da-f]{2})\b/gi;
/** As in Content-MD5 and a web page's integrity attribute. The last digit's spare bits are zero. */
const BASE64 =
  /^(?:(?:md5|sha-?\d+)[-=:])?((?:[A-Za-z\d+/]{4}){5,10}[A-Za-z\d+/](?:[AQgw](?===$)|[A-Za-z\d+/][AEIMQUYcgkosw048](?==$)))/;

/** Every checksum in what a download page gives: one alone, with a label or file name, or a whole list. */
export function readChecksums(text: string): Checksum[] {
  const [, inBase64] = BASE64.exec(text.trim()) ?? [];
  // One alone may be in groups, or broken over lines.
  const [, joined] = /^(?:0x)?([\da-f]+)$/i.exec(text.replace(/\s/g, '')) ?? [];
  const written = inBase64
    ? [hex.encode(base64nopad.decode(inBase64))]
    : [joined ?? '', ...(text.match(HEXADECIMAL) ?? [])];
  const checksums = written.flatMap((one) => {
    const hash = one.replace(/[ :-]/g, '').toLowerCase();
    const algorithm = ALGORITHMS.find((name) => 2 * HASHES[name].digest.outputLen === hash.length);
    return algorithm ? [{ algorithm, hash }] : [];
  });
  if (checksums.length === 0) throw new Failure('checksum-invalid');
  return checksums;
}

/** Compares hashes with the expected ones. `null` until those that could match are known. */
export function verdictOf(expected: Checksum[], hashFor: (algorithm: HashAlgorithm) => string | undefined) {
  const match = expected.find(({ algorithm, hash }) => hashFor(algorithm) === hash);
  const decided = match ?? (expected.every(({ algorithm }) => hashFor(algorithm)) ? expected[0] : undefined);
  return decided ? { matches: decided === match, algorithm: decided.algorithm } : null;
}
