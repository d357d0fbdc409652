import { assign, fromPromise, setup } from 'xstate';
import type { OutputFile } from '../device/files';
import type { Converted } from '../engine/contract';
import { type Problem, problemOf } from '../problems';

interface ItemWork {
  /** Makes and checks temporary files, and leaves none behind when it fails or is aborted. */
  convert(signal: AbortSignal): Promise<Converted>;
  /** Moves them into the app folder and records the item as done: all of that, or none. */
  save(converted: Converted): Promise<OutputFile[]>;
}

interface Context {
  work: ItemWork;
  converted: Converted;
  outputs: OutputFile[];
  error: Problem | null;
}

export type ItemEvent = { type: 'start' | 'cancel' | 'interrupt' | 'retry' };

const NOTHING: Converted = { outputs: [], warnings: [] };

/** The life of one job item. It can be stopped at any point except while it is being saved. */
export const itemMachine = setup({
  types: { context: {} as Context, events: {} as ItemEvent, input: {} as Pick<Context, 'work' | 'error'> },
  actors: {
    convert: fromPromise<Converted, Context>(({ input, signal }) => input.work.convert(signal)),
    save: fromPromise<OutputFile[], Context>(({ input }) => input.work.save(input.converted)),
  },
  actions: {
    fail: assign((_, error: Problem) => ({ error, converted: NOTHING })),
  },
}).createMachine({
  id: 'item',
  context: ({ input }) => ({ ...input, converted: NOTHING, outputs: [] }),
  initial: 'queued',
  states: {
    queued: {
      // An item restored from an earlier run arrives with its error.
      always: { guard: ({ context }) => context.error !== null, target: 'failed' },
      on: {
        start: 'running',
        cancel: 'cancelled',
        interrupt: { target: 'failed', actions: { type: 'fail', params: { code: 'interrupted' } } },
      },
    },
    running: {
      initial: 'converting',
      states: {
        converting: {
          invoke: {
            src: 'convert',
            input: ({ context }) => context,
            onDone: { target: 'saving', actions: assign({ converted: ({ event }) => event.output }) },
            onError: {
              target: '#item.failed',
              actions: { type: 'fail', params: ({ event }) => problemOf(event.error) },
            },
          },
          on: {
            cancel: '#item.cancelled',
            interrupt: { target: '#item.failed', actions: { type: 'fail', params: { code: 'interrupted' } } },
          },
        },
        saving: {
          invoke: {
            src: 'save',
            input: ({ context }) => context,
            onDone: { target: '#item.done', actions: assign({ outputs: ({ event }) => event.output }) },
            onError: {
              target: '#item.failed',
              actions: { type: 'fail', params: ({ event }) => problemOf(event.error) },
            },
          },
        },
      },
    },
    done: { type: 'final' },
    failed: { on: { retry: { target: 'queued', actions: assign({ error: null }) } } },
    cancelled: { on: { retry: 'queued' } },
  },
});
