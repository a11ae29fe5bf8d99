import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Language} from '../../domain/language';

export type StartupFailure = 'storageUnavailable' | 'newerDatabase';

interface SessionState {
  startup: 'pending' | 'ready' | StartupFailure;
  deviceLanguage: Language;
  totalMemoryBytes: number;
  isConnected: boolean;
  isInForeground: boolean;
}

const initialState: SessionState = {
  startup: 'pending',
  deviceLanguage: 'en',
  totalMemoryBytes: 0,
  isConnected: false,
  isInForeground: true,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    appStarted(state, action: PayloadAction<{totalMemoryBytes: number; isFirstLaunch: boolean}>) {
      state.startup = 'ready';
      state.totalMemoryBytes = action.payload.totalMemoryBytes;
    },
    startupChanged(state, action: PayloadAction<'pending' | StartupFailure>) {
      state.startup = action.payload;
    },
    deviceLanguageChanged(state, action: PayloadAction<Language>) {
      state.deviceLanguage = action.payload;
    },
    connectionChanged(state, action: PayloadAction<boolean>) {
      state.isConnected = action.payload;
    },
    foregroundChanged(state, action: PayloadAction<boolean>) {
      state.isInForeground = action.payload;
    },
  },
});

export const {
  appStarted,
  startupChanged,
  deviceLanguageChanged,
  connectionChanged,
  foregroundChanged,
} = sessionSlice.actions;
