import {clearPendingLoad, writeLoadMarker} from '../../database/loadMarkerRepository';
import {fitsInMemory} from '../../domain/memory';
import {InsufficientStorageError} from '../../services/bundledModel';
import {
  type LoadedModel,
  measureTemplateOverhead,
  type ModelSession,
} from '../../services/inference/modelSession';
import {EngineError, type InferenceEngine} from '../../services/inferenceEngine';
import type {LoadTarget} from '../selectors/engineSelectors';
import {type EngineStatus, engineStatusChanged, type LoadFailure} from '../slices/engineSlice';
import type {AppThunk} from '../types';

function classifyFailure(error: unknown): LoadFailure {
  if (error instanceof InsufficientStorageError) {
    return {cause: 'insufficientStorage', requiredBytes: error.requiredBytes};
  }
  return {
    cause:
      error instanceof EngineError && error.code === 'outOfMemory' ? 'outOfMemory' : 'loadFailed',
  };
}

function createFailedStatus({model, contextSize}: LoadTarget, failure: LoadFailure): EngineStatus {
  return {kind: 'failed', modelId: model.id, contextSize, failure};
}

function getLoadedModel(
  status: EngineStatus,
  {model, contextSize, allowGpu}: LoadTarget,
): LoadedModel | null {
  return status.kind === 'ready' &&
    status.modelId === model.id &&
    status.contextSize === contextSize &&
    status.allowGpu === allowGpu
    ? status
    : null;
}

/** Resolves to the resulting status: ready or failed. */
function loadEngine(
  engine: InferenceEngine,
  target: LoadTarget,
  modelPath: string,
): AppThunk<Promise<EngineStatus>> {
  return async dispatch => {
    const {model, contextSize, allowGpu} = target;
    dispatch(engineStatusChanged({kind: 'loading', fraction: 0}));
    try {
      const {usesGpu} = await engine.load({modelPath, contextSize, allowGpu}, fraction =>
        dispatch(engineStatusChanged({kind: 'loading', fraction})),
      );
      const overhead = await measureTemplateOverhead(engine);
      return {kind: 'ready', modelId: model.id, contextSize, allowGpu, usesGpu, overhead};
    } catch (error) {
      return createFailedStatus(target, classifyFailure(error));
    }
  };
}

function replaceModel(engine: InferenceEngine, target: LoadTarget): AppThunk<Promise<void>> {
  return async (dispatch, getState, {database, bundledModel, fileSystem}) => {
    const {model, contextSize} = target;
    dispatch(engineStatusChanged({kind: 'unloaded'}));
    await engine.release();
    if (!fitsInMemory(model, contextSize, getState().session.totalMemoryBytes)) {
      dispatch(engineStatusChanged(createFailedStatus(target, {cause: 'outOfMemory'})));
      return;
    }

    let modelPath: string;
    try {
      modelPath =
        model.source === 'bundled'
          ? await bundledModel.prepareFile(() => dispatch(engineStatusChanged({kind: 'copying'})))
          : fileSystem.getAbsolutePath(model.filePath);
    } catch (error) {
      dispatch(engineStatusChanged(createFailedStatus(target, classifyFailure(error))));
      return;
    }

    // The load can end the process without an error, which leaves this marker for the next launch.
    dispatch(engineStatusChanged({kind: 'unloaded'}));
    const fallbackContextSize = getState().engine.fallbackContextSizes[model.id] ?? null;
    await writeLoadMarker(database, {
      modelId: model.id,
      pendingContextSize: contextSize,
      fallbackContextSize,
    });
    dispatch(engineStatusChanged(await dispatch(loadEngine(engine, target, modelPath))));
    await clearPendingLoad(database, model.id);
  };
}

/**
 * Runs task in the engine queue, after loading the target if necessary. Resolves to null when
 * signal aborts, or when the load fails, which the engine's status then describes.
 */
export function runWithModel<Result>(
  target: LoadTarget,
  signal: AbortSignal,
  task: (session: ModelSession) => Promise<Result>,
): AppThunk<Promise<Result | null>> {
  return (dispatch, getState, {database, engineQueue}) =>
    engineQueue.runAbortableTask(async engine => {
      if (!getLoadedModel(getState().engine.status, target)) {
        await dispatch(replaceModel(engine, target));
      }
      const loadedModel = getLoadedModel(getState().engine.status, target);
      if (!loadedModel || signal.aborted) {
        return null;
      }
      try {
        return await task({...loadedModel, engine, database});
      } catch (error) {
        // A llama.rn context is unusable after an exception.
        if (error instanceof EngineError) {
          const isOutOfMemory = error.code === 'outOfMemory';
          dispatch(
            engineStatusChanged(
              isOutOfMemory
                ? createFailedStatus(target, {cause: 'outOfMemory'})
                : {kind: 'unloaded'},
            ),
          );
          await engine.release();
        }
        throw error;
      }
    }, signal);
}
