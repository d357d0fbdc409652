import { type Bytes, textAt, viewOf } from '../../io/bytes';
import { Writer } from '../../io/writer';
import { CODECS } from '../codecs';
import { pagesAfter } from '../ogg';
import { emptyFile } from '../sleeve';
import { changeOverWhereAlike, type Splicer } from './splicer';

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

export const opusSplicer: Splicer = {
  frameSamples: FRAME_SAMPLES,
  runInFrames: 50,
  // At lower bitrates Opus turns to its speech coder, whose frames lean on much more of the past.
  suits: ({ bitrateKbps = 0, channels }) => bitrateKbps >= (channels === 1 ? 64 : 96),
  packetArgs: () => ['-f', 'data'],
  changeOver: changeOverWhereAlike(difference),

  async open(output, plan, sleeve, task) {
    const { encoder, muxer } = CODECS.opus;
    const head = await emptyFile(sleeve, plan, [...encoder(plan), ...muxer(plan)], task);
    const preSkip = viewOf(head).getUint16(textAt(head).indexOf('OpusHead') + PRE_SKIP_AT, true);
    const pageOf = pagesAfter(head);
    const writer = new Writer(output);
    await writer.write(head);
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
};
