import {listModels, upsertModel} from '../../database/modelRepository';
import {BUNDLED_MODEL_ID, createBundledModel} from '../../domain/model';
import {modelsLoaded} from '../slices/modelsSlice';
import type {AppThunk} from '../types';

/** Registers this build's bundled model, which is active unless the user chose another. */
export function loadModels(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {database, bundledModel}) => {
    const manifest = await bundledModel.readManifest();
    const storedModels = await listModels(database);
    if (manifest) {
      const hasOtherActiveModel = storedModels.some(
        ({id, isActive}) => isActive && id !== BUNDLED_MODEL_ID,
      );
      await upsertModel(database, createBundledModel(manifest, !hasOtherActiveModel));
    }
    dispatch(modelsLoaded(await listModels(database)));
  };
}
