import type {BatchItem} from 'drizzle-orm/batch';
import {drizzle, type SqliteRemoteDatabase} from 'drizzle-orm/sqlite-proxy';
import pLimit from 'p-limit';
import type {SqlDriver} from './sqlDriver';

/** Has no transaction(), which takes no lock on the shared connection. Use writeAtomically. */
export type Database = Omit<SqliteRemoteDatabase, 'transaction'>;

/** A statement that runs when it is awaited or passed to writeAtomically. */
export type Write = BatchItem<'sqlite'> & PromiseLike<unknown>;

export function createDatabase(driver: SqlDriver): Database {
  // A statement that ran during a batch would become part of that batch's transaction.
  const runExclusively = pLimit(1);
  return drizzle(
    async (sql, params) => ({
      rows: await runExclusively(() => driver.executeStatement({sql, params})),
    }),
    async statements => {
      await runExclusively(() => driver.executeBatch(statements));
      return statements.map(() => ({rows: []}));
    },
  );
}

export async function writeAtomically(database: Database, writes: Write[]): Promise<void> {
  const [firstWrite, ...otherWrites] = writes;
  if (firstWrite) {
    await database.batch([firstWrite, ...otherWrites]);
  }
}
