import { KiB, MiB } from '../../core/limits';

const BALLAST_BYTES = 128 * MiB;

/**
 * Chromium lets dead buffers pile up: tens of megabytes in each worker, and without end in one that never yields.
 * A large allocation, which is never touched and so costs no memory, makes it collect them. Returns the function
 * that counts the bytes dropped.
 */
export function collectingEvery(limit: number): (dropped: number) => void {
  let uncollected = 0;
  return (dropped) => {
    uncollected += dropped;
    if (uncollected >= limit) uncollected = new ArrayBuffer(BALLAST_BYTES).byteLength - BALLAST_BYTES;
  };
}

/** Chromium recycles buffers up to a little over this size. A larger one is fresh memory, which is slow to touch. */
export const RECYCLED_BYTES = 896 * KiB;
