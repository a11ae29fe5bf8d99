import {fitsInMemory, type SizedModel} from '../memory';
import {MIN_CONTEXT_SIZE} from '../settings';

export type ModelFit = 'fits' | 'needsSmallerContext' | 'tooLarge';

export function getModelFit(
  model: SizedModel,
  contextSize: number,
  totalMemoryBytes: number,
): ModelFit {
  if (fitsInMemory(model, contextSize, totalMemoryBytes)) {
    return 'fits';
  }
  return fitsInMemory(model, MIN_CONTEXT_SIZE, totalMemoryBytes)
    ? 'needsSmallerContext'
    : 'tooLarge';
}
