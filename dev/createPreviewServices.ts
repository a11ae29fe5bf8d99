import initializeSqlite from '@sqlite.org/sqlite-wasm';
import {createFakeServices, type FakeServices} from '../test/fakes/fakeServices';
import {BrowserDevice, BrowserDocumentPicker, BrowserSearchKeyStore} from './browserStandIns';
import {createDemoEngine} from './engine/demoEngine';
import {openPersistentFileSystem} from './previewFileSystem';
import {createStandInAddresses} from './standIn/addresses';

async function createStorageServices(isPersistent: boolean): Promise<FakeServices> {
  const {oo1} = await initializeSqlite();
  if (!isPersistent) {
    return createFakeServices(new oo1.DB(':memory:'));
  }
  return {
    ...createFakeServices(new oo1.JsStorageDb('local'), await openPersistentFileSystem()),
    searchKeyStore: new BrowserSearchKeyStore(),
  };
}

/** With isPersistent, stored data survives a page reload as it survives a restart on a phone. */
export async function createPreviewServices(isPersistent: boolean): Promise<FakeServices> {
  const services = await createStorageServices(isPersistent);
  services.connectivity.setConnected(navigator.onLine);
  window.addEventListener('online', () => services.connectivity.setConnected(true));
  window.addEventListener('offline', () => services.connectivity.setConnected(false));
  return {
    ...services,
    addresses: createStandInAddresses(location.origin),
    device: new BrowserDevice(),
    documentPicker: new BrowserDocumentPicker(services.fileSystem),
    engine: createDemoEngine(),
  };
}
