import type { Sound } from './sound';

/** A stretch of a sound, in seconds. Without an end, it runs as far as can be decoded. */
export interface Passage {
  sound: Sound;
  start: number;
  end?: number;
}

/** Decoding up to here is quicker than it is worth trusting a container's index for. */
const DECODED_LEAD_IN_SEC = 20;
/** A lossy frame leans on those before it. */
const SETTLING_SEC = 2;

/** The whole second at which decoding begins. */
export const seekOf = ({ start }: Passage): number =>
  start > DECODED_LEAD_IN_SEC ? Math.floor(start) - SETTLING_SEC : 0;

/** A whole sound as up to `most` passages that are worth decoding side by side. They meet on whole seconds. */
export function stretchesOf(sound: Sound, most: number): Passage[] {
  const seconds = Math.max(Math.ceil(sound.durationSec / most), DECODED_LEAD_IN_SEC + 1);
  const count = Math.max(1, Math.round(sound.durationSec / seconds));
  return Array.from({ length: count }, (_, i) => ({
    sound,
    start: i * seconds,
    end: i + 1 < count ? (i + 1) * seconds : undefined,
  }));
}

/** These give each packet a time, so their sound can start late or have gaps. */
const TIMED_CONTAINERS = ['mov', 'matroska', 'flv', 'avi'];
/** Puts silence where the times jump by more than a tenth of a second, and otherwise changes no sample. */
const FILL_GAPS = 'aresample=async=1:min_comp=0.02:first_pts=0';

/** The filters that leave only the passage, counted from zero. */
export function cutFilters(passage: Passage): string[] {
  const { sound, start, end } = passage;
  const at = (seconds: number) => Math.round((seconds - seekOf(passage)) * sound.sampleRateHz);
  const bounds = [`start_sample=${at(start)}`, ...(end === undefined ? [] : [`end_sample=${at(end)}`])];
  return [
    ...(TIMED_CONTAINERS.includes(sound.container) ? [FILL_GAPS, `aformat=r=${sound.sampleRateHz}`] : []),
    `atrim=${bounds.join(':')}`,
    'asetpts=PTS-STARTPTS',
  ];
}
