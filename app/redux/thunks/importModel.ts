import {v4 as createUuid} from 'uuid';
import {upsertModel} from '../../database/modelRepository';
import {createLocalModel, isInstalled, ModelFileError} from '../../domain/model';
import type {PickedDocument} from '../../services/documentPicker';
import {TEMPORARY_DIRECTORY} from '../../services/fileSystem';
import {createModelPath, verifyModelFile} from '../../services/models/modelFiles';
import {createAppAsyncThunk} from '../createAppAsyncThunk';
import {
  selectActiveModel,
  selectFamilyArchitecture,
  selectIsImporting,
} from '../selectors/modelSelectors';
import {
  type ImportFailureReason,
  type ImportStatus,
  importStatusChanged,
  modelAdded,
} from '../slices/modelsSlice';
import {toastRequested} from '../slices/toastSlice';
import type {AppThunk} from '../types';
import {hasSpaceFor} from './modelThunks';

/** Startup clears the directory, so a copy that the process did not finish leaves nothing behind. */
const COPY_PATH = `${TEMPORARY_DIRECTORY}/import.gguf`;

function installDocument(
  document: PickedDocument,
): AppThunk<Promise<'installed' | ImportFailureReason>> {
  return async (dispatch, getState, {database, documentPicker, fileSystem}) => {
    const addedBytes = document.isLocalCopy ? 0 : (document.sizeBytes ?? 0);
    if (!(await dispatch(hasSpaceFor(addedBytes)))) {
      return 'insufficientStorage';
    }
    try {
      await documentPicker.copyDocument(document, COPY_PATH);
      const file = await verifyModelFile(fileSystem, COPY_PATH, {
        sizeBytes: document.sizeBytes,
        sha256: null,
        architecture: selectFamilyArchitecture(getState()),
      });
      if (
        getState().models.items.some(model => isInstalled(model) && model.sha256 === file.sha256)
      ) {
        return 'alreadyInstalled';
      }
      const model = createLocalModel(
        {...file, fileName: document.fileName},
        {
          id: createUuid(),
          filePath: createModelPath(),
          source: 'imported',
          isActive: selectActiveModel(getState()) === undefined,
        },
      );
      await upsertModel(database, model);
      await fileSystem.moveFile(COPY_PATH, model.filePath);
      dispatch(modelAdded(model));
      return 'installed';
    } catch (error) {
      if (error instanceof ModelFileError) {
        return error.reason;
      }
      throw error;
    } finally {
      await fileSystem.deletePath(COPY_PATH);
    }
  };
}

/** Lets the user pick a GGUF file, and installs a copy of it. */
export const importModel = createAppAsyncThunk(
  'models/import',
  async (_: void, {dispatch, getState, extra}) => {
    if (selectIsImporting(getState())) {
      return;
    }
    let finalStatus: ImportStatus = {type: 'idle'};
    dispatch(importStatusChanged({type: 'picking'}));
    try {
      const document = await extra.documentPicker.pickDocument();
      if (!document) {
        return;
      }
      dispatch(importStatusChanged({type: 'copying', fileName: document.fileName}));
      const result = await dispatch(installDocument(document));
      if (result === 'installed') {
        dispatch(toastRequested({textKey: 'models.installedToast', tone: 'success'}));
      } else {
        finalStatus = {type: 'failed', reason: result};
      }
    } finally {
      dispatch(importStatusChanged(finalStatus));
    }
  },
);
