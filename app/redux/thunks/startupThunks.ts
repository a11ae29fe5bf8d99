import {stopInterruptedReplies} from '../../database/messageRepository';
import {DatabaseVersionError, openDatabase} from '../../database/openDatabase';
import {insertSettings, readSettings} from '../../database/settingsRepository';
import {createDefaultSettings} from '../../domain/defaultSettings';
import type {Unsubscribe} from '../../services/device';
import {MODELS_DIRECTORY, TEMPORARY_DIRECTORY} from '../../services/fileSystem';
import {createAppAsyncThunk} from '../createAppAsyncThunk';
import {selectActiveModel} from '../selectors/modelSelectors';
import {
  appStarted,
  connectionChanged,
  deviceLanguageChanged,
  foregroundChanged,
  startupChanged,
} from '../slices/sessionSlice';
import {settingsChanged} from '../slices/settingsSlice';
import type {AppThunk} from '../types';
import {handleMemoryWarning, restoreLoadFallbacks} from './engineThunks';
import {loadModels} from './loadModels';

/** A thunk of its own, so that a failed write leaves the chats readable. */
const cleanUpPreviousRun = createAppAsyncThunk('session/cleanUp', async (_: void, {extra}) => {
  // First, because the other steps need free space.
  await extra.fileSystem.deletePath(TEMPORARY_DIRECTORY);
  await extra.fileSystem.createDirectory(TEMPORARY_DIRECTORY);
  await extra.fileSystem.createDirectory(MODELS_DIRECTORY);
  await stopInterruptedReplies(extra.database);
});

export const startApp = createAppAsyncThunk(
  'session/start',
  async (_: void, {dispatch, getState, extra}) => {
    dispatch(startupChanged('pending'));
    try {
      await openDatabase(extra.sqlDriver);
      await dispatch(cleanUpPreviousRun());
      await dispatch(loadModels());
      await dispatch(restoreLoadFallbacks());

      const totalMemoryBytes = await extra.memory.getTotalBytes();
      const storedSettings = await readSettings(extra.database);
      const settings =
        storedSettings ?? createDefaultSettings(selectActiveModel(getState()), totalMemoryBytes);
      if (!storedSettings) {
        await insertSettings(extra.database, settings);
      }
      dispatch(settingsChanged(settings));
      dispatch(appStarted({totalMemoryBytes, isFirstLaunch: !settings.disclaimerSeen}));
    } catch (error) {
      dispatch(
        startupChanged(
          error instanceof DatabaseVersionError ? 'newerDatabase' : 'storageUnavailable',
        ),
      );
    }
  },
);

export function subscribeToDeviceEvents(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, {connectivity, device, lifecycle, memory}) => {
    const subscriptions = [
      connectivity.subscribe(isConnected => dispatch(connectionChanged(isConnected))),
      memory.subscribeToWarnings(() => dispatch(handleMemoryWarning())),
      lifecycle.subscribe(isInForeground => {
        dispatch(foregroundChanged(isInForeground));
        dispatch(deviceLanguageChanged(device.getLanguage()));
      }),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  };
}
