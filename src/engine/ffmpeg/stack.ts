import { MiB } from '../../core/limits';

/** What @ffmpeg/core 0.12.10 has besides its interface. */
export interface Internals {
  _malloc(bytes: number): number;
  asm: Record<typeof STACK_RESTORE, (stackPointer: number) => void>;
}

/** This build's minified name for Emscripten's `stackRestore`. A test holds it to the build's own script. */
export const STACK_RESTORE = 'Ea';

const STACK_BYTES = 4 * MiB;
/** Off it, numbers are printed wrong. */
const ALIGNMENT = 16;

/**
 * The Opus and Vorbis encoders overflow the published build's stack of 64 KiB. Returns the function that starts a
 * larger one afresh, which each command needs: a run ends by aborting, and that does not unwind the stack.
 *
 * Delete this file with a core that is linked with `-sSTACK_SIZE=4MB` and restores its stack after a command.
 */
export function largeStackFor(core: Internals): () => void {
  const top = core._malloc(STACK_BYTES) + STACK_BYTES;
  return () => core.asm[STACK_RESTORE](top - (top % ALIGNMENT));
}
