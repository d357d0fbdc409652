// An engine page that copies a picture in the way that the first word of its name says, and a sound twice.
import { MiB } from '../../src/core/limits';
import { HEARTBEAT_MS } from '../../src/core/link/protocol';
import { pause } from '../../src/core/time';
import { servePage } from '../../src/engine/page/serve';
import { workerOf } from '../../src/engine/workers/pool';
import script from './copy.worker.ts?worker';
import { requestFromPage } from './requests';

const WAYS = [
  'blocking',
  'patching',
  'echoing',
  'referring',
  'gathering',
  'endless',
  'failing',
  'requesting',
];

/** Fails with how far ahead of a slow sink a blocking writer was when its write returned. */
async function flood(task) {
  let ahead = 120 * MiB;
  const slow = task.pipe((bytes) => pause(3).then(() => (ahead -= bytes.length)));
  await task.withWorker(workerOf(script), (worker) => worker.flood(slow, ahead));
  throw new Error(`${Math.round(ahead / MiB)} MiB ahead`);
}

const startTimer = setInterval;
let beat: () => void;
window.setInterval = (tick, ms) => startTimer((beat = tick), ms);

/** Runs the page's clock on while a worker spins, with a sign of life before each spell. A single spell never ends. */
async function outwait(task, worker, spells: number[]) {
  const hung = worker.hang();
  for (const minutes of spells) {
    task.progress(0);
    for (let ms = 0; ms < minutes * 60_000; ms += HEARTBEAT_MS) beat();
  }
  if (spells.length === 1) await hung;
}

servePage({
  audio: {
    inspect: async () => ({}),
    async convert({ inputs: [{ source }] }, task) {
      const copies = ['-1', '-2'].map((suffix) => ({ output: task.createOutput(), suffix, expect: {} }));
      for (const { output } of copies)
        await task.withWorker(workerOf(script), (worker) => worker.stream(source, output));
      return copies;
    },
  },
  image: {
    inspect: async ({ source }) => ({ width: source.size }),
    async convert({ inputs: [{ source, head }] }, task) {
      const way = WAYS.find((word) => source.name.startsWith(word)) ?? 'stream';
      if (way === 'requesting') await requestFromPage(new TextDecoder().decode(head.subarray(8)).split(' '));
      if (source.name.startsWith('flooding')) await flood(task);
      const spells = { 'hung.png': [5.1], 'slow.png': [4.9, 4.9] }[source.name];
      if (spells)
        await task.withWorker(workerOf(script), (worker) => outwait(task, worker, spells), { once: true });
      await task.reserve(source.name.startsWith('huge') ? 1e12 : 1e6);
      const output = task.createOutput();
      await task.withWorker(workerOf(script), (worker) => worker[way](source, output));
      return [{ output, expect: { width: source.name.startsWith('wrong') ? 1 : source.size } }];
    },
  },
});
