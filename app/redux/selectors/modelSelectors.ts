import {createSelector} from '@reduxjs/toolkit';
import {BUNDLED_MODEL_ID, type InstalledModel, isInstalled, type Model} from '../../domain/model';
import {isSameModel} from '../../domain/models/discovery';
import {computeMissingBytes} from '../../domain/models/download';
import {getModelFit, type ModelFit} from '../../domain/models/modelFit';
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

export function selectStoredModel(state: RootState, modelId: string): Model | undefined {
  return state.models.items.find(model => model.id === modelId);
}

export function selectListedModel(state: RootState, modelId: string): Model | undefined {
  return state.discovery.result?.entries.find(model => model.id === modelId);
}

/** The discovered entries, each replaced by its stored model where one exists. */
export const selectDiscoveredModels = createSelector(
  [(state: RootState) => state.discovery.result, (state: RootState) => state.models.items],
  (result, storedModels): Model[] =>
    (result?.entries ?? []).map(
      entry => storedModels.find(model => isSameModel(model, entry)) ?? entry,
    ),
);

/** Null in a debug build without a bundled model, which accepts any family. */
export function selectFamilyArchitecture(state: RootState): string | null {
  return selectInstalledModel(state, BUNDLED_MODEL_ID)?.metadata.architecture ?? null;
}

/** Until a model's header has been read, the bundled model's shape substitutes for its own. */
export function selectModelFit(state: RootState, model: Model): ModelFit | null {
  const metadata = model.metadata ?? selectInstalledModel(state, BUNDLED_MODEL_ID)?.metadata;
  if (!metadata) {
    return null;
  }
  const {settings, session} = state;
  return getModelFit({...model, metadata}, settings.contextSize, session.totalMemoryBytes);
}

export function selectCanDownload({session, settings}: RootState): boolean {
  return session.startup === 'ready' && session.isConnected && settings.discoveryEnabled;
}

export function selectUsedBytes(state: RootState): number {
  return state.models.items.reduce((sum, model) => sum + model.downloadedBytes, 0);
}

export function selectMissingBytes({models}: RootState, addedBytes: number): number {
  return models.freeBytes === null
    ? 0
    : computeMissingBytes(addedBytes, models.items, models.freeBytes);
}

export function selectIsImporting({models}: RootState): boolean {
  return models.importStatus.type === 'picking' || models.importStatus.type === 'copying';
}
