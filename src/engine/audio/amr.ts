// FFmpeg's own AMR decoders drop the frames that stand for silence, which shortens most voice recordings.
import { decoder } from '@audio/decode-amr';
import { hasSignature } from '../../core/formats/signature';
import type { LogLine } from '../ffmpeg/log';
import { capture } from '../ffmpeg/run';
import type { Bytes } from '../io/bytes';
import type { Feed } from '../io/mounts';
import type { ReadableSource } from '../io/reader';

/** A frame's length by the type in its first byte (RFC 4867, section 5). */
const NARROW = { magic: '#!AMR\n', hz: 8000, frameBytes: [13, 14, 16, 18, 20, 21, 27, 32, 6, 6, 6, 6] };
const WIDE = { magic: '#!AMR-WB\n', hz: 16000, frameBytes: [18, 24, 33, 37, 41, 47, 51, 59, 61, 6] };
/** The bits of that byte that are always zero. */
const PADDING_BITS = 0b1000_0011;
const FRAMES_A_SECOND = 50;
const PIECE_BYTES = 1024;

/** AMR has no checksum and states no length, so a walk over its frames is the only check there is. */
function walk(file: Bytes, { magic, frameBytes }: typeof NARROW) {
  let [frames, at, strayBits] = [0, magic.length, 0];
  for (; at < file.length; frames += 1) {
    const header = file[at] ?? 0;
    strayBits |= header & PADDING_BITS;
    at += frameBytes[(header >> 3) & 0xf] ?? 1;
  }
  // In FFmpeg's words, so that one reading of the log serves every codec.
  const faults = strayBits ? ['Error while decoding'] : at > file.length ? ['Packet corrupt'] : [];
  return { frames, log: faults.map((text): LogLine => ({ level: 'error', from: 'amr', text })) };
}

/** An AMR track from a whole second on, as samples that FFmpeg reads with the options in `format`. Workers only. */
export async function openAmr(source: ReadableSource, streamIndex: number, fromSec: number) {
  const seek = fromSec > 0 ? ['-ss', String(fromSec)] : [];
  const { output: file, log } = await capture({
    args: ['-i', 'input', '-map', `0:${streamIndex}`, ...seek, '-c', 'copy', '-f', 'amr', 'output'],
    inputs: { input: source },
  });
  const band = hasSignature({ bytes: file }, WIDE.magic) ? WIDE : NARROW;
  const walked = walk(file, band);
  const amr = await decoder();
  let taken = 0;
  let ready: Uint8Array = new Uint8Array();

  const feed: Feed = {
    size: walked.frames * (band.hz / FRAMES_A_SECOND) * Float32Array.BYTES_PER_ELEMENT,
    read(target) {
      while (ready.length === 0 && taken < file.length) {
        const [samples] = amr.decode(file.subarray(taken, (taken += PIECE_BYTES))).channelData;
        if (samples) ready = new Uint8Array(samples.buffer);
      }
      const piece = ready.subarray(0, target.length);
      target.set(piece);
      ready = ready.subarray(piece.length);
      return piece.length;
    },
  };
  return {
    feed,
    format: ['-f', 'f32le', '-ar', String(band.hz), '-ac', '1'],
    log: [...log.filter(({ from }) => !from.startsWith('amr')), ...walked.log],
    close: () => amr.free(),
  };
}
