import type {Database} from '../../database/database';
import type {Services} from '../services';

export type OnlineServices = Pick<Services, 'addresses'> & {database: Database};

export function createOnlineServices({addresses}: Services, database: Database): OnlineServices {
  return {addresses, database};
}
