import { convertData, convertText, type DataOrder, decodeText } from '../../core/data/convert';
import { toUtf8 } from '../io/bytes';
import { type ReadableSource, readAll } from '../io/reader';
import type { Sink } from '../io/services';
import { Writer } from '../io/writer';
import { inSteps } from '../workers/progress';
import { serveWorker } from '../workers/serve';

const PROGRESS_STEP = 0.05;

async function convert(
  source: ReadableSource,
  order: DataOrder,
  sink: Sink,
  onProgress: (share: number) => void,
) {
  const writer = new Writer(sink);
  const report = inSteps(PROGRESS_STEP, onProgress);
  const warnings = convertData(decodeText(await readAll(source)), order, (piece, progress) => {
    writer.writeSync(toUtf8(piece));
    report(progress);
  });
  await writer.flush();
  return warnings;
}

const api = { convert, convertText };
export type DataApi = typeof api;
serveWorker(api);
