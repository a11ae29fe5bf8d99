import {type InstalledModel, isInstalled} from '../../domain/model';
import type {RootState} from '../types';

/** Undefined only in a debug build that has no model. */
export function selectActiveModel(state: RootState): InstalledModel | undefined {
  return state.models.items.filter(isInstalled).find(model => model.isActive);
}

export function selectInstalledModel(
  state: RootState,
  modelId: string,
): InstalledModel | undefined {
  return state.models.items.filter(isInstalled).find(model => model.id === modelId);
}
