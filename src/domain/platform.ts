export type SqlValue = string | number | null;

/** One open SQLite connection: expo-sqlite in the app, better-sqlite3 under Node. */
export interface SqlConnection {
  /** Runs any number of statements. */
  exec(sql: string): Promise<void>;
  /** Runs one statement, and gives its rows as arrays. */
  query(sql: string, params: SqlValue[]): Promise<unknown[][]>;
}
