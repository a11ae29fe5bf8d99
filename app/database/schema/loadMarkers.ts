import {integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';

export const loadMarkers = sqliteTable('loadMarkers', {
  modelId: text().primaryKey(),
  contextSize: integer().notNull(),
  allowGpu: integer({mode: 'boolean'}).notNull(),
  isLoading: integer({mode: 'boolean'}).notNull(),
});
