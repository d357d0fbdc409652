import type { Container } from '../../core/formats/archive';
import type { DomainEngine, Task } from '../domain';
import { volumeOf } from './picked';
import { trySample } from './probe';
import { createTally } from './tally';
import { toZip, unpacker } from './to-zip';

const probe = (container: Container, task: Task) => trySample(container, task, toZip);

export const archiveEngine: DomainEngine<Container, 'zip'> = {
  // Only a ZIP can be counted without reading all through it.
  async inspect(input, task) {
    if (input.format !== 'zip') return { volume: volumeOf(input) };
    const entries = await task.withWorker(unpacker, (worker) => worker.countZipEntries(input.source));
    createTally(Infinity)({ entries });
    return { entries };
  },

  async convert({ inputs }, task) {
    if (inputs[0].format === 'zip') task.warn('already-zip');
    return [await toZip(inputs, task)];
  },

  probeRead: probe,
  probeWrite: (_, task) => probe('tar', task),
};
