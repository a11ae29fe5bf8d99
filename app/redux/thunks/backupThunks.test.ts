import {
  createBackup,
  readChatTables,
  readTable,
  restoreBackup,
  saveBackup,
} from '../../../test/backups';
import {fillDiskAfterBatches} from '../../../test/sqlFaults';
import {startTestStore} from '../../../test/testServices';
import {MAX_BACKUP_BYTES} from '../../domain/backup/backupFormat';
import {backUpConversations, restoreConversations} from './backupThunks';

const TRIP = {
  id: 'trip',
  title: 'Ærø',
  updatedAt: 1000,
  messages: ['Hvornår går færgen?', 'Kl. 9'],
};
const POEM = {id: 'poem', title: 'Digt', updatedAt: 2000, messages: ['Skriv et digt', 'Havet']};

describe('a backup', () => {
  test('does not hold the search key', async () => {
    const app = await startTestStore({conversations: [TRIP]});
    await app.searchKeyStore.writeKey('secret-search-key');

    const backup = await saveBackup(app);

    expect(backup).toContain('Ærø');
    expect(backup).not.toContain('secret-search-key');
  });

  test('reports nothing when the user cancels the dialog', async () => {
    const {store, documentPicker} = await startTestStore({conversations: [TRIP]});
    documentPicker.cancelsSave = true;

    await store.dispatch(backUpConversations());

    expect(store.getState().backup).toEqual({progress: null, result: null});
  });

  test('is saved once after a double tap', async () => {
    const app = await startTestStore({conversations: [TRIP]});

    await Promise.all([saveBackup(app), saveBackup(app)]);

    expect(app.documentPicker.savedDocuments).toHaveLength(1);
  });

  test('names a full disk as the cause of its failure', async () => {
    const {store, fileSystem} = await startTestStore({conversations: [TRIP]});
    fileSystem.freeBytes = 10;

    await store.dispatch(backUpConversations());

    expect(store.getState().backup.result).toEqual({kind: 'notSaved', failure: 'diskFull'});
  });

  test('and its restore leave no temporary file', async () => {
    const app = await startTestStore({conversations: [TRIP]});

    await restoreBackup(app, await saveBackup(app));

    expect(app.fileSystem.listFilePaths('temporary')).toEqual([]);
  });
});

