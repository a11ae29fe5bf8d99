import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {DiscoveryResult} from '../../domain/models/discovery';

interface DiscoveryState {
  /** Identifies the running request, so that the result of an earlier one is ignored. */
  requestId: string | null;
  /** Null until a request has ended. */
  result: DiscoveryResult | null;
}

const initialState: DiscoveryState = {requestId: null, result: null};

export const discoverySlice = createSlice({
  name: 'discovery',
  initialState,
  reducers: {
    discoveryStarted(state, action: PayloadAction<string>) {
      state.requestId = action.payload;
    },
    discoveryEnded(state, {payload}: PayloadAction<{requestId: string; result: DiscoveryResult}>) {
      return payload.requestId === state.requestId
        ? {requestId: null, result: payload.result}
        : state;
    },
    discoveryInterrupted(state) {
      state.requestId = null;
    },
  },
});

export const {discoveryStarted, discoveryEnded, discoveryInterrupted} = discoverySlice.actions;
