import type {Model} from '../domain/model';
import type {Database, Write} from './database';
import {models} from './schema/models';

export async function listModels(database: Database): Promise<Model[]> {
  return database.select().from(models);
}

export function upsertModel(database: Database, model: Model): Write {
  return database.insert(models).values(model).onConflictDoUpdate({target: models.id, set: model});
}
