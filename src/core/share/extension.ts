import type { JobDevice } from '../device';
import type { Files } from '../device/files';
import type { SharedFolder } from '../device/system';
import { openDatabase } from '../storage/database';
import type { ShareHost } from './compact-app';
import { deliveredFiles, pathsOf, type Receipt } from './deliveries';
import { restoreSnapshot } from './snapshot';

/**
 * Sets a device to work on one delivery. Its empty database is filled from the app's snapshot, and each completed
 * item is left in the delivery, with a receipt.
 */
export async function workingOn<Parts extends JobDevice>(
  device: Parts,
  folder: SharedFolder,
  delivery: string,
): Promise<Parts> {
  const { outputs, receipts } = pathsOf(delivery);
  await restoreSnapshot(folder, await openDatabase(device.database));

  const parts: Pick<JobDevice, 'files' | 'outbox'> = {
    files: {
      ...device.files,
      outputNames: () => folder.list(outputs),
      outputUri: (name) => folder.uri(`${outputs}/${name}`),
      publish: (from, { name }) => folder.moveIn(from, `${outputs}/${name}`),
    },
    outbox: {
      post({ id, createdAt, domain, target, options }, item) {
        const job = { id, createdAt, domain, target, options };
        const receipt: Receipt = { completedAt: device.now().toISOString(), job, item };
        return folder.write(`${receipts}/${item.id}.json`, JSON.stringify(receipt));
      },
    },
  };
  return { ...device, ...parts };
}

interface Setting {
  folder: SharedFolder;
  files: Files;
  delivery: string;
  dismiss: () => void;
}

export function extensionHost({ folder, files, delivery, dismiss }: Setting): ShareHost {
  const paths = pathsOf(delivery);
  let handedOver = false;
  return {
    files: () => deliveredFiles(folder, files, delivery),
    async handOver(handover) {
      await folder.write(paths.handover, JSON.stringify(handover));
      handedOver = true;
    },
    close() {
      if (handedOver) dismiss();
      // Without the mark, the delivery is removed when it expires.
      else folder.write(paths.closed, '').then(dismiss, dismiss);
    },
  };
}
