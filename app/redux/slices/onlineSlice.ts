import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {FeedbackForm, FeedbackResult} from '../../domain/feedback';
import type {NetworkActivity} from '../../domain/networkActivity';
import type {ServiceAddresses} from '../../services/network/serviceAddresses';
import {conversationDeleted} from '../conversationActions';

interface OnlineState {
  /** Whether the build has an address for each feature. */
  isConfigured: Record<'discovery' | 'search' | 'feedback', boolean>;
  hasSearchKey: boolean;
  activity: NetworkActivity;
  /** The content of the open Feedback sheet. */
  feedbackForm: FeedbackForm | null;
  /** The conversations whose feedback the user has confirmed and that are still being sent. */
  confirmedConversationIds: string[];
}

const initialState: OnlineState = {
  isConfigured: {discovery: false, search: false, feedback: false},
  hasSearchKey: false,
  activity: {entries: [], clearedAt: null},
  feedbackForm: null,
  confirmedConversationIds: [],
};

function setFormState(
  {feedbackForm}: OnlineState,
  conversationId: string,
  formState: FeedbackForm['state'],
): void {
  if (feedbackForm?.payload.conversationId === conversationId) {
    feedbackForm.state = formState;
  }
}

function removeConfirmation(state: OnlineState, conversationId: string): void {
  state.confirmedConversationIds = state.confirmedConversationIds.filter(
    id => id !== conversationId,
  );
}

export const onlineSlice = createSlice({
  name: 'online',
  initialState,
  reducers: {
    addressesLoaded(state, {payload: addresses}: PayloadAction<ServiceAddresses>) {
      state.isConfigured = {
        discovery: addresses.catalogUrl !== null || addresses.hubUrl !== null,
        search: addresses.searchUrl !== null,
        feedback: addresses.feedbackUrl !== null,
      };
    },
    searchKeyPresenceChanged(state, action: PayloadAction<boolean>) {
      state.hasSearchKey = action.payload;
    },
    networkActivityLoaded(state, action: PayloadAction<NetworkActivity>) {
      state.activity = action.payload;
    },
    feedbackOpened(state, action: PayloadAction<FeedbackForm>) {
      state.feedbackForm = action.payload;
    },
    feedbackEdited(state, action: PayloadAction<{comment: string} | {publishConsent: boolean}>) {
      if (state.feedbackForm) {
        Object.assign(state.feedbackForm.payload, action.payload);
      }
    },
    feedbackClosed(state) {
      state.feedbackForm = null;
    },
    feedbackConfirmed(state, {payload: conversationId}: PayloadAction<string>) {
      state.confirmedConversationIds.push(conversationId);
      setFormState(state, conversationId, 'sending');
    },
    feedbackFinished(
      state,
      action: PayloadAction<{conversationId: string; result: FeedbackResult}>,
    ) {
      const {conversationId, result} = action.payload;
      removeConfirmation(state, conversationId);
      setFormState(state, conversationId, result);
    },
  },
  extraReducers: builder => {
    builder.addCase(conversationDeleted, (state, action) =>
      removeConfirmation(state, action.payload),
    );
  },
});

export const {
  addressesLoaded,
  searchKeyPresenceChanged,
  networkActivityLoaded,
  feedbackOpened,
  feedbackEdited,
  feedbackClosed,
  feedbackConfirmed,
  feedbackFinished,
} = onlineSlice.actions;
