import {parseSearchKey} from '../../domain/webSearch';
import {createAppAsyncThunk} from '../createAppAsyncThunk';
import {searchKeyPresenceChanged} from '../slices/onlineSlice';
import type {AppThunk} from '../types';

export type SearchKeyFailure = 'malformed' | 'keychainFailed';

export const checkSearchKey = createAppAsyncThunk(
  'online/checkSearchKey',
  async (_: void, {dispatch, extra}) => {
    dispatch(searchKeyPresenceChanged((await extra.searchKeyStore.readKey()) !== null));
  },
);

export const removeSearchKey = createAppAsyncThunk(
  'online/removeSearchKey',
  async (_: void, {dispatch, extra}) => {
    await extra.searchKeyStore.deleteKey();
    dispatch(searchKeyPresenceChanged(false));
  },
);

/**
 * Resolves to null when the key is stored. This is a plain thunk, because an async thunk copies
 * its argument and its error into actions.
 */
export function saveSearchKey(text: string): AppThunk<Promise<SearchKeyFailure | null>> {
  return async (dispatch, _getState, {searchKeyStore}) => {
    const key = parseSearchKey(text);
    if (key === null) {
      return 'malformed';
    }
    try {
      await searchKeyStore.writeKey(key);
    } catch {
      return 'keychainFailed';
    }
    dispatch(searchKeyPresenceChanged(true));
    return null;
  };
}
