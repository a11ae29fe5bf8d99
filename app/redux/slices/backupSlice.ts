import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {BackupErrorCode} from '../../domain/backup/backupError';
import type {RestoreReport} from '../../domain/backup/restoreRules';
import type {WrittenBackup} from '../../services/backup/writeBackupFile';

export type BackupPhase = 'writing' | 'choosing' | 'checking' | 'restoring';

export interface BackupProgress {
  phase: BackupPhase;
  /** From 0 to 1, in steps of 0.01. */
  fraction: number;
}

export type BackupFailure = BackupErrorCode | 'diskFull' | 'unknown';

export type BackupResult =
  | ({kind: 'saved'} & WrittenBackup)
  | {kind: 'notSaved' | 'notRestored'; failure: BackupFailure}
  | {kind: 'restored'; report: RestoreReport}
  | {kind: 'partlyRestored'; report: RestoreReport; failure: BackupFailure};

interface BackupState {
  /** Null unless a backup or a restore is running. */
  progress: BackupProgress | null;
  /** Null while one is running, and after a cancellation. */
  result: BackupResult | null;
}

const initialState: BackupState = {progress: null, result: null};

export const backupSlice = createSlice({
  name: 'backup',
  initialState,
  reducers: {
    backupProgressed(_state, action: PayloadAction<BackupProgress>) {
      return {progress: action.payload, result: null};
    },
    backupEnded(_state, action: PayloadAction<BackupResult | null>) {
      return {progress: null, result: action.payload};
    },
    backupResultDismissed(state) {
      state.result = null;
    },
  },
});

export const {backupProgressed, backupEnded, backupResultDismissed} = backupSlice.actions;
