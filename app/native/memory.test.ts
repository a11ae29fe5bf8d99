import {mockAppStateEvents} from '../../test/native/appState';
import {memory} from './memory';

jest.mock('react-native-device-info', () => ({getTotalMemory: async () => 6_000_000_000}));

test('reports the total memory', async () => {
  expect(await memory.getTotalBytes()).toBe(6_000_000_000);
});

test('forwards memory warnings until the listener unsubscribes', () => {
  const appState = mockAppStateEvents();
  const listener = jest.fn();
  const unsubscribe = memory.subscribeToWarnings(listener);

  appState.emit('memoryWarning');
  unsubscribe();
  appState.emit('memoryWarning');

  expect(listener).toHaveBeenCalledTimes(1);
});
