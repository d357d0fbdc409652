import { GB } from '../../core/limits';
import { Failure } from '../../core/problems';
import type { Task } from '../domain';
import { Budget } from '../workers/budget';
import { Pool } from '../workers/pool';
import { openSink } from './sinks';

/** Past this a phone's further cores are its slow ones, and each worker costs memory. */
const MOST_CORES = 6;
/** WebKit does not tell the device's memory. Every iPhone that runs the app has about this much or more. */
const ASSUMED_DEVICE_GB = 3;
const SHARE_OF_DEVICE_MEMORY = 0.35;

const cores = Math.min(navigator.hardwareConcurrency, MOST_CORES);
const { deviceMemory = ASSUMED_DEVICE_GB } = navigator as { deviceMemory?: number };

const pool = new Pool(2 * cores + 2);
const memory = new Budget(deviceMemory * GB * SHARE_OF_DEVICE_MEMORY);
// What a screen is waiting for has cores of its own, so that it never waits for a long conversion.
const lanes = { conversion: new Budget(cores), screen: new Budget(cores) };

interface TaskSetting {
  call: number;
  lane: keyof typeof lanes;
  /** Aborted when the call ends, however it ends. */
  controller: AbortController;
  onActivity: () => void;
}

export function createTask({ call, lane, controller, onActivity }: TaskSetting): Task {
  const { signal } = controller;
  // Earlier conversions go first, so that a batch finishes one item after another.
  const rank = lane === 'screen' ? 0 : call;

  return {
    signal,
    cores,
    memory: memory.total,
    pipe: (consumer) =>
      openSink(
        (piece, position) => {
          if ('ranges' in piece) throw new Error('A pipe takes only bytes.');
          return consumer(piece, position);
        },
        controller,
        onActivity,
      ),

    async reserve(bytes) {
      if (bytes > memory.total)
        throw new Failure('not-enough-memory', { needed: bytes, limit: memory.total });
      const giveBack = await memory.take(Math.floor(bytes), rank, signal);
      if (signal.aborted) giveBack();
      else signal.addEventListener('abort', giveBack);
      return () => {
        signal.removeEventListener('abort', giveBack);
        if (!signal.aborted) giveBack();
      };
    },

    async withWorker(kind, work, { light = false, once = false } = {}) {
      const giveBack = light ? undefined : await lanes[lane].take(1, rank, signal);
      try {
        return await pool.lend(kind, work, signal, once);
      } finally {
        giveBack?.();
        onActivity();
      }
    },
  };
}
