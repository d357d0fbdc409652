import { type Bytes, textAt, viewOf } from '../../io/bytes';
import { pagesAfter } from '../ogg';
import { changeOverWhereAlike } from './joiner';
import { type SplicerFor, startFile } from './splicer';

const FRAME_SAMPLES = 960;
/** A page has 255 segments, and the largest packet takes six. */
const PACKETS_A_PAGE = 42;
/** In the identification header (RFC 7845, section 5.1). */
const PRE_SKIP_AT = 10;

/** A frame is predicted from the band energies of the one before, and those come first in a packet. */
function difference(earlier: Bytes, later: Bytes): number {
  const firstUnlike = earlier.findIndex((byte, at) => byte !== later[at]);
  return firstUnlike < 0 ? 0 : 1 / (1 + firstUnlike);
}

export const opusSplicer: SplicerFor = (plan) => ({
  // At lower bitrates Opus turns to its speech coder, whose frames lean on much more of the past.
  suits: (plan.bitrateKbps ?? 0) >= (plan.channels === 1 ? 64 : 96),
  frameSamples: FRAME_SAMPLES,
  seam: { runInFrames: 50, changeOver: changeOverWhereAlike(difference) },
  packetArgs: () => ['-f', 'data'],

  async open(output, sleeve, task) {
    const { head, writer } = await startFile(output, plan, sleeve, task);
    const preSkip = viewOf(head).getUint16(textAt(head).indexOf('OpusHead') + PRE_SKIP_AT, true);
    const pageOf = pagesAfter(head);
    const waiting: Bytes[] = [];
    let granule = 0;
    return {
      async add(packets) {
        waiting.push(...packets);
        while (waiting.length > PACKETS_A_PAGE) {
          granule += PACKETS_A_PAGE * FRAME_SAMPLES;
          await writer.write(pageOf(waiting.splice(0, PACKETS_A_PAGE), granule, false));
        }
      },
      async finish(samples) {
        await writer.write(pageOf(waiting, preSkip + samples, true));
        await writer.flush();
      },
    };
  },
});
