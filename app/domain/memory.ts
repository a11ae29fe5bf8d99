import type {ModelMetadata} from './model';
import {CONTEXT_SIZES, MIN_CONTEXT_SIZE, STANDARD_CONTEXT_SIZE} from './settings';

export type KvCacheType = 'q8_0' | 'f16';

/** The engine checks for a stop only between batches, so they are small. */
export const CPU_BATCH_SIZE = 32;
export const GPU_BATCH_SIZE = 128;

/** A q8_0 block stores 32 elements in 34 bytes. */
const KV_BYTES_PER_ELEMENT: Record<KvCacheType, number> = {q8_0: 34 / 32, f16: 2};
const BYTES_PER_LOGIT = 4;
/** The vocabulary, the sampler and the compute graph. */
const RUNTIME_BYTES = 64 * 1024 * 1024;

/** Above this share of the device's memory, the system is likely to end the process. */
const MAX_MEMORY_SHARE = 0.65;
/** This share leaves room for the system, the keyboard and a few other apps. */
const SUGGESTED_MEMORY_SHARE = 0.5;

export interface SizedModel {
  sizeBytes: number;
  metadata: Pick<ModelMetadata, 'kvElementsPerToken' | 'vocabularySize'>;
}

interface MemoryParameters {
  contextSize: number;
  kvCacheType?: KvCacheType;
  batchSize?: number;
}

/** Estimates the resident bytes of a loaded model: weights, KV cache and compute buffer. */
export function estimateMemory(
  {sizeBytes, metadata}: SizedModel,
  {contextSize, kvCacheType = 'q8_0', batchSize = GPU_BATCH_SIZE}: MemoryParameters,
): number {
  const cacheBytes = contextSize * metadata.kvElementsPerToken * KV_BYTES_PER_ELEMENT[kvCacheType];
  const computeBytes = batchSize * metadata.vocabularySize * BYTES_PER_LOGIT;
  return Math.ceil(sizeBytes + cacheBytes + computeBytes + RUNTIME_BYTES);
}

export function fitsInMemory(
  model: SizedModel,
  contextSize: number,
  totalMemoryBytes: number,
  kvCacheType: KvCacheType = 'q8_0',
): boolean {
  return estimateMemory(model, {contextSize, kvCacheType}) <= totalMemoryBytes * MAX_MEMORY_SHARE;
}

/** Returns the largest standard size that leaves memory to spare, and at least MIN_CONTEXT_SIZE. */
export function suggestContextSize(model: SizedModel, totalMemoryBytes: number): number {
  const suitableSizes = CONTEXT_SIZES.filter(
    contextSize =>
      contextSize <= STANDARD_CONTEXT_SIZE &&
      estimateMemory(model, {contextSize}) <= totalMemoryBytes * SUGGESTED_MEMORY_SHARE,
  );
  return Math.max(MIN_CONTEXT_SIZE, ...suitableSizes);
}
