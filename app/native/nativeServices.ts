import serviceAddresses from '../../serviceAddresses.json';
import type {Services} from '../services/services';
import {bundledModel} from './bundledModel';
import {createConnectivity} from './connectivity';
import {device} from './device';
import {documentPicker} from './documentPicker';
import {fileSystem} from './fileSystem';
import {fileTransfer} from './fileTransfer';
import {lifecycle} from './lifecycle';
import {createLlamaEngine} from './llama/llamaEngine';
import {memory} from './memory';
import {searchKeyStore} from './searchKeyStore';
import {parseServiceAddresses} from './serviceAddresses';
import {createSqlDriver} from './sqlDriver';

/** In the Android bundle, Metro resolves NAME.android.ts instead of NAME.ts. */
export function createNativeServices(): Services {
  return {
    addresses: parseServiceAddresses(serviceAddresses),
    bundledModel,
    connectivity: createConnectivity(),
    device,
    documentPicker,
    engine: createLlamaEngine(),
    fileSystem,
    fileTransfer,
    lifecycle,
    memory,
    searchKeyStore,
    sqlDriver: createSqlDriver(),
  };
}
