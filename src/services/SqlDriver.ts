export type SqlValue = string | number | null;

export interface SqlResult {
  rows: unknown[];
  rowsAffected: number;
}

/** One SQLite connection. */
export interface SqlDriver {
  execute(sql: string, parameters: readonly SqlValue[]): Promise<SqlResult>;
  close(): Promise<void>;
}

export type DatabaseFileName = 'user.db' | 'content.db';
