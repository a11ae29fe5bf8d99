import {isRejected} from '@reduxjs/toolkit';
import {isDiskFullError} from '../../database/errors';
import {toastRequested} from '../slices/toastSlice';
import type {StartListening} from '../types';

/** Tells the user about every exception that an async thunk does not handle itself. */
export function addFailureListeners(startListening: StartListening): void {
  startListening({
    predicate: action => isRejected(action),
    effect: ({error, meta}, {dispatch}) => {
      if (!meta.aborted && !meta.rejectedWithValue) {
        const textKey = isDiskFullError(error) ? 'common.diskFull' : 'common.actionFailed';
        dispatch(toastRequested({textKey, tone: 'error'}));
      }
    },
  });
}
