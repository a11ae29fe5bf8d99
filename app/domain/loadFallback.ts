import {MIN_CONTEXT_SIZE} from './settings';

export interface LoadMarker {
  modelId: string;
  /** Set during a load. A value at startup means that the load ended the process. */
  pendingContextSize: number | null;
  /** When set, the model loads on the CPU with at most this context. */
  fallbackContextSize: number | null;
}

export function halveContextSize(contextSize: number): number {
  return Math.max(MIN_CONTEXT_SIZE, Math.floor(contextSize / 2));
}

export function getFallbackContextSize({
  pendingContextSize,
  fallbackContextSize,
}: LoadMarker): number | null {
  return pendingContextSize === null ? fallbackContextSize : halveContextSize(pendingContextSize);
}

/** True when even the safest parameters ended the process. */
export function isFallbackExhausted({
  pendingContextSize,
  fallbackContextSize,
}: LoadMarker): boolean {
  return pendingContextSize === MIN_CONTEXT_SIZE && fallbackContextSize !== null;
}
