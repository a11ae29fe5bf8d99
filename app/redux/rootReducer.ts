import {combineSlices} from '@reduxjs/toolkit';
import {backupSlice} from './slices/backupSlice';
import {conversationListSlice} from './slices/conversationListSlice';
import {discoverySlice} from './slices/discoverySlice';
import {modelsSlice} from './slices/modelsSlice';
import {onlineSlice} from './slices/onlineSlice';
import {sessionSlice} from './slices/sessionSlice';
import {settingsSlice} from './slices/settingsSlice';
import {toastSlice} from './slices/toastSlice';

export const rootReducer = combineSlices(
  backupSlice,
  conversationListSlice,
  discoverySlice,
  modelsSlice,
  onlineSlice,
  sessionSlice,
  settingsSlice,
  toastSlice,
);
