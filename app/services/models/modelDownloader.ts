import pRetry from 'p-retry';
import {v4 as createUuid} from 'uuid';
import type {RemoteModel} from '../../domain/model';
import {
  computeAverageSpeed,
  computeNextRangeBytes,
  MIN_RANGE_BYTES,
  RESERVED_STORAGE_BYTES,
} from '../../domain/models/download';
import {InsufficientStorageError} from '../bundledModel';
import {type FileSystem, TEMPORARY_DIRECTORY} from '../fileSystem';
import {NetworkError} from '../network/networkError';
import type {NetworkGate} from '../network/networkGate';
import {isTransientError} from './downloadErrors';
import {getPartialPath, restorePartialFile} from './modelFiles';
import {validateRangeResponse} from './rangeResponse';

/** Waits 0.5, 1, 2, 4, 8 and 16 seconds. The count restarts with each range. */
const RETRY_OPTIONS = {retries: 6, minTimeout: 500, factor: 2};
/** A running download stops here, so that chats can still be saved. */
const MIN_FREE_BYTES = RESERVED_STORAGE_BYTES / 2;

interface DownloadListener {
  /** bytesPerSecond is null until the first range arrives, and while a range is retried. */
  onProgress(downloadedBytes: number, bytesPerSecond: number | null): void;
  /** Awaited before the first bytes of that version are appended. */
  onEtag(etag: string): Promise<void>;
}

interface RangeRequest {
  model: RemoteModel;
  offset: number;
  maxBytes: number;
  destinationPath: string;
}

interface RangeResult {
  byteCount: number;
  etag: string | undefined;
}

/** The platform's transfer overwrites its destination, so each range is appended from its own file. */
export class ModelDownloader {
  private readonly fileSystem: FileSystem;
  private readonly network: NetworkGate;

  constructor(fileSystem: FileSystem, network: NetworkGate) {
    this.fileSystem = fileSystem;
    this.network = network;
  }

  /** Extends the model's partial file from its current size to model.sizeBytes. */
  async completePartialFile(
    initialModel: RemoteModel,
    listener: DownloadListener,
    signal: AbortSignal,
  ): Promise<void> {
    const destinationPath = `${TEMPORARY_DIRECTORY}/range-${createUuid()}`;
    let model = initialModel;
    let offset = await restorePartialFile(this.fileSystem, model);
    let maxBytes = MIN_RANGE_BYTES;
    let bytesPerSecond: number | null = null;
    listener.onProgress(offset, null);

    try {
      while (offset < model.sizeBytes) {
        await this.assertFreeSpace();
        const startedAt = Date.now();
        const {byteCount, etag} = await pRetry(
          () => this.downloadRange({model, offset, maxBytes, destinationPath}, signal),
          {
            ...RETRY_OPTIONS,
            signal,
            shouldRetry: isTransientError,
            onFailedAttempt() {
              maxBytes = MIN_RANGE_BYTES;
              listener.onProgress(offset, null);
            },
          },
        );
        if (model.etag === null && etag !== undefined) {
          model = {...model, etag};
          await listener.onEtag(etag);
        }
        await this.fileSystem.appendFile(destinationPath, getPartialPath(model));

        const durationMs = Date.now() - startedAt;
        offset += byteCount;
        maxBytes = computeNextRangeBytes(maxBytes, durationMs);
        bytesPerSecond = computeAverageSpeed(bytesPerSecond, byteCount, durationMs);
        listener.onProgress(offset, bytesPerSecond);
      }
    } finally {
      await this.fileSystem.deletePath(destinationPath);
    }
  }

  private async assertFreeSpace(): Promise<void> {
    const freeBytes = await this.fileSystem.getFreeBytes();
    if (freeBytes < MIN_FREE_BYTES) {
      throw new InsufficientStorageError(MIN_FREE_BYTES, freeBytes);
    }
  }

  private async downloadRange(request: RangeRequest, signal: AbortSignal): Promise<RangeResult> {
    const {model, offset, maxBytes, destinationPath} = request;
    const byteCount = Math.min(maxBytes, model.sizeBytes - offset);
    const range = {firstOffset: offset, lastOffset: offset + byteCount - 1};
    const {headers} = await this.network.downloadToFile(
      {
        downloadId: model.id,
        // A signed redirect target expires, so each range starts from the original URL.
        url: model.url,
        headers: {Range: `bytes=${range.firstOffset}-${range.lastOffset}`},
        destinationPath,
        validateResponse: response => validateRangeResponse(response, range, model),
      },
      signal,
    );
    // Without Content-Length, a closed connection looks like the end of the body.
    if ((await this.fileSystem.getFileSize(destinationPath)) !== byteCount) {
      throw new NetworkError('connectionFailed');
    }
    return {byteCount, etag: headers.etag};
  }
}
