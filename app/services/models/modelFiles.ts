import {v4 as createUuid} from 'uuid';
import {GgufError} from '../../domain/gguf/ggufError';
import {readGgufMetadata} from '../../domain/gguf/readGgufMetadata';
import {type Model, ModelFileError, type ModelMetadata} from '../../domain/model';
import {type FileSystem, MODELS_DIRECTORY} from '../fileSystem';

/** A null value is not checked. */
interface ExpectedFile {
  sizeBytes: number | null;
  sha256: string | null;
  architecture: string | null;
}

/** No part of the path comes from a server or from a picked document. */
export function createModelPath(): string {
  return `${MODELS_DIRECTORY}/${createUuid()}.gguf`;
}

export function getPartialPath({filePath}: Model): string {
  return `${filePath}.part`;
}

/** Resolves to the size of an unfinished model's partial file, which is its resume offset. */
export async function restorePartialFile(fileSystem: FileSystem, model: Model): Promise<number> {
  // The file has its final name if the database write after the rename did not complete.
  if ((await fileSystem.getFileSize(model.filePath)) !== null) {
    await fileSystem.deletePath(getPartialPath(model));
    await fileSystem.moveFile(model.filePath, getPartialPath(model));
  }
  return (await fileSystem.getFileSize(getPartialPath(model))) ?? 0;
}

export async function deleteModelFiles(fileSystem: FileSystem, model: Model): Promise<void> {
  await fileSystem.deletePath(model.filePath);
  await fileSystem.deletePath(getPartialPath(model));
}

async function readFileMetadata(
  fileSystem: FileSystem,
  path: string,
  sizeBytes: number,
): Promise<ModelMetadata> {
  try {
    return await readGgufMetadata(
      (offset, length) => fileSystem.readBytes(path, offset, length),
      sizeBytes,
    );
  } catch (error) {
    throw error instanceof GgufError ? new ModelFileError(error.code, error.message) : error;
  }
}

/** Rejects with a ModelFileError unless the file can be installed. Runs the slowest check last. */
export async function verifyModelFile(
  fileSystem: FileSystem,
  path: string,
  expected: ExpectedFile,
): Promise<{sizeBytes: number; sha256: string; metadata: ModelMetadata}> {
  const sizeBytes = (await fileSystem.getFileSize(path)) ?? 0;
  if (expected.sizeBytes !== null && sizeBytes !== expected.sizeBytes) {
    throw new ModelFileError(
      'sizeMismatch',
      `sizeBytes is ${sizeBytes}, expected ${expected.sizeBytes}`,
    );
  }
  const metadata = await readFileMetadata(fileSystem, path, sizeBytes);
  if (expected.architecture !== null && metadata.architecture !== expected.architecture) {
    throw new ModelFileError(
      'familyMismatch',
      `architecture is ${metadata.architecture}, expected ${expected.architecture}`,
    );
  }
  const sha256 = await fileSystem.computeSha256(path);
  if (expected.sha256 !== null && sha256 !== expected.sha256) {
    throw new ModelFileError(
      'checksumMismatch',
      `sha256 is ${sha256}, expected ${expected.sha256}`,
    );
  }
  return {sizeBytes, sha256, metadata};
}
