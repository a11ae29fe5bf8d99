import {upsertModel} from '../../database/modelRepository';
import {ModelFileError, type RemoteModel} from '../../domain/model';
import {getPauseReason} from '../../services/models/downloadErrors';
import {deleteModelFiles, getPartialPath, verifyModelFile} from '../../services/models/modelFiles';
import {selectFamilyArchitecture} from '../selectors/modelSelectors';
import {downloadProgressed} from '../slices/modelsSlice';
import {toastRequested} from '../slices/toastSlice';
import type {AppThunk} from '../types';
import {changeModel} from './modelThunks';

function installDownload(model: RemoteModel, signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState, {fileSystem, network}) => {
    const {metadata, sha256} = await verifyModelFile(fileSystem, getPartialPath(model), {
      sizeBytes: model.sizeBytes,
      sha256: model.sha256,
      architecture: selectFamilyArchitecture(getState()),
    });
    if (signal.aborted) {
      return;
    }
    await fileSystem.moveFile(getPartialPath(model), model.filePath);
    const {quantisation, trainedContext} = metadata;
    await dispatch(
      changeModel(model.id, {state: 'installed', metadata, quantisation, trainedContext, sha256}),
    );
    await network.endDownload(model.id);
    dispatch(toastRequested({textKey: 'models.installedToast', tone: 'success'}));
  };
}

function failDownload(model: RemoteModel, error: ModelFileError): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {fileSystem, network}) => {
    await deleteModelFiles(fileSystem, model);
    await dispatch(
      changeModel(model.id, {
        state: 'failed',
        failureReason: error.reason,
        pauseReason: null,
        downloadedBytes: 0,
      }),
    );
    await network.endDownload(model.id);
    dispatch(toastRequested({textKey: 'models.download.failedToast', tone: 'error'}));
  };
}

/** Leaves the model installed, failed or paused. Whoever aborts the signal sets the state instead. */
export function runDownload(model: RemoteModel, signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {database, modelDownloader}) => {
    if (signal.aborted) {
      return;
    }
    try {
      await upsertModel(database, model);
      await modelDownloader.completePartialFile(
        model,
        {
          onProgress: (downloadedBytes, bytesPerSecond) =>
            dispatch(downloadProgressed({modelId: model.id, downloadedBytes, bytesPerSecond})),
          onEtag: etag => dispatch(changeModel(model.id, {etag})),
        },
        signal,
      );
      await dispatch(installDownload(model, signal));
    } catch (error) {
      if (signal.aborted) {
        return;
      }
      if (error instanceof ModelFileError) {
        await dispatch(failDownload(model, error));
        return;
      }
      const pauseReason = getPauseReason(error);
      await dispatch(
        changeModel(model.id, {state: 'paused', pauseReason: pauseReason ?? 'interrupted'}),
      );
      if (pauseReason === null) {
        throw error;
      }
    }
  };
}
