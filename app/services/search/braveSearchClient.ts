import {z} from 'zod';
import type {SearchResult} from '../../domain/conversation';
import type {SearchFailure, SearchOutcome} from '../../domain/webSearch';
import type {SearchKeyStore} from '../device';
import {NetworkError} from '../network/networkError';
import type {NetworkGate} from '../network/networkGate';
import type {JsonResponse} from '../network/sendJsonRequest';
import type {SearchClient} from './searchClient';
import {convertToPlainText, createQuery} from './searchText';

const TIMEOUT_MS = 8000;
const MAX_RESPONSE_BYTES = 500_000;
const MAX_RESULT_COUNT = 3;
const MAX_TITLE_LENGTH = 120;
const MAX_SNIPPET_LENGTH = 400;
const MAX_URL_LENGTH = 2000;

const COMMON_PARAMS = {count: MAX_RESULT_COUNT, result_filter: 'web', text_decorations: false};
const LANGUAGE_PARAMS = {en: {}, da: {country: 'DK', search_lang: 'da'}};

const responseSchema = z.object({web: z.object({results: z.array(z.unknown())}).nullish()});
const resultSchema = z.object({
  title: z.string(),
  url: z
    .string()
    .max(MAX_URL_LENGTH)
    .regex(/^https?:\/\/\S+$/i),
  description: z.string().nullish(),
});
const invalidKeySchema = z.object({
  error: z.object({code: z.literal('SUBSCRIPTION_TOKEN_INVALID')}),
});

function createFailure(failure: SearchFailure): SearchOutcome {
  return {status: 'failed', failure};
}

/** Skips malformed entries. */
function parseResults(entries: unknown[]): SearchResult[] {
  const results: SearchResult[] = [];
  for (const entry of entries) {
    const {data} = resultSchema.safeParse(entry);
    if (data) {
      results.push({
        title: convertToPlainText(data.title, MAX_TITLE_LENGTH),
        url: data.url,
        snippet: convertToPlainText(data.description ?? '', MAX_SNIPPET_LENGTH),
      });
    }
    if (results.length === MAX_RESULT_COUNT) {
      break;
    }
  }
  return results;
}

function parseResponse({statusCode, body}: JsonResponse): SearchOutcome {
  if (statusCode === 401 || (statusCode === 422 && invalidKeySchema.safeParse(body).success)) {
    return createFailure('keyRejected');
  }
  if (statusCode === 429) {
    return createFailure('rateLimited');
  }
  const {data} = responseSchema.safeParse(body);
  if (statusCode !== 200 || !data) {
    return createFailure('failed');
  }
  const results = parseResults(data.web?.results ?? []);
  return results.length > 0 ? {status: 'found', results} : createFailure('noResults');
}

function classifyError(error: unknown): SearchFailure {
  const code = error instanceof NetworkError ? error.code : null;
  return code === 'timeout' || code === 'offline' ? code : 'failed';
}

export function createBraveSearchClient(
  network: NetworkGate,
  url: string,
  searchKeyStore: SearchKeyStore,
): SearchClient {
  return {
    async searchWeb(text, language, signal) {
      try {
        const key = await searchKeyStore.readKey();
        if (key === null) {
          return createFailure('failed');
        }
        const response = await network.requestJson({
          feature: 'search',
          url,
          params: {q: createQuery(text), ...COMMON_PARAMS, ...LANGUAGE_PARAMS[language]},
          // The provider answers 422 to every other Cache-Control value, no-store included.
          headers: {'X-Subscription-Token': key, 'Cache-Control': 'no-cache'},
          timeoutMs: TIMEOUT_MS,
          maxResponseBytes: MAX_RESPONSE_BYTES,
          signal,
        });
        return parseResponse(response);
      } catch (error) {
        return signal.aborted ? {status: 'cancelled'} : createFailure(classifyError(error));
      }
    },
  };
}
