import {writeAtomically} from '../../database/database';
import {deleteModelRow, updateActiveModel, upsertModel} from '../../database/modelRepository';
import {isInstalled, type Model} from '../../domain/model';
import {deleteModelFiles} from '../../services/models/modelFiles';
import {createAppAsyncThunk} from '../createAppAsyncThunk';
import {
  selectActiveModel,
  selectInstalledModel,
  selectMissingBytes,
  selectStoredModel,
} from '../selectors/modelSelectors';
import {freeBytesRead, modelActivated, modelChanged, modelRemoved} from '../slices/modelsSlice';
import type {AppThunk} from '../types';
import {releaseModel} from './engineThunks';

/** Applies the changes before storing them, so that a download also pauses on a full disk. */
export function changeModel(modelId: string, changes: Partial<Model>): AppThunk<Promise<void>> {
  return async (dispatch, getState, {database}) => {
    dispatch(modelChanged({modelId, changes}));
    const model = selectStoredModel(getState(), modelId);
    if (model) {
      await upsertModel(database, model);
    }
  };
}

export const readFreeBytes = createAppAsyncThunk(
  'models/readFreeBytes',
  async (_: void, {dispatch, extra}) => {
    dispatch(freeBytesRead(await extra.fileSystem.getFreeBytes()));
  },
);

export function hasSpaceFor(addedBytes: number): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    await dispatch(readFreeBytes()).unwrap();
    return selectMissingBytes(getState(), addedBytes) === 0;
  };
}

export const activateModel = createAppAsyncThunk(
  'models/activate',
  async (modelId: string, {dispatch, getState, extra}) => {
    if (selectInstalledModel(getState(), modelId)) {
      await updateActiveModel(extra.database, modelId);
      dispatch(modelActivated(modelId));
    }
  },
);

/** Deletes an installed model, or cancels a download. The bundled model is never deleted. */
export const deleteModel = createAppAsyncThunk(
  'models/delete',
  async (modelId: string, {dispatch, getState, extra}) => {
    const {database, fileSystem, modelTasks, network} = extra;
    const model = selectStoredModel(getState(), modelId);
    if (!model || model.source === 'bundled') {
      return;
    }
    // Nothing loads a model that is not in the store.
    dispatch(modelRemoved(modelId));
    await modelTasks.replaceTask(modelId, async () => {
      if (isInstalled(model)) {
        await dispatch(releaseModel(modelId));
      }
      // Precedes the database write, which needs free space.
      await deleteModelFiles(fileSystem, model);
      const activeModel = selectActiveModel(getState());
      await writeAtomically(database, [
        deleteModelRow(database, modelId),
        ...(activeModel ? [updateActiveModel(database, activeModel.id)] : []),
      ]);
      await network.endDownload(modelId);
    });
  },
);
