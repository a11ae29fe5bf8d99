import type {Services} from '../services/services';
import {type AppStore, createAppStore} from './store';
import {startApp, subscribeToDeviceEvents} from './thunks/startupThunks';

const storesByServices = new WeakMap<Services, AppStore>();

/**
 * Creates and starts one store for these services. Android remounts App in the same JS runtime when
 * it recreates the activity, while the model is loaded and possibly generating.
 */
export function getRunningStore(services: Services): AppStore {
  const existingStore = storesByServices.get(services);
  if (existingStore) {
    return existingStore;
  }
  const store = createAppStore(services);
  storesByServices.set(services, store);
  store.dispatch(subscribeToDeviceEvents());
  store.dispatch(startApp());
  return store;
}
