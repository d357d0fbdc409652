import { transfer } from 'comlink';
import type { Bytes } from '../io/bytes';
import { heldSource } from '../io/reader';
import { serveWorker } from '../workers/serve';
import { probe } from './probe';
import { capture, run } from './run';

/** `capture` for an input that is lent: it is transferred here, and back for its buffer to be filled again. */
async function captureFrom(input: Bytes, args: string[]) {
  const captured = await capture({ args, inputs: { input: heldSource(input) } });
  return transfer({ ...captured, input }, [captured.output.buffer, input.buffer]);
}

const api = { run, capture, captureFrom, probe };

export type FfmpegApi = typeof api;
serveWorker(api);
