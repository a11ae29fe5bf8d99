import {CachesDirectoryPath, moveFile, readdir, unlink} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {validate as isUuid} from 'uuid';
import type {DocumentPicker} from '../services/documentPicker';
import {fileSystem} from './fileSystem';

const DEFAULT_FILE_NAME = 'document';

async function resolveNullOnCancel<Result>(dialog: Promise<Result>): Promise<Result | null> {
  try {
    return await dialog;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/** keepLocalCopy writes to a directory with a UUID as its name, and keeps it after a failure. */
async function deletePartialCopies(): Promise<void> {
  const names = await readdir(CachesDirectoryPath);
  await Promise.all(names.filter(isUuid).map(name => unlink(`${CachesDirectoryPath}/${name}`)));
}

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    // On iOS keepLocalCopy moves its source. In import mode that source is the system's copy.
    const documents = await resolveNullOnCancel(pick({mode: 'import'}));
    if (documents === null) {
      return null;
    }
    const [{uri, name, size}] = documents;
    return {
      uri,
      fileName: name ?? DEFAULT_FILE_NAME,
      sizeBytes: size,
      isLocalCopy: Platform.OS === 'ios',
    };
  },

  async copyDocument({uri, sizeBytes}, destinationPath) {
    await fileSystem.deletePath(destinationPath);
    const [copy] = await keepLocalCopy({
      files: [{uri, fileName: DEFAULT_FILE_NAME}],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      await deletePartialCopies();
      // Android reports the copy of an empty document as a failure.
      if (sizeBytes === 0) {
        await fileSystem.appendText(destinationPath, '');
        return;
      }
      throw new Error(`Copying the document failed: ${copy.copyError}`);
    }
    const copyPath = decodeURIComponent(copy.localUri);
    try {
      await moveFile(copyPath, fileSystem.getAbsolutePath(destinationPath));
    } finally {
      // keepLocalCopy creates a directory for each call.
      await unlink(copyPath.slice(0, copyPath.lastIndexOf('/')));
    }
  },

  async saveDocument(path, mimeType) {
    const segments = fileSystem.getAbsolutePath(path).split('/');
    const documents = await resolveNullOnCancel(
      saveDocuments({
        sourceUris: [`file://${segments.map(encodeURIComponent).join('/')}`],
        fileName: segments[segments.length - 1],
        mimeType,
        copy: true,
      }),
    );
    if (documents === null) {
      return 'cancelled';
    }
    const [{error}] = documents;
    if (error) {
      throw new Error(`Saving ${path} failed: ${error}`);
    }
    return 'saved';
  },
};
