import type {ModelManifest} from '../domain/model';

export class InsufficientStorageError extends Error {
  readonly requiredBytes: number;

  constructor(requiredBytes: number, freeBytes: number) {
    super(`requiredBytes ${requiredBytes} exceeds freeBytes ${freeBytes}`);
    this.name = 'InsufficientStorageError';
    this.requiredBytes = requiredBytes;
  }
}

/** The model that ships inside the app. */
export interface BundledModel {
  /** Resolves to null in a debug build without a model. */
  readManifest(): Promise<ModelManifest | null>;
  /**
   * Resolves to the absolute path of a complete file. On Android the first call copies it out of
   * the app's assets, after calling onCopyStart, or rejects with InsufficientStorageError.
   */
  prepareFile(onCopyStart: () => void): Promise<string>;
}
