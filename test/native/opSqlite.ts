// The calling conventions of op-sqlite over an in-memory SQLite database.
import type * as Library from '@op-engineering/op-sqlite';
import type {BindingSpec, Sqlite3Static} from '@sqlite.org/sqlite-wasm';

declare const sqlite3: Sqlite3Static;

type Connection = Pick<Library.DB, 'executeRaw' | 'executeBatch'>;

function createConnection(): Connection {
  const database = new sqlite3.oo1.DB();

  function executeSql(sql: string, params: unknown[] = []): Library.Scalar[][] {
    const bind = params.length > 0 ? (params as BindingSpec) : undefined;
    return database.selectArrays(sql, bind) as Library.Scalar[][];
  }

  return {
    async executeRaw(sql, params) {
      return {rawRows: executeSql(sql, params), rowsAffected: database.changes(), columnNames: []};
    },

    async executeBatch(commands) {
      if (commands.length === 0) {
        throw new Error('No SQL commands provided');
      }
      executeSql('BEGIN TRANSACTION');
      try {
        commands.forEach(([sql, params]) => executeSql(sql, params));
        executeSql('COMMIT');
        return {};
      } catch (error) {
        // SQLite may already have rolled back, as it does after SQLITE_FULL.
        if (!sqlite3.capi.sqlite3_get_autocommit(database)) {
          executeSql('ROLLBACK');
        }
        throw error;
      }
    },
  };
}

export const open = jest.fn<Connection, Parameters<typeof Library.open>>(createConnection);
