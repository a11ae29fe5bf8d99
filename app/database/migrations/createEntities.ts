// rowKey aliases SQLite's rowid, so that VACUUM cannot renumber the rows that an index refers to.
// Long text columns come last, so that reading the others does not follow overflow pages.
export const CREATE_ENTITIES = [
  `CREATE TABLE conversations (
    rowKey INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    title TEXT NOT NULL,
    modelId TEXT NOT NULL,
    modelName TEXT NOT NULL,
    language TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    isPinned INTEGER NOT NULL,
    summaryId TEXT,
    tokenCount INTEGER NOT NULL,
    contextStartMessageId TEXT,
    contextKey TEXT
  )`,
  `CREATE INDEX conversationsByRecency ON conversations (isPinned, updatedAt, id)`,
  `CREATE TABLE messages (
    rowKey INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    conversationId TEXT NOT NULL REFERENCES conversations (id) ON DELETE CASCADE,
    sequence INTEGER NOT NULL,
    role TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    tokenCount INTEGER NOT NULL,
    tokenizerModelId TEXT,
    summarised INTEGER NOT NULL,
    status TEXT NOT NULL,
    reachedLengthLimit INTEGER NOT NULL,
    usedSearch INTEGER NOT NULL,
    rewriteAction TEXT,
    sources TEXT NOT NULL,
    content TEXT NOT NULL
  )`,
  `CREATE UNIQUE INDEX messagesBySequence ON messages (conversationId, sequence)`,
  `CREATE INDEX messagesBySummarised ON messages (conversationId, summarised, sequence)`,
  `CREATE INDEX streamingMessages ON messages (status) WHERE status = 'streaming'`,
  `CREATE TABLE summaries (
    id TEXT PRIMARY KEY NOT NULL,
    conversationId TEXT NOT NULL UNIQUE REFERENCES conversations (id) ON DELETE CASCADE,
    coversUpToMessageId TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    tokenCount INTEGER NOT NULL,
    content TEXT NOT NULL
  )`,
  `CREATE TABLE drafts (
    conversationId TEXT PRIMARY KEY NOT NULL,
    rewriteAction TEXT,
    text TEXT NOT NULL
  )`,
  `CREATE TABLE models (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    fileName TEXT NOT NULL,
    filePath TEXT NOT NULL,
    sizeBytes INTEGER NOT NULL,
    quantisation TEXT NOT NULL,
    trainedContext INTEGER,
    source TEXT NOT NULL,
    state TEXT NOT NULL,
    downloadedBytes INTEGER NOT NULL,
    isActive INTEGER NOT NULL,
    metadata TEXT
  )`,
  `CREATE TABLE loadMarkers (
    modelId TEXT PRIMARY KEY NOT NULL REFERENCES models (id) ON DELETE CASCADE,
    pendingContextSize INTEGER,
    fallbackContextSize INTEGER
  )`,
  `CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    textSize INTEGER NOT NULL,
    maxNewTokens INTEGER NOT NULL,
    contextSize INTEGER NOT NULL,
    temperature REAL NOT NULL,
    topP REAL NOT NULL,
    topK INTEGER NOT NULL,
    repeatPenalty REAL NOT NULL,
    discoveryEnabled INTEGER NOT NULL,
    searchEnabled INTEGER NOT NULL,
    crashReportsEnabled INTEGER NOT NULL,
    disclaimerSeen INTEGER NOT NULL,
    showSummaryWhileGenerating INTEGER NOT NULL,
    themeMode TEXT NOT NULL,
    language TEXT NOT NULL
  )`,
  `CREATE TABLE feedbackSubmissions (
    id TEXT PRIMARY KEY NOT NULL,
    conversationId TEXT NOT NULL,
    publishConsent INTEGER NOT NULL,
    sentAt INTEGER,
    state TEXT NOT NULL,
    comment TEXT NOT NULL
  )`,
  `CREATE INDEX feedbackByConversation ON feedbackSubmissions (conversationId, state)`,
];
