import { nanoid } from 'nanoid/non-secure';
import { createStore } from 'zustand/vanilla';
import type { Observable } from '../observable';
import type { Database } from '../storage/database';
import type { HistoryDetails, HistoryEntry } from './entry';

/** "units" is everything typed: units, currency and the number tools. */
export type HistoryFilter = 'all' | 'files' | 'units';

export interface History {
  /** Goes up with every change, so that a list knows when to read again. */
  revision: Observable<number>;
  /** Newest first. `after` is the last entry of the page before. */
  list(page: { filter: HistoryFilter; limit: number; after?: HistoryEntry }): Promise<HistoryEntry[]>;
  add(details: HistoryDetails): Promise<void>;
  remove(id: string): Promise<void>;
  clear(): Promise<void>;
  /** Tells lists of a change that was made with `writeEntry`. */
  changed(): void;
}

/** Adds an entry, or replaces the one of the same job. */
export async function writeEntry(db: Database, details: HistoryDetails, moment: Date): Promise<void> {
  const row = { createdAt: moment.toISOString(), details: JSON.stringify(details) };
  await db
    .insertInto('history')
    .values({ ...row, id: nanoid(), kind: details.kind, jobId: 'jobId' in details ? details.jobId : null })
    .onConflict((conflict) => conflict.column('jobId').doUpdateSet(row))
    .execute();
}

/** `forgetJobs` runs after entries are removed, since their jobs hold file names too. */
export function createHistory(db: Database, now: () => Date, forgetJobs: () => Promise<void>): History {
  const revision = createStore(() => 0);
  const changed = () => revision.setState((count) => count + 1);

  async function erase(deletion: { execute(): Promise<unknown> }) {
    await deletion.execute();
    changed();
    await forgetJobs();
  }

  return {
    revision,
    changed,
    async list({ filter, limit, after }) {
      let query = db.selectFrom('history').selectAll().orderBy('createdAt', 'desc').orderBy('id', 'desc');
      if (filter !== 'all') query = query.where('kind', filter === 'files' ? '=' : '!=', 'file');
      if (after) {
        query = query.where((eb) =>
          eb(eb.refTuple('createdAt', 'id'), '<', eb.tuple(after.createdAt, after.id)),
        );
      }
      const rows = await query.limit(limit).execute();
      return rows.map(({ id, createdAt, details }) => ({
        id,
        createdAt,
        ...(JSON.parse(details) as HistoryDetails),
      }));
    },
    async add(details) {
      await writeEntry(db, details, now());
      changed();
    },
    remove: (id) => erase(db.deleteFrom('history').where('id', '=', id)),
    clear: () => erase(db.deleteFrom('history')),
  };
}
