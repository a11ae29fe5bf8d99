import {memoryMonitorModule, trimMemoryEvents} from '../../test/native/androidModules';
import {memory} from './memory.android';

jest.mock('react-native-device-info', () => ({getTotalMemory: async () => 6_000_000_000}));

test('reports the low-memory flag of ActivityManager', async () => {
  memoryMonitorModule.isLowMemory.mockResolvedValueOnce(true);

  expect(await memory.isLow()).toBe(true);
});

test.each([10, 15])('forwards trim level %i as a warning', level => {
  const listener = jest.fn();
  memory.subscribeToWarnings(listener);

  trimMemoryEvents.emit('trim', level);

  expect(listener).toHaveBeenCalledTimes(1);
});

test.each([5, 20, 40, 60, 80])('ignores trim level %i', level => {
  const listener = jest.fn();
  memory.subscribeToWarnings(listener);

  trimMemoryEvents.emit('trim', level);

  expect(listener).not.toHaveBeenCalled();
});

test('forwards nothing after the listener unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = memory.subscribeToWarnings(listener);
  unsubscribe();

  trimMemoryEvents.emit('trim', 15);

  expect(listener).not.toHaveBeenCalled();
});
