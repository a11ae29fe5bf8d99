// Registers a mock of NetInfo's native module, so that the library's own JavaScript runs.
// Import it before the code that uses NetInfo.
import {DeviceEventEmitter, NativeModules} from 'react-native';

NativeModules.RNCNetInfo = {
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getCurrentState: async () => ({type: 'wifi', isConnected: true, details: {}}),
};

export function emitNetworkState(type: 'wifi' | 'cellular' | 'none'): void {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
    type,
    isConnected: type !== 'none',
    details: {},
  });
}
