import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '../../src/core/device/database';

/** SQLite's file can be open in one tab only, so a lock that lasts as long as the tab tells a second one why. */
export async function openBrowserDatabase(): Promise<SqlConnection> {
  const first = await new Promise<boolean>((resolve) => {
    const holdForever = () => new Promise(() => resolve(true));
    navigator.locks
      .request('database', { signal: AbortSignal.timeout(2000) }, holdForever)
      .catch(() => resolve(false));
  });
  if (!first) throw new Error('The app is open in another tab. Close that one, then reload.');
  const database = await openDatabaseAsync('converter.db');
  // Each file operation is slow in a browser, and a write-ahead log needs far fewer than a journal. Without shared
  // memory SQLite opens one only under an exclusive lock, which must therefore be set first.
  await database.execAsync('pragma locking_mode = exclusive; pragma journal_mode = wal');
  // In KiB. With the default of 2,000, a long History is read from the file again for each query.
  await database.execAsync('pragma cache_size = -64000');
  return database;
}
