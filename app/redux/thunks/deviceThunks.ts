import {createAppAsyncThunk} from '../createAppAsyncThunk';
import {toastRequested} from '../slices/toastSlice';
import type {AppThunk} from '../types';

export function copyText(text: string): AppThunk {
  return (dispatch, _getState, {device}) => {
    device.copyText(text);
    dispatch(toastRequested({textKey: 'common.copied', tone: 'success'}));
  };
}

export function triggerHaptic(): AppThunk {
  return (_dispatch, _getState, {device}) => device.triggerHaptic();
}

export const shareText = createAppAsyncThunk('device/shareText', (text: string, {extra}) =>
  extra.device.shareText(text),
);
