import type {SearchResult} from './conversation';

export type SearchFailure =
  'keyRejected' | 'timeout' | 'offline' | 'rateLimited' | 'noResults' | 'failed';

export type SearchOutcome =
  | {status: 'found'; results: SearchResult[]}
  | {status: 'cancelled'}
  | {status: 'failed'; failure: SearchFailure};

/** The key is sent as a header value, which allows only visible ASCII characters. */
const SEARCH_KEY_PATTERN = /^[!-~]{1,256}$/;

/** Returns the key without surrounding whitespace, or null when text cannot be a key. */
export function parseSearchKey(text: string): string | null {
  const key = text.trim();
  return SEARCH_KEY_PATTERN.test(key) ? key : null;
}
