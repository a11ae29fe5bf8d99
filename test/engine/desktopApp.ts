import initializeSqlite from '@sqlite.org/sqlite-wasm';
import {setTimeout} from 'node:timers/promises';
import type {Settings} from '../../app/domain/settings';
import {type AppStore, createAppStore} from '../../app/redux/store';
import {unloadEngine} from '../../app/redux/thunks/engineThunks';
import {startApp} from '../../app/redux/thunks/startupThunks';
import {chatClosed} from '../../app/redux/slices/chatSlice';
import type {InferenceEngine} from '../../app/services/inferenceEngine';
import {readModelManifest} from '../../scripts/model/readModelManifest';
import {ChatDriver} from '../chatDriver';
import {createFakeServices} from '../fakes/fakeServices';
import {connectDatabase, seedConversation, seedSettings} from '../seedData';

const POLL_INTERVAL_MS = 5;

interface DesktopAppOptions {
  engine: InferenceEngine;
  modelPath: string;
  settings?: Partial<Settings>;
  /** Alternating Danish user messages and replies. */
  history?: string[];
}

export interface DesktopApp {
  store: AppStore;
  chat: ChatDriver;
  isEngineBusy(): boolean;
  waitUntilIdle(): Promise<void>;
  close(): Promise<unknown>;
}

/** Starts the app's store in Node, and resolves when an open chat has loaded the model. */
export async function startDesktopApp({
  engine,
  modelPath,
  settings,
  history = [],
}: DesktopAppOptions): Promise<DesktopApp> {
  const services = createFakeServices(new (await initializeSqlite()).oo1.DB(':memory:'));
  services.bundledModel.path = modelPath;
  services.bundledModel.manifest = await readModelManifest(modelPath);
  const database = await connectDatabase(services.sqlDriver);
  await seedSettings(database, settings);
  const conversationId = await seedConversation(database, {language: 'da', messages: history});

  const store = createAppStore({...services, engine});
  const app: DesktopApp = {
    store,
    chat: new ChatDriver(store, services.sqlDriver, conversationId),
    isEngineBusy: () => store.dispatch((_dispatch, _getState, {engineQueue}) => engineQueue.isBusy),
    async waitUntilIdle() {
      do {
        await setTimeout(POLL_INTERVAL_MS);
      } while (app.isEngineBusy());
    },
    close() {
      store.dispatch(chatClosed(conversationId));
      return store.dispatch(unloadEngine());
    },
  };
  await store.dispatch(startApp());
  await app.chat.open();
  await app.waitUntilIdle();
  return app;
}
