import type {Model} from '../model';

/** The storage that must remain free after a model is added. */
export const RESERVED_STORAGE_BYTES = 200e6;

export const MIN_RANGE_BYTES = 256 * 1024;
export const MAX_RANGE_BYTES = 8 * 1024 * 1024;
const MIN_RANGE_DURATION_MS = 1500;
const MAX_RANGE_DURATION_MS = 6000;
/** The weight of the newest range in the moving average of the speed. */
const SPEED_SMOOTHING_FACTOR = 0.3;

export function isUnfinished({state}: Model): boolean {
  return state === 'downloading' || state === 'paused';
}

export function resumesAutomatically({state, pauseReason}: Model): boolean {
  return state === 'paused' && pauseReason !== 'user';
}

export function getRemainingBytes(model: Model): number {
  return model.sizeBytes - model.downloadedBytes;
}

export function isVerifying(model: Model): boolean {
  return model.state === 'downloading' && getRemainingBytes(model) === 0;
}

/** Rounds down to a whole percentage, so that only a complete file shows 100%. */
export function getDownloadedFraction(model: Model): number {
  return Math.floor((model.downloadedBytes * 100) / model.sizeBytes) / 100;
}

/** Returns the bytes to free before addedBytes can be stored beside the running downloads. */
export function computeMissingBytes(
  addedBytes: number,
  models: Model[],
  freeBytes: number,
): number {
  const pendingBytes = models
    .filter(model => model.state === 'downloading')
    .reduce((sum, model) => sum + getRemainingBytes(model), 0);
  return Math.max(0, addedBytes + pendingBytes + RESERVED_STORAGE_BYTES - freeBytes);
}

/**
 * A range reports no progress and is lost when it is interrupted, so its size follows the speed of
 * the connection.
 */
export function computeNextRangeBytes(rangeBytes: number, durationMs: number): number {
  if (durationMs < MIN_RANGE_DURATION_MS) {
    return Math.min(rangeBytes * 2, MAX_RANGE_BYTES);
  }
  return durationMs > MAX_RANGE_DURATION_MS
    ? Math.max(rangeBytes / 2, MIN_RANGE_BYTES)
    : rangeBytes;
}

/** Speeds are in bytes per second. */
export function computeAverageSpeed(
  previousSpeed: number | null,
  byteCount: number,
  durationMs: number,
): number {
  const speed = (byteCount * 1000) / Math.max(1, durationMs);
  return previousSpeed === null
    ? speed
    : previousSpeed + (speed - previousSpeed) * SPEED_SMOOTHING_FACTOR;
}
