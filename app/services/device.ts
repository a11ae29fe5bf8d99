import type {Language} from '../domain/language';
import type {ThemeMode} from '../domain/settings';

export type Unsubscribe = () => void;

export interface Device {
  getAppVersion(): string;
  /** The supported language that ranks highest in the phone's settings, or English. */
  getLanguage(): Language;
  isLowPowerMode(): Promise<boolean>;
  setKeepAwake(isEnabled: boolean): void;
  /** Applies the theme to system UI such as the share sheet and the navigation bar. */
  setThemeMode(mode: ThemeMode): void;
  triggerHaptic(): void;
  copyText(text: string): void;
  /** Opens the system share sheet, and resolves when it no longer needs the presenting screen. */
  shareText(text: string): Promise<void>;
}

export interface Memory {
  getTotalBytes(): Promise<number>;
  /** Android's ActivityManager.MemoryInfo.lowMemory. Always false on iOS. */
  isLow(): Promise<boolean>;
  subscribeToWarnings(listener: () => void): Unsubscribe;
}

export interface Lifecycle {
  /** False on iOS, which refuses GPU work in the background. */
  allowsBackgroundInference: boolean;
  /** The iOS state `inactive`, which a system panel also causes, counts as the foreground. */
  subscribe(listener: (isInForeground: boolean) => void): Unsubscribe;
}

export interface Connectivity {
  /** Calls the listener with the current state soon after subscribing, and on each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

/** The platform keychain or keystore. */
export interface SearchKeyStore {
  readKey(): Promise<string | null>;
  writeKey(key: string): Promise<void>;
  deleteKey(): Promise<void>;
}
