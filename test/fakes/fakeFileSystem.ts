import {sha256} from '@noble/hashes/sha2';
import {bytesToHex, concatBytes, utf8ToBytes} from '@noble/hashes/utils';
import type {FileSystem} from '../../app/services/fileSystem';

export class FakeFileSystem implements FileSystem {
  rootPath = '/data';
  freeBytes = 31e9;
  readonly files = new Map<string, Uint8Array>();
  readonly directories = new Set<string>();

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

  async readText(path: string): Promise<string> {
    return new TextDecoder('utf-8', {ignoreBOM: true}).decode(this.getFile(path));
  }

  async appendText(path: string, text: string): Promise<void> {
    this.appendBytes(path, utf8ToBytes(text));
  }

  async appendFile(sourcePath: string, destinationPath: string): Promise<void> {
    this.appendBytes(destinationPath, this.getFile(sourcePath));
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    if (this.files.has(destinationPath)) {
      throw new Error(`EEXIST: ${destinationPath}`);
    }
    this.files.set(destinationPath, this.getFile(sourcePath));
    this.files.delete(sourcePath);
  }

  async deletePath(path: string): Promise<void> {
    for (const filePath of this.files.keys()) {
      if (filePath === path || filePath.startsWith(`${path}/`)) {
        this.files.delete(filePath);
      }
    }
  }

  async computeSha256(path: string): Promise<string> {
    return bytesToHex(sha256(this.getFile(path)));
  }

  getFile(path: string): Uint8Array {
    const bytes = this.files.get(path);
    if (!bytes) {
      throw new Error(`ENOENT: ${path}`);
    }
    return bytes;
  }

  appendBytes(path: string, bytes: Uint8Array): void {
    this.files.set(path, concatBytes(this.files.get(path) ?? new Uint8Array(), bytes));
  }
}
