import {eq, sql} from 'drizzle-orm';
import type {Model} from '../domain/model';
import type {Database, Write} from './database';
import {models} from './schema/models';

/** Resolves to the models in insertion order. */
export async function listModels(database: Database): Promise<Model[]> {
  return database
    .select()
    .from(models)
    .orderBy(sql`rowid`);
}

export function upsertModel(database: Database, model: Model): Write {
  return database.insert(models).values(model).onConflictDoUpdate({target: models.id, set: model});
}

/** Deactivates every other model in the same statement. */
export function updateActiveModel(database: Database, modelId: string): Write {
  return database.update(models).set({isActive: eq(models.id, modelId)});
}

export function deleteModelRow(database: Database, modelId: string): Write {
  return database.delete(models).where(eq(models.id, modelId));
}
