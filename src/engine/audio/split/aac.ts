import { BYTES_A_KILOBIT, MB } from '../../../core/limits';
import { assertFinished, ffmpeg } from '../../ffmpeg';
import { joined } from '../../io/bytes';
import { blobSource } from '../../io/reader';
import { CODECS, usesFastAacCoder } from '../codecs';
import { withSleeve } from '../sleeve-command';
import { changeOverWhereAlike } from './joiner';
import type { SplicerFor } from './splicer';

const FRAME_SAMPLES = 1024;
/** Above it, the run-in is too few seconds for the rate control. */
const HIGHEST_HZ = 48000;
/** The packets wait in memory until FFmpeg puts them into an M4A. */
const MOST_BYTES = 45 * MB;

/**
 * The encoder's rate control takes many seconds to climb from its usual first guess, 120, to where easy sound
 * leaves it, but comes down quickly. So later parts start it high.
 */
const HIGH_FIRST_GUESS = ['-global_quality', '1000'];

/** Times the packets as the encoder would have: the first is its delay, and the last ends with the sound. */
function timing(samples: number, sampleRateHz: number): string[] {
  const start = `(N-1)*${FRAME_SAMPLES}`;
  const duration = `min(${FRAME_SAMPLES}\\,${samples}-${start})`;
  return ['-time_base:a', `1/${sampleRateHz}`, '-bsf:a', `setts=ts=${start}:duration=${duration}`];
}

export const aacSplicer: SplicerFor = (plan) => ({
  // The other coder's rate control remembers too long for any run-in.
  suits:
    usesFastAacCoder(plan) &&
    plan.sampleRateHz <= HIGHEST_HZ &&
    plan.seconds * (plan.bitrateKbps ?? 0) * BYTES_A_KILOBIT <= MOST_BYTES,
  frameSamples: FRAME_SAMPLES,
  seam: {
    runInFrames: 150,
    changeOver: changeOverWhereAlike((earlier, later) => Math.abs(earlier.length - later.length)),
  },
  packetArgs: (isFirstPart) => [...(isFirstPart ? [] : HIGH_FIRST_GUESS), '-f', 'adts'],

  open(output, sleeve, task) {
    const held: Blob[] = [];
    return {
      add: (packets) => void held.push(new Blob([joined(packets)])),
      async finish(samples) {
        const { args, inputs } = withSleeve(sleeve, '0:a');
        const copy = ['-c:a', 'copy', ...timing(samples, plan.sampleRateHz)];
        const run = await ffmpeg(task, {
          args: ['-f', 'aac', '-i', 'input', ...args, ...copy, ...CODECS.aac.muxer(plan), 'output'],
          inputs: { ...inputs, input: blobSource(new Blob(held)) },
          outputs: { output },
        });
        assertFinished(run);
      },
    };
  },
});
