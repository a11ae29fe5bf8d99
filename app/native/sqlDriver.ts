import {open, type DB} from '@op-engineering/op-sqlite';
import type {SqlDriver, SqlValue} from '../database/sqlDriver';
import {fileSystem} from './fileSystem';

const DATABASE_DIRECTORY = 'database';

export function createSqlDriver(): SqlDriver {
  let connection: DB | null = null;

  function getConnection(): DB {
    if (connection === null) {
      throw new Error('The database is not open');
    }
    return connection;
  }

  return {
    async open() {
      if (connection !== null) {
        return;
      }
      await fileSystem.createDirectory(DATABASE_DIRECTORY);
      const location = fileSystem.getAbsolutePath(DATABASE_DIRECTORY);
      connection = open({name: 'passiar.sqlite', location});
      // Temporary files would hold chat text outside the data directory.
      await connection.executeRaw('PRAGMA temp_store = MEMORY');
    },

    async executeStatement({sql, params}) {
      const {rawRows} = await getConnection().executeRaw(sql, params);
      // Only a BLOB yields a value outside SqlValue, and the schema has none.
      return rawRows as SqlValue[][];
    },

    async executeBatch(statements) {
      // op-sqlite rejects an empty batch. It runs BEGIN, COMMIT and ROLLBACK itself.
      if (statements.length > 0) {
        await getConnection().executeBatch(statements.map(({sql, params}) => [sql, params]));
      }
    },
  };
}
