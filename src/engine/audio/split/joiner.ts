// Parts start a whole number of frames apart, so every encoder cuts the sound into the same frames, and the output
// can change from one's packets to the next's:
//
//   earlier part  ...  kept  | window | run-out |
//   later part      | run-in | window |  kept  ...
import type { Bytes } from '../../io/bytes';
import type { Plan } from '../plan';

export interface Seam {
  /** How long an encoder that starts in mid-sound takes to code it as one that had been running would. */
  runInFrames: number;
  /**
   * Takes the same frames from two encoders, and gives frames that start as the earlier's and end as the later's.
   * `undefined` where there is no place to change over.
   */
  changeOver: (earlier: Bytes[], later: Bytes[]) => Bytes[] | undefined;
}

/** The frames among which a seam is chosen. */
export const WINDOW_FRAMES = 24;
/** An encoder looks ahead, so its last frames are coded as if the sound stopped there. */
const RUN_OUT_FRAMES = 6;
/** In music, about one MP3 seam in 300 does not fit at first. */
const RUN_IN_SHARES_TO_SKIP = [0.3, 0.6, 0.9];
/** Longer parts waste less on overlaps, but take more memory and leave fast cores waiting for slow ones. */
const LONGEST_PART_SAMPLES = 1_150_000;
/** Not the count of cores, so that every phone makes the same file. */
const PARTS_A_ROUND = 4;

/** Lays parts out over a sound, and joins their packets. Its lengths are in frames. */
export class Joiner {
  /** How many there are, if the sound is as long as it says. */
  readonly parts: number;
  /** From one part's start to the next's. */
  readonly stride: number;
  readonly overlap: number;
  /** False for a sound so short that the overlaps cost what the cores save. */
  readonly pays: boolean;
  private readonly seam: Seam;
  private earlier: Bytes[] | undefined;

  constructor(
    { frameSamples, seam }: { frameSamples: number; seam: Seam },
    { seconds, sampleRateHz }: Pick<Plan, 'seconds' | 'sampleRateHz'>,
  ) {
    const frames = (seconds * sampleRateHz) / frameSamples;
    this.seam = seam;
    this.parts = PARTS_A_ROUND * Math.ceil((seconds * sampleRateHz) / (PARTS_A_ROUND * LONGEST_PART_SAMPLES));
    this.overlap = seam.runInFrames + WINDOW_FRAMES + RUN_OUT_FRAMES;
    // One frame more, so that a length stated a little short does not earn a part of its own.
    this.stride = Math.ceil((frames - this.overlap) / this.parts) + 1;
    this.pays = this.stride >= Math.max(WINDOW_FRAMES, this.overlap / 3);
  }

  /**
   * Takes each part's packets in turn, and gives those that come next in the output. Where they cannot be joined on,
   * `encodeFrom` codes the part again from a later frame, which leaves its encoder in another state at the window.
   */
  async join(packets: Bytes[], isLast: boolean, encodeFrom: (frame: number) => Promise<Bytes[]>) {
    let next = this.joinOn(packets, isLast);
    for (const share of RUN_IN_SHARES_TO_SKIP) {
      const frame = Math.floor(share * this.seam.runInFrames);
      next ??= this.joinOn([...packets.slice(0, frame), ...(await encodeFrom(frame))], isLast);
    }
    return next;
  }

  private joinOn(packets: Bytes[], isLast: boolean): Bytes[] | undefined {
    const { runInFrames, changeOver } = this.seam;
    const windowAt = (frame: number) => packets.slice(frame, frame + WINDOW_FRAMES);
    const seam = this.earlier ? changeOver(this.earlier, windowAt(runInFrames)) : [];
    if (!seam) return undefined;
    const from = this.earlier ? runInFrames + WINDOW_FRAMES : 0;
    const to = isLast ? packets.length : this.stride + runInFrames;
    this.earlier = windowAt(to);
    return [...seam, ...packets.slice(from, to)];
  }
}

/** A seam is judged by this many frames on each side of it. */
const REACH = 2;

/** Changes over where the two encoders' frames differ least, which is often not at all. */
export function changeOverWhereAlike(
  difference: (earlier: Bytes, later: Bytes) => number,
): Seam['changeOver'] {
  return (earlier, later) => {
    const differences = earlier.map((packet, i) => difference(packet, later[i] ?? packet));
    const around = differences
      .slice(2 * REACH - 1)
      .map((_, first) => differences.slice(first, first + 2 * REACH).reduce((sum, one) => sum + one));
    const seam = around.indexOf(Math.min(...around)) + REACH;
    return [...earlier.slice(0, seam), ...later.slice(seam)];
  };
}
