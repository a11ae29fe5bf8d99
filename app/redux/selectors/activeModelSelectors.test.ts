import {startTestStore} from '../../../test/testServices';
import {BUNDLED_MODEL_ID} from '../../domain/model';
import {engineStatusChanged, fallbackEnabled} from '../slices/engineSlice';
import {selectGpuUsage} from './activeModelSelectors';

test.each([
  [{allowGpu: true, usesGpu: true}, 'used'],
  [{allowGpu: true, usesGpu: false}, 'unused'],
  [{allowGpu: false, usesGpu: false}, 'safeMode'],
])('reports the GPU usage of a load with %j as %s', async (load, expectedUsage) => {
  const {store} = await startTestStore();

  store.dispatch(engineStatusChanged({kind: 'ready', modelId: BUNDLED_MODEL_ID, ...load}));

  expect(selectGpuUsage(store.getState())).toBe(expectedUsage);
});

test('reports safe mode before the model is loaded', async () => {
  const {store} = await startTestStore();

  store.dispatch(fallbackEnabled({modelId: BUNDLED_MODEL_ID, contextSize: 2048}));

  expect(selectGpuUsage(store.getState())).toBe('safeMode');
});
