export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  params: SqlValue[];
}

/** One SQLite connection. Database calls these methods one at a time. */
export interface SqlDriver {
  /** Opens or creates the file. Does nothing when it is open; can be retried after a failure. */
  open(): Promise<void>;
  /** Resolves to the rows, each an array of values in column order. */
  executeStatement(statement: SqlStatement): Promise<SqlValue[][]>;
  /** Runs the statements in one transaction, which is rolled back when one fails. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
}
