export type SqlValue = string | number | null;

/** One open SQLite connection. expo-sqlite's database has this shape. */
export interface SqlConnection {
  getAllAsync(sql: string, parameters: SqlValue[]): Promise<unknown[]>;
}
