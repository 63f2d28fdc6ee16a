export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs one INSERT, UPDATE or DELETE and returns the number of changed rows. */
  run(statement: string, parameters?: readonly SqlValue[]): Promise<number>;
  getAll<Row>(statement: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
  /** Runs statements without parameters, such as a migration. */
  executeScript(script: string): Promise<void>;
}

export interface SqlConnection extends SqlExecutor {
  close(): Promise<void>;
}

export interface SqlDriver {
  hasDatabase(): Promise<boolean>;
  /** Opens or creates the database. Rejects when `keyHex` does not decrypt it. */
  openConnection(keyHex: string): Promise<SqlConnection>;
  /** Deletes the database with its journal files. The connection must be closed. */
  deleteDatabase(): Promise<void>;
}
