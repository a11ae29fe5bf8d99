import {createDatabase, type Database} from '../database/database';
import {EngineQueue} from './inference/engineQueue';
import {TaskSlot} from './inference/taskSlot';
import {createModelServices, type ModelServices} from './models/modelServices';
import {createOnlineServices, type OnlineServices} from './network/onlineServices';
import type {Services} from './services';

interface ChatServices {
  database: Database;
  engineQueue: EngineQueue;
  /** The reply or summary that is being generated. */
  generationSlot: TaskSlot;
  /** Loading, measuring and prefilling for the open chat, which a generation pre-empts. */
  preparationSlot: TaskSlot;
}

/** The thunks' extra argument. Only the queue has the engine, and only the gate has fileTransfer. */
export type AppServices = Omit<Services, 'engine' | 'fileTransfer'> &
  OnlineServices &
  ModelServices &
  ChatServices;

export function createAppServices(services: Services): AppServices {
  const database = createDatabase(services.sqlDriver);
  const onlineServices = createOnlineServices(services, database);
  return {
    ...services,
    ...onlineServices,
    ...createModelServices(services, onlineServices),
    database,
    engineQueue: new EngineQueue(services.engine),
    generationSlot: new TaskSlot(),
    preparationSlot: new TaskSlot(),
  };
}
