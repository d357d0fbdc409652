import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { createNodeFiles } from '../../dev/convert/node-files';
import { clearSpace, spaceUsed } from '../../src/core/settings/space';
import { filesUnder, scratchFolder } from '../support/phone';

const folder = scratchFolder();

test('clearing spares what is in use, and what the app cannot have made', async () => {
  const path = (name: string) => join(folder, name);
  const copies = ['picked/done.mov', 'picked/failed.mov'];
  for (const name of ['out/Holiday', 'picked']) mkdirSync(path(name), { recursive: true });
  for (const name of ['out/a.jpg', 'out/on-bench.mp4', 'out/letter.docx', 'out/Holiday/b.jpg', ...copies])
    writeFileSync(path(name), '12345');

  const using = (name: string, state?: string) => ({ state, inputs: [{ file: { uri: path(name) } }] });
  const app = {
    device: {
      files: createNodeFiles(path('out'), path('temporary')),
      pickers: { copies: async () => copies.map(path) },
    },
    bench: { draft: createStore(() => ({ groups: [using('out/on-bench.mp4')] })) },
    runner: { jobs: createStore(() => [{ items: [using(copies[0], 'done'), using(copies[1], 'failed')] }]) },
  };

  expect(await spaceUsed(app, 'results')).toEqual({ count: 2, bytes: 10 });
  await clearSpace(app, 'copies');
  await clearSpace(app, 'results');
  expect(filesUnder(folder)).toEqual(['b.jpg', 'failed.mov', 'letter.docx', 'on-bench.mp4']);
});
