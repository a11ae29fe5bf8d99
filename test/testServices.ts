import type {Sqlite3Static} from '@sqlite.org/sqlite-wasm';
import type {Database} from '../app/database/database';
import type {Settings} from '../app/domain/settings';
import {type AppStore, createAppStore} from '../app/redux/store';
import {startApp, subscribeToDeviceEvents} from '../app/redux/thunks/startupThunks';
import {createFakeServices, type FakeServices} from './fakes/fakeServices';
import {connectDatabase, type ConversationSeed, seedConversation, seedSettings} from './seedData';

/** Provided by sqliteEnvironment.js. */
declare const sqlite3: Sqlite3Static;

export interface TestOptions {
  services?: FakeServices;
  settings?: Partial<Settings>;
  conversations?: ConversationSeed[];
  /** Stores no settings, so that the app starts as after its installation. */
  isFirstLaunch?: boolean;
}

export type TestContext = FakeServices & {services: FakeServices; database: Database};

export function createTestServices(): FakeServices {
  return createFakeServices(new sqlite3.oo1.DB(':memory:'));
}

/** Simulates a killed process: its queries never return, and the result has what it had stored. */
export function restartServices(services: FakeServices): FakeServices {
  const {addresses, bundledModel, fileSystem, searchKeyStore, sqlDriver} = services;
  sqlDriver.executeStatement = () => new Promise(() => {});
  sqlDriver.executeBatch = () => new Promise(() => {});
  const nextServices = createFakeServices(sqlDriver.connection, fileSystem);
  nextServices.memory.totalBytes = services.memory.totalBytes;
  return {...nextServices, addresses, bundledModel, searchKeyStore};
}

export async function createTestContext(options: TestOptions): Promise<TestContext> {
  const {services = createTestServices(), settings, conversations = [], isFirstLaunch} = options;
  const database = await connectDatabase(services.sqlDriver);
  if (!isFirstLaunch) {
    await seedSettings(database, settings);
  }
  for (const conversation of conversations) {
    await seedConversation(database, conversation);
  }
  return {...services, services, database};
}

/** Starts the app without its screens. */
export async function startTestStore(
  options: TestOptions = {},
): Promise<TestContext & {store: AppStore}> {
  const context = await createTestContext(options);
  const store = createAppStore(context.services);
  store.dispatch(subscribeToDeviceEvents());
  await store.dispatch(startApp());
  return {...context, store};
}
