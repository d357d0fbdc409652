import type { Files } from '../device/files';
import type { SharedFolder } from '../device/system';
import type { Converted } from '../engine/contract';
import type { JobItem } from '../jobs/job';
import { createJobRecords } from '../jobs/job-records';
import type { NameLender } from '../jobs/output-names';
import { takeBack } from '../jobs/recovery';
import { createItemSaver } from '../jobs/save-item';
import type { Database } from '../storage/database';
import { type FoundReceipt, pathsOf } from './deliveries';

/** Launch recovery leaves these jobs alone: what is unfinished of them is taken in again. */
export const SHARE_OWNER = 'share';

export interface Intake {
  db: Database;
  files: Files;
  folder: SharedFolder;
  withFreeNames: NameLender;
}

/**
 * Saves an item of the share extension's as the app saves its own, under the day on which it was converted. It can be
 * repeated after being cut short at any step, and resolves to whether this call completed the item.
 */
export async function takeIn(
  { db, files, folder, withFreeNames }: Intake,
  receipt: FoundReceipt,
): Promise<boolean> {
  const records = createJobRecords({
    db,
    files,
    owner: SHARE_OWNER,
    now: () => new Date(receipt.completedAt),
  });
  const item: JobItem = { ...receipt.item, state: 'queued', outputs: [] };
  const job = { ...receipt.job, items: [item] };

  await records.insert(job);
  const stored = (await records.find(job.id))?.items.find(({ id }) => id === item.id);
  if (stored?.state === 'done') return false;
  await takeBack(files, stored?.outputs ?? []);

  // Copies, since the sheet may still be open on these files.
  const outputs: Converted['outputs'] = [];
  try {
    for (const { name, size } of receipt.item.outputs) {
      const uri = await folder.copyOut(`${pathsOf(receipt.delivery).outputs}/${name}`);
      outputs.push({ uri, size, expect: null, stem: name.slice(0, name.lastIndexOf('.')) });
    }
    await createItemSaver(files, records, withFreeNames)(job, item, { outputs, warnings: item.warnings });
    return true;
  } catch (error) {
    // The names are given up, or the next try would take back a file that the app has since saved under one.
    await records.update(item);
    await Promise.all(outputs.map(({ uri }) => files.remove(uri)));
    throw error;
  }
}
