import {isDiskFullError} from '../../database/errors';
import {listStaleBlocks} from '../../database/searchIndexRepository';
import {searchConversations} from '../../database/searchRepository';
import {indexStaleBlocks} from '../../services/searchIndexer';
import {createAppAsyncThunk} from '../createAppAsyncThunk';
import {indexingChanged} from '../slices/conversationListSlice';

/** The newest block of each source is stale after every message, and is quick to read in full. */
const MAX_STALE_BLOCK_COUNT = 2;

/** Resolves to null when the search fails, for which the list has a state of its own. */
export const findMatches = createAppAsyncThunk(
  'conversationList/findMatches',
  ({query, limit}: {query: string; limit: number}, {extra}) =>
    searchConversations(extra.database, query, limit).catch(() => null),
);

export const updateSearchIndex = createAppAsyncThunk(
  'conversationList/updateSearchIndex',
  async (_: void, {dispatch, getState, extra}) => {
    if (getState().conversationList.isIndexing) {
      return;
    }
    dispatch(indexingChanged(true));
    try {
      await indexStaleBlocks(extra.database);
    } catch (error) {
      // The user has saved nothing, and a search finds the same matches without the index.
      if (!isDiskFullError(error)) {
        throw error;
      }
    } finally {
      dispatch(indexingChanged(false));
    }
  },
);

export const updateOutdatedSearchIndex = createAppAsyncThunk(
  'conversationList/updateOutdatedSearchIndex',
  async (_: void, {dispatch, extra}) => {
    const staleBlocks = await listStaleBlocks(extra.database);
    if (staleBlocks.length > MAX_STALE_BLOCK_COUNT) {
      await dispatch(updateSearchIndex());
    }
  },
);
