import type {Model, RemoteModel} from '../model';

export interface SourceFailure {
  source: 'catalog' | 'hub';
  reason: 'unavailable' | 'rateLimited';
}

export interface DiscoveryResult {
  entries: RemoteModel[];
  failures: SourceFailure[];
}

export function isSameModel(first: Model, second: Model): boolean {
  return first.id === second.id || (first.sha256 !== null && first.sha256 === second.sha256);
}

/** Keeps the first of the entries that share an ID, a URL or a SHA-256. */
export function removeDuplicateEntries(entries: RemoteModel[]): RemoteModel[] {
  const seenKeys = new Set<string>();
  return entries.filter(({id, url, sha256}) => {
    const keys = [id, url, sha256].filter(key => key !== null);
    const isDuplicate = keys.some(key => seenKeys.has(key));
    keys.forEach(key => seenKeys.add(key));
    return !isDuplicate;
  });
}
