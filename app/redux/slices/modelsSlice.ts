import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {BUNDLED_MODEL_ID, type FailureReason, isInstalled, type Model} from '../../domain/model';

export type ImportFailureReason = FailureReason | 'insufficientStorage' | 'alreadyInstalled';

export type ImportStatus =
  | {type: 'idle' | 'picking'}
  | {type: 'copying'; fileName: string}
  | {type: 'failed'; reason: ImportFailureReason};

interface DownloadProgress {
  modelId: string;
  downloadedBytes: number;
  bytesPerSecond: number | null;
}

interface ModelsState {
  /** The models that are stored on the phone, in any state but `available`. */
  items: Model[];
  bytesPerSecondById: Record<string, number | null>;
  /** Null until it has been read. */
  freeBytes: number | null;
  importStatus: ImportStatus;
}

const initialState: ModelsState = {
  items: [],
  bytesPerSecondById: {},
  freeBytes: null,
  importStatus: {type: 'idle'},
};

/** Prefers the bundled model, which only a debug build lacks. */
function ensureActiveModel(models: Model[]): void {
  const fallback = models.find(({id}) => id === BUNDLED_MODEL_ID) ?? models.find(isInstalled);
  if (fallback && !models.some(model => model.isActive)) {
    fallback.isActive = true;
  }
}

function applyChanges(models: Model[], modelId: string, changes: Partial<Model>): void {
  const model = models.find(({id}) => id === modelId);
  if (model) {
    Object.assign(model, changes);
  }
}

export const modelsSlice = createSlice({
  name: 'models',
  initialState,
  reducers: {
    modelsLoaded(state, action: PayloadAction<Model[]>) {
      state.items = action.payload.map(model => ({...model}));
      ensureActiveModel(state.items);
    },
    /** Replaces a model with the same ID. */
    modelAdded(state, {payload}: PayloadAction<Model>) {
      const index = state.items.findIndex(({id}) => id === payload.id);
      state.items[index === -1 ? state.items.length : index] = {...payload};
      ensureActiveModel(state.items);
    },
    modelChanged(state, {payload}: PayloadAction<{modelId: string; changes: Partial<Model>}>) {
      applyChanges(state.items, payload.modelId, payload.changes);
      ensureActiveModel(state.items);
    },
    modelRemoved(state, action: PayloadAction<string>) {
      state.items = state.items.filter(({id}) => id !== action.payload);
      ensureActiveModel(state.items);
    },
    modelActivated(state, action: PayloadAction<string>) {
      for (const model of state.items) {
        model.isActive = model.id === action.payload;
      }
    },
    downloadProgressed(state, action: PayloadAction<DownloadProgress>) {
      const {modelId, downloadedBytes, bytesPerSecond} = action.payload;
      applyChanges(state.items, modelId, {downloadedBytes});
      state.bytesPerSecondById[modelId] = bytesPerSecond;
    },
    freeBytesRead(state, action: PayloadAction<number>) {
      state.freeBytes = action.payload;
    },
    importStatusChanged(state, action: PayloadAction<ImportStatus>) {
      state.importStatus = action.payload;
    },
  },
});

export const {
  modelsLoaded,
  modelAdded,
  modelChanged,
  modelRemoved,
  modelActivated,
  downloadProgressed,
  freeBytesRead,
  importStatusChanged,
} = modelsSlice.actions;
