import type {SqlDriver} from '../database/sqlDriver';
import type {BundledModel} from './bundledModel';
import type {Connectivity, Device, Lifecycle, Memory, SearchKeyStore} from './device';
import type {DocumentPicker} from './documentPicker';
import type {FileSystem} from './fileSystem';
import type {InferenceEngine} from './inferenceEngine';
import type {FileTransfer} from './network/fileTransfer';
import type {ServiceAddresses} from './network/serviceAddresses';

/** Everything that the app needs from its platform. The entry point hands it to App. */
export interface Services {
  addresses: ServiceAddresses;
  bundledModel: BundledModel;
  connectivity: Connectivity;
  device: Device;
  documentPicker: DocumentPicker;
  engine: InferenceEngine;
  fileSystem: FileSystem;
  fileTransfer: FileTransfer;
  lifecycle: Lifecycle;
  memory: Memory;
  searchKeyStore: SearchKeyStore;
  sqlDriver: SqlDriver;
}
