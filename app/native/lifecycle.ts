import {AppState, Platform} from 'react-native';
import type {Lifecycle} from '../services/device';

export const lifecycle: Lifecycle = {
  allowsBackgroundInference: Platform.OS === 'android',

  subscribe(listener) {
    let wasInForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', state => {
      const isInForeground = state !== 'background';
      if (isInForeground !== wasInForeground) {
        wasInForeground = isInForeground;
        listener(isInForeground);
      }
    });
    return () => subscription.remove();
  },
};
