import type {Model} from '../app/domain/model';
import {selectStoredModel} from '../app/redux/selectors/modelSelectors';
import type {AppStore} from '../app/redux/store';
import {discoverModels} from '../app/redux/thunks/discoveryThunks';
import {setDownloadSpeed} from '../dev/standIn/models/downloadControl';
import type {StandInClient} from '../dev/standIn/standInClient';
import type {FakeServices} from './fakes/fakeServices';
import {createTestServices, startTestStore, type TestContext} from './testServices';

export async function createDiscoveryServices(standIn: StandInClient): Promise<FakeServices> {
  await setDownloadSpeed(standIn, Infinity);
  return {...createTestServices(), addresses: standIn.addresses};
}

/** Starts the app with discovery on, and lists the stand-in's models. */
export async function startDiscoveryStore(
  standIn: StandInClient,
): Promise<TestContext & {store: AppStore}> {
  const services = await createDiscoveryServices(standIn);
  const context = await startTestStore({services, settings: {discoveryEnabled: true}});
  await context.store.dispatch(discoverModels());
  return context;
}

export function waitForModel(
  store: AppStore,
  modelId: string,
  predicate: (model: Model) => boolean,
): Promise<Model> {
  return new Promise(resolve => {
    const unsubscribe = store.subscribe(checkModel);
    checkModel();

    function checkModel(): void {
      const model = selectStoredModel(store.getState(), modelId);
      if (model && predicate(model)) {
        unsubscribe();
        resolve(model);
      }
    }
  });
}
