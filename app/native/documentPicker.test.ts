import {keepLocalCopy, pick, saveDocuments} from '@react-native-documents/picker';
import {disk, readFile, resetFs} from '../../test/native/reactNativeFs';
import {documentPicker} from './documentPicker';
import {fileSystem} from './fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../test/native/reactNativeFs'),
);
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

beforeEach(async () => {
  resetFs();
  await fileSystem.createDirectory('models');
});

describe('pickDocument', () => {
  beforeEach(() => {
    jest.mocked(pick).mockResolvedValue([{uri: DOCUMENT.uri, name: 'model.gguf', size: 4}]);
  });

  test('resolves to the picked document', async () => {
    expect(await documentPicker.pickDocument()).toEqual(DOCUMENT);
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
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValue([{status: 'error', sourceUri: DOCUMENT.uri, copyError: 'ENOSPC'}]);

    await expect(documentPicker.copyDocument(DOCUMENT, 'models/a')).rejects.toThrow('ENOSPC');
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
