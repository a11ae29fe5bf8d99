import type {Sqlite3Static} from '@sqlite.org/sqlite-wasm';
import {seedConversation} from '../../test/seedData';
import {createTestContext} from '../../test/testServices';
import {parseSearchTerms} from '../domain/search/searchTerms';
import {listQueryNgrams} from '../domain/search/ngrams';
import {indexStaleBlocks} from '../services/searchIndexer';
import {deleteConversationRows, updateConversation} from './conversationRepository';
import type {Database} from './database';
import {deleteMessageRow, updateMessage} from './messageRepository';
import {findCandidatePage, listStaleBlocks, storePostings} from './searchIndexRepository';
import {searchConversations} from './searchRepository';

declare const sqlite3: Sqlite3Static;

const SECRET_TITLE = 'qzxwtitle';
const SECRET_TEXT = 'jqvzkmessage';

async function createIndexedDatabase() {
  const otherMessages = Array.from({length: 300}, (_, index) => `Ordinary text ${index}`);
  const context = await createTestContext({
    conversations: [
      {id: 'before', messages: otherMessages},
      // The long message continues on overflow pages.
      {id: 'secret', title: SECRET_TITLE, messages: [`${SECRET_TEXT} `.repeat(600)]},
      {id: 'after', messages: otherMessages},
    ],
  });
  await indexStaleBlocks(context.database);
  return context;
}

describe.each<[string, string, (database: Database) => PromiseLike<unknown>]>([
  [
    'the text of a deleted chat',
    SECRET_TEXT,
    database => deleteConversationRows(database, 'secret'),
  ],
  [
    'the title of a deleted chat',
    SECRET_TITLE,
    database => deleteConversationRows(database, 'secret'),
  ],
  ['a deleted message', SECRET_TEXT, database => deleteMessageRow(database, 'secret-0')],
  [
    'a replaced message',
    SECRET_TEXT,
    database => updateMessage(database, 'secret-0', {content: 'New'}),
  ],
  [
    'a replaced title',
    SECRET_TITLE,
    database => updateConversation(database, 'secret', {title: 'New'}),
  ],
])('%s', (_name, secret, removeSecret) => {
  test('is not in the bytes of the database', async () => {
    const {database, sqlDriver} = await createIndexedDatabase();
    const hasSecret = () =>
      Buffer.from(sqlite3.capi.sqlite3_js_db_export(sqlDriver.connection)).includes(secret);
    expect(hasSecret()).toBe(true);

    await removeSecret(database);

    expect(hasSecret()).toBe(false);
  });

  test('is not in the postings', async () => {
    const {database, sqlDriver} = await createIndexedDatabase();
    const [ngram] = listQueryNgrams(parseSearchTerms(secret));
    const countPostings = () =>
      sqlDriver.connection.selectValue(
        `SELECT count(*) FROM searchPostings WHERE ngram = ${ngram}`,
      );
    expect(countPostings()).toBe(1);

    await removeSecret(database);

    expect(countPostings()).toBe(0);
  });
});

test('has only the rows with the n-grams of the query as candidates', async () => {
  const {database} = await createIndexedDatabase();

  const {rowKeys} = await findCandidatePage(database, 'messages', parseSearchTerms(SECRET_TEXT), {
    endRowKey: 100_000,
    blockLimit: 100,
  });

  expect(rowKeys).toHaveLength(1);
});

test('finds a message that was added to an indexed block', async () => {
  const {database} = await createIndexedDatabase();

  await seedConversation(database, {id: 'new', messages: ['Skagen']});

  expect((await searchConversations(database, 'skagen', 10)).matches).toMatchObject([
    {id: 'new-0'},
  ]);
});

test('marks only the block of a changed message as stale', async () => {
  const {database} = await createIndexedDatabase();

  await updateMessage(database, 'after-299', {content: 'Continued'});

  expect(await listStaleBlocks(database)).toMatchObject([{source: 'messages', firstRowKey: 512}]);
});

test('keeps the postings when other columns change', async () => {
  const {database} = await createIndexedDatabase();

  await updateMessage(database, 'secret-0', {tokenCount: 7, summarised: true});
  await updateConversation(database, 'secret', {updatedAt: 1, isPinned: true});

  expect(await listStaleBlocks(database)).toEqual([]);
});

test('discards postings that were computed before their block changed', async () => {
  const {database} = await createTestContext({conversations: [{id: 'a', messages: ['Old']}]});
  const blocks = await listStaleBlocks(database);
  await updateMessage(database, 'a-0', {content: 'Skagen'});

  await Promise.all(blocks.map(block => storePostings(database, block, new Map())));

  expect((await searchConversations(database, 'skagen', 10)).matches).toHaveLength(1);
});

test('a search finds each match once across several pages of blocks', async () => {
  const messages = Array.from({length: 2500}, (_, index) => (index % 500 === 0 ? 'færge' : 'bus'));
  const {database} = await createTestContext({conversations: [{id: 'chat', messages}]});
  await indexStaleBlocks(database);

  const {matches} = await searchConversations(database, 'færge', 100);

  expect(matches.map(({id}) => id)).toEqual(
    [2000, 1500, 1000, 500, 0].map(index => `chat-${index}`),
  );
});
