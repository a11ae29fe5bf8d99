import {integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';

export const loadMarkers = sqliteTable('loadMarkers', {
  modelId: text().primaryKey(),
  pendingContextSize: integer(),
  fallbackContextSize: integer(),
});
