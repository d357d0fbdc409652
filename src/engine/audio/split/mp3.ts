import { type Bytes, joined } from '../../io/bytes';
import { Writer } from '../../io/writer';
import { CODECS } from '../codecs';
import { emptyFile } from '../sleeve';
import { InfoFrame } from './mp3-info';
import type { Splicer } from './splicer';

// A frame's coded sound need not start in the frame: it can start in the room that frames before it left unused,
// the bit reservoir. So the later encoder's first frame fits only where the earlier left as much room.
const HEADER_BYTES = 4;
const SIDE_INFO_BYTES = { mono: 17, stereo: 32 };
const MONO_MODE = 3;
/** The reservoir holds 511 bytes, which at the lowest bitrate that is split lie within this many frames. */
const RESERVOIR_FRAMES = 4;

const roomStart = ([, , , fourth = 0]: Bytes) =>
  HEADER_BYTES + SIDE_INFO_BYTES[fourth >> 6 === MONO_MODE ? 'mono' : 'stereo'];
const roomOf = (frame: Bytes) => frame.subarray(roomStart(frame));
/** The side information's first nine bits, `main_data_begin`. */
const borrowedBy = ([, , , , high = 0, low = 0]: Bytes) => (high << 1) | (low >> 7);

function changeOver(earlier: Bytes[], later: Bytes[]): Bytes[] | undefined {
  const needed = later.map(borrowedBy);
  const spare = earlier
    .map((frame, i) => borrowedBy(frame) - (needed[i] ?? Infinity))
    .map((bytes, i) => (bytes >= 0 && i >= RESERVOIR_FRAMES ? bytes : Infinity));
  const seam = spare.lastIndexOf(Math.min(...spare));
  if (spare[seam] === Infinity) return undefined;

  const laterRoom = joined(later.slice(0, seam).map(roomOf));
  let borrowed = laterRoom.subarray(laterRoom.length - (needed[seam] ?? 0));
  for (const room of earlier.slice(0, seam).map(roomOf).reverse()) {
    const piece = borrowed.subarray(-room.length);
    room.set(piece, room.length - piece.length);
    borrowed = borrowed.subarray(0, borrowed.length - piece.length);
  }
  return [...earlier.slice(0, seam), ...later.slice(seam)];
}

const FRAME_SAMPLES = 1152;

export const mp3Splicer: Splicer = {
  frameSamples: FRAME_SAMPLES,
  runInFrames: 30,
  // Below 32 kHz, frames have another layout.
  suits: ({ sampleRateHz, bitrateKbps = 0 }) => sampleRateHz >= 32000 && bitrateKbps >= 64,
  packetArgs: () => ['-f', 'data'],
  changeOver,

  async open(output, plan, sleeve, task) {
    const { encoder, muxer } = CODECS.mp3;
    const head = await emptyFile(sleeve, plan, [...encoder(plan), ...muxer(plan)], task);
    const info = new InfoFrame(head, HEADER_BYTES + SIDE_INFO_BYTES[plan.channels === 1 ? 'mono' : 'stereo']);
    const writer = new Writer(output);
    await writer.write(head);
    return {
      add(frames) {
        const bytes = joined(frames);
        info.count(frames.length, bytes);
        return writer.write(bytes);
      },
      async finish(samples) {
        writer.position = info.position;
        await writer.write(info.completed(samples, FRAME_SAMPLES));
        await writer.flush();
      },
    };
  },
};
