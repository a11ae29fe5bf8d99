import {suggestContextSize} from './memory';
import type {InstalledModel} from './model';
import {DEFAULT_SETTINGS, type Settings} from './settings';

/** The defaults, with the context size that suits the model on this device. */
export function createDefaultSettings(
  model: InstalledModel | undefined,
  totalMemoryBytes: number,
): Settings {
  return model
    ? {...DEFAULT_SETTINGS, contextSize: suggestContextSize(model, totalMemoryBytes)}
    : DEFAULT_SETTINGS;
}
