import {
  createAvailableModel,
  createLocalModel,
  type InstalledModel,
  type RemoteModel,
} from '../app/domain/model';
import {DEMO_MANIFEST} from './fakes/fakeBundledModel';

/** A catalog entry with the size of a real 8-bit model. */
export const LISTED_MODEL: RemoteModel = createAvailableModel({
  id: 'catalog:sample-q8',
  name: 'Demo model 8-bit',
  fileName: 'demo-model-q8_0.gguf',
  sizeBytes: 1_900_000_000,
  quantisation: 'Q8_0',
  trainedContext: 4096,
  source: 'catalog',
  url: 'https://models.example/demo-model-q8_0.gguf',
  sha256: null,
});

export const IMPORTED_MODEL: InstalledModel = createLocalModel(
  {
    fileName: 'demo-model-q6_k.gguf',
    sizeBytes: 1_480_000_000,
    sha256: '1'.repeat(64),
    metadata: {...DEMO_MANIFEST.metadata, name: 'Demo model 6-bit', quantisation: 'Q6_K'},
  },
  {id: 'imported', filePath: 'models/imported.gguf', source: 'imported', isActive: false},
);
