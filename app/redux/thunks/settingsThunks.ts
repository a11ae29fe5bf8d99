import {updateSettings} from '../../database/settingsRepository';
import {createDefaultSettings} from '../../domain/defaultSettings';
import {normalizeSettings, type Settings} from '../../domain/settings';
import {createAppAsyncThunk} from '../createAppAsyncThunk';
import {selectActiveModel} from '../selectors/modelSelectors';
import {settingsChanged} from '../slices/settingsSlice';

/** Applies the changes before storing them, so an online feature turns off even if the write fails. */
export const changeSettings = createAppAsyncThunk(
  'settings/change',
  async (changes: Partial<Settings>, {dispatch, extra}) => {
    const normalizedChanges = normalizeSettings(changes);
    dispatch(settingsChanged(normalizedChanges));
    await updateSettings(extra.database, normalizedChanges);
  },
);

export const resetSettings = createAppAsyncThunk(
  'settings/reset',
  async (_: void, {dispatch, getState}) => {
    const state = getState();
    const defaults = createDefaultSettings(
      selectActiveModel(state),
      state.session.totalMemoryBytes,
    );
    await dispatch(changeSettings({...defaults, disclaimerSeen: state.settings.disclaimerSeen}));
  },
);
