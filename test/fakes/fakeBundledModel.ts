import type {ModelManifest} from '../../app/domain/model';
import type {BundledModel} from '../../app/services/bundledModel';

/** Has the size and shape of the real model family, so that memory estimates are realistic. */
export const DEMO_MANIFEST: ModelManifest = {
  fileName: 'demo-model-q4_k_m.gguf',
  sizeBytes: 1_170_000_000,
  sha256: '0'.repeat(64),
  metadata: {
    name: 'Demo model',
    architecture: 'hrm_text',
    quantisation: 'Q4_K_M',
    trainedContext: 4096,
    licence: 'apache-2.0',
    kvElementsPerToken: 393_216,
    vocabularySize: 262_144,
  },
};

export class FakeBundledModel implements BundledModel {
  manifest: ModelManifest | null = DEMO_MANIFEST;
  path = '/bundle/model.gguf';
  /** When set, the next prepareFile reports a copy and settles as this function does. */
  copyFile: (() => Promise<void>) | null = null;

  async readManifest(): Promise<ModelManifest | null> {
    return this.manifest;
  }

  async prepareFile(onCopyStart: () => void): Promise<string> {
    const {copyFile} = this;
    this.copyFile = null;
    if (copyFile) {
      onCopyStart();
      await copyFile();
    }
    return this.path;
  }
}
