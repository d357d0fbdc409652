import { proxy } from 'comlink';
import type { DataFormat } from '../../core/data/sniff';
import { assertFileSize, LIMITS, MB } from '../../core/limits';
import type { DomainEngine, Task } from '../domain';
import { workerOf } from '../workers/pool';
import type { DataApi } from './data.worker';
import script from './data.worker.ts?worker';

const dataWorker = workerOf<DataApi>(script);

/** Peak memory for each byte of input. A table is read row by row; the others are held as a tree. */
const MEMORY_PER_BYTE: Record<DataFormat, number> = { csv: 6, json: 12, yaml: 24 };
const WORKER_MEMORY = 32 * MB;

/** One record, as each format writes it. */
const SAMPLES: Record<DataFormat, string> = {
  csv: 'name\r\nZoë\r\n',
  json: '[\n  {\n    "name": "Zoë"\n  }\n]\n',
  yaml: '- name: Zoë\n',
};

async function trial(from: DataFormat, to: DataFormat, task: Task) {
  const { text } = await task.withWorker(dataWorker, (worker) =>
    worker.convertText(SAMPLES[from], { from, to }),
  );
  if (text !== SAMPLES[to]) throw new Error(`The sample came out as ${text}`);
}

export const dataEngine: DomainEngine<DataFormat, DataFormat> = {
  inspect({ source }) {
    assertFileSize(source.size, LIMITS.dataBytes);
    return Promise.resolve({});
  },

  async convert({ inputs: [{ source, format }], target, options: { readNumbers } }, task) {
    assertFileSize(source.size, LIMITS.dataBytes);
    await task.reserve(Math.max(WORKER_MEMORY, source.size * MEMORY_PER_BYTE[format]));
    const output = task.createOutput();
    const warnings = await task.withWorker(dataWorker, (worker) =>
      worker.convert(source, { from: format, to: target, readNumbers }, output, proxy(task.progress)),
    );
    for (const { code, values } of warnings) task.warn(code, values);
    return [{ output, expect: null }];
  },

  probeRead: (format, task) => trial(format as DataFormat, 'json', task),
  probeWrite: (target, task) => trial('json', target, task),
};
