import {fetchModelListings} from '../../services/models/fetchModelListings';
import {createAppAsyncThunk} from '../createAppAsyncThunk';
import {selectCanDownload} from '../selectors/modelSelectors';
import {discoveryEnded, discoveryStarted} from '../slices/discoverySlice';
import type {AppThunk} from '../types';

export const discoverModels = createAppAsyncThunk(
  'discovery/discover',
  async (_: void, {dispatch, getState, extra, requestId}) => {
    const state = getState();
    if (selectCanDownload(state) && state.discovery.requestId === null) {
      dispatch(discoveryStarted(requestId));
      const result = await fetchModelListings(extra.network, extra.addresses);
      dispatch(discoveryEnded({requestId, result}));
    }
  },
);

/** Reuses a complete result for the rest of the session, because the hub limits requests. */
export function discoverModelsIfNeeded(): AppThunk {
  return (dispatch, getState) => {
    const {result} = getState().discovery;
    if (result === null || result.failures.length > 0) {
      dispatch(discoverModels());
    }
  };
}
