// AMR has no checksum and states no length, so a walk over its frames is the only check and the only measure there is.
import { hasSignature } from '../../core/formats/signature';
import type { Bytes } from '../io/bytes';

/** A frame's length by the type in its first byte (RFC 4867, section 5). */
const NARROW = { magic: '#!AMR\n', hz: 8000, frameBytes: [13, 14, 16, 18, 20, 21, 27, 32, 6, 6, 6, 6] };
const WIDE = { magic: '#!AMR-WB\n', hz: 16000, frameBytes: [18, 24, 33, 37, 41, 47, 51, 59, 61, 6] };
/** The bits of that byte that are always zero. */
const PADDING_BITS = 0b1000_0011;
const FRAMES_A_SECOND = 50;

export function walkAmr(file: Bytes) {
  const { magic, hz, frameBytes } = hasSignature({ bytes: file }, WIDE.magic) ? WIDE : NARROW;
  let [frames, at, strayBits] = [0, magic.length, 0];
  for (; at < file.length; frames += 1) {
    const header = file[at] ?? 0;
    strayBits |= header & PADDING_BITS;
    at += frameBytes[(header >> 3) & 0xf] ?? 1;
  }
  return {
    sampleRateHz: hz,
    samples: frames * (hz / FRAMES_A_SECOND),
    seconds: frames / FRAMES_A_SECOND,
    isDamaged: strayBits !== 0,
    endsInsideFrame: at > file.length,
  };
}
