import {v4 as createUuid} from 'uuid';
import {insertConversation} from '../app/database/conversationRepository';
import {createDatabase, type Database, writeAtomically} from '../app/database/database';
import {insertMessage} from '../app/database/messageRepository';
import {openDatabase} from '../app/database/openDatabase';
import {insertSettings, readSettings, updateSettings} from '../app/database/settingsRepository';
import type {SqlDriver} from '../app/database/sqlDriver';
import {replaceSummary} from '../app/database/summaryRepository';
import {
  type Conversation,
  createConversation,
  createMessage,
  type Message,
} from '../app/domain/conversation';
import {BUNDLED_MODEL_ID} from '../app/domain/model';
import {DEFAULT_SETTINGS, type Settings} from '../app/domain/settings';
import {DEMO_MANIFEST} from './fakes/fakeBundledModel';

export interface ConversationSeed extends Partial<Conversation> {
  /** Roles alternate, starting with the user. A message's ID is `${conversation ID}-${index}`. */
  messages: (string | (Partial<Message> & {content: string}))[];
  summary?: {content: string; messageCount: number};
}

export async function connectDatabase(sqlDriver: SqlDriver): Promise<Database> {
  await openDatabase(sqlDriver);
  return createDatabase(sqlDriver);
}

/** Stores the settings of a user who is past the welcome screen. */
export async function seedSettings(
  database: Database,
  changes: Partial<Settings> = {},
): Promise<void> {
  if (!(await readSettings(database))) {
    await insertSettings(database, DEFAULT_SETTINGS);
  }
  await updateSettings(database, {disclaimerSeen: true, ...changes});
}

/** Resolves to the conversation's ID. */
export async function seedConversation(
  database: Database,
  seed: ConversationSeed,
): Promise<string> {
  const {messages, summary, id = createUuid(), updatedAt = Date.now(), ...fields} = seed;
  const conversation = createConversation({
    id,
    title: 'Test chat',
    modelId: BUNDLED_MODEL_ID,
    modelName: DEMO_MANIFEST.metadata.name,
    language: 'en',
    createdAt: updatedAt,
    updatedAt,
    ...fields,
  });
  const rows = messages.map((message, index) =>
    createMessage({
      id: `${id}-${index}`,
      conversationId: id,
      sequence: index,
      role: index % 2 === 0 ? 'user' : 'assistant',
      createdAt: updatedAt,
      ...(typeof message === 'string' ? {content: message} : message),
    }),
  );
  await writeAtomically(database, [
    insertConversation(database, conversation),
    ...rows.map(row => insertMessage(database, row)),
  ]);
  if (summary) {
    const {content, messageCount} = summary;
    const coversUpToMessageId = `${id}-${messageCount - 1}`;
    await replaceSummary(
      database,
      {
        id: `${id}-summary`,
        conversationId: id,
        content,
        coversUpToMessageId,
        createdAt: updatedAt,
        tokenCount: 0,
      },
      messageCount,
    );
  }
  return id;
}
