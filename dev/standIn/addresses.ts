import type {ServiceAddresses} from '../../app/services/network/serviceAddresses';

export const STAND_IN_PATH = '/stand-in';
export const SEARCH_PATH = '/res/v1/web/search';
export const FEEDBACK_PATH = '/feedback';

/** The only key that the stand-in search service accepts. */
export const STAND_IN_SEARCH_KEY = 'demo-search-key';

const SESSION_ID_ITEM = 'standIn.sessionId';

export type StandInAddresses = Record<keyof ServiceAddresses, string>;

/** Each session has its own request log and faults, so parallel tests can share one server. */
export function createSessionUrl(origin: string, sessionId: string): string {
  return `${origin}${STAND_IN_PATH}/${sessionId}`;
}

export function createSessionAddresses(sessionUrl: string): StandInAddresses {
  return {
    catalogUrl: `${sessionUrl}/catalog/models.json`,
    hubUrl: `${sessionUrl}/repos/demo/models/releases`,
    searchUrl: sessionUrl + SEARCH_PATH,
    feedbackUrl: sessionUrl + FEEDBACK_PATH,
  };
}

/** The addresses of this browser profile's session, which survives a page reload. */
export function createStandInAddresses(origin: string): StandInAddresses {
  const sessionId = localStorage.getItem(SESSION_ID_ITEM) ?? crypto.randomUUID();
  localStorage.setItem(SESSION_ID_ITEM, sessionId);
  return createSessionAddresses(createSessionUrl(origin, sessionId));
}
