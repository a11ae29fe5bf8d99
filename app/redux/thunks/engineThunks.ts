import {deleteLoadMarkers, listLoadMarkers} from '../../database/loadMarkerRepository';
import {
  getFallbackContextSize,
  halveContextSize,
  isFallbackExhausted,
} from '../../domain/loadFallback';
import type {InstalledModel} from '../../domain/model';
import {createAppAsyncThunk} from '../createAppAsyncThunk';
import {
  type LoadTarget,
  selectEffectiveContextSize,
  selectLoadTarget,
} from '../selectors/engineSelectors';
import {
  contextLowered,
  engineLimitsCleared,
  engineStatusChanged,
  fallbackEnabled,
} from '../slices/engineSlice';
import type {AppThunk, RootState} from '../types';

/** The system repeats a warning until memory is freed; repeats within this time count as one. */
const WARNING_BURST_MS = 30_000;

function isInWarningBurst({engine}: RootState): boolean {
  return (
    engine.lastMemoryWarningAt !== null &&
    Date.now() - engine.lastMemoryWarningAt < WARNING_BURST_MS
  );
}

function lowerContext(): AppThunk {
  return (dispatch, getState) => {
    const contextSize = halveContextSize(selectEffectiveContextSize(getState()));
    dispatch(contextLowered({contextSize, warnedAt: Date.now()}));
  };
}

/** Stops all inference, keeping a partial reply, and releases the model. */
export const unloadEngine = createAppAsyncThunk(
  'engine/unload',
  async (_: void, {dispatch, getState, extra}) => {
    await Promise.all([
      extra.preparationSlot.abortTask(),
      extra.generationSlot.abortTask(),
      extra.engineQueue.runTask(engine => {
        // A failure stays, so that its load is not repeated until the user retries.
        if (getState().engine.status.kind !== 'failed') {
          dispatch(engineStatusChanged({kind: 'unloaded'}));
        }
        return engine.release();
      }),
    ]);
  },
);

/** Resolves when the engine no longer uses the model's file. */
export function releaseModel(modelId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const {engine, generation} = getState();
    const isOtherModelReady = engine.status.kind === 'ready' && engine.status.modelId !== modelId;
    // A generation that is still preparing may be about to load this model.
    if (!isOtherModelReady || generation.active?.phase === 'preparing') {
      await dispatch(unloadEngine()).unwrap();
    }
  };
}

export function handleMemoryWarning(): AppThunk {
  return (dispatch, getState) => {
    if (!isInWarningBurst(getState())) {
      dispatch(unloadEngine());
      dispatch(lowerContext());
    }
  };
}

/** Polls for low memory first, because Android 14 and later send no warning. */
export function resolveLoadTarget(model: InstalledModel): AppThunk<Promise<LoadTarget>> {
  return async (dispatch, getState, {memory}) => {
    if ((await memory.isLow()) && !isInWarningBurst(getState())) {
      dispatch(lowerContext());
    }
    return selectLoadTarget(getState(), model);
  };
}

/** Applies safer parameters to each model whose load has ended the process. */
export function restoreLoadFallbacks(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {database}) => {
    for (const marker of await listLoadMarkers(database)) {
      const {modelId} = marker;
      const contextSize = getFallbackContextSize(marker);
      if (contextSize !== null) {
        dispatch(fallbackEnabled({modelId, contextSize}));
        if (isFallbackExhausted(marker)) {
          dispatch(
            engineStatusChanged({
              kind: 'failed',
              modelId,
              contextSize,
              failure: {cause: 'loadFailed'},
            }),
          );
        }
      }
    }
  };
}

/** Returns to the GPU and the context size setting. */
export const clearEngineLimits = createAppAsyncThunk(
  'engine/clearLimits',
  async (_: void, {dispatch, extra}) => {
    await deleteLoadMarkers(extra.database);
    dispatch(engineLimitsCleared());
  },
);
