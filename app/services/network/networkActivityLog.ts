import type {Database} from '../../database/database';
import {
  closeDownloadEntry,
  hasDownloadEntry,
  insertActivityEntry,
} from '../../database/networkActivityRepository';
import type {NetworkFeature} from '../../domain/networkActivity';

// URL does not validate in React Native. Credentials before the host do not match.
const HOST_PATTERN = /^https?:\/\/([a-z0-9.-]{1,253})(?::\d+)?(?:[/?#]|$)/i;

function parseHost(url: string): string {
  const host = HOST_PATTERN.exec(url)?.[1];
  if (!host) {
    throw new TypeError('url must be an HTTP or HTTPS URL with a host and no credentials');
  }
  return host.toLowerCase();
}

export class NetworkActivityLog {
  private readonly database: Database;
  private readonly listeners: (() => void)[] = [];

  constructor(database: Database) {
    this.database = database;
  }

  addEntryListener(listener: () => void): void {
    this.listeners.push(listener);
  }

  /** Requests with the same downloadId share one entry until endDownload is called. */
  async recordRequest(feature: NetworkFeature, url: string, downloadId?: string): Promise<void> {
    const host = parseHost(url);
    if (downloadId !== undefined && (await hasDownloadEntry(this.database, downloadId))) {
      return;
    }
    await insertActivityEntry(this.database, {feature, host, startedAt: Date.now(), downloadId});
    this.listeners.forEach(listener => listener());
  }

  async endDownload(downloadId: string): Promise<void> {
    await closeDownloadEntry(this.database, downloadId);
  }
}
