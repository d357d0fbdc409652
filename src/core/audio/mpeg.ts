// The frame header of MPEG audio, layer III (ISO/IEC 11172-3 and 13818-3).
import { BYTES_A_KILOBIT } from '../limits';

/** By the header's bitrate index, counted from 1. */
export const MPEG1_KBPS = [32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320];
export const MPEG2_KBPS = [8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160];
const MPEG1_HZ = [44100, 48000, 32000];

/** By the header's two version bits: MPEG-2.5, reserved, MPEG-2, MPEG-1. */
const VERSIONS = [
  { kbps: MPEG2_KBPS, samples: 576, rateDivisor: 4 },
  undefined,
  { kbps: MPEG2_KBPS, samples: 576, rateDivisor: 2 },
  { kbps: MPEG1_KBPS, samples: 1152, rateDivisor: 1 },
];
const SYNC_AND_LAYER = { mask: 0b1110_0110, value: 0b1110_0010 };

/** The length of the frame that starts at `at`, or 0 where none does. */
export function mp3FrameBytes(bytes: Uint8Array, at: number): number {
  const [first, second = 0, third = 0] = bytes.subarray(at, at + 3);
  if (first !== 0xff || (second & SYNC_AND_LAYER.mask) !== SYNC_AND_LAYER.value) return 0;
  const version = VERSIONS[(second >> 3) & 3];
  const kbps = version?.kbps[(third >> 4) - 1];
  const hz = MPEG1_HZ[(third >> 2) & 3];
  if (!kbps || !hz) return 0;
  const padding = (third >> 1) & 1;
  return Math.floor((version.samples * kbps * BYTES_A_KILOBIT * version.rateDivisor) / hz) + padding;
}

const FRAMES_IN_A_ROW = 4;
const MOST_LEADING_BYTES = 4096;

/** Finds the frames of a file that starts with padding, or was cut from a stream in mid-frame. */
export function hasMp3Frames(bytes: Uint8Array): boolean {
  const startsRow = (at: number, wanted: number): boolean => {
    const length = mp3FrameBytes(bytes, at);
    return length > 0 && (wanted === 1 || startsRow(at + length, wanted - 1));
  };
  return bytes.subarray(0, MOST_LEADING_BYTES).some((_, at) => startsRow(at, FRAMES_IN_A_ROW));
}
