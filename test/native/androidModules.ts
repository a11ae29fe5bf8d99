// Registers mocks of the app's Kotlin modules. Import it before the code that uses them.
import {EventEmitter} from 'node:events';
import {NativeModules} from 'react-native';

export const trimMemoryEvents = new EventEmitter();

export const memoryMonitorModule = {
  isLowMemory: jest.fn(async () => false),
  onTrimMemory(listener: (level: number) => void): {remove(): void} {
    trimMemoryEvents.on('trim', listener);
    return {remove: () => trimMemoryEvents.off('trim', listener)};
  },
};

export const fileShareModule = {shareFile: jest.fn(async () => {})};

NativeModules.MemoryMonitorAndroid = memoryMonitorModule;
NativeModules.FileShareAndroid = fileShareModule;
