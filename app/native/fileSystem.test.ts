import {randomBytes} from 'node:crypto';
import {getFreeDiskStorage} from 'react-native-device-info';
import {disk, readFile, resetFs} from '../../test/native/reactNativeFs';
import {fileSystem} from './fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../test/native/reactNativeFs'),
);
jest.mock('react-native-device-info', () => jest.requireActual('../../test/native/deviceInfo'));

beforeEach(async () => {
  resetFs();
  await fileSystem.createDirectory('models');
  await fileSystem.appendText('models/a', 'abc');
});

test('excludes the whole data directory from backups', () => {
  expect([...disk.pathsExcludedFromBackup]).toEqual(['/documents/data']);
});

test('reports the size of a file', async () => {
  expect(await fileSystem.getFileSize('models/a')).toBe(3);
});

test('reports null as the size of a missing file', async () => {
  expect(await fileSystem.getFileSize('models/missing')).toBeNull();
});

test('reports the free space', async () => {
  disk.capacityBytes = 10;

  expect(await fileSystem.getFreeBytes()).toBe(7);
});

test('counts the storage that iOS purges on demand as free', async () => {
  await fileSystem.getFreeBytes();

  expect(getFreeDiskStorage).toHaveBeenLastCalledWith('important');
});

test.each([
  {range: 'inside the file', offset: 1, length: 1, expected: [98]},
  {range: 'across the end of the file', offset: 1, length: 10, expected: [98, 99]},
  {range: 'at the end of the file', offset: 3, length: 10, expected: []},
  {range: 'of length 0', offset: 0, length: 0, expected: []},
])('reads a range $range', async ({offset, length, expected}) => {
  expect([...(await fileSystem.readBytes('models/a', offset, length))]).toEqual(expected);
});

test('rejects an offset that Android would clamp', async () => {
  await expect(fileSystem.readBytes('models/a', 2 ** 31, 1)).rejects.toThrow(RangeError);
});

test('appends and reads UTF-8 text', async () => {
  await fileSystem.appendText('models/a', ' blåbærgrød 🇩🇰');

  expect(await readFile(fileSystem.getAbsolutePath('models/a'), 'utf8')).toBe('abc blåbærgrød 🇩🇰');
});

test.each([1, 2 * 1024 * 1024, 2 * 1024 * 1024 + 1])(
  'appends a binary file of %i bytes',
  async byteCount => {
    const content = randomBytes(byteCount);
    disk.files.set('/documents/data/models/b', content);

    await fileSystem.appendFile('models/b', 'models/a');

    const expected = Buffer.concat([Buffer.from('abc'), content]);
    expect(disk.files.get('/documents/data/models/a').equals(expected)).toBe(true);
  },
);

test('creates the destination when it appends an empty file', async () => {
  await fileSystem.appendText('models/empty', '');

  await fileSystem.appendFile('models/empty', 'models/b');

  expect(await fileSystem.getFileSize('models/b')).toBe(0);
});

test('names a full disk in the message of a failed append', async () => {
  disk.capacityBytes = 3;

  await expect(fileSystem.appendText('models/a', 'd')).rejects.toThrow('No space left on device');
});

test('moves a file', async () => {
  await fileSystem.moveFile('models/a', 'models/b');

  expect([...disk.files.keys()]).toEqual(['/documents/data/models/b']);
});

test('deletes a directory with its content', async () => {
  await fileSystem.deletePath('models');

  expect(disk.files.size).toBe(0);
});

test('does nothing when the path to delete does not exist', async () => {
  await expect(fileSystem.deletePath('missing')).resolves.toBeUndefined();
});

test('computes the SHA-256 digest', async () => {
  expect(await fileSystem.computeSha256('models/a')).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});
