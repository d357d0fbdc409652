import { Database } from 'node-sqlite3-wasm';
import type { SqlConnection } from '../../src/core/device/database';

/** Real SQLite, in memory. */
export function openNodeSqlite(): SqlConnection {
  const database = new Database(':memory:');
  return { getAllAsync: (sql, parameters) => Promise.resolve().then(() => database.all(sql, parameters)) };
}
