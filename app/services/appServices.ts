import {createDatabase, type Database} from '../database/database';
import {createModelServices, type ModelServices} from './models/modelServices';
import {createOnlineServices, type OnlineServices} from './network/onlineServices';
import type {Services} from './services';

/** The platform's Services with the stateful objects built on them: the thunks' extra argument. */
export type AppServices = Services & OnlineServices & ModelServices & {database: Database};

export function createAppServices(services: Services): AppServices {
  const database = createDatabase(services.sqlDriver);
  const onlineServices = createOnlineServices(services, database);
  return {
    ...services,
    ...onlineServices,
    ...createModelServices(services, onlineServices),
    database,
  };
}
