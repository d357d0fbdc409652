import type { CompiledQuery, DatabaseConnection, Dialect, Driver, QueryResult } from 'kysely';
import { SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';
import type { SqlConnection, SqlValue } from '../device/database';

/** Kysely over one asynchronous SQLite connection. Kysely itself lends the connection to one caller at a time. */
export function sqliteDialect(sqlite: SqlConnection): Dialect {
  const connection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
      return { rows: (await sqlite.getAllAsync(sql, parameters as SqlValue[])) as Row[] };
    },
    streamQuery() {
      throw new Error('This dialect does not stream.');
    },
  };
  const run = (sql: string) => async () => {
    await sqlite.getAllAsync(sql, []);
  };
  const nothing = () => Promise.resolve();
  const driver: Driver = {
    init: nothing,
    acquireConnection: () => Promise.resolve(connection),
    beginTransaction: run('begin immediate'),
    commitTransaction: run('commit'),
    rollbackTransaction: run('rollback'),
    releaseConnection: nothing,
    destroy: nothing,
  };
  return {
    createDriver: () => driver,
    createAdapter: () => new SqliteAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (db) => new SqliteIntrospector(db),
  };
}
