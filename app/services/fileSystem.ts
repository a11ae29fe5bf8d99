/** Holds downloaded and imported models. */
export const MODELS_DIRECTORY = 'models';
/** Holds files that are no longer needed after a restart. */
export const TEMPORARY_DIRECTORY = 'temporary';

/** Files in the app's data directory, which is excluded from backups. Paths are relative to it. */
export interface FileSystem {
  getAbsolutePath(path: string): string;
  getFreeBytes(): Promise<number>;
  /** Resolves to null when the file does not exist. */
  getFileSize(path: string): Promise<number | null>;
  /** Does nothing when the directory exists. */
  createDirectory(path: string): Promise<void>;
  /** Resolves to fewer than length bytes at the end of the file. */
  readBytes(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** Appends UTF-8, and creates the file when it does not exist. */
  appendText(path: string, text: string): Promise<void>;
  /** Appends the bytes of sourcePath, and creates the destination when it does not exist. */
  appendFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Requires that the destination does not exist. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file, or a directory with its content. Does nothing when the path does not exist. */
  deletePath(path: string): Promise<void>;
  /** Resolves to lowercase hexadecimal. */
  computeSha256(path: string): Promise<string>;
}
