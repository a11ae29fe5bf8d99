import {and, asc, count, desc, eq, gte, lt, type SQL, sql} from 'drizzle-orm';
import type {Message} from '../domain/conversation';
import type {MessageOutline} from '../domain/summary/planSummary';
import type {Database, Write} from './database';
import {messages} from './schema/conversations';

export interface MessageFilter {
  conversationId: string;
  summarised?: boolean;
  /** Inclusive. */
  startSequence?: number;
  /** Exclusive. */
  endSequence?: number;
}

/** SQLite's LIMIT value for "all rows". */
const NO_LIMIT = -1;

function buildCondition(filter: MessageFilter): SQL | undefined {
  const {conversationId, summarised, startSequence, endSequence} = filter;
  return and(
    eq(messages.conversationId, conversationId),
    summarised === undefined ? undefined : eq(messages.summarised, summarised),
    startSequence === undefined ? undefined : gte(messages.sequence, startSequence),
    endSequence === undefined ? undefined : lt(messages.sequence, endSequence),
  );
}

export async function findMessage(database: Database, id: string): Promise<Message | null> {
  const [message] = await database.select().from(messages).where(eq(messages.id, id));
  return message ?? null;
}

/** Lists the oldest matching messages, oldest first. */
export async function listMessages(
  database: Database,
  filter: MessageFilter,
  limit: number = NO_LIMIT,
): Promise<Message[]> {
  return database
    .select()
    .from(messages)
    .where(buildCondition(filter))
    .orderBy(asc(messages.sequence))
    .limit(limit);
}

/** Lists the newest matching messages, oldest first. */
export async function listNewestMessages(
  database: Database,
  filter: MessageFilter,
  limit: number,
): Promise<Message[]> {
  const rows = await database
    .select()
    .from(messages)
    .where(buildCondition(filter))
    .orderBy(desc(messages.sequence))
    .limit(limit);
  return rows.reverse();
}

/** Lists the matching messages without their text, oldest first. */
export async function listMessageOutlines(
  database: Database,
  filter: MessageFilter,
): Promise<MessageOutline[]> {
  const {id, sequence, role, tokenCount} = messages;
  return database
    .select({id, sequence, role, tokenCount})
    .from(messages)
    .where(buildCondition(filter))
    .orderBy(asc(sequence));
}

export async function countMessages(database: Database, filter: MessageFilter): Promise<number> {
  const [row] = await database
    .select({count: count()})
    .from(messages)
    .where(buildCondition(filter));
  return row?.count ?? 0;
}

export function insertMessage(database: Database, message: Message): Write {
  return database.insert(messages).values(message);
}

export function upsertMessage(database: Database, message: Message): Write {
  return database
    .insert(messages)
    .values(message)
    .onConflictDoUpdate({target: messages.id, set: message});
}

export function updateMessage(database: Database, id: string, changes: Partial<Message>): Write {
  return database.update(messages).set(changes).where(eq(messages.id, id));
}

export function updateMessages(
  database: Database,
  filter: MessageFilter,
  changes: Partial<Message>,
): Write {
  return database.update(messages).set(changes).where(buildCondition(filter));
}

export function deleteMessageRow(database: Database, id: string): Write {
  return database.delete(messages).where(eq(messages.id, id));
}

/** Marks the replies that were streaming when the process ended as stopped. */
export function stopInterruptedReplies(database: Database): Write {
  // The literal lets SQLite choose the partial index streamingMessages.
  return database
    .update(messages)
    .set({status: 'stopped'})
    .where(sql`${messages.status} = 'streaming'`);
}
