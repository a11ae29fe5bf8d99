import {z} from 'zod';
import type {ModelManifest} from '../domain/model';

/** Relative to the app bundle on iOS, and to the assets on Android. */
export const MODEL_RESOURCE_PATH = 'model/model.gguf';
export const MANIFEST_RESOURCE_PATH = 'model/manifest.json';

const modelManifestSchema = z.object({
  fileName: z.string(),
  sizeBytes: z.number(),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
  metadata: z.object({
    name: z.string(),
    architecture: z.string(),
    quantisation: z.string(),
    trainedContext: z.number(),
    licence: z.string().nullable(),
    kvElementsPerToken: z.number(),
    vocabularySize: z.number(),
  }),
});

export function parseModelManifest(json: string): ModelManifest {
  return modelManifestSchema.parse(JSON.parse(json));
}
