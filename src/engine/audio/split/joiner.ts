// Parts start a whole number of frames apart, so every encoder cuts the sound into the same frames, and the output
// can change from one's packets to the next's:
//
//   earlier part  ...  kept  | window | run-out |
//   later part      | run-in | window |  kept  ...
import type { Bytes } from '../../io/bytes';
import type { Plan } from '../plan';
import type { Splicer } from './splicer';

/** The frames among which a seam is chosen. */
export const WINDOW_FRAMES = 24;
/** An encoder looks ahead, so its last frames are coded as if the sound stopped there. */
const RUN_OUT_FRAMES = 6;
/** Longer parts waste less on overlaps, but take more memory and leave fast cores waiting for slow ones. */
const LONGEST_PART_SEC = 26;
/** Not the count of cores, so that every phone makes the same file. */
const PARTS_A_ROUND = 4;

/** Lays parts out over a sound, and joins their packets. Its lengths are in frames. */
export class Joiner {
  /** How many there are, if the sound is as long as it says. */
  readonly parts: number;
  /** From one part's start to the next's. */
  readonly stride: number;
  readonly overlap: number;
  private earlier: Bytes[] | undefined;

  constructor(
    private readonly splicer: Splicer,
    { seconds, sampleRateHz }: Pick<Plan, 'seconds' | 'sampleRateHz'>,
  ) {
    const frames = (seconds * sampleRateHz) / splicer.frameSamples;
    this.parts = PARTS_A_ROUND * Math.ceil(seconds / (PARTS_A_ROUND * LONGEST_PART_SEC));
    this.overlap = splicer.runInFrames + WINDOW_FRAMES + RUN_OUT_FRAMES;
    // One frame more, so that a length stated a little short does not earn a part of its own.
    this.stride = Math.max(this.overlap, Math.ceil((frames - this.overlap) / this.parts) + 1);
  }

  /** Takes each part's packets in turn, and gives those that come next in the output, if they can be joined on. */
  join(packets: Bytes[], isLast: boolean): Bytes[] | undefined {
    const { runInFrames, changeOver } = this.splicer;
    const windowAt = (frame: number) => packets.slice(frame, frame + WINDOW_FRAMES);
    const seam = this.earlier ? changeOver(this.earlier, windowAt(runInFrames)) : [];
    const from = this.earlier ? runInFrames + WINDOW_FRAMES : 0;
    const to = isLast ? packets.length : this.stride + runInFrames;
    this.earlier = windowAt(to);
    return seam && [...seam, ...packets.slice(from, to)];
  }
}
