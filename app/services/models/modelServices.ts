import type {OnlineServices} from '../network/onlineServices';
import type {Services} from '../services';

export type ModelServices = Pick<Services, 'fileSystem'> & OnlineServices;

export function createModelServices(
  {fileSystem}: Services,
  onlineServices: OnlineServices,
): ModelServices {
  return {fileSystem, ...onlineServices};
}
