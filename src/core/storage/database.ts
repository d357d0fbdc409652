import { Kysely, sql } from 'kysely';
import type { SqlConnection } from '../device/database';
import { sqliteDialect } from './dialect';
import { MIGRATIONS, type Tables } from './schema';

/** The database, or a transaction on it. */
export type Database = Kysely<Tables>;

/** Opens the database and brings its schema up to date. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  const db = new Kysely<Tables>({ dialect: sqliteDialect(connection) });
  await sql`pragma foreign_keys = on`.execute(db);
  await db.transaction().execute(migrate);
  return db;
}

// Kysely's own migrator does not compile for Hermes, so the version is SQLite's `user_version`.
async function migrate(db: Database) {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(db);
  const version = rows[0]?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new Error(`The database is from a newer app (schema ${version}).`);
  if (version === MIGRATIONS.length) return;
  for (const statement of MIGRATIONS.slice(version).flat()) await sql.raw(statement).execute(db);
  await sql`pragma user_version = ${sql.lit(MIGRATIONS.length)}`.execute(db);
}
