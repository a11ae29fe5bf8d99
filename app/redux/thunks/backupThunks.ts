import {formatISO} from 'date-fns/formatISO';
import {isDiskFullError} from '../../database/errors';
import {BackupError} from '../../domain/backup/backupError';
import {assertWithinLimit, MAX_BACKUP_BYTES} from '../../domain/backup/backupFormat';
import {parseConversation} from '../../domain/backup/parseBackup';
import type {RestoreReport} from '../../domain/backup/restoreRules';
import type {BackupJob} from '../../services/backup/backupJob';
import {readBackupFile, validateBackupFile} from '../../services/backup/readBackupFile';
import {restoreConversation} from '../../services/backup/restoreConversation';
import {writeBackupFile} from '../../services/backup/writeBackupFile';
import {TEMPORARY_DIRECTORY} from '../../services/fileSystem';
import {createAppAsyncThunk} from '../createAppAsyncThunk';
import {
  backupEnded,
  type BackupFailure,
  type BackupPhase,
  backupProgressed,
  type BackupResult,
} from '../slices/backupSlice';
import type {AppThunk} from '../types';

const RESTORE_PATH = `${TEMPORARY_DIRECTORY}/restore.json`;

/** Resolves to null when the user cancels the system's dialog. */
type Operation = AppThunk<Promise<BackupResult | null>>;

function classifyFailure(error: unknown): BackupFailure {
  if (error instanceof BackupError) {
    return error.code;
  }
  return isDiskFullError(error) ? 'diskFull' : 'unknown';
}

/** Enters the phase, and returns a job that reports its progress to the store. */
function startPhase(phase: BackupPhase, path: string): AppThunk<BackupJob> {
  return (dispatch, getState, {database, fileSystem}) => {
    dispatch(backupProgressed({phase, fraction: 0}));
    return {
      database,
      fileSystem,
      path,
      onProgress(exactFraction) {
        const fraction = Math.floor(exactFraction * 100) / 100;
        if (fraction !== getState().backup.progress?.fraction) {
          dispatch(backupProgressed({phase, fraction}));
        }
      },
    };
  };
}

function saveBackup(path: string): Operation {
  return async (dispatch, _getState, {documentPicker}) => {
    try {
      const backup = await writeBackupFile(dispatch(startPhase('writing', path)));
      const answer = await documentPicker.saveDocument(path, 'application/json');
      return answer === 'saved' ? {kind: 'saved', ...backup} : null;
    } catch (error) {
      return {kind: 'notSaved', failure: classifyFailure(error)};
    }
  };
}

function restorePickedBackup(copyLabel: string): Operation {
  return async (dispatch, _getState, {database, documentPicker}) => {
    const report: RestoreReport = {added: 0, skipped: 0, copied: 0};
    try {
      dispatch(backupProgressed({phase: 'choosing', fraction: 0}));
      const pickedDocument = await documentPicker.pickDocument();
      if (!pickedDocument) {
        return null;
      }
      assertWithinLimit(pickedDocument.sizeBytes ?? 0, MAX_BACKUP_BYTES);
      await documentPicker.copyDocument(pickedDocument, RESTORE_PATH);
      await validateBackupFile(dispatch(startPhase('checking', RESTORE_PATH)));
      await readBackupFile(dispatch(startPhase('restoring', RESTORE_PATH)), async bytes => {
        const outcome = await restoreConversation(database, parseConversation(bytes), copyLabel);
        report[outcome] += 1;
      });
      return {kind: 'restored', report};
    } catch (error) {
      const failure = classifyFailure(error);
      return report.added + report.copied > 0
        ? {kind: 'partlyRestored', report, failure}
        : {kind: 'notRestored', failure};
    }
  };
}

/** Does nothing while another operation runs. Deletes temporaryPath afterwards. */
function runExclusively(operation: Operation, temporaryPath: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, {fileSystem}) => {
    if (getState().backup.progress) {
      return;
    }
    const result = await dispatch(operation);
    await fileSystem.deletePath(temporaryPath).finally(() => dispatch(backupEnded(result)));
  };
}

export const backUpConversations = createAppAsyncThunk('backup/save', (_: void, {dispatch}) => {
  const date = formatISO(Date.now(), {representation: 'date'});
  const path = `${TEMPORARY_DIRECTORY}/passiar-${date}.json`;
  return dispatch(runExclusively(saveBackup(path), path));
});

/** copyLabel ends the title of each conversation that is restored as a copy. */
export const restoreConversations = createAppAsyncThunk(
  'backup/restore',
  ({copyLabel}: {copyLabel: string}, {dispatch}) =>
    dispatch(runExclusively(restorePickedBackup(copyLabel), RESTORE_PATH)),
);
