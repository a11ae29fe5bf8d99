import type {Database as WasmDatabase} from '@sqlite.org/sqlite-wasm';
import type {Services} from '../../app/services/services';
import {FakeBundledModel} from './fakeBundledModel';
import {
  FakeConnectivity,
  FakeDevice,
  FakeLifecycle,
  FakeMemory,
  FakeSearchKeyStore,
} from './fakeDevice';
import {FakeDocumentPicker} from './fakeDocumentPicker';
import {FakeEngine} from './fakeEngine';
import {FakeFileSystem} from './fakeFileSystem';
import {FakeFileTransfer} from './fakeFileTransfer';
import {WasmSqlDriver} from './wasmSqlDriver';

export interface FakeServices extends Services {
  bundledModel: FakeBundledModel;
  connectivity: FakeConnectivity;
  device: FakeDevice;
  documentPicker: FakeDocumentPicker;
  engine: FakeEngine;
  fileSystem: FakeFileSystem;
  fileTransfer: FakeFileTransfer;
  lifecycle: FakeLifecycle;
  memory: FakeMemory;
  searchKeyStore: FakeSearchKeyStore;
  sqlDriver: WasmSqlDriver;
}

export function createFakeServices(
  connection: WasmDatabase,
  fileSystem: FakeFileSystem = new FakeFileSystem(),
): FakeServices {
  return {
    addresses: {catalogUrl: null, hubUrl: null, searchUrl: null, feedbackUrl: null},
    bundledModel: new FakeBundledModel(),
    connectivity: new FakeConnectivity(),
    device: new FakeDevice(),
    documentPicker: new FakeDocumentPicker(fileSystem),
    engine: new FakeEngine(),
    fileSystem,
    fileTransfer: new FakeFileTransfer(fileSystem),
    lifecycle: new FakeLifecycle(),
    memory: new FakeMemory(),
    searchKeyStore: new FakeSearchKeyStore(),
    sqlDriver: new WasmSqlDriver(connection),
  };
}
