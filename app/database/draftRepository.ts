import {eq, isNull} from 'drizzle-orm';
import {type Draft, EMPTY_DRAFT} from '../domain/conversation';
import type {Database, Write} from './database';
import {conversations, drafts} from './schema/conversations';

export async function readDraft(database: Database, conversationId: string): Promise<Draft> {
  const [draft] = await database
    .select({text: drafts.text, rewriteAction: drafts.rewriteAction})
    .from(drafts)
    .where(eq(drafts.conversationId, conversationId));
  return draft ?? EMPTY_DRAFT;
}

/** Finds the ID of a chat that has a draft but no stored message yet. */
export async function findUnsentConversationId(database: Database): Promise<string | null> {
  const [row] = await database
    .select({conversationId: drafts.conversationId})
    .from(drafts)
    .leftJoin(conversations, eq(conversations.id, drafts.conversationId))
    .where(isNull(conversations.id))
    .limit(1);
  return row?.conversationId ?? null;
}

export function deleteDraft(database: Database, conversationId: string): Write {
  return database.delete(drafts).where(eq(drafts.conversationId, conversationId));
}

export function writeDraft(database: Database, conversationId: string, draft: Draft): Write {
  if (draft.text === '') {
    return deleteDraft(database, conversationId);
  }
  return database
    .insert(drafts)
    .values({conversationId, ...draft})
    .onConflictDoUpdate({target: drafts.conversationId, set: draft});
}
