import fc from 'fast-check';
import {readChatTables, restoreBackup, saveBackup} from '../../../test/backups';
import {startTestStore} from '../../../test/testServices';
import {MESSAGE_ROLES, REWRITE_ACTIONS} from '../../domain/conversation';
import {LANGUAGES} from '../../domain/language';

const text = fc.oneof(
  fc.string({unit: 'grapheme'}),
  fc.string({unit: fc.constantFrom(...'{}[]"\\,\r\n\t\u2028\ufffdæ😀')}),
);
const timestamp = fc.integer({min: 0, max: 4e12});

const message = fc.record({
  role: fc.constantFrom(...MESSAGE_ROLES),
  content: text,
  createdAt: timestamp,
  tokenCount: fc.nat(4000),
  status: fc.constantFrom('done', 'stopped', 'error'),
  reachedLengthLimit: fc.boolean(),
  usedSearch: fc.boolean(),
  sources: fc.array(fc.record({title: text, url: text, snippet: text}), {maxLength: 3}),
  rewriteAction: fc.option(fc.constantFrom(...REWRITE_ACTIONS)),
});

const conversation = fc.record({
  id: fc.uuid(),
  title: text,
  modelId: text,
  modelName: text,
  language: fc.constantFrom(...LANGUAGES),
  createdAt: timestamp,
  updatedAt: timestamp,
  isPinned: fc.boolean(),
  tokenCount: fc.nat(16_000),
  messages: fc.array(message),
  summary: fc.option(fc.record({content: text, messageCount: fc.nat(6)}), {nil: undefined}),
});

test('a restore on a fresh install reproduces every conversation, message and summary', async () => {
  await fc.assert(
    fc.asyncProperty(fc.uniqueArray(conversation, {selector: ({id}) => id}), async seeds => {
      const source = await startTestStore({conversations: seeds});
      const target = await startTestStore();

      await restoreBackup(target, await saveBackup(source));

      expect(readChatTables(target)).toEqual(readChatTables(source));
    }),
    {seed: 11, numRuns: 40},
  );
});

test('reproduces a chat that spans many file chunks and insert statements', async () => {
  const messages = Array(2500).fill('blåbærgrød 🇩🇰 {"\\'.repeat(20));
  const source = await startTestStore({conversations: [{messages}, {messages: ['Hej']}]});
  const target = await startTestStore();

  await restoreBackup(target, await saveBackup(source));

  expect(readChatTables(target)).toEqual(readChatTables(source));
});
