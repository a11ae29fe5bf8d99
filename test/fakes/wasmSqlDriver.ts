import type {Database as WasmDatabase} from '@sqlite.org/sqlite-wasm';
import type {SqlDriver, SqlStatement, SqlValue} from '../../app/database/sqlDriver';

const WRITE_PATTERN = /^\s*(insert|update|delete)/i;

/** Real SQLite, compiled to WebAssembly, with injectable faults. */
export class WasmSqlDriver implements SqlDriver {
  readonly connection: WasmDatabase;
  openError: Error | null = null;
  isDiskFull = false;
  /** A batch counts as one write. */
  writeCount = 0;

  constructor(connection: WasmDatabase) {
    this.connection = connection;
  }

  async open(): Promise<void> {
    if (this.openError) {
      throw this.openError;
    }
  }

  async executeStatement(statement: SqlStatement): Promise<SqlValue[][]> {
    if (WRITE_PATTERN.test(statement.sql)) {
      this.beginWrite();
    }
    return this.runStatement(statement);
  }

  async executeBatch(statements: SqlStatement[]): Promise<void> {
    this.beginWrite();
    this.connection.transaction(() =>
      statements.forEach(statement => this.runStatement(statement)),
    );
  }

  private beginWrite(): void {
    if (this.isDiskFull) {
      throw new Error('SQLITE_FULL: database or disk is full');
    }
    this.writeCount += 1;
  }

  private runStatement({sql, params}: SqlStatement): SqlValue[][] {
    return this.connection.selectArrays(sql, params) as SqlValue[][];
  }
}
