import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {NetworkActivity} from '../../domain/networkActivity';
import type {ServiceAddresses} from '../../services/network/serviceAddresses';

interface OnlineState {
  /** Whether the build has an address for each feature. */
  isConfigured: Record<'discovery' | 'search' | 'feedback', boolean>;
  hasSearchKey: boolean;
  activity: NetworkActivity;
  /** The conversations whose feedback the user has confirmed and that are still being sent. */
  confirmedConversationIds: string[];
}

const initialState: OnlineState = {
  isConfigured: {discovery: false, search: false, feedback: false},
  hasSearchKey: false,
  activity: {entries: [], clearedAt: null},
  confirmedConversationIds: [],
};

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
  },
});

export const {addressesLoaded, searchKeyPresenceChanged, networkActivityLoaded} =
  onlineSlice.actions;
