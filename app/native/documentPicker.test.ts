import {keepLocalCopy, pick, saveDocuments} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {disk, readFile, resetFs} from '../../test/native/reactNativeFs';
import {documentPicker} from './documentPicker';
import {fileSystem} from './fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../test/native/reactNativeFs'),
);
jest.mock('react-native-device-info', () => jest.requireActual('../../test/native/deviceInfo'));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

const DOCUMENT = {uri: 'content://downloads/1', fileName: 'model.gguf', sizeBytes: 4};

function createErrorWithCode(code) {
  return Object.assign(new Error(code), {code});
}

function mockLocalCopy() {
  disk.directories.add('/app caches/1');
  disk.files.set('/app caches/1/document', Buffer.from('GGUF'));
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([
      {status: 'success', sourceUri: DOCUMENT.uri, localUri: 'file:///app%20caches/1/document'},
    ]);
}

/** Android keeps the bytes that it copied before the failure, and does not say where. */
function mockFailedCopy(copyError) {
  const directory = '/app caches/6f1c1f0e-5d0b-4c59-9a55-0c6d0e3f7b21';
  disk.directories.add(directory);
  disk.files.set(`${directory}/document`, Buffer.from('GG'));
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([{status: 'error', sourceUri: DOCUMENT.uri, copyError}]);
}

beforeEach(async () => {
  resetFs();
  await fileSystem.createDirectory('models');
});

describe('pickDocument', () => {
  beforeEach(() => {
    jest.mocked(pick).mockResolvedValue([{uri: DOCUMENT.uri, name: 'model.gguf', size: 4}]);
  });

  test('resolves to the picked document', async () => {
    expect(await documentPicker.pickDocument()).toMatchObject(DOCUMENT);
  });

  test('reports that only iOS has already copied the document', async () => {
    const {isLocalCopy} = await documentPicker.pickDocument();

    expect(isLocalCopy).toBe(Platform.OS === 'ios');
  });

  test("uses import mode, in which iOS cannot move the user's file", async () => {
    await documentPicker.pickDocument();

    expect(pick).toHaveBeenLastCalledWith({mode: 'import'});
  });

  test('resolves to null when the user cancels', async () => {
    jest.mocked(pick).mockRejectedValue(createErrorWithCode('OPERATION_CANCELED'));

    expect(await documentPicker.pickDocument()).toBeNull();
  });

  test('rejects with any other error', async () => {
    jest.mocked(pick).mockRejectedValue(createErrorWithCode('NULL_PRESENTER'));

    await expect(documentPicker.pickDocument()).rejects.toThrow('NULL_PRESENTER');
  });
});

describe('copyDocument', () => {
  test('moves the local copy to the destination', async () => {
    mockLocalCopy();

    await documentPicker.copyDocument(DOCUMENT, 'models/import.part');

    expect(await readFile(fileSystem.getAbsolutePath('models/import.part'), 'utf8')).toBe('GGUF');
  });

  test('deletes the local copy when the move fails', async () => {
    mockLocalCopy();

    const copy = documentPicker.copyDocument(DOCUMENT, 'missing/import.part');

    await expect(copy).rejects.toThrow('ENOENT');
    expect(disk.files.size).toBe(0);
  });

  test('rejects when the library resolves to an error', async () => {
    mockFailedCopy('ENOSPC');

    await expect(documentPicker.copyDocument(DOCUMENT, 'models/a')).rejects.toThrow('ENOSPC');
  });

  test('deletes a partial copy, and nothing else in the caches directory', async () => {
    mockFailedCopy('ENOSPC');
    disk.files.set('/app caches/shaders', Buffer.from('a'));

    const copy = documentPicker.copyDocument(DOCUMENT, 'models/a');

    await expect(copy).rejects.toThrow('ENOSPC');
    expect([...disk.files.keys()]).toEqual(['/app caches/shaders']);
  });

  test('copies an empty document, which Android reports as a failure', async () => {
    mockFailedCopy('No data was copied to the destination file');

    await documentPicker.copyDocument({...DOCUMENT, sizeBytes: 0}, 'models/a');

    expect(await fileSystem.getFileSize('models/a')).toBe(0);
  });
});

describe('saveDocument', () => {
  test('saves a copy from a percent-encoded URI', async () => {
    jest.mocked(saveDocuments).mockResolvedValue([{uri: DOCUMENT.uri, name: null, error: null}]);

    const result = await documentPicker.saveDocument('kopi #1.json', 'application/json');

    expect(result).toBe('saved');
    expect(saveDocuments).toHaveBeenLastCalledWith({
      sourceUris: ['file:///documents/data/kopi%20%231.json'],
      fileName: 'kopi #1.json',
      mimeType: 'application/json',
      copy: true,
    });
  });

  test('reports a cancellation', async () => {
    jest.mocked(saveDocuments).mockRejectedValue(createErrorWithCode('OPERATION_CANCELED'));

    expect(await documentPicker.saveDocument('a.json', 'application/json')).toBe('cancelled');
  });

  test('rejects when the library resolves to an error', async () => {
    jest
      .mocked(saveDocuments)
      .mockResolvedValue([{uri: DOCUMENT.uri, name: null, error: 'No data was copied'}]);

    await expect(documentPicker.saveDocument('a.json', 'application/json')).rejects.toThrow(
      'No data was copied',
    );
  });
});
