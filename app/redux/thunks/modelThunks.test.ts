import {IMPORTED_MODEL} from '../../../test/modelSeeds';
import {createTestContext, restartServices, startTestStore} from '../../../test/testServices';
import {listModels, upsertModel} from '../../database/modelRepository';
import {BUNDLED_MODEL_ID} from '../../domain/model';
import {selectActiveModel} from '../selectors/modelSelectors';
import {openChat} from './chatThunks';
import {activateModel, deleteModel} from './modelThunks';
import {prepareChat} from './prepareChat';

async function startWithActiveImport() {
  const {services, database, fileSystem} = await createTestContext({});
  await upsertModel(database, {...IMPORTED_MODEL, isActive: true});
  fileSystem.appendBytes(IMPORTED_MODEL.filePath, new Uint8Array(8));
  return startTestStore({services});
}

async function loadActiveModel(store) {
  await store.dispatch(openChat({conversationId: 'chat'}));
  await store.dispatch(prepareChat());
}

function listActiveIds(store) {
  return store
    .getState()
    .models.items.filter(model => model.isActive)
    .map(model => model.id);
}

test('keeps exactly the chosen model active after a restart', async () => {
  const {store: previousStore, services} = await startWithActiveImport();
  await previousStore.dispatch(activateModel(BUNDLED_MODEL_ID));

  const {store} = await startTestStore({services: restartServices(services)});

  expect(listActiveIds(store)).toEqual([BUNDLED_MODEL_ID]);
});

test('does not activate a model that is not installed', async () => {
  const {store} = await startTestStore();

  await store.dispatch(activateModel('unknown'));

  expect(listActiveIds(store)).toEqual([BUNDLED_MODEL_ID]);
});

test('does not delete the bundled model', async () => {
  const {store} = await startTestStore();

  await store.dispatch(deleteModel(BUNDLED_MODEL_ID));

  expect(listActiveIds(store)).toEqual([BUNDLED_MODEL_ID]);
});

test('activates the bundled model when the active one is deleted', async () => {
  const {store, database} = await startWithActiveImport();

  await store.dispatch(deleteModel(IMPORTED_MODEL.id));

  expect(await listModels(database)).toMatchObject([{id: BUNDLED_MODEL_ID, isActive: true}]);
});

test('releases a loaded model before deleting its file', async () => {
  const {store, engine, fileSystem} = await startWithActiveImport();
  await loadActiveModel(store);
  const loadedStates = [engine.loadedParameters !== null];
  jest.spyOn(fileSystem, 'deletePath').mockImplementationOnce(async () => {
    loadedStates.push(engine.loadedParameters !== null);
  });

  await store.dispatch(deleteModel(IMPORTED_MODEL.id));

  expect(loadedStates).toEqual([true, false]);
});

test('deletes the file when the disk is too full for a database write', async () => {
  const {store, fileSystem, sqlDriver} = await startWithActiveImport();
  sqlDriver.isDiskFull = true;

  await store.dispatch(deleteModel(IMPORTED_MODEL.id));

  expect(fileSystem.files.size).toBe(0);
});

test("loads an installed model after the app's directory has moved", async () => {
  const {services, fileSystem} = await startWithActiveImport();
  fileSystem.rootPath = '/moved';
  const {store, engine} = await startTestStore({services: restartServices(services)});

  await loadActiveModel(store);

  expect(engine.loadedParameters.modelPath).toBe(`/moved/${IMPORTED_MODEL.filePath}`);
});

test('registers the model that an app update bundles', async () => {
  const {services, bundledModel} = await startTestStore();
  bundledModel.manifest = {...bundledModel.manifest, fileName: 'updated.gguf'};

  const {store} = await startTestStore({services: restartServices(services)});

  expect(selectActiveModel(store.getState()).fileName).toBe('updated.gguf');
});

test('starts on a full disk when the bundled model is unchanged', async () => {
  const services = restartServices((await startTestStore()).services);
  services.sqlDriver.isDiskFull = true;

  const {store} = await startTestStore({services, isFirstLaunch: true});

  expect(store.getState().session.startup).toBe('ready');
});
