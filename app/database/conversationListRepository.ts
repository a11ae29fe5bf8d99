import {and, desc, eq, exists, ne, type SQL, sql} from 'drizzle-orm';
import {alias} from 'drizzle-orm/sqlite-core';
import type {ConversationItem, ListPosition} from '../domain/list/conversationItem';
import type {Database} from './database';
import {conversations, messages} from './schema/conversations';
import {feedbackSubmissions} from './schema/feedback';

/** Fills one line on a tablet after the Markdown markers are removed. */
const PREVIEW_LENGTH = 240;

async function selectItems(
  database: Database,
  condition: SQL | undefined,
  limit: number,
): Promise<ConversationItem[]> {
  const {id, title, modelName, updatedAt, isPinned} = conversations;
  const candidates = alias(messages, 'candidates');
  const newestMessageId = database
    .select({id: candidates.id})
    .from(candidates)
    .where(and(eq(candidates.conversationId, id), ne(candidates.content, '')))
    .orderBy(desc(candidates.sequence))
    .limit(1);
  const sentFeedback = database
    .select({id: feedbackSubmissions.id})
    .from(feedbackSubmissions)
    .where(and(eq(feedbackSubmissions.conversationId, id), eq(feedbackSubmissions.state, 'sent')));

  const rows = await database
    .select({
      id,
      title,
      modelName,
      updatedAt,
      isPinned,
      hasSentFeedback: exists(sentFeedback).mapWith(Boolean),
      role: messages.role,
      content: sql<string>`substr(${messages.content}, 1, ${PREVIEW_LENGTH})`,
    })
    .from(conversations)
    .leftJoin(messages, eq(messages.id, newestMessageId))
    .where(condition)
    .orderBy(desc(isPinned), desc(updatedAt), desc(id))
    .limit(limit);
  return rows.map(({role, content, ...fields}) => ({
    ...fields,
    previewMessage: role && {role, content},
  }));
}

/** Lists the items that follow cursor, or the first ones when cursor is null. */
export function listConversationItems(
  database: Database,
  cursor: ListPosition | null,
  limit: number,
): Promise<ConversationItem[]> {
  const {isPinned, updatedAt, id} = conversations;
  const followsCursor = cursor
    ? sql`(${isPinned}, ${updatedAt}, ${id}) < (${Number(cursor.isPinned)}, ${cursor.updatedAt}, ${cursor.id})`
    : undefined;
  return selectItems(database, followsCursor, limit);
}

export async function findConversationItem(
  database: Database,
  conversationId: string,
): Promise<ConversationItem | null> {
  const [item] = await selectItems(database, eq(conversations.id, conversationId), 1);
  return item ?? null;
}
