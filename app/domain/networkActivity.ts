export type NetworkFeature = 'discovery' | 'download' | 'search' | 'feedback';

/** One request, or all the requests of one download. It holds no path, query or body. */
export interface NetworkActivityEntry {
  id: number;
  feature: NetworkFeature;
  host: string;
  startedAt: number;
}

export interface NetworkActivity {
  /** Newest first. */
  entries: NetworkActivityEntry[];
  /** When the user last cleared the entries. */
  clearedAt: number | null;
}

export const MAX_ACTIVITY_ENTRY_COUNT = 200;
