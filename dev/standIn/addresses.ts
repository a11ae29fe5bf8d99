import type {ServiceAddresses} from '../../app/services/network/serviceAddresses';

export const STAND_IN_PATH = '/stand-in';
export const SEARCH_PATH = '/res/v1/web/search';
export const FEEDBACK_PATH = '/feedback';

/** The only key that the stand-in search service accepts. */
export const STAND_IN_SEARCH_KEY = 'demo-search-key';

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

/** The addresses of this page's session. It survives a reload, and each scenario has its own. */
export function createStandInAddresses(origin: string): StandInAddresses {
  const itemName = `standIn.sessionId${location.search}`;
  const sessionId = localStorage.getItem(itemName) ?? crypto.randomUUID();
  localStorage.setItem(itemName, sessionId);
  return createSessionAddresses(createSessionUrl(origin, sessionId));
}
