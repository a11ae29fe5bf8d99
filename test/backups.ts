import type {BackupResult} from '../app/redux/slices/backupSlice';
import {backUpConversations, restoreConversations} from '../app/redux/thunks/backupThunks';
import type {ConversationSeed} from './seedData';
import {startTestStore, type TestContext} from './testServices';

type TestApp = Awaited<ReturnType<typeof startTestStore>>;

/** Resolves to the text of the file that the user receives. */
export async function saveBackup({store, documentPicker}: TestApp): Promise<string> {
  await store.dispatch(backUpConversations());
  return Buffer.from(documentPicker.savedDocuments.at(-1)?.bytes ?? []).toString();
}

export async function createBackup(conversations: ConversationSeed[]): Promise<string> {
  return saveBackup(await startTestStore({conversations}));
}

export function offerFile({documentPicker}: TestContext, content: string | Uint8Array): void {
  const bytes = typeof content === 'string' ? Buffer.from(content) : content;
  documentPicker.nextDocument = {fileName: 'backup.json', bytes: Uint8Array.from(bytes)};
}

export async function restoreBackup(
  app: TestApp,
  content: string | Uint8Array,
): Promise<BackupResult | null> {
  offerFile(app, content);
  await app.store.dispatch(restoreConversations({copyLabel: '(copy)'}));
  return app.store.getState().backup.result;
}

/** Reads every column except rowKey, ordered by ID. */
export function readTable({sqlDriver}: TestContext, table: string): Record<string, unknown>[] {
  const rows = sqlDriver.connection.selectObjects(`SELECT * FROM ${table} ORDER BY id`);
  return rows.map(({rowKey, ...columns}) => columns);
}

export function readChatTables(context: TestContext): Record<string, unknown>[][] {
  return ['conversations', 'messages', 'summaries'].map(table => readTable(context, table));
}
