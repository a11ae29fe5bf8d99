import {open} from '../../test/native/opSqlite';
import {disk, resetFs} from '../../test/native/reactNativeFs';
import {createSqlDriver} from './sqlDriver';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../test/native/reactNativeFs'),
);
jest.mock('react-native-device-info', () => jest.requireActual('../../test/native/deviceInfo'));
jest.mock('@op-engineering/op-sqlite', () => jest.requireActual('../../test/native/opSqlite'));

const SELECT_NOTES = {sql: 'SELECT id, content FROM note', params: []};

function createInsert(id, content) {
  return {sql: 'INSERT INTO note VALUES (?, ?)', params: [id, content]};
}

async function openDriver() {
  const driver = createSqlDriver();
  await driver.open();
  await driver.executeStatement({
    sql: 'CREATE TABLE note (id INTEGER PRIMARY KEY, content TEXT)',
    params: [],
  });
  return driver;
}

beforeEach(() => {
  resetFs();
  open.mockClear();
});

test('opens the file in the directory that is excluded from backups', async () => {
  await openDriver();

  const [excludedPath] = disk.pathsExcludedFromBackup;
  expect(open).toHaveBeenCalledWith({name: 'passiar.sqlite', location: `${excludedPath}/database`});
});

test('keeps its connection when it is opened again', async () => {
  const driver = await openDriver();

  await driver.open();

  expect(open).toHaveBeenCalledTimes(1);
});

test('can be opened after a failure', async () => {
  const driver = createSqlDriver();
  open.mockImplementationOnce(() => {
    throw new Error('could not open database');
  });
  await expect(driver.open()).rejects.toThrow('could not open database');

  await driver.open();

  expect(await driver.executeStatement({sql: 'SELECT 1', params: []})).toEqual([[1]]);
});

test('rejects a statement before it is opened', async () => {
  await expect(createSqlDriver().executeStatement(SELECT_NOTES)).rejects.toThrow('not open');
});

test('keeps temporary tables in memory', async () => {
  const driver = await openDriver();

  expect(await driver.executeStatement({sql: 'PRAGMA temp_store', params: []})).toEqual([[2]]);
});

test('returns the rows of a batch as arrays in column order', async () => {
  const driver = await openDriver();

  await driver.executeBatch([createInsert(1, 'Ærø 🇩🇰'), createInsert(1_800_000_000_000, null)]);

  expect(await driver.executeStatement(SELECT_NOTES)).toEqual([
    [1, 'Ærø 🇩🇰'],
    [1_800_000_000_000, null],
  ]);
});

test('accepts an empty batch', async () => {
  const driver = await openDriver();

  await expect(driver.executeBatch([])).resolves.toBeUndefined();
});

test('stores nothing of a batch that fills the disk', async () => {
  // sqlite-wasm also logs the error that it throws.
  jest.spyOn(global.sqlite3.config, 'warn').mockImplementation(() => {});
  const driver = await openDriver();
  await driver.executeStatement({sql: 'PRAGMA max_page_count = 4', params: []});

  const batch = driver.executeBatch([createInsert(1, 'a'), createInsert(2, 'b'.repeat(100_000))]);

  await expect(batch).rejects.toThrow('database or disk is full');
  expect(await driver.executeStatement(SELECT_NOTES)).toEqual([]);
});
