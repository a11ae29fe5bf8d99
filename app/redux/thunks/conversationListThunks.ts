import {
  findConversationItem,
  listConversationItems,
} from '../../database/conversationListRepository';
import type {ListPosition} from '../../domain/list/conversationItem';
import {createAppAsyncThunk} from '../createAppAsyncThunk';
import {listItemLoaded, listPageLoaded, listStatusChanged} from '../slices/conversationListSlice';
import type {AppThunk} from '../types';

export const LIST_PAGE_SIZE = 20;

function loadPage(cursor: ListPosition | null): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {database}) => {
    const items = await listConversationItems(database, cursor, LIST_PAGE_SIZE);
    dispatch(listPageLoaded({cursor, items, nextCursor: items[LIST_PAGE_SIZE - 1] ?? null}));
  };
}

export const loadConversationList = createAppAsyncThunk(
  'conversationList/load',
  async (_: void, {dispatch}) => {
    dispatch(listStatusChanged('loading'));
    try {
      await dispatch(loadPage(null));
    } catch {
      dispatch(listStatusChanged('failed'));
    }
  },
);

export const loadNextListPage = createAppAsyncThunk(
  'conversationList/loadNextPage',
  async (_: void, {dispatch, getState}) => {
    const {nextCursor} = getState().conversationList;
    if (nextCursor) {
      await dispatch(loadPage(nextCursor));
    }
  },
);

export const reloadListItem = createAppAsyncThunk(
  'conversationList/reloadItem',
  async (conversationId: string, {dispatch, extra}) => {
    const item = await findConversationItem(extra.database, conversationId);
    if (item) {
      dispatch(listItemLoaded(item));
    }
  },
);
