import {and, eq, ne} from 'drizzle-orm';
import type {Conversation} from '../domain/conversation';
import {type Database, type Write, writeAtomically} from './database';
import {deleteDraft} from './draftRepository';
import {conversations} from './schema/conversations';
import {feedbackSubmissions} from './schema/feedback';

export async function findConversation(
  database: Database,
  id: string,
): Promise<Conversation | null> {
  const [conversation] = await database
    .select()
    .from(conversations)
    .where(eq(conversations.id, id));
  return conversation ?? null;
}

export function insertConversation(database: Database, conversation: Conversation): Write {
  return database.insert(conversations).values(conversation);
}

/** Inserts a new conversation. For a stored one, sets only updatedAt. */
export function touchConversation(
  database: Database,
  conversation: Conversation,
  updatedAt: number,
): Write {
  return database
    .insert(conversations)
    .values({...conversation, updatedAt})
    .onConflictDoUpdate({target: conversations.id, set: {updatedAt}});
}

export function updateConversation(
  database: Database,
  id: string,
  changes: Partial<Conversation>,
): Write {
  return database.update(conversations).set(changes).where(eq(conversations.id, id));
}

/** Also deletes the draft and unsent feedback; foreign keys delete the messages and summary. */
export function deleteConversationRows(database: Database, id: string): Promise<void> {
  const isUnsentFeedback = and(
    eq(feedbackSubmissions.conversationId, id),
    ne(feedbackSubmissions.state, 'sent'),
  );
  return writeAtomically(database, [
    database.delete(feedbackSubmissions).where(isUnsentFeedback),
    deleteDraft(database, id),
    database.delete(conversations).where(eq(conversations.id, id)),
  ]);
}
