import {createSlice, current, type PayloadAction} from '@reduxjs/toolkit';
import {
  type ConversationItem,
  isListedBefore,
  type ListPosition,
} from '../../domain/list/conversationItem';
import {conversationDeleted} from '../conversationActions';

interface ListPage {
  items: ConversationItem[];
  /** The position after which the next page starts, or null at the end of the list. */
  nextCursor: ListPosition | null;
}

interface ConversationListState extends ListPage {
  status: 'loading' | 'ready' | 'failed';
  isIndexing: boolean;
}

const initialState: ConversationListState = {
  status: 'loading',
  items: [],
  nextCursor: null,
  isIndexing: false,
};

export const conversationListSlice = createSlice({
  name: 'conversationList',
  initialState,
  reducers: {
    listStatusChanged(state, action: PayloadAction<'loading' | 'failed'>) {
      state.status = action.payload;
    },
    /** cursor is the position at which the page was read. A null cursor replaces the list. */
    listPageLoaded(state, action: PayloadAction<ListPage & {cursor: ListPosition | null}>) {
      const {cursor, items, nextCursor} = action.payload;
      if (cursor === null) {
        state.status = 'ready';
        state.items = items;
        state.nextCursor = nextCursor;
      } else if (cursor.id === state.nextCursor?.id) {
        state.items.push(...items);
        state.nextCursor = nextCursor;
      }
    },
    /** Moves the item to its position, or leaves it to a later page when it follows the cursor. */
    listItemLoaded(state, {payload: item}: PayloadAction<ConversationItem>) {
      const items = current(state).items.filter(({id}) => id !== item.id);
      if (state.nextCursor === null || !isListedBefore(state.nextCursor, item)) {
        const nextIndex = items.findIndex(otherItem => isListedBefore(item, otherItem));
        items.splice(nextIndex === -1 ? items.length : nextIndex, 0, item);
      }
      state.items = items;
    },
    indexingChanged(state, action: PayloadAction<boolean>) {
      state.isIndexing = action.payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(conversationDeleted, (state, {payload: conversationId}) => {
      state.items = current(state).items.filter(({id}) => id !== conversationId);
    });
  },
});

export const {listStatusChanged, listPageLoaded, listItemLoaded, indexingChanged} =
  conversationListSlice.actions;
