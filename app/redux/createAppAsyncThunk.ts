import {
  type AsyncThunk,
  type AsyncThunkPayloadCreator,
  createAsyncThunk,
  miniSerializeError,
} from '@reduxjs/toolkit';
import {getRootCause} from '../database/errors';
import type {AppServices} from '../services/appServices';
import type {AppDispatch, RootState} from './types';

interface ThunkConfig {
  state: RootState;
  dispatch: AppDispatch;
  extra: AppServices;
}

/** Creates a thunk for screens and listeners: it never rejects, and an exception becomes a toast. */
export function createAppAsyncThunk<Result, Argument = void>(
  typePrefix: string,
  run: AsyncThunkPayloadCreator<Result, Argument, ThunkConfig>,
): AsyncThunk<Result, Argument, ThunkConfig> {
  return createAsyncThunk<Result, Argument, ThunkConfig>(typePrefix, run, {
    serializeError: error => miniSerializeError(getRootCause(error)),
  });
}
