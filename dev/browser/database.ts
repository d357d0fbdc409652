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
  return openDatabaseAsync('converter.db');
}
