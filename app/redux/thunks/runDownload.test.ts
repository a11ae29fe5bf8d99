import {getModelFiles} from '../../../dev/standIn/models/modelFiles';
import {setUpStandIn} from '../../../dev/standIn/setUpStandIn';
import {Deferred} from '../../../test/fakes/deferred';
import {startDiscoveryStore, waitForModel} from '../../../test/modelStore';
import {isVerifying} from '../../domain/models/download';
import {selectStoredModel} from '../selectors/modelSelectors';
import {discoverModels} from './discoveryThunks';
import {downloadModel} from './downloadThunks';
import {deleteModel} from './modelThunks';

const MODEL_ID = 'catalog:demo-q2';
const standIn = setUpStandIn();

/** Only the first catalog response has the changes. */
async function startWithChangedEntry(changes) {
  const {fileName, bytes} = (await getModelFiles()).q2;
  const entry = {
    id: 'demo-q2',
    fileName,
    sizeBytes: bytes.length,
    quantisation: 'Q2_K',
    trainedContext: 4096,
  };
  const body = [{...entry, ...changes}];
  await standIn.addFault({path: '/models.json', type: 'respond', statusCode: 200, body, count: 1});
  return startDiscoveryStore(standIn);
}

async function startVerification() {
  const context = await startDiscoveryStore(standIn);
  const digest = new Deferred();
  context.fileSystem.computeSha256 = () => digest.promise;
  const download = context.store.dispatch(downloadModel(MODEL_ID));
  await waitForModel(context.store, MODEL_ID, isVerifying);

  async function finishVerification() {
    digest.resolve('a'.repeat(64));
    await download;
  }

  return {...context, finishVerification};
}

test.each([
  ['checksumMismatch', {sha256: 'f'.repeat(64)}],
  ['sizeMismatch', {sizeBytes: 1_000_000}],
  ['fileUnavailable', {fileName: 'missing.gguf'}],
])('fails with %s and leaves no file', async (failureReason, changes) => {
  const {store, fileSystem} = await startWithChangedEntry(changes);

  await store.dispatch(downloadModel(MODEL_ID));

  expect(selectStoredModel(store.getState(), MODEL_ID)).toMatchObject({
    state: 'failed',
    failureReason,
  });
  expect(fileSystem.files.size).toBe(0);
});

test('deletes a complete file that is not GGUF', async () => {
  const {store, fileSystem} = await startWithChangedEntry({sizeBytes: 6});
  const headers = {'Content-Range': 'bytes 0-5/6'};
  await standIn.addFault({
    path: '/storage/',
    type: 'respond',
    statusCode: 206,
    headers,
    body: '<html>',
  });

  await store.dispatch(downloadModel(MODEL_ID));

  expect(selectStoredModel(store.getState(), MODEL_ID).failureReason).toBe('notGguf');
  expect(fileSystem.files.size).toBe(0);
});

test('retries a failed download with the corrected entry', async () => {
  const {store} = await startWithChangedEntry({sizeBytes: 1_000_000});
  await store.dispatch(downloadModel(MODEL_ID));
  await store.dispatch(discoverModels());

  await store.dispatch(downloadModel(MODEL_ID));

  expect(selectStoredModel(store.getState(), MODEL_ID)).toMatchObject({
    state: 'installed',
    failureReason: null,
  });
});

test('finishes verification when the phone goes offline', async () => {
  const {store, connectivity, finishVerification} = await startVerification();

  connectivity.setConnected(false);
  await finishVerification();

  expect(selectStoredModel(store.getState(), MODEL_ID).state).toBe('installed');
});

test('does not install a model that was cancelled during verification', async () => {
  const {store, fileSystem, finishVerification} = await startVerification();

  await Promise.all([store.dispatch(deleteModel(MODEL_ID)), finishVerification()]);

  expect(selectStoredModel(store.getState(), MODEL_ID)).toBeUndefined();
  expect(fileSystem.files.size).toBe(0);
});
