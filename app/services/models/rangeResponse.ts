import {type Model, ModelFileError} from '../../domain/model';
import type {TransferResponse} from '../network/fileTransfer';

const CONTENT_RANGE_PATTERN = /^bytes (\d+)-(\d+)\/(\d+|\*)$/i;
const MISSING_FILE_STATUS_CODES = [404, 410];
const TRANSIENT_STATUS_CODES = [408, 429, 500, 502, 503, 504];

/** Both offsets are inclusive, as in a Range header. */
export interface ByteRange {
  firstOffset: number;
  lastOffset: number;
}

/** The response is not the requested range. The bytes on disk remain valid. */
export class RangeResponseError extends Error {
  readonly isTransient: boolean;

  constructor({statusCode, headers}: TransferResponse, {firstOffset, lastOffset}: ByteRange) {
    super(
      `Received status ${statusCode} and Content-Range ${headers['content-range']}, ` +
        `expected bytes ${firstOffset}-${lastOffset}`,
    );
    this.name = 'RangeResponseError';
    this.isTransient = TRANSIENT_STATUS_CODES.includes(statusCode);
  }
}

/** Throws unless the headers describe exactly this range of the model's file. */
export function validateRangeResponse(
  response: TransferResponse,
  range: ByteRange,
  {sizeBytes, sha256, etag}: Pick<Model, 'sizeBytes' | 'sha256' | 'etag'>,
): void {
  const {statusCode, headers} = response;
  if (MISSING_FILE_STATUS_CODES.includes(statusCode)) {
    throw new ModelFileError('fileUnavailable', `Received status ${statusCode}`);
  }
  if (statusCode === 416) {
    throw new ModelFileError('sizeMismatch', `The file ends before offset ${range.firstOffset}`);
  }
  const match = CONTENT_RANGE_PATTERN.exec(headers['content-range'] ?? '');
  if (statusCode !== 206 || !match) {
    throw new RangeResponseError(response, range);
  }
  const [, firstOffset, lastOffset, totalBytes] = match;
  if (totalBytes !== '*' && Number(totalBytes) !== sizeBytes) {
    throw new ModelFileError(
      'sizeMismatch',
      `The file has ${totalBytes} bytes, expected ${sizeBytes}`,
    );
  }
  if (Number(firstOffset) !== range.firstOffset || Number(lastOffset) !== range.lastOffset) {
    throw new RangeResponseError(response, range);
  }
  // Mirrors of one file can have different ETags, so a known SHA-256 takes precedence.
  if (sha256 === null && etag !== null && headers.etag !== undefined && headers.etag !== etag) {
    throw new ModelFileError('fileChanged', `ETag is ${headers.etag}, expected ${etag}`);
  }
}
