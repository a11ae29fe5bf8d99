import {isDiskFullError} from '../../database/errors';
import type {PauseReason} from '../../domain/model';
import {InsufficientStorageError} from '../bundledModel';
import {NetworkError} from '../network/networkError';
import {RangeResponseError} from './rangeResponse';

/** Whether the same request may succeed after a delay. */
export function isTransientError(error: unknown): boolean {
  if (error instanceof NetworkError) {
    return error.code === 'connectionFailed' || error.code === 'timeout';
  }
  return error instanceof RangeResponseError && error.isTransient;
}

/** Returns null for an error that a download does not expect. */
export function getPauseReason(error: unknown): PauseReason | null {
  if (isTransientError(error)) {
    return 'serverUnreachable';
  }
  if (error instanceof NetworkError) {
    return 'interrupted';
  }
  if (error instanceof RangeResponseError) {
    return 'invalidResponse';
  }
  if (error instanceof InsufficientStorageError || isDiskFullError(error)) {
    return 'insufficientStorage';
  }
  return null;
}
