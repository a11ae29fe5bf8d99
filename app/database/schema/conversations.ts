import {integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import {
  MESSAGE_ROLES,
  MESSAGE_STATUSES,
  REWRITE_ACTIONS,
  type SearchResult,
} from '../../domain/conversation';
import {LANGUAGES} from '../../domain/language';

export const conversations = sqliteTable('conversations', {
  id: text().primaryKey(),
  title: text().notNull(),
  modelId: text().notNull(),
  modelName: text().notNull(),
  language: text({enum: LANGUAGES}).notNull(),
  createdAt: integer().notNull(),
  updatedAt: integer().notNull(),
  isPinned: integer({mode: 'boolean'}).notNull(),
  summaryId: text(),
  tokenCount: integer().notNull(),
  contextStartMessageId: text(),
  contextKey: text(),
});

export const messages = sqliteTable('messages', {
  id: text().notNull().unique(),
  conversationId: text().notNull(),
  sequence: integer().notNull(),
  role: text({enum: MESSAGE_ROLES}).notNull(),
  content: text().notNull(),
  createdAt: integer().notNull(),
  tokenCount: integer().notNull(),
  tokenizerModelId: text(),
  summarised: integer({mode: 'boolean'}).notNull(),
  status: text({enum: MESSAGE_STATUSES}).notNull(),
  reachedLengthLimit: integer({mode: 'boolean'}).notNull(),
  usedSearch: integer({mode: 'boolean'}).notNull(),
  sources: text({mode: 'json'}).$type<SearchResult[]>().notNull(),
  rewriteAction: text({enum: REWRITE_ACTIONS}),
});

export const summaries = sqliteTable('summaries', {
  id: text().primaryKey(),
  conversationId: text().notNull().unique(),
  content: text().notNull(),
  coversUpToMessageId: text().notNull(),
  createdAt: integer().notNull(),
  tokenCount: integer().notNull(),
});

export const drafts = sqliteTable('drafts', {
  conversationId: text().primaryKey(),
  text: text().notNull(),
  rewriteAction: text({enum: REWRITE_ACTIONS}),
});
