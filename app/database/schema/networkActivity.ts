import {integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import type {NetworkFeature} from '../../domain/networkActivity';

export const networkActivity = sqliteTable('networkActivity', {
  id: integer().primaryKey(),
  feature: text().$type<NetworkFeature>().notNull(),
  host: text().notNull(),
  startedAt: integer().notNull(),
  /** Set until the download ends, so that its later ranges add no row. */
  downloadId: text().unique(),
});

export const networkActivityReset = sqliteTable('networkActivityReset', {
  id: integer().primaryKey(),
  clearedAt: integer().notNull(),
});
