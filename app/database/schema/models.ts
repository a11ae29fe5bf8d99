import {integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import type {
  FailureReason,
  ModelMetadata,
  ModelSource,
  ModelState,
  PauseReason,
} from '../../domain/model';

export const models = sqliteTable('models', {
  id: text().primaryKey(),
  name: text().notNull(),
  fileName: text().notNull(),
  filePath: text().notNull(),
  sizeBytes: integer().notNull(),
  quantisation: text().notNull(),
  trainedContext: integer(),
  source: text().$type<ModelSource>().notNull(),
  state: text().$type<ModelState>().notNull(),
  downloadedBytes: integer().notNull(),
  isActive: integer({mode: 'boolean'}).notNull(),
  metadata: text({mode: 'json'}).$type<ModelMetadata>(),
  url: text(),
  sha256: text(),
  etag: text(),
  pauseReason: text().$type<PauseReason>(),
  failureReason: text().$type<FailureReason>(),
});
