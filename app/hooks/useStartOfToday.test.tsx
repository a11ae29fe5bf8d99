import {act, renderHook} from '@testing-library/react-native';
import {Provider} from 'react-redux';
import {startTestStore} from '../../test/testServices';
import {foregroundChanged} from '../redux/slices/sessionSlice';
import {useStartOfToday} from './useStartOfToday';

async function renderAtTime(localTime: string) {
  const {store} = await startTestStore();
  jest.useFakeTimers({now: Date.parse(localTime)});
  const {result} = renderHook(useStartOfToday, {
    wrapper: ({children}) => <Provider store={store}>{children}</Provider>,
  });
  return {store, result};
}

afterEach(() => jest.useRealTimers());

test('changes at midnight', async () => {
  const {result} = await renderAtTime('2026-03-31T23:59:59');

  act(() => jest.advanceTimersByTime(1000));

  expect(result.current).toBe(Date.parse('2026-04-01T00:00'));
});

test('changes when the app returns to the foreground on a later day', async () => {
  const {store, result} = await renderAtTime('2026-03-31T12:00');
  act(() => void store.dispatch(foregroundChanged(false)));
  jest.setSystemTime(Date.parse('2026-04-03T08:00'));

  act(() => void store.dispatch(foregroundChanged(true)));

  expect(result.current).toBe(Date.parse('2026-04-03T00:00'));
});
