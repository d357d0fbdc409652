import { nanoid } from 'nanoid/non-secure';
import { MiB } from '../../core/limits';
import { PHONE_PATHS } from '../../core/link/protocol';
import { Failure } from '../../core/problems';
import { pause } from '../../core/time';
import { collectingEvery } from './garbage';
import { pauseSync } from './pause-sync';
import { page } from './services';
import { loadBytes, loadBytesSync } from './xhr';

interface Range {
  offset: number;
  length: number;
}

/** A source on the phone, which the host serves a range at a time. */
export interface HostedFile {
  call: number;
  uri: string;
  pageUrl: string;
}

/** A range that has been asked for, and can be collected later. */
export interface PendingRange extends Range {
  collect(): Promise<Uint8Array>;
  collectSync(): Uint8Array;
  drop(): void;
}

const POLL_MS = 1;
/** A part that never comes belongs to a call that has ended. */
const MOST_POLLS = 30_000;

export function requestRange(from: Blob | HostedFile | Uint8Array, range: Range): PendingRange {
  if (from instanceof Uint8Array) return heldRange(from, range);
  return from instanceof Blob ? blobRange(from, range) : partRange(from, range);
}

function heldRange(bytes: Uint8Array, range: Range): PendingRange {
  const part = bytes.subarray(range.offset, range.offset + range.length);
  return { ...range, collect: () => Promise.resolve(part), collectSync: () => part, drop: () => undefined };
}

function blobRange(blob: Blob, range: Range): PendingRange {
  const slice = blob.slice(range.offset, range.offset + range.length);
  return {
    ...range,
    collect: async () => new Uint8Array(await slice.arrayBuffer()),
    collectSync: () => afterSyncRead(new Uint8Array(new FileReaderSync().readAsArrayBuffer(slice))),
    drop: () => undefined,
  };
}

function partRange({ call, uri, pageUrl }: HostedFile, range: Range): PendingRange {
  const part = nanoid();
  const url = new URL(PHONE_PATHS.part(part), pageUrl).href;
  const drop = () => void page.releasePart(part);
  function take(bytes: Uint8Array | null) {
    drop();
    if (!bytes) throw new Failure('engine-stopped');
    return bytes;
  }

  page.requestPart({ call, part, uri, ...range });
  return {
    ...range,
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

function afterSyncRead(bytes: Uint8Array): Uint8Array {
  countGarbage(bytes.length);
  return bytes;
}
