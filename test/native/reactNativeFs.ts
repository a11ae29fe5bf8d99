// An in-memory react-native-fs. Where iOS and Android differ, it has the less forgiving behaviour.
import type * as Library from '@dr.pogodin/react-native-fs';
import {createHash} from 'node:crypto';
import {posix} from 'node:path';

export const CachesDirectoryPath = '/app caches';
export const DocumentDirectoryPath = '/documents';
export const MainBundlePath = '/Passiar.app';

interface Disk {
  files: Map<string, Buffer>;
  assets: Map<string, Buffer>;
  directories: Set<string>;
  pathsExcludedFromBackup: Set<string>;
  capacityBytes: number;
}

/** A download whose promise stays pending until the test settles it, also after stopDownload. */
interface DownloadJob {
  options: Library.DownloadFileOptionsT;
  isStopped: boolean;
  emitBegin(statusCode: number, headers?: Library.StringMapT): void;
  emitResumable(): void;
  resolve(statusCode: number, body: string, headers?: Library.StringMapT): void;
  reject(error: Error): void;
}

function createDisk(): Disk {
  return {
    files: new Map(),
    assets: new Map(),
    directories: new Set([DocumentDirectoryPath]),
    pathsExcludedFromBackup: new Set(),
    capacityBytes: 64_000_000_000,
  };
}

export const disk = createDisk();
export const downloadJobs: DownloadJob[] = [];

export function resetFs(): void {
  Object.assign(disk, createDisk());
  downloadJobs.length = 0;
}

function normalizePath(path: string): string {
  return path.replace(/^file:\/\//, '');
}

function getFile(path: string, files = disk.files): Buffer {
  const content = files.get(path);
  if (content === undefined) {
    throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  }
  return content;
}

function setFile(path: string, content: Buffer): void {
  if (!disk.directories.has(posix.dirname(path))) {
    throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  }
  disk.files.set(path, content);
}

function getEncoding(option: unknown): BufferEncoding {
  return option === 'base64' ? 'base64' : 'utf8';
}

export const exists: typeof Library.exists = async path =>
  disk.files.has(path) || disk.directories.has(path);

export async function stat(path: string): Promise<Pick<Library.StatResultT, 'size'>> {
  return {size: getFile(path).length};
}

export function getFreeBytes(): number {
  const usedBytes = [...disk.files.values()].reduce((sum, content) => sum + content.length, 0);
  return disk.capacityBytes - usedBytes;
}

export const readdir: typeof Library.readdir = async directory =>
  [...disk.files.keys(), ...disk.directories]
    .filter(path => posix.dirname(path) === directory)
    .map(path => posix.basename(path));

export const mkdir: typeof Library.mkdir = async (path, options) => {
  for (let directory = path; directory !== '/'; directory = posix.dirname(directory)) {
    disk.directories.add(directory);
  }
  if (options?.NSURLIsExcludedFromBackupKey) {
    disk.pathsExcludedFromBackup.add(path);
  }
};

export const read: typeof Library.read = async (path, length = 0, offset = 0, encoding) => {
  const content = getFile(path);
  if (length > 0 && offset >= content.length) {
    throw new Error('Android rejects a read at the end of the file');
  }
  const endOffset = length > 0 ? offset + length : content.length;
  return content.subarray(offset, endOffset).toString(getEncoding(encoding));
};

export const readFile: typeof Library.readFile = async (path, encoding) =>
  getFile(path).toString(getEncoding(encoding));

export const appendFile: typeof Library.appendFile = async (path, text, encoding) => {
  const bytes = Buffer.from(text, getEncoding(encoding));
  if (bytes.length > getFreeBytes()) {
    throw Object.assign(new Error('The operation couldn’t be completed. (RNFS error 0.)'), {
      userInfo: {ExceptionReason: '-[NSConcreteFileHandle writeData:]: No space left on device'},
    });
  }
  setFile(path, Buffer.concat([disk.files.get(path) ?? Buffer.alloc(0), bytes]));
};

export const moveFile: typeof Library.moveFile = async (sourceUri, destinationPath) => {
  if (disk.files.has(destinationPath)) {
    throw new Error(`iOS does not replace ${destinationPath}`);
  }
  setFile(destinationPath, getFile(normalizePath(sourceUri)));
  disk.files.delete(normalizePath(sourceUri));
};

export const unlink: typeof Library.unlink = async uri => {
  const rootPath = normalizePath(uri);
  if (!(await exists(rootPath))) {
    throw new Error(`ENOENT: no such file or directory, open '${rootPath}'`);
  }
  for (const path of [...disk.files.keys(), ...disk.directories]) {
    if (path === rootPath || path.startsWith(`${rootPath}/`)) {
      disk.files.delete(path);
      disk.directories.delete(path);
    }
  }
};

export const hash: typeof Library.hash = async (path, algorithm) =>
  createHash(algorithm).update(getFile(path)).digest('hex');

export const existsAssets: typeof Library.existsAssets = async path => disk.assets.has(path);

export const readFileAssets: typeof Library.readFileAssets = async (path, encoding) =>
  getFile(path, disk.assets).toString(getEncoding(encoding));

export const copyFileAssets: typeof Library.copyFileAssets = async (assetPath, destinationPath) =>
  setFile(destinationPath, getFile(assetPath, disk.assets));

export const downloadFile: typeof Library.downloadFile = options => {
  const jobId = downloadJobs.length;
  const promise = new Promise<Library.DownloadResultT>((resolve, reject) => {
    downloadJobs.push({
      options,
      isStopped: false,
      emitBegin: (statusCode, headers = {}) =>
        options.begin?.({jobId, statusCode, headers, contentLength: -1}),
      emitResumable: () => options.resumable?.({jobId}),
      resolve(statusCode, body, headers) {
        if (statusCode < 300) {
          setFile(options.toFile, Buffer.from(body));
        }
        resolve({jobId, statusCode, headers, bytesWritten: body.length});
      },
      reject,
    });
  });
  return {jobId, promise};
};

export const stopDownload: typeof Library.stopDownload = jobId => {
  const job = downloadJobs[jobId];
  if (job) {
    job.isStopped = true;
  }
};
