import type {AppThunk} from '../types';

export function getAppVersion(): AppThunk<string> {
  return (_dispatch, _getState, {device}) => device.getAppVersion();
}
