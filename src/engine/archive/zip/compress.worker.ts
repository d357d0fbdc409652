import { transfer } from 'comlink';
import { buf as crc32 } from 'crc-32';
import { KiB, MiB } from '../../../core/limits';
import { type Bytes, joined, lengthOf, little, type Parts } from '../../io/bytes';
import { deflate, deflatePiece } from '../../io/deflate';
import { collectingEvery } from '../../io/garbage';
import { serveWorker } from '../../workers/serve';
import type { Piece } from './batcher';
import type { CompressedBatch } from './zip-writer';

/** Photos, video and archives do not shrink, which deflating a sixteenth of them shows. */
const SAMPLE = { fromBytes: 32 * KiB, places: 8, share: 1 / 16, worthwhileRatio: 0.98 };
const LONGEST_STORED_BLOCK = 0xffff;

async function seemsCompressible(bytes: Bytes): Promise<boolean> {
  if (bytes.length < SAMPLE.fromBytes) return bytes.length > 0;
  const stride = Math.floor(bytes.length / SAMPLE.places);
  const sample = joined(
    Array.from({ length: SAMPLE.places }, (_, i) =>
      bytes.subarray((i + 0.5) * stride, (i + 0.5 + SAMPLE.share) * stride),
    ),
  );
  return (await deflate(sample)).length < sample.length * SAMPLE.worthwhileRatio;
}

/** The bytes as they are, inside a deflate stream. */
function storedBlocks(bytes: Bytes, isLast: boolean): Parts {
  const block = bytes.subarray(0, LONGEST_STORED_BLOCK);
  const rest = bytes.subarray(block.length);
  const header = [
    little(1, Number(isLast && rest.length === 0)),
    little(2, block.length, LONGEST_STORED_BLOCK - block.length),
  ];
  return [...header, block, ...(rest.length > 0 ? storedBlocks(rest, isLast) : [])];
}

async function compress(
  bytes: Bytes,
  { item, isLast }: Piece,
): Promise<{ parts: Parts; isDeflated: boolean }> {
  const deflated =
    (await seemsCompressible(bytes)) && (await (isLast ? deflate(bytes) : deflatePiece(bytes)));
  if (deflated && deflated.length < bytes.length) return { parts: [deflated], isDeflated: true };
  return item && isLast
    ? { parts: [bytes], isDeflated: false }
    : { parts: storedBlocks(bytes, isLast), isDeflated: true };
}

const countGarbage = collectingEvery(4 * MiB);

const api = {
  async compressBatch(batch: Piece[], data: Bytes): Promise<CompressedBatch> {
    countGarbage(data.length);
    const pieces = [];
    const output = [];
    let at = 0;
    for (const piece of batch) {
      const bytes = data.subarray(at, (at += piece.length));
      // Some unpackers read a link's target only when it is stored.
      const { parts, isDeflated } =
        piece.item?.kind === 'link' ? { parts: [bytes], isDeflated: false } : await compress(bytes, piece);
      pieces.push({ ...piece, isDeflated, crc: crc32(bytes) >>> 0, packedLength: lengthOf(parts) });
      output.push(...parts);
    }
    const bytes = joined(output);
    return transfer({ pieces, bytes }, [bytes.buffer]);
  },
};

export type CompressApi = typeof api;
serveWorker(api);
