import {deleteActivityEntries, readNetworkActivity} from '../../database/networkActivityRepository';
import {createAppAsyncThunk} from '../createAppAsyncThunk';
import {networkActivityLoaded} from '../slices/onlineSlice';

export const loadNetworkActivity = createAppAsyncThunk(
  'online/loadActivity',
  async (_: void, {dispatch, extra}) => {
    dispatch(networkActivityLoaded(await readNetworkActivity(extra.database)));
  },
);

export const clearNetworkActivity = createAppAsyncThunk(
  'online/clearActivity',
  async (_: void, {dispatch, extra}) => {
    await deleteActivityEntries(extra.database, Date.now());
    await dispatch(loadNetworkActivity());
  },
);
