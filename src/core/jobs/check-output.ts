import type { Expectation, Inspection, Track } from '../engine/contract';
import { type Options, removesLocation } from '../formats/options';

/** Containers round to whole frames, and lossy encoders pad both ends. */
const DURATION_TOLERANCE = { seconds: 0.35, share: 0.01 };

export const lastsAbout = (seconds: number, meant: number): boolean =>
  Math.abs(seconds - meant) <= Math.max(DURATION_TOLERANCE.seconds, meant * DURATION_TOLERANCE.share);

/** Names the first way in which an output is not what was meant, if there is one. */
export function flawOf(found: Inspection, expected: Expectation, options: Options): string | undefined {
  if (found.hasLocation && removesLocation(options)) return 'location';

  const { durationSec, ...exact } = expected;
  if (durationSec !== undefined && !lastsAbout(found.durationSec ?? 0, durationSec)) return 'duration';

  const count = (kind: Track['kind']) => found.tracks?.filter((track) => track.kind === kind).length ?? 0;
  const actual = { ...found, videoTracks: count('video'), audioTracks: count('audio') };
  return (Object.keys(exact) as (keyof typeof exact)[]).find(
    (key) => exact[key] !== undefined && exact[key] !== actual[key],
  );
}
