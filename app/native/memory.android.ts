import {getTotalMemory} from 'react-native-device-info';
import type {Memory} from '../services/device';
import MemoryMonitor from './specs/NativeMemoryMonitorAndroid';

// Levels of ComponentCallbacks2. The higher ones only mean that the app is in the background.
const TRIM_MEMORY_RUNNING_LOW = 10;
const TRIM_MEMORY_RUNNING_CRITICAL = 15;

/** AppState emits no memoryWarning on Android. */
export const memory: Memory = {
  getTotalBytes: getTotalMemory,
  isLow: () => MemoryMonitor.isLowMemory(),

  subscribeToWarnings(listener) {
    const subscription = MemoryMonitor.onTrimMemory(level => {
      if (level === TRIM_MEMORY_RUNNING_LOW || level === TRIM_MEMORY_RUNNING_CRITICAL) {
        listener();
      }
    });
    return () => subscription.remove();
  },
};
