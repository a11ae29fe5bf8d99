import type {GgufErrorCode} from './gguf/ggufError';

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

/** `interrupted` covers a restart, a lost connection and discovery being turned off. */
export type PauseReason =
  'user' | 'interrupted' | 'serverUnreachable' | 'invalidResponse' | 'insufficientStorage';

export type FailureReason =
  | GgufErrorCode
  | 'fileUnavailable'
  | 'fileChanged'
  | 'sizeMismatch'
  | 'familyMismatch'
  | 'checksumMismatch';

/** The file can never become an installed model, so it is deleted. */
export class ModelFileError extends Error {
  readonly reason: FailureReason;

  constructor(reason: FailureReason, message: string) {
    super(message);
    this.name = 'ModelFileError';
    this.reason = reason;
  }
}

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
  /** Null for a bundled or imported model. */
  url: string | null;
  /** Null when the source publishes none. */
  sha256: string | null;
  /** Identifies the version of the server's file that the downloaded bytes belong to. */
  etag: string | null;
  /** Null unless state is `paused`. */
  pauseReason: PauseReason | null;
  /** Null unless state is `failed`. */
  failureReason: FailureReason | null;
}

export interface RemoteModel extends Model {
  url: string;
}

export function isRemote(model: Model): model is RemoteModel {
  return model.url !== null;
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

type ModelListing = Pick<
  RemoteModel,
  | 'id'
  | 'name'
  | 'fileName'
  | 'sizeBytes'
  | 'quantisation'
  | 'trainedContext'
  | 'source'
  | 'url'
  | 'sha256'
>;

export function createAvailableModel(listing: ModelListing): RemoteModel {
  return {
    ...listing,
    // Assigned when the download starts.
    filePath: '',
    state: 'available',
    downloadedBytes: 0,
    isActive: false,
    metadata: null,
    etag: null,
    pauseReason: null,
    failureReason: null,
  };
}

export function createLocalModel(
  {fileName, sizeBytes, sha256, metadata}: ModelManifest,
  fields: Pick<Model, 'id' | 'filePath' | 'source' | 'isActive'>,
): InstalledModel {
  return {
    ...fields,
    name: metadata.name,
    fileName,
    sizeBytes,
    quantisation: metadata.quantisation,
    trainedContext: metadata.trainedContext,
    state: 'installed',
    downloadedBytes: sizeBytes,
    metadata,
    url: null,
    sha256,
    etag: null,
    pauseReason: null,
    failureReason: null,
  };
}

export function createBundledModel(manifest: ModelManifest, isActive: boolean): InstalledModel {
  return createLocalModel(manifest, {
    id: BUNDLED_MODEL_ID,
    // The location differs by platform; BundledModel.prepareFile resolves it.
    filePath: '',
    source: 'bundled',
    isActive,
  });
}
