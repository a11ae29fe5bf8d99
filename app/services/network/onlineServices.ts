import type {Database} from '../../database/database';
import {createFeedbackClient, type FeedbackClient} from '../feedback/feedbackClient';
import {createBraveSearchClient} from '../search/braveSearchClient';
import type {SearchClient} from '../search/searchClient';
import type {Services} from '../services';
import {NetworkActivityLog} from './networkActivityLog';
import {NetworkGate} from './networkGate';

export interface OnlineServices extends Pick<Services, 'addresses'> {
  database: Database;
  network: NetworkGate;
  activityLog: NetworkActivityLog;
  /** Null when the build has no searchUrl. */
  searchClient: SearchClient | null;
  /** Null when the build has no feedbackUrl. */
  feedbackClient: FeedbackClient | null;
}

export function createOnlineServices(
  {addresses, fileTransfer, searchKeyStore}: Services,
  database: Database,
): OnlineServices {
  const {searchUrl, feedbackUrl} = addresses;
  const activityLog = new NetworkActivityLog(database);
  const network = new NetworkGate(fileTransfer, activityLog);
  return {
    addresses,
    database,
    network,
    activityLog,
    searchClient: searchUrl ? createBraveSearchClient(network, searchUrl, searchKeyStore) : null,
    feedbackClient: feedbackUrl ? createFeedbackClient(network, feedbackUrl) : null,
  };
}
