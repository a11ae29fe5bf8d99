import type {Settings} from '../domain/settings';
import type {Database, Write} from './database';
import {settings} from './schema/settings';

/** Resolves to null before the first launch has stored the defaults. */
export async function readSettings(database: Database): Promise<Settings | null> {
  const [row] = await database.select().from(settings);
  if (!row) {
    return null;
  }
  const {id, ...storedSettings} = row;
  return storedSettings;
}

export function insertSettings(database: Database, values: Settings): Write {
  return database.insert(settings).values({id: 1, ...values});
}

export function updateSettings(database: Database, changes: Partial<Settings>): Write {
  return database.update(settings).set(changes);
}
