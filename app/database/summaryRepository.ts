import {eq} from 'drizzle-orm';
import type {Summary} from '../domain/conversation';
import {updateConversation} from './conversationRepository';
import {type Database, type Write, writeAtomically} from './database';
import {updateMessages} from './messageRepository';
import {summaries} from './schema/conversations';

export async function findSummary(
  database: Database,
  conversationId: string,
): Promise<Summary | null> {
  const [summary] = await database
    .select()
    .from(summaries)
    .where(eq(summaries.conversationId, conversationId));
  return summary ?? null;
}

function deleteSummaryRow(database: Database, conversationId: string): Write {
  return database.delete(summaries).where(eq(summaries.conversationId, conversationId));
}

/** Clearing contextKey makes the next prompt compute its first message again. */
function linkSummary(database: Database, conversationId: string, summaryId: string | null): Write {
  return updateConversation(database, conversationId, {
    summaryId,
    contextKey: null,
    contextStartMessageId: null,
  });
}

/** Replaces the conversation's summary and marks the messages before endSequence, in one write. */
export function replaceSummary(
  database: Database,
  summary: Summary,
  endSequence: number,
): Promise<void> {
  const {conversationId} = summary;
  return writeAtomically(database, [
    deleteSummaryRow(database, conversationId),
    database.insert(summaries).values(summary),
    updateMessages(database, {conversationId, summarised: false, endSequence}, {summarised: true}),
    linkSummary(database, conversationId, summary.id),
  ]);
}

export function updateSummary(database: Database, summary: Summary): Promise<void> {
  return writeAtomically(database, [
    database.update(summaries).set(summary).where(eq(summaries.id, summary.id)),
    linkSummary(database, summary.conversationId, summary.id),
  ]);
}

/** Deletes the summary and clears the marks, in one write. */
export function deleteSummary(database: Database, conversationId: string): Promise<void> {
  return writeAtomically(database, [
    deleteSummaryRow(database, conversationId),
    updateMessages(database, {conversationId, summarised: true}, {summarised: false}),
    linkSummary(database, conversationId, null),
  ]);
}
