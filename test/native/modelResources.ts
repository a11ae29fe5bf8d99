import {createHash} from 'node:crypto';
import type {ModelManifest} from '../../app/domain/model';
import {disk, MainBundlePath} from './reactNativeFs';

/** Puts a model and its manifest in the mocked iOS app bundle or Android assets. */
export function installModelResources(
  platform: 'ios' | 'android',
  content: string | Uint8Array,
): ModelManifest {
  const manifest: ModelManifest = {
    fileName: 'test-q4_k_m.gguf',
    sizeBytes: Buffer.byteLength(content),
    sha256: createHash('sha256').update(content).digest('hex'),
    metadata: {
      name: 'Test model',
      architecture: 'llama',
      quantisation: 'Q4_K_M',
      trainedContext: 4096,
      licence: null,
      kvElementsPerToken: 64,
      vocabularySize: 300,
    },
  };
  const files = platform === 'ios' ? disk.files : disk.assets;
  const directory = platform === 'ios' ? `${MainBundlePath}/model` : 'model';
  files.set(`${directory}/model.gguf`, Buffer.from(content));
  files.set(`${directory}/manifest.json`, Buffer.from(JSON.stringify(manifest)));
  return manifest;
}
