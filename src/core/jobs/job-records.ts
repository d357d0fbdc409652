import type { Selectable } from 'kysely';
import { totalBytes } from '../arithmetic';
import type { Files, OutputFile } from '../device/files';
import { rethrowWithCause } from '../engine/file-failure';
import type { FileDetails } from '../history/entry';
import { writeEntry } from '../history/history';
import { dailyAllowanceOf } from '../plan/free-limits';
import { countConversion } from '../plan/usage';
import type { Database } from '../storage/database';
import type { Tables } from '../storage/schema';
import type { Job, JobItem } from './job';

const outcomeOf = ({ state, outputs, warnings, error }: JobItem) => ({
  state,
  // Without the address: iOS moves an app's folders when it is updated.
  outputs: JSON.stringify(outputs.map(({ name, size, mime }) => ({ name, size, mime }))),
  warnings: JSON.stringify(warnings),
  error: error && JSON.stringify(error),
});

/** Adds a completed item to its job's History entry. */
async function addToHistory(db: Database, { id, domain, target }: Job, item: JobItem, moment: Date) {
  const row = await db.selectFrom('history').select('details').where('jobId', '=', id).executeTakeFirst();
  const before = row && (JSON.parse(row.details) as FileDetails);
  const sources = item.inputs.map(({ file }) => file);
  const details: FileDetails = {
    kind: 'file',
    jobId: id,
    domain,
    target,
    sourceName: before?.sourceName ?? sources[0]?.name ?? '',
    sourceCount: (before?.sourceCount ?? 0) + sources.length,
    sourceBytes: (before?.sourceBytes ?? 0) + totalBytes(sources),
    outputBytes: (before?.outputBytes ?? 0) + totalBytes(item.outputs),
  };
  await writeEntry(db, details, moment);
}

interface Dependencies {
  db: Database;
  files: Files;
  now: () => Date;
  /** The process that runs these jobs. It recovers and forgets only its own. */
  owner: string;
}

/** Jobs and their items in the database. */
export function createJobRecords({ db, files, now, owner }: Dependencies) {
  function itemOf(row: Selectable<Tables['jobItems']>): JobItem {
    const outputs = JSON.parse(row.outputs) as Omit<OutputFile, 'uri'>[];
    return {
      id: row.id,
      state: row.state,
      inputs: JSON.parse(row.inputs) as JobItem['inputs'],
      outputs: outputs.map((output) => ({ ...output, uri: files.outputUri(output.name) })),
      warnings: JSON.parse(row.warnings) as JobItem['warnings'],
      error: JSON.parse(row.error ?? 'null') as JobItem['error'],
      progress: 0,
    };
  }

  async function find(id: string): Promise<Job | undefined> {
    const job = await db.selectFrom('jobs').selectAll().where('id', '=', id).executeTakeFirst();
    if (!job) return undefined;
    const rows = await db
      .selectFrom('jobItems')
      .selectAll()
      .where('jobId', '=', id)
      .orderBy('position')
      .execute();
    const { createdAt, domain, target } = job;
    return {
      id,
      createdAt,
      domain,
      target,
      options: JSON.parse(job.options) as Job['options'],
      items: rows.map(itemOf),
    };
  }

  /** Resolves to whether anything changed: a completed item never does. */
  async function update(item: JobItem, within = db): Promise<boolean> {
    const query = within.updateTable('jobItems').set(outcomeOf(item)).where('id', '=', item.id);
    return (await query.where('state', '!=', 'done').returning('id').execute()).length > 0;
  }

  return {
    find,
    update: (item: JobItem) => update(item),

    /** Leaves a job or an item that is there already as it is. */
    insert: ({ items, options, ...job }: Job) =>
      db
        .transaction()
        .execute(async (within) => {
          await within
            .insertInto('jobs')
            .orIgnore()
            .values({ ...job, owner, options: JSON.stringify(options) })
            .execute();
          const rows = items.map((item, position) => ({
            ...outcomeOf(item),
            id: item.id,
            jobId: job.id,
            position,
            inputs: JSON.stringify(item.inputs),
          }));
          for (const row of rows) await within.insertInto('jobItems').orIgnore().values(row).execute();
        })
        .catch((error: unknown) => rethrowWithCause(error, files, [])),

    /** The item, the day's count and the History entry change together, and only once. */
    complete: (job: Job, item: JobItem) =>
      db.transaction().execute(async (within) => {
        if (!(await update(item, within))) return;
        const allowance = dailyAllowanceOf(job.domain);
        if (allowance) await countConversion(within, allowance, now());
        await addToHistory(within, job, item, now());
      }),

    async unfinished(): Promise<Job[]> {
      const active = db.selectFrom('jobItems').select('jobId').where('state', 'in', ['queued', 'running']);
      const query = db.selectFrom('jobs').select('id').where('owner', '=', owner).where('id', 'in', active);
      const rows = await query.orderBy('createdAt').execute();
      return (await Promise.all(rows.map(({ id }) => find(id)))).filter((job) => job !== undefined);
    },

    /** Deletes the jobs that neither History nor the given ids refer to. */
    async forgetAllBut(ids: string[]) {
      const inHistory = db.selectFrom('history').select('jobId').where('jobId', 'is not', null);
      const own = db.deleteFrom('jobs').where('owner', '=', owner);
      await own.where('id', 'not in', ids).where('id', 'not in', inHistory).execute();
    },
  };
}

export type JobRecords = ReturnType<typeof createJobRecords>;
