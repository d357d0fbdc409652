import { type Container, containers } from '../../core/formats/archive';
import type { DomainEngine, Task } from '../domain';
import { naming, volumeOf } from './picked';
import { trySample } from './probe';
import { toZip, unpacker } from './to-zip';

const probe = (container: Container, task: Task) => trySample(container, task, toZip);

export const archiveEngine: DomainEngine<Container, 'zip'> = {
  // Only a ZIP can be counted without reading all through it.
  async inspect(input, task) {
    if (input.format !== 'zip') return { volume: volumeOf(input) };
    const counting = task.withWorker(unpacker, (worker) => worker.countZipEntries(input.source));
    return { entries: await counting.catch(naming(containers.zip.label)) };
  },

  async convert({ inputs }, task) {
    const [{ format }] = inputs;
    if (format === 'zip') task.warn('already-zip');
    return [await toZip(inputs, task).catch(naming(containers[format].label))];
  },

  probeRead: probe,
  probeWrite: (_, task) => probe('tar', task),
};
