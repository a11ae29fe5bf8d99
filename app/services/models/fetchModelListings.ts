import type {RemoteModel} from '../../domain/model';
import {
  type DiscoveryResult,
  removeDuplicateEntries,
  type SourceFailure,
} from '../../domain/models/discovery';
import {parseCatalog} from '../../domain/models/parseCatalog';
import {parseReleases} from '../../domain/models/parseReleases';
import type {NetworkGate} from '../network/networkGate';
import type {ServiceAddresses} from '../network/serviceAddresses';

const RELEASES_PER_PAGE = 30;
/** GitHub allows 60 anonymous requests an hour. */
const MAX_PAGE_COUNT = 5;
const EMPTY_RESULT: DiscoveryResult = {entries: [], failures: []};

type ListResponse = {type: 'list'; items: unknown[]} | {type: SourceFailure['reason']};

async function fetchList(
  network: NetworkGate,
  url: string,
  params?: Record<string, number>,
): Promise<ListResponse> {
  try {
    const {statusCode, headers, body} = await network.requestJson({
      feature: 'discovery',
      url,
      params,
    });
    if (statusCode === 200 && Array.isArray(body)) {
      return {type: 'list', items: body};
    }
    // GitHub reports an exhausted rate limit with 403 or 429.
    const isRateLimited = statusCode === 429 || headers['x-ratelimit-remaining'] === '0';
    return {type: isRateLimited ? 'rateLimited' : 'unavailable'};
  } catch {
    return {type: 'unavailable'};
  }
}

async function fetchCatalog(network: NetworkGate, catalogUrl: string): Promise<DiscoveryResult> {
  const response = await fetchList(network, catalogUrl);
  return response.type === 'list'
    ? {entries: parseCatalog(response.items, catalogUrl), failures: []}
    : {entries: [], failures: [{source: 'catalog', reason: response.type}]};
}

async function fetchHub(network: NetworkGate, hubUrl: string): Promise<DiscoveryResult> {
  const entries: RemoteModel[] = [];
  for (let page = 1; page <= MAX_PAGE_COUNT; page += 1) {
    const response = await fetchList(network, hubUrl, {per_page: RELEASES_PER_PAGE, page});
    if (response.type !== 'list') {
      return {entries, failures: [{source: 'hub', reason: response.type}]};
    }
    entries.push(...parseReleases(response.items, hubUrl));
    if (response.items.length < RELEASES_PER_PAGE) {
      break;
    }
  }
  return {entries, failures: []};
}

/** Lists the models of each configured source. A source that fails does not hide the other. */
export async function fetchModelListings(
  network: NetworkGate,
  {catalogUrl, hubUrl}: ServiceAddresses,
): Promise<DiscoveryResult> {
  const results = await Promise.all([
    catalogUrl === null ? EMPTY_RESULT : fetchCatalog(network, catalogUrl),
    hubUrl === null ? EMPTY_RESULT : fetchHub(network, hubUrl),
  ]);
  return {
    entries: removeDuplicateEntries(results.flatMap(result => result.entries)),
    failures: results.flatMap(result => result.failures),
  };
}
