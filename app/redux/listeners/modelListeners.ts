import {isAnyOf} from '@reduxjs/toolkit';
import {selectCanDownload} from '../selectors/modelSelectors';
import {discoveryInterrupted} from '../slices/discoverySlice';
import {downloadProgressed} from '../slices/modelsSlice';
import {foregroundChanged} from '../slices/sessionSlice';
import {downloadModel, pauseDownload, resumeDownloads} from '../thunks/downloadThunks';
import {importModel} from '../thunks/importModel';
import {deleteModel, readFreeBytes} from '../thunks/modelThunks';
import type {RootState, StartListening} from '../types';

/** The system suspends a background app's transfers, so returning to the foreground also resumes. */
function selectCanResume(state: RootState): boolean {
  return selectCanDownload(state) && state.session.isInForeground;
}

export function addModelListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectCanDownload(previousState) && !selectCanDownload(state),
    effect: (_action, {dispatch, getState}) => {
      dispatch(discoveryInterrupted());
      for (const model of getState().models.items.filter(({state}) => state === 'downloading')) {
        dispatch(pauseDownload({modelId: model.id, pauseReason: 'interrupted'}));
      }
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      !selectCanResume(previousState) && selectCanResume(state),
    effect: (_action, {dispatch}) => {
      dispatch(resumeDownloads());
    },
  });

  startListening({
    matcher: isAnyOf(
      foregroundChanged,
      downloadProgressed,
      downloadModel.settled,
      importModel.settled,
      deleteModel.settled,
    ),
    effect: (_action, {dispatch}) => {
      dispatch(readFreeBytes());
    },
  });
}
