import pLimit from 'p-limit';
import { totalBytes } from '../arithmetic';
import type { Bench } from '../bench/bench';
import type { Device } from '../device';
import { catalogue } from '../formats/catalogue';
import { extensionOf } from '../formats/file-name';
import type { Runner } from '../jobs/runner';

const FILES_AT_ONCE = 16;

/** Users can put folders and files of their own in the app folder. What cannot be a result is left alone. */
const RESULT_EXTENSIONS = Object.values(catalogue).flatMap(({ targets }) =>
  Object.values(targets).map(({ extension }) => extension),
);

/** The files that the app keeps: its results, and its copies of picked files. */
export type Kept = 'results' | 'copies';

interface Dependencies {
  device: Pick<Device, 'files' | 'pickers'>;
  runner: Pick<Runner, 'jobs'>;
  bench: Pick<Bench, 'draft'>;
}

async function filesOf({ device: { files, pickers } }: Dependencies, kept: Kept) {
  const results = async () =>
    (await files.outputNames())
      .filter((name) => RESULT_EXTENSIONS.includes(extensionOf(name)))
      .map(files.outputUri);
  const uris = (await (kept === 'results' ? results() : pickers.copies?.())) ?? [];
  return pLimit(FILES_AT_ONCE).map(uris, async (uri) => ({ uri, size: (await files.size(uri)) ?? 0 }));
}

export async function spaceUsed(app: Dependencies, kept: Kept): Promise<{ count: number; bytes: number }> {
  const found = await filesOf(app, kept);
  return { count: found.length, bytes: totalBytes(found) };
}

/** Deletes them, but for those that are on the Bench or that an item needs to run or to be retried. */
export async function clearSpace(app: Dependencies, kept: Kept): Promise<void> {
  const found = await filesOf(app, kept);
  const unfinished = app.runner.jobs
    .getState()
    .flatMap(({ items }) => items.filter(({ state }) => state !== 'done'));
  const needed = [...app.bench.draft.getState().groups, ...unfinished].flatMap(({ inputs }) => inputs);
  const spared = new Set(needed.map(({ file }) => file.uri));
  const unneeded = found.filter(({ uri }) => !spared.has(uri));
  await pLimit(FILES_AT_ONCE).map(unneeded, ({ uri }) => app.device.files.remove(uri));
}
