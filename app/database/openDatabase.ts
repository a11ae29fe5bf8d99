import {ADD_DOWNLOAD_COLUMNS} from './migrations/addDownloadColumns';
import {CREATE_ENTITIES} from './migrations/createEntities';
import {CREATE_NETWORK_ACTIVITY} from './migrations/createNetworkActivity';
import {CREATE_SEARCH_INDEX} from './migrations/createSearchIndex';
import type {SqlDriver, SqlStatement} from './sqlDriver';

/** The entry at index N upgrades format version N to N + 1. A released entry never changes. */
const MIGRATIONS = [
  CREATE_ENTITIES,
  ADD_DOWNLOAD_COLUMNS,
  CREATE_NETWORK_ACTIVITY,
  CREATE_SEARCH_INDEX,
];

// The default rollback journal stays, because a write-ahead log would retain deleted text.
const CONNECTION_PRAGMAS = ['PRAGMA foreign_keys = ON', 'PRAGMA secure_delete = ON'];

export class DatabaseVersionError extends Error {
  constructor(version: number) {
    super(`user_version is ${version}, expected at most ${MIGRATIONS.length}`);
    this.name = 'DatabaseVersionError';
  }
}

function createStatement(sql: string): SqlStatement {
  return {sql, params: []};
}

/** Opens the connection and applies each pending migration in its own transaction. */
export async function openDatabase(driver: SqlDriver): Promise<void> {
  await driver.open();
  for (const pragma of CONNECTION_PRAGMAS) {
    await driver.executeStatement(createStatement(pragma));
  }

  const [versionRow] = await driver.executeStatement(createStatement('PRAGMA user_version'));
  const version = Number(versionRow?.[0]);
  if (version > MIGRATIONS.length) {
    throw new DatabaseVersionError(version);
  }
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index >= version) {
      const statements = [...migration, `PRAGMA user_version = ${index + 1}`];
      await driver.executeBatch(statements.map(createStatement));
    }
  }
}
