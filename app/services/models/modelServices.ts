import type {OnlineServices} from '../network/onlineServices';
import type {Services} from '../services';
import {ModelDownloader} from './modelDownloader';
import {ModelTaskQueue} from './modelTaskQueue';

export interface ModelServices {
  modelDownloader: ModelDownloader;
  modelTasks: ModelTaskQueue;
}

export function createModelServices(
  {fileSystem}: Services,
  {network}: OnlineServices,
): ModelServices {
  return {
    modelDownloader: new ModelDownloader(fileSystem, network),
    modelTasks: new ModelTaskQueue(),
  };
}
