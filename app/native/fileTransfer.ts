import {downloadFile, stopDownload} from '@dr.pogodin/react-native-fs';
import {v4 as createUuid} from 'uuid';
import {TEMPORARY_DIRECTORY} from '../services/fileSystem';
import type {
  FileTransfer,
  TransferRequest,
  TransferResponse,
} from '../services/network/fileTransfer';
import {fileSystem} from './fileSystem';

const IDLE_TIMEOUT_MS = 30_000;
const TOTAL_TIMEOUT_MS = 10 * 60_000;

function createResponse(
  statusCode: number,
  headers?: Record<string, string> | null,
): TransferResponse {
  const entries = Object.entries(headers ?? {}).map(([name, value]) => [name.toLowerCase(), value]);
  return {statusCode, headers: Object.fromEntries(entries)};
}

/** Runs one native download job. Always settles, which the job's own promise does not on iOS. */
function runDownloadJob(
  request: TransferRequest,
  jobPath: string,
  signal: AbortSignal,
): Promise<TransferResponse> {
  return new Promise((resolve, reject) => {
    if (signal.aborted) {
      throw new Error('The transfer was aborted before it started');
    }
    let isValidated = false;

    const job = downloadFile({
      fromUrl: request.url,
      toFile: fileSystem.getAbsolutePath(jobPath),
      // The offsets of a range refer to the encoded body.
      headers: {...request.headers, 'Accept-Encoding': 'identity'},
      cacheable: false,
      connectionTimeout: IDLE_TIMEOUT_MS,
      readTimeout: IDLE_TIMEOUT_MS,
      begin({statusCode, headers}) {
        try {
          validateOnce(createResponse(statusCode, headers));
        } catch (error) {
          failJob(error);
        }
      },
      // After a dropped connection iOS calls only this.
      resumable: () => failJob(new Error('The connection was dropped')),
    });

    const timeoutId = setTimeout(
      () => failJob(new Error(`The transfer exceeded ${TOTAL_TIMEOUT_MS} ms`)),
      TOTAL_TIMEOUT_MS,
    );
    signal.addEventListener('abort', handleAbort);

    job.promise
      .then(({statusCode, headers}) => {
        const response = createResponse(statusCode, headers);
        // iOS does not call begin for a response without a body.
        validateOnce(response);
        removeListeners();
        resolve(response);
      })
      .catch(failJob);

    function validateOnce(response: TransferResponse): void {
      if (!isValidated) {
        isValidated = true;
        request.validateResponse(response);
      }
    }

    function handleAbort(): void {
      failJob(new Error('The transfer was aborted'));
    }

    function failJob(error: unknown): void {
      removeListeners();
      stopDownload(job.jobId);
      reject(error);
    }

    function removeListeners(): void {
      clearTimeout(timeoutId);
      signal.removeEventListener('abort', handleAbort);
    }
  });
}

export const fileTransfer: FileTransfer = {
  async downloadToFile(request, signal) {
    // A stopped Android job still truncates its file when its response arrives. Each job has its
    // own file, so that this cannot corrupt a later transfer to the same destinationPath.
    const jobPath = `${TEMPORARY_DIRECTORY}/transfer-${createUuid()}`;
    await fileSystem.createDirectory(TEMPORARY_DIRECTORY);
    try {
      const response = await runDownloadJob(request, jobPath, signal);
      if (response.statusCode >= 200 && response.statusCode < 300) {
        await fileSystem.deletePath(request.destinationPath);
        await fileSystem.moveFile(jobPath, request.destinationPath);
      }
      return response;
    } finally {
      await fileSystem.deletePath(jobPath);
    }
  },
};
