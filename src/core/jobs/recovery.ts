import type { Files, OutputFile } from '../device/files';
import { isActive, type Job, type JobItem } from './job';
import type { JobRecords } from './job-records';

/** Removes the outputs of an item that was cut short while it was being saved. */
export async function takeBack(files: Files, outputs: OutputFile[]): Promise<void> {
  for (const { uri, size } of outputs) {
    // A file of another size is not ours: the user put it there under the name that we had chosen.
    if ((await files.size(uri)) === size) await files.remove(uri);
  }
}

/** Fails what the last run left unfinished with "Interrupted", and removes every file that it had written. */
export async function recoverJobs(records: JobRecords, files: Files): Promise<Job[]> {
  async function recover(item: JobItem): Promise<JobItem> {
    if (!isActive(item)) return item;
    await takeBack(files, item.outputs);
    const interrupted: JobItem = { ...item, state: 'failed', outputs: [], error: { code: 'interrupted' } };
    await records.update(interrupted);
    return interrupted;
  }

  await files.clearTemporary();
  const jobs = await records.unfinished();
  await records.forgetAllBut(jobs.map(({ id }) => id));
  return Promise.all(jobs.map(async (job) => ({ ...job, items: await Promise.all(job.items.map(recover)) })));
}
