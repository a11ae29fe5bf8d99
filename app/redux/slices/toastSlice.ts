import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {ParseKeys} from 'i18next';

interface ToastMessage {
  textKey: ParseKeys;
  tone: 'success' | 'error';
}

const initialState: {latest: ToastMessage | null} = {latest: null};

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    toastRequested(state, action: PayloadAction<ToastMessage>) {
      state.latest = action.payload;
    },
  },
});

export const {toastRequested} = toastSlice.actions;
