import {createTestServices, restartServices, startTestStore} from '../../../test/testServices';
import {DEFAULT_SETTINGS} from '../../domain/settings';
import {changeSettings, resetSettings} from './settingsThunks';

/** The demo model's suggested context size on this device is 1536. */
function createLowMemoryServices() {
  const services = createTestServices();
  services.memory.totalBytes = 4 * 2 ** 30;
  return services;
}

async function readSettingsAfterRestart(services) {
  const {store} = await startTestStore({services: restartServices(services), isFirstLaunch: true});
  return store.getState().settings;
}

const MIN_VALUES = {
  textSize: 12,
  maxNewTokens: 64,
  contextSize: 512,
  temperature: 0,
  topP: 0.05,
  topK: 1,
  repeatPenalty: 1,
};
const MAX_VALUES = {
  textSize: 24,
  maxNewTokens: 2048,
  contextSize: 16384,
  temperature: 2,
  topP: 1,
  topK: 200,
  repeatPenalty: 1.5,
};

test.each([
  ['minimum', MIN_VALUES],
  ['maximum', MAX_VALUES],
])('keeps every slider at its %s after a restart', async (_, values) => {
  const {store, services} = await startTestStore({services: createLowMemoryServices()});

  await store.dispatch(changeSettings(values));

  expect(await readSettingsAfterRestart(services)).toMatchObject(values);
});

test.each([
  ['textSize', 17.6, 18],
  ['maxNewTokens', 700.5, 704],
  ['contextSize', 3000.7, 3072],
  ['temperature', 0.73, 0.75],
  ['topP', 0.5499, 0.55],
  ['topK', 33.3, 33],
  ['repeatPenalty', 1.234, 1.23],
])('stores %s at the fractional position %d as %d', async (name, value, expectedValue) => {
  const {store, services} = await startTestStore();

  await store.dispatch(changeSettings({[name]: value}));

  expect(await readSettingsAfterRestart(services)).toMatchObject({[name]: expectedValue});
});

test('chooses the context size from the device memory on first launch', async () => {
  const {store} = await startTestStore({services: createLowMemoryServices(), isFirstLaunch: true});

  expect(store.getState().settings.contextSize).toBe(1536);
});

test('resets to the defaults for the device, and keeps disclaimerSeen', async () => {
  const {store, services} = await startTestStore({
    services: createLowMemoryServices(),
    settings: {...MAX_VALUES, searchEnabled: true, themeMode: 'dark', language: 'da'},
  });

  await store.dispatch(resetSettings());

  expect(await readSettingsAfterRestart(services)).toEqual({
    ...DEFAULT_SETTINGS,
    contextSize: 1536,
    disclaimerSeen: true,
  });
});
