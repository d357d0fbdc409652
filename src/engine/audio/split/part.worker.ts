import { transfer } from 'comlink';
import { type Core, createCore } from '../../ffmpeg/build';
import { errorsOf } from '../../ffmpeg/log';
import { runIn } from '../../ffmpeg/run';
import { type Bytes, joined } from '../../io/bytes';
import { serveWorker } from '../../workers/serve';

/** Parts set no global option, and a failure ends the worker, so one instance can serve them all. */
let core: Promise<Core> | undefined;

/** Encodes bare samples, which `args` read as "input". The packets come back end to end, with their lengths. */
async function encode(samples: Bytes, args: string[]) {
  const packets: Bytes[] = [];
  const { finished, log } = await runIn(await (core ??= createCore()), {
    // With this, each write is one packet.
    args: [...args, '-flush_packets', '1', 'output'],
    inputs: { input: { name: '', size: samples.length, from: samples } },
    outputs: { output: (packet) => packets.push(packet.slice()) },
  });
  if (!finished) throw new Error(errorsOf(log));
  const coded = joined(packets);
  // The spent samples go back too, so that they pile up on one thread and not on each.
  return transfer({ coded, lengths: packets.map(({ length }) => length) }, [coded.buffer, samples.buffer]);
}

const api = { encode };

export type PartApi = typeof api;
serveWorker(api);
