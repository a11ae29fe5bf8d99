import {sha256} from '@noble/hashes/sha2';
import {bytesToHex, utf8ToBytes} from '@noble/hashes/utils';
import type {FileSystem} from '../../app/services/fileSystem';

/** Files in memory. A write of more than freeBytes fails partway, as on a full disk. */
export class FakeFileSystem implements FileSystem {
  rootPath = '/data';
  freeBytes = 31e9;
  readonly files = new Map<string, Uint8Array>();
  private readonly directories = new Set<string>();
  /** The array with spare capacity that a file's content is a prefix of. */
  private readonly backingArrays = new WeakMap<Uint8Array, Uint8Array>();

  getAbsolutePath(path: string): string {
    return `${this.rootPath}/${path}`;
  }

  async getFreeBytes(): Promise<number> {
    return this.freeBytes;
  }

  async getFileSize(path: string): Promise<number | null> {
    return this.files.get(path)?.length ?? null;
  }

  async createDirectory(path: string): Promise<void> {
    this.directories.add(path);
  }

  async readBytes(path: string, offset: number, length: number): Promise<Uint8Array> {
    return this.getFile(path).slice(offset, offset + length);
  }

  async appendText(path: string, text: string): Promise<void> {
    this.assertDirectoryExists(path);
    this.appendBytes(path, utf8ToBytes(text));
  }

  async appendFile(sourcePath: string, destinationPath: string): Promise<void> {
    this.assertDirectoryExists(destinationPath);
    this.appendBytes(destinationPath, this.getFile(sourcePath));
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    this.assertDirectoryExists(destinationPath);
    // iOS does not replace an existing file.
    if (this.files.has(destinationPath)) {
      throw new Error(`EEXIST: ${destinationPath}`);
    }
    this.files.set(destinationPath, this.getFile(sourcePath));
    this.files.delete(sourcePath);
  }

  async deletePath(path: string): Promise<void> {
    this.directories.delete(path);
    for (const filePath of this.listFilePaths(path)) {
      this.files.delete(filePath);
    }
  }

  async computeSha256(path: string): Promise<string> {
    return bytesToHex(sha256(this.getFile(path)));
  }

  /** Lists the file at path, or the files in the directory at path. */
  listFilePaths(path: string): string[] {
    return [...this.files.keys()].filter(
      filePath => filePath === path || filePath.startsWith(`${path}/`),
    );
  }

  getFile(path: string): Uint8Array {
    const bytes = this.files.get(path);
    if (!bytes) {
      throw new Error(`ENOENT: ${path}`);
    }
    return bytes;
  }

  appendBytes(path: string, bytes: Uint8Array): void {
    const content = this.files.get(path) ?? new Uint8Array();
    this.files.set(path, this.extendContent(content, bytes.subarray(0, this.freeBytes)));
    if (bytes.length > this.freeBytes) {
      throw new Error(`ENOSPC: No space left on device, write ${path}`);
    }
  }

  private assertDirectoryExists(filePath: string): void {
    const directoryPath = filePath.split('/').slice(0, -1).join('/');
    if (directoryPath !== '' && !this.directories.has(directoryPath)) {
      throw new Error(`ENOENT: ${directoryPath}`);
    }
  }

  /** Doubles the capacity when it runs out, so that repeated appends take linear time. */
  private extendContent(content: Uint8Array, suffix: Uint8Array): Uint8Array {
    const length = content.length + suffix.length;
    let backingArray = this.backingArrays.get(content);
    if (!backingArray || backingArray.length < length) {
      backingArray = new Uint8Array(Math.max(length, content.length * 2));
      backingArray.set(content);
    }
    backingArray.set(suffix, content.length);
    const extendedContent = backingArray.subarray(0, length);
    this.backingArrays.delete(content);
    this.backingArrays.set(extendedContent, backingArray);
    return extendedContent;
  }
}
