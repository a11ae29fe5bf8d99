import type {Language} from './language';

export const THEME_MODES = ['system', 'light', 'dark'] as const;
export type ThemeMode = (typeof THEME_MODES)[number];

export interface SamplingSettings {
  temperature: number;
  topP: number;
  topK: number;
  repeatPenalty: number;
}

export interface Settings extends SamplingSettings {
  textSize: number;
  maxNewTokens: number;
  contextSize: number;
  discoveryEnabled: boolean;
  searchEnabled: boolean;
  crashReportsEnabled: boolean;
  disclaimerSeen: boolean;
  showSummaryWhileGenerating: boolean;
  themeMode: ThemeMode;
  language: Language | 'system';
}

/** The context that the bundled model was trained with. Larger sizes are experimental. */
export const STANDARD_CONTEXT_SIZE = 4096;
export const MIN_CONTEXT_SIZE = 512;
export const CONTEXT_SIZES = [512, 1024, 1536, 2048, 3072, 4096, 6144, 8192, 12288, 16384];

export const SETTING_RANGES = {
  textSize: {min: 12, max: 24, step: 1},
  maxNewTokens: {min: 64, max: 2048, step: 64},
  temperature: {min: 0, max: 2, step: 0.05},
  topP: {min: 0.05, max: 1, step: 0.05},
  topK: {min: 1, max: 200, step: 1},
  repeatPenalty: {min: 1, max: 1.5, step: 0.01},
};

/** First launch and Reset replace contextSize with the size that suits the device's memory. */
export const DEFAULT_SETTINGS: Settings = {
  textSize: 16,
  maxNewTokens: 512,
  contextSize: STANDARD_CONTEXT_SIZE,
  temperature: 0.6,
  topP: 0.9,
  topK: 40,
  repeatPenalty: 1.1,
  discoveryEnabled: false,
  searchEnabled: false,
  crashReportsEnabled: false,
  disclaimerSeen: false,
  showSummaryWhileGenerating: true,
  themeMode: 'system',
  language: 'system',
};

type RangedSettingName = keyof typeof SETTING_RANGES;

function snapToRange(name: RangedSettingName, value: number): number {
  const {min, max, step} = SETTING_RANGES[name];
  const snappedValue = Number((Math.round(value / step) * step).toFixed(2));
  return Math.min(max, Math.max(min, snappedValue));
}

function findNearestContextSize(contextSize: number): number {
  return CONTEXT_SIZES.reduce((nearest, size) =>
    Math.abs(size - contextSize) < Math.abs(nearest - contextSize) ? size : nearest,
  );
}

/** Moves each number to its nearest legal value. Native sliders report 32-bit floats. */
export function normalizeSettings(changes: Partial<Settings>): Partial<Settings> {
  const normalizedChanges = {...changes};
  for (const name of Object.keys(SETTING_RANGES) as RangedSettingName[]) {
    const value = changes[name];
    if (value !== undefined) {
      normalizedChanges[name] = snapToRange(name, value);
    }
  }
  if (changes.contextSize !== undefined) {
    normalizedChanges.contextSize = findNearestContextSize(changes.contextSize);
  }
  return normalizedChanges;
}

export function getSamplingSettings({
  temperature,
  topP,
  topK,
  repeatPenalty,
}: Settings): SamplingSettings {
  return {temperature, topP, topK, repeatPenalty};
}
