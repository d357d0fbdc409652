// FFmpeg's own AMR decoders drop the frames that stand for silence, which shortens most voice recordings.
import { decoder } from '@audio/decode-amr';
import type { LogLine } from '../ffmpeg/log';
import { capture, type Command, type OnTime, type Run, run } from '../ffmpeg/run';
import { SIGNS } from '../ffmpeg/signs';
import type { Bytes } from '../io/bytes';
import type { Feed } from '../io/mounts';
import { readAll } from '../io/reader';
import { serveWorker } from '../workers/serve';
import { walkAmr } from './amr';
import { rawArgs } from './codecs';
import type { Sound } from './sound';

const PIECE_BYTES = 1024;
/** In FFmpeg's words, so that one reading of the log serves every codec. */
const CUT_SHORT: LogLine = { level: 'error', from: 'amr', text: SIGNS.endsInsidePacket[0] };

/** The track from a whole second on, as a bare AMR file. */
async function bareFile({ source, container, stream }: Sound, fromSec: number) {
  if (container === 'amr' && fromSec === 0) return { output: await readAll(source), log: [] };
  const seek = fromSec > 0 ? ['-ss', String(fromSec)] : [];
  return capture({
    args: ['-i', 'input', '-map', `0:${stream.index}`, ...seek, '-c', 'copy', '-f', 'amr', 'output'],
    inputs: { input: source },
  });
}

function samplesOf(file: Bytes, amr: Awaited<ReturnType<typeof decoder>>): Feed['read'] {
  let taken = 0;
  let ready: Uint8Array = new Uint8Array();
  return (target) => {
    while (ready.length === 0 && taken < file.length) {
      const [samples] = amr.decode(file.subarray(taken, (taken += PIECE_BYTES))).channelData;
      if (samples) ready = new Uint8Array(samples.buffer);
    }
    const piece = ready.subarray(0, target.length);
    target.set(piece);
    ready = ready.subarray(piece.length);
    return piece.length;
  };
}

/** Runs a command that starts with `-i input`, where that input is the decoded sound. */
async function runOn(sound: Sound, fromSec: number, command: Command, onTime?: OnTime): Promise<Run> {
  const { output: file, log } = await bareFile(sound, fromSec);
  const { sampleRateHz, samples, isDamaged, endsInsideFrame } = walkAmr(file);
  const amr = await decoder();
  const input = { size: samples * Float32Array.BYTES_PER_ELEMENT, read: samplesOf(file, amr) };
  const args = [...rawArgs('f32', { sampleRateHz, channels: 1 }), ...command.args];
  const result = await run({ ...command, args, inputs: { ...command.inputs, input } }, onTime);
  amr.free();
  const ofContainer = log.filter(({ from }) => !from.startsWith('amr'));
  return {
    ...result,
    lostPackets: isDamaged,
    log: endsInsideFrame && !isDamaged ? [CUT_SHORT] : ofContainer,
  };
}

const api = { runOn };

export type AmrApi = typeof api;
serveWorker(api);
