import type {Database} from '../app/database/database';
import {writeLoadMarker} from '../app/database/loadMarkerRepository';
import {upsertModel} from '../app/database/modelRepository';
import {createBundledModel} from '../app/domain/model';
import {DEMO_MANIFEST} from './fakes/fakeBundledModel';

/** Stores what a process leaves behind when it ends while loading the bundled model. */
export async function seedInterruptedLoad(database: Database, contextSize: number): Promise<void> {
  const model = createBundledModel(DEMO_MANIFEST, true);
  await upsertModel(database, model);
  await writeLoadMarker(database, {
    modelId: model.id,
    pendingContextSize: contextSize,
    fallbackContextSize: null,
  });
}
