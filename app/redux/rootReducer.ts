import {combineSlices} from '@reduxjs/toolkit';
import {backupSlice} from './slices/backupSlice';
import {chatSlice} from './slices/chatSlice';
import {composerSlice} from './slices/composerSlice';
import {conversationListSlice} from './slices/conversationListSlice';
import {discoverySlice} from './slices/discoverySlice';
import {engineSlice} from './slices/engineSlice';
import {generationSlice} from './slices/generationSlice';
import {modelsSlice} from './slices/modelsSlice';
import {onlineSlice} from './slices/onlineSlice';
import {sessionSlice} from './slices/sessionSlice';
import {settingsSlice} from './slices/settingsSlice';
import {summarySlice} from './slices/summarySlice';
import {toastSlice} from './slices/toastSlice';

export const rootReducer = combineSlices(
  backupSlice,
  chatSlice,
  composerSlice,
  conversationListSlice,
  discoverySlice,
  engineSlice,
  generationSlice,
  modelsSlice,
  onlineSlice,
  sessionSlice,
  settingsSlice,
  summarySlice,
  toastSlice,
);
