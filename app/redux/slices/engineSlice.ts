import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {LoadedModel} from '../../services/inference/modelSession';

export type LoadFailure =
  | {cause: 'noModel' | 'loadFailed' | 'outOfMemory'}
  | {cause: 'insufficientStorage'; requiredBytes: number};

export type EngineStatus =
  | {kind: 'unloaded'}
  /** Android copies the bundled model out of the app once. */
  | {kind: 'copying'}
  | {kind: 'loading'; fraction: number}
  | ({kind: 'ready'} & LoadedModel)
  | {kind: 'failed'; modelId: string; contextSize: number; failure: LoadFailure};

/** `lowMemory`: a warning halved the context. `safeMode`: a load ended the process. */
export type EngineNotice = 'lowMemory' | 'safeMode';

interface EngineState {
  status: EngineStatus;
  /** The largest context for the rest of this session. */
  sessionContextSize: number | null;
  lastMemoryWarningAt: number | null;
  /** By model ID. These models load on the CPU with at most this context. */
  fallbackContextSizes: Record<string, number>;
  notice: EngineNotice | null;
}

const initialState: EngineState = {
  status: {kind: 'unloaded'},
  sessionContextSize: null,
  lastMemoryWarningAt: null,
  fallbackContextSizes: {},
  notice: null,
};

export const engineSlice = createSlice({
  name: 'engine',
  initialState,
  reducers: {
    engineStatusChanged(state, action: PayloadAction<EngineStatus>) {
      state.status = action.payload;
    },
    contextLowered(state, action: PayloadAction<{contextSize: number; warnedAt: number}>) {
      state.sessionContextSize = action.payload.contextSize;
      state.lastMemoryWarningAt = action.payload.warnedAt;
      state.notice = 'lowMemory';
    },
    fallbackEnabled(state, action: PayloadAction<{modelId: string; contextSize: number}>) {
      state.fallbackContextSizes[action.payload.modelId] = action.payload.contextSize;
      state.notice = 'safeMode';
    },
    engineLimitsCleared(state) {
      state.sessionContextSize = null;
      state.fallbackContextSizes = {};
      state.notice = null;
    },
    engineNoticeDismissed(state) {
      state.notice = null;
    },
  },
});

export const {
  engineStatusChanged,
  contextLowered,
  fallbackEnabled,
  engineLimitsCleared,
  engineNoticeDismissed,
} = engineSlice.actions;
