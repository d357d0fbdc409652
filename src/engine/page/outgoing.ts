import pLimit from 'p-limit';
import { deferred } from '../../core/deferred';
import { KiB, MiB } from '../../core/limits';
import { Failure } from '../../core/problems';
import type { Task } from '../domain';
import type { Sink } from '../io/services';
import type { Host } from './host';

/** The page runs at most two of these ahead of the disk. */
const RECEIPT_EVERY_BYTES = 4 * MiB;
const PADDING_BYTES = 512 * KiB;

/** Sends output files to the host in acknowledged chunks. */
export function createOutgoing(host: Host) {
  const awaited = new Map<number, () => void>();
  let lastReceipt = 0;

  function forCall(call: number, task: Task, freeBytes: number) {
    const inOrder = pLimit(1);
    let previousReceipt: Promise<void> | undefined;
    let unreceipted = 0;
    let total = 0;

    async function send(output: Sink, position: number, bytes: Uint8Array<ArrayBuffer>) {
      unreceipted += bytes.length;
      const receipt = unreceipted >= RECEIPT_EVERY_BYTES ? ++lastReceipt : undefined;
      host.post({ type: 'write', call, output, position, chunk: await host.toChunk(bytes), receipt });
      if (receipt === undefined) return;
      unreceipted = 0;
      const { promise, resolve } = deferred();
      awaited.set(receipt, resolve);
      await previousReceipt;
      previousReceipt = promise;
    }

    return function createOutput(): Sink {
      let size = 0;
      async function append(bytes: Uint8Array<ArrayBuffer>) {
        total += bytes.length;
        if (total > freeBytes) throw new Failure('not-enough-space');
        const position = size;
        size += bytes.length;
        await inOrder(send, output, position, bytes);
      }

      // The host takes only pure appends and pure overwrites, so gaps are padded and a write across the end is split.
      const output = task.pipe(async (bytes, position) => {
        while (size < position) await append(new Uint8Array(Math.min(position - size, PADDING_BYTES)));
        const overlap = Math.min(size - position, bytes.length);
        if (overlap === 0) return append(bytes);
        await inOrder(send, output, position, bytes.slice(0, overlap));
        if (overlap < bytes.length) await append(bytes.slice(overlap));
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
