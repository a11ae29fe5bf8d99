export const CREATE_NETWORK_ACTIVITY = [
  `CREATE TABLE networkActivity (
    id INTEGER PRIMARY KEY,
    feature TEXT NOT NULL,
    host TEXT NOT NULL,
    startedAt INTEGER NOT NULL,
    downloadId TEXT UNIQUE
  )`,
  `CREATE TABLE networkActivityReset (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    clearedAt INTEGER NOT NULL
  )`,
];
