import {setUpStandIn} from '../../../dev/standIn/setUpStandIn';
import {DEMO_MANIFEST} from '../../../test/fakes/fakeBundledModel';
import {createDiscoveryServices, startDiscoveryStore} from '../../../test/modelStore';
import {startTestStore} from '../../../test/testServices';
import {selectDiscoveredModels} from '../selectors/modelSelectors';
import {discoverModels, discoverModelsIfNeeded} from './discoveryThunks';

const CATALOG_FILE_NAMES = ['demo-model-q8_0.gguf', 'demo-model-q2_k.gguf'];
const HUB_FILE_NAMES = ['demo-model-q5_k_m.gguf', 'demo-model-q4_0.gguf'];
const standIn = setUpStandIn();

function listFileNames(store) {
  return selectDiscoveredModels(store.getState()).map(model => model.fileName);
}

test('lists the catalog and every page of the hub', async () => {
  const {store} = await startDiscoveryStore(standIn);

  expect(listFileNames(store)).toEqual([...CATALOG_FILE_NAMES, ...HUB_FILE_NAMES]);
});

test('makes no request with discovery off', async () => {
  const {store} = await startTestStore({services: await createDiscoveryServices(standIn)});

  await store.dispatch(discoverModels());

  expect(await standIn.listRequests()).toEqual([]);
});

test('contacts only the configured source', async () => {
  const services = await createDiscoveryServices(standIn);
  services.addresses.hubUrl = null;
  const {store} = await startTestStore({services, settings: {discoveryEnabled: true}});

  await store.dispatch(discoverModels());

  expect(await standIn.listRequests()).toMatchObject([{path: '/catalog/models.json'}]);
});

test.each([
  ['drops the connection', {type: 'drop'}],
  ['answers 500', {type: 'respond', statusCode: 500}],
  ['answers with HTML', {type: 'respond', statusCode: 200, body: '<html>'}],
  ['exceeds the size limit', {type: 'respond', statusCode: 200, body: ['x'.repeat(3e6)]}],
])('lists the hub when the catalog %s', async (_name, fault) => {
  await standIn.addFault({path: '/models.json', ...fault});

  const {store} = await startDiscoveryStore(standIn);

  expect(listFileNames(store)).toEqual(HUB_FILE_NAMES);
  expect(store.getState().discovery.result.failures).toEqual([
    {source: 'catalog', reason: 'unavailable'},
  ]);
});

test('recognises the rate limit of the hub', async () => {
  const headers = {'X-RateLimit-Remaining': '0'};
  await standIn.addFault({path: '/repos/', type: 'respond', statusCode: 403, headers});

  const {store} = await startDiscoveryStore(standIn);

  expect(store.getState().discovery.result.failures).toEqual([
    {source: 'hub', reason: 'rateLimited'},
  ]);
});

test('shows an entry with the SHA-256 of the bundled model as that model', async () => {
  const body = [{...DEMO_MANIFEST, ...DEMO_MANIFEST.metadata, id: 'same-file'}];
  await standIn.addFault({path: '/models.json', type: 'respond', statusCode: 200, body});

  const {store} = await startDiscoveryStore(standIn);

  expect(selectDiscoveredModels(store.getState())[0]).toMatchObject({source: 'bundled'});
});

test('reuses a complete result', async () => {
  const {store} = await startDiscoveryStore(standIn);

  store.dispatch(discoverModelsIfNeeded());

  expect(store.getState().discovery.requestId).toBeNull();
});

test('keeps the previous result when the phone goes offline during a refresh', async () => {
  const {store, connectivity} = await startDiscoveryStore(standIn);
  const refresh = store.dispatch(discoverModels());

  connectivity.setConnected(false);
  await refresh;

  expect(listFileNames(store)).toHaveLength(4);
});
