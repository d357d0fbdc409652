import pLimit from 'p-limit';
import type { LocalFile } from '../device/files';
import { isExpired } from '../expiry';
import { createJobRecords } from '../jobs/job-records';
import type { Workshop } from '../jobs/workshop';
import type { Observable } from '../observable';
import { localDay } from '../plan/day';
import {
  deliveredFiles,
  deliveryIds,
  type FoundReceipt,
  pathsOf,
  readJson,
  readReceipts,
  receiptPaths,
} from './deliveries';
import type { Handover } from './handover';
import { writeSnapshot } from './snapshot';
import { type Intake, SHARE_OWNER, takeIn } from './take-in';

/** The app's side of the shared folder. */
interface Exchange {
  /** Takes in what the extension has converted, and renews its snapshot. What fails stays for the next time. */
  sync(): Promise<void>;
  /** What the extension last left for the Bench. Each is given once. */
  takeHandover(): Promise<Handover | null>;
  /** The files that the user gave to a shortcut. They are given once. */
  claimFiles(delivery: string): Promise<LocalFile[]>;
}

interface Dependencies extends Intake, Pick<Workshop, 'runner' | 'history' | 'usage'> {
  now: () => Date;
  /** What else the snapshot holds. */
  followed: Observable<unknown>[];
}

export async function openExchange(dependencies: Dependencies): Promise<Exchange> {
  const { db, files, folder, runner, history, usage, now, followed } = dependencies;
  const inTurn = pLimit(1);
  const hasExpired = (delivery: string) => isExpired(delivery, now().getTime());

  async function takeInAll(receipts: FoundReceipt[]) {
    const taken: FoundReceipt[] = [];
    const errors: unknown[] = [];
    for (const receipt of receipts) {
      try {
        if (await takeIn(dependencies, receipt)) history.changed();
        taken.push(receipt);
      } catch (error) {
        errors.push(error);
      }
    }
    if (taken.length > 0) await usage.reload();
    return { taken, errors };
  }

  async function removeSpentDeliveries() {
    for (const delivery of await deliveryIds(folder)) {
      const { root, closed } = pathsOf(delivery);
      // The mark is looked for first, since a receipt can arrive until it is there.
      const ended = hasExpired(delivery) || (await folder.read(closed)) !== null;
      if (ended && (await receiptPaths(folder, delivery)).length === 0) await folder.remove(root);
    }
  }

  async function sync() {
    const receipts = await readReceipts(folder);
    const { taken, errors } = await takeInAll(receipts);
    const today = { date: localDay(now()), ...runner.standing().used };
    await writeSnapshot(folder, db, { today, counted: taken.map(({ item }) => item.id) });
    for (const { path } of taken) await folder.remove(path);
    await removeSpentDeliveries();
    // A job's rows are what keeps its receipts from being taken in twice.
    await createJobRecords({ db, files, now, owner: SHARE_OWNER }).forgetAllBut(
      receipts.map(({ job }) => job.id),
    );
    if (errors.length > 0) throw errors[0];
  }

  async function takeHandover() {
    for (const delivery of (await deliveryIds(folder)).reverse()) {
      const path = pathsOf(delivery).handover;
      const handover = hasExpired(delivery) ? null : await readJson<Handover>(folder, path);
      if (!handover) continue;
      await folder.remove(path);
      return handover;
    }
    return null;
  }

  async function claimFiles(delivery: string) {
    const { claimed } = pathsOf(delivery);
    const found = await deliveredFiles(folder, files, delivery);
    if (found.length === 0 || (await folder.read(claimed)) !== null) return [];
    await folder.write(claimed, '');
    return found;
  }

  let due = false;
  /** Changes that come together bring one sync. The one on each return to the app reports what fails. */
  async function syncQuietly() {
    if (due) return;
    due = true;
    await inTurn(() => {
      due = false;
      return sync();
    }).catch(() => undefined);
  }

  await syncQuietly();
  for (const source of [history.revision, ...followed]) source.subscribe(() => void syncQuietly());
  let standing = '';
  runner.jobs.subscribe(() => {
    const before = standing;
    standing = JSON.stringify(runner.standing());
    if (standing !== before) void syncQuietly();
  });

  return {
    sync: () => inTurn(sync),
    takeHandover: () => inTurn(takeHandover),
    claimFiles: (delivery) => inTurn(claimFiles, delivery),
  };
}
