import {connectDatabase, seedConversation} from '../../test/seedData';
import {createTestServices} from '../../test/testServices';
import {createDatabase} from './database';
import {CREATE_ENTITIES} from './migrations/createEntities';
import {DatabaseVersionError, openDatabase} from './openDatabase';
import {searchConversations} from './searchRepository';

const ENTITY_TABLES = ['conversations', 'messages', 'summaries'];

async function createVersion1Database() {
  const {sqlDriver} = createTestServices();
  sqlDriver.connection.exec([...CREATE_ENTITIES, 'PRAGMA user_version = 1'].join(';'));
  await seedConversation(createDatabase(sqlDriver), {
    id: 'old',
    messages: ['Vi har et sommerhus på Ærø', 'Hvor dejligt', 'Ja'],
    summary: {content: 'De har et sommerhus.', messageCount: 2},
  });
  return sqlDriver;
}

test('keeps every row of a version 1 database', async () => {
  const driver = await createVersion1Database();
  const readRows = () =>
    ENTITY_TABLES.map(table => driver.connection.selectObjects(`SELECT * FROM ${table}`));
  const expectedRows = readRows();

  await openDatabase(driver);

  expect(readRows()).toEqual(expectedRows);
});

test('makes the messages of a version 1 database searchable', async () => {
  const database = await connectDatabase(await createVersion1Database());

  const {matches} = await searchConversations(database, 'ærø', 10);

  expect(matches).toMatchObject([{id: 'old-0'}]);
});

test('writes nothing to a database of the current version', async () => {
  const {sqlDriver} = createTestServices();
  await openDatabase(sqlDriver);
  const {writeCount} = sqlDriver;

  await openDatabase(sqlDriver);

  expect(sqlDriver.writeCount).toBe(writeCount);
});

test('refuses a database of a newer version without writing to it', async () => {
  const {sqlDriver} = createTestServices();
  sqlDriver.connection.exec('PRAGMA user_version = 999');

  await expect(openDatabase(sqlDriver)).rejects.toThrow(DatabaseVersionError);

  expect(sqlDriver.writeCount).toBe(0);
});

describe('when the last statement of the search index migration fails', () => {
  async function failMigration() {
    const driver = await createVersion1Database();
    driver.connection.exec(
      'CREATE TRIGGER messagesUpdated AFTER UPDATE ON messages BEGIN SELECT 1; END',
    );
    await expect(openDatabase(driver)).rejects.toThrow('already exists');
    return driver;
  }

  test('keeps none of its earlier statements', async () => {
    const {connection} = await failMigration();

    const names = connection.selectValues('SELECT name FROM sqlite_schema');

    expect(names).not.toContain('searchBlocks');
  });

  test('applies it at the next attempt', async () => {
    const driver = await failMigration();
    driver.connection.exec('DROP TRIGGER messagesUpdated');

    const database = await connectDatabase(driver);

    expect((await searchConversations(database, 'hus', 10)).matches).toHaveLength(1);
  });
});
