import {integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import type {FeedbackSubmission} from '../../domain/feedback';

export const feedbackSubmissions = sqliteTable('feedbackSubmissions', {
  id: text().primaryKey(),
  conversationId: text().notNull(),
  comment: text().notNull(),
  publishConsent: integer({mode: 'boolean'}).notNull(),
  sentAt: integer(),
  state: text().$type<FeedbackSubmission['state']>().notNull(),
});
