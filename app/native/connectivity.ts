import NetInfo from '@react-native-community/netinfo';
import type {Connectivity} from '../services/device';

export function createConnectivity(): Connectivity {
  // By default NetInfo polls a Google host. Without the poll, isInternetReachable is always false.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    subscribe(listener) {
      let wasConnected: boolean | null = null;
      // NetInfo also emits when only the details of the connection change.
      return NetInfo.addEventListener(state => {
        // An unknown state (null) does not block a request, which then reports its own failure.
        const isConnected = state.isConnected !== false;
        if (isConnected !== wasConnected) {
          wasConnected = isConnected;
          listener(isConnected);
        }
      });
    },
  };
}
