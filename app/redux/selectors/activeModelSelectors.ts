import type {RootState} from '../types';
import {selectLoadTarget} from './engineSelectors';
import {selectActiveModel} from './modelSelectors';

/** The context that a new chat gets: the setting, lowered by a memory warning or by safe mode. */
export function selectActiveContextSize(state: RootState): number {
  const model = selectActiveModel(state);
  return model ? selectLoadTarget(state, model).contextSize : state.settings.contextSize;
}

/** True after a load of the active model ended the process. */
export function selectIsSafeMode(state: RootState): boolean {
  const model = selectActiveModel(state);
  return model !== undefined && !selectLoadTarget(state, model).allowGpu;
}

/** Only a completed load shows whether the device offers its GPU. */
export function selectGpuUsage(state: RootState): 'used' | 'unused' | 'safeMode' | 'unknown' {
  const {status} = state.engine;
  if (status.kind !== 'ready') {
    return selectIsSafeMode(state) ? 'safeMode' : 'unknown';
  }
  if (!status.allowGpu) {
    return 'safeMode';
  }
  return status.usesGpu ? 'used' : 'unused';
}
