import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '../../src/core/device/database';

/** A tab that is being reloaded lets go of its lock within this time. */
const PATIENCE_MS = 2000;

/** SQLite's file can be open in one tab only, so a lock that lasts as long as the tab tells a second one why. */
const takeLock = (options: LockOptions) =>
  new Promise<boolean>((resolve) => {
    const holdForever = (lock: Lock | null) => new Promise(() => resolve(lock !== null));
    navigator.locks.request('database', options, holdForever).catch(() => resolve(false));
  });

export async function openBrowserDatabase(): Promise<SqlConnection> {
  // A free lock is taken without a clock, which a busy machine could outrun.
  const first =
    (await takeLock({ ifAvailable: true })) || (await takeLock({ signal: AbortSignal.timeout(PATIENCE_MS) }));
  if (!first) throw new Error('The app is open in another tab. Close that one, then reload.');
  const database = await openDatabaseAsync('converter.db');
  // Each file operation is slow in a browser, and a write-ahead log needs far fewer than a journal. Without shared
  // memory SQLite opens one only under an exclusive lock, which must therefore be set first.
  await database.execAsync('pragma locking_mode = exclusive; pragma journal_mode = wal');
  // In KiB. With the default of 2,000, a long History is read from the file again for each query.
  await database.execAsync('pragma cache_size = -64000');
  return database;
}
