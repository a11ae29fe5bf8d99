/// <reference lib="dom.asynciterable" />
import pLimit from 'p-limit';
import {MODELS_DIRECTORY} from '../app/services/fileSystem';
import {FakeFileSystem} from '../test/fakes/fakeFileSystem';

/** Chromium's file for a write that a reload interrupted. */
const SWAP_FILE_SUFFIX = '.crswap';

/** Mirrors the models directory to the browser's origin private file system. */
class PersistentFileSystem extends FakeFileSystem {
  private readonly storage: FileSystemDirectoryHandle;
  private readonly runExclusively = pLimit(1);

  constructor(storage: FileSystemDirectoryHandle) {
    super();
    this.storage = storage;
  }

  override async appendFile(sourcePath: string, destinationPath: string): Promise<void> {
    await super.appendFile(sourcePath, destinationPath);
    await this.mirrorFiles([destinationPath]);
  }

  override async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    await super.moveFile(sourcePath, destinationPath);
    await this.mirrorFiles([destinationPath, sourcePath]);
  }

  override async deletePath(path: string): Promise<void> {
    const filePaths = this.listFilePaths(path);
    await super.deletePath(path);
    await this.mirrorFiles(filePaths);
  }

  private async mirrorFiles(paths: string[]): Promise<void> {
    const modelPaths = paths.filter(path => path.startsWith(`${MODELS_DIRECTORY}/`));
    await this.runExclusively.map(modelPaths, path => this.mirrorFile(path));
  }

  private async mirrorFile(path: string): Promise<void> {
    const handle = await this.storage.getFileHandle(encodeURIComponent(path), {create: true});
    const content = this.files.get(path);
    if (content) {
      const stream = await handle.createWritable();
      await stream.write(content.slice());
      await stream.close();
    } else {
      await this.storage.removeEntry(handle.name);
    }
  }
}

/** Opens a file system whose models survive a page reload. */
export async function openPersistentFileSystem(): Promise<FakeFileSystem> {
  const root = await navigator.storage.getDirectory();
  const storage = await root.getDirectoryHandle('files', {create: true});
  const fileSystem = new PersistentFileSystem(storage);
  for await (const handle of storage.values()) {
    if (handle instanceof FileSystemFileHandle && !handle.name.endsWith(SWAP_FILE_SUFFIX)) {
      const content = await (await handle.getFile()).arrayBuffer();
      fileSystem.files.set(decodeURIComponent(handle.name), new Uint8Array(content));
    }
  }
  return fileSystem;
}
