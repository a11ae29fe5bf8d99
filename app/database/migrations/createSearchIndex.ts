const BLOCK_SIZE = 512;

/** row is a table name, or `new` or `old` in a trigger. */
function buildFirstRowKey(row: string): string {
  return `${row}.rowKey / ${BLOCK_SIZE} * ${BLOCK_SIZE}`;
}

/** A trigger body that deletes the postings of the row's block, and marks the block as stale. */
function buildInvalidation(table: string, row: 'new' | 'old'): string {
  return `BEGIN
    INSERT INTO searchBlocks (source, firstRowKey) VALUES ('${table}', ${buildFirstRowKey(row)})
      ON CONFLICT DO UPDATE SET revision = revision + 1, isStale = 1;
    DELETE FROM searchPostings WHERE blockId = (
      SELECT id FROM searchBlocks WHERE source = '${table}' AND firstRowKey = ${buildFirstRowKey(row)}
    );
  END`;
}

function buildSourceStatements(table: string, textColumn: string): string[] {
  return [
    `INSERT INTO searchBlocks (source, firstRowKey)
      SELECT DISTINCT '${table}', ${buildFirstRowKey(table)} FROM ${table}`,
    `CREATE TRIGGER ${table}Inserted AFTER INSERT ON ${table} ${buildInvalidation(table, 'new')}`,
    `CREATE TRIGGER ${table}Deleted AFTER DELETE ON ${table} ${buildInvalidation(table, 'old')}`,
    `CREATE TRIGGER ${table}Updated AFTER UPDATE OF ${textColumn} ON ${table}
      WHEN new.${textColumn} <> old.${textColumn} ${buildInvalidation(table, 'new')}`,
  ];
}

export const CREATE_SEARCH_INDEX = [
  `CREATE TABLE searchBlocks (
    id INTEGER PRIMARY KEY,
    source TEXT NOT NULL,
    firstRowKey INTEGER NOT NULL,
    size INTEGER NOT NULL DEFAULT ${BLOCK_SIZE},
    revision INTEGER NOT NULL DEFAULT 0,
    isStale INTEGER NOT NULL DEFAULT 1,
    UNIQUE (source, firstRowKey)
  )`,
  `CREATE TABLE searchPostings (
    blockId INTEGER NOT NULL,
    ngram INTEGER NOT NULL,
    postingList TEXT NOT NULL,
    PRIMARY KEY (blockId, ngram)
  ) WITHOUT ROWID`,
  ...buildSourceStatements('conversations', 'title'),
  ...buildSourceStatements('messages', 'content'),
];
