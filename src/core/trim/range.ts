import { clamp } from '../arithmetic';
import type { Options } from '../formats/options';
import { Failure } from '../problems';
import { writeLength } from './time';

export type TrimProblem = 'trim-outside' | 'trim-reversed';

export type Trim = Pick<Options, 'trimStart' | 'trimEnd'>;

/** In seconds. */
export interface Range {
  start: number;
  end: number;
}

/** An end past the recording's is no fault: one recipe serves recordings of any length. */
export function trimFailure(
  { trimStart = 0, trimEnd = Infinity }: Trim,
  durationSec = Infinity,
): Failure | null {
  if (trimStart > 0 && trimStart >= durationSec)
    return new Failure('trim-outside', { length: writeLength(durationSec) });
  return trimEnd <= trimStart ? new Failure('trim-reversed') : null;
}

export function keptRange(trim: Trim, durationSec: number): Range {
  const failure = trimFailure(trim, durationSec);
  if (failure) throw failure;
  return shownRange(trim, durationSec);
}

/** Where the handles stand, whatever has been typed. */
export function shownRange({ trimStart = 0, trimEnd = Infinity }: Trim, durationSec: number): Range {
  const start = Math.min(trimStart, durationSec);
  return { start, end: clamp(trimEnd, start, durationSec) };
}

const STEPS_A_SECOND = 10;
/** Handles move by this much, and stay this far apart. */
export const STEP_SEC = 1 / STEPS_A_SECOND;

/** The change for moving one handle. A handle at its own end of the recording trims nothing. */
export function moveHandle(trim: Trim, durationSec: number, handle: keyof Range, seconds: number): Trim {
  const { start, end } = shownRange(trim, durationSec);
  const snap = (time: number) => Math.round(time * STEPS_A_SECOND) / STEPS_A_SECOND;
  if (handle === 'start') {
    const trimStart = snap(Math.min(seconds, end - STEP_SEC));
    return { trimStart: trimStart > 0 ? trimStart : undefined };
  }
  const trimEnd = snap(Math.max(seconds, start + STEP_SEC));
  return { trimEnd: Math.max(seconds, trimEnd) < durationSec ? trimEnd : undefined };
}
