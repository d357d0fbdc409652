// A delivery is the folder that native code makes for one share, or one run of a shortcut, in the shared folder.
import * as v from 'valibot';
import type { Files, LocalFile } from '../device/files';
import type { SharedFolder } from '../device/system';
import type { Job, JobItem } from '../jobs/job';

/** The time in epoch milliseconds, then a random UUID. */
export const DeliveryIdSchema = v.pipe(v.string(), v.regex(/^\d{1,16}-[\da-f-]{36}$/i));

const DELIVERIES = 'deliveries';

export function pathsOf(id: string) {
  const root = `${DELIVERIES}/${v.parse(DeliveryIdSchema, id)}`;
  return {
    root,
    /** Each file is alone in a folder that is named after its position, since two can have one name. */
    inputs: `${root}/inputs`,
    outputs: `${root}/outputs`,
    receipts: `${root}/receipts`,
    handover: `${root}/handover.json`,
    /** There once a link has taken the inputs. */
    claimed: `${root}/claimed`,
    /** There once the share sheet has closed, and needs none of the files. */
    closed: `${root}/closed`,
  };
}

export async function deliveryIds(folder: SharedFolder): Promise<string[]> {
  return (await folder.list(DELIVERIES)).filter((name) => v.is(DeliveryIdSchema, name)).sort();
}

export async function deliveredFiles(folder: SharedFolder, files: Files, id: string): Promise<LocalFile[]> {
  const { inputs } = pathsOf(id);
  const found: LocalFile[] = [];
  for (const position of (await folder.list(inputs)).sort((one, other) => Number(one) - Number(other))) {
    for (const name of await folder.list(`${inputs}/${position}`)) {
      const uri = folder.uri(`${inputs}/${position}/${name}`);
      found.push({ uri, name, size: (await files.size(uri)) ?? 0 });
    }
  }
  return found;
}

/** Says that an item is done and its outputs are whole. A later version of the app must be able to read it. */
export interface Receipt {
  completedAt: string;
  job: Omit<Job, 'items'>;
  item: JobItem;
}

export interface FoundReceipt extends Receipt {
  delivery: string;
  path: string;
}

export async function receiptPaths(folder: SharedFolder, delivery: string): Promise<string[]> {
  const { receipts } = pathsOf(delivery);
  const names = await folder.list(receipts);
  return names.filter((name) => name.endsWith('.json')).map((name) => `${receipts}/${name}`);
}

/** Every receipt that the app has not yet removed, oldest first. */
export async function readReceipts(folder: SharedFolder): Promise<FoundReceipt[]> {
  const found: FoundReceipt[] = [];
  for (const delivery of await deliveryIds(folder)) {
    for (const path of await receiptPaths(folder, delivery)) {
      const receipt = await readJson<Receipt>(folder, path);
      if (receipt) found.push({ ...receipt, delivery, path });
    }
  }
  return found.sort((one, other) => one.completedAt.localeCompare(other.completedAt));
}

/** `null` for a file that is gone, or that a loss of power left unreadable. */
export async function readJson<T>(folder: SharedFolder, path: string): Promise<T | null> {
  const { success, output } = v.safeParse(v.pipe(v.string(), v.parseJson()), await folder.read(path));
  return success ? (output as T) : null;
}
