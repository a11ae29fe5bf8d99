import {desc, eq, notInArray} from 'drizzle-orm';
import {
  MAX_ACTIVITY_ENTRY_COUNT,
  type NetworkActivity,
  type NetworkActivityEntry,
} from '../domain/networkActivity';
import {type Database, type Write, writeAtomically} from './database';
import {networkActivity, networkActivityReset} from './schema/networkActivity';

export async function readNetworkActivity(database: Database): Promise<NetworkActivity> {
  const {id, feature, host, startedAt} = networkActivity;
  const entries = await database
    .select({id, feature, host, startedAt})
    .from(networkActivity)
    .orderBy(desc(id));
  const [reset] = await database.select().from(networkActivityReset);
  return {entries, clearedAt: reset?.clearedAt ?? null};
}

/** Also deletes the entries beyond the newest MAX_ACTIVITY_ENTRY_COUNT. */
export function insertActivityEntry(
  database: Database,
  entry: Omit<NetworkActivityEntry, 'id'> & {downloadId?: string},
): Promise<void> {
  const newestIds = database
    .select({id: networkActivity.id})
    .from(networkActivity)
    .orderBy(desc(networkActivity.id))
    .limit(MAX_ACTIVITY_ENTRY_COUNT);
  return writeAtomically(database, [
    database.insert(networkActivity).values(entry),
    database.delete(networkActivity).where(notInArray(networkActivity.id, newestIds)),
  ]);
}

export async function hasDownloadEntry(database: Database, downloadId: string): Promise<boolean> {
  const rows = await database
    .select({id: networkActivity.id})
    .from(networkActivity)
    .where(eq(networkActivity.downloadId, downloadId));
  return rows.length > 0;
}

export function closeDownloadEntry(database: Database, downloadId: string): Write {
  return database
    .update(networkActivity)
    .set({downloadId: null})
    .where(eq(networkActivity.downloadId, downloadId));
}

export function deleteActivityEntries(database: Database, clearedAt: number): Promise<void> {
  return writeAtomically(database, [
    database.delete(networkActivity),
    database
      .insert(networkActivityReset)
      .values({id: 1, clearedAt})
      .onConflictDoUpdate({target: networkActivityReset.id, set: {clearedAt}}),
  ]);
}
