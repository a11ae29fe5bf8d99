import {eq} from 'drizzle-orm';
import type {LoadMarker} from '../domain/loadFallback';
import type {Database, Write} from './database';
import {loadMarkers} from './schema/loadMarkers';

export async function listLoadMarkers(database: Database): Promise<LoadMarker[]> {
  return database.select().from(loadMarkers);
}

export function writeLoadMarker(database: Database, marker: LoadMarker): Write {
  return database
    .insert(loadMarkers)
    .values(marker)
    .onConflictDoUpdate({target: loadMarkers.modelId, set: marker});
}

export function clearPendingLoad(database: Database, modelId: string): Write {
  return database
    .update(loadMarkers)
    .set({pendingContextSize: null})
    .where(eq(loadMarkers.modelId, modelId));
}

export function deleteLoadMarkers(database: Database): Write {
  return database.delete(loadMarkers);
}
