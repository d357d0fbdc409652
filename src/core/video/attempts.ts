// Chooses between copying and encoding, and encodes again until a compressed video is small enough.
import type { Options } from '../formats/options';
import { Failure, type Problem, type ProblemCode } from '../problems';
import { byteLimitOf, type Footage, isSmallEnough } from './encoding';

export interface Way {
  copy: boolean;
  /** The share of the planned bitrate to ask for. */
  squeeze: number;
  /** The attempt stops as soon as it has written more. */
  mostBytes: number;
  onProgress: (fraction: number) => void;
}

export interface Attempt {
  whole: boolean;
  /** For one that stopped early, the size that it was heading for. */
  bytes: number;
}

interface Search<Result> {
  footage: Footage;
  options: Options;
  /** Whether the picture would do as it is. */
  copyable: boolean;
  /** Gives nothing for a copy that cannot be cut where the trim is. */
  attempt: (way: Way) => Promise<Result | undefined>;
}

interface Listener {
  progress: (fraction: number) => void;
  warn: (code: ProblemCode, values?: Problem['values']) => void;
}

const MOST_PASSES = 4;
/** Each further pass aims this far below the limit. */
const MARGIN = 0.92;
/** A pass that saves less than this has met the encoder's floor, which only a much smaller picture gets under. */
const LEAST_SAVING = 0.02;

export async function bestAttempt<Result extends Attempt>(
  { footage, options, copyable, attempt }: Search<Result>,
  { progress, warn }: Listener,
): Promise<Result> {
  const limit = byteLimitOf(footage, options);
  let reached = 0;

  /** Each attempt takes what is left of the progress bar, which never goes back. */
  async function within(mostBytes: number, way: Partial<Way>) {
    const from = reached;
    const onProgress = (fraction: number) => progress((reached = from + (1 - from) * fraction));
    const result = await attempt({ copy: false, squeeze: 1, ...way, mostBytes, onProgress });
    return {
      bytes: result?.bytes ?? Infinity,
      fitting: result?.whole && result.bytes <= mostBytes ? result : undefined,
    };
  }
  const copy = async (mostBytes: number) =>
    copyable ? (await within(mostBytes, { copy: true })).fitting : undefined;

  const smallEnough = isSmallEnough(footage, options);
  const copied = smallEnough ? await copy(limit) : undefined;
  if (copied) return copied;

  let [squeeze, least] = [1, Infinity];
  for (let pass = 0; pass < MOST_PASSES; pass += 1) {
    const { bytes, fitting } = await within(limit, { squeeze });
    if (fitting) return fitting;
    squeeze *= (MARGIN * limit) / bytes / (bytes > least * (1 - LEAST_SAVING) ? 2 : 1);
    least = Math.min(least, bytes);
  }

  const smallest = limit < footage.bytes ? (await within(footage.bytes, { squeeze })).fitting : undefined;
  if (smallest && smallest.bytes > limit) warn('video-over-size', { limit, bytes: smallest.bytes });
  if (smallest) return smallest;

  const unchanged = smallEnough ? undefined : await copy(footage.bytes);
  if (!unchanged) throw new Failure('cannot-compress');
  warn('video-already-small');
  return unchanged;
}
