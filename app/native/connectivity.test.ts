import {emitNetworkState} from '../../test/native/netInfoModule';
import {createConnectivity} from './connectivity';

async function subscribeListener() {
  const listener = jest.fn();
  const unsubscribe = createConnectivity().subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
  return {listener, unsubscribe};
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(global, 'fetch').mockResolvedValue({status: 204});
});

test('reports the current state after subscribing', async () => {
  const {listener} = await subscribeListener();

  expect(listener.mock.calls).toEqual([[true]]);
});

test('reports a lost connection', async () => {
  const {listener} = await subscribeListener();

  emitNetworkState('none');

  expect(listener).toHaveBeenLastCalledWith(false);
});

test('ignores a change of network type', async () => {
  const {listener} = await subscribeListener();

  emitNetworkState('cellular');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('reports nothing after the listener unsubscribes', async () => {
  const {listener, unsubscribe} = await subscribeListener();
  unsubscribe();

  emitNetworkState('none');

  expect(listener).not.toHaveBeenCalledWith(false);
});

test('sends no reachability request', async () => {
  await subscribeListener();

  await jest.advanceTimersByTimeAsync(120_000);

  expect(global.fetch).not.toHaveBeenCalled();
});
