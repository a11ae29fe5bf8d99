import {and, asc, eq, ne} from 'drizzle-orm';
import type {FeedbackMessage, FeedbackSubmission} from '../domain/feedback';
import type {Database, Write} from './database';
import {messages} from './schema/conversations';
import {feedbackSubmissions} from './schema/feedback';

/** Lists what the user and the model wrote, oldest first, summarised messages included. */
export async function listFeedbackMessages(
  database: Database,
  conversationId: string,
): Promise<FeedbackMessage[]> {
  const {role, content} = messages;
  return database
    .select({role, content})
    .from(messages)
    .where(and(eq(messages.conversationId, conversationId), ne(role, 'system'), ne(content, '')))
    .orderBy(asc(messages.sequence));
}

export async function findUnsentSubmission(
  database: Database,
  conversationId: string,
): Promise<FeedbackSubmission | null> {
  const [submission] = await database
    .select()
    .from(feedbackSubmissions)
    .where(
      and(
        eq(feedbackSubmissions.conversationId, conversationId),
        ne(feedbackSubmissions.state, 'sent'),
      ),
    );
  return submission ?? null;
}

export function upsertSubmission(database: Database, submission: FeedbackSubmission): Write {
  return database
    .insert(feedbackSubmissions)
    .values(submission)
    .onConflictDoUpdate({target: feedbackSubmissions.id, set: submission});
}

export function updateSubmission(
  database: Database,
  id: string,
  changes: Partial<FeedbackSubmission>,
): Write {
  return database.update(feedbackSubmissions).set(changes).where(eq(feedbackSubmissions.id, id));
}

/** Marks the submissions that were being sent when the process ended as failed. */
export function failInterruptedSubmissions(database: Database): Write {
  return database
    .update(feedbackSubmissions)
    .set({state: 'failed'})
    .where(eq(feedbackSubmissions.state, 'sending'));
}
