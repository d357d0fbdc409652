import { encodingOf } from '../../core/formats/text';
import type { Size } from '../../core/image/geometry';
import { Failure } from '../../core/problems';
import type { Bytes } from '../io/bytes';
import { type ReadableSource, readAll } from '../io/reader';
import type { Sink } from '../io/services';
import { inSteps } from '../workers/progress';
import { serveWorker } from '../workers/serve';
import { typeset } from './typeset';

const PROGRESS_STEP = 0.02;

function decode(bytes: Bytes): string {
  try {
    return new TextDecoder(encodingOf({ bytes }), { fatal: true }).decode(bytes);
  } catch {
    throw new Failure('text-undecodable');
  }
}

const api = {
  toPdf: async (source: ReadableSource, paper: Size, sink: Sink, onProgress: (fraction: number) => unknown) =>
    typeset(decode(await readAll(source)), paper, sink, inSteps(PROGRESS_STEP, onProgress)),
};

export type TextApi = typeof api;
serveWorker(api);
