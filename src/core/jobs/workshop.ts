import type { JobDevice } from '../device';
import { createEngine } from '../engine/client';
import { createHistory } from '../history/history';
import { openUsage } from '../plan/usage';
import type { Database } from '../storage/database';
import { convertItem } from './convert-item';
import { createJobRecords } from './job-records';
import { createNameLender } from './output-names';
import { withNativeCompression } from './native-compression';
import { recoverJobs } from './recovery';
import { createRunner } from './runner';
import { createItemSaver } from './save-item';

/** Enough to keep every core busy. The engine holds items back further when memory is short. */
const ITEMS_AT_ONCE = 4;

interface Setting {
  db: Database;
  /** Names this process among those that run jobs. */
  owner: string;
  isPro: () => boolean;
}

/** The whole path of a job, from the limits to History. The app and the `convert` command both run it. */
export async function openWorkshop(
  { files, engineLink, now, compressor, outbox }: JobDevice,
  { db, owner, isPro }: Setting,
) {
  const engine = createEngine(engineLink, files);
  const records = createJobRecords({ db, files, now, owner });
  const usage = await openUsage(db, now);
  const history = createHistory(db, now, () =>
    records.forgetAllBut(runner.jobs.getState().map(({ id }) => id)),
  );
  const withFreeNames = createNameLender(files);
  const saveItem = createItemSaver(files, records, withFreeNames, outbox);
  const convert = convertItem.bind(null, { engine, files });

  const runner = createRunner(
    {
      records,
      now,
      itemsAtOnce: ITEMS_AT_ONCE,
      standing: () => ({ pro: isPro(), used: usage.today() }),
      convert: compressor ? withNativeCompression(convert, { engine, files, compressor }) : convert,
      async save(job, item, converted) {
        const outputs = await saveItem(job, item, converted);
        await usage.reload();
        history.changed();
        return outputs;
      },
    },
    await recoverJobs(records, files),
  );

  return { engine, runner, history, usage, withFreeNames, findJob: records.find };
}

export type Workshop = Awaited<ReturnType<typeof openWorkshop>>;
