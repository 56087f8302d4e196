export type SqlValue = string | number | null;

/** The part of expo-sqlite that the app uses. */
export interface SqliteConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export interface SqliteDriver {
  openDatabaseAsync(fileName: string): Promise<SqliteConnection>;
  deleteDatabaseAsync(fileName: string): Promise<void>;
}
