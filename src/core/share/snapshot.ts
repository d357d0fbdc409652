import type { Insertable } from 'kysely';
import type { SharedFolder } from '../device/system';
import { dailyAllowanceOf } from '../plan/free-limits';
import { countConversion } from '../plan/usage';
import type { Database } from '../storage/database';
import type { Tables } from '../storage/schema';
import { readJson, readReceipts } from './deliveries';

const PATH = 'snapshot.json';
const TABLES = ['documents', 'recipes', 'capabilities', 'usage'] as const;
const DOCUMENTS = ['entitlement', 'settings'];

/**
 * What the share extension knows of the app. It cannot open the app's database, since iOS ends a process that is
 * suspended while it holds a lock in the shared folder.
 */
interface Snapshot {
  rows: { [Table in (typeof TABLES)[number]]: Insertable<Tables[Table]>[] };
  /** Items that the day's counts include, although their receipts may still be there. */
  counted: string[];
}

export async function writeSnapshot(
  folder: SharedFolder,
  db: Database,
  { today, counted }: { today: Insertable<Tables['usage']>; counted: string[] },
): Promise<void> {
  const rows = {
    documents: await db.selectFrom('documents').selectAll().where('name', 'in', DOCUMENTS).execute(),
    recipes: await db.selectFrom('recipes').selectAll().execute(),
    capabilities: await db.selectFrom('capabilities').selectAll().execute(),
    usage: [today],
  };
  await folder.write(PATH, JSON.stringify({ rows, counted } satisfies Snapshot));
}

/** Fills an empty database from the snapshot, and counts what earlier shares have converted since it was taken. */
export async function restoreSnapshot(folder: SharedFolder, db: Database): Promise<void> {
  // In this order, since the app removes a receipt only after it has written a snapshot that counts it.
  const receipts = await readReceipts(folder);
  const snapshot = await readJson<Snapshot>(folder, PATH);

  for (const table of TABLES) {
    const rows = snapshot?.rows[table] ?? [];
    if (rows.length > 0) await db.insertInto(table).values(rows).execute();
  }
  for (const { job, item, completedAt } of receipts) {
    const allowance = dailyAllowanceOf(job.domain);
    if (allowance && !snapshot?.counted.includes(item.id))
      await countConversion(db, allowance, new Date(completedAt));
  }
}
