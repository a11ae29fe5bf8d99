import {isRemote, type Model} from '../../domain/model';
import {getRemainingBytes, isVerifying, resumesAutomatically} from '../../domain/models/download';
import {createModelPath} from '../../services/models/modelFiles';
import {createAppAsyncThunk} from '../createAppAsyncThunk';
import {
  selectCanDownload,
  selectListedModel,
  selectMissingBytes,
  selectStoredModel,
} from '../selectors/modelSelectors';
import {modelAdded} from '../slices/modelsSlice';
import {toastRequested} from '../slices/toastSlice';
import type {RootState} from '../types';
import {changeModel, hasSpaceFor, readFreeBytes} from './modelThunks';
import {runDownload} from './runDownload';

/** Returns undefined for a model that is unknown, installed or already downloading. */
function prepareDownload(state: RootState, modelId: string): Model | undefined {
  const storedModel = selectStoredModel(state, modelId);
  if (storedModel && storedModel.state !== 'failed') {
    return storedModel.state === 'paused' ? storedModel : undefined;
  }
  // After a failure the source may have corrected its entry.
  const model = selectListedModel(state, modelId) ?? storedModel;
  return model && {...model, filePath: createModelPath(), etag: null, failureReason: null};
}

/** Starts, resumes or retries a download, and resolves when it is no longer running. */
export const downloadModel = createAppAsyncThunk(
  'models/download',
  async (modelId: string, {dispatch, getState, extra}) => {
    await dispatch(readFreeBytes()).unwrap();
    const state = getState();
    const model = prepareDownload(state, modelId);
    if (!model || !isRemote(model) || !selectCanDownload(state)) {
      return;
    }
    if (selectMissingBytes(state, getRemainingBytes(model)) > 0) {
      dispatch(toastRequested({textKey: 'models.download.noSpace.title', tone: 'error'}));
      return;
    }
    const runningModel = {...model, state: 'downloading', pauseReason: null} as const;
    dispatch(modelAdded(runningModel));
    await extra.modelTasks.replaceTask(modelId, signal =>
      dispatch(runDownload(runningModel, signal)),
    );
  },
);

/** A complete file is not paused, because its verification needs no connection. */
export const pauseDownload = createAppAsyncThunk(
  'models/pauseDownload',
  async (
    {modelId, pauseReason}: {modelId: string; pauseReason: 'user' | 'interrupted'},
    {dispatch, getState, extra},
  ) => {
    const model = selectStoredModel(getState(), modelId);
    if (model?.state === 'downloading' && !isVerifying(model)) {
      extra.modelTasks.abortTask(modelId);
      await dispatch(changeModel(modelId, {state: 'paused', pauseReason}));
    }
  },
);

/** Resumes each paused download that has enough space, unless the user paused it. */
export const resumeDownloads = createAppAsyncThunk(
  'models/resumeDownloads',
  async (_: void, {dispatch, getState}) => {
    for (const model of getState().models.items) {
      if (resumesAutomatically(model) && (await dispatch(hasSpaceFor(getRemainingBytes(model))))) {
        dispatch(downloadModel(model.id));
      }
    }
  },
);
