import {copyFileAssets, existsAssets, readFileAssets} from '@dr.pogodin/react-native-fs';
import pLimit from 'p-limit';
import type {ModelManifest} from '../domain/model';
import {InsufficientStorageError, type BundledModel} from '../services/bundledModel';
import {fileSystem} from './fileSystem';
import {MANIFEST_RESOURCE_PATH, MODEL_RESOURCE_PATH, parseModelManifest} from './modelManifest';

const COPY_DIRECTORY = 'bundled';
const PARTIAL_COPY_PATH = `${COPY_DIRECTORY}/model.part`;
/** Stays free after the copy, so that the database can still be written. */
const RESERVED_BYTES = 50_000_000;

const runExclusively = pLimit(1);

async function readManifest(): Promise<ModelManifest | null> {
  if (!(await existsAssets(MANIFEST_RESOURCE_PATH))) {
    return null;
  }
  return parseModelManifest(await readFileAssets(MANIFEST_RESOURCE_PATH, 'utf8'));
}

async function assertFreeSpace(sizeBytes: number): Promise<void> {
  const requiredBytes = sizeBytes + RESERVED_BYTES;
  const freeBytes = await fileSystem.getFreeBytes();
  if (freeBytes < requiredBytes) {
    throw new InsufficientStorageError(requiredBytes, freeBytes);
  }
}

/** Creates copyPath only once the copy is complete. */
async function copyModelAsset(copyPath: string, expectedBytes: number): Promise<void> {
  await fileSystem.createDirectory(COPY_DIRECTORY);
  try {
    await copyFileAssets(MODEL_RESOURCE_PATH, fileSystem.getAbsolutePath(PARTIAL_COPY_PATH));
    const copiedBytes = await fileSystem.getFileSize(PARTIAL_COPY_PATH);
    if (copiedBytes !== expectedBytes) {
      throw new Error(`The model copy has ${copiedBytes} bytes, expected ${expectedBytes}`);
    }
    await fileSystem.moveFile(PARTIAL_COPY_PATH, copyPath);
  } finally {
    await fileSystem.deletePath(PARTIAL_COPY_PATH);
  }
}

async function prepareCopy(onCopyStart: () => void): Promise<string> {
  const manifest = await readManifest();
  if (manifest === null) {
    throw new Error(`The asset ${MANIFEST_RESOURCE_PATH} does not exist`);
  }
  // The digest in the name distinguishes the model of an earlier app version.
  const copyPath = `${COPY_DIRECTORY}/${manifest.sha256}.gguf`;
  if ((await fileSystem.getFileSize(copyPath)) !== manifest.sizeBytes) {
    await fileSystem.deletePath(COPY_DIRECTORY);
    await assertFreeSpace(manifest.sizeBytes);
    onCopyStart();
    await copyModelAsset(copyPath, manifest.sizeBytes);
  }
  return fileSystem.getAbsolutePath(copyPath);
}

/** llama.rn cannot load an Android asset, so the model is copied to a file once. */
export const bundledModel: BundledModel = {
  readManifest,
  prepareFile: onCopyStart => runExclusively(() => prepareCopy(onCopyStart)),
};
