import { type Bytes, joined, viewOf } from '../../io/bytes';
import { InfoFrame } from './mp3-info';
import { type SplicerFor, startFile } from './splicer';

const HEADER_BYTES = 4;
/** MPEG-2 is for the rates below 32 kHz. */
const MPEG1 = {
  frameSamples: 1152,
  sideInfoBytes: { mono: 17, stereo: 32 },
  reservoirBits: 9,
  leastKbps: 64,
};
const MPEG2 = { frameSamples: 576, sideInfoBytes: { mono: 9, stereo: 17 }, reservoirBits: 8, leastKbps: 32 };
/** From `leastKbps` up, a full reservoir lies within this many frames. */
const RESERVOIR_FRAMES = 4;

interface Layout {
  /** Where a frame's room for coded sound starts. */
  roomAt: number;
  /** The width of `main_data_begin`, which follows the header. */
  reservoirBits: number;
}

/**
 * A frame's coded sound need not start in the frame: it can start in the room that frames before it left unused,
 * the bit reservoir. So the later encoder's first frame fits only where the earlier left as much room.
 */
function changeOver(
  earlier: Bytes[],
  later: Bytes[],
  { roomAt, reservoirBits }: Layout,
): Bytes[] | undefined {
  const roomOf = (frame: Bytes) => frame.subarray(roomAt);
  const borrowedBy = (frame: Bytes) => viewOf(frame).getUint16(HEADER_BYTES) >> (16 - reservoirBits);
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

export const mp3Splicer: SplicerFor = (plan) => {
  const { frameSamples, sideInfoBytes, reservoirBits, leastKbps } =
    plan.sampleRateHz >= 32000 ? MPEG1 : MPEG2;
  const roomAt = HEADER_BYTES + sideInfoBytes[plan.channels === 1 ? 'mono' : 'stereo'];
  return {
    suits: (plan.bitrateKbps ?? 0) >= leastKbps,
    frameSamples,
    seam: {
      runInFrames: 30,
      changeOver: (earlier, later) => changeOver(earlier, later, { roomAt, reservoirBits }),
    },
    packetArgs: () => ['-f', 'data'],

    async open(output, sleeve, task) {
      const { head, writer } = await startFile(output, plan, sleeve, task);
      const info = new InfoFrame(head, roomAt);
      return {
        add(frames) {
          const bytes = joined(frames);
          info.count(frames.length, bytes);
          return writer.write(bytes);
        },
        async finish(samples) {
          writer.position = info.position;
          await writer.write(info.completed(samples, frameSamples));
          await writer.flush();
        },
      };
    },
  };
};
