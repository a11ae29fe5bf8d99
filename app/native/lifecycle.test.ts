import {mockAppStateEvents} from '../../test/native/appState';
import {lifecycle} from './lifecycle';

function subscribeListener() {
  const appState = mockAppStateEvents();
  const listener = jest.fn();
  const unsubscribe = lifecycle.subscribe(listener);
  const emitStates = (...states) => states.forEach(state => appState.emit('change', state));
  return {listener, unsubscribe, emitStates};
}

test('does not allow background inference on iOS', () => {
  expect(lifecycle.allowsBackgroundInference).toBe(false);
});

test('reports each change between foreground and background once', () => {
  const {listener, emitStates} = subscribeListener();

  emitStates('inactive', 'background', 'inactive', 'active');

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('ignores the inactive state that a system panel causes', () => {
  const {listener, emitStates} = subscribeListener();

  emitStates('inactive', 'active');

  expect(listener).not.toHaveBeenCalled();
});

test('reports nothing after the listener unsubscribes', () => {
  const {listener, unsubscribe, emitStates} = subscribeListener();
  unsubscribe();

  emitStates('background');

  expect(listener).not.toHaveBeenCalled();
});
