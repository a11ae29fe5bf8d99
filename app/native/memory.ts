import {AppState} from 'react-native';
import {getTotalMemory} from 'react-native-device-info';
import type {Memory} from '../services/device';

/** iOS reports memory pressure only as a warning. */
export const memory: Memory = {
  getTotalBytes: getTotalMemory,
  isLow: async () => false,

  subscribeToWarnings(listener) {
    const subscription = AppState.addEventListener('memoryWarning', listener);
    return () => subscription.remove();
  },
};
