import {integer, real, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import {type Settings, THEME_MODES} from '../../domain/settings';

export const settings = sqliteTable('settings', {
  id: integer().primaryKey(),
  textSize: integer().notNull(),
  maxNewTokens: integer().notNull(),
  contextSize: integer().notNull(),
  temperature: real().notNull(),
  topP: real().notNull(),
  topK: integer().notNull(),
  repeatPenalty: real().notNull(),
  discoveryEnabled: integer({mode: 'boolean'}).notNull(),
  searchEnabled: integer({mode: 'boolean'}).notNull(),
  crashReportsEnabled: integer({mode: 'boolean'}).notNull(),
  disclaimerSeen: integer({mode: 'boolean'}).notNull(),
  showSummaryWhileGenerating: integer({mode: 'boolean'}).notNull(),
  themeMode: text({enum: THEME_MODES}).notNull(),
  language: text().$type<Settings['language']>().notNull(),
});