describe('a restore', () => {
  test.each([
    ['skipped', 'the same messages', TRIP.messages],
    ['skipped', 'later messages', [...TRIP.messages, 'Tak']],
    ['skipped', 'a continued reply', ['Hvornår går færgen?', 'Kl. 9 og kl. 12']],
    ['copied', 'another reply', ['Hvornår går færgen?', 'Hver time']],
    ['copied', 'fewer messages', ['Hvornår går færgen?']],
  ])('reports a chat as %s when the phone has it with %s', async (outcome, _name, messages) => {
    const app = await startTestStore({conversations: [{...TRIP, messages}]});

    const result = await restoreBackup(app, await createBackup([TRIP, POEM]));

    expect(result).toEqual({
      kind: 'restored',
      report: {added: 1, skipped: 0, copied: 0, [outcome]: 1},
    });
  });

  test('leaves a diverged chat as it is, beside its copy', async () => {
    const app = await startTestStore({conversations: [{...TRIP, messages: ['Noget andet']}]});
    const storedRows = readChatTables(app).flat();

    await restoreBackup(app, await createBackup([TRIP]));

    expect(readChatTables(app).flat()).toEqual(
      expect.arrayContaining([...storedRows, expect.objectContaining({title: 'Ærø (copy)'})]),
    );
  });

  test('links the summary of a copy to the messages of the copy', async () => {
    const app = await startTestStore({conversations: [{...TRIP, messages: ['Noget andet']}]});
    const summary = {content: 'Færgen går kl. 9.', messageCount: 2};

    await restoreBackup(app, await createBackup([{...TRIP, summary}]));

    const reply = readTable(app, 'messages').find(message => message.content === 'Kl. 9');
    expect(readTable(app, 'summaries')).toMatchObject([
      {conversationId: reply?.conversationId, coversUpToMessageId: reply?.id},
    ]);
  });

  test('adds nothing the second time, also after it made a copy', async () => {
    const app = await startTestStore({conversations: [{...TRIP, messages: ['Noget andet']}]});
    const backup = await createBackup([TRIP, POEM]);
    await restoreBackup(app, backup);

    const result = await restoreBackup(app, backup);

    expect(result).toMatchObject({report: {added: 0, copied: 0, skipped: 2}});
  });

  test('marks a reply that was streaming as stopped', async () => {
    const app = await startTestStore();
    const backup = (await createBackup([POEM])).replaceAll('"done"', '"streaming"');

    await restoreBackup(app, backup);

    expect(readTable(app, 'messages')[1]).toMatchObject({status: 'stopped'});
  });

  test('reports the chats that it added before the disk was full', async () => {
    const app = await startTestStore();
    fillDiskAfterBatches(app.sqlDriver, 1);

    const result = await restoreBackup(app, await createBackup([TRIP, POEM]));

    expect(result).toMatchObject({kind: 'partlyRestored', failure: 'diskFull', report: {added: 1}});
  });

  test('stores no part of a chat whose last write fails', async () => {
    const app = await startTestStore();
    app.sqlDriver.connection.exec(
      "CREATE TRIGGER fault BEFORE INSERT ON summaries BEGIN SELECT raise(ABORT, 'fault'); END",
    );
    const summary = {content: 'Færgen går kl. 9.', messageCount: 2};

    await restoreBackup(app, await createBackup([{...TRIP, summary}]));

    expect(readChatTables(app).flat()).toEqual([]);
  });

  test.each<[string, (backup: string) => string]>([
    ['CRLF', backup => backup.replaceAll('\n', '\r\n')],
    ['a byte-order mark', backup => `\ufeff${backup}`],
    ['other indentation', backup => JSON.stringify(JSON.parse(backup), null, '\t')],
    ['another key order', backup => JSON.stringify({conversations: [], ...JSON.parse(backup)})],
    ['escaped letters', backup => backup.replaceAll('æ', '\\u00e6')],
  ])('gives the same result for a file with %s', async (_name, editBackup) => {
    const source = await startTestStore({conversations: [TRIP, POEM]});
    const target = await startTestStore();

    await restoreBackup(target, editBackup(await saveBackup(source)));

    expect(readChatTables(target)).toEqual(readChatTables(source));
  });

  test.each<[string, string, (backup: string) => string | Uint8Array]>([
    ['an empty file', 'notBackup', () => ''],
    ['a PDF', 'notBackup', () => '%PDF-1.7 {'],
    ['the JSON of another app', 'notBackup', () => '{"version":1,"conversations":[{"id":1}]}'],
    ['a file that ends in a chat', 'truncated', backup => backup.slice(0, -50)],
    ['a file that ends after a chat', 'truncated', backup => backup.slice(0, -3)],
    [
      'a newer version with other fields',
      'newerVersion',
      backup => backup.replace('"version":1', '"version":2').replaceAll('"title"', '"name"'),
    ],
    ['Latin-1', 'wrongEncoding', backup => Buffer.from(backup, 'latin1')],
    ['UTF-16', 'wrongEncoding', backup => Buffer.from(`\ufeff${backup}`, 'utf16le')],
    ['a wrong type in the last chat', 'damaged', backup => backup.replace('"Havet"', '7')],
    ['an impossible date', 'damaged', backup => backup.replaceAll('2000', '9e15')],
    ['a repeated message ID', 'damaged', backup => backup.replace('poem-1', 'poem-0')],
    ['a repeated sequence', 'damaged', backup => backup.replace('"sequence":1', '"sequence":0')],
    ['a missing comma', 'damaged', backup => backup.replace(',\n', '\n')],
    ['two backups in one file', 'damaged', backup => backup + backup],
  ])('refuses %s as %s and writes nothing', async (_name, failure, editBackup) => {
    const app = await startTestStore();

    const result = await restoreBackup(app, editBackup(await createBackup([TRIP, POEM])));

    expect(result).toEqual({kind: 'notRestored', failure});
    expect(readChatTables(app).flat()).toEqual([]);
  });

  test('refuses an oversized file before copying it', async () => {
    const {store, documentPicker} = await startTestStore();
    const pickedDocument = {
      uri: 'content://1',
      fileName: 'a.json',
      sizeBytes: MAX_BACKUP_BYTES + 1,
    };
    documentPicker.pickDocument = async () => pickedDocument;

    await store.dispatch(restoreConversations({copyLabel: '(copy)'}));

    expect(store.getState().backup.result).toEqual({kind: 'notRestored', failure: 'tooLarge'});
  });

  test('reports its progress while it checks and while it writes', async () => {
    const app = await startTestStore();
    const backup = await createBackup([{messages: Array(40).fill('x'.repeat(8000))}]);
    const phases = new Set();
    app.store.subscribe(() => {
      const {progress} = app.store.getState().backup;
      if (progress && progress.fraction > 0 && progress.fraction < 1) {
        phases.add(progress.phase);
      }
    });

    await restoreBackup(app, backup);

    expect([...phases]).toEqual(['checking', 'restoring']);
  });
});
