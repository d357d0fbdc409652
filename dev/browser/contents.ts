import { hex } from '@scure/base';
import type { Contents } from '../../src/core/device/contents';
import { MiB } from '../../src/core/limits';
import { HASHES } from '../../src/core/tools/hashes';

const SLICE_BYTES = 2 * MiB;

const sliceOf = async (blob: Blob, offset: number, length: number) =>
  new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());

/** The browser's own digests need a whole file in memory, and lack MD5. */
export const createBlobContents = (blobOf: (uri: string) => Promise<Blob>): Contents => ({
  read: async (uri, offset, length) => sliceOf(await blobOf(uri), offset, length),
  async hash(uri, algorithm) {
    const blob = await blobOf(uri);
    const hash = HASHES[algorithm].digest.create();
    for (let at = 0; at < blob.size; at += SLICE_BYTES) hash.update(await sliceOf(blob, at, SLICE_BYTES));
    return hex.encode(hash.digest());
  },
});
