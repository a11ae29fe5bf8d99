import type {Language} from '../../app/domain/language';
import type {ThemeMode} from '../../app/domain/settings';
import type {
  Connectivity,
  Device,
  Lifecycle,
  Memory,
  SearchKeyStore,
  Unsubscribe,
} from '../../app/services/device';

class Emitter<Value = void> {
  private readonly listeners = new Set<(value: Value) => void>();

  subscribe(listener: (value: Value) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  protected emit(value: Value): void {
    this.listeners.forEach(listener => listener(value));
  }
}

export class FakeDevice implements Device {
  language: Language = 'en';
  hasLowPowerMode = false;
  isKeptAwake = false;
  themeMode: ThemeMode = 'system';
  hapticCount = 0;
  clipboardText = '';
  readonly sharedTexts: string[] = [];

  getAppVersion(): string {
    return '1.0.0';
  }

  getLanguage(): Language {
    return this.language;
  }

  async isLowPowerMode(): Promise<boolean> {
    return this.hasLowPowerMode;
  }

  setKeepAwake(isEnabled: boolean): void {
    this.isKeptAwake = isEnabled;
  }

  setThemeMode(mode: ThemeMode): void {
    this.themeMode = mode;
  }

  triggerHaptic(): void {
    this.hapticCount += 1;
  }

  copyText(text: string): void {
    this.clipboardText = text;
  }

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }
}

export class FakeMemory extends Emitter implements Memory {
  totalBytes = 8 * 2 ** 30;
  hasLowMemory = false;

  async getTotalBytes(): Promise<number> {
    return this.totalBytes;
  }

  async isLow(): Promise<boolean> {
    return this.hasLowMemory;
  }

  subscribeToWarnings(listener: () => void): Unsubscribe {
    return this.subscribe(listener);
  }

  emitWarning(): void {
    this.emit();
  }
}

export class FakeLifecycle extends Emitter<boolean> implements Lifecycle {
  allowsBackgroundInference = false;

  setForeground(isInForeground: boolean): void {
    this.emit(isInForeground);
  }
}

export class FakeConnectivity extends Emitter<boolean> implements Connectivity {
  isConnected = true;

  override subscribe(listener: (isConnected: boolean) => void): Unsubscribe {
    // netinfo reports the current state asynchronously.
    void Promise.resolve().then(() => listener(this.isConnected));
    return super.subscribe(listener);
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.emit(isConnected);
  }
}

export class FakeSearchKeyStore implements SearchKeyStore {
  key: string | null = null;

  async readKey(): Promise<string | null> {
    return this.key;
  }

  async writeKey(key: string): Promise<void> {
    this.key = key;
  }

  async deleteKey(): Promise<void> {
    this.key = null;
  }
}
