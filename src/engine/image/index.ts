import type { ImageFormat, ImageTarget } from '../../core/formats/image';
import type { DomainEngine, Task } from '../domain';
import { toDataUrl } from '../io/data-url';
import { blobSource } from '../io/reader';
import { writeAll } from '../io/writer';
import { workerOf } from '../workers/pool';
import type { MagickApi } from './magick.worker';
import script from './magick.worker.ts?worker';

const QUALITY = 85;
const run = (task: Task, ...request: Parameters<MagickApi['convert']>) =>
  task.withWorker(workerOf<MagickApi>(script), (worker) => worker.convert(...request));

async function trial(target: ImageTarget, task: Task) {
  const canvas = new OffscreenCanvas(8, 8);
  canvas.getContext('2d');
  await run(task, { source: blobSource(await canvas.convertToBlob()), format: 'png' }, target, QUALITY);
}

export const imageEngine: DomainEngine<ImageFormat, ImageTarget> = {
  async inspect(input, task) {
    const { width, height, hasAlpha, hasLocation } = await run(task, input, 'jpeg', QUALITY, 8);
    return { width, height, hasAlpha, hasLocation };
  },
  async preview(input, request, task) {
    if (request.kind !== 'picture') return {};
    const { bytes } = await run(task, input, 'jpeg', QUALITY, request.size);
    return { images: [await toDataUrl(new Blob([bytes], { type: 'image/jpeg' }))] };
  },
  async convert({ inputs: [input], target, options }, task) {
    const { bytes, width, height } = await run(task, input, target, options.quality ?? QUALITY);
    const output = task.createOutput();
    await writeAll(output, bytes);
    return [{ output, expect: { format: target, width, height } }];
  },
  probeRead: (_, task) => trial('png', task),
  probeWrite: trial,
};
