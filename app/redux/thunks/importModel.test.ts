import {buildGguf} from '../../../test/gguf/buildGguf';
import {createTestServices, restartServices, startTestStore} from '../../../test/testServices';
import {selectActiveModel} from '../selectors/modelSelectors';
import {importModel} from './importModel';

const VALID_FILE = buildGguf({name: 'My model', architecture: 'hrm_text'});

function startWithDocument(bytes, services = createTestServices()) {
  services.connectivity.isConnected = false;
  services.documentPicker.nextDocument = {fileName: '../my model.gguf', bytes};
  return startTestStore({services});
}

function listImportedModels(store) {
  return store.getState().models.items.filter(({source}) => source === 'imported');
}

test('installs a copy of the picked file while offline', async () => {
  const {store, fileSystem} = await startWithDocument(VALID_FILE);

  await store.dispatch(importModel());

  const [model] = listImportedModels(store);
  expect(model).toMatchObject({name: 'My model', state: 'installed', isActive: false});
  expect(Buffer.compare(fileSystem.getFile(model.filePath), VALID_FILE)).toBe(0);
});

test('keeps the name of the picked file out of the path', async () => {
  const {store, fileSystem} = await startWithDocument(VALID_FILE);

  await store.dispatch(importModel());

  expect([...fileSystem.files.keys()]).toEqual([
    expect.stringMatching(/^models\/[0-9a-f-]{36}\.gguf$/),
  ]);
});

test.each([
  ['notGguf', new TextEncoder().encode('%PDF-1.7')],
  ['notGguf', new Uint8Array()],
  ['truncated', VALID_FILE.subarray(0, -1000)],
  ['familyMismatch', buildGguf({architecture: 'llama'})],
  ['noChatTemplate', buildGguf({architecture: 'hrm_text', hasChatTemplate: false})],
])('refuses a file with the cause %s and deletes its copy (%#)', async (reason, bytes) => {
  const {store, fileSystem} = await startWithDocument(bytes);

  await store.dispatch(importModel());

  expect(store.getState().models.importStatus).toEqual({type: 'failed', reason});
  expect(fileSystem.files.size).toBe(0);
});

test('refuses a file that would leave less than 200 MB free', async () => {
  const {store, fileSystem} = await startWithDocument(VALID_FILE);
  fileSystem.freeBytes = 200e6;

  await store.dispatch(importModel());

  expect(store.getState().models.importStatus.reason).toBe('insufficientStorage');
});

test('needs no further space for a file that the system has already copied', async () => {
  const {store, documentPicker, fileSystem} = await startWithDocument(VALID_FILE);
  const document = await documentPicker.pickDocument();
  documentPicker.pickDocument = async () => ({...document, isLocalCopy: true});
  fileSystem.freeBytes = 200e6;

  await store.dispatch(importModel());

  expect(listImportedModels(store)).toHaveLength(1);
});

test('keeps the screen awake while it checks the file', async () => {
  const {store, device, fileSystem} = await startWithDocument(VALID_FILE);
  let wasKeptAwake = false;
  fileSystem.computeSha256 = async () => {
    wasKeptAwake = device.isKeptAwake;
    return 'f'.repeat(64);
  };

  await store.dispatch(importModel());

  expect(wasKeptAwake).toBe(true);
});

test('refuses a file that is already installed', async () => {
  const {store} = await startWithDocument(VALID_FILE);
  await store.dispatch(importModel());

  await store.dispatch(importModel());

  expect(store.getState().models.importStatus.reason).toBe('alreadyInstalled');
});

test('returns to idle when the user cancels the picker', async () => {
  const {store} = await startTestStore();

  await store.dispatch(importModel());

  expect(store.getState().models.importStatus).toEqual({type: 'idle'});
});

test('deletes the copy when the database write fails', async () => {
  const {store, fileSystem, sqlDriver} = await startWithDocument(VALID_FILE);
  sqlDriver.isDiskFull = true;

  await store.dispatch(importModel());

  expect(store.getState().toast.latest.textKey).toBe('common.diskFull');
  expect(fileSystem.files.size).toBe(0);
});

test('activates the first model, of any family, in a build without a bundled model', async () => {
  const services = createTestServices();
  services.bundledModel.manifest = null;
  const {store} = await startWithDocument(
    buildGguf({name: 'Other', architecture: 'llama'}),
    services,
  );

  await store.dispatch(importModel());

  expect(selectActiveModel(store.getState()).name).toBe('Other');
});

test('keeps an imported model after a restart', async () => {
  const {store: previousStore, services} = await startWithDocument(VALID_FILE);
  await previousStore.dispatch(importModel());

  const {store} = await startTestStore({services: restartServices(services)});

  expect(listImportedModels(store)).toMatchObject([{name: 'My model', state: 'installed'}]);
});
