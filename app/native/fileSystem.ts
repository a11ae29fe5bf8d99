import * as fs from '@dr.pogodin/react-native-fs';
import {toByteArray} from 'base64-js';
import {getFreeDiskStorage} from 'react-native-device-info';
import {z} from 'zod';
import type {FileSystem} from '../services/fileSystem';

const DATA_DIRECTORY = `${fs.DocumentDirectoryPath}/data`;
const APPEND_CHUNK_BYTES = 1024 * 1024;
/** On Android fs.read clamps a larger offset to this one, and returns the wrong bytes. */
const MAX_READ_OFFSET = 2 ** 31 - 1;

const iosExceptionSchema = z.object({userInfo: z.object({ExceptionReason: z.string()})});

function getAbsolutePath(path: string): string {
  return `${DATA_DIRECTORY}/${path}`;
}

/** Resolves to an empty string at the end of the file. */
async function readBase64(path: string, offset: number, length: number): Promise<string> {
  if (offset > MAX_READ_OFFSET) {
    throw new RangeError(`offset ${offset} exceeds ${MAX_READ_OFFSET}`);
  }
  const {size} = await fs.stat(getAbsolutePath(path));
  const readableLength = Math.min(length, size - offset);
  // fs.read returns the whole file for length 0 on iOS, and rejects at the end of it on Android.
  return readableLength > 0 ? fs.read(getAbsolutePath(path), readableLength, offset, 'base64') : '';
}

async function appendData(path: string, data: string, encoding: fs.EncodingT): Promise<void> {
  try {
    await fs.appendFile(getAbsolutePath(path), data, encoding);
  } catch (error) {
    // On iOS the message is generic, and only userInfo says "No space left on device".
    const reason = iosExceptionSchema.safeParse(error).data?.userInfo.ExceptionReason;
    throw reason === undefined ? error : new Error(reason);
  }
}

export const fileSystem: FileSystem = {
  getAbsolutePath,

  getFreeBytes() {
    // fs.getFSInfo omits purgeable storage on iOS, and includes reserved blocks on Android.
    return getFreeDiskStorage('important');
  },

  async getFileSize(path) {
    if (!(await fs.exists(getAbsolutePath(path)))) {
      return null;
    }
    const {size} = await fs.stat(getAbsolutePath(path));
    return size;
  },

  async createDirectory(path) {
    // The flag covers the directory's content on iOS. Android's manifest excludes all app data.
    await fs.mkdir(DATA_DIRECTORY, {NSURLIsExcludedFromBackupKey: true});
    await fs.mkdir(getAbsolutePath(path));
  },

  async readBytes(path, offset, length) {
    return toByteArray(await readBase64(path, offset, length));
  },

  appendText(path, text) {
    return appendData(path, text, 'utf8');
  },

  async appendFile(sourcePath, destinationPath) {
    const {size} = await fs.stat(getAbsolutePath(sourcePath));
    let offset = 0;
    do {
      const chunk = await readBase64(sourcePath, offset, APPEND_CHUNK_BYTES);
      await appendData(destinationPath, chunk, 'base64');
      offset += APPEND_CHUNK_BYTES;
    } while (offset < size);
  },

  moveFile(sourcePath, destinationPath) {
    return fs.moveFile(getAbsolutePath(sourcePath), getAbsolutePath(destinationPath));
  },

  async deletePath(path) {
    if (await fs.exists(getAbsolutePath(path))) {
      await fs.unlink(getAbsolutePath(path));
    }
  },

  computeSha256(path) {
    return fs.hash(getAbsolutePath(path), 'sha256');
  },
};
