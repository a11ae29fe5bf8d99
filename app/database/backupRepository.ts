import {eq, sql} from 'drizzle-orm';
import {type BackupConversation, backupConversationSchema} from '../domain/backup/backupFormat';
import {createConversation, createMessage} from '../domain/conversation';
import {findConversation, insertConversation} from './conversationRepository';
import {type Database, writeAtomically} from './database';
import {listMessages} from './messageRepository';
import {conversations, messages, summaries} from './schema/conversations';
import {findSummary} from './summaryRepository';

/** Keeps a statement below SQLite's limit of 32,766 parameters. */
const MESSAGES_PER_STATEMENT = 100;

/** Lists the least recently updated first, so that a restore stores the newest messages last. */
export async function listConversationIds(database: Database): Promise<string[]> {
  const {id, updatedAt} = conversations;
  const rows = await database.select({id}).from(conversations).orderBy(updatedAt, id);
  return rows.map(row => row.id);
}

export async function readBackupConversation(
  database: Database,
  conversationId: string,
): Promise<BackupConversation | null> {
  // Queued together, so that no write runs between the statements.
  const [conversation, storedMessages, summary] = await Promise.all([
    findConversation(database, conversationId),
    listMessages(database, {conversationId}),
    findSummary(database, conversationId),
  ]);
  return (
    conversation &&
    backupConversationSchema.parse({...conversation, messages: storedMessages, summary})
  );
}

/** True when a stored message or summary has the ID of one in conversation. */
export async function hasContentIdConflict(
  database: Database,
  conversation: BackupConversation,
): Promise<boolean> {
  const messageIds = JSON.stringify(conversation.messages.map(message => message.id));
  const conflictingSummaries = database
    .select({id: summaries.id})
    .from(summaries)
    .where(eq(summaries.id, conversation.summary?.id ?? ''));
  const conflicts = await database
    .select({id: messages.id})
    .from(messages)
    .where(sql`${messages.id} IN (SELECT value FROM json_each(${messageIds}))`)
    .unionAll(conflictingSummaries)
    .limit(1);
  return conflicts.length > 0;
}

export function insertBackupConversation(
  database: Database,
  {messages: backupMessages, summary, ...fields}: BackupConversation,
): Promise<void> {
  const conversationId = fields.id;
  const conversation = createConversation({...fields, summaryId: summary?.id ?? null});
  const rows = backupMessages.map(message => createMessage({...message, conversationId}));

  const writes = [insertConversation(database, conversation)];
  for (let index = 0; index < rows.length; index += MESSAGES_PER_STATEMENT) {
    writes.push(
      database.insert(messages).values(rows.slice(index, index + MESSAGES_PER_STATEMENT)),
    );
  }
  if (summary) {
    writes.push(database.insert(summaries).values({...summary, conversationId}));
  }
  return writeAtomically(database, writes);
}
