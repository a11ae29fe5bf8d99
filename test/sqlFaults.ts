import type {SqlDriver, SqlValue} from '../app/database/sqlDriver';

/** Answers the statements whose SQL contains sqlFragment. Returns a function that undoes this. */
export function interceptStatements(
  driver: SqlDriver,
  sqlFragment: string,
  createAnswer: () => Promise<SqlValue[][]>,
): () => void {
  const executeStatement = driver.executeStatement.bind(driver);
  driver.executeStatement = statement =>
    statement.sql.includes(sqlFragment) ? createAnswer() : executeStatement(statement);
  return () => {
    driver.executeStatement = executeStatement;
  };
}

export function failStatements(driver: SqlDriver, sqlFragment: string): () => void {
  return interceptStatements(driver, sqlFragment, () => Promise.reject(new Error('SQLITE_IOERR')));
}

/** Lets batchCount more batches succeed. */
export function fillDiskAfterBatches(driver: SqlDriver, batchCount: number): void {
  const executeBatch = driver.executeBatch.bind(driver);
  let remainingCount = batchCount;
  driver.executeBatch = statements => {
    remainingCount -= 1;
    return remainingCount >= 0
      ? executeBatch(statements)
      : Promise.reject(new Error('SQLITE_FULL: database or disk is full'));
  };
}

/** Occurs only in the query of the conversation list. */
export const LIST_QUERY_FRAGMENT = '"candidates"';
/** Occurs only in the queries of a search. */
export const SEARCH_QUERY_FRAGMENT = 'group_concat';
