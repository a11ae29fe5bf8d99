import {EventEmitter} from 'node:events';
import {AppState} from 'react-native';

/** Connects the Jest preset's AppState mock to the returned emitter. */
export function mockAppStateEvents(): EventEmitter {
  const emitter = new EventEmitter();
  jest.mocked(AppState.addEventListener).mockImplementation((eventName, listener) => {
    emitter.on(eventName, listener);
    return {remove: () => emitter.off(eventName, listener)};
  });
  return emitter;
}
