import {halveContextSize} from '../../domain/loadFallback';
import {suggestContextSize} from '../../domain/memory';
import type {InstalledModel} from '../../domain/model';
import {CONTEXT_SIZES, MIN_CONTEXT_SIZE} from '../../domain/settings';
import type {LoadFailure} from '../slices/engineSlice';
import type {RootState} from '../types';
import {selectActiveModel, selectInstalledModel} from './modelSelectors';

/** The parameters that a task needs the engine to be loaded with. */
export interface LoadTarget {
  model: InstalledModel;
  contextSize: number;
  allowGpu: boolean;
}

const NO_MODEL_FAILURE: LoadFailure = {cause: 'noModel'};

/** The open chat's own model, or the active one for a new chat or when its own is gone. */
export function selectChatModel(state: RootState): InstalledModel | undefined {
  const {conversation} = state.chat;
  return (
    (conversation && selectInstalledModel(state, conversation.modelId)) ?? selectActiveModel(state)
  );
}

export function selectLoadTarget({settings, engine}: RootState, model: InstalledModel): LoadTarget {
  const fallbackContextSize = engine.fallbackContextSizes[model.id];
  return {
    model,
    contextSize: Math.min(
      settings.contextSize,
      engine.sessionContextSize ?? Infinity,
      fallbackContextSize ?? Infinity,
    ),
    allowGpu: fallbackContextSize === undefined,
  };
}

/** The context size setting, lowered by a memory warning or by a load that ended the process. */
export function selectEffectiveContextSize(state: RootState): number {
  const model = selectChatModel(state);
  return model ? selectLoadTarget(state, model).contextSize : state.settings.contextSize;
}

/** Why the open chat has no working model. A failure with other parameters does not count. */
export function selectLoadFailure(state: RootState): LoadFailure | null {
  const model = selectChatModel(state);
  if (!model) {
    return NO_MODEL_FAILURE;
  }
  const {status} = state.engine;
  const hasFailed =
    status.kind === 'failed' &&
    status.modelId === model.id &&
    status.contextSize === selectEffectiveContextSize(state);
  return hasFailed ? status.failure : null;
}

/** The size that the out-of-memory state offers. Null when the context cannot be smaller. */
export function selectSmallerContextSize(state: RootState): number | null {
  const model = selectChatModel(state);
  const contextSize = selectEffectiveContextSize(state);
  if (!model || contextSize === MIN_CONTEXT_SIZE) {
    return null;
  }
  const maxSize = Math.min(
    halveContextSize(contextSize),
    suggestContextSize(model, state.session.totalMemoryBytes),
  );
  return Math.max(...CONTEXT_SIZES.filter(size => size <= maxSize));
}
