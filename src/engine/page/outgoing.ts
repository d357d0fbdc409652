import pLimit from 'p-limit';
import { deferred } from '../../core/deferred';
import { KiB, MiB } from '../../core/limits';
import { Failure } from '../../core/problems';
import { lengthOfPiece, type Piece, type Sink } from '../io/services';
import type { Host } from './host';
import type { PieceConsumer } from './sinks';

/** The page runs at most two of these ahead of the disk. */
const RECEIPT_EVERY_BYTES = 4 * MiB;
const PADDING_BYTES = 512 * KiB;

/** Sends output files to the host in acknowledged chunks. */
export function createOutgoing(host: Host) {
  const awaited = new Map<number, () => void>();
  let lastReceipt = 0;

  function forCall(call: number, freeBytes: number, openSink: (consumer: PieceConsumer) => Sink) {
    const inOrder = pLimit(1);
    let previousReceipt: Promise<void> | undefined;
    let unreceipted = 0;
    let total = 0;

    async function send(output: Sink, position: number, piece: Piece) {
      unreceipted += lengthOfPiece(piece);
      const receipt = unreceipted >= RECEIPT_EVERY_BYTES ? ++lastReceipt : undefined;
      const place = { call, output, position, receipt };
      if ('ranges' in piece) host.post({ type: 'copy', ...place, ...piece });
      else host.post({ type: 'write', ...place, chunk: await host.toChunk(piece) });
      if (receipt === undefined) return;
      unreceipted = 0;
      const { promise, resolve } = deferred();
      awaited.set(receipt, resolve);
      await previousReceipt;
      previousReceipt = promise;
    }

    return function createOutput(): Sink {
      let size = 0;
      async function append(piece: Piece) {
        total += lengthOfPiece(piece);
        if (total > freeBytes) throw new Failure('not-enough-space');
        const position = size;
        size += lengthOfPiece(piece);
        await inOrder(send, output, position, piece);
      }

      // The host takes only pure appends and pure overwrites, so gaps are padded and a write across the end is split.
      const output = openSink(async (piece, position) => {
        while (size < position) await append(new Uint8Array(Math.min(position - size, PADDING_BYTES)));
        if (position === size) return append(piece);
        if ('ranges' in piece) throw new Error('An excerpt can only be appended.');
        const overlap = Math.min(size - position, piece.length);
        await inOrder(send, output, position, piece.slice(0, overlap));
        if (overlap < piece.length) await append(piece.slice(overlap));
      });
      return output;
    };
  }

  return {
    forCall,
    acknowledge(receipt: number) {
      awaited.get(receipt)?.();
      awaited.delete(receipt);
    },
  };
}
