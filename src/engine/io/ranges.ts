import { nanoid } from 'nanoid/non-secure';
import { inExcerpts, type Range } from '../../core/device/excerpt';
import { MiB } from '../../core/limits';
import { PHONE_PATHS } from '../../core/link/protocol';
import { Failure } from '../../core/problems';
import { pause } from '../../core/time';
import { type Bytes, joined } from './bytes';
import { collectingEvery } from './garbage';
import { pauseSync } from './pause-sync';
import { page } from './services';
import { sliceOf, type Spliced } from './spliced';
import { loadBytes, loadBytesSync } from './xhr';

/** A source on the phone, which the host serves an excerpt at a time. */
export interface HostedFile {
  call: number;
  uri: string;
  pageUrl: string;
}

export type Origin = Blob | HostedFile | Bytes | Spliced;

/** Ranges that have been asked for. Their bytes can be collected later, laid end to end. */
export interface Pending {
  collect(): Promise<Bytes>;
  collectSync(): Bytes;
  drop(): void;
}

const POLL_MS = 1;
/** A part that never comes belongs to a call that has ended. */
const MOST_POLLS = 30_000;

/** The ranges must fit in one excerpt. */
export function requestRanges(from: Origin, ranges: Range[]): Pending {
  if (from instanceof Uint8Array) return fromMemory(from, ranges);
  if (from instanceof Blob) return fromBlob(from, ranges);
  return 'base' in from ? fromSpliced(from, ranges) : fromHost(from, ranges);
}

function fromSpliced(whole: Spliced, wanted: Range[]): Pending {
  const pieces = wanted.flatMap((range) => {
    const { head, base, ranges } = sliceOf(whole, range);
    const excerpts = Array.from(inExcerpts(ranges), (excerpt) => requestRanges(base, excerpt));
    return [fromMemory(head, [{ offset: 0, length: head.length }]), ...excerpts];
  });
  return {
    collect: async () => joined(await Promise.all(pieces.map((piece) => piece.collect()))),
    collectSync: () => joined(pieces.map((piece) => piece.collectSync())),
    drop: () => pieces.forEach((piece) => piece.drop()),
  };
}

function fromMemory(whole: Bytes, ranges: Range[]): Pending {
  const parts = ranges.map(({ offset, length }) => whole.subarray(offset, offset + length));
  const bytes = (parts.length === 1 && parts[0]) || joined(parts);
  return { collect: () => Promise.resolve(bytes), collectSync: () => bytes, drop: () => undefined };
}

function fromBlob(whole: Blob, ranges: Range[]): Pending {
  const slices = ranges.map(({ offset, length }) => whole.slice(offset, offset + length));
  const blob = (slices.length === 1 && slices[0]) || new Blob(slices);
  return {
    collect: async () => new Uint8Array(await blob.arrayBuffer()),
    collectSync: () => afterSyncRead(new Uint8Array(new FileReaderSync().readAsArrayBuffer(blob))),
    drop: () => undefined,
  };
}

function fromHost({ call, uri, pageUrl }: HostedFile, ranges: Range[]): Pending {
  const part = nanoid();
  page.requestPart({ call, part, uri, ranges });
  return awaitPart(part, pageUrl);
}

export function awaitPart(part: string, pageUrl: string): Pending {
  const url = new URL(PHONE_PATHS.part(part), pageUrl).href;
  const drop = () => void page.releasePart(part);
  function take(bytes: Bytes | null) {
    drop();
    if (!bytes) throw new Failure('engine-stopped');
    return bytes;
  }

  return {
    drop,
    async collect() {
      let bytes = await loadBytes(url);
      for (let polls = 0; !bytes && polls < MOST_POLLS; polls += 1)
        bytes = await pause(POLL_MS).then(() => loadBytes(url));
      return take(bytes);
    },
    collectSync() {
      let bytes;
      // No limit is needed here: the worker is ended with its call.
      while (!(bytes = loadBytesSync(url))) pauseSync(POLL_MS);
      return afterSyncRead(take(bytes));
    },
  };
}

const countGarbage = collectingEvery(32 * MiB);

function afterSyncRead(bytes: Bytes): Bytes {
  countGarbage(bytes.length);
  return bytes;
}
