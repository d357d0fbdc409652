import type { ConvertTask } from '../../domain';
import type { Bytes } from '../../io/bytes';
import type { Sink } from '../../io/services';
import type { Plan } from '../plan';
import type { Sleeve } from '../sleeve';

/** Puts packets into a file. */
export interface Muxer {
  add(packets: Bytes[]): Promise<void> | void;
  /** `samples` is the exact length, which the file states so that players drop the encoder's padding. */
  finish(samples: number): Promise<void>;
}

/** How the packets of one codec, from encoders that ran side by side, join into one stream. A packet is a frame. */
export interface Splicer {
  frameSamples: number;
  /** How long an encoder that starts in mid-sound takes to code it as one that had been running would. */
  runInFrames: number;
  /** Whether seams are as good as the sound around them at this setting. */
  suits(plan: Plan): boolean;
  /** The output options that write bare packets. */
  packetArgs(isFirstPart: boolean): string[];
  /**
   * Takes the same frames from two encoders, and gives frames that start as the earlier's and end as the later's.
   * `undefined` where there is no place to change over.
   */
  changeOver(earlier: Bytes[], later: Bytes[]): Bytes[] | undefined;
  open(output: Sink, plan: Plan, sleeve: Sleeve, task: ConvertTask): Promise<Muxer> | Muxer;
}

/** A seam is judged by this many frames on each side of it. */
const REACH = 2;

/** Changes over where the two encoders' frames differ least, which is often not at all. */
export function changeOverWhereAlike(
  difference: (earlier: Bytes, later: Bytes) => number,
): Splicer['changeOver'] {
  return (earlier, later) => {
    const differences = earlier.map((packet, i) => difference(packet, later[i] ?? packet));
    const around = differences
      .slice(2 * REACH - 1)
      .map((_, first) => differences.slice(first, first + 2 * REACH).reduce((sum, one) => sum + one));
    const seam = around.indexOf(Math.min(...around)) + REACH;
    return [...earlier.slice(0, seam), ...later.slice(seam)];
  };
}
