import type { ConvertTask } from '../../domain';
import type { Bytes } from '../../io/bytes';
import type { Sink } from '../../io/services';
import { Writer } from '../../io/writer';
import { CODECS } from '../codecs';
import type { Plan } from '../plan';
import type { Sleeve } from '../sleeve';
import { emptyFile } from '../sleeve-command';
import type { Seam } from './joiner';

/** Puts packets into a file. */
export interface Muxer {
  add(packets: Bytes[]): Promise<void> | void;
  /** `samples` is the exact length, which the file states so that players drop the encoder's padding. */
  finish(samples: number): Promise<void>;
}

/** How the packets of one codec, from encoders that ran side by side, join into one stream. A packet is a frame. */
export interface Splicer {
  /** Whether parts are as good as one encoder for this plan. */
  suits: boolean;
  frameSamples: number;
  seam: Seam;
  /** The output options that write bare packets. */
  packetArgs(isFirstPart: boolean): string[];
  open(output: Sink, sleeve: Sleeve, task: ConvertTask): Promise<Muxer> | Muxer;
}

export type SplicerFor = (plan: Plan) => Splicer;

/** Writes all that comes before the sound, as FFmpeg would. */
export async function startFile(output: Sink, plan: Plan, sleeve: Sleeve, task: ConvertTask) {
  const { encoder, muxer } = CODECS[plan.target];
  const head = await emptyFile(sleeve, plan, [...encoder(plan), ...muxer(plan)], task);
  const writer = new Writer(output);
  await writer.write(head);
  return { head, writer };
}
