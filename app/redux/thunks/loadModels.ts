import type {Database} from '../../database/database';
import {deleteModelRow, listModels, upsertModel} from '../../database/modelRepository';
import {
  BUNDLED_MODEL_ID,
  createBundledModel,
  type Model,
  type ModelManifest,
} from '../../domain/model';
import {isUnfinished} from '../../domain/models/download';
import type {FileSystem} from '../../services/fileSystem';
import {restorePartialFile} from '../../services/models/modelFiles';
import {modelsLoaded} from '../slices/modelsSlice';
import type {AppThunk} from '../types';

/** Writes only when the build's model has changed, so that the app starts on a full disk. */
async function registerBundledModel(
  database: Database,
  manifest: ModelManifest | null,
): Promise<void> {
  const storedModels = await listModels(database);
  const storedModel = storedModels.find(({id}) => id === BUNDLED_MODEL_ID);
  if (manifest) {
    const hasOtherActiveModel = storedModels.some(model => model.isActive && model !== storedModel);
    const currentModel = {...storedModel, ...createBundledModel(manifest, !hasOtherActiveModel)};
    if (JSON.stringify(currentModel) !== JSON.stringify(storedModel)) {
      await upsertModel(database, currentModel);
    }
  } else if (storedModel) {
    await deleteModelRow(database, BUNDLED_MODEL_ID);
  }
}

async function restoreDownload(fileSystem: FileSystem, model: Model): Promise<Model> {
  return {
    ...model,
    state: 'paused',
    pauseReason: model.pauseReason ?? 'interrupted',
    downloadedBytes: await restorePartialFile(fileSystem, model),
  };
}

/** Registers this build's bundled model, which is active unless the user chose another. */
export function loadModels(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {database, bundledModel, fileSystem}) => {
    await registerBundledModel(database, await bundledModel.readManifest());
    const storedModels = await listModels(database);
    const models = await Promise.all(
      storedModels.map(model => (isUnfinished(model) ? restoreDownload(fileSystem, model) : model)),
    );
    dispatch(modelsLoaded(models));
  };
}
