/** The values of a GGUF header that the app uses. */
export interface ModelMetadata {
  name: string;
  architecture: string;
  quantisation: string;
  trainedContext: number;
  licence: string | null;
  /** The key and value elements that the KV cache stores for one token, over all layers. */
  kvElementsPerToken: number;
  vocabularySize: number;
}

/** Describes the bundled model. `npm run bundle:model` writes it. */
export interface ModelManifest {
  fileName: string;
  sizeBytes: number;
  sha256: string;
  metadata: ModelMetadata;
}

export type ModelSource = 'bundled' | 'hub' | 'catalog' | 'imported';
export type ModelState = 'available' | 'downloading' | 'paused' | 'installed' | 'failed';

export interface Model {
  id: string;
  name: string;
  fileName: string;
  /** Relative to the app's data directory, which moves on iOS updates. */
  filePath: string;
  sizeBytes: number;
  quantisation: string;
  /** Null for a hub entry until its header has been read. */
  trainedContext: number | null;
  source: ModelSource;
  state: ModelState;
  downloadedBytes: number;
  isActive: boolean;
  /** Null until the model is installed. */
  metadata: ModelMetadata | null;
}

export interface InstalledModel extends Model {
  state: 'installed';
  metadata: ModelMetadata;
}

export function isInstalled(model: Model): model is InstalledModel {
  return model.state === 'installed' && model.metadata !== null;
}

/** Stays the same when an app update ships another file, so that chats keep their model. */
export const BUNDLED_MODEL_ID = 'bundled';

export function createBundledModel(manifest: ModelManifest, isActive: boolean): InstalledModel {
  const {fileName, sizeBytes, metadata} = manifest;
  return {
    id: BUNDLED_MODEL_ID,
    name: metadata.name,
    fileName,
    // The location differs by platform; BundledModel.prepareFile resolves it.
    filePath: '',
    sizeBytes,
    quantisation: metadata.quantisation,
    trainedContext: metadata.trainedContext,
    source: 'bundled',
    state: 'installed',
    downloadedBytes: sizeBytes,
    isActive,
    metadata,
  };
}
